import type { Building } from '@campus/domain/buildings/building';
import type { Exam } from '@campus/domain/exams/exam';
import type { Quest } from '@campus/domain/quests/quest';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppContext } from '../app-context-hooks';
import { readCollection, type Collection, type CollectionKey } from './content-repository';

function useCollectionQuery<Item>(key: CollectionKey): UseQueryResult<Collection<Item>> {
  const { cacheDatabase } = useAppContext();
  return useQuery({
    queryKey: ['cache', key],
    queryFn: () => readCollection<Item>(cacheDatabase, key),
  });
}

export function useRestaurantsQuery(): UseQueryResult<Collection<Restaurant>> {
  return useCollectionQuery('restaurants');
}

export function useQuestsQuery(): UseQueryResult<Collection<Quest>> {
  return useCollectionQuery('quests');
}

export function useBuildingsQuery(): UseQueryResult<Collection<Building>> {
  return useCollectionQuery('buildings');
}

export function useExamsQuery(academicYear: number): UseQueryResult<Collection<Exam>> {
  return useCollectionQuery(`exams:${academicYear}`);
}
