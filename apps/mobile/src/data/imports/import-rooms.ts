import type { PickedFile } from '../../platform/files/files';
import type { AppContext } from '../app-context';
import { replaceImportedRooms } from '../registrations/imported-rooms';
import { readRoomFile, type RoomFileFailure } from './read-room-file';
import type { ReadOptions } from './read-workbook';

export type RoomImport = ReadOptions & { academicYear: number; file: PickedFile };

export type RoomImportResult = { kind: 'ok'; roomCount: number } | RoomFileFailure;

/** A file that fails to read, or a canceled read, leaves the year's earlier rooms in place. */
export async function importRooms(
  context: AppContext,
  { academicYear, file, ...readOptions }: RoomImport,
): Promise<RoomImportResult> {
  const result = await readRoomFile(file, readOptions);
  if (result.kind === 'unreadable') {
    context.services.logger.logError(`Room file is unreadable: ${result.cause}.`);
  }
  if (result.kind !== 'ok') return result;
  await replaceImportedRooms(context, { academicYear, rooms: result.rooms });
  return { kind: 'ok', roomCount: result.rooms.size };
}
