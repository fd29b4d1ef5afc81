import type { LmsLink } from '@campus/domain/lms/lms-link';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppContext } from '../app-context-hooks';
import { readLmsCredentials } from './lms-credentials';
import { readLmsLink } from './lms-link-repository';

/** The data is null while no account is linked. */
export function useLmsLinkQuery(): UseQueryResult<LmsLink | null> {
  const { personalDatabase } = useAppContext();
  return useQuery({
    queryKey: ['personal', 'lmsLink'],
    queryFn: () => readLmsLink(personalDatabase),
  });
}

/** Returns null until secure storage has answered, and when it holds no credentials. */
export function useLmsUserId(): string | null {
  const { secureStorage } = useAppContext().services;
  const query = useQuery({
    queryKey: ['personal', 'lmsUserId'],
    queryFn: async () => (await readLmsCredentials(secureStorage))?.userId ?? null,
  });
  return query.data ?? null;
}
