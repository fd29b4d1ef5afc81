import { planReminders } from '@campus/domain/reminders/plan-reminders';
import {
  buildAssignment,
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '@campus/domain/test/builders';
import { HOUR_MS, toInstant } from '@campus/domain/time';
import * as fc from 'fast-check';

import { createHeadlessServices } from '../../test/headless-services';
import { seedContext } from '../../test/seed';
import {
  deleteAssignment,
  saveAssignment,
  setAssignmentDone,
} from '../data/assignments/assignments';
import { saveEvent } from '../data/events/events';
import { requestNotificationPermission } from '../data/notifications/notification-permission';
import { registerCourse, swapRegistrations } from '../data/registrations/registration-mutations';
import { updateSettings } from '../data/settings/settings';
import { runBackgroundJobs } from './background-jobs';
import { readDerivedSources } from './derived-sources';
import { refreshDerivedState } from './derived-state';

const assignment = buildAssignment({ reminderOffsets: [60], courseTitle: '情報理論' });

async function startJobs(personalData, services = createHeadlessServices()) {
  const context = await seedContext(services, personalData);
  await refreshDerivedState(context);
  return { context, services, notifications: services.notifications };
}

it('schedules an assignment reminder that opens the assignment', async () => {
  const { notifications } = await startJobs({ assignments: [assignment] });

  expect(notifications.listPending()).toMatchObject([
    {
      fireAt: toInstant('2027-01-28', '22:55'),
      title: 'Report 4 · in 1 hour',
      body: '情報理論 · Due Thu, Jan 28, 23:55',
      path: '/assignment/assignment-1',
    },
  ]);
});

it('cancels the reminders of a completed assignment', async () => {
  const { context, notifications } = await startJobs({ assignments: [assignment] });

  await setAssignmentDone(context, { id: assignment.id, isDone: true });
  await refreshDerivedState(context);

  expect(notifications.listPending()).toEqual([]);
});

it('rewrites pending reminders in a newly chosen language', async () => {
  const { context, notifications } = await startJobs({ assignments: [assignment] });

  await updateSettings(context, { language: 'ja' });
  await refreshDerivedState(context);

  expect(notifications.listPending()).toMatchObject([{ title: 'Report 4・あと1時間' }]);
});

it('labels times JST on a device in another zone', async () => {
  const services = createHeadlessServices();
  services.device.utcOffsetMinutes = -480;

  const { notifications } = await startJobs(
    { events: [buildEvent({ reminderOffsets: [5] })] },
    services,
  );

  expect(notifications.listPending()).toMatchObject([{ body: 'Starts at 16:45 JST' }]);
});

it('makes no system call after a write that changes no reminder', async () => {
  const { context, notifications } = await startJobs({ assignments: [assignment] });
  notifications.schedulingCallCount = 0;

  await updateSettings(context, { travelMode: 'walk' });
  await refreshDerivedState(context);

  expect(notifications.schedulingCallCount).toBe(0);
});

it('schedules waiting reminders once permission is granted', async () => {
  const services = createHeadlessServices();
  services.notifications.permission = 'undetermined';
  const { context, notifications } = await startJobs({ assignments: [assignment] }, services);

  await requestNotificationPermission(context);
  await refreshDerivedState(context);

  expect(notifications.listPending()).toHaveLength(1);
});

it('refills weekly reminders in the background for a guest', async () => {
  const { services, notifications } = await startJobs({
    registrations: [buildRegistration({ reminderOffsets: [10] })],
  });
  services.clock.setNow(toInstant('2027-02-10'));

  await runBackgroundJobs(services);

  expect(notifications.listPending().map(({ fireAt }) => fireAt)).toEqual([
    toInstant('2027-02-12', '12:05'),
  ]);
});

it('holds exactly the planned reminders, never over 60, after any sequence of edits', async () => {
  const offsets = fc.subarray([5, 10, 30, 60, 1440]);
  const index = fc.nat(7);
  const hourCount = fc.nat(400);
  const editArbitrary = fc.oneof(
    fc.tuple(index, hourCount, offsets).map(
      ([id, hours, reminderOffsets]) =>
        (context) =>
          saveAssignment(
            context,
            buildAssignment({
              id: `${id}`,
              dueAt: toInstant('2027-01-26') + hours * HOUR_MS,
              reminderOffsets,
            }),
          ),
    ),
    fc.tuple(index, fc.boolean()).map(
      ([id, isDone]) =>
        (context) =>
          setAssignmentDone(context, { id: `${id}`, isDone }),
    ),
    index.map((id) => (context) => deleteAssignment(context, `${id}`)),
    fc.tuple(index, offsets).map(
      ([id, reminderOffsets]) =>
        (context) =>
          saveEvent(
            context,
            buildEvent({
              id: `${id}`,
              recurrence: { kind: 'once', date: `2027-02-0${id + 1}` },
              reminderOffsets,
            }),
          ),
    ),
    fc
      .tuple(index, fc.integer({ min: 1, max: 8 }), offsets)
      .map(([id, period, reminderOffsets]) => (context) => {
        const schedules = [buildSchedule(['fall_C'], { 1: [period], 2: [period], 4: [period] })];
        const course = buildCourse({ code: `${id}`, schedules });
        return registerCourse(context, {
          course,
          shouldReplace: true,
          changes: { reminderOffsets },
        });
      }),
    index.map((id) => (context) => swapRegistrations(context, { removeIds: [`2026:${id}`] })),
    fc
      .nat(3000)
      .map((minuteCount) => (context) => context.services.clock.advanceMinutes(minuteCount)),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { maxLength: 25, size: 'max' }), async (edits) => {
      const { context, notifications } = await startJobs({});

      for (const edit of edits) await edit(context);
      await refreshDerivedState(context);

      const sources = await readDerivedSources(context);
      const plannedTimes = planReminders({ ...sources, commute: null }, sources.now).map(
        ({ fireAt }) => fireAt,
      );
      expect(notifications.listPending().map(({ fireAt }) => fireAt)).toEqual(plannedTimes);
      expect(plannedTimes.length).toBeLessThanOrEqual(60);
    }),
    { seed: 20270126, numRuns: 30 },
  );
});
