import { readdir, readFile } from 'node:fs/promises';

import holidayList from '@holiday-jp/holiday_jp';

import { formatGtfsDate } from '@campus/domain/bus/gtfs-values';
import type { BusSchedule } from '@campus/domain/bus/schedule';
import { getWeekday, isDateInRange } from '@campus/domain/time';

import type { Database } from '../database/database.ts';
import { readTable, TABLE_NAMES, type GtfsFiles } from './gtfs/gtfs-table.ts';
import { parseGtfs } from './gtfs/parse-gtfs.ts';
import { saveFeed } from './save-feed.ts';

export const CAMPUS_LOOP_FEED_ID = 'campus-loop';

const CONTENT_DIRECTORY = new URL('../../content/campus-loop/', import.meta.url);
const FRIDAY = 5;

async function readContentFiles(): Promise<GtfsFiles> {
  const fileNames = await readdir(CONTENT_DIRECTORY);
  const files: GtfsFiles = {};
  for (const tableName of TABLE_NAMES.filter((name) => fileNames.includes(`${name}.txt`))) {
    files[tableName] = await readFile(new URL(`${tableName}.txt`, CONTENT_DIRECTORY), 'utf8');
  }
  return files;
}

/** Returns `calendar_dates` rows that run the holiday service on national holidays. */
function listHolidayRows(files: GtfsFiles): string[] {
  const [service] = readTable(files, 'calendar');
  const range = { startDate: service.getDate('start_date'), endDate: service.getDate('end_date') };
  return Object.keys(holidayList.holidays)
    .filter((date) => isDateInRange(date, range) && getWeekday(date) <= FRIDAY)
    .map(formatGtfsDate)
    .flatMap((date) => [`weekday,${date},2`, `holiday,${date},1`]);
}

export async function loadCampusLoop(): Promise<BusSchedule> {
  const files = await readContentFiles();
  const calendarDates = [files.calendar_dates, ...listHolidayRows(files)].join('\n');
  return parseGtfs({ ...files, calendar_dates: calendarDates }, CAMPUS_LOOP_FEED_ID);
}

/** Keeps the feed's realtime URLs. Returns the report. */
export async function importCampusLoop(transaction: Database): Promise<string> {
  return saveFeed(transaction, { id: CAMPUS_LOOP_FEED_ID, schedule: await loadCampusLoop() });
}
