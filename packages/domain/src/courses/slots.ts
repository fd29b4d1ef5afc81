import type { Term } from '../calendar/term.ts';
import type { Weekday } from '../time.ts';
import type { CourseSchedule, Slot } from './course.ts';

/** Both bounds are inclusive. */
export type PeriodRange = { firstPeriod: number; lastPeriod: number };
/** Consecutive periods of one day. */
export type SlotRun = PeriodRange & { day: Weekday };

export function isSameSlot(left: Slot, right: Slot): boolean {
  return left.day === right.day && left.period === right.period;
}

export function listTermSlots(schedules: readonly CourseSchedule[], term: Term): Slot[] {
  return schedules.filter(({ terms }) => terms.includes(term)).flatMap(({ slots }) => slots);
}

/** Sorts by day and period. A repeated slot counts once. */
export function groupConsecutiveSlots(slots: readonly Slot[]): SlotRun[] {
  const sortedSlots = [...slots].sort(
    (left, right) => left.day - right.day || left.period - right.period,
  );
  const runs: SlotRun[] = [];
  for (const { day, period } of sortedSlots) {
    const lastRun = runs.at(-1);
    if (lastRun?.day === day && period <= lastRun.lastPeriod + 1) lastRun.lastPeriod = period;
    else runs.push({ day, firstPeriod: period, lastPeriod: period });
  }
  return runs;
}
