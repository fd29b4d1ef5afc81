import { Camera, Map, Marker, type CameraRef } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  CAMERA_ANIMATION_MS,
  createMapStyleUrl,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapMarker,
  type MapViewProps,
} from './map-view';

export function createPhoneMapView(apiUrl: string): ComponentType<MapViewProps> {
  return function MapView(props: MapViewProps) {
    return <PhoneMapView {...props} styleUrl={createMapStyleUrl(apiUrl, props)} />;
  };
}

function PhoneMapView({
  styleUrl,
  camera,
  padding,
  markers,
  onCameraChange,
  onLoadError,
}: MapViewProps & { styleUrl: string }) {
  const cameraRef = useRef<CameraRef>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();
  const center: [number, number] = [camera.center.lng, camera.center.lat];
  const viewState = { center, zoom: camera.zoom, padding };

  const moveCamera = useEffectEvent(() => {
    const duration = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
    cameraRef.current?.easeTo({ ...viewState, duration });
  });
  // The native camera discards commands until it is attached to a loaded map.
  useEffect(() => {
    if (isStyleLoaded) moveCamera();
  }, [camera, isStyleLoaded]);

  return (
    <Map
      mapStyle={styleUrl}
      // A SurfaceView does not follow screen transitions on Android.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onDidFailLoadingMap={() => onLoadError()}
      onRegionDidChange={({ nativeEvent }) => {
        const [lng, lat] = nativeEvent.center;
        onCameraChange?.({ center: { lat, lng }, zoom: nativeEvent.zoom });
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={viewState}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
      />
      {markers.map((marker) => (
        <PhoneMarker key={marker.id} {...marker} />
      ))}
    </Map>
  );
}

function PhoneMarker({ id, coordinates, element, accessibilityLabel, zIndex, onPress }: MapMarker) {
  return (
    <Marker
      id={id}
      lngLat={[coordinates.lng, coordinates.lat]}
      style={{ zIndex }}
      onPress={() => onPress?.()}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={() => onPress?.()}
      >
        {element}
      </View>
    </Marker>
  );
}
