import type { WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';

export type Widget = {
  /** Stores `snapshot` where the home-screen widgets read it, and redraws them. */
  setSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
};
