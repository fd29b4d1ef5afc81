import * as fc from 'fast-check';
import { Check } from 'typebox/value';
import { expect, it } from 'vitest';

import { BusScheduleSchema } from '@campus/domain/api/bus-schedule-schema';
import type { BusSchedule } from '@campus/domain/bus/schedule';
import { createScheduleIndex } from '@campus/domain/bus/schedule-index';

import { buildGtfsFiles, encodeGtfsArchive } from '../../../test/gtfs-builders.ts';
import { GtfsError } from './gtfs-error.ts';
import { TABLE_NAMES } from './gtfs-table.ts';
import { parseGtfs } from './parse-gtfs.ts';
import { readGtfsArchive } from './read-archive.ts';

const RUN_OPTIONS = { seed: 20_270_112, numRuns: 1000 };
const ALLOWED_OUTCOMES = ['schedule', 'GtfsError'];
const VALID_FILES = buildGtfsFiles({
  calendar_dates: 'service_id,date,exception_type\ndaily,20270101,2',
  feed_info: 'feed_lang,feed_start_date,feed_end_date\nja,20270101,20271231',
  frequencies: 'trip_id,start_time,end_time,headway_secs\nT1,06:00:00,07:00:00,1200',
  translations: 'table_name,field_name,language,translation,record_id\nstops,stop_name,en,Park,B',
});

function getOutcome(parse: () => BusSchedule): string {
  try {
    const { schedule } = createScheduleIndex(parse());
    return Check(BusScheduleSchema, schedule) ? 'schedule' : 'invalid schedule';
  } catch (error) {
    if (error instanceof GtfsError) return error.name;
    throw error;
  }
}

it('returns a valid schedule or a GtfsError when any cell is replaced', () => {
  const cellArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '"', '0', '-1', '1e999', '99999999', '0:00:00', 'A', 'T1', '__proto__'),
  );
  const property = fc.property(
    fc.constantFrom(...TABLE_NAMES),
    fc.nat(),
    cellArbitrary,
    (tableName, position, cell) => {
      const tokens = (VALID_FILES[tableName] ?? '').split(/([,\n])/);
      const text = tokens.with(position % tokens.length, cell).join('');
      const outcome = getOutcome(() => parseGtfs({ ...VALID_FILES, [tableName]: text }, 'f'));
      expect(ALLOWED_OUTCOMES).toContain(outcome);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

it('returns a valid schedule or a GtfsError when any byte of the archive is replaced', () => {
  const archive = encodeGtfsArchive(VALID_FILES);
  const property = fc.property(fc.nat(archive.length - 1), fc.nat(255), (byteIndex, byte) => {
    const outcome = getOutcome(() =>
      parseGtfs(readGtfsArchive(archive.with(byteIndex, byte)), 'f'),
    );
    expect(ALLOWED_OUTCOMES).toContain(outcome);
  });
  fc.assert(property, RUN_OPTIONS);
});
