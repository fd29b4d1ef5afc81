import SearchXIcon from 'lucide-react-native/icons/search-x';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { useRestaurantsQuery } from '../../data/content/content-queries';
import { refreshRestaurants } from '../../jobs/content-refresh/refresh-collections';
import { FirstDownloadState } from '../../shared/first-download-state';
import { EmptyState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { ListSkeleton } from '../../ui/skeleton';

export function EmptyListState({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const restaurantsQuery = useRestaurantsQuery();

  return (
    <QueryState query={restaurantsQuery}>
      {({ items, fetchedAt }) => {
        if (fetchedAt === null) {
          return (
            <FirstDownloadState
              isCompact
              refreshKey="restaurants"
              skeleton={<ListSkeleton />}
              failureTitle={t('restaurants.downloadFailed')}
              failureHint={t('restaurants.downloadHint')}
              onRetry={() => void refreshRestaurants(context)}
            />
          );
        }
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
