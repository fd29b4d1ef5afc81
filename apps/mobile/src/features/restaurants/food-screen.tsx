import { CAMPUS_CENTER } from '@campus/domain/campus';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapStatus } from '../../data/map/use-map-status';
import type { MapCamera } from '../../platform/map/map-view';
import { useTextScale } from '../../ui/text-scale';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { FilterBar } from './filter-bar';
import { ListSheet } from './list-sheet';
import { MapControls } from './map-controls';
import { MapSheet } from './map-sheet';
import { RestaurantCard } from './restaurant-card';
import { RestaurantMap } from './restaurant-map';
import { useRestaurantSearch } from './use-restaurant-search';

const INITIAL_CAMERA: MapCamera = { center: CAMPUS_CENTER, zoom: 15 };
const DETAIL_ZOOM = 16;
const RESTING_HEIGHT_RATIO = 0.39;
const FILTER_BAR_HEIGHT = 48;
const FILTER_BAR_HEIGHT_PER_TEXT_SCALE = 12;

export function FoodScreen() {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const search = useRestaurantSearch();
  const mapStatus = useMapStatus();
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedListing = selectedId === null ? null : search.findListing(selectedId);
  const isCardOpen = selectedListing !== null;

  const { height: windowHeight } = useWindowDimensions();
  const filterBarTop = useSafeAreaInsets().top + SPACING.sm;
  const filterBarHeight =
    FILTER_BAR_HEIGHT + FILTER_BAR_HEIGHT_PER_TEXT_SCALE * (useTextScale() - 1);
  const topInset = filterBarTop + filterBarHeight;
  const restingHeight = Math.round(windowHeight * RESTING_HEIGHT_RATIO);

  const listTop = useSharedValue(windowHeight);
  const cardTop = useSharedValue(windowHeight);
  const sheetTop = useDerivedValue(() =>
    isCardOpen ? Math.min(listTop.get(), cardTop.get()) : listTop.get(),
  );

  function selectRestaurant({ id, lat, lng }: Restaurant, zoom = DETAIL_ZOOM): void {
    setSelectedId(id);
    setCamera({ center: { lat, lng }, zoom });
  }

  return (
    <View style={styles.screen}>
      {!mapStatus.hasFailed && (
        <>
          <RestaurantMap
            camera={camera}
            padding={{ top: topInset, bottom: restingHeight }}
            listings={search.listings}
            selectedListing={selectedListing}
            position={search.position}
            onSelect={selectRestaurant}
            onMoveCamera={setCamera}
            onLoadError={mapStatus.reportFailure}
          />
          {/* Keeps the status bar legible over the map's labels. */}
          <LinearGradient
            colors={[`${background}E6`, `${background}00`]}
            style={[styles.statusBarScrim, { height: topInset }]}
          />
          <MapControls
            sheetTop={sheetTop}
            minTop={topInset + SPACING.lg}
            onLocate={(center) => setCamera({ center, zoom: DETAIL_ZOOM })}
          />
        </>
      )}
      <View style={[styles.filterBar, { top: filterBarTop }]}>
        <FilterBar
          filters={search.filters}
          resultCount={search.listings.length}
          onChange={(filters) => {
            search.setFilters(filters);
            setSelectedId(null);
          }}
        />
      </View>
      <ListSheet
        search={search}
        mapStatus={mapStatus}
        topInset={topInset}
        restingHeight={restingHeight}
        animatedPosition={listTop}
        isCovered={isCardOpen}
        onSelect={selectRestaurant}
      />
      {selectedListing && (
        <MapSheet
          enablePanDownToClose
          topInset={topInset}
          snapPoints={mapStatus.hasFailed ? ['100%'] : [restingHeight, '100%']}
          animatedPosition={cardTop}
          onClose={() => setSelectedId(null)}
        >
          <RestaurantCard listing={selectedListing} onClose={() => setSelectedId(null)} />
        </MapSheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  filterBar: { position: 'absolute', left: 0, right: 0, paddingHorizontal: SCREEN_MARGIN },
}));
