import { View } from 'react-native';

import { Pressable } from './pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';
import { useUiServices } from './ui-context';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { playHaptic } = useUiServices();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxScale={options.length > 3 ? 1.15 : 1.5}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile - 3,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
