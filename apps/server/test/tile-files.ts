import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { onTestFinished } from 'vitest';

const HEADER_LENGTH = 127;
const SPECIFICATION_VERSION = 3;
const DEGREE_SCALE = 10_000_000;
const BOUNDS = [140.06, 36.05, 140.15, 36.14];

type ArchiveOptions = {
  tile: { z: number; x: number; y: number; content: string };
  metadata?: object;
  tileType?: TileType;
};

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

/** Encodes a PMTiles version 3 archive that contains one tile. */
export function encodeTileArchive({
  tile,
  metadata = {},
  tileType = TileType.Mvt,
}: ArchiveOptions): Buffer {
  const tileData = gzipSync(tile.content);
  // Entry count, then the entry's tile ID, run length, byte length and offset plus one.
  const directoryValues = [1, zxyToTileId(tile.z, tile.x, tile.y), 1, tileData.length, 1];
  const rootDirectory = Buffer.from(directoryValues.flatMap(encodeVarint));
  const leafDirectories = Buffer.alloc(0);
  const sections = [
    rootDirectory,
    Buffer.from(JSON.stringify(metadata)),
    leafDirectories,
    tileData,
  ];

  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles');
  header.writeUInt8(SPECIFICATION_VERSION, 7);
  let sectionOffset = HEADER_LENGTH;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(sectionOffset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    sectionOffset += section.length;
  });
  // Internal compression, tile compression, tile type, minimum zoom and maximum zoom.
  header.set([Compression.None, Compression.Gzip, tileType, tile.z, tile.z], 97);
  BOUNDS.forEach((degrees, index) => {
    header.writeInt32LE(Math.round(degrees * DEGREE_SCALE), 102 + index * 4);
  });
  return Buffer.concat([header, ...sections]);
}

/** Writes `archive` and one glyph range to a directory that is deleted when the test ends. */
export async function writeTileFiles(
  archive: Buffer,
): Promise<{ TILES_PATH: string; GLYPH_DIRECTORY: string }> {
  const directory = await mkdtemp(join(tmpdir(), 'tiles-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const fontDirectory = join(directory, 'glyphs', 'Noto Sans Regular');
  await mkdir(fontDirectory, { recursive: true });
  await writeFile(join(fontDirectory, '0-255.pbf'), 'latin glyphs');
  await writeFile(join(directory, 'outside.pbf'), 'not a glyph range');
  await writeFile(join(directory, 'campus.pmtiles'), archive);
  return {
    TILES_PATH: join(directory, 'campus.pmtiles'),
    GLYPH_DIRECTORY: join(directory, 'glyphs'),
  };
}
