import type { Assignment } from '@campus/domain/assignments/assignment';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppContext } from '../app-context-hooks';
import { shareItemsById } from '../share-items-by-id';
import { listAssignments } from './assignments';

export function useAssignmentsQuery(): UseQueryResult<Assignment[]> {
  const { personalDatabase } = useAppContext();
  return useQuery({
    queryKey: ['personal', 'assignments'],
    queryFn: () => listAssignments(personalDatabase),
    structuralSharing: shareItemsById,
  });
}
