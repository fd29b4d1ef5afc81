import { readFile } from 'node:fs/promises';

import { FileSource, PMTiles, TileType, type Header } from 'pmtiles';
import { Type } from 'typebox';
import { Value } from 'typebox/value';

const DEFAULT_ATTRIBUTION = '© OpenStreetMap contributors';
const AttributedMetadataSchema = Type.Object({ attribution: Type.String() });

export type TileArchive = {
  header: Header;
  attribution: string;
  /** Returns the uncompressed vector tile, or null when the archive does not contain it. */
  readTile: (z: number, x: number, y: number) => Promise<Buffer | null>;
};

/** Holds the whole file in memory: an archive of the campus area is a few megabytes. */
export async function openTileArchive(path: string): Promise<TileArchive> {
  const archive = new PMTiles(new FileSource(new File([await readFile(path)], path)));
  const header = await archive.getHeader().catch((cause: unknown) => {
    throw new Error(`TILES_PATH ${path} is not a PMTiles archive.`, { cause });
  });
  if (header.tileType !== TileType.Mvt) {
    throw new Error(`TILES_PATH ${path} has tile type ${header.tileType}; expected 1 (MVT).`);
  }
  const metadata = await archive.getMetadata();

  return {
    header,
    attribution: Value.Check(AttributedMetadataSchema, metadata)
      ? metadata.attribution
      : DEFAULT_ATTRIBUTION,
    async readTile(z, x, y) {
      const tile = await archive.getZxy(z, x, y);
      return tile ? Buffer.from(tile.data) : null;
    },
  };
}
