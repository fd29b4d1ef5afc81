import { createWidget } from 'expo-widgets';

import type { Clock } from '../clock/clock';
import { widgetName } from './identifiers.json';
import { renderIosWidget } from './ios-widget-layout';
import { buildIosTimeline } from './ios-widget-props';
import type { Widget } from './widget';

/** WidgetKit shows each timeline entry at its date, without running the app. */
export function createIosWidget(clock: Clock): Widget {
  // Without initial props, the layout receives `undefined` when WidgetKit draws its placeholder.
  const nativeWidget = createWidget(widgetName, renderIosWidget, {});
  return {
    setSnapshot: async (snapshot) =>
      nativeWidget.updateTimeline(buildIosTimeline(snapshot, clock.getNow())),
  };
}
