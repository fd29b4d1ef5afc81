import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import type { PublishedCalendars } from '@campus/domain/calendar/resolve-calendar';

import bundledCalendarJson from '../../../assets/bundled/calendar.json';
import { getErrorMessage } from '../../platform/logger/logger';
import type { AppContext } from '../app-context';
import { listDocuments } from '../content/document-repository';

// A JSON import widens each term to `string`. A test checks the file against the schema.
const BUNDLED_CALENDAR = bundledCalendarJson as AcademicCalendar;

/** The timetable and reminders must work without `cache.db`, so a failed read is only logged. */
async function listDownloadedCalendars(context: AppContext): Promise<AcademicCalendar[]> {
  try {
    const documents = await listDocuments<AcademicCalendar>(context.cacheDatabase, 'calendar:');
    return documents.map(({ value }) => value);
  } catch (error) {
    context.services.logger.logError(`Reading the calendars failed: ${getErrorMessage(error)}`);
    return [];
  }
}

/** Returns the downloaded calendars, and the bundled one unless its year was downloaded. */
export async function readCalendars(context: AppContext): Promise<PublishedCalendars> {
  const calendars = await listDownloadedCalendars(context);
  const isBundledYear = ({ academicYear }: AcademicCalendar): boolean =>
    academicYear === BUNDLED_CALENDAR.academicYear;
  return [
    calendars.find(isBundledYear) ?? BUNDLED_CALENDAR,
    ...calendars.filter((calendar) => !isBundledYear(calendar)),
  ];
}
