import type * as MapLibreModule from 'maplibre-gl';

export type MapLibre = typeof MapLibreModule;

const VENDOR_PATH = '/vendor/maplibre-gl';

/** maplibre-gl resolves its worker relative to its own URL, so it is loaded outside the bundle. */
export function loadMapLibre(): Promise<MapLibre> {
  const moduleUrl = `${VENDOR_PATH}/maplibre-gl.mjs`;
  return import(/* @metro-ignore */ moduleUrl);
}

export const MAPLIBRE_STYLESHEET_URL = `${VENDOR_PATH}/maplibre-gl.css`;
