import { describe, expect, it } from 'vitest';

import { buildGtfsFiles, joinLines } from '../../../test/gtfs-builders.ts';
import type { GtfsFiles } from './gtfs-table.ts';
import { parseGtfs } from './parse-gtfs.ts';

const STOP_TIME_COLUMNS = 'trip_id,stop_sequence,stop_id,arrival_time,departure_time';

function parseFiles(overrides: GtfsFiles) {
  return parseGtfs(buildGtfsFiles(overrides), 'f');
}

function parseStopTimeLines(...lines: string[]) {
  return parseFiles({ stop_times: joinLines(...lines) }).patterns[0]?.stopTimes ?? [];
}

describe('stop times', () => {
  it.each([
    { time: '5:07:00', expected: 18_420 },
    { time: '25:30:00', expected: 91_800 },
  ])('reads the time $time', ({ time, expected }) => {
    const stopTimes = joinLines(STOP_TIME_COLUMNS, `T1,1,A,${time},${time}`, 'T1,2,B,26:00:00,');
    expect(parseFiles({ stop_times: stopTimes }).trips[0]?.startSec).toBe(expected);
  });

  it('orders rows by a stop_sequence that has gaps', () => {
    const stopTimes = parseStopTimeLines(STOP_TIME_COLUMNS, 'T1,10,B,9:05:00,', 'T1,2,A,9:00:00,');
    expect(stopTimes.map((stopTime) => stopTime.stopSequence)).toEqual([2, 10]);
  });

  it('interpolates blank times evenly', () => {
    const lines = ['T1,1,A,9:00:00,', 'T1,2,B,,', 'T1,3,C,,', 'T1,4,A,9:09:00,'];
    const stopTimes = parseStopTimeLines(STOP_TIME_COLUMNS, ...lines);
    expect(stopTimes.map((stopTime) => stopTime.departureOffsetSec)).toEqual([0, 180, 360, 540]);
  });

  it('interpolates a blank time by distance when the feed states it', () => {
    const lines = ['T1,1,A,9:00:00,,0', 'T1,2,B,,,100', 'T1,3,C,9:10:00,,1000'];
    const stopTimes = parseStopTimeLines(`${STOP_TIME_COLUMNS},shape_dist_traveled`, ...lines);
    expect(stopTimes[1]?.departureOffsetSec).toBe(60);
  });

  it('forbids boarding only for pickup_type 1', () => {
    const lines = ['T1,1,A,9:00:00,,', 'T1,2,B,9:01:00,,1', 'T1,3,C,9:02:00,,3'];
    const stopTimes = parseStopTimeLines(`${STOP_TIME_COLUMNS},pickup_type`, ...lines);
    expect(stopTimes.map((stopTime) => stopTime.canBoard)).toEqual([true, false, true]);
  });

  it("overrides the trip's headsign with stop_headsign", () => {
    const lines = ['T1,1,A,9:00:00,,公園経由', 'T1,2,B,9:01:00,,'];
    const stopTimes = parseStopTimeLines(`${STOP_TIME_COLUMNS},stop_headsign`, ...lines);
    expect(stopTimes.map((stopTime) => stopTime.headsign)).toEqual(['公園経由', '山口']);
  });

  it('uses the last stop as the headsign of a trip that has none', () => {
    const { patterns } = parseFiles({ trips: 'route_id,service_id,trip_id\nR1,daily,T1' });
    expect(patterns[0]?.stopTimes[0]?.headsign).toBe('山口');
  });

  it('expands frequencies up to but excluding end_time', () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nT1,06:00:00,07:00:00,1200';
    const { trips } = parseFiles({ frequencies });
    expect(trips.map((trip) => trip.id)).toEqual(['f:T1@21600', 'f:T1@22800', 'f:T1@24000']);
  });
});

describe('calendars', () => {
  const calendarDates = 'service_id,date,exception_type\ndaily,20270505,1\ndaily,20270101,2';

  it('reads calendar_dates without a calendar', () => {
    expect(parseFiles({ calendar: undefined, calendar_dates: calendarDates }).services).toEqual([
      { id: 'f:daily', weeklyRule: null, addedDates: ['2027-05-05'], removedDates: ['2027-01-01'] },
    ]);
  });

  it('dates a feed without feed_info by its services', () => {
    expect(parseFiles({}).feeds).toMatchObject([
      { timetableDate: '2027-01-01', endDate: '2027-12-31' },
    ]);
  });

  it.each([
    { feedEndDate: '20270630', expected: '2027-06-30' },
    { feedEndDate: '20290101', expected: '2027-12-31' },
  ])('ends on $expected when feed_end_date is $feedEndDate', ({ feedEndDate, expected }) => {
    const { feeds } = parseFiles({ feed_info: `feed_end_date\n${feedEndDate}` });
    expect(feeds[0]?.endDate).toBe(expected);
  });
});

describe('names', () => {
  it.each([
    'table_name,field_name,language,translation,record_id\nstops,stop_name,en,Yamaguchi,C',
    'table_name,field_name,language,translation,field_value\nstops,stop_name,en,Yamaguchi,山口',
    'trans_id,lang,translation\n山口,en,Yamaguchi',
  ])('translates a stop and the headsign that names it from %j', (translations) => {
    const { stops, patterns } = parseFiles({ translations });
    expect([stops[2]?.nameEn, patterns[0]?.stopTimes[0]?.headsignEn]).toEqual([
      'Yamaguchi',
      'Yamaguchi',
    ]);
  });

  it('reads a file with a BOM, CRLF line ends and blank lines', () => {
    const routes = '\uFEFFroute_id,route_short_name,route_type\r\n\r\nR1,北,3\r\n,,\r\n';
    expect(parseFiles({ routes }).routes).toMatchObject([{ id: 'f:R1', name: '北' }]);
  });
});

describe('errors', () => {
  const buildStopTimes = (line: string) => ({
    stop_times: joinLines(STOP_TIME_COLUMNS, 'T1,1,A,9:00:00,', line),
  });
  const buildFrequencies = (line: string) => ({
    frequencies: joinLines('trip_id,start_time,end_time,headway_secs', line),
  });

  it.each<[string, GtfsFiles]>([
    ['trips.txt is missing or has no rows.', { trips: undefined }],
    ['define no service date.', { calendar: undefined }],
    ['routes.txt is not valid CSV', { routes: 'route_id\n"R1' }],
    ['row 3: route_id "R1" is defined twice.', { routes: 'route_id\nR1\nR1' }],
    ['"Mars" is not an IANA time zone.', { agency: 'agency_name,agency_timezone\nX,Mars' }],
    ['stop_times.txt, row 3: stop_id "Z" is not defined.', buildStopTimes('T1,2,Z,9:05:00,')],
    ['row 3: trip_id "T9" is not defined.', buildStopTimes('T9,2,B,9:05:00,')],
    ['row 3: arrival_time must be a time as H:MM:SS', buildStopTimes('T1,2,B,9時5分,')],
    ['row 3: stop_sequence 1 occurs twice', buildStopTimes('T1,1,B,9:05:00,')],
    ['row 3: arrival_time is before the departure', buildStopTimes('T1,2,B,8:00:00,')],
    ['row 3: the last stop of a trip needs a time.', buildStopTimes('T1,2,B,,')],
    ['trips.txt, row 2: the trip has 1 stop times', buildStopTimes('')],
    ['headway_secs must be greater than 0.', buildFrequencies('T1,6:00:00,7:00:00,0')],
    ['exceeds the limit of 100000 trips.', buildFrequencies('T1,0:00:00,999:00:00,1')],
  ])('reports: %s', (expectedMessage, overrides) => {
    expect(() => parseFiles(overrides)).toThrow(expectedMessage);
  });
});
