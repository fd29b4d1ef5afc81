import { createServer, type ServerResponse } from 'node:http';

import { strToU8, zipSync } from 'fflate';
import bindings from 'gtfs-realtime-bindings';
import { onTestFinished } from 'vitest';

import type { RealtimeEntity } from '@campus/domain/bus/realtime-message';
import type { Instant } from '@campus/domain/time';

import type { GtfsFiles } from '../src/bus/gtfs/gtfs-table.ts';
import { writeTemporaryFile } from './temporary-file.ts';

const { FeedMessage } = bindings.transit_realtime;

export function joinLines(...lines: string[]): string {
  return lines.join('\n');
}

/** Trip T1 runs daily in 2027: stop A at 09:00, B at 09:05 and C at 09:10. */
export function buildGtfsFiles(overrides: GtfsFiles = {}): GtfsFiles {
  return {
    agency: joinLines(
      'agency_id,agency_name,agency_timezone,agency_lang',
      'X,試験バス,Asia/Tokyo,ja',
    ),
    calendar: joinLines(
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
      'daily,1,1,1,1,1,1,1,20270101,20271231',
    ),
    routes: joinLines('route_id,route_long_name,route_type', 'R1,北部線,3'),
    stops: joinLines(
      'stop_id,stop_name,stop_lat,stop_lon',
      'A,駅前,36.08,140.11',
      'B,公園,36.09,140.11',
      'C,山口,36.10,140.11',
    ),
    trips: joinLines('route_id,service_id,trip_id,trip_headsign', 'R1,daily,T1,山口'),
    stop_times: joinLines(
      'trip_id,stop_sequence,stop_id,arrival_time,departure_time',
      'T1,1,A,09:00:00,09:00:00',
      'T1,2,B,09:05:00,09:05:00',
      'T1,3,C,09:10:00,09:10:00',
    ),
    ...overrides,
  };
}

export function encodeGtfsArchive(
  files: GtfsFiles,
  getMemberName = (tableName: string) => `${tableName}.txt`,
): Uint8Array {
  const members = Object.entries(files).map(([name, text]) => [getMemberName(name), strToU8(text)]);
  return zipSync(Object.fromEntries(members));
}

/** Returns the path of an archive that is deleted when the test ends. */
export function writeGtfsArchive(files: GtfsFiles): Promise<string> {
  return writeTemporaryFile('feed.zip', encodeGtfsArchive(files));
}

export function encodeRealtimeMessage(timestamp: Instant, entity: RealtimeEntity[]): Uint8Array {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: timestamp / 1000 };
  return FeedMessage.encode(FeedMessage.fromObject({ header, entity })).finish();
}

export type FeedServer = {
  url: string;
  requestCount: number;
  respond: (response: ServerResponse) => void;
};

/** Serves `body` on a loopback port until the test ends. Assign `respond` to change the reply. */
export async function startFeedServer(body: Uint8Array): Promise<FeedServer> {
  const server = createServer((_request, response) => {
    feedServer.requestCount += 1;
    feedServer.respond(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => server.close().closeAllConnections());

  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The server has no port.');
  const feedServer: FeedServer = {
    url: `http://127.0.0.1:${address.port}/feed.pb`,
    requestCount: 0,
    respond: (response) => response.end(body),
  };
  return feedServer;
}
