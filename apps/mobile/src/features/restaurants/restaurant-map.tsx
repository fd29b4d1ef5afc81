import type { Coordinates } from '@campus/domain/geography';
import { selectText } from '@campus/domain/language';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import type { RestaurantListing } from '@campus/domain/restaurants/restaurant-listings';
import { useState } from 'react';

import { useServices } from '../../data/app-context-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import type { MapCamera, MapMarker, MapViewProps } from '../../platform/map/map-view';
import { MapClusterPin, MapPin, MapPositionDot } from '../../ui/map-pin';
import { useTheme } from '../../ui/theme';
import { createClusterIndex, listMapItems, type MapItem } from './cluster-listings';
import { CUISINE_STYLES } from './cuisine-styles';

const Z_INDEXES = { position: 1, pin: 2, selectedPin: 3 };

type RestaurantMapProps = Pick<MapViewProps, 'camera' | 'padding' | 'onLoadError'> & {
  listings: RestaurantListing[];
  selectedListing: RestaurantListing | null;
  position: Coordinates | null;
  onSelect: (restaurant: Restaurant, currentZoom: number) => void;
  onMoveCamera: (camera: MapCamera) => void;
};

export function RestaurantMap({
  listings,
  selectedListing,
  position,
  onSelect,
  onMoveCamera,
  ...mapProps
}: RestaurantMapProps) {
  const { MapView } = useServices();
  const { colorScheme } = useTheme();
  const { t, language } = useFormatters();
  const [visibleCamera, setVisibleCamera] = useState(mapProps.camera);

  // The selected restaurant always has its own pin, so it is left out of the clusters.
  const selectedId = selectedListing?.restaurant.id;
  const index = createClusterIndex(
    listings.filter(({ restaurant }) => restaurant.id !== selectedId),
  );

  function createPinMarker({ restaurant, status }: RestaurantListing): MapMarker {
    const isSelected = restaurant.id === selectedId;
    const name = selectText(language, restaurant.name, restaurant.nameEn);
    return {
      id: `restaurant:${restaurant.id}`,
      coordinates: restaurant,
      element: (
        <MapPin
          {...CUISINE_STYLES[restaurant.cuisine]}
          isSelected={isSelected}
          isMuted={!isSelected && status.kind === 'closed'}
        />
      ),
      accessibilityLabel: t('restaurants.pinLabel', { name }),
      zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
      onPress: () => onSelect(restaurant, visibleCamera.zoom),
    };
  }

  function createMarker(item: MapItem): MapMarker {
    if (item.kind === 'restaurant') return createPinMarker(item.listing);
    return {
      id: item.id,
      coordinates: item.coordinates,
      element: <MapClusterPin count={item.count} />,
      accessibilityLabel: t('restaurants.clusterLabel', { count: item.count }),
      zIndex: Z_INDEXES.pin,
      onPress: () => onMoveCamera({ center: item.coordinates, zoom: item.expansionZoom }),
    };
  }

  function createPositionMarker(coordinates: Coordinates): MapMarker {
    return {
      id: 'position',
      coordinates,
      element: <MapPositionDot />,
      accessibilityLabel: t('restaurants.location.position'),
      zIndex: Z_INDEXES.position,
    };
  }

  const markers = [
    ...(position ? [createPositionMarker(position)] : []),
    ...listMapItems(index, visibleCamera).map(createMarker),
    ...(selectedListing ? [createPinMarker(selectedListing)] : []),
  ];

  return (
    <MapView
      {...mapProps}
      colorScheme={colorScheme}
      language={language}
      markers={markers}
      onCameraChange={setVisibleCamera}
    />
  );
}
