import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RadioOffIcon from 'lucide-react-native/icons/radio-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { Banner } from '../../ui/banner';
import { useBusFormatters } from './bus-formatters';
import type { RealtimeStatus } from './realtime-status';

type RealtimeBannerProps = { status: RealtimeStatus; onRetry: () => void };

/** Renders nothing while the data is current. */
export function RealtimeBanner({ status, onRetry }: RealtimeBannerProps) {
  const { t, formatUpdateTime } = useBusFormatters();
  const { kind, updatedAt, hasDelays, now } = status;

  if (kind === 'outdated' && updatedAt !== null) {
    const message = t('bus.outdatedMessage', { time: formatUpdateTime(updatedAt, now) });
    return <Banner icon={RadioOffIcon} title={t('bus.outdated')} message={message} />;
  }
  if (kind !== 'offline' && kind !== 'failed') return null;
  return (
    <Banner
      icon={kind === 'offline' ? WifiOffIcon : CloudOffIcon}
      title={t(kind === 'offline' ? 'common.offline' : 'common.refreshFailed')}
      message={t(hasDelays ? 'bus.showingLastDelays' : 'bus.showingTimetable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
