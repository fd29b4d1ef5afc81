import { createContentResponseSchema } from '@campus/domain/api/content';
import { BuildingSchema } from '@campus/domain/buildings/building';
import { AcademicCalendarSchema } from '@campus/domain/calendar/academic-calendar';
import { CourseSchema } from '@campus/domain/courses/course';
import { ExamSchema } from '@campus/domain/exams/exam';
import { QuestSchema } from '@campus/domain/quests/quest';
import { RestaurantSchema } from '@campus/domain/restaurants/restaurant';
import { Type, type Static, type TSchema } from 'typebox';
import { Check } from 'typebox/value';

import type { ApiClient, ApiRequest } from '../api/api-client';
import { processInBatches, yieldToEventLoop } from '../batches';
import type { ContentResult, SharedDataSource } from './shared-data-source';

const CATALOG_TIMEOUT_MS = 120_000;
const MAX_CATALOG_BYTES = 100_000_000;
const CHECK_BATCH_SIZE = 50;

// Checking 13,000 items in one task would block the interface, so they are checked in batches.
const EnvelopeSchema = createContentResponseSchema(Type.Unknown());

export function createHttpSharedDataSource(apiClient: ApiClient): SharedDataSource {
  async function fetchContent<ItemSchema extends TSchema>(
    itemSchema: ItemSchema,
    request: Omit<ApiRequest<TSchema>, 'schema'>,
  ): Promise<ContentResult<Static<ItemSchema>>> {
    const result = await apiClient.getJson({ ...request, schema: EnvelopeSchema });
    if (result.kind !== 'ok') return result;

    await yieldToEventLoop();
    const items: Static<ItemSchema>[] = [];
    await processInBatches(result.body.items, CHECK_BATCH_SIZE, (batch) => {
      items.push(...batch.filter((item) => Check(itemSchema, item)));
    });
    if (items.length < result.body.items.length) {
      return { kind: 'invalid_body', reason: 'schema_mismatch' };
    }
    return { kind: 'ok', body: { ...result.body, items } };
  }

  return {
    fetchCourses: (academicYear, cursor, onProgress) =>
      fetchContent(CourseSchema, {
        path: '/courses',
        query: { academic_year: academicYear, updated_since: cursor },
        timeoutMs: CATALOG_TIMEOUT_MS,
        maxBodyBytes: MAX_CATALOG_BYTES,
        onProgress,
      }),
    fetchExams: (academicYear, cursor) =>
      fetchContent(ExamSchema, {
        path: '/exams',
        query: { academic_year: academicYear, updated_since: cursor },
      }),
    fetchRestaurants: (cursor) =>
      fetchContent(RestaurantSchema, { path: '/restaurants', query: { updated_since: cursor } }),
    fetchQuests: (cursor) =>
      fetchContent(QuestSchema, { path: '/quests', query: { updated_since: cursor } }),
    fetchBuildings: (cursor) =>
      fetchContent(BuildingSchema, { path: '/buildings', query: { updated_since: cursor } }),
    fetchCalendar: (academicYear) =>
      apiClient.getJson({
        path: '/calendar',
        query: { academic_year: academicYear },
        schema: AcademicCalendarSchema,
      }),
  };
}
