import type { UseMutationResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAppContext, useAppMutation } from '../../data/app-context-hooks';
import { getLmsQueue, type LmsOutcome } from './lms-queue';
import { syncLms } from './sync-lms';

/** An expected failure is an outcome, and the link's `syncState` records it. */
export function useSyncLmsMutation(): UseMutationResult<LmsOutcome, Error, void> {
  return useAppMutation((context) => syncLms(context, 'manual'));
}

/** True during a sync with any trigger. */
export function useIsLmsSyncing(): boolean {
  const queue = getLmsQueue(useAppContext());
  return useSyncExternalStore(queue.subscribeToSyncing, queue.isSyncing);
}
