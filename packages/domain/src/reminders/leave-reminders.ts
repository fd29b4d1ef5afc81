import type { BusTripResponse } from '../bus/responses.ts';
import { getReferencedItem } from '../bus/schedule-index.ts';
import { getBusAdvice } from '../commute/bus-advice.ts';
import {
  listCommutes,
  listFirstClasses,
  MAX_LEAD_MS,
  type CommuteSources,
} from '../commute/commute.ts';
import { DAY_MS, MINUTE_MS, type Instant } from '../time.ts';
import type { Occurrence } from '../timetable/occurrences.ts';
import type { Reminder } from './reminder.ts';

// Time to put on shoes and walk to the home stop.
const LEAVE_LEAD_MINUTES = 10;
// Shorter than the horizon of other weekly reminders, because planning a commute is slow.
const LEAVE_HORIZON_DAYS = 7;

/** `trips` holds the last predictions that the app downloaded. */
export type LeaveReminderSources = CommuteSources & { trips: BusTripResponse[] };

/** Covers the next 7 days, and skips each day whose reminder could only fire after `latestFireAt`. */
export function listLeaveReminders(
  occurrences: readonly Occurrence[],
  sources: LeaveReminderSources,
  { now, latestFireAt }: { now: Instant; latestFireAt: Instant },
): Reminder[] {
  return listFirstClasses(occurrences).flatMap((firstClass): Reminder[] => {
    if (firstClass.startsAt > now + LEAVE_HORIZON_DAYS * DAY_MS) return [];
    const earliestFireAt = firstClass.startsAt - MAX_LEAD_MS - LEAVE_LEAD_MINUTES * MINUTE_MS;
    if (earliestFireAt > latestFireAt) return [];
    const commutes = listCommutes(firstClass, sources);
    const advice = getBusAdvice(commutes, firstClass.startsAt, sources.trips, now);
    const homeStop = sources.stopGroups.get(sources.homeStopName);
    if (advice?.kind !== 'take' || !homeStop) return [];
    const { departsAt, commute } = advice;
    const route = getReferencedItem(sources.index.routesById, commute.ride.routeId);
    const fireAt = departsAt - LEAVE_LEAD_MINUTES * MINUTE_MS;
    return [{ kind: 'leave', fireAt, departsAt, homeStop, route, firstClass }];
  });
}
