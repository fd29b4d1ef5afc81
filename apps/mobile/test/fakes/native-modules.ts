import { DatabaseSync } from 'node:sqlite';

import { NativeModules } from 'react-native';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const BACKGROUND_TASKS_AVAILABLE = 2;
const NO_CONNECTION = { type: 'none', isConnected: false, details: null };

/** op-sqlite's connection, on an in-memory database. */
function openNativeDatabase() {
  const database = new DatabaseSync(':memory:');
  return {
    execute: async (statement, parameters = []) => ({
      rows: database.prepare(statement).all(...parameters),
    }),
  };
}

/**
 * Replaces the Swift and Kotlin side of the libraries, for a phone that is offline and allows
 * notifications. Their JavaScript runs unchanged. jest-expo supplies the remaining modules.
 */
export function installNativeModules() {
  const nativeCalls = {
    registerTask: jest.fn(),
    scheduleNotification: jest.fn(),
    hideSplashScreen: jest.fn(),
    updateWidget: jest.fn(),
  };

  // jest-expo presents itself as Expo Go, which has no background tasks.
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  // Jest resolves op-sqlite to its Node build, which the phone does not use.
  jest.doMock('@op-engineering/op-sqlite', () => ({
    IOS_LIBRARY_PATH: '/container/Library',
    open: openNativeDatabase,
  }));
  Object.assign(NativeModules.RNCNetInfo, {
    configure: () => {},
    getCurrentState: async () => NO_CONNECTION,
  });
  Object.assign(NativeModules, {
    AndroidWidget: {
      getWidgetInfo: async () => [{ widgetId: 1, width: 160, height: 160 }],
      drawWidgetById: nativeCalls.updateWidget,
    },
  });
  Object.assign(globalThis.expo.modules, {
    ExpoBackgroundTask: {
      getStatusAsync: async () => BACKGROUND_TASKS_AVAILABLE,
      registerTaskAsync: nativeCalls.registerTask,
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => GRANTED,
      getExactAlarmPermissionsAsync: async () => GRANTED,
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [],
      scheduleNotificationAsync: nativeCalls.scheduleNotification,
    },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => true,
      hide: nativeCalls.hideSplashScreen,
    },
    ExpoWidgets: {
      Widget: class {
        updateTimeline(entries) {
          nativeCalls.updateWidget(entries);
        }
      },
    },
  });
  return nativeCalls;
}
