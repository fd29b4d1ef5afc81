import type { Coordinates } from '@campus/domain/geography';
import { useMutation } from '@tanstack/react-query';
import LocateOffIcon from 'lucide-react-native/icons/locate-off';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../data/app-context-hooks';
import { usePosition, type CampusPosition } from '../../data/map/position';
import { IconButton } from '../../ui/icon-button';
import { MapAttribution } from '../../ui/map-attribution';
import { showToast } from '../../ui/toast';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/tokens';

const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + SPACING.md;

type MapControlsProps = {
  /** The distance from the top of the screen to the top of the frontmost sheet. */
  sheetTop: Readonly<SharedValue<number>>;
  /** The controls stop at this distance from the top, and an expanding sheet covers them. */
  minTop: number;
  onLocate: (position: Coordinates) => void;
};

/** The attribution and the locate button, which follow the top edge of the sheet. */
export function MapControls({ sheetTop, minTop, onLocate }: MapControlsProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { requestPosition } = usePosition();
  const locateMutation = useMutation({ mutationFn: requestPosition, onSuccess: reportPosition });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(minTop, sheetTop.get() - CONTROLS_HEIGHT) }],
  }));

  function reportPosition(result: CampusPosition): void {
    switch (result.kind) {
      case 'found':
        return onLocate(result.coordinates);
      case 'permission_denied':
        return showToast({
          icon: LocateOffIcon,
          message: t('restaurants.location.denied'),
          action: { label: t('common.openSettings'), onPress: device.openSystemSettings },
        });
      case 'unavailable':
        return showToast({ icon: LocateOffIcon, message: t('restaurants.location.unavailable') });
      case 'far_from_campus':
        return showToast({ icon: LocateOffIcon, message: t('restaurants.location.farFromCampus') });
    }
  }

  return (
    <Animated.View style={[styles.controls, positionStyle]}>
      <MapAttribution onOpenUrl={device.openInAppBrowser} />
      <IconButton
        icon={NavigationIcon}
        label={t('restaurants.location.locate')}
        color="accent"
        isFloating
        isDisabled={locateMutation.isPending}
        onPress={() => locateMutation.mutate()}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 0,
    left: SPACING.md,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
