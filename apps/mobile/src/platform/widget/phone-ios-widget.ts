import { listWidgetChangeTimes } from '@campus/domain/widget/widget-content';
import { createWidget } from 'expo-widgets';

import type { Clock } from '../clock/clock';
import { widgetName } from './identifiers.json';
import { renderIosWidget } from './ios-widget-layout';
import { buildIosWidgetProps } from './ios-widget-props';
import type { Widget } from './widget';

/** WidgetKit shows each timeline entry at its date, without running the app. */
export function createIosWidget(clock: Clock): Widget {
  const nativeWidget = createWidget(widgetName, renderIosWidget);
  return {
    setSnapshot: async (snapshot) => {
      const entries = listWidgetChangeTimes(snapshot, clock.getNow()).map((time) => ({
        date: new Date(time),
        props: buildIosWidgetProps(snapshot, time),
      }));
      nativeWidget.updateTimeline(entries);
    },
  };
}
