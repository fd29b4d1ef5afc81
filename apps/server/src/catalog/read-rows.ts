import { parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';

import { CatalogImportError } from './catalog-import-error.ts';

// A year's XLSX expands to 16 MB.
const MAX_EXPANDED_BYTES = 200_000_000;
const MAX_ARCHIVE_ENTRY_COUNT = 1000;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

/** Returns the trimmed cells of a CSV file or of the first sheet of an XLSX file. */
export async function readRows(file: Buffer): Promise<string[][]> {
  const isXlsx = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  try {
    const rows = isXlsx ? await readXlsxRows(file) : readCsvRows(file);
    return rows.map((row) => row.map((cell) => cell.replace(/\r+\n?/g, '\n').trim()));
  } catch (error) {
    if (error instanceof CatalogImportError) throw error;
    const format = isXlsx ? 'XLSX' : 'CSV';
    throw new CatalogImportError(`The file is not a readable ${format} file. ${String(error)}`, {
      cause: error,
    });
  }
}

function readCsvRows(file: Buffer): string[][] {
  const text = Encoding.convert(file, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  return parse(text, {
    bom: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  });
}

async function readXlsxRows(file: Buffer): Promise<string[][]> {
  // Course codes can be numeric cells, so numbers stay as the file spells them.
  const rows = await readSheet(expandArchive(file), { parseNumber: (digits) => digits });
  return rows.map((row) => row.map((cell) => String(cell ?? '')));
}

/**
 * Returns the archive with its entries uncompressed. read-excel-file inflates without a limit,
 * whereas fflate never writes more than the size that an entry declares.
 */
function expandArchive(archive: Buffer): Buffer {
  let expandedBytes = 0;
  let entryCount = 0;
  const entries = unzipSync(archive, {
    filter({ size, originalSize }) {
      expandedBytes += Math.max(size, originalSize);
      entryCount += 1;
      if (expandedBytes > MAX_EXPANDED_BYTES || entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
        throw new CatalogImportError(
          `The XLSX file exceeds ${MAX_EXPANDED_BYTES} expanded bytes or ${MAX_ARCHIVE_ENTRY_COUNT} entries.`,
        );
      }
      return true;
    },
  });
  return Buffer.from(zipSync(entries, { level: 0 }));
}
