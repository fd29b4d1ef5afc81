import type { Clock } from '../../src/platform/clock/clock';
import type {
  NotificationContent,
  Notifications,
  ScheduledNotification,
} from '../../src/platform/notifications/notifications';
import type { PermissionStatus } from '../../src/platform/permission';
import { createEmitter } from '../../src/platform/subscription';

export type FakeNotifications = Notifications & {
  permission: PermissionStatus;
  /** What the student answers when the system's prompt appears. */
  promptAnswer: PermissionStatus;
  promptCount: number;
  hasExactAlarmPermission: boolean;
  /** How long after its time a notification fires, as an inexact Android alarm does. */
  deliveryDelayMs: number;
  /** The path of the notification whose tap launched the app. */
  launchPath: string | null;
  presented: NotificationContent[];
  /** Counts `listScheduledIds`, `schedule` and `cancel`. */
  schedulingCallCount: number;
  /** Lists the notifications that have not fired yet, soonest first. */
  listPending: () => ScheduledNotification[];
  tap: (path: string) => void;
};

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const scheduled = new Map<string, ScheduledNotification>();
  const taps = createEmitter<string>();
  const notifications: FakeNotifications = {
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    hasExactAlarmPermission: true,
    deliveryDelayMs: 0,
    launchPath: null,
    presented: [],
    schedulingCallCount: 0,
    listPending: () =>
      [...scheduled.values()]
        .filter(({ fireAt }) => fireAt + notifications.deliveryDelayMs > clock.getNow())
        .sort((left, right) => left.fireAt - right.fireAt),
    tap: taps.emit,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.promptCount += 1;
      notifications.permission = notifications.promptAnswer;
      return notifications.permission;
    },
    setChannelNames: async () => {},
    canScheduleExactAlarms: async () => notifications.hasExactAlarmPermission,
    async requestExactAlarmPermission() {
      notifications.hasExactAlarmPermission = true;
    },
    async listScheduledIds() {
      notifications.schedulingCallCount += 1;
      return notifications.listPending().map(({ id }) => id);
    },
    async schedule(notification) {
      notifications.schedulingCallCount += 1;
      scheduled.set(notification.id, notification);
    },
    async cancel(id) {
      notifications.schedulingCallCount += 1;
      scheduled.delete(id);
    },
    present: async (content) => void notifications.presented.push(content),
    async dismissAll() {
      notifications.presented = [];
    },
    subscribeToTaps(listener) {
      if (notifications.launchPath !== null) listener(notifications.launchPath);
      notifications.launchPath = null;
      return taps.subscribe(listener);
    },
  };
  return notifications;
}
