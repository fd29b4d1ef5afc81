import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './text-scale';

const MIN_REGULAR_WIDTH = 360;

export function useIsSmallScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** True on a small phone or with large text, where a row has no width for a trailing label. */
export function useIsNarrow(): boolean {
  const isLargeText = useIsLargeText();
  return useIsSmallScreen() || isLargeText;
}
