import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermissionStatus } from '../phone-permission';
import type { Unsubscribe } from '../subscription';
import type { NotificationChannel, NotificationContent, Notifications } from './notifications';

function toNativeContent({
  title,
  body,
  path,
}: NotificationContent): ExpoNotifications.NotificationContentInput {
  return { title, body, data: { path }, sound: 'default' };
}

async function setChannelNames(names: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync('reminders', {
    name: names.reminders,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
  await ExpoNotifications.setNotificationChannelAsync('updates', {
    name: names.updates,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function subscribeToTaps(listener: (path: string) => void): Unsubscribe {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // The module retains the last response, which the next subscriber would otherwise receive.
    ExpoNotifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPhoneNotifications(): Notifications {
  // Without a handler, a notification that fires in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await ExpoNotifications.requestPermissionsAsync()),
    setChannelNames,
    canScheduleExactAlarms: async () =>
      (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    requestExactAlarmPermission: async () => {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    listScheduledIds: async () => {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    schedule: async (notification) => {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: toNativeContent(notification),
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: notification.fireAt,
          channelId: 'reminders',
        },
      });
    },
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    present: async (content) => {
      await ExpoNotifications.scheduleNotificationAsync({
        content: toNativeContent(content),
        trigger: { channelId: 'updates' },
      });
    },
    dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
