import { createContext } from 'react';

/**
 * Returns true when the latest touch was a swipe of an ancestor. A `Pressable` then ignores its
 * release, which a mouse pointer reports as a click.
 */
export const WasSwipedContext = createContext<() => boolean>(() => false);
