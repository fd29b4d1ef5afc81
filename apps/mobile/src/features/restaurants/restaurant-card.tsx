import { selectText } from '@campus/domain/language';
import type { RestaurantListing } from '@campus/domain/restaurants/restaurant-listings';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import RouteIcon from 'lucide-react-native/icons/route';
import XIcon from 'lucide-react-native/icons/x';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../data/app-context-hooks';
import { useNow } from '../../data/device-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { CUISINE_STYLES } from './cuisine-styles';
import { formatCategory, formatStatus, STATUS_COLORS } from './restaurant-formatters';
import { WeeklyHours } from './weekly-hours';

type RestaurantCardProps = { listing: RestaurantListing; onClose: () => void };

export function RestaurantCard({ listing, onClose }: RestaurantCardProps) {
  const { restaurant, status, travelMinutes, mealMinutes } = listing;
  const { device } = useServices();
  const formatters = useFormatters();
  const { t, language, joinParts } = formatters;
  const { travelMode } = useSettings();
  const now = useNow();
  const isLargeText = useIsLargeText();

  useFocusEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  });

  const note = selectText(language, restaurant.note, restaurant.noteEn);
  const travelText =
    travelMinutes !== null && t(`restaurants.travel.${travelMode}`, { minutes: travelMinutes });

  return (
    <BottomSheetScrollView contentContainerStyle={styles.content}>
      <View style={styles.header}>
        {!isLargeText && <IconTile {...CUISINE_STYLES[restaurant.cuisine]} size={48} />}
        <View style={styles.titles}>
          <Text role="heading" variant="sheetTitle">
            {selectText(language, restaurant.name, restaurant.nameEn)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinParts([formatCategory(formatters, restaurant), travelText])}
          </Text>
        </View>
        <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
      </View>
      <View style={styles.summary}>
        <View style={styles.status}>
          <Text variant="headerTitle" color={STATUS_COLORS[status.kind]} style={styles.statusText}>
            {formatStatus(formatters, status, now)}
          </Text>
          {mealMinutes !== null && (
            <Badge
              tint="accent"
              label={t('restaurants.lunch.mealMinutes', { minutes: mealMinutes })}
            />
          )}
        </View>
        {note !== '' && <Text color="textSecondary">{note}</Text>}
      </View>
      <Button
        size="medium"
        icon={RouteIcon}
        label={t('restaurants.directions')}
        onPress={() => void device.openDirections({ lat: restaurant.lat, lng: restaurant.lng })}
      />
      {restaurant.hours && <WeeklyHours hours={restaurant.hours} />}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  titles: { flex: 1, gap: 1 },
  summary: { gap: 2, paddingHorizontal: SPACING.xs },
  statusText: { flexShrink: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
