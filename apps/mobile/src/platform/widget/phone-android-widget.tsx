import type { Instant } from '@campus/domain/time';
import type { WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';
import { File, Paths } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { Clock } from '../clock/clock';
import { AndroidWidgetLayout } from './android-widget-layout';
import { widgetName } from './identifiers.json';
import type { Widget } from './widget';
import { buildWidgetViewModel } from './widget-view-model';

// Drawn before the app has written a snapshot, when the student's language is unknown.
const INITIAL_SNAPSHOT: WidgetSnapshot = {
  days: [],
  text: {
    noClasses: '',
    noLaterItems: '',
    noRoom: '',
    tomorrow: '',
    expired: 'アプリを開く\nOpen the app',
  },
};

function getSnapshotFile(): File {
  return new File(Paths.document, 'widget-snapshot.json');
}

async function writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  // Moving a complete file means that the handler never reads a partial one.
  const temporaryFile = new File(Paths.document, 'widget-snapshot.tmp');
  await temporaryFile.write(JSON.stringify(snapshot));
  temporaryFile.moveSync(getSnapshotFile(), { overwrite: true });
}

function readSnapshot(): WidgetSnapshot {
  const file = getSnapshotFile();
  return file.exists ? JSON.parse(file.textSync()) : INITIAL_SNAPSHOT;
}

function renderLayouts(
  snapshot: WidgetSnapshot,
  now: Instant,
  widgetInfo: WidgetInfo,
): WidgetRepresentation {
  // Larger text has the same effect on the layout as a smaller widget.
  const fontScale = PixelRatio.getFontScale();
  const size = { width: widgetInfo.width / fontScale, height: widgetInfo.height / fontScale };
  return {
    light: (
      <AndroidWidgetLayout viewModel={buildWidgetViewModel(snapshot, now, 'light')} {...size} />
    ),
    dark: <AndroidWidgetLayout viewModel={buildWidgetViewModel(snapshot, now, 'dark')} {...size} />,
  };
}

/**
 * Call this while the entry module loads: Android starts the registered handler without a
 * component when a widget is added or resized, and at each periodic update.
 */
export function createAndroidWidget(clock: Clock): Widget {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(renderLayouts(readSnapshot(), clock.getNow(), widgetInfo)),
  );
  return {
    setSnapshot: async (snapshot) => {
      await writeSnapshot(snapshot);
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderLayouts(snapshot, clock.getNow(), widgetInfo),
      });
    },
  };
}
