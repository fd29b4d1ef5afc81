import type { Instant } from '@campus/domain/time';
import { listWidgetChangeTimes } from '@campus/domain/widget/widget-content';
import type { WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';
import type { WidgetTimelineEntry } from 'expo-widgets';

import type { ColorScheme } from '../../ui/tokens';
import { buildWidgetViewModel } from './widget-view-model';

/**
 * One `WidgetViewModel` for each colour scheme, as JSON text: expo-widgets stores props in
 * UserDefaults, which cannot hold null. The props are absent until the first snapshot is written.
 */
export type IosWidgetProps = Partial<Record<ColorScheme, string>>;

export function buildIosWidgetProps(snapshot: WidgetSnapshot, now: Instant): IosWidgetProps {
  return {
    light: JSON.stringify(buildWidgetViewModel(snapshot, now, 'light')),
    dark: JSON.stringify(buildWidgetViewModel(snapshot, now, 'dark')),
  };
}

export function buildIosTimeline(
  snapshot: WidgetSnapshot,
  now: Instant,
): WidgetTimelineEntry<IosWidgetProps>[] {
  return listWidgetChangeTimes(snapshot, now).map((time) => ({
    date: new Date(time),
    props: buildIosWidgetProps(snapshot, time),
  }));
}
