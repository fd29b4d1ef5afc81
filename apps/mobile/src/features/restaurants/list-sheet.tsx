import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import { EMPTY_FILTERS } from '@campus/domain/restaurants/restaurant-listings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { MapStatus } from '../../data/map/use-map-status';
import { ListHeader } from './list-header';
import { LunchBanner } from './lunch-banner';
import { MapSheet } from './map-sheet';
import { RestaurantList } from './restaurant-list';
import { StatusBanner } from './status-banner';
import type { RestaurantSearch } from './use-restaurant-search';

const COLLAPSED_HEIGHT = 60;
const SNAP_INDEXES = { collapsed: 0, resting: 1, expanded: 2 };

type ListSheetProps = {
  search: RestaurantSearch;
  mapStatus: MapStatus;
  topInset: number;
  restingHeight: number;
  animatedPosition: SharedValue<number>;
  /** The list stays mounted behind the restaurant card, so it keeps its scroll offset. */
  isCovered: boolean;
  onSelect: (restaurant: Restaurant) => void;
};

export function ListSheet({
  search,
  mapStatus,
  restingHeight,
  isCovered,
  onSelect,
  ...sheetProps
}: ListSheetProps) {
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEXES.resting);
  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  const toggle = {
    isExpanded,
    onPress: () => setSnapIndex(isExpanded ? SNAP_INDEXES.resting : SNAP_INDEXES.expanded),
  };

  const snapProps = mapStatus.hasFailed
    ? { snapPoints: ['100%'], index: 0 }
    : {
        snapPoints: [COLLAPSED_HEIGHT, restingHeight, '100%'],
        index: isCovered ? SNAP_INDEXES.collapsed : snapIndex,
        onChange: isCovered ? undefined : setSnapIndex,
      };

  return (
    <MapSheet
      key={String(mapStatus.hasFailed)}
      animateOnMount={false}
      {...sheetProps}
      {...snapProps}
    >
      <View
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        <ListHeader search={search} toggle={mapStatus.hasFailed ? null : toggle} />
        <RestaurantList
          listings={search.listings}
          banners={
            <>
              <StatusBanner mapStatus={mapStatus} />
              {search.lunchBreak && <LunchBanner lunchBreak={search.lunchBreak} />}
            </>
          }
          onSelect={onSelect}
          onClearFilters={() => search.setFilters(EMPTY_FILTERS)}
        />
      </View>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
