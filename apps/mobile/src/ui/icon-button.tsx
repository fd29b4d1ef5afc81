import { StyleSheet } from 'react-native';

import { BUTTON_COLORS, type ButtonVariant } from './button';
import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { useTheme, type ColorName } from './theme';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII } from './tokens';

type IconButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  isDisabled?: boolean;
  isFloating?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled = false,
  isFloating = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];

  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isFloating && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color ?? foreground} strokeWidth={2.2} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  disabled: { opacity: 0.4 },
});
