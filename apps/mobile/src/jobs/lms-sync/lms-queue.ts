import type { LmsResult } from '@campus/domain/lms/lms-result';

import { createContextSingleton } from '../../data/context-singleton';
import { createEmitter, type Unsubscribe } from '../../platform/subscription';

/** `skipped` means that no account is linked, or that its state does not allow the trigger. */
export type LmsOutcome = LmsResult | { kind: 'offline' | 'storage_unavailable' | 'skipped' };

/** Serializes linking, syncing and unlinking, which share the session and the credentials. */
type LmsQueue = {
  enqueueOperation: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** As `enqueueOperation`, but a call during a pending sync returns that sync's outcome. */
  enqueueSync: (sync: () => Promise<LmsOutcome>) => Promise<LmsOutcome>;
  isSyncing: () => boolean;
  subscribeToSyncing: (listener: () => void) => Unsubscribe;
};

function createLmsQueue(): LmsQueue {
  const syncingChanges = createEmitter();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let pendingSync: Promise<LmsOutcome> | null = null;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    // A failed operation rejects for its own caller and does not stop the next one.
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function enqueueSync(sync: () => Promise<LmsOutcome>): Promise<LmsOutcome> {
    pendingSync ??= enqueueOperation(sync).finally(() => {
      pendingSync = null;
      syncingChanges.emit();
    });
    syncingChanges.emit();
    return pendingSync;
  }

  return {
    enqueueOperation,
    enqueueSync,
    isSyncing: () => pendingSync !== null,
    subscribeToSyncing: syncingChanges.subscribe,
  };
}

export const getLmsQueue = createContextSingleton(createLmsQueue);
