import { useEffect } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { EXIT_TIMING, SPRING } from './tokens';

const INITIAL_PANEL_HEIGHT = 600;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

type SheetMotionOptions = { isOpen: boolean; onClose: () => void; onHidden: () => void };

type SheetMotion = {
  dragGesture: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
  measurePanel: (event: LayoutChangeEvent) => void;
};

export function useSheetMotion({ isOpen, onClose, onHidden }: SheetMotionOptions): SheetMotion {
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(INITIAL_PANEL_HEIGHT);

  useEffect(() => {
    if (isOpen) {
      dragOffset.set(0);
      openProgress.set(withSpring(1, SPRING));
      return;
    }
    openProgress.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onHidden);
      }),
    );
  }, [isOpen, onHidden, openProgress, dragOffset]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal) scheduleOnRN(onClose);
      // `onClose` may leave the sheet open, so the panel returns after the exit would have ended.
      dragOffset.set(withDelay(isDismissal ? EXIT_TIMING.duration : 0, withSpring(0, SPRING)));
    },
  });

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragOffset.get() }],
  }));
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openProgress.get() }));

  return {
    dragGesture,
    panelStyle,
    scrimStyle,
    measurePanel: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}
