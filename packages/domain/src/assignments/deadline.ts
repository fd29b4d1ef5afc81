import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  type Instant,
} from '../time.ts';
import type { Assignment } from './assignment.ts';

const DEADLINE_GROUP_NAMES = ['overdue', 'today', 'this_week', 'later', 'undated'] as const;

export type DeadlineGroupName = (typeof DEADLINE_GROUP_NAMES)[number];
export type DeadlineGroup = { name: DeadlineGroupName; assignments: Assignment[] };

export type TimeLeft = { isOverdue: boolean; unit: 'minute' | 'hour' | 'day'; count: number };

export function isAssignmentOpen({ completedAt }: Assignment): boolean {
  return completedAt === null;
}

/** Returns the non-empty groups of open assignments, each in the order of `assignments`. */
export function groupOpenAssignments(
  assignments: readonly Assignment[],
  now: Instant,
): DeadlineGroup[] {
  const today = toLocalDate(now);
  const tomorrowStart = toInstant(addDays(today, 1));
  const nextWeekStart = toInstant(addDays(getWeekStart(today), 7));

  function getGroupName({ dueAt }: Assignment): DeadlineGroupName {
    if (dueAt === null) return 'undated';
    if (now > dueAt) return 'overdue';
    if (dueAt < tomorrowStart) return 'today';
    return dueAt < nextWeekStart ? 'this_week' : 'later';
  }

  const openAssignments = assignments.filter(isAssignmentOpen);
  return DEADLINE_GROUP_NAMES.map((name) => ({
    name,
    assignments: openAssignments.filter((assignment) => getGroupName(assignment) === name),
  })).filter((group) => group.assignments.length > 0);
}

/** Returns the last midnight or passed deadline. The groups at that time equal those at `now`. */
export function getLastRegroupTime(assignments: readonly Assignment[], now: Instant): Instant {
  return assignments.reduce(
    // An assignment becomes overdue 1 ms after `dueAt`.
    (latest, { dueAt }) => (dueAt !== null && dueAt < now ? Math.max(latest, dueAt + 1) : latest),
    toInstant(toLocalDate(now)),
  );
}

/** Rounds minutes and hours down. From 24 hours, it counts calendar days. */
export function getTimeLeft(dueAt: Instant, now: Instant): TimeLeft {
  const isOverdue = now > dueAt;
  const distanceMs = Math.abs(dueAt - now);
  if (distanceMs < HOUR_MS) {
    return { isOverdue, unit: 'minute', count: Math.floor(distanceMs / MINUTE_MS) };
  }
  if (distanceMs < DAY_MS) {
    return { isOverdue, unit: 'hour', count: Math.floor(distanceMs / HOUR_MS) };
  }
  const dayCount = countDaysBetween(toLocalDate(now), toLocalDate(dueAt));
  return { isOverdue, unit: 'day', count: Math.abs(dayCount) };
}

/** Returns the most recently completed assignment first. */
export function listCompletedAssignments(assignments: readonly Assignment[]): Assignment[] {
  return assignments
    .filter((assignment) => !isAssignmentOpen(assignment))
    .sort((left, right) => (right.completedAt ?? 0) - (left.completedAt ?? 0));
}
