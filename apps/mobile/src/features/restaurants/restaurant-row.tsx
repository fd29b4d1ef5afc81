import { selectText } from '@campus/domain/language';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import type { RestaurantListing } from '@campus/domain/restaurants/restaurant-listings';
import BikeIcon from 'lucide-react-native/icons/bike';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../data/device-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/tokens';
import { CUISINE_STYLES } from './cuisine-styles';
import { formatCategory, formatStatus, STATUS_COLORS } from './restaurant-formatters';

const TRAVEL_ICONS = { walk: FootprintsIcon, bicycle: BikeIcon };

type RestaurantRowProps = { listing: RestaurantListing; onPress: (restaurant: Restaurant) => void };

export function RestaurantRow({ listing, onPress }: RestaurantRowProps) {
  const { restaurant, status, travelMinutes, mealMinutes } = listing;
  const formatters = useFormatters();
  const { t, language } = formatters;
  const { travelMode } = useSettings();
  const now = useNow();
  const isLargeText = useIsLargeText();

  const name = selectText(language, restaurant.name, restaurant.nameEn);
  const category = formatCategory(formatters, restaurant);
  const highlight =
    mealMinutes === null
      ? formatStatus(formatters, status, now)
      : t('restaurants.lunch.mealMinutes', { minutes: mealMinutes });
  const highlightColor = mealMinutes === null ? STATUS_COLORS[status.kind] : 'success';

  return (
    <ListRow
      title={name}
      isTitleBold
      leading={!isLargeText && <IconTile {...CUISINE_STYLES[restaurant.cuisine]} />}
      trailing={
        travelMinutes === null ? undefined : (
          <View
            role="img"
            aria-label={t(`restaurants.travel.${travelMode}`, { minutes: travelMinutes })}
            style={styles.travel}
          >
            <Icon icon={TRAVEL_ICONS[travelMode]} size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary" isTabular maxScale={1.4}>
              {t('restaurants.minutes', { minutes: travelMinutes })}
            </Text>
          </View>
        )
      }
      onPress={() => onPress(restaurant)}
    >
      <View style={styles.details}>
        <Text variant="secondary" weight="bold" color={highlightColor} style={styles.detail}>
          {highlight}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.detail}>
          {category}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  detail: { flexShrink: 1 },
  travel: { alignItems: 'center', gap: 2 },
});
