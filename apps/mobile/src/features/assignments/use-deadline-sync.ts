import type { LmsLink } from '@campus/domain/lms/lms-link';
import { MINUTE_MS, type Instant } from '@campus/domain/time';

import { useClockValue } from '../../data/device-hooks';
import { useLmsLinkQuery } from '../../data/lms/lms-link-queries';
import type { Formatters } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/i18n-provider';
import { useIsLmsSyncing, useSyncLmsMutation } from '../../jobs/lms-sync/lms-sync-hooks';

const RELATIVE_SYNC_TIME_LIMIT_MINUTES = 60;

export type DeadlineSync = {
  /** Null for a guest, undefined while loading. */
  link: LmsLink | null | undefined;
  isSyncing: boolean;
  statusText: string | undefined;
  startSync: () => void;
  /** Undefined unless manaba is linked. Resolves when the sync has ended, even if it failed. */
  refresh: (() => Promise<unknown>) | undefined;
};

function describeLastSync(
  lastSyncAt: Instant | null,
  now: Instant,
  { t, formatRelativeDateTime }: Formatters,
): string {
  if (lastSyncAt === null) return t('assignments.sync.never');
  const minuteCount = Math.floor((now - lastSyncAt) / MINUTE_MS);
  if (minuteCount < 1) return t('assignments.sync.justNow');
  if (minuteCount < RELATIVE_SYNC_TIME_LIMIT_MINUTES) {
    return t('assignments.sync.minutesAgo', { count: minuteCount });
  }
  return t('assignments.sync.at', { dateTime: formatRelativeDateTime(lastSyncAt, now) });
}

export function useDeadlineSync(): DeadlineSync {
  const formatters = useFormatters();
  const link = useLmsLinkQuery().data;
  const lastSyncText = useClockValue((now) =>
    link ? describeLastSync(link.lastSyncAt, now, formatters) : undefined,
  );
  const isSyncing = useIsLmsSyncing();
  const { mutate, mutateAsync } = useSyncLmsMutation();
  const startSync = () => mutate();

  if (!link) return { link, isSyncing, startSync, statusText: undefined, refresh: undefined };
  return {
    link,
    isSyncing,
    startSync,
    statusText: isSyncing ? formatters.t('assignments.sync.syncing') : lastSyncText,
    // The query client reports a failure.
    refresh: () => Promise.allSettled([mutateAsync()]),
  };
}
