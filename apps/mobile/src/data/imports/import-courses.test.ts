import { buildCourse, buildSchedule } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../../test/headless-services';
import { getAppContext } from '../app-context';
import { listRegistrations } from '../registrations/registration-repository';
import { importCourses } from './import-courses';

const theory = buildCourse();

it('does not report a course that the same import added and replaced', async () => {
  const context = await getAppContext(createHeadlessServices());
  const replacingCourses = [buildCourse({ code: 'FG20204' })];

  const result = await importCourses(context, { courses: [theory], replacingCourses });

  expect(result).toEqual({ addedIds: ['2026:FG20204'], removedIds: [] });
});

it('registers nothing when the second course fails to save', async () => {
  const services = createHeadlessServices();
  const context = await getAppContext(services);
  const biology = buildCourse({
    code: 'EB00001',
    schedules: [buildSchedule(['fall_C'], { 1: [1] })],
  });
  let writeCount = 0;
  services.sql.setFault(({ statement }) => {
    if (statement.includes('into "registrations"')) writeCount += 1;
    return writeCount === 2 && statement.includes('into') ? new Error('disk is full') : null;
  });

  const result = importCourses(context, { courses: [theory, biology], replacingCourses: [] });

  await expect(result).rejects.toThrow('disk is full');
  expect(await listRegistrations(context.personalDatabase)).toEqual([]);
});
