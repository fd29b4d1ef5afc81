import { readFileSync } from 'node:fs';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildCourse, buildRegistration, buildSchedule } from '../../test/builders.ts';
import { listOccurrences } from './occurrences.ts';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

if (!process.env.REAL_DATA_DIRECTORY) throw new Error('REAL_DATA_DIRECTORY is not set.');
const { expectedClassDates } = readJson(
  `${process.env.REAL_DATA_DIRECTORY}/calendar/academic-calendar-2026.json`,
);
const calendar = readJson(
  new URL('../../../../apps/server/content/calendars/2026.json', import.meta.url),
);
const cases = Object.entries(expectedClassDates).flatMap(([term, datesByDay]) =>
  Object.entries(datesByDay).map(([day, dates]) => ({ term, day, dates })),
);

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['Asia/Tokyo', -540],
  ['UTC', 0],
  ['America/Los_Angeles', 480],
])('on a device in %s', (timeZone, januaryOffsetMinutes) => {
  it('runs in that time zone', () => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2027-01-13').getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  it.each(cases)('meets on the class dates of $term, weekday $day', ({ term, day, dates }) => {
    vi.stubEnv('TZ', timeZone);
    const course = buildCourse({ schedules: [buildSchedule([term], { [day]: [1] })] });

    const occurrences = listOccurrences(
      { calendars: [calendar], registrations: [buildRegistration({ course })], events: [] },
      { startDate: '2026-04-01', endDate: '2027-03-31' },
    );

    expect(occurrences.map(({ startsAt }) => startsAt)).toEqual(
      dates.map((date) => Date.parse(`${date}T08:40:00+09:00`)),
    );
  });
});
