import { gunzipSync } from 'node:zlib';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import type { FastifyInstance } from 'fastify';
import { TileType } from 'pmtiles';
import { describe, expect, it } from 'vitest';

import { buildTestApp } from '../../test/test-app.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { encodeTileArchive, writeTileFiles } from '../../test/tile-files.ts';

const testDatabase = await setUpTestDatabase({ isSharedByTests: true });

const TILE = { z: 15, x: 29136, y: 12855, content: 'tile '.repeat(400) };
const TILE_URL = '/tiles/15/29136/12855.mvt';
const ARCHIVE = encodeTileArchive({ tile: TILE, metadata: { attribution: '© Test survey' } });

async function buildTileApp(archive = ARCHIVE, publicUrl?: string): Promise<FastifyInstance> {
  const files = await writeTileFiles(archive);
  return buildTestApp(testDatabase, { environment: { ...files, PUBLIC_URL: publicUrl } });
}

describe('GET /tiles/style.json', () => {
  it.each(['light', 'dark'])('returns a valid %s style', async (theme) => {
    const app = await buildTileApp();

    const response = await app.inject(`/tiles/style.json?theme=${theme}`);

    expect(validateStyleMin(response.json())).toEqual([]);
  });

  it.each([
    ['light', '#F1EFF6'],
    ['dark', '#262332'],
  ])('paints the %s background %s', async (theme, expectedColor) => {
    const app = await buildTileApp();

    const response = await app.inject(`/tiles/style.json?theme=${theme}`);

    expect(response.json().layers[0].paint).toEqual({ 'background-color': expectedColor });
  });

  it('describes the archive at PUBLIC_URL', async () => {
    const app = await buildTileApp(ARCHIVE, 'https://campus.example/');

    const response = await app.inject('/tiles/style.json');

    expect(response.json().sources.campus).toEqual({
      type: 'vector',
      tiles: ['https://campus.example/tiles/{z}/{x}/{y}.mvt'],
      minzoom: 15,
      maxzoom: 15,
      bounds: [140.06, 36.05, 140.15, 36.14],
      attribution: '© Test survey',
    });
  });

  it('uses the origin of the request without PUBLIC_URL', async () => {
    const app = await buildTileApp();

    const response = await app.inject('/tiles/style.json');

    expect(response.json().glyphs).toBe('http://localhost:80/tiles/glyphs/{fontstack}/{range}.pbf');
  });

  it('credits OpenStreetMap when the archive has no attribution', async () => {
    const app = await buildTileApp(encodeTileArchive({ tile: TILE }));

    const response = await app.inject('/tiles/style.json');

    expect(response.json().sources.campus.attribution).toBe('© OpenStreetMap contributors');
  });

  it('prefers English labels for language=en', async () => {
    const app = await buildTileApp();

    const response = await app.inject('/tiles/style.json?language=en');

    expect(response.json().layers.at(-1).layout['text-field']).toEqual([
      'coalesce',
      ['get', 'name:en'],
      ['get', 'name'],
    ]);
  });

  it('rejects an unknown theme by name', async () => {
    const app = await buildTileApp();

    const response = await app.inject('/tiles/style.json?theme=sepia');

    expect(response.json()).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('theme'),
    });
  });
});

describe('GET /tiles/{z}/{x}/{y}.mvt', () => {
  it('returns the tile', async () => {
    const app = await buildTileApp();

    expect((await app.inject(TILE_URL)).body).toBe(TILE.content);
  });

  it('compresses the tile for a client that accepts gzip', async () => {
    const app = await buildTileApp();

    const response = await app.inject({ url: TILE_URL, headers: { 'accept-encoding': 'gzip' } });

    expect(gunzipSync(response.rawPayload).toString()).toBe(TILE.content);
  });

  it('is cacheable', async () => {
    const app = await buildTileApp();

    expect((await app.inject(TILE_URL)).headers).toMatchObject({
      'cache-control': 'public, max-age=86400',
      etag: expect.any(String),
    });
  });

  it.each([
    ['an absent tile', '15/29136/12856', 204],
    ['a zoom outside the archive', '16/58272/25710', 204],
    ['a column outside the zoom', '1/2/0', 400],
    ['a zoom that is not a number', 'z/0/0', 400],
  ])('answers %s (%s) with %i', async (_description, path, expectedStatusCode) => {
    const app = await buildTileApp();

    expect((await app.inject(`/tiles/${path}.mvt`)).statusCode).toBe(expectedStatusCode);
  });
});

describe('GET /tiles/glyphs/{fontstack}/{range}.pbf', () => {
  it('returns the range', async () => {
    const app = await buildTileApp();

    const response = await app.inject('/tiles/glyphs/Noto%20Sans%20Regular/0-255.pbf');

    expect(response.body).toBe('latin glyphs');
  });

  it.each([
    ['an unknown font', 'Other/0-255'],
    ['an absent range', 'Noto%20Sans%20Regular/256-511'],
    ['a file outside the font directory', 'Noto%20Sans%20Regular/..%2F..%2Foutside'],
  ])('answers %s with 404', async (_description, path) => {
    const app = await buildTileApp();

    expect((await app.inject(`/tiles/glyphs/${path}.pbf`)).statusCode).toBe(404);
  });
});

describe('tile configuration', () => {
  it('answers 503 without TILES_PATH', async () => {
    const app = await buildTestApp(testDatabase);

    expect((await app.inject('/tiles/style.json')).statusCode).toBe(503);
  });

  it('refuses to start with a file that is not an archive', async () => {
    await expect(buildTileApp(Buffer.from('<html>'))).rejects.toThrow('is not a PMTiles archive');
  });

  it('refuses to start with raster tiles', async () => {
    const archive = encodeTileArchive({ tile: TILE, tileType: TileType.Png });

    await expect(buildTileApp(archive)).rejects.toThrow('has tile type 2; expected 1 (MVT)');
  });
});
