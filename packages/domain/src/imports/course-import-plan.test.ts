import { describe, expect, it } from 'vitest';

import { buildCourse, buildRegistration, buildSchedule } from '../../test/builders.ts';
import { planCourseImport } from './course-import-plan.ts';

const monday = buildCourse({ code: 'AA10001', schedules: [buildSchedule(['fall_C'], { 1: [1] })] });
const otherMonday = buildCourse({ code: 'AA10002', schedules: monday.schedules });
const springMonday = buildCourse({
  code: 'AA10003',
  schedules: [buildSchedule(['spring_A'], { 1: [1] })],
});
const CATALOG = [monday, otherMonday, springMonday];

describe('planCourseImport', () => {
  it('matches courses that share a slot in different terms', () => {
    expect(planCourseImport(['AA10001', 'AA10003'], CATALOG, []).matched).toEqual([
      monday,
      springMonday,
    ]);
  });

  it('matches a repeated code once', () => {
    expect(planCourseImport(['AA10001', 'AA10001'], CATALOG, [])).toMatchObject({
      matched: [monday],
      conflicting: [],
    });
  });

  it('lists a code that the catalog lacks', () => {
    expect(planCourseImport(['ZZ99999'], CATALOG, []).unknownCodes).toEqual(['ZZ99999']);
  });

  it('lists a registered course as already registered', () => {
    const plan = planCourseImport(['AA10001'], CATALOG, [buildRegistration({ course: monday })]);

    expect(plan).toMatchObject({ matched: [], alreadyRegistered: [monday] });
  });

  it('names the registered course that a new one overlaps', () => {
    const plan = planCourseImport(['AA10002'], CATALOG, [buildRegistration({ course: monday })]);

    expect(plan.conflicting).toEqual([{ course: otherMonday, overlappingCourses: [monday] }]);
  });

  it('prefers the earlier of two imported courses that overlap', () => {
    expect(planCourseImport(['AA10002', 'AA10001'], CATALOG, [])).toMatchObject({
      matched: [otherMonday],
      conflicting: [{ course: monday, overlappingCourses: [otherMonday] }],
    });
  });

  it('ignores a slot that the student overrode', () => {
    const registration = buildRegistration({ course: monday, scheduleOverride: [] });

    expect(planCourseImport(['AA10002'], CATALOG, [registration]).matched).toEqual([otherMonday]);
  });
});
