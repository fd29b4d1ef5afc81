import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readRoomFile } from '@campus/mobile/src/data/imports/read-room-file';
import { buildPickedFile } from '@campus/mobile/test/picked-file-builder';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';

const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
const READ_OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };

function readPublicCatalog(): Uint8Array {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) throw new Error('REAL_DATA_DIRECTORY is not set.');
  return readFileSync(path.join(directory, 'kdb/catalog-2026-april.xlsx'));
}

it('reports that the public catalog has no room column', async () => {
  const result = await readRoomFile(buildPickedFile(readPublicCatalog()), READ_OPTIONS);

  expect(result).toEqual({ kind: 'no_room_column' });
});

it('reads all 13,460 rows of the catalog once its title column is headed 教室', async () => {
  const parts = unzipSync(readPublicCatalog());
  const sharedStrings = strFromU8(parts[SHARED_STRINGS_PATH] ?? new Uint8Array());
  parts[SHARED_STRINGS_PATH] = strToU8(sharedStrings.replace('<t>科目名</t>', '<t>教室</t>'));

  const result = await readRoomFile(buildPickedFile(zipSync(parts)), READ_OPTIONS);

  const rooms = result.kind === 'ok' ? result.rooms : null;
  expect([rooms?.size, rooms?.get('GB40601')]).toEqual([13_460, '情報理論']);
});
