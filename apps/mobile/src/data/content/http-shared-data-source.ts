import type { ApiClient, ApiRequest, Validator } from '../api/api-client';
import {
  isAcademicCalendar,
  isBuilding,
  isContentEnvelope,
  isCourse,
  isExam,
  isQuest,
  isRestaurant,
} from '../api/validators.generated';
import { processInBatches, yieldToEventLoop } from '../batches';
import type { ContentResult, SharedDataSource } from './shared-data-source';

const CATALOG_TIMEOUT_MS = 120_000;
const MAX_CATALOG_BYTES = 100_000_000;
// Checking a whole catalog in one task would block the interface.
const CHECK_BATCH_SIZE = 500;

export function createHttpSharedDataSource(apiClient: ApiClient): SharedDataSource {
  async function fetchContent<Item>(
    isValidItem: Validator<Item>,
    request: Omit<ApiRequest<unknown>, 'isValidBody'>,
  ): Promise<ContentResult<Item>> {
    const result = await apiClient.getJson({ ...request, isValidBody: isContentEnvelope });
    if (result.kind !== 'ok') return result;

    await yieldToEventLoop();
    const items: Item[] = [];
    await processInBatches(result.body.items, CHECK_BATCH_SIZE, (batch) => {
      items.push(...batch.filter(isValidItem));
    });
    if (items.length < result.body.items.length) {
      return { kind: 'invalid_body', reason: 'schema_mismatch' };
    }
    return { kind: 'ok', body: { ...result.body, items } };
  }

  return {
    fetchCourses: (academicYear, cursor, onProgress) =>
      fetchContent(isCourse, {
        path: '/courses',
        query: { academic_year: academicYear, updated_since: cursor },
        timeoutMs: CATALOG_TIMEOUT_MS,
        maxBodyBytes: MAX_CATALOG_BYTES,
        onProgress,
      }),
    fetchExams: (academicYear, cursor) =>
      fetchContent(isExam, {
        path: '/exams',
        query: { academic_year: academicYear, updated_since: cursor },
      }),
    fetchRestaurants: (cursor) =>
      fetchContent(isRestaurant, { path: '/restaurants', query: { updated_since: cursor } }),
    fetchQuests: (cursor) =>
      fetchContent(isQuest, { path: '/quests', query: { updated_since: cursor } }),
    fetchBuildings: (cursor) =>
      fetchContent(isBuilding, { path: '/buildings', query: { updated_since: cursor } }),
    fetchCalendar: (academicYear) =>
      apiClient.getJson({
        path: '/calendar',
        query: { academic_year: academicYear },
        isValidBody: isAcademicCalendar,
      }),
  };
}
