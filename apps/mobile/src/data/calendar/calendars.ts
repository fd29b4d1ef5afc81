import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import type { PublishedCalendars } from '@campus/domain/calendar/resolve-calendar';

import bundledCalendarJson from '../../../assets/bundled/calendar.json';
import type { AppContext } from '../app-context';
import { listDocuments } from '../content/document-repository';

// A JSON import widens each term to `string`. A test checks the file against the schema.
const BUNDLED_CALENDAR = bundledCalendarJson as AcademicCalendar;

/** Returns the downloaded calendars, and the bundled one unless its year was downloaded. */
export async function readCalendars({ cacheDatabase }: AppContext): Promise<PublishedCalendars> {
  const documents = await listDocuments<AcademicCalendar>(cacheDatabase, 'calendar:');
  const calendars = documents.map(({ value }) => value);
  const isBundledYear = ({ academicYear }: AcademicCalendar): boolean =>
    academicYear === BUNDLED_CALENDAR.academicYear;
  return [
    calendars.find(isBundledYear) ?? BUNDLED_CALENDAR,
    ...calendars.filter((calendar) => !isBundledYear(calendar)),
  ];
}
