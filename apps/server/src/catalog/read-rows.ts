import { parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { readSheet } from 'read-excel-file/node';

import { findExceededCsvLimit } from '../csv-limits.ts';
import { CatalogImportError } from './catalog-import-error.ts';
import { expandWorkbook } from './expand-workbook.ts';

// The decoder returns each byte of an unrecognized file as one character, C1 controls included.
const BINARY_PATTERN = /[\0\x80-\x9F]/;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
// A spreadsheet chooses among these by its locale and the file type.
const DELIMITERS = [',', ';', '\t'];
const DELIMITER_SAMPLE_LENGTH = 100_000;
const QUOTED_TEXT_PATTERN = /"[^"]*("|$)/g;

/** Returns the trimmed cells of a CSV file or of the first sheet of an XLSX file. */
export async function readRows(file: Buffer): Promise<string[][]> {
  const isXlsx = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  try {
    const rows = isXlsx ? await readXlsxRows(file) : readCsvRows(file);
    return rows.map((row) => row.map((cell) => cell.replace(/\r+\n?/g, '\n').trim()));
  } catch (error) {
    if (error instanceof CatalogImportError) throw error;
    const format = isXlsx ? 'XLSX file' : 'CSV file';
    throw new CatalogImportError(`The file is not a readable ${format}. ${String(error)}`, {
      cause: error,
    });
  }
}

function readCsvRows(file: Buffer): string[][] {
  const text = Encoding.convert(file, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  if (BINARY_PATTERN.test(text)) {
    throw new CatalogImportError(
      'The file is not text in CP932 or UTF-8, or it contains a control character.',
    );
  }
  const delimiter = selectDelimiter(text);
  const exceededLimit = findExceededCsvLimit(text, delimiter);
  if (exceededLimit) throw new CatalogImportError(`The CSV file has over ${exceededLimit}.`);
  return parse(text, {
    bom: true,
    delimiter,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  });
}

/** A course row has 17 delimiters, so they outnumber the punctuation in its unquoted cells. */
function selectDelimiter(text: string): string {
  const unquotedText = text.slice(0, DELIMITER_SAMPLE_LENGTH).replace(QUOTED_TEXT_PATTERN, '');
  const countCells = (delimiter: string) => unquotedText.split(delimiter).length;
  return DELIMITERS.reduce((best, next) => (countCells(next) > countCells(best) ? next : best));
}

async function readXlsxRows(file: Buffer): Promise<string[][]> {
  // Course codes can be numeric cells, so numbers stay as the file spells them.
  const rows = await readSheet(expandWorkbook(file), { parseNumber: (digits) => digits });
  return rows.map((row) => row.map((cell) => String(cell ?? '')));
}
