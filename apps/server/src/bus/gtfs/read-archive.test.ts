import { zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { encodeGtfsArchive } from '../../../test/gtfs-builders.ts';
import { readGtfsArchive } from './read-archive.ts';

it.each(['stops.txt', 'stops.csv', 'feed/stops.txt', 'STOPS.TXT'])(
  'reads the member %s',
  (name) => {
    expect(readGtfsArchive(encodeGtfsArchive({ stops: '駅' }, () => name))).toEqual({
      stops: '駅',
    });
  },
);

it('ignores the metadata members that macOS adds', () => {
  expect(readGtfsArchive(zipSync({ '__MACOSX/._stops.txt': Uint8Array.of(0xff) }))).toEqual({});
});

it('rejects a file that is not a ZIP archive', () => {
  expect(() => readGtfsArchive(Buffer.from('<html>'))).toThrow('not a readable ZIP archive');
});

it('names a member that is encoded as Shift_JIS', () => {
  const archive = zipSync({ 'stops.txt': Uint8Array.of(0x89, 0x77) });
  expect(() => readGtfsArchive(archive)).toThrow('stops.txt is not encoded as UTF-8.');
});

it('rejects two members for one table', () => {
  const archive = zipSync({ 'stops.txt': Uint8Array.of(), 'stops.csv': Uint8Array.of() });
  expect(() => readGtfsArchive(archive)).toThrow('The archive has two files for stops.');
});
