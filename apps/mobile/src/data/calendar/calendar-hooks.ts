import type { PublishedCalendars } from '@campus/domain/calendar/resolve-calendar';
import { getCurrentTerm, getSelectedTerm } from '@campus/domain/calendar/selected-term';
import { isSameTerm, type AcademicTerm } from '@campus/domain/calendar/term';
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import type { AppContext } from '../app-context';
import { useAppContext, useAppMutation } from '../app-context-hooks';
import { useToday } from '../device-hooks';
import { updateSettings } from '../settings/settings';
import { useSettings } from '../settings/settings-hooks';
import { readCalendars } from './calendars';

export function getCalendarsQueryOptions(context: AppContext) {
  return queryOptions({
    queryKey: ['cache', 'calendar'],
    queryFn: () => readCalendars(context),
    gcTime: Infinity,
  });
}

/** Never suspends: the calendars are loaded before the first render. */
export function useCalendars(): PublishedCalendars {
  return useSuspenseQuery(getCalendarsQueryOptions(useAppContext())).data;
}

export function useCurrentTerm(): AcademicTerm {
  return getCurrentTerm(useCalendars(), useToday());
}

export function useSelectedTerm(): AcademicTerm {
  return getSelectedTerm(useCalendars(), useSettings().termSelection, useToday());
}

/** Selecting the current term makes the selection follow the date again. */
export function useSelectTerm(): (term: AcademicTerm) => void {
  const currentTerm = useCurrentTerm();
  const today = useToday();
  const { mutate } = useAppMutation(updateSettings);
  return (term) =>
    mutate({
      termSelection: isSameTerm(term, currentTerm) ? null : { ...term, selectedOn: today },
    });
}
