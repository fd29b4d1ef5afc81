import type { Assignment } from '../assignments/assignment.ts';
import { getAcademicDay, type AcademicDay } from '../calendar/academic-day.ts';
import type { Term } from '../calendar/term.ts';
import { DAY_MS, listDates, toInstant, type DateRange, type Instant } from '../time.ts';
import { listOccurrences, type Occurrence, type Timetable } from './occurrences.ts';
import {
  findOccurrenceTransfer,
  type TightTransfer,
  type TravelConditions,
} from './tight-transfers.ts';

/** `transfer` is the way from the previous occurrence, when the break is too short for it. */
export type OccurrenceEntry = {
  kind: 'occurrence';
  time: Instant;
  occurrence: Occurrence;
  transfer: TightTransfer | null;
};
export type DeadlineEntry = { kind: 'deadline'; time: Instant; assignment: Assignment };

export type AgendaDay = {
  academicDay: AcademicDay;
  /** The terms whose course registration closes on this day. */
  closingTerms: Term[];
  /** Sorted by time. */
  entries: (OccurrenceEntry | DeadlineEntry)[];
};

export function isCanceledClass(occurrence: Occurrence): boolean {
  return occurrence.kind === 'course' && occurrence.isCanceled;
}

function createEntries(occurrences: Occurrence[], conditions: TravelConditions): OccurrenceEntry[] {
  const attended = occurrences.filter((occurrence) => !isCanceledClass(occurrence));
  return occurrences.map((occurrence) => {
    const index = attended.indexOf(occurrence);
    const previous = index > 0 ? attended[index - 1] : undefined;
    return {
      kind: 'occurrence',
      time: occurrence.startsAt,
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
  const deadlines = assignments.flatMap((assignment): DeadlineEntry[] =>
    assignment.dueAt === null || assignment.completedAt !== null
      ? []
      : [{ kind: 'deadline', time: assignment.dueAt, assignment }],
  );
  return listDates(range).map((date) => {
    const dayStart = toInstant(date);
    const dayOccurrences = occurrences.filter((occurrence) => occurrence.date === date);
    const entries = [
      ...createEntries(dayOccurrences, conditions),
      ...deadlines.filter(({ time }) => dayStart <= time && time < dayStart + DAY_MS),
    ].sort((left, right) => left.time - right.time);
    const academicDay = getAcademicDay(timetable.calendars, date);
    const closingTerms = academicDay.calendar.registrationDeadlines
      .filter((deadline) => deadline.date === date)
      .map(({ term }) => term);
    return { academicDay, closingTerms, entries };
  });
}
