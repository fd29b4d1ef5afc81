import { writeCachedData, type AppContext } from '../../data/app-context';
import {
  applyCollectionChanges,
  readCollection,
  type CollectionKey,
} from '../../data/content/content-repository';
import type { RefreshOutcome } from '../../data/content/refresh-status';
import type { ContentResult } from '../../data/content/shared-data-source';
import { runRefresh } from './run-refresh';

function refreshCollection<Item extends { id: string }>(
  context: AppContext,
  key: CollectionKey,
  fetchChanges: (cursor: string | null) => Promise<ContentResult<Item>>,
): Promise<RefreshOutcome> {
  return runRefresh(context, key, async () => {
    const { cursor } = await readCollection(context.cacheDatabase, key);
    const result = await fetchChanges(cursor);
    if (result.kind !== 'ok') return result;
    await writeCachedData(context, key, (transaction) =>
      applyCollectionChanges(transaction, key, result.body, context.services.clock.getNow()),
    );
    return result;
  });
}

export function refreshRestaurants(context: AppContext): Promise<RefreshOutcome> {
  return refreshCollection(context, 'restaurants', context.services.sharedData.fetchRestaurants);
}

export function refreshQuests(context: AppContext): Promise<RefreshOutcome> {
  return refreshCollection(context, 'quests', context.services.sharedData.fetchQuests);
}

export function refreshBuildings(context: AppContext): Promise<RefreshOutcome> {
  return refreshCollection(context, 'buildings', context.services.sharedData.fetchBuildings);
}

export function refreshExams(context: AppContext, academicYear: number): Promise<RefreshOutcome> {
  return refreshCollection(context, `exams:${academicYear}`, (cursor) =>
    context.services.sharedData.fetchExams(academicYear, cursor),
  );
}
