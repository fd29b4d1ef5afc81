import { findRoomColumns, parseRoomRow, type RoomColumns } from '@campus/domain/imports/room-table';

import type { PickedFile } from '../../platform/files/files';
import { processInBatches } from '../batches';
import { getCellTexts, readWorkbook, type WorkbookResult } from './read-workbook';

export const MAX_ROOM_FILE_MEGABYTES = 20;
const ROW_BATCH_SIZE = 200;

export type RoomFileFailure =
  Exclude<WorkbookResult, { kind: 'ok' }> | { kind: 'no_room_column' } | { kind: 'no_rooms' };

/** `rooms` maps a course code to its room. */
export type RoomFileResult = { kind: 'ok'; rooms: Map<string, string> } | RoomFileFailure;

/** Reads the members' spreadsheet. `onProgress` receives a fraction from 0 to 1. */
export async function readRoomFile(
  file: PickedFile,
  onProgress: (progress: number) => void,
): Promise<RoomFileResult> {
  if (file.sizeBytes > MAX_ROOM_FILE_MEGABYTES * 1_000_000) return { kind: 'too_large' };
  const result = await readWorkbook(await file.readBytes(), onProgress);
  if (result.kind !== 'ok') return result;

  const rooms = new Map<string, string>();
  let hasHeader = false;
  for (const rows of result.workbook.worksheets) {
    let columns: RoomColumns | null = null;
    await processInBatches(rows, ROW_BATCH_SIZE, (batch) => {
      for (const row of batch) {
        const cells = getCellTexts(result.workbook, row);
        const courseRoom = columns && parseRoomRow(cells, columns);
        if (courseRoom) rooms.set(courseRoom.code, courseRoom.room);
        columns ??= findRoomColumns(cells);
      }
    });
    hasHeader ||= columns !== null;
  }

  if (!hasHeader) return { kind: 'no_room_column' };
  if (rooms.size === 0) return { kind: 'no_rooms' };
  return { kind: 'ok', rooms };
}
