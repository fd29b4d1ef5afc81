import { getTermRange, resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import { getAcademicYear, type AcademicTerm } from '@campus/domain/calendar/term';
import { addDays, isDateInRange, type LocalDate } from '@campus/domain/time';
import { getInitialWeekStart, getWeekNumber } from '@campus/domain/timetable/displayed-week';
import { useState } from 'react';

import { useCalendars } from '../../data/calendar/calendar-hooks';
import { useToday } from '../../data/device-hooks';
import { useFormatters } from '../../i18n/i18n-provider';

type DisplayedWeek = {
  weekStart: LocalDate;
  description: string;
  /** The count of weeks from the term's initial week. */
  weekOffset: number;
  shiftWeek: (weekCount: number) => void;
};

export function useDisplayedWeek(term: AcademicTerm): DisplayedWeek {
  const { t, joinParts, formatDate, formatMonthDay, formatAcademicYear } = useFormatters();
  const calendars = useCalendars();
  const today = useToday();
  const initialWeekStart = getInitialWeekStart(calendars, term, today);
  // A shift applies only to the week that it started from, so a new term or week resets it.
  const [shift, setShift] = useState({ origin: initialWeekStart, weekOffset: 0 });
  const weekOffset = shift.origin === initialWeekStart ? shift.weekOffset : 0;

  const weekStart = addDays(initialWeekStart, 7 * weekOffset);
  const weekEnd = addDays(weekStart, 5);
  const calendar = resolveCalendar(calendars, term.academicYear);
  const termRange = getTermRange(calendar, term.term);
  const weekNumber = getWeekNumber(termRange, weekStart);

  const description = joinParts([
    term.academicYear !== getAcademicYear(today) && formatAcademicYear(term.academicYear),
    isDateInRange(today, { startDate: weekStart, endDate: weekEnd })
      ? formatDate(today)
      : t('timetable.weekRange', {
          startDate: formatMonthDay(weekStart),
          endDate: formatMonthDay(weekEnd),
        }),
    weekNumber !== null && t('timetable.weekNumber', { weekNumber: String(weekNumber) }),
    weekEnd < termRange.startDate &&
      t('timetable.termStartsOn', { date: formatMonthDay(termRange.startDate) }),
    calendar.isProvisional && t('timetable.provisionalDates'),
  ]);

  return {
    weekStart,
    description,
    weekOffset,
    shiftWeek: (weekCount) =>
      setShift({ origin: initialWeekStart, weekOffset: weekOffset + weekCount }),
  };
}
