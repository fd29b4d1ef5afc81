import { toLocalDate, type Instant } from '@campus/domain/time';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../data/device-hooks';
import { useFormatters } from '../i18n/i18n-provider';
import { Banner } from '../ui/banner';

type RefreshBannerProps = { fetchedAt: Instant; onRetry: () => void };

/** Dates the cached content that is shown while offline or after a failed refresh. */
export function RefreshBanner({ fetchedAt, onRetry }: RefreshBannerProps) {
  const { t, formatMonthDay } = useFormatters();
  const isOnline = useIsOnline();
  const message = t('common.savedCopy', { date: formatMonthDay(toLocalDate(fetchedAt)) });

  if (!isOnline) return <Banner icon={WifiOffIcon} title={t('common.offline')} message={message} />;
  return (
    <Banner
      icon={CloudOffIcon}
      title={t('common.refreshFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
