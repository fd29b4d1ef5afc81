import type { Clock } from '@campus/mobile/src/platform/clock/clock';
import type {
  Notifications,
  ScheduledNotification,
} from '@campus/mobile/src/platform/notifications/notifications';
import { createEmitter } from '@campus/mobile/src/platform/subscription';

import type { Conditions } from '../conditions';
import { createStore, type Store } from '../store';
import { requestPermission } from './request-permission';

type NotificationLists = { pending: ScheduledNotification[]; delivered: ScheduledNotification[] };

export type FakeNotifications = Notifications & {
  lists: Store<NotificationLists>;
  tapNotification: (path: string) => void;
};

export function createFakeNotifications(
  conditions: Store<Conditions>,
  clock: Clock,
): FakeNotifications {
  const lists = createStore<NotificationLists>({ pending: [], delivered: [] });
  const tapEmitter = createEmitter<string>();

  function deliverNotifications(notifications: ScheduledNotification[]): void {
    if (conditions.getState().notificationPermission !== 'granted') return;
    lists.update({ delivered: [...lists.getState().delivered, ...notifications] });
  }

  function listPendingExcept(excludedId: string): ScheduledNotification[] {
    return lists.getState().pending.filter(({ id }) => id !== excludedId);
  }

  clock.subscribeToMinutes(() => {
    const { pending } = lists.getState();
    const now = clock.getNow();
    deliverNotifications(pending.filter(({ fireAt }) => fireAt <= now));
    lists.update({ pending: pending.filter(({ fireAt }) => fireAt > now) });
  });

  return {
    lists,
    tapNotification: tapEmitter.emit,
    getPermission: async () => conditions.getState().notificationPermission,
    requestPermission: async () => requestPermission(conditions, 'notificationPermission'),
    // Channels exist only on Android.
    setChannelNames: async () => {},
    canScheduleExactAlarms: async () => conditions.getState().canScheduleExactAlarms,
    requestExactAlarmPermission: async () => conditions.update({ canScheduleExactAlarms: true }),
    listScheduledIds: async () => lists.getState().pending.map(({ id }) => id),
    schedule: async (notification) =>
      lists.update({ pending: [...listPendingExcept(notification.id), notification] }),
    cancel: async (id) => lists.update({ pending: listPendingExcept(id) }),
    present: async (content) =>
      deliverNotifications([{ ...content, id: crypto.randomUUID(), fireAt: clock.getNow() }]),
    dismissAll: async () => lists.update({ delivered: [] }),
    subscribeToTaps: tapEmitter.subscribe,
  };
}
