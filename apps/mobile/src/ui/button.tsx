import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Colors } from './tokens';

type ButtonColors = { background: keyof Colors | null; foreground: keyof Colors };

export const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentBackground', foreground: 'accent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  success: { background: 'successBackground', foreground: 'success' },
  danger: { background: 'danger', foreground: 'surface' },
  dangerSurface: { background: 'surface', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

const DISABLED_COLORS: ButtonColors = { background: 'surfaceMuted', foreground: 'textSecondary' };

const SIZES = {
  large: { minHeight: 52, paddingHorizontal: 20, fontSize: 16, iconSize: 20 },
  medium: { minHeight: 44, paddingHorizontal: 18, fontSize: 15, iconSize: 18 },
  small: { minHeight: 36, paddingHorizontal: 14, fontSize: 14, iconSize: 16 },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { minHeight, paddingHorizontal, fontSize, iconSize } = SIZES[size];
  const { background, foreground } = isDisabled ? DISABLED_COLORS : BUTTON_COLORS[variant];

  return (
    <Pressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - minHeight) / 2)}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight },
        variant !== 'plain' &&
          background && { paddingHorizontal, backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && !isLoading && <Icon icon={icon} size={iconSize} color={foreground} />}
      <Text
        variant="rowTitle"
        size={fontSize}
        color={foreground}
        align="center"
        maxScale={size === 'large' ? undefined : 1.5}
        style={[styles.label, isLoading && styles.hidden]}
      >
        {label}
      </Text>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
