import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type PressableProps = Omit<NativePressableProps, 'style'> & {
  /** `scale` suits a button or card, `dim` a full-width row, and `highlight` an empty overlay. */
  feedback?: 'scale' | 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
};

export function Pressable({ feedback = 'scale', style, ...pressableProps }: PressableProps) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = styles[feedback === 'scale' && isMotionReduced ? 'dim' : feedback];

  return (
    <NativePressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scale: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  dim: { opacity: 0.55 },
  highlight: { backgroundColor: '#80808033' },
});
