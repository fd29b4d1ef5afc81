import { getSelectedTerm } from '@campus/domain/calendar/selected-term';
import { getAcademicYear } from '@campus/domain/calendar/term';
import { toLocalDate } from '@campus/domain/time';

import type { AppContext } from '../../data/app-context';
import { readCalendars } from '../../data/calendar/calendars';
import { readSettings } from '../../data/settings/settings';
import { refreshCalendar } from './refresh-calendar';
import { refreshCatalog } from './refresh-catalog';
import {
  refreshBuildings,
  refreshExams,
  refreshQuests,
  refreshRestaurants,
} from './refresh-collections';

/** Refreshes all server content except the bus schedule. One resource's failure stops no other. */
export async function refreshContent(context: AppContext): Promise<void> {
  const today = toLocalDate(context.services.clock.getNow());
  const { termSelection } = await readSettings(context.personalDatabase);
  const selectedTerm = getSelectedTerm(await readCalendars(context), termSelection, today);
  const currentYear = getAcademicYear(today);
  const years = [...new Set([currentYear, selectedTerm.academicYear])];
  const calendarYears = [...new Set([...years, currentYear + 1])];

  await Promise.all([
    ...calendarYears.map((year) => refreshCalendar(context, year)),
    ...years.map((year) => refreshExams(context, year)),
    refreshRestaurants(context),
    refreshQuests(context),
    refreshBuildings(context),
    ...years.map((year) => refreshCatalog(context, year)),
  ]);
}
