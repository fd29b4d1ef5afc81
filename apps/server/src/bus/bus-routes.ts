import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';

import {
  BusAlertsResponseSchema,
  BusDeparturesResponseSchema,
  BusTripResponseSchema,
} from '@campus/domain/api/bus-response-schemas';
import { BusScheduleSchema } from '@campus/domain/api/bus-schedule-schema';
import { listActiveAlerts } from '@campus/domain/bus/alerts';
import { listDepartures } from '@campus/domain/bus/departures';
import { findTripDetail } from '@campus/domain/bus/trip-detail';
import type { Instant } from '@campus/domain/time';

import { ERROR_RESPONSES, HttpError } from '../http/http-error.ts';
import { sendPreparedResponse } from '../http/prepared-response.ts';
import type { BusSnapshot, BusStore } from './bus-store.ts';
import { createResponseCache } from './response-cache.ts';

type BusRoutesOptions = { busStore: BusStore; getNow: () => Instant };

const REALTIME_MAX_AGE_SEC = 5;
const SCHEDULE_MAX_AGE_SEC = 20;

const IdSchema = Type.String({ minLength: 1, maxLength: 300 });

const SCHEDULE_ROUTE_SCHEMA = {
  summary: 'Routes, stops, trips and service calendars, for offline use',
  response: { 200: BusScheduleSchema, ...ERROR_RESPONSES },
};

const DEPARTURES_ROUTE_SCHEMA = {
  summary: 'The next three hours, and at least three departures of each route and direction',
  querystring: Type.Object({ stopId: IdSchema }),
  response: { 200: BusDeparturesResponseSchema, ...ERROR_RESPONSES },
};

const TRIP_ROUTE_SCHEMA = {
  summary: "One trip's stops with their predictions",
  querystring: Type.Object({ tripId: IdSchema, serviceDate: Type.String({ format: 'date' }) }),
  response: { 200: BusTripResponseSchema, ...ERROR_RESPONSES },
};

const ALERTS_ROUTE_SCHEMA = {
  summary: 'Active alerts in both languages',
  response: { 200: BusAlertsResponseSchema, ...ERROR_RESPONSES },
};

/** Every body is compressed when it is prepared, so the routes skip the compression hook. */
export const busRoutes: FastifyPluginAsyncTypebox<BusRoutesOptions> = async (app, options) => {
  const cache = createResponseCache(options.getNow);

  function getSnapshot(): BusSnapshot {
    const snapshot = options.busStore.getSnapshot();
    if (snapshot === null) throw new HttpError(503, 'The bus schedule has not been loaded yet.');
    return snapshot;
  }

  app.get(
    '/bus/schedule',
    { schema: SCHEDULE_ROUTE_SCHEMA, compress: false },
    (_request, reply) => {
      sendPreparedResponse(reply, getSnapshot().schedule.response, SCHEDULE_MAX_AGE_SEC);
    },
  );

  app.get(
    '/bus/departures',
    { schema: DEPARTURES_ROUTE_SCHEMA, compress: false },
    async (request, reply) => {
      const { stopId } = request.query;
      const snapshot = getSnapshot();
      const { schedule, predictions } = snapshot;
      if (!schedule.index.stopsById.has(stopId)) {
        throw new HttpError(404, `stopId "${stopId}" is not in the schedule.`);
      }
      const response = await cache.getResponse(`departures ${stopId}`, snapshot, (now) =>
        listDepartures(schedule.index, { stopIds: [stopId], predictions, now }),
      );
      return sendPreparedResponse(reply, response, REALTIME_MAX_AGE_SEC);
    },
  );

  app.get('/bus/trip', { schema: TRIP_ROUTE_SCHEMA, compress: false }, async (request, reply) => {
    const { tripId, serviceDate } = request.query;
    const snapshot = getSnapshot();
    const { schedule, predictions } = snapshot;
    const response = await cache.getResponse(`trip ${serviceDate} ${tripId}`, snapshot, (now) => {
      const trip = findTripDetail(schedule.index, { tripId, serviceDate, predictions, now });
      if (trip !== null) return trip;
      throw new HttpError(404, `tripId "${tripId}" does not run on serviceDate ${serviceDate}.`);
    });
    return sendPreparedResponse(reply, response, REALTIME_MAX_AGE_SEC);
  });

  app.get(
    '/bus/alerts',
    { schema: ALERTS_ROUTE_SCHEMA, compress: false },
    async (_request, reply) => {
      const snapshot = getSnapshot();
      const { index } = snapshot.schedule;
      const response = await cache.getResponse('alerts', snapshot, (now) => ({
        items: index.schedule.feeds.flatMap((feed) => {
          const message = snapshot.alertMessages.get(feed.id);
          return message ? listActiveAlerts(index, feed, message, now) : [];
        }),
      }));
      return sendPreparedResponse(reply, response, REALTIME_MAX_AGE_SEC);
    },
  );
};
