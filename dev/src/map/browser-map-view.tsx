import {
  CAMERA_ANIMATION_MS,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapViewProps,
} from '@campus/mobile/src/platform/map/map-view';
import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { BrowserMarker } from './browser-marker';
import { loadMapLibre, MAPLIBRE_STYLESHEET_URL, type MapLibre } from './load-maplibre';

type BrowserMapViewProps = MapViewProps & {
  createStyle: (props: MapViewProps) => StyleSpecification | string;
};

/** The style is read once: give the component a new `key` to change it. */
export function BrowserMapView(props: BrowserMapViewProps) {
  const { camera, padding, markers, createStyle, onCameraChange, onLoadError } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [instance, setInstance] = useState<{ mapLibre: MapLibre; map: MapLibreMap } | null>(null);
  const [isBusy, setIsBusy] = useState(true);

  const reportCamera = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter();
    onCameraChange?.({ center: { lat, lng }, zoom: map.getZoom() });
  });
  const reportError = useEffectEvent(onLoadError);

  const createMap = useEffectEvent((mapLibre: MapLibre, container: HTMLElement) => {
    const map = new mapLibre.Map({
      container,
      style: createStyle(props),
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
    });
    map.touchZoomRotate.disableRotation();
    map.jumpTo({ ...camera, padding });
    map.on('movestart', () => setIsBusy(true));
    map.on('idle', () => setIsBusy(false));
    map.on('moveend', () => reportCamera(map));
    map.on('error', () => reportError());
    setInstance({ mapLibre, map });
    return map;
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const mapPromise = loadMapLibre().then((mapLibre) => createMap(mapLibre, container));
    return () => void mapPromise.then((map) => map.remove());
  }, []);

  const moveCamera = useEffectEvent(() => {
    instance?.map.easeTo({ ...camera, padding, duration: CAMERA_ANIMATION_MS });
  });
  useEffect(() => moveCamera(), [camera]);

  return (
    <div ref={containerRef} aria-busy={isBusy} data-map style={{ flex: 1, isolation: 'isolate' }}>
      <link rel="stylesheet" href={MAPLIBRE_STYLESHEET_URL} precedence="default" />
      {instance &&
        markers.map((marker) => <BrowserMarker key={marker.id} {...instance} marker={marker} />)}
    </div>
  );
}
