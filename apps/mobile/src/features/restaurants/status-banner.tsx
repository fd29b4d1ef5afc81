import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { useRestaurantsQuery } from '../../data/content/content-queries';
import { useRefreshStatus } from '../../data/content/use-refresh-status';
import { useIsOnline } from '../../data/device-hooks';
import type { MapStatus } from '../../data/map/use-map-status';
import { refreshRestaurants } from '../../jobs/content-refresh/refresh-collections';
import { RefreshBanner } from '../../shared/refresh-banner';
import { Banner } from '../../ui/banner';

/** Shows at most one problem. Without a downloaded list, the list's own state explains it. */
export function StatusBanner({ mapStatus }: { mapStatus: MapStatus }) {
  const context = useAppContext();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshStatus = useRefreshStatus('restaurants');
  const fetchedAt = useRestaurantsQuery().data?.fetchedAt ?? null;

  function retryLoading() {
    mapStatus.retry();
    void refreshRestaurants(context);
  }

  if (fetchedAt === null) return null;
  if (!isOnline || refreshStatus.kind === 'failed') {
    return <RefreshBanner fetchedAt={fetchedAt} onRetry={retryLoading} />;
  }
  if (!mapStatus.hasFailed) return null;
  return (
    <Banner
      icon={MapPinOffIcon}
      title={t('restaurants.mapFailed')}
      message={t('restaurants.mapFailedHint')}
      action={{ label: t('common.retry'), onPress: retryLoading }}
    />
  );
}
