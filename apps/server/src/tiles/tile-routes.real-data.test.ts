import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import type { FastifyInstance } from 'fastify';
import { PbfReader } from 'pbf';
import { expect, it } from 'vitest';

import { buildTestApp } from '../../test/test-app.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';

const { REAL_DATA_DIRECTORY } = process.env;
if (!REAL_DATA_DIRECTORY) throw new Error('REAL_DATA_DIRECTORY is not set.');

const TILE_ENVIRONMENT = {
  TILES_PATH: join(REAL_DATA_DIRECTORY, 'map', 'campus.pmtiles'),
  GLYPH_DIRECTORY: join(REAL_DATA_DIRECTORY, 'map', 'glyphs'),
};

const testDatabase = await setUpTestDatabase({ isSharedByTests: true });

function buildTileApp(): Promise<FastifyInstance> {
  return buildTestApp(testDatabase, { environment: TILE_ENVIRONMENT });
}

async function readCampusTile(app: FastifyInstance): Promise<VectorTile> {
  const response = await app.inject('/tiles/15/29136/12855.mvt');
  return new VectorTile(new PbfReader(response.rawPayload));
}

it('serves the 583 buildings of the central campus tile', async () => {
  const tile = await readCampusTile(await buildTileApp());

  expect(tile.layers.buildings?.length).toBe(583);
});

it('styles every layer of the central campus tile', async () => {
  const app = await buildTileApp();
  const tile = await readCampusTile(app);

  const response = await app.inject('/tiles/style.json');

  const { layers } = response.json<{ layers: { 'source-layer'?: string }[] }>();
  expect(layers.map((layer) => layer['source-layer'])).toEqual(
    expect.arrayContaining(Object.keys(tile.layers)),
  );
});

it('publishes the zoom range and attribution of the archive', async () => {
  const app = await buildTileApp();

  const response = await app.inject('/tiles/style.json');

  expect(response.json().sources.campus).toMatchObject({
    minzoom: 11,
    maxzoom: 15,
    attribution: '© OpenStreetMap contributors, Overture Maps',
  });
});

it('answers 204 for a tile in central Tokyo', async () => {
  const app = await buildTileApp();

  expect((await app.inject('/tiles/15/29105/12903.mvt')).statusCode).toBe(204);
});

it('serves the Latin glyphs of the font that the style names', async () => {
  const app = await buildTileApp();
  const style = (await app.inject('/tiles/style.json')).json();
  const fontStack = encodeURIComponent(style.layers.at(-1).layout['text-font'][0]);

  const response = await app.inject(`/tiles/glyphs/${fontStack}/0-255.pbf`);

  const glyphPath = join(TILE_ENVIRONMENT.GLYPH_DIRECTORY, 'Noto Sans Regular', '0-255.pbf');
  expect(response.rawPayload.equals(await readFile(glyphPath))).toBe(true);
});
