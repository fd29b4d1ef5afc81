import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Services } from '../services';
import type { AppContext } from './app-context';

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('useAppContext requires an AppContextProvider ancestor.');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Binds a data function to the context. The query client logs a failure and shows a toast. */
export function useAppMutation<Result, Variables = void>(
  mutate: (context: AppContext, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const context = useAppContext();
  return useMutation({ mutationFn: (variables: Variables) => mutate(context, variables) });
}
