import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../src/platform/map/map-view';

/** Renders every marker, and completes each camera movement immediately. */
export function FakeMapView({ camera, markers, onCameraChange }: MapViewProps) {
  const reportCamera = useEffectEvent(() => onCameraChange?.(camera));
  useEffect(() => reportCamera(), [camera]);

  return (
    <View testID="map">
      {markers.map(({ id, element, accessibilityLabel, onPress }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          onPress={onPress}
        >
          {element}
        </Pressable>
      ))}
    </View>
  );
}

/** A map whose style cannot be loaded. */
export function FailingMapView({ onLoadError }: MapViewProps) {
  const reportError = useEffectEvent(onLoadError);
  useEffect(() => reportError(), []);

  return null;
}
