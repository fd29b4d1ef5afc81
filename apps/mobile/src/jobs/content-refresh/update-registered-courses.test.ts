import type { Course } from '@campus/domain/courses/course';
import type { Registration } from '@campus/domain/courses/registration';
import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../../test/headless-services';
import { seedContext } from '../../../test/seed';
import { seedCatalog } from '../../../test/seed-catalog';
import { listRegistrations } from '../../data/registrations/registration-repository';
import { refreshCatalog } from './refresh-catalog';

const MOVED_COURSE = buildCourse({ schedules: [buildSchedule(['fall_C'], { 1: [1] })] });
const OTHER_COURSE = buildCourse({ code: 'FA01511' });

async function refreshWithCatalog(courses: Course[], registration: Partial<Registration> = {}) {
  const services = createHeadlessServices();
  const context = await seedContext(services, { registrations: [buildRegistration(registration)] });
  services.sharedData.courses.publish(courses);
  await refreshCatalog(context, 2026);
  const [stored] = await listRegistrations(context.personalDatabase);
  return { context, stored, presented: services.notifications.presented };
}

it('refreshes the copy in a registration', async () => {
  const { stored } = await refreshWithCatalog([MOVED_COURSE]);

  expect(stored).toMatchObject({ course: MOVED_COURSE, previousCourse: buildCourse() });
});

it('tells the student what changed', async () => {
  const { presented } = await refreshWithCatalog([MOVED_COURSE]);

  expect(presented).toEqual([
    {
      title: 'Information Theory has changed',
      body: 'Updated: term or slots',
      path: '/course/2026%3AGB40601',
    },
  ]);
});

it('applies new remarks without a notification', async () => {
  const { stored, presented } = await refreshWithCatalog([buildCourse({ remarks: '対面' })]);

  expect([stored?.course.remarks, presented]).toEqual(['対面', []]);
});

it('keeps and labels a course that left the catalog', async () => {
  const { stored } = await refreshWithCatalog([OTHER_COURSE]);

  expect(stored).toMatchObject({ courseId: '2026:GB40601', catalogStatus: 'removed' });
});

it('announces a removal once', async () => {
  const { context, presented } = await refreshWithCatalog([OTHER_COURSE]);

  await refreshCatalog(context, 2026, { isForced: true });

  expect(presented.map(({ title }) => title)).toEqual([
    'Information Theory is no longer in the catalog',
  ]);
});

it('leaves a hand-made course alone', async () => {
  const { stored } = await refreshWithCatalog([OTHER_COURSE], { catalogStatus: 'manual' });

  expect(stored?.catalogStatus).toBe('manual');
});

it('marks nothing as removed when the server has no catalog for the year', async () => {
  const { stored } = await refreshWithCatalog([]);

  expect(stored?.catalogStatus).toBe('listed');
});

it('catches up when the app was terminated after the catalog was stored', async () => {
  const services = createHeadlessServices();
  const context = await seedContext(services, { registrations: [buildRegistration()] });
  await seedCatalog(context, [MOVED_COURSE]);

  await refreshCatalog(context, 2026);

  expect(await listRegistrations(context.personalDatabase)).toMatchObject([
    { course: MOVED_COURSE },
  ]);
});
