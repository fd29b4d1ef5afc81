import type { Building } from '@campus/domain/buildings/building';
import type { StopGroup } from '@campus/domain/bus/stop-groups';
import { selectText } from '@campus/domain/language';
import BusIcon from 'lucide-react-native/icons/bus';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import SchoolIcon from 'lucide-react-native/icons/school';
import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../data/app-context-hooks';
import { useMapStatus } from '../../data/map/use-map-status';
import { useFormatters } from '../../i18n/i18n-provider';
import type { MapMarker } from '../../platform/map/map-view';
import { Banner } from '../../ui/banner';
import { MapAttribution } from '../../ui/map-attribution';
import { MapPin } from '../../ui/map-pin';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

// Just above the zoom at which building names appear, to keep the nearest stop in view.
const BUILDING_ZOOM = 15.1;
const NO_PADDING = { top: 0, bottom: 0 };

type RoomMapProps = { building: Building; stop: StopGroup | null };

/** Centers on the first `building` that it receives: give it a new `key` for another. */
export function RoomMap({ building, stop }: RoomMapProps) {
  const styles = useStyles();
  const { MapView, device } = useServices();
  const { colorScheme } = useTheme();
  const { t, language } = useFormatters();
  const mapStatus = useMapStatus();
  const [camera] = useState({
    center: { lat: building.lat, lng: building.lng },
    zoom: BUILDING_ZOOM,
  });

  if (mapStatus.hasFailed) {
    const retryAction = { label: t('common.retry'), onPress: mapStatus.retry };
    return <Banner icon={MapPinOffIcon} title={t('rooms.mapFailed')} action={retryAction} />;
  }

  const buildingMarker: MapMarker = {
    id: 'building',
    coordinates: building,
    element: <MapPin icon={SchoolIcon} tint="accent" isSelected />,
    accessibilityLabel: selectText(language, building.name, building.nameEn),
    zIndex: 2,
  };
  const stopMarker: MapMarker | null = stop && {
    id: 'stop',
    coordinates: stop,
    element: <MapPin icon={BusIcon} tint="teal" />,
    accessibilityLabel: selectText(language, stop.name, stop.nameEn),
    zIndex: 1,
  };

  return (
    <View style={styles.frame}>
      <MapView
        colorScheme={colorScheme}
        language={language}
        camera={camera}
        padding={NO_PADDING}
        markers={stopMarker ? [stopMarker, buildingMarker] : [buildingMarker]}
        onLoadError={mapStatus.reportFailure}
      />
      <View style={styles.attribution}>
        <MapAttribution onOpenUrl={device.openInAppBrowser} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    minHeight: 160,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  attribution: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
}));
