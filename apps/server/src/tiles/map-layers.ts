import { layers } from '@protomaps/basemaps';

import type { Language } from '@campus/domain/language';

import { createFlavor, MAP_PALETTES, type MapTheme } from './map-palette.ts';

export const SOURCE_ID = 'campus';
export const FONT_STACK = 'Noto Sans Regular';

const LANDMARK_KINDS = ['university', 'college', 'library', 'hospital', 'park', 'station'];

type MapLayer = ReturnType<typeof layers>[number];
type LabelLayer = Extract<MapLayer, { type: 'symbol' }>;

const ROAD_LABEL = { minzoom: 14, layout: { 'symbol-placement': 'line' } } as const;
const POINT_LABEL = { minzoom: 15, layout: { 'text-max-width': 7, 'text-padding': 10 } } as const;

// A Protomaps extract names features in `roads` and `pois`. An archive may add the other two.
const LABELS_BY_SOURCE_LAYER: Record<string, Pick<LabelLayer, 'minzoom' | 'layout' | 'filter'>> = {
  roads: { ...ROAD_LABEL, filter: ['has', 'name'] },
  road_names: ROAD_LABEL,
  pois: { ...POINT_LABEL, filter: ['in', ['get', 'kind'], ['literal', LANDMARK_KINDS]] },
  building_names: POINT_LABEL,
};

function createLabelLayers(theme: MapTheme, language: Language): LabelLayer[] {
  const { label, land } = MAP_PALETTES[theme];
  return Object.entries(LABELS_BY_SOURCE_LAYER).map(([sourceLayer, options]) => ({
    ...options,
    id: `${sourceLayer}_labels`,
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    layout: {
      ...options.layout,
      'text-field': ['coalesce', ['get', `name:${language}`], ['get', 'name']],
      'text-font': [FONT_STACK],
      'text-size': 11,
    },
    paint: { 'text-color': label, 'text-halo-color': land, 'text-halo-width': 1.5 },
  }));
}

/** Protomaps' own label layers are omitted because they need a sprite sheet and three fonts. */
export function createMapLayers(theme: MapTheme, language: Language): MapLayer[] {
  return [...layers(SOURCE_ID, createFlavor(theme)), ...createLabelLayers(theme, language)];
}
