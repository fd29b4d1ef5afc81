import type { Settings } from '../settings.ts';
import type { LocalDate } from '../time.ts';
import { getTermRange, resolveCalendar, type PublishedCalendars } from './resolve-calendar.ts';
import { getAcademicYear, MODULES, type AcademicTerm } from './term.ts';

/** Returns the module that contains `date`, or in a vacation the next one. */
export function getCurrentTerm(calendars: PublishedCalendars, date: LocalDate): AcademicTerm {
  const academicYear = getAcademicYear(date);
  const calendar = resolveCalendar(calendars, academicYear);
  const term = MODULES.find((candidate) => date <= getTermRange(calendar, candidate).endDate);
  return term ? { academicYear, term } : { academicYear: academicYear + 1, term: 'spring_A' };
}

function findNextModuleStart(
  calendars: PublishedCalendars,
  date: LocalDate,
): LocalDate | undefined {
  const academicYear = getAcademicYear(date);
  return [academicYear, academicYear + 1]
    .map((year) => resolveCalendar(calendars, year))
    .flatMap((calendar) => MODULES.map((term) => getTermRange(calendar, term).startDate))
    .find((startDate) => startDate > date);
}

/** A manual `selection` lasts until the next module starts. */
export function getSelectedTerm(
  calendars: PublishedCalendars,
  selection: Settings['termSelection'],
  today: LocalDate,
): AcademicTerm {
  const expiresOn = selection && findNextModuleStart(calendars, selection.selectedOn);
  if (!selection || !expiresOn || today >= expiresOn) return getCurrentTerm(calendars, today);
  return { academicYear: selection.academicYear, term: selection.term };
}
