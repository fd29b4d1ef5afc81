import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createThemedStyles, useTheme, type Tint } from './theme';
import { FLOATING_SHADOW, RADII } from './tokens';

// Every marker has a frame of this size, which is also its touch target.
const FRAME_SIZE = 48;
const PIN_SIZE = 34;

type MapPinProps = { icon: IconComponent; tint: Tint; isSelected?: boolean; isMuted?: boolean };

export function MapPin({ icon, tint, isSelected = false, isMuted = false }: MapPinProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const solidIconColor = tint === 'accent' ? 'onAccent' : 'white';

  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.pin,
          isSelected && styles.selected,
          isMuted ? styles.muted : { backgroundColor: tints[tint].base },
        ]}
      >
        <Icon
          icon={icon}
          size={isSelected ? 22 : 16}
          color={isMuted ? 'textSecondary' : solidIconColor}
          strokeWidth={2.3}
        />
      </View>
    </View>
  );
}

export function MapClusterPin({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={[styles.pin, styles.cluster]}>
        <Text variant="label" weight="heavy" color="onAccent" maxScale={1}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function MapPositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.halo} />
      <View style={[styles.pin, styles.dot]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, alignItems: 'center', justifyContent: 'center' },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.white,
    borderRadius: RADII.capsule,
    boxShadow: FLOATING_SHADOW,
  },
  selected: { width: FRAME_SIZE, height: FRAME_SIZE, borderWidth: 3 },
  muted: { borderWidth: 1.5, borderColor: colors.controlBorder, backgroundColor: colors.surface },
  cluster: { backgroundColor: colors.accent },
  dot: { width: 18, height: 18, backgroundColor: tints.sky.base },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.capsule,
    backgroundColor: tints.sky.base,
    opacity: 0.22,
  },
}));
