import { setTimeout } from 'node:timers/promises';

import type { FastifyPluginCallbackTypebox } from '@fastify/type-provider-typebox';
import type { FastifyReply } from 'fastify';
import { Type, type Static } from 'typebox';

import { BuildingSchema } from '@campus/domain/api/building-schema';
import { AcademicCalendarSchema } from '@campus/domain/api/calendar-schema';
import { createContentResponseSchema } from '@campus/domain/api/content';
import { CourseSchema } from '@campus/domain/api/course-schema';
import { ExamSchema } from '@campus/domain/api/exam-schema';
import { TermSchema } from '@campus/domain/api/primitives';
import { QuestSchema } from '@campus/domain/api/quest-schema';
import { RestaurantSchema } from '@campus/domain/api/restaurant-schema';

import { ERROR_RESPONSES, HttpError } from '../http/http-error.ts';
import { sendPreparedResponse } from '../http/prepared-response.ts';
import { createEmptyCollection, getCollectionResponse } from './collection.ts';
import { getCollectionKey } from './content-snapshot.ts';
import type { ContentStore } from './content-store.ts';
import { NO_ACADEMIC_YEAR, type ItemTable } from './content-tables.ts';
import { formatCursor, resolveRevision } from './revision-history.ts';

const MAX_AGE_SEC = 20;
const LARGE_BODY_BYTES = 100_000;
// Allows up to 250 catalogs a second, which exceeds a 1 Gbit/s link.
const LARGE_BODY_INTERVAL_MS = 4;

const AcademicYearSchema = Type.Integer({ minimum: 2000, maximum: 2100 });
const UpdatedSinceSchema = Type.Optional(
  Type.String({
    maxLength: 200,
    description: 'The cursor of the last response, or an ISO instant.',
  }),
);
const CalendarQuerySchema = Type.Object({ academic_year: AcademicYearSchema });
const ItemQuerySchema = Type.Object({ updated_since: UpdatedSinceSchema });
const YearlyItemQuerySchema = Type.Object({
  academic_year: AcademicYearSchema,
  term: Type.Optional(TermSchema),
  updated_since: UpdatedSinceSchema,
});

const YEARLY_ROUTES = [
  { table: 'courses', itemSchema: CourseSchema },
  { table: 'exams', itemSchema: ExamSchema },
] as const;
const OTHER_ROUTES = [
  { table: 'restaurants', itemSchema: RestaurantSchema },
  { table: 'quests', itemSchema: QuestSchema },
  { table: 'buildings', itemSchema: BuildingSchema },
] as const;

export const contentRoutes: FastifyPluginCallbackTypebox<{ contentStore: ContentStore }> = (
  app,
  { contentStore },
  done,
) => {
  let sendQueue = Promise.resolve();

  async function sendItems(
    reply: FastifyReply,
    table: ItemTable,
    query: Static<typeof YearlyItemQuerySchema>,
  ): Promise<void> {
    const { collections, history } = contentStore.getSnapshot();
    const collectionKey = getCollectionKey(table, query.academic_year);
    const collection = collections.get(collectionKey) ?? createEmptyCollection();
    const scope = `${collectionKey}.${query.term ?? 'all'}`;
    const response = await getCollectionResponse(collection, {
      term: query.term,
      sinceRevision: resolveRevision(history, scope, query.updated_since ?? ''),
      nextCursor: formatCursor(scope, collection.revisionId),
    });
    // Writing the catalog to every waiting client without a pause would delay the bus routes.
    if (response.gzipBody.length > LARGE_BODY_BYTES) {
      sendQueue = sendQueue.then(() => setTimeout(LARGE_BODY_INTERVAL_MS));
      await sendQueue;
    }
    await sendPreparedResponse(reply, response, MAX_AGE_SEC);
  }

  for (const { table, itemSchema } of YEARLY_ROUTES) {
    const response = { 200: createContentResponseSchema(itemSchema), ...ERROR_RESPONSES };
    app.get(
      `/${table}`,
      { schema: { querystring: YearlyItemQuerySchema, response }, compress: false },
      (request, reply) => sendItems(reply, table, request.query),
    );
  }

  for (const { table, itemSchema } of OTHER_ROUTES) {
    const response = { 200: createContentResponseSchema(itemSchema), ...ERROR_RESPONSES };
    app.get(
      `/${table}`,
      { schema: { querystring: ItemQuerySchema, response }, compress: false },
      ({ query }, reply) =>
        sendItems(reply, table, {
          academic_year: NO_ACADEMIC_YEAR,
          updated_since: query.updated_since,
        }),
    );
  }

  app.get(
    '/calendar',
    {
      schema: {
        querystring: CalendarQuerySchema,
        response: { 200: AcademicCalendarSchema, ...ERROR_RESPONSES },
      },
      compress: false,
    },
    ({ query: { academic_year: academicYear } }, reply) => {
      const response = contentStore.getSnapshot().calendarResponseByYear.get(academicYear);
      if (!response) {
        throw new HttpError(404, `No calendar is published for academic_year ${academicYear}.`);
      }
      void sendPreparedResponse(reply, response, MAX_AGE_SEC);
    },
  );

  done();
};
