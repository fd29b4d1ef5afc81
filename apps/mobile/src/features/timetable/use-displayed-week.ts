import { getTermRange, resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import { getAcademicYear, type AcademicTerm } from '@campus/domain/calendar/term';
import { addDays, isDateInRange, type LocalDate } from '@campus/domain/time';
import {
  getGridWeekStart,
  getInitialWeekStart,
  getWeekNumber,
} from '@campus/domain/timetable/displayed-week';
import { useState } from 'react';

import { useCalendars } from '../../data/calendar/calendar-hooks';
import { useToday } from '../../data/device-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { useIsNarrow } from '../../ui/use-is-narrow';

type DisplayedWeek = {
  weekStart: LocalDate;
  description: string;
  /** Names the week that `resetWeek` returns to. Null while that week is displayed. */
  resetLabel: string | null;
  shiftWeek: (weekCount: number) => void;
  resetWeek: () => void;
};

export function useDisplayedWeek(term: AcademicTerm): DisplayedWeek {
  const formatters = useFormatters();
  const { t, joinParts, formatMonthDay } = formatters;
  const isNarrow = useIsNarrow();
  const calendars = useCalendars();
  const today = useToday();
  const initialWeekStart = getInitialWeekStart(calendars, term, today);
  // A shift applies only to the week that it started from, so a new term or week resets it.
  const [shift, setShift] = useState({ origin: initialWeekStart, weekOffset: 0 });
  const weekOffset = shift.origin === initialWeekStart ? shift.weekOffset : 0;

  const weekStart = addDays(initialWeekStart, 7 * weekOffset);
  const week = { startDate: weekStart, endDate: addDays(weekStart, 5) };
  const calendar = resolveCalendar(calendars, term.academicYear);
  const termRange = getTermRange(calendar, term.term);
  const weekNumber = getWeekNumber(termRange, weekStart);
  const isOtherYear = term.academicYear !== getAcademicYear(today);

  /** One note fits beside the dates on a narrow phone, so the most important one is returned. */
  function getNote(): string | null {
    if (calendar.isProvisional) return t('timetable.provisionalDates');
    if (week.endDate < termRange.startDate) {
      return t('timetable.termStartsOn', { date: formatMonthDay(termRange.startDate) });
    }
    if (weekNumber === null) return null;
    return t('timetable.weekNumber', { weekNumber: String(weekNumber) });
  }

  function describeDates(): string {
    // The year leaves no width for a range. The grid's header shows the days of the month.
    if (isOtherYear && isNarrow) return formatters.formatMonth(weekStart);
    if (isDateInRange(today, week)) return formatters.formatDate(today);
    return formatters.formatDateRange(week);
  }

  const description = joinParts([
    isOtherYear && formatters.formatAcademicYear(term.academicYear),
    describeDates(),
    getNote(),
  ]);

  const resetLabel =
    initialWeekStart === getGridWeekStart(today)
      ? t('timetable.backToThisWeek')
      : t('timetable.backToDate', { date: formatMonthDay(initialWeekStart) });

  return {
    weekStart,
    description,
    resetLabel: weekOffset === 0 ? null : resetLabel,
    shiftWeek: (weekCount) =>
      setShift({ origin: initialWeekStart, weekOffset: weekOffset + weekCount }),
    resetWeek: () => setShift({ origin: initialWeekStart, weekOffset: 0 }),
  };
}
