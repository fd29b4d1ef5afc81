import type { Instant } from '@campus/domain/time';

import type { PermissionStatus } from '../permission';
import type { Unsubscribe } from '../subscription';

export type NotificationChannel = 'reminders' | 'updates';

export type NotificationContent = {
  title: string;
  body: string;
  /** The route that a tap opens, such as `/assignment/42`. */
  path: string;
};

export type ScheduledNotification = NotificationContent & { id: string; fireAt: Instant };

export type Notifications = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Creates or renames the Android channels. Android needs them before `requestPermission`. */
  setChannelNames: (names: Record<NotificationChannel, string>) => Promise<void>;
  /** False only on Android, when reminders can be delayed for lack of the permission. */
  canScheduleExactAlarms: () => Promise<boolean>;
  requestExactAlarmPermission: () => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Schedules on the `reminders` channel, replacing a notification with the same `id`. */
  schedule: (notification: ScheduledNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Shows a notification at once on the `updates` channel, also in the foreground. */
  present: (content: NotificationContent) => Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissAll: () => Promise<void>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
};
