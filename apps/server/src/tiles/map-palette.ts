import { DARK, LIGHT, type Flavor } from '@protomaps/basemaps';

export const MAP_THEMES = ['light', 'dark'] as const;

export type MapTheme = (typeof MAP_THEMES)[number];

export const MAP_PALETTES = {
  light: {
    land: '#F1EFF6',
    builtArea: '#EDEAF4',
    vegetation: '#D8ECDA',
    water: '#BBDDF4',
    building: '#C6C0DA',
    road: '#FFFFFF',
    path: '#FFFFFF',
    roadCasing: '#DAD6E6',
    label: '#605C70',
  },
  dark: {
    land: '#262332',
    builtArea: '#292637',
    vegetation: '#22352D',
    water: '#1D4161',
    building: '#514A6A',
    road: '#474259',
    path: '#39354A',
    roadCasing: '#262332',
    label: '#A9A4BA',
  },
};

const BASE_FLAVORS = { light: LIGHT, dark: DARK };

/** Returns the colours of the Protomaps layers, in the app's palette. */
export function createFlavor(theme: MapTheme): Flavor {
  const { land, builtArea, vegetation, water, building, road, path, roadCasing } =
    MAP_PALETTES[theme];
  return {
    ...BASE_FLAVORS[theme],
    landcover: undefined,
    background: land,
    earth: land,
    hospital: builtArea,
    industrial: builtArea,
    school: builtArea,
    pedestrian: builtArea,
    park_a: vegetation,
    park_b: vegetation,
    wood_a: vegetation,
    wood_b: vegetation,
    scrub_a: vegetation,
    scrub_b: vegetation,
    water,
    buildings: building,
    other: path,
    minor_service: road,
    minor_a: road,
    minor_b: road,
    link: road,
    major: road,
    highway: road,
    bridges_other: path,
    bridges_minor: road,
    bridges_link: road,
    bridges_major: road,
    bridges_highway: road,
    minor_service_casing: roadCasing,
    minor_casing: roadCasing,
    link_casing: roadCasing,
    major_casing_early: roadCasing,
    major_casing_late: roadCasing,
    highway_casing_early: roadCasing,
    highway_casing_late: roadCasing,
  };
}
