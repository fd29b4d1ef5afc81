import { Compile } from 'typebox/compile';

import { BusScheduleSchema } from '@campus/domain/api/bus-schedule-schema';
import { mergeSchedules } from '@campus/domain/bus/schedule';
import { createScheduleIndex, type ScheduleIndex } from '@campus/domain/bus/schedule-index';

import type { Database } from '../database/database.ts';
import { prepareResponse, type PreparedResponse } from '../http/prepared-response.ts';

export type LoadedSchedule = { index: ScheduleIndex; response: PreparedResponse };

const scheduleValidator = Compile(BusScheduleSchema);

export async function loadSchedule(database: Database): Promise<LoadedSchedule> {
  const rows = await database
    .selectFrom('bus_feeds')
    .select(['id', 'schedule'])
    .orderBy('id')
    .execute();
  for (const { id, schedule } of rows) {
    if (!scheduleValidator.Check(schedule)) {
      throw new Error(`bus_feeds.schedule of "${id}" is malformed. Import the feed again.`);
    }
  }
  const schedule = mergeSchedules(rows.map((row) => row.schedule));
  return {
    index: createScheduleIndex(schedule),
    response: await prepareResponse(JSON.stringify(schedule)),
  };
}
