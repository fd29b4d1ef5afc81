import { describe, expect, it } from 'vitest';

import { buildCourse, buildRegistration, buildSchedule } from '../../test/builders.ts';
import { listRegisteredYears, sumTermCredits, sumYearCredits } from './credit-totals.ts';

const multiTerm = buildRegistration({
  course: buildCourse({
    code: 'GB11956',
    credits: 1.5,
    schedules: [
      buildSchedule(['fall_A', 'fall_B'], { 1: [3] }),
      buildSchedule(['fall_B', 'fall_C'], { 2: [3] }),
    ],
  }),
});
const fallC = buildRegistration({ course: buildCourse({ credits: 2 }) });
const lastYear = buildRegistration({ course: buildCourse({ academicYear: 2025, credits: 3 }) });

describe('sumYearCredits', () => {
  it('counts a multi-term course once', () => {
    expect(sumYearCredits([multiTerm, fallC], 2026).credits).toBe(3.5);
  });

  it('sums fractional credits exactly', () => {
    const registrations = [0.1, 0.2].map((credits) =>
      buildRegistration({ course: buildCourse({ credits }) }),
    );
    expect(sumYearCredits(registrations, 2026).credits).toBe(0.3);
  });

  it('omits other years', () => {
    expect(sumYearCredits([fallC, lastYear], 2025).credits).toBe(3);
  });

  it('counts a course without a term', () => {
    const course = buildCourse({ credits: 1, schedules: [] });
    expect(sumYearCredits([buildRegistration({ course })], 2026).credits).toBe(1);
  });

  it('reports unknown credits separately', () => {
    const unknown = buildRegistration({ course: buildCourse({ code: 'XJ01112', credits: null }) });
    expect(sumYearCredits([fallC, unknown], 2026)).toMatchObject({
      credits: 2,
      unknownCourseCount: 1,
    });
  });
});

describe('sumTermCredits', () => {
  it.each([
    ['spring_A', 0],
    ['fall_A', 1.5],
    ['fall_B', 1.5],
    ['fall_C', 3.5],
  ] as const)('totals %s as %d', (term, expectedCredits) => {
    expect(sumTermCredits(sumYearCredits([multiTerm, fallC], 2026), term).credits).toBe(
      expectedCredits,
    );
  });

  it('follows a schedule override', () => {
    const moved = { ...fallC, scheduleOverride: [buildSchedule(['spring_A'], { 1: [1] })] };
    expect(sumTermCredits(sumYearCredits([moved], 2026), 'spring_A').credits).toBe(2);
  });
});

describe('listRegisteredYears', () => {
  it('lists each year once, oldest first', () => {
    expect(listRegisteredYears([fallC, lastYear, multiTerm])).toEqual([2025, 2026]);
  });
});
