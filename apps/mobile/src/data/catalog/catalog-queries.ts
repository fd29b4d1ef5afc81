import type { Course } from '@campus/domain/courses/course';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAppContext } from '../app-context-hooks';
import { findCourse, findCoursesByCode, readCatalog, type Catalog } from './catalog-repository';
import { SEARCH_PAGE_SIZE, searchCourses, type CourseSearch } from './search-courses';

const SEARCH_CACHE_TIME_MS = 30_000;

/** `search` is the request that produced `courses`, which lags the input while a search runs. */
export type CourseSearchResults = { search: CourseSearch; courses: Course[]; totalCount: number };

export function useCatalogQuery(academicYear: number): UseQueryResult<Catalog | null> {
  const { cacheDatabase } = useAppContext();
  return useQuery({
    queryKey: ['cache', 'catalog', 'year', academicYear],
    queryFn: () => readCatalog(cacheDatabase, academicYear),
  });
}

export function useCourseQuery(courseId: string): UseQueryResult<Course | null> {
  const { cacheDatabase } = useAppContext();
  return useQuery({
    queryKey: ['cache', 'catalog', 'course', courseId],
    queryFn: () => findCourse(cacheDatabase, courseId),
  });
}

export function useCoursesByCodeQuery(
  academicYear: number,
  codes: string[],
): UseQueryResult<Course[]> {
  const { cacheDatabase } = useAppContext();
  return useQuery({
    queryKey: ['cache', 'catalog', 'codes', academicYear, codes],
    queryFn: () => findCoursesByCode(cacheDatabase, academicYear, codes),
  });
}

export function useCourseSearchQuery(
  search: CourseSearch,
): UseInfiniteQueryResult<CourseSearchResults> {
  const { cacheDatabase } = useAppContext();
  return useInfiniteQuery({
    queryKey: ['cache', 'catalog', 'search', search],
    queryFn: async ({ pageParam: offset }) => ({
      ...(await searchCourses(cacheDatabase, search, offset)),
      search,
    }),
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, _pages, offset) =>
      offset + SEARCH_PAGE_SIZE < totalCount ? offset + SEARCH_PAGE_SIZE : null,
    select: ({ pages }) => ({
      search: pages[0]?.search ?? search,
      courses: pages.flatMap((page) => page.courses),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}
