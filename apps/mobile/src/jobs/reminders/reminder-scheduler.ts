import type { Reminder } from '@campus/domain/reminders/reminder';
import type { Instant } from '@campus/domain/time';

import type { Formatters } from '../../i18n/formatters';
import type { Notifications } from '../../platform/notifications/notifications';
import { getNotificationId, parseFireAt } from './notification-id';
import { createReminderContent } from './reminder-content';

export type ReminderScheduler = {
  /** Makes the system hold exactly `reminders`. Makes no system call when nothing changed. */
  applyReminders: (reminders: Reminder[], formatters: Formatters, now: Instant) => Promise<void>;
  /** Makes the next `applyReminders` compare with the system, whose state may have changed. */
  invalidate: () => void;
};

export function createReminderScheduler(notifications: Notifications): ReminderScheduler {
  let appliedKey: string | null = null;

  async function reconcile(
    expected: Map<string, Reminder>,
    formatters: Formatters,
    now: Instant,
  ): Promise<void> {
    const scheduledIds = new Set(await notifications.listScheduledIds());
    for (const id of scheduledIds) {
      // Android can deliver an inexact alarm late, so one that is already due is left to fire.
      if (!expected.has(id) && parseFireAt(id) > now) await notifications.cancel(id);
    }
    if ((await notifications.getPermission()) !== 'granted') return;
    for (const [id, reminder] of expected) {
      if (scheduledIds.has(id)) continue;
      const content = createReminderContent(reminder, formatters);
      await notifications.schedule({ ...content, id, fireAt: reminder.fireAt });
    }
  }

  return {
    async applyReminders(reminders, formatters, now) {
      const expected = new Map(
        reminders.map((reminder) => [getNotificationId(reminder, formatters), reminder]),
      );
      const expectedKey = [...expected.keys()].join();
      if (expectedKey === appliedKey) return;
      appliedKey = expectedKey;
      try {
        await reconcile(expected, formatters, now);
      } catch (error) {
        appliedKey = null;
        throw error;
      }
    },
    invalidate() {
      appliedKey = null;
    },
  };
}
