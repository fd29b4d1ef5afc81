import { MODULES, TERMS } from '@campus/domain/calendar/term';
import { listTermSlots } from '@campus/domain/courses/slots';
import { isKnownLabel } from '@campus/server/src/catalog/parse-schedules.ts';
import { describe, expect, it } from 'vitest';

import { getSampleCourse, listSampleCourses } from './courses.ts';
import { TYPICAL_COURSE_HUES } from './typical-week.ts';

const courses = listSampleCourses(2026);
const schedules = courses.flatMap((course) => course.schedules);

describe('sample courses', () => {
  it('have distinct codes', () => {
    expect(new Set(courses.map(({ code }) => code)).size).toBe(courses.length);
  });

  it('have no misspelled term or slot', () => {
    const labels = schedules.flatMap(({ nonWeeklyLabels }) => nonWeeklyLabels);

    expect(labels.filter((label) => !isKnownLabel(label))).toEqual([]);
  });

  it('cover every term', () => {
    expect(new Set(schedules.flatMap(({ terms }) => terms))).toEqual(new Set(TERMS));
  });

  it('belong to the requested academic year', () => {
    expect(getSampleCourse(2031, 'GB40601').id).toBe('2031:GB40601');
  });
});

describe.each(MODULES)('the typical week in %s', (term) => {
  const slots = Object.keys(TYPICAL_COURSE_HUES).flatMap((code) =>
    listTermSlots(getSampleCourse(2026, code).schedules, term),
  );

  it('has a class on every weekday', () => {
    expect(new Set(slots.map(({ day }) => day))).toEqual(new Set([1, 2, 3, 4, 5]));
  });

  it('has no conflict', () => {
    expect(new Set(slots.map(({ day, period }) => `${day}:${period}`)).size).toBe(slots.length);
  });
});
