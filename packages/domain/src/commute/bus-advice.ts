import type { BusTripResponse } from '../bus/responses.ts';
import { applyTripPredictions } from '../bus/rides.ts';
import { getPredictedTime, isServed } from '../bus/stop-visit.ts';
import { getTripKey, type TripReference } from '../bus/trip-instance.ts';
import { MINUTE_MS, type Instant } from '../time.ts';
import { MAX_LEAD_MS, type Commute } from './commute.ts';

// From the building's entrance to a seat.
const INDOOR_MINUTES = 2;
const MONITORED_TRIP_COUNT = 4;

export type BusAdvice =
  | { kind: 'take'; commute: Commute; departsAt: Instant; isAdjusted: boolean }
  /** The timetable has a bus that is still to come, but a delay or cancellation rules it out. */
  | { kind: 'disrupted' };

// A delay can shrink and an early bus can slow down, so each time takes its less favourable value.
function getDepartureTime({ ride }: Commute): Instant {
  return Math.min(Date.parse(ride.boarding.scheduledTime), getPredictedTime(ride.boarding));
}

function getClassroomArrivalTime({ ride, walkMinutes }: Commute): Instant {
  const { alighting, boarding } = ride;
  // A feed can predict the boarding stop only, and that delay continues to the later stops.
  const delaySec = alighting.delaySec ?? boarding.delaySec ?? 0;
  const alightingTime = getPredictedTime({ ...alighting, delaySec: Math.max(0, delaySec) });
  return alightingTime + (walkMinutes + INDOOR_MINUTES) * MINUTE_MS;
}

/** Sorts by latest departure, then by earliest arrival. */
function listPunctualCommutes(commutes: readonly Commute[], startsAt: Instant): Commute[] {
  return commutes
    .filter(({ ride }) => isServed(ride.boarding) && isServed(ride.alighting))
    .map((commute) => ({
      commute,
      departsAt: getDepartureTime(commute),
      arrivesAt: getClassroomArrivalTime(commute),
    }))
    .filter(
      ({ departsAt, arrivesAt }) => departsAt >= startsAt - MAX_LEAD_MS && arrivesAt <= startsAt,
    )
    .sort((left, right) => right.departsAt - left.departsAt || left.arrivesAt - right.arrivesAt)
    .map(({ commute }) => commute);
}

/** Lists the trips whose predictions can change the advice at `now`. */
export function listMonitoredTrips(
  commutes: readonly Commute[],
  startsAt: Instant,
  now: Instant,
): TripReference[] {
  if (now < startsAt - MAX_LEAD_MS) return [];
  const references = listPunctualCommutes(commutes, startsAt)
    .filter((commute) => getDepartureTime(commute) >= now)
    .map(({ ride: { tripId, serviceDate } }) => ({ tripId, serviceDate }));
  const referenceByKey = new Map(references.map((trip) => [getTripKey(trip), trip]));
  return [...referenceByKey.values()].slice(0, MONITORED_TRIP_COUNT);
}

/** Names the last bus that reaches a class at `startsAt`. Null when the timetable has none left. */
export function getBusAdvice(
  commutes: readonly Commute[],
  startsAt: Instant,
  trips: BusTripResponse[],
  now: Instant,
): BusAdvice | null {
  const [scheduled] = listPunctualCommutes(commutes, startsAt);
  if (!scheduled || getDepartureTime(scheduled) < now) return null;

  const hasPredictions = trips.some(
    ({ serviceDate }) => serviceDate === scheduled.ride.serviceDate,
  );
  const predictCommute = (commute: Commute): Commute => ({
    ...commute,
    ride: applyTripPredictions(commute.ride, trips, now),
  });
  const [commute] = hasPredictions
    ? listPunctualCommutes(commutes.map(predictCommute), startsAt)
    : [scheduled];
  if (!commute || getDepartureTime(commute) < now) return { kind: 'disrupted' };
  const isAdjusted = commute.ride.tripId !== scheduled.ride.tripId;
  return { kind: 'take', commute, departsAt: getDepartureTime(commute), isAdjusted };
}
