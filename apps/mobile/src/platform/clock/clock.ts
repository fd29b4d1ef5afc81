import type { Instant } from '@campus/domain/time';

import type { Unsubscribe } from '../subscription';

export type Clock = {
  getNow: () => Instant;
  /** Calls `listener` at the start of each minute and when the time jumps. */
  subscribeToMinutes: (listener: () => void) => Unsubscribe;
};
