import { toLocalDate, type Instant } from '@campus/domain/time';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { useAppContext } from '../../data/app-context-hooks';
import { useRefreshStatus } from '../../data/content/use-refresh-status';
import { useIsOnline } from '../../data/device-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { refreshExams } from '../../jobs/content-refresh/refresh-collections';
import { Banner } from '../../ui/banner';

type RefreshBannerProps = { academicYear: number; fetchedAt: Instant | null };

/** Renders nothing while the list can be refreshed. */
export function RefreshBanner({ academicYear, fetchedAt }: RefreshBannerProps) {
  const context = useAppContext();
  const { t, formatMonthDay } = useFormatters();
  const isOnline = useIsOnline();
  const refreshStatus = useRefreshStatus(`exams:${academicYear}`);
  const message =
    fetchedAt === null
      ? t('exams.notDownloaded')
      : t('exams.dataFrom', { date: formatMonthDay(toLocalDate(fetchedAt)) });

  if (!isOnline) return <Banner icon={WifiOffIcon} title={t('exams.offline')} message={message} />;
  if (refreshStatus.kind !== 'failed') return null;
  return (
    <Banner
      icon={CloudOffIcon}
      title={t('exams.refreshFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => void refreshExams(context, academicYear) }}
    />
  );
}
