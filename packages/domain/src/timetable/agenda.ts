import type { Assignment } from '../assignments/assignment.ts';
import { getAcademicDay, type AcademicDay } from '../calendar/academic-day.ts';
import { listDates, toLocalDate, type DateRange, type Instant } from '../time.ts';
import { listOccurrences, type Occurrence, type Timetable } from './occurrences.ts';
import {
  findOccurrenceTransfer,
  type TightTransfer,
  type TravelConditions,
} from './tight-transfers.ts';

/** `transfer` is the way from the previous occurrence, when the break is too short for it. */
export type AgendaEntry = { occurrence: Occurrence; transfer: TightTransfer | null };

export type AgendaDay = {
  academicDay: AcademicDay;
  entries: AgendaEntry[];
  dueAssignments: (Assignment & { dueAt: Instant })[];
};

export function isCanceledClass(occurrence: Occurrence): boolean {
  return occurrence.kind === 'course' && occurrence.isCanceled;
}

function createEntries(occurrences: Occurrence[], conditions: TravelConditions): AgendaEntry[] {
  const attended = occurrences.filter((occurrence) => !isCanceledClass(occurrence));
  return occurrences.map((occurrence) => {
    const index = attended.indexOf(occurrence);
    const previous = index > 0 ? attended[index - 1] : undefined;
    return {
      occurrence,
      transfer: previous ? findOccurrenceTransfer(previous, occurrence, conditions) : null,
    };
  });
}

/** Lists every date in `range`, with its classes, events and open deadlines. */
export function listAgendaDays(
  timetable: Timetable,
  assignments: readonly Assignment[],
  range: DateRange,
  conditions: TravelConditions,
): AgendaDay[] {
  const occurrences = listOccurrences(timetable, range, { includeCanceled: true });
  const openDeadlines = assignments.flatMap(({ dueAt, ...assignment }) =>
    dueAt === null || assignment.completedAt !== null
      ? []
      : [{ ...assignment, dueAt, dueDate: toLocalDate(dueAt) }],
  );
  return listDates(range).map((date) => ({
    academicDay: getAcademicDay(timetable.calendars, date),
    entries: createEntries(
      occurrences.filter((occurrence) => occurrence.date === date),
      conditions,
    ),
    dueAssignments: openDeadlines.filter(({ dueDate }) => dueDate === date),
  }));
}
