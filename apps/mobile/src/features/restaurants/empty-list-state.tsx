import SearchXIcon from 'lucide-react-native/icons/search-x';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { useRestaurantsQuery } from '../../data/content/content-queries';
import { useRefreshStatus } from '../../data/content/use-refresh-status';
import { useIsOnline } from '../../data/device-hooks';
import { refreshRestaurants } from '../../jobs/content-refresh/refresh-collections';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { ListSkeleton } from '../../ui/skeleton';

export function EmptyListState({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation();
  const restaurantsQuery = useRestaurantsQuery();

  return (
    <QueryState query={restaurantsQuery}>
      {({ items, fetchedAt }) => {
        if (fetchedAt === null) return <FirstDownloadState />;
        if (items.length === 0) {
          return (
            <EmptyState
              isCompact
              icon={UtensilsIcon}
              title={t('restaurants.empty')}
              hint={t('restaurants.emptyHint')}
            />
          );
        }
        return (
          <EmptyState
            isCompact
            icon={SearchXIcon}
            title={t('restaurants.noMatch')}
            hint={t('restaurants.noMatchHint')}
            action={{ label: t('restaurants.filters.clear'), onPress: onClearFilters }}
          />
        );
      }}
    </QueryState>
  );
}

function FirstDownloadState() {
  const { t } = useTranslation();
  const context = useAppContext();
  const isOnline = useIsOnline();
  const refreshStatus = useRefreshStatus('restaurants');
  if (isOnline && refreshStatus.kind !== 'failed') return <ListSkeleton />;

  return (
    <EmptyState
      isCompact
      icon={WifiOffIcon}
      tint="warning"
      title={t('restaurants.downloadFailed')}
      hint={t('restaurants.downloadHint')}
      action={{ label: t('common.retry'), onPress: () => void refreshRestaurants(context) }}
    />
  );
}
