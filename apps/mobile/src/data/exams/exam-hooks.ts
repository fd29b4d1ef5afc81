import type { AddedExam } from '@campus/domain/exams/added-exam';
import type { ExamSources } from '@campus/domain/exams/exam-list';
import type { Instant } from '@campus/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppContext } from '../app-context-hooks';
import { combineQueries, type QueryView } from '../combine-queries';
import { useExamsQuery } from '../content/content-queries';
import { useTimetable } from '../timetable/timetable-hooks';
import { listAddedExams } from './added-exams';

/** `fetchedAt` is null until the year's exams have been downloaded. */
export type CachedExamSources = ExamSources & { fetchedAt: Instant | null };

export function useAddedExamsQuery(): UseQueryResult<AddedExam[]> {
  const { personalDatabase } = useAppContext();
  return useQuery({
    queryKey: ['personal', 'addedExams'],
    queryFn: () => listAddedExams(personalDatabase),
  });
}

export function useExamSourcesQuery(academicYear: number): QueryView<CachedExamSources> {
  const timetable = useTimetable();
  const examsQuery = useExamsQuery(academicYear);
  const addedExamsQuery = useAddedExamsQuery();
  const { data: exams } = examsQuery;
  const { data: addedExams } = addedExamsQuery;
  const sources = exams &&
    addedExams && {
      ...timetable,
      academicYear,
      publishedExams: exams.items,
      addedExams,
      fetchedAt: exams.fetchedAt,
    };
  return combineQueries([examsQuery, addedExamsQuery], sources);
}
