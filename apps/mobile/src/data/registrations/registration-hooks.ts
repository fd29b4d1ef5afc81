import type { Registration } from '@campus/domain/courses/registration';
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';

import type { AppContext } from '../app-context';
import { useAppContext } from '../app-context-hooks';
import { listRegistrations } from './registration-repository';

export function getRegistrationsQueryOptions(context: AppContext) {
  return queryOptions({
    queryKey: ['personal', 'registrations'],
    queryFn: () => listRegistrations(context.personalDatabase),
    gcTime: Infinity,
  });
}

/** Never suspends: the registrations are loaded before the first render. */
export function useRegistrations(): Registration[] {
  return useSuspenseQuery(getRegistrationsQueryOptions(useAppContext())).data;
}

export function useRegistration(courseId: string | null): Registration | null {
  return useRegistrations().find((registration) => registration.courseId === courseId) ?? null;
}
