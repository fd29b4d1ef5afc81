import { DecodeUTF8, Unzip, UnzipInflate, type UnzipFile } from 'fflate';
import type { Parser } from 'htmlparser2';

import { getErrorMessage } from '../../platform/logger/logger';
import { yieldToEventLoop } from '../batches';
import { createSharedStringsParser, createWorksheetParser, type Row } from './xlsx-parts';

// The 2026 catalog is 2.5 MB, and 16 MB of XML once inflated.
const MAX_INFLATED_BYTES = 100_000_000;
const MAX_ROW_COUNT = 200_000;
const COMPRESSED_BYTES_PER_TASK = 2048;
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;

export type Workbook = { worksheets: Row[][]; sharedStrings: string[] };

export type WorkbookResult =
  | { kind: 'ok'; workbook: Workbook }
  | { kind: 'too_large' }
  | { kind: 'unreadable'; cause: string };

export function getCellTexts({ sharedStrings }: Workbook, row: Row): string[] {
  return Array.from(row, (cell) => (typeof cell === 'number' ? sharedStrings[cell] : cell) ?? '');
}

/**
 * Reads an XLSX file a slice at a time, since Hermes has no worker to move the work to.
 * `onProgress` receives the fraction of `bytes` that is read.
 */
export async function readWorkbook(
  bytes: Uint8Array,
  onProgress: (progress: number) => void,
): Promise<WorkbookResult> {
  const workbook: Workbook = { worksheets: [], sharedStrings: [] };
  let inflatedBytes = 0;
  let rowCount = 0;

  function parsePart(file: UnzipFile, parser: Parser) {
    const decoder = new DecodeUTF8((text) => parser.write(text));
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      decoder.push(chunk, isFinal);
    };
    file.start();
  }

  const archive = new Unzip((file) => {
    if (file.name === SHARED_STRINGS_PATH) {
      const parser = createSharedStringsParser((text) => workbook.sharedStrings.push(text));
      parsePart(file, parser);
    } else if (WORKSHEET_PATH.test(file.name)) {
      const rows: Row[] = [];
      workbook.worksheets.push(rows);
      const parser = createWorksheetParser((row) => {
        rows.push(row);
        rowCount += 1;
      });
      parsePart(file, parser);
    }
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += COMPRESSED_BYTES_PER_TASK) {
    const end = Math.min(start + COMPRESSED_BYTES_PER_TASK, bytes.length);
    try {
      archive.push(bytes.subarray(start, end), end === bytes.length);
    } catch (error) {
      return { kind: 'unreadable', cause: getErrorMessage(error) };
    }
    if (inflatedBytes > MAX_INFLATED_BYTES || rowCount > MAX_ROW_COUNT)
      return { kind: 'too_large' };
    onProgress(end / bytes.length);
    await yieldToEventLoop();
  }
  if (workbook.worksheets.length === 0) return { kind: 'unreadable', cause: 'no worksheet' };
  return { kind: 'ok', workbook };
}
