import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { useTheme, type Tint } from './theme';
import { MIN_TOUCH_SIZE, RADII } from './tokens';

type CheckboxMarkProps = { isChecked: boolean; shape?: 'square' | 'circle'; tint?: Tint };

/** The drawing alone, for a row that is itself the checkbox. */
export function CheckboxMark({ isChecked, shape = 'square', tint }: CheckboxMarkProps) {
  const { tints } = useTheme();
  const color = tints[tint ?? (isChecked ? 'accent' : 'neutral')].base;

  return (
    <View
      style={[
        styles.mark,
        shape === 'circle' && styles.circle,
        { borderColor: color },
        isChecked && { backgroundColor: color },
      ]}
    >
      {isChecked && <Icon icon={CheckIcon} size={16} color="surface" strokeWidth={3} />}
    </View>
  );
}

type CheckboxProps = CheckboxMarkProps & { label: string; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, onChange, ...markProps }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={markProps.isChecked}
      onPress={() => onChange(!markProps.isChecked)}
      style={styles.target}
    >
      <CheckboxMark {...markProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
  circle: { borderRadius: RADII.capsule },
});
