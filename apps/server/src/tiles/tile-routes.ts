import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';

import type { Environment } from '../environment.ts';
import { HttpError } from '../http/http-error.ts';
import { createGlyphReader } from './glyphs.ts';
import { createMapLayers, SOURCE_ID } from './map-layers.ts';
import { MAP_THEMES } from './map-palette.ts';
import { openTileArchive } from './tile-archive.ts';

type TileRouteOptions = {
  environment: Pick<Environment, 'PUBLIC_URL' | 'TILES_PATH' | 'GLYPH_DIRECTORY'>;
};

const MAX_ZOOM = 22;
const STYLE_CACHE_CONTROL = 'public, max-age=3600';
const BINARY_CACHE_CONTROL = 'public, max-age=86400';
const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
const GLYPH_CONTENT_TYPE = 'application/x-protobuf';
// The compression plugin does not list either content type as compressible.
const COMPRESS_BINARY = { customTypes: /vector-tile|protobuf/ };

const STYLE_SCHEMA = {
  summary: 'MapLibre style',
  querystring: Type.Object({
    theme: Type.Enum(MAP_THEMES, { default: 'light' }),
    language: Type.Enum(['ja', 'en'], { default: 'ja' }),
  }),
};
const TILE_SCHEMA = {
  summary: 'Vector tile, or 204 when the archive does not contain it',
  params: Type.Object({
    z: Type.Integer({ minimum: 0, maximum: MAX_ZOOM }),
    x: Type.Integer({ minimum: 0 }),
    y: Type.Integer({ minimum: 0 }),
  }),
};
const GLYPH_SCHEMA = {
  summary: 'Glyphs of 256 code points',
  params: Type.Object({ fontstack: Type.String(), range: Type.String() }),
};

export const tileRoutes: FastifyPluginAsyncTypebox<TileRouteOptions> = async (app, options) => {
  const { PUBLIC_URL, TILES_PATH, GLYPH_DIRECTORY } = options.environment;
  if (!TILES_PATH || !GLYPH_DIRECTORY) {
    app.get('/tiles/*', { schema: { hide: true } }, () => {
      throw new HttpError(503, 'Tiles are unavailable: set TILES_PATH and GLYPH_DIRECTORY.');
    });
    return;
  }

  const { header, attribution, readTile } = await openTileArchive(TILES_PATH);
  const readGlyphs = await createGlyphReader(GLYPH_DIRECTORY);

  app.get('/tiles/style.json', { schema: STYLE_SCHEMA }, (request, reply) => {
    const origin = PUBLIC_URL?.replace(/\/$/, '') ?? `${request.protocol}://${request.host}`;
    return reply.header('cache-control', STYLE_CACHE_CONTROL).send({
      version: 8,
      glyphs: `${origin}/tiles/glyphs/{fontstack}/{range}.pbf`,
      sources: {
        [SOURCE_ID]: {
          type: 'vector',
          tiles: [`${origin}/tiles/{z}/{x}/{y}.mvt`],
          minzoom: header.minZoom,
          maxzoom: header.maxZoom,
          bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
          attribution,
        },
      },
      layers: createMapLayers(request.query.theme, request.query.language),
    });
  });

  app.get(
    '/tiles/:z/:x/:y.mvt',
    { schema: TILE_SCHEMA, compress: COMPRESS_BINARY },
    async (request, reply) => {
      const { z, x, y } = request.params;
      if (Math.max(x, y) >= 2 ** z) {
        throw new HttpError(400, `params/x and params/y must be less than ${2 ** z} at zoom ${z}`);
      }
      const tile = await readTile(z, x, y);
      reply.header('cache-control', BINARY_CACHE_CONTROL);
      return tile ? reply.type(TILE_CONTENT_TYPE).send(tile) : reply.code(204).send();
    },
  );

  app.get(
    '/tiles/glyphs/:fontstack/:range.pbf',
    { schema: GLYPH_SCHEMA, compress: COMPRESS_BINARY },
    async (request, reply) => {
      const glyphs = await readGlyphs(request.params.fontstack, request.params.range);
      if (!glyphs) throw new HttpError(404, 'No glyphs match this fontstack and range.');
      return reply
        .header('cache-control', BINARY_CACHE_CONTROL)
        .type(GLYPH_CONTENT_TYPE)
        .send(glyphs);
    },
  );
};
