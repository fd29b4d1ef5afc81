import type { WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';

import type { Widget } from '../../src/platform/widget/widget';

export type FakeWidget = Widget & {
  /** Null until the first `setSnapshot`. */
  getSnapshot: () => WidgetSnapshot | null;
  getWriteCount: () => number;
};

export function createFakeWidget(): FakeWidget {
  const snapshots: WidgetSnapshot[] = [];
  return {
    setSnapshot: async (snapshot) => {
      snapshots.push(snapshot);
    },
    getSnapshot: () => snapshots.at(-1) ?? null,
    getWriteCount: () => snapshots.length,
  };
}
