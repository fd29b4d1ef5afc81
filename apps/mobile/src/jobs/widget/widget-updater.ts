import type { Widget } from '../../platform/widget/widget';
import { buildWidgetSnapshot, type WidgetSources } from './build-widget-snapshot';

/** Returns a function that writes the snapshot, unless it equals the last one that was written. */
export function createWidgetUpdater(widget: Widget): (sources: WidgetSources) => Promise<void> {
  let writtenJson: string | null = null;

  return async function updateWidget(sources) {
    const snapshot = buildWidgetSnapshot(sources);
    const json = JSON.stringify(snapshot);
    if (json === writtenJson) return;
    // After a failed write the stored snapshot is unknown, so the next call must write.
    writtenJson = null;
    await widget.setSnapshot(snapshot);
    writtenJson = json;
  };
}
