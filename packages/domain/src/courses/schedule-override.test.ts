import { expect, it } from 'vitest';

import { buildCourse, buildSchedule } from '../../test/builders.ts';
import { getScheduleOverride } from './schedule-override.ts';

const course = buildCourse({ schedules: [buildSchedule(['fall_A', 'fall_B'], { 2: [3, 4] })] });

it('returns no override for the catalog schedule selected in another order', () => {
  expect(
    getScheduleOverride(course, [buildSchedule(['fall_B', 'fall_A'], { 2: [4, 3] })]),
  ).toBeNull();
});

it('returns a different schedule with its terms sorted', () => {
  expect(getScheduleOverride(course, [buildSchedule(['fall_B', 'fall_A'], { 2: [3] })])).toEqual([
    { terms: ['fall_A', 'fall_B'], slots: [{ day: 2, period: 3 }], nonWeeklyLabels: [] },
  ]);
});
