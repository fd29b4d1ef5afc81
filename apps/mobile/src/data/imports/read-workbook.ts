import { DecodeUTF8, Unzip, UnzipInflate, type UnzipFile } from 'fflate';

import { getErrorMessage } from '../../platform/logger/logger';
import { yieldToEventLoop } from '../batches';
import { createElementSplitter, type ElementSplitter } from './xlsx-parts';

// The 2026 catalog is 2.5 MB, and 16 MB of XML once inflated.
const MAX_INFLATED_BYTES = 50_000_000;
const MAX_ROW_COUNT = 200_000;
const MAX_SHARED_STRING_COUNT = 1_000_000;
const COMPRESSED_BYTES_PER_TASK = 8192;
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

/** Each row and shared string is unparsed XML, so that only the cells in use cost a parse. */
export type Workbook = { worksheets: string[][]; sharedStrings: string[] };

export type WorkbookResult =
  | { kind: 'ok'; workbook: Workbook }
  | { kind: 'canceled' }
  | { kind: 'too_large' }
  | { kind: 'unreadable'; cause: string };

/** `onProgress` receives a fraction from 0 to 1. */
export type ReadOptions = { signal: AbortSignal; onProgress: (progress: number) => void };

/** Reads an XLSX file a slice at a time, since Hermes has no worker to move the work to. */
export async function readWorkbook(
  bytes: Uint8Array,
  { signal, onProgress }: ReadOptions,
): Promise<WorkbookResult> {
  const workbook: Workbook = { worksheets: [], sharedStrings: [] };
  let inflatedBytes = 0;
  let rowCount = 0;

  function readPart(file: UnzipFile, splitElements: ElementSplitter) {
    const decoder = new DecodeUTF8(splitElements);
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      decoder.push(chunk, isFinal);
    };
    file.start();
  }

  const archive = new Unzip((file) => {
    if (file.name === SHARED_STRINGS_PATH) {
      const addSharedString = (xml: string) => workbook.sharedStrings.push(xml);
      readPart(file, createElementSplitter('si', addSharedString));
    } else if (WORKSHEET_PATH_PATTERN.test(file.name)) {
      const rows: string[] = [];
      workbook.worksheets.push(rows);
      const addRow = (xml: string) => {
        rows.push(xml);
        rowCount += 1;
      };
      readPart(file, createElementSplitter('row', addRow));
    }
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += COMPRESSED_BYTES_PER_TASK) {
    if (signal.aborted) return { kind: 'canceled' };
    const end = Math.min(start + COMPRESSED_BYTES_PER_TASK, bytes.length);
    try {
      archive.push(bytes.subarray(start, end), end === bytes.length);
    } catch (error) {
      return { kind: 'unreadable', cause: getErrorMessage(error) };
    }
    const isTooLarge =
      inflatedBytes > MAX_INFLATED_BYTES ||
      rowCount > MAX_ROW_COUNT ||
      workbook.sharedStrings.length > MAX_SHARED_STRING_COUNT;
    if (isTooLarge) return { kind: 'too_large' };
    onProgress(end / bytes.length);
    await yieldToEventLoop();
  }
  if (workbook.worksheets.length === 0) return { kind: 'unreadable', cause: 'no worksheet' };
  return { kind: 'ok', workbook };
}
