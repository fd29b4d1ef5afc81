import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';
import type { RestaurantSearch } from './use-restaurant-search';

type ListHeaderProps = {
  search: RestaurantSearch;
  /** Null when the sheet has only one height. */
  toggle: { isExpanded: boolean; onPress: () => void } | null;
};

function getTitleKey({ filters, lunchBreak }: RestaurantSearch) {
  if (lunchBreak?.kind === 'available') return 'restaurants.lunchCount';
  return filters.isOpenNow ? 'restaurants.openCount' : 'restaurants.count';
}

export function ListHeader({ search, toggle }: ListHeaderProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [firstListing] = search.listings;
  const isSortedByDistance = firstListing !== undefined && firstListing.travelMinutes !== null;

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        aria-live="polite"
        variant="sheetTitle"
        size={19}
        maxScale={1.3}
        style={styles.title}
      >
        {search.hasRestaurants
          ? t(getTitleKey(search), { count: search.listings.length })
          : t('restaurants.title')}
      </Text>
      {isSortedByDistance && !isNarrow && (
        <Text variant="secondary" color="textSecondary">
          {t('restaurants.nearestFirst')}
        </Text>
      )}
      {toggle && (
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={toggle.isExpanded ? ChevronDownIcon : ChevronUpIcon}
          label={t(toggle.isExpanded ? 'restaurants.collapseList' : 'restaurants.expandList')}
          onPress={toggle.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 2,
    paddingLeft: SCREEN_MARGIN + SPACING.xs,
    paddingRight: SCREEN_MARGIN,
  },
  title: { flex: 1 },
});
