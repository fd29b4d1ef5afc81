import { formatGtfsDate } from '@campus/domain/bus/gtfs-values';
import type { RealtimeEntity, RealtimeMessage } from '@campus/domain/bus/realtime-message';
import { qualifyId } from '@campus/domain/bus/schedule';
import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { getEndTime, listTripInstances, type TripInstance } from '@campus/domain/bus/trip-instance';
import {
  addDays,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
  toLocalDate,
  type Instant,
} from '@campus/domain/time';

export const SIMULATED_FEED_ID = 'campus-loop';

type TripOutcome = { delaySec: number } | 'canceled';

// A route's trips take these outcomes in turn, so a trip keeps its outcome while it runs, and one
// of any two consecutive clockwise trips is late.
const OUTCOME_CYCLES: Record<string, TripOutcome[]> = {
  clockwise: [{ delaySec: 240 }, { delaySec: 0 }, { delaySec: 120 }],
  counterclockwise: [{ delaySec: 0 }, { delaySec: 20 }, 'canceled'],
};
const UPCOMING_TRIP_COUNT = 2;
const RETENTION_AFTER_TRIP_MS = 5 * MINUTE_MS;

function createMessage(timestamp: Instant, entity: RealtimeEntity[]): RealtimeMessage {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(timestamp / SECOND_MS) };
  return { header, entity };
}

function createTripEntity(
  { trip, serviceDate }: TripInstance,
  outcome: TripOutcome,
): RealtimeEntity {
  const tripId = trip.id.slice(qualifyId(SIMULATED_FEED_ID, '').length);
  const descriptor = { tripId, startDate: formatGtfsDate(serviceDate) };
  const id = `${descriptor.startDate}-${tripId}`;
  if (outcome === 'canceled') {
    return { id, tripUpdate: { trip: { ...descriptor, scheduleRelationship: 'CANCELED' } } };
  }
  const stopTimeUpdate = [{ stopSequence: 1, departure: { delay: outcome.delaySec } }];
  return { id, tripUpdate: { trip: descriptor, stopTimeUpdate } };
}

function listRouteEntities(
  index: ScheduleIndex,
  [routeId, outcomes]: [string, TripOutcome[]],
  now: Instant,
): RealtimeEntity[] {
  const patterns = index.patterns.filter(
    (pattern) => pattern.routeId === qualifyId(SIMULATED_FEED_ID, routeId),
  );
  const today = toLocalDate(now);
  const trips = [today, addDays(today, 1)].flatMap((serviceDate) =>
    patterns
      .flatMap((pattern) => listTripInstances(pattern, serviceDate))
      .sort((first, second) => first.startTime - second.startTime)
      .map((instance, tripIndex) => ({ instance, outcome: outcomes[tripIndex % outcomes.length] })),
  );
  const runningTrips = trips.filter(
    ({ instance }) =>
      instance.startTime <= now && now < getEndTime(instance) + RETENTION_AFTER_TRIP_MS,
  );
  const upcomingTrips = trips.filter(({ instance }) => instance.startTime > now);
  return [...runningTrips, ...upcomingTrips.slice(0, UPCOMING_TRIP_COUNT)].flatMap(
    ({ instance, outcome }) => (outcome ? createTripEntity(instance, outcome) : []),
  );
}

/** Covers the running trips and the next two of each route, which at night are tomorrow's first. */
export function createTripUpdatesMessage(index: ScheduleIndex, now: Instant): RealtimeMessage {
  const entities = Object.entries(OUTCOME_CYCLES).flatMap((cycle) =>
    listRouteEntities(index, cycle, now),
  );
  return createMessage(now, entities);
}

function createText(japanese: string, english: string) {
  return {
    translation: [
      { language: 'ja', text: japanese },
      { language: 'en', text: english },
    ],
  };
}

export function createAlertsMessage(now: Instant): RealtimeMessage {
  const today = toLocalDate(now);
  const start = toInstant(addDays(today, -1), '08:00') / SECOND_MS;
  const end = toInstant(addDays(today, 3), '18:00') / SECOND_MS;
  const alert = {
    activePeriod: [{ start, end }],
    informedEntity: [{ routeId: 'clockwise' }],
    headerText: createText(
      'かえで通りの工事のため、右回りに遅れが出ています',
      'Roadworks on Kaede Street are delaying clockwise buses',
    ),
    descriptionText: createText(
      '舗装工事で片側交互通行になっています。右回りは2〜5分ほど遅れる見込みです。時間に余裕をもってご利用ください。\n\nこれはサンプルのお知らせです。',
      'One lane is closed for resurfacing. Expect clockwise buses to run 2 to 5 minutes late, and allow extra time.\n\nThis is a sample notice.',
    ),
  };
  return createMessage(now, [{ id: 'kaede-street-roadworks', alert }]);
}
