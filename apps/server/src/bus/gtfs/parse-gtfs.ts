import {
  qualifyId,
  type BusFeed,
  type BusRoute,
  type BusSchedule,
  type BusService,
  type BusStop,
} from '@campus/domain/bus/schedule';

import { GtfsError } from './gtfs-error.ts';
import {
  indexRows,
  readOptionalTable,
  readTable,
  type GtfsFiles,
  type GtfsRow,
} from './gtfs-table.ts';
import { parseServices } from './parse-services.ts';
import { parseTrips } from './parse-trips.ts';
import { normalizeName, readTranslations, type Translations } from './translations.ts';

const VERSION_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

function parseTimeZone(agency: GtfsRow): string {
  const timeZone = agency.getText('agency_timezone');
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw agency.createError(`agency_timezone "${timeZone}" is not an IANA time zone.`);
  }
}

function parseValidity(
  feedInfo: GtfsRow | undefined,
  services: BusService[],
): Pick<BusFeed, 'timetableDate' | 'endDate'> {
  const serviceDates = services
    .flatMap(({ weeklyRule, addedDates }) =>
      weeklyRule ? [weeklyRule.startDate, weeklyRule.endDate, ...addedDates] : addedDates,
    )
    .sort();
  const [firstDate] = serviceDates;
  const lastDate = serviceDates.at(-1);
  if (firstDate === undefined || lastDate === undefined) {
    throw new GtfsError('calendar.txt and calendar_dates.txt define no service date.');
  }

  const findDate = (column: string) =>
    feedInfo?.findText(column) ? feedInfo.getDate(column) : null;
  // A version of the form YYYY-MM dates a timetable whose first day is unknown.
  const versionMonth = VERSION_DATE_PATTERN.exec(feedInfo?.findText('feed_version') ?? '')?.[0];
  const feedEndDate = findDate('feed_end_date') ?? lastDate;
  return {
    timetableDate: versionMonth ?? findDate('feed_start_date') ?? firstDate,
    endDate: feedEndDate < lastDate ? feedEndDate : lastDate,
  };
}

function parseFeed(
  files: GtfsFiles,
  feedId: string,
  services: BusService[],
  translations: Translations,
): BusFeed {
  const [agency] = readTable(files, 'agency');
  const [feedInfo] = readOptionalTable(files, 'feed_info');
  const name = normalizeName(agency.getText('agency_name'));
  const recordId = agency.findText('agency_id');
  return {
    id: feedId,
    name,
    nameEn: translations.findEnglish({ tableName: 'agency', recordId, text: name }),
    timeZone: parseTimeZone(agency),
    language: feedInfo?.findText('feed_lang') ?? agency.findText('agency_lang') ?? '',
    ...parseValidity(feedInfo, services),
  };
}

function parseRoute(row: GtfsRow, feedId: string, translations: Translations): BusRoute {
  const recordId = row.getText('route_id');
  const name = normalizeName(row.findText('route_long_name') ?? row.getText('route_short_name'));
  const color = row.findText('route_color')?.toUpperCase() ?? '';
  return {
    id: qualifyId(feedId, recordId),
    feedId,
    agencyId: row.findText('agency_id'),
    routeType: row.getInteger('route_type'),
    name,
    nameEn: translations.findEnglish({ tableName: 'routes', recordId, text: name }),
    color: /^[0-9A-F]{6}$/.test(color) ? `#${color}` : null,
  };
}

function parseStop(row: GtfsRow, feedId: string, translations: Translations): BusStop {
  const recordId = row.getText('stop_id');
  const name = normalizeName(row.getText('stop_name'));
  const field = { tableName: 'stops', recordId, text: name } as const;
  const parentStationId = row.findText('parent_station');
  return {
    id: qualifyId(feedId, recordId),
    feedId,
    parentStationId: parentStationId && qualifyId(feedId, parentStationId),
    name,
    nameEn: translations.findEnglish(field),
    nameKana: translations.findKana(field),
    lat: row.getNumber('stop_lat'),
    lng: row.getNumber('stop_lon'),
  };
}

/** The other location types are stations, entrances and path nodes. */
function isPlatform(row: GtfsRow): boolean {
  return (row.findText('location_type') ?? '0') === '0';
}

/** Throws `GtfsError` for any input that is not a consistent feed. */
export function parseGtfs(files: GtfsFiles, feedId: string): BusSchedule {
  const translations = readTranslations(files);
  const services = parseServices(files, feedId);
  const feed = parseFeed(files, feedId, [...services.values()], translations);

  const routeRows = indexRows(readTable(files, 'routes'), 'route_id');
  const routes = new Map(
    [...routeRows].map(([gtfsId, row]) => [gtfsId, parseRoute(row, feedId, translations)]),
  );
  const stopRows = indexRows(readTable(files, 'stops').filter(isPlatform), 'stop_id');
  const stops = new Map(
    [...stopRows].map(([gtfsId, row]) => [gtfsId, parseStop(row, feedId, translations)]),
  );

  return {
    feeds: [feed],
    routes: [...routes.values()],
    stops: [...stops.values()],
    services: [...services.values()],
    ...parseTrips(files, { feedId, routes, services, stops, translations }),
  };
}
