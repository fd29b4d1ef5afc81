import { qualifyId, type BusService } from '@campus/domain/bus/schedule';

import { indexRows, readOptionalTable, type GtfsFiles, type GtfsRow } from './gtfs-table.ts';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

function parseWeeklyRule(row: GtfsRow): BusService['weeklyRule'] {
  return {
    weekdays: WEEKDAY_COLUMNS.flatMap((column, index) =>
      row.getInteger(column) === 1 ? index + 1 : [],
    ),
    startDate: row.getDate('start_date'),
    endDate: row.getDate('end_date'),
  };
}

/** Returns the services by their GTFS identifier. Either calendar file may be absent. */
export function parseServices(files: GtfsFiles, feedId: string): Map<string, BusService> {
  const services = new Map<string, BusService>();
  function addService(gtfsId: string, weeklyRule: BusService['weeklyRule']): BusService {
    const service = { id: qualifyId(feedId, gtfsId), weeklyRule, addedDates: [], removedDates: [] };
    services.set(gtfsId, service);
    return service;
  }

  for (const [gtfsId, row] of indexRows(readOptionalTable(files, 'calendar'), 'service_id')) {
    addService(gtfsId, parseWeeklyRule(row));
  }
  for (const row of readOptionalTable(files, 'calendar_dates')) {
    const gtfsId = row.getText('service_id');
    const service = services.get(gtfsId) ?? addService(gtfsId, null);
    const exceptionType = row.getInteger('exception_type');
    if (exceptionType !== 1 && exceptionType !== 2) {
      throw row.createError(`exception_type must be 1 or 2, received "${exceptionType}".`);
    }
    (exceptionType === 1 ? service.addedDates : service.removedDates).push(row.getDate('date'));
  }
  return services;
}
