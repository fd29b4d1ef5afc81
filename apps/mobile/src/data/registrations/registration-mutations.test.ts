import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../../test/headless-services';
import { seedContext } from '../../../test/seed';
import { registerCourse, swapRegistrations } from './registration-mutations';
import { listRegistrations } from './registration-repository';

const course = buildCourse();

it('restores the room, memo and attendance when a removed course is registered again', async () => {
  const details = {
    typedRoom: '3A204',
    memo: 'Bring a calculator',
    attendance: { '2027-01-12': 'absent' },
  } as const;
  const context = await seedContext(createHeadlessServices({}), {
    registrations: [buildRegistration(details)],
  });
  await swapRegistrations(context, { removeIds: [course.id] });

  await registerCourse(context, { course });

  expect(await listRegistrations(context.personalDatabase)).toMatchObject([details]);
});

it('detects a conflict with the overridden slots of a registered course', async () => {
  const schedules = [buildSchedule(['fall_C'], { 1: [1] })];
  const context = await seedContext(createHeadlessServices({}), {
    registrations: [buildRegistration({ scheduleOverride: schedules })],
  });

  const result = await registerCourse(context, {
    course: buildCourse({ code: 'FA01611', schedules }),
  });

  expect(result.kind).toBe('conflict');
});
