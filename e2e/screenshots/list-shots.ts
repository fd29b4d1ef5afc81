import { readdir } from 'node:fs/promises';

import type { ScreenState, ScreenStates } from './screen-state.ts';
import { ALL_VARIANTS, STANDARD_VARIANTS, type Variant } from './variants.ts';

const SCREENS_DIRECTORY = new URL('../screens/', import.meta.url);
const FILE_SUFFIX = '.screens.ts';

export type Shot = {
  /** `<screen>--<state>--<variant>`. */
  name: string;
  screenName: string;
  state: ScreenState;
  variant: Variant;
};

async function listScreenNames(): Promise<string[]> {
  const fileNames = await readdir(SCREENS_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith(FILE_SUFFIX))
    .map((fileName) => fileName.slice(0, -FILE_SUFFIX.length));
}

async function listFilterShots(filter: string, variants: Variant[] | null): Promise<Shot[]> {
  const [screenName = '', stateList] = filter.split('/');
  const { states }: { states: ScreenStates } = await import(
    new URL(screenName + FILE_SUFFIX, SCREENS_DIRECTORY).href
  );
  const stateNames = Object.keys(states);

  return (stateList?.split(',') ?? stateNames).flatMap((stateName) => {
    const state = states[stateName];
    if (!state) {
      throw new Error(`Unknown state "${stateName}". Expected one of: ${stateNames.join(', ')}.`);
    }
    const defaultVariants = stateName === stateNames[0] ? ALL_VARIANTS : STANDARD_VARIANTS;
    return (variants ?? defaultVariants).map((variant) => ({
      name: `${screenName}--${stateName}--${variant.name}`,
      screenName,
      state,
      variant,
    }));
  });
}

/** Each filter is `<screen>` or `<screen>/<state>,<state>`. No filter selects every screen. */
export async function listShots(filters: string[], variants: Variant[] | null): Promise<Shot[]> {
  const selectedFilters = filters.length > 0 ? filters : await listScreenNames();
  const shotLists = await Promise.all(
    selectedFilters.map((filter) => listFilterShots(filter, variants)),
  );
  return shotLists.flat();
}
