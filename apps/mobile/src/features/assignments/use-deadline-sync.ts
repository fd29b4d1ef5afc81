import type { LmsLink } from '@campus/domain/lms/lms-link';

import { useNow } from '../../data/device-hooks';
import { useLmsLinkQuery } from '../../data/lms/lms-link-queries';
import { useFormatters } from '../../i18n/i18n-provider';
import { useIsLmsSyncing, useSyncLmsMutation } from '../../jobs/lms-sync/lms-sync-hooks';
import { describeLastSync } from './deadline-text';

export type DeadlineSync = {
  /** Null for a guest, undefined while loading. */
  link: LmsLink | null | undefined;
  isSyncing: boolean;
  statusText: string | undefined;
  startSync: () => void;
  /** Undefined unless manaba is linked. Resolves when the sync has ended, even if it failed. */
  refresh: (() => Promise<unknown>) | undefined;
};

export function useDeadlineSync(): DeadlineSync {
  const formatters = useFormatters();
  const now = useNow();
  const link = useLmsLinkQuery().data;
  const isSyncing = useIsLmsSyncing();
  const { mutate, mutateAsync } = useSyncLmsMutation();
  const startSync = () => mutate();

  if (!link) return { link, isSyncing, startSync, statusText: undefined, refresh: undefined };
  return {
    link,
    isSyncing,
    startSync,
    statusText: isSyncing
      ? formatters.t('assignments.sync.syncing')
      : describeLastSync(link.lastSyncAt, now, formatters),
    // The query client reports a failure.
    refresh: () => Promise.allSettled([mutateAsync()]),
  };
}
