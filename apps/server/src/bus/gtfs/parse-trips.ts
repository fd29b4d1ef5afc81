import {
  getFrequencyTripId,
  qualifyId,
  type BusPattern,
  type BusSchedule,
  type BusStop,
  type BusStopTime,
  type BusTrip,
} from '@campus/domain/bus/schedule';

import {
  indexRows,
  readOptionalTable,
  readTable,
  type GtfsFiles,
  type GtfsRow,
} from './gtfs-table.ts';
import { parseStopTimes } from './parse-stop-times.ts';
import { normalizeName, type Translations } from './translations.ts';

const MAX_TRIP_COUNT = 100_000;
const NO_PICKUP_OR_DROP_OFF = '1';

/** The collections are keyed by GTFS identifier. */
type TripContext = {
  feedId: string;
  routes: ReadonlyMap<string, unknown>;
  services: ReadonlyMap<string, unknown>;
  stops: ReadonlyMap<string, BusStop>;
  translations: Translations;
};

type Headsign = Pick<BusStopTime, 'headsign' | 'headsignEn'>;

/** Most headsigns are stop names, which a feed often translates only in `stops.txt`. */
function createHeadsignTranslator({ stops, translations }: TripContext) {
  const stopNamesEn = new Map(
    [...stops.values()].flatMap((stop) => (stop.nameEn ? [[stop.name, stop.nameEn]] : [])),
  );
  return (text: string, tripId: string | null): Headsign => {
    const headsign = normalizeName(text);
    const field = { tableName: 'trips', recordId: tripId, text: headsign } as const;
    const headsignEn = translations.findEnglish(field) ?? stopNamesEn.get(headsign) ?? null;
    return { headsign, headsignEn };
  };
}

function parseTripStopTimes(
  tripRow: GtfsRow,
  stopTimeRows: GtfsRow[],
  { feedId, stops }: TripContext,
  translateHeadsign: ReturnType<typeof createHeadsignTranslator>,
): { startSec: number; stopTimes: BusStopTime[] } {
  const timedRows = parseStopTimes(stopTimeRows);
  const [first] = timedRows;
  const last = timedRows.at(-1);
  if (first === undefined || last === undefined || first === last) {
    throw tripRow.createError(`the trip has ${timedRows.length} stop times; it needs at least 2.`);
  }

  const terminusName = stops.get(last.row.getText('stop_id'))?.name ?? '';
  const tripHeadsign = translateHeadsign(
    tripRow.findText('trip_headsign') ?? terminusName,
    tripRow.getText('trip_id'),
  );
  const startSec = first.departureSec;
  const stopTimes = timedRows.map(({ row, stopSequence, arrivalSec, departureSec }) => {
    const stopHeadsign = row.findText('stop_headsign');
    return {
      stopId: qualifyId(feedId, row.getReference('stop_id', stops)),
      stopSequence,
      arrivalOffsetSec: arrivalSec - startSec,
      // Nothing departs from the last stop, so a layover there is not part of the trip.
      departureOffsetSec: (row === last.row ? arrivalSec : departureSec) - startSec,
      ...(stopHeadsign === null ? tripHeadsign : translateHeadsign(stopHeadsign, null)),
      canBoard: row.findText('pickup_type') !== NO_PICKUP_OR_DROP_OFF,
      canAlight: row.findText('drop_off_type') !== NO_PICKUP_OR_DROP_OFF,
    };
  });
  return { startSec, stopTimes };
}

function* expandFrequency(trip: BusTrip, row: GtfsRow): Generator<BusTrip> {
  const headwaySec = row.getInteger('headway_secs');
  if (headwaySec === 0) throw row.createError('headway_secs must be greater than 0.');
  const endSec = row.getTimeSec('end_time');
  for (let startSec = row.getTimeSec('start_time'); startSec < endSec; startSec += headwaySec) {
    yield { ...trip, id: getFrequencyTripId(trip.id, startSec), startSec };
  }
}

/** Trips with the same route, direction and relative stop times share one pattern. */
export function parseTrips(
  files: GtfsFiles,
  context: TripContext,
): Pick<BusSchedule, 'patterns' | 'trips'> {
  const { feedId } = context;
  const tripRows = indexRows(readTable(files, 'trips'), 'trip_id');
  const getTripId = (row: GtfsRow) => row.getReference('trip_id', tripRows);
  const stopTimeRows = Map.groupBy(readTable(files, 'stop_times'), getTripId);
  const frequencyRows = Map.groupBy(readOptionalTable(files, 'frequencies'), getTripId);
  const translateHeadsign = createHeadsignTranslator(context);

  const patternsByContent = new Map<string, BusPattern>();
  function addPattern(content: Omit<BusPattern, 'id'>): BusPattern {
    const key = JSON.stringify(content);
    const id = qualifyId(feedId, `pattern-${patternsByContent.size + 1}`);
    const pattern = patternsByContent.get(key) ?? { id, ...content };
    patternsByContent.set(key, pattern);
    return pattern;
  }

  const trips: BusTrip[] = [];
  function addTrip(trip: BusTrip, row: GtfsRow): void {
    if (trips.length === MAX_TRIP_COUNT) {
      throw row.createError(`the feed exceeds the limit of ${MAX_TRIP_COUNT} trips.`);
    }
    trips.push(trip);
  }

  for (const [gtfsId, row] of tripRows) {
    const rows = stopTimeRows.get(gtfsId) ?? [];
    const { startSec, stopTimes } = parseTripStopTimes(row, rows, context, translateHeadsign);
    const pattern = addPattern({
      routeId: qualifyId(feedId, row.getReference('route_id', context.routes)),
      directionId: row.findText('direction_id') === null ? null : row.getInteger('direction_id'),
      stopTimes,
    });
    const serviceId = qualifyId(feedId, row.getReference('service_id', context.services));
    const trip = { id: qualifyId(feedId, gtfsId), patternId: pattern.id, serviceId, startSec };

    if (!frequencyRows.has(gtfsId)) addTrip(trip, row);
    for (const frequencyRow of frequencyRows.get(gtfsId) ?? []) {
      for (const run of expandFrequency(trip, frequencyRow)) addTrip(run, frequencyRow);
    }
  }
  return { patterns: [...patternsByContent.values()], trips };
}
