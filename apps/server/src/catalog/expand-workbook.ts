import { unzipSync, zipSync } from 'fflate';

import { CatalogImportError } from './catalog-import-error.ts';

// A year's XLSX expands to 16 MB and has 243,000 cells.
const MAX_EXPANDED_BYTES = 200_000_000;
const MAX_ENTRY_COUNT = 1000;
const MAX_CELL_COUNT = 5_000_000;

// The start tag of a cell with content. A cell that only has a style is a self-closing tag.
const CELL_TAG_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/**
 * Checks the limits of an XLSX file and returns it with its entries uncompressed. read-excel-file
 * inflates without a limit, whereas fflate never writes more than the size that an entry declares.
 */
export function expandWorkbook(archive: Buffer): Buffer {
  let expandedBytes = 0;
  let entryCount = 0;
  const entries = unzipSync(archive, {
    filter({ size, originalSize }) {
      expandedBytes += Math.max(size, originalSize);
      entryCount += 1;
      if (expandedBytes > MAX_EXPANDED_BYTES || entryCount > MAX_ENTRY_COUNT) {
        throw new CatalogImportError(
          `The XLSX file exceeds ${MAX_EXPANDED_BYTES} expanded bytes or ${MAX_ENTRY_COUNT} entries.`,
        );
      }
      return true;
    },
  });
  for (const content of Object.values(entries))
    checkCellCount(Buffer.from(content).toString('latin1'));
  return Buffer.from(zipSync(entries, { level: 0 }));
}

/** read-excel-file allocates every cell up to the last used row and column, used or not. */
function checkCellCount(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnName = '', rowNumber] of xml.matchAll(CELL_TAG_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnName));
    if (rowCount * columnCount > MAX_CELL_COUNT) {
      throw new CatalogImportError(
        `Cell ${columnName}${rowNumber} extends a sheet to over ${MAX_CELL_COUNT} cells.`,
      );
    }
  }
}

/** Column A is 1, Z is 26 and AA is 27. */
function getColumnNumber(columnName: string): number {
  const getLetterNumber = (letter: string) => letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  return [...columnName].reduce((number, letter) => number * 26 + getLetterNumber(letter), 0);
}
