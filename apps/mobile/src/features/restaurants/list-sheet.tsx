import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import { EMPTY_FILTERS } from '@campus/domain/restaurants/restaurant-listings';
import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapStatus } from '../../data/map/use-map-status';
import { ListHeader } from './list-header';
import { LunchBanner } from './lunch-banner';
import { MapSheet } from './map-sheet';
import { RestaurantList } from './restaurant-list';
import { StatusBanner } from './status-banner';
import type { RestaurantSearch } from './use-restaurant-search';

const COLLAPSED_HEIGHT = 60;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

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
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(RESTING_INDEX);
  const [isExpanded, setIsExpanded] = useState(false);

  // The sheet omits `onChange` when a drag ends exactly on a snap point, as one to the top does.
  useAnimatedReaction(
    () => Math.round(animatedIndex.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setIsExpanded, index === EXPANDED_INDEX);
    },
  );

  useEffect(() => {
    const sheet = sheetRef.current;
    if (!isCovered || !sheet) return;
    const previousIndex = Math.round(animatedIndex.get());
    sheet.collapse();
    return () => sheet.snapToIndex(previousIndex);
  }, [isCovered, animatedIndex]);

  const toggle = {
    isExpanded,
    onPress: () => sheetRef.current?.snapToIndex(isExpanded ? RESTING_INDEX : EXPANDED_INDEX),
  };
  const snapProps = mapStatus.hasFailed
    ? { snapPoints: ['100%'], index: 0 }
    : { snapPoints: [COLLAPSED_HEIGHT, restingHeight, '100%'], index: RESTING_INDEX };

  return (
    <MapSheet
      key={String(mapStatus.hasFailed)}
      ref={sheetRef}
      animateOnMount={false}
      animatedIndex={animatedIndex}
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
