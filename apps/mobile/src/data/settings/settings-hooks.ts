import type { Settings } from '@campus/domain/settings';
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import type { AppContext } from '../app-context';
import { useAppContext } from '../app-context-hooks';
import { readSettings } from './settings';

export function getSettingsQueryOptions(context: AppContext) {
  return queryOptions({
    queryKey: ['personal', 'settings'],
    queryFn: () => readSettings(context.personalDatabase),
    gcTime: Infinity,
  });
}

/** Never suspends: the settings are loaded before the first render. */
export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQueryOptions(useAppContext())).data;
}
