import type { Timetable } from '@campus/domain/timetable/occurrences';

import type { AppContext } from '../app-context';
import { readCalendars } from '../calendar/calendars';
import { listEvents } from '../events/events';
import { listRegistrations } from '../registrations/registration-repository';

export async function readTimetable(context: AppContext): Promise<Timetable> {
  const [calendars, registrations, events] = await Promise.all([
    readCalendars(context),
    listRegistrations(context.personalDatabase),
    listEvents(context.personalDatabase),
  ]);
  return { calendars, registrations, events };
}
