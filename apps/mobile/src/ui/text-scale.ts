import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from './tokens';

const LARGE_TEXT_SCALE = 1.35;

/** Multiplies every font size, in addition to the system's font scale. */
export const TextScaleContext = createContext(1);

/** Returns the scale at which text is drawn, including the system's font scale. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(use(TextScaleContext) * fontScale, MAX_TEXT_SCALE);
}

/** True when a row must stack its columns for the text to fit. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
