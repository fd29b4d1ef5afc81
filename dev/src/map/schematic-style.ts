import type { Building } from '@campus/domain/buildings/building';
import type { MapViewProps } from '@campus/mobile/src/platform/map/map-view';
import { createMapLayers } from '@campus/server/src/tiles/map-layers.ts';
import type { SourceSpecification, StyleSpecification } from 'maplibre-gl';

import { createSchematicFeatures } from './schematic-campus';

/** Returns the server's style over GeoJSON sources. Without `glyphs`, labels use a local font. */
export function createSchematicStyle(
  buildings: readonly Building[],
  { colorScheme, language }: Pick<MapViewProps, 'colorScheme' | 'language'>,
): StyleSpecification {
  const sources = Object.fromEntries(
    Object.entries(createSchematicFeatures(buildings)).map(
      ([sourceId, features]): [string, SourceSpecification] => [
        sourceId,
        { type: 'geojson', data: { type: 'FeatureCollection', features } },
      ],
    ),
  );
  const layers: StyleSpecification['layers'] = [];
  for (const layer of createMapLayers(colorScheme, language)) {
    if (layer.type === 'background') {
      layers.push(layer);
      continue;
    }
    const { 'source-layer': sourceId = '', ...geoJsonLayer } = layer;
    if (sourceId in sources) layers.push({ ...geoJsonLayer, source: sourceId });
  }
  return { version: 8, sources, layers };
}
