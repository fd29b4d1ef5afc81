import { toLocalDate } from '@campus/domain/time';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { useAppContext } from '../../data/app-context-hooks';
import { useRestaurantsQuery } from '../../data/content/content-queries';
import { useRefreshStatus } from '../../data/content/use-refresh-status';
import { useIsOnline } from '../../data/device-hooks';
import type { MapStatus } from '../../data/map/use-map-status';
import { useFormatters } from '../../i18n/i18n-provider';
import { refreshRestaurants } from '../../jobs/content-refresh/refresh-collections';
import { Banner } from '../../ui/banner';

/** Shows at most one problem. Without a downloaded list, the list's own state explains it. */
export function StatusBanner({ mapStatus }: { mapStatus: MapStatus }) {
  const context = useAppContext();
  const { t, formatMonthDay } = useFormatters();
  const isOnline = useIsOnline();
  const refreshStatus = useRefreshStatus('restaurants');
  const fetchedAt = useRestaurantsQuery().data?.fetchedAt ?? null;
  if (fetchedAt === null) return null;

  const dataDate = t('restaurants.dataFrom', { date: formatMonthDay(toLocalDate(fetchedAt)) });
  const retryAction = {
    label: t('common.retry'),
    onPress: () => {
      mapStatus.retry();
      void refreshRestaurants(context);
    },
  };

  if (!isOnline) {
    return <Banner icon={WifiOffIcon} title={t('restaurants.offline')} message={dataDate} />;
  }
  if (refreshStatus.kind === 'failed') {
    return (
      <Banner
        icon={CloudOffIcon}
        title={t('restaurants.refreshFailed')}
        message={dataDate}
        action={retryAction}
      />
    );
  }
  if (mapStatus.hasFailed) {
    return (
      <Banner
        icon={MapPinOffIcon}
        title={t('restaurants.mapFailed')}
        message={t('restaurants.mapFailedHint')}
        action={retryAction}
      />
    );
  }
  return null;
}
