import { planReminders, type ReminderSources } from '@campus/domain/reminders/plan-reminders';
import type { Reminder } from '@campus/domain/reminders/reminder';
import type { Instant } from '@campus/domain/time';

import type { Formatters } from '../../i18n/formatters';
import type { Notifications } from '../../platform/notifications/notifications';
import { getNotificationId, parseFireAt } from './notification-id';
import { createReminderContent } from './reminder-content';

type UpdateSources = ReminderSources & { formatters: Formatters; now: Instant };
type RemindersById = Map<string, Reminder>;

export type ReminderUpdater = {
  /** Makes the system hold the planned reminders. Makes no system call when nothing changed. */
  updateReminders: (sources: UpdateSources) => Promise<void>;
  /** Makes the next `updateReminders` compare with the system, whose state may have changed. */
  invalidate: () => void;
};

function planRemindersById(sources: UpdateSources, now: Instant): RemindersById {
  const reminders = planReminders(sources, now);
  return new Map(
    reminders.map((reminder) => [getNotificationId(reminder, sources.formatters), reminder]),
  );
}

/** Android can deliver an inexact alarm late. It is left to fire while its item is unchanged. */
function isAwaitingDelivery(id: string, sources: UpdateSources): boolean {
  const fireAt = parseFireAt(id);
  return fireAt <= sources.now && planRemindersById(sources, fireAt - 1).has(id);
}

export function createReminderUpdater(notifications: Notifications): ReminderUpdater {
  let appliedKey: string | null = null;
  // Null until this process has scheduled the reminders.
  let areAlarmsExact: boolean | null = null;

  async function scheduleReminders(
    planned: RemindersById,
    scheduledIds: string[],
    formatters: Formatters,
  ): Promise<void> {
    if ((await notifications.getPermission()) !== 'granted') return;
    // Android still lists the alarms that a force stop removed, and a newly granted permission does
    // not make existing alarms exact. Scheduling every reminder again covers both.
    const canScheduleExactAlarms = await notifications.canScheduleExactAlarms();
    const currentIds = canScheduleExactAlarms === areAlarmsExact ? scheduledIds : [];
    for (const [id, reminder] of planned) {
      if (currentIds.includes(id)) continue;
      const content = createReminderContent(reminder, formatters);
      await notifications.schedule({ ...content, id, fireAt: reminder.fireAt });
    }
    areAlarmsExact = canScheduleExactAlarms;
  }

  async function updateReminders(sources: UpdateSources): Promise<void> {
    const planned = planRemindersById(sources, sources.now);
    const plannedKey = [...planned.keys()].join();
    if (plannedKey === appliedKey) return;
    appliedKey = plannedKey;
    try {
      const scheduledIds = await notifications.listScheduledIds();
      for (const id of scheduledIds.filter((scheduledId) => !planned.has(scheduledId))) {
        // The item of a late reminder can still be deleted, which leaves `plannedKey` unchanged.
        if (isAwaitingDelivery(id, sources)) invalidate();
        else await notifications.cancel(id);
      }
      await scheduleReminders(planned, scheduledIds, sources.formatters);
    } catch (error) {
      invalidate();
      throw error;
    }
  }

  function invalidate(): void {
    appliedKey = null;
  }

  return { updateReminders, invalidate };
}
