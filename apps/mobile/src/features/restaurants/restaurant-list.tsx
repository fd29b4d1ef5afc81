import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import type { RestaurantListing } from '@campus/domain/restaurants/restaurant-listings';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '../../ui/list-group';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { EmptyListState } from './empty-list-state';
import { RestaurantRow } from './restaurant-row';

type RestaurantListProps = {
  listings: RestaurantListing[];
  banners: ReactNode;
  onSelect: (restaurant: Restaurant) => void;
  onClearFilters: () => void;
};

export function RestaurantList({
  listings,
  banners,
  onSelect,
  onClearFilters,
}: RestaurantListProps) {
  return (
    <BottomSheetFlatList
      data={listings}
      keyExtractor={({ restaurant }) => restaurant.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.banners}>
          {banners}
          {/* Turns the gap into a margin below the last banner, and into nothing without one. */}
          <View />
        </View>
      }
      ListEmptyComponent={<EmptyListState onClearFilters={onClearFilters} />}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === listings.length - 1}>
          <RestaurantRow listing={item} onPress={onSelect} />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  banners: { gap: SPACING.sm },
});
