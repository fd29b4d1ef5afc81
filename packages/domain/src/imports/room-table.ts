import { normalizeText } from '../search/normalize-text.ts';
import { normalizeCourseCode } from './course-codes.ts';

const CODE_HEADER = '科目番号';
const ROOM_HEADER = '教室';

type RoomColumns = { codeIndex: number; roomIndex: number };
export type CourseRoom = { code: string; room: string };

/** Returns null unless `row` is the header of the members' spreadsheet. */
export function findRoomColumns(row: readonly string[]): RoomColumns | null {
  const headers = row.map(normalizeText);
  const codeIndex = headers.indexOf(CODE_HEADER);
  const roomIndex = headers.indexOf(ROOM_HEADER);
  return codeIndex === -1 || roomIndex === -1 ? null : { codeIndex, roomIndex };
}

/** Returns null for a row without a code or a room, and for a repeated header. */
export function parseCourseRoom(codeText: string, roomText: string): CourseRoom | null {
  const code = normalizeCourseCode(codeText);
  // A cell has one line for each of the course's schedules, which often repeat a room.
  const lines = roomText
    .normalize('NFKC')
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(/\s+/g, ' '))
    .map((line) => line.replace(/\b(?=[a-z]*\d)[0-9a-z]+\b/gi, (room) => room.toUpperCase()))
    .filter((line) => line !== '');
  if (!/^[0-9A-Z]+$/.test(code) || lines.length === 0) return null;
  return { code, room: [...new Set(lines)].join(',') };
}
