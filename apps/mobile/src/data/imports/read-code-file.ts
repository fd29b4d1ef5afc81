import { parseCourseCodes } from '@campus/domain/imports/course-codes';

import type { PickedFile } from '../../platform/files/files';

// A TWINS export has about 10 bytes for each course.
export const MAX_CODE_FILE_KILOBYTES = 100;
export const MAX_CODE_COUNT = 300;

export type CodeListResult =
  | { kind: 'ok'; codes: string[] }
  | { kind: 'too_large' }
  | { kind: 'not_text' }
  | { kind: 'too_many_codes' }
  | { kind: 'no_codes' };

export function readCodeText(text: string): CodeListResult {
  const codes = parseCourseCodes(text);
  if (codes.length === 0) return { kind: 'no_codes' };
  return codes.length > MAX_CODE_COUNT ? { kind: 'too_many_codes' } : { kind: 'ok', codes };
}

export async function readCodeFile(file: PickedFile): Promise<CodeListResult> {
  if (file.sizeBytes > MAX_CODE_FILE_KILOBYTES * 1000) return { kind: 'too_large' };
  // Codes are ASCII, so they also survive in a file that was saved as Shift_JIS.
  const text = new TextDecoder().decode(await file.readBytes());
  // A binary file, such as a workbook or a photo, contains byte runs that look like codes.
  return text.includes('\0') ? { kind: 'not_text' } : readCodeText(text);
}
