import type { Building } from '@campus/domain/buildings/building';
import { createMapStyleUrl, type MapViewProps } from '@campus/mobile/src/platform/map/map-view';
import { useEffect, useEffectEvent, type ComponentType } from 'react';

import { BrowserMapView } from './browser-map-view';
import { createSchematicStyle } from './schematic-style';

export type MapScenario = { isFailing?: boolean };

type PreviewMapOptions = {
  /** The origin of a server that has a tile archive, or null to draw the schematic campus. */
  tileServerUrl: string | null;
  buildings: readonly Building[];
  scenario?: MapScenario;
};

function FailingMapView({ onLoadError }: MapViewProps) {
  const reportError = useEffectEvent(onLoadError);
  useEffect(() => reportError(), []);
  return null;
}

export function createPreviewMapView({
  tileServerUrl,
  buildings,
  scenario,
}: PreviewMapOptions): ComponentType<MapViewProps> {
  if (scenario?.isFailing) return FailingMapView;

  const createStyle = (props: MapViewProps) =>
    tileServerUrl
      ? createMapStyleUrl(tileServerUrl, props)
      : createSchematicStyle(buildings, props);

  return function PreviewMapView(props: MapViewProps) {
    const styleKey = `${props.colorScheme}:${props.language}`;
    return <BrowserMapView key={styleKey} {...props} createStyle={createStyle} />;
  };
}
