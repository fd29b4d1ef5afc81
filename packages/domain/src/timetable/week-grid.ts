import type { AcademicCalendar } from '../calendar/academic-calendar.ts';
import { getAcademicDay, type AcademicDay } from '../calendar/academic-day.ts';
import { getTermRange, resolveCalendar } from '../calendar/resolve-calendar.ts';
import type { AcademicTerm } from '../calendar/term.ts';
import { getSchedules, type Registration } from '../courses/registration.ts';
import { groupConsecutiveSlots, listTermSlots, type PeriodRange } from '../courses/slots.ts';
import type { CalendarEvent } from '../events/calendar-event.ts';
import { addDays, getWeekday, listDates, type DateRange, type LocalDate } from '../time.ts';
import { listWeeklyClasses, type Timetable, type WeeklyClass } from './occurrences.ts';

export type GridItem =
  { kind: 'course'; registration: Registration } | { kind: 'event'; event: CalendarEvent };

export type GridCell = PeriodRange & {
  item: GridItem;
  /** Events at the same time as `item`, drawn as a marker. */
  overlappingEvents: CalendarEvent[];
  /** Overlapping courses share their column side by side. */
  laneIndex: number;
  laneCount: number;
};

export type GridDay = {
  academicDay: AcademicDay;
  cells: GridCell[];
  emptyPeriods: number[];
  /** Events between or outside the periods, which only the agenda can show. */
  hiddenEventCount: number;
};

const GRID_DAY_COUNT = 6;

function coversPeriod({ firstPeriod, lastPeriod }: PeriodRange, period: number): boolean {
  return firstPeriod <= period && period <= lastPeriod;
}

/** `classes` are on one day. Each chain of overlapping classes shares one lane count. */
function createCourseCells(classes: readonly WeeklyClass[]): GridCell[] {
  const cells: GridCell[] = [];
  let chain: GridCell[] = [];
  const sortedClasses = [...classes].sort((left, right) => left.firstPeriod - right.firstPeriod);
  for (const { registration, firstPeriod, lastPeriod } of sortedClasses) {
    const takenLanes = chain
      .filter((cell) => coversPeriod(cell, firstPeriod))
      .map(({ laneIndex }) => laneIndex);
    if (takenLanes.length === 0) chain = [];
    let laneIndex = 0;
    while (takenLanes.includes(laneIndex)) laneIndex += 1;

    const item = { kind: 'course', registration } as const;
    const cell = { item, firstPeriod, lastPeriod, overlappingEvents: [], laneIndex, laneCount: 1 };
    cells.push(cell);
    chain.push(cell);
    const laneCount = Math.max(...chain.map((member) => member.laneIndex)) + 1;
    for (const member of chain) member.laneCount = laneCount;
  }
  return cells;
}

function listEventPeriods(event: CalendarEvent, calendar: AcademicCalendar): number[] {
  const periods = calendar.periods
    .filter(({ startTime, endTime }) => startTime < event.endTime && event.startTime < endTime)
    .map(({ period }) => period);
  return periods.length === 0 && event.recurrence.kind === 'weekly'
    ? [event.recurrence.period]
    : periods;
}

/** Marks the cells that `event` overlaps, and adds cells for its periods that are still empty. */
function addEvent(cells: GridCell[], event: CalendarEvent, periods: number[]): void {
  for (const cell of cells) {
    if (periods.some((period) => coversPeriod(cell, period))) cell.overlappingEvents.push(event);
  }
  const emptySlots = periods
    .filter((period) => !cells.some((cell) => coversPeriod(cell, period)))
    .map((period) => ({ day: 1, period }));
  for (const { firstPeriod, lastPeriod } of groupConsecutiveSlots(emptySlots)) {
    const item = { kind: 'event', event } as const;
    cells.push({
      item,
      firstPeriod,
      lastPeriod,
      overlappingEvents: [],
      laneIndex: 0,
      laneCount: 1,
    });
  }
}

/** A weekly event belongs to the term's pattern, and also shows on any date that it occurs on. */
function isEventInColumn(
  { recurrence }: CalendarEvent,
  date: LocalDate,
  termRange: DateRange,
): boolean {
  if (recurrence.kind === 'once') return recurrence.date === date;
  const overlaps = ({ startDate, endDate }: DateRange): boolean =>
    recurrence.startDate <= endDate && startDate <= recurrence.endDate;
  return (
    recurrence.day === getWeekday(date) &&
    (overlaps(termRange) || overlaps({ startDate: date, endDate: date }))
  );
}

/** Lays out the term's weekly pattern and the dated events of the week from Monday `weekStart`. */
export function buildWeekGrid(
  { calendars, registrations, events }: Timetable,
  { academicYear, term }: AcademicTerm,
  weekStart: LocalDate,
): GridDay[] {
  const calendar = resolveCalendar(calendars, academicYear);
  const termRange = getTermRange(calendar, term);
  const weeklyClasses = listWeeklyClasses(registrations, academicYear, term);
  const dates = listDates({
    startDate: weekStart,
    endDate: addDays(weekStart, GRID_DAY_COUNT - 1),
  });

  return dates.map((date) => {
    const cells = createCourseCells(weeklyClasses.filter(({ day }) => day === getWeekday(date)));
    let hiddenEventCount = 0;
    for (const event of events.filter((candidate) => isEventInColumn(candidate, date, termRange))) {
      const periods = listEventPeriods(event, calendar);
      if (periods.length === 0) hiddenEventCount += 1;
      addEvent(cells, event, periods);
    }
    const emptyPeriods = calendar.periods
      .map(({ period }) => period)
      .filter((period) => !cells.some((cell) => coversPeriod(cell, period)));
    return { academicDay: getAcademicDay(calendars, date), cells, emptyPeriods, hiddenEventCount };
  });
}

/** Lists the term's courses that have no cell: those with no weekly slot, or only a Sunday one. */
export function listCoursesOutsideGrid(
  registrations: readonly Registration[],
  { academicYear, term }: AcademicTerm,
): Registration[] {
  return registrations.filter((registration) => {
    const schedules = getSchedules(registration);
    const terms = schedules.flatMap((schedule) => schedule.terms);
    return (
      registration.course.academicYear === academicYear &&
      (terms.length === 0 || terms.includes(term)) &&
      listTermSlots(schedules, term).every(({ day }) => day > GRID_DAY_COUNT)
    );
  });
}
