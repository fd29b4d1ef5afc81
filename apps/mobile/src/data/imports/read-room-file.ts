import { findRoomColumns, parseCourseRoom } from '@campus/domain/imports/room-table';

import type { PickedFile } from '../../platform/files/files';
import { yieldToEventLoop } from '../batches';
import {
  readWorkbook,
  type ReadOptions,
  type Workbook,
  type WorkbookResult,
} from './read-workbook';
import { parseCellText, splitCells } from './xlsx-parts';

export const MAX_ROOM_FILE_MEGABYTES = 20;
const HEADER_SEARCH_ROW_COUNT = 50;
const ROWS_PER_TASK = 50;
// Inflating the file and parsing its rows take about the same time.
const INFLATE_PROGRESS_SHARE = 0.5;

export type RoomFileFailure =
  Exclude<WorkbookResult, { kind: 'ok' }> | { kind: 'no_room_column' } | { kind: 'no_rooms' };

/** `rooms` maps a course code to its room. */
export type RoomFileResult = { kind: 'ok'; rooms: Map<string, string> } | RoomFileFailure;

/** Returns the rows below the worksheet's header, each with its columns. Null without a header. */
function listRoomRows(rows: string[], sharedStrings: string[]) {
  for (const [rowIndex, rowXml] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const texts = Array.from(splitCells(rowXml), (cell) => parseCellText(cell, sharedStrings));
    const columns = findRoomColumns(texts);
    if (columns) return rows.slice(rowIndex + 1).map((xml) => ({ xml, columns }));
  }
  return null;
}

async function readRooms(
  { worksheets, sharedStrings }: Workbook,
  { signal, onProgress }: ReadOptions,
): Promise<RoomFileResult> {
  const rowsByWorksheet = worksheets.map((rows) => listRoomRows(rows, sharedStrings));
  if (rowsByWorksheet.every((rows) => rows === null)) return { kind: 'no_room_column' };

  const rows = rowsByWorksheet.flatMap((worksheetRows) => worksheetRows ?? []);
  const rooms = new Map<string, string>();
  for (let start = 0; start < rows.length; start += ROWS_PER_TASK) {
    const batch = rows.slice(start, start + ROWS_PER_TASK);
    for (const { xml, columns } of batch) {
      const cells = splitCells(xml);
      const courseRoom = parseCourseRoom(
        parseCellText(cells[columns.codeIndex], sharedStrings),
        parseCellText(cells[columns.roomIndex], sharedStrings),
      );
      if (courseRoom) rooms.set(courseRoom.code, courseRoom.room);
    }
    onProgress((start + batch.length) / rows.length);
    await yieldToEventLoop();
    if (signal.aborted) return { kind: 'canceled' };
  }
  return rooms.size === 0 ? { kind: 'no_rooms' } : { kind: 'ok', rooms };
}

/** Reads the members' spreadsheet. */
export async function readRoomFile(
  file: PickedFile,
  { signal, onProgress }: ReadOptions,
): Promise<RoomFileResult> {
  if (file.sizeBytes > MAX_ROOM_FILE_MEGABYTES * 1_000_000) return { kind: 'too_large' };
  const result = await readWorkbook(await file.readBytes(), {
    signal,
    onProgress: (progress) => onProgress(progress * INFLATE_PROGRESS_SHARE),
  });
  if (result.kind !== 'ok') return result;
  return readRooms(result.workbook, {
    signal,
    onProgress: (progress) =>
      onProgress(INFLATE_PROGRESS_SHARE + progress * (1 - INFLATE_PROGRESS_SHARE)),
  });
}
