import { describe, expect, it } from 'vitest';

import { buildCourse, buildRegistration, buildSchedule } from '../../test/builders.ts';
import { findConflicts, findNewConflicts } from './conflicts.ts';

const registration = buildRegistration();

it('names the terms and slots that two courses share', () => {
  const course = buildCourse({
    code: 'X',
    schedules: [buildSchedule(['fall_B', 'fall_C'], { 2: [4, 5] })],
  });
  expect(findConflicts(course, [registration])).toEqual([
    { registration, terms: ['fall_C'], slots: [{ day: 2, period: 4 }] },
  ]);
});

it('ignores the same slot in another term', () => {
  const course = buildCourse({
    code: 'X',
    schedules: [buildSchedule(['fall_B'], { 2: [3] }), buildSchedule(['fall_C'], { 1: [3] })],
  });
  expect(findConflicts(course, [registration])).toEqual([]);
});

it('ignores the same slot in another academic year', () => {
  expect(findConflicts(buildCourse({ academicYear: 2027 }), [registration])).toEqual([]);
});

it('compares with the overridden slots of a registration', () => {
  const moved = buildRegistration({ scheduleOverride: [buildSchedule(['fall_C'], { 1: [1] })] });
  expect(findConflicts(buildCourse({ code: 'X' }), [moved])).toEqual([]);
});

describe('findNewConflicts', () => {
  const overlappingCourse = buildCourse({
    code: 'X',
    schedules: [buildSchedule(['fall_C'], { 2: [3] })],
  });
  const registrations = [registration, buildRegistration({ course: overlappingCourse })];

  it('ignores an overlap that the registered course already has', () => {
    expect(findNewConflicts(overlappingCourse, registrations)).toEqual([]);
  });

  it('reports only the added slot', () => {
    const schedules = [buildSchedule(['fall_C'], { 2: [3, 4] })];
    expect(findNewConflicts({ ...overlappingCourse, schedules }, registrations)).toEqual([
      { registration, terms: ['fall_C'], slots: [{ day: 2, period: 4 }] },
    ]);
  });

  it('reports each overlap of a course that is not registered', () => {
    expect(findNewConflicts(overlappingCourse, [registration])).toEqual([
      { registration, terms: ['fall_C'], slots: [{ day: 2, period: 3 }] },
    ]);
  });
});
