import Fastify, { type FastifyReply } from 'fastify';
import bindings from 'gtfs-realtime-bindings';

import type { RealtimeMessage } from '@campus/domain/bus/realtime-message';
import { createScheduleIndex } from '@campus/domain/bus/schedule-index';
import type { Instant } from '@campus/domain/time';
import { CAMPUS_LOOP_FEED_ID, loadCampusLoop } from '@campus/server/src/bus/campus-loop.ts';
import type { Database } from '@campus/server/src/database/database.ts';

import { createAlertsMessage, createTripUpdatesMessage } from './simulated-feed.ts';

export type BusSimulator = {
  tripUpdatesUrl: string;
  alertsUrl: string;
  close: () => Promise<void>;
};

type BusSimulatorOptions = { port?: number; getNow?: () => Instant };

const { FeedMessage } = bindings.transit_realtime;

function sendMessage(reply: FastifyReply, message: RealtimeMessage): FastifyReply {
  const bytes = FeedMessage.encode(FeedMessage.fromObject(message)).finish();
  return reply.type('application/x-protobuf').send(bytes);
}

/** Serves GTFS Realtime for the campus loop on a loopback port, by default an unused one. */
export async function startBusSimulator({
  port = 0,
  getNow = Date.now,
}: BusSimulatorOptions = {}): Promise<BusSimulator> {
  const index = createScheduleIndex(await loadCampusLoop());
  const app = Fastify();
  app.get('/trip-updates.pb', (_request, reply) =>
    sendMessage(reply, createTripUpdatesMessage(index, getNow())),
  );
  app.get('/alerts.pb', (_request, reply) => sendMessage(reply, createAlertsMessage(getNow())));

  const origin = await app.listen({ host: '127.0.0.1', port });
  return {
    tripUpdatesUrl: `${origin}/trip-updates.pb`,
    alertsUrl: `${origin}/alerts.pb`,
    close: () => app.close(),
  };
}

/** Stores the simulator's URLs in the campus loop's row, which must already be imported. */
export async function connectBusSimulator(
  database: Database,
  { tripUpdatesUrl, alertsUrl }: BusSimulator,
): Promise<void> {
  await database
    .updateTable('bus_feeds')
    .set({ trip_updates_url: tripUpdatesUrl, alerts_url: alertsUrl })
    .where('id', '=', CAMPUS_LOOP_FEED_ID)
    .returning('id')
    .executeTakeFirstOrThrow();
}
