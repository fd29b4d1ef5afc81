import type { MapMarker } from '@campus/mobile/src/platform/map/map-view';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import type { MapLibre } from './load-maplibre';

type BrowserMarkerProps = { mapLibre: MapLibre; map: MapLibreMap; marker: MapMarker };

export function BrowserMarker({ mapLibre, map, marker }: BrowserMarkerProps) {
  const { coordinates, element, accessibilityLabel, zIndex, onPress } = marker;
  const { lat, lng } = coordinates;
  const [container] = useState(() => document.createElement('div'));

  useEffect(() => {
    container.style.setProperty('z-index', String(zIndex));
    const mapMarker = new mapLibre.Marker({ element: container }).setLngLat([lng, lat]).addTo(map);
    return () => void mapMarker.remove();
  }, [mapLibre, map, container, lat, lng, zIndex]);

  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
        {element}
      </Pressable>
    ) : (
      <View role="img" aria-label={accessibilityLabel}>
        {element}
      </View>
    ),
    container,
  );
}
