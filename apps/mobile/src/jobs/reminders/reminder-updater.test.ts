import { buildAssignment } from '@campus/domain/test/builders';
import { MINUTE_MS, toInstant } from '@campus/domain/time';

import { createHeadlessServices } from '../../../test/headless-services';
import { seedContext } from '../../../test/seed';
import { deleteAssignment } from '../../data/assignments/assignments';
import { readDerivedSources } from '../derived-sources';
import { createReminderUpdater } from './reminder-updater';

const assignment = buildAssignment({
  dueAt: toInstant('2027-01-26', '12:00'),
  reminderOffsets: [60],
});

/** Schedules one reminder for 11:00, on a phone without the exact alarm permission. */
async function scheduleInexactReminder() {
  const services = createHeadlessServices();
  const { clock, notifications } = services;
  notifications.hasExactAlarmPermission = false;
  notifications.deliveryDelayMs = 10 * MINUTE_MS;
  const context = await seedContext(services, { assignments: [assignment] });
  const updater = createReminderUpdater(notifications);
  const updateReminders = async (currentUpdater = updater) =>
    currentUpdater.updateReminders({ ...(await readDerivedSources(context)), commute: null });
  await updateReminders();
  const scheduleSpy = jest.spyOn(notifications, 'schedule');
  return { context, clock, notifications, updater, updateReminders, scheduleSpy };
}

it('keeps a reminder that is due but not delivered yet', async () => {
  const { clock, notifications, updateReminders } = await scheduleInexactReminder();
  clock.setNow(toInstant('2027-01-26', '11:05'));

  await updateReminders();

  expect(notifications.listPending()).toHaveLength(1);
});

it('cancels a due reminder when its item is deleted', async () => {
  const { context, clock, notifications, updateReminders } = await scheduleInexactReminder();
  clock.setNow(toInstant('2027-01-26', '11:05'));
  await updateReminders();

  await deleteAssignment(context, assignment.id);
  await updateReminders();

  expect(notifications.listPending()).toEqual([]);
});

it('schedules a listed reminder again once exact alarms are allowed', async () => {
  const { notifications, updater, updateReminders, scheduleSpy } = await scheduleInexactReminder();
  await notifications.requestExactAlarmPermission();

  updater.invalidate();
  await updateReminders();

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

it('schedules a listed reminder again in a new process', async () => {
  const { notifications, updateReminders, scheduleSpy } = await scheduleInexactReminder();

  await updateReminders(createReminderUpdater(notifications));

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

it('does not schedule a listed reminder again on returning to the foreground', async () => {
  const { updater, updateReminders, scheduleSpy } = await scheduleInexactReminder();

  updater.invalidate();
  await updateReminders();

  expect(scheduleSpy).not.toHaveBeenCalled();
});
