import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type PressableProps = Omit<NativePressableProps, 'style'> & {
  /** `scale` suits a button or card; `dim` suits a full-width row. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
};

export function Pressable({ feedback = 'scale', style, ...pressableProps }: PressableProps) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = feedback === 'scale' && !isMotionReduced ? styles.scaled : styles.dimmed;

  return (
    <NativePressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.55 },
});
