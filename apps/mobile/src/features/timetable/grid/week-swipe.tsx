import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRING } from '../../../ui/tokens';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 56;
const DRAG_RESISTANCE = 0.5;
const ENTRY_OFFSET = 64;
const FADE_DISTANCE = 160;

type Props = { onSwipe: (weekCount: number) => void; children: ReactNode };

export function WeekSwipe({ onSwipe, children }: Props) {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'week-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX * DRAG_RESISTANCE);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) > COMMIT_DISTANCE) {
        const weekCount = -Math.sign(translationX);
        scheduleOnRN(onSwipe, weekCount);
        offset.set(weekCount * ENTRY_OFFSET);
      }
      offset.set(withSpring(0, SPRING));
    },
  });
  const style = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(0.7, Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.content, style]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
