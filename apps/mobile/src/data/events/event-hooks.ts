import type { CalendarEvent } from '@campus/domain/events/calendar-event';
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import type { AppContext } from '../app-context';
import { useAppContext } from '../app-context-hooks';
import { listEvents } from './events';

export function getEventsQueryOptions(context: AppContext) {
  return queryOptions({
    queryKey: ['personal', 'events'],
    queryFn: () => listEvents(context.personalDatabase),
    gcTime: Infinity,
  });
}

/** Never suspends: the events are loaded before the first render. */
export function useEvents(): CalendarEvent[] {
  return useSuspenseQuery(getEventsQueryOptions(useAppContext())).data;
}
