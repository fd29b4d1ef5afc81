import type { Timetable } from '@campus/domain/timetable/occurrences';

import { useCalendars } from '../calendar/calendar-hooks';
import { useEvents } from '../events/event-hooks';
import { useRegistrations } from '../registrations/registration-hooks';

/** Returns the input of `listOccurrences`. */
export function useTimetable(): Timetable {
  const calendars = useCalendars();
  const registrations = useRegistrations();
  const events = useEvents();
  return { calendars, registrations, events };
}
