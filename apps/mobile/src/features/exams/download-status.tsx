import type { Instant } from '@campus/domain/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { useRefreshStatus } from '../../data/content/use-refresh-status';
import { useIsOnline } from '../../data/device-hooks';
import { refreshExams } from '../../jobs/content-refresh/refresh-collections';
import { FirstDownloadState } from '../../shared/first-download-state';
import { RefreshBanner } from '../../shared/refresh-banner';
import { ListSkeleton } from '../../ui/skeleton';

type DownloadStatusProps = { academicYear: number; fetchedAt: Instant | null };

/** Renders nothing while the downloaded list can be refreshed. */
export function DownloadStatus({ academicYear, fetchedAt }: DownloadStatusProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const isOnline = useIsOnline();
  const refreshKey = `exams:${academicYear}` as const;
  const refreshStatus = useRefreshStatus(refreshKey);
  const retryDownload = () => void refreshExams(context, academicYear);

  // The app downloads only the years that were current or selected when it opened.
  useEffect(() => {
    if (fetchedAt === null) void refreshExams(context, academicYear);
  }, [context, academicYear, fetchedAt]);

  if (fetchedAt === null) {
    return (
      <FirstDownloadState
        isCompact
        refreshKey={refreshKey}
        skeleton={<ListSkeleton rowCount={3} />}
        failureTitle={t('exams.downloadFailedTitle')}
        failureHint={t('exams.downloadFailedHint')}
        onRetry={retryDownload}
      />
    );
  }
  if (isOnline && refreshStatus.kind !== 'failed') return null;
  return <RefreshBanner fetchedAt={fetchedAt} onRetry={retryDownload} />;
}
