import { useLayoutEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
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

import { EXIT_TIMING, RADII, SPRING } from '../../ui/tokens';

const DISMISS_DISTANCE = 96;
const ACTIVATION_DISTANCE = 12;

type RowDismissal = {
  swipeGesture: PanGesture;
  containerStyle: AnimatedStyle<ViewStyle>;
  contentStyle: AnimatedStyle<ViewStyle>;
  actionStyle: AnimatedStyle<ViewStyle>;
  measureContent: (event: LayoutChangeEvent) => void;
  dismissRow: () => void;
};

/**
 * Slides a row out and collapses it, then calls `onDismiss`, whose parameter brings the row back.
 * A change of `itemId` resets the row, because the list recycles it for another item.
 */
export function useRowDismissal(
  itemId: string,
  onDismiss: (restoreRow: () => void) => void,
): RowDismissal {
  const { width: windowWidth } = useWindowDimensions();
  const offset = useSharedValue(0);
  const collapseProgress = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const isDismissed = useSharedValue(false);

  useLayoutEffect(() => {
    isDismissed.set(false);
    offset.set(0);
    collapseProgress.set(0);
  }, [itemId, isDismissed, offset, collapseProgress]);

  function restoreRow() {
    isDismissed.set(false);
    offset.set(withSpring(0, SPRING));
    collapseProgress.set(withSpring(0, SPRING));
  }

  function reportDismissal() {
    onDismiss(restoreRow);
  }

  function dismissRow() {
    if (isDismissed.get()) return;
    isDismissed.set(true);
    offset.set(withTiming(windowWidth, EXIT_TIMING));
    collapseProgress.set(
      withDelay(
        EXIT_TIMING.duration / 2,
        withTiming(1, EXIT_TIMING, () => scheduleOnRN(reportDismissal)),
      ),
    );
  }

  const swipeGesture = usePanGesture({
    testID: `swipe-${itemId}`,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.max(0, translationX));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && translationX > DISMISS_DISTANCE) scheduleOnRN(dismissRow);
      else offset.set(withSpring(0, SPRING));
    },
  });

  const containerStyle = useAnimatedStyle<ViewStyle>(() => ({
    marginBottom: -collapseProgress.get() * contentHeight.get(),
  }));
  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    borderRadius: Math.min(offset.get(), RADII.banner),
    transform: [{ translateX: offset.get() }],
  }));
  const actionStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));

  return {
    swipeGesture,
    containerStyle,
    contentStyle,
    actionStyle,
    measureContent: (event) => contentHeight.set(event.nativeEvent.layout.height),
    dismissRow,
  };
}
