import { expect, it } from 'vitest';

import { listDepartures } from '@campus/domain/bus/departures';
import { NO_PREDICTIONS } from '@campus/domain/bus/predictions';
import { findRouteRotation } from '@campus/domain/bus/route-rotation';
import { createScheduleIndex } from '@campus/domain/bus/schedule-index';
import { toInstant } from '@campus/domain/time';

import { loadCampusLoop } from './campus-loop.ts';

const schedule = await loadCampusLoop();

it.each([
  { day: 'a Tuesday', date: '2027-01-12', expected: 'campus-loop:clockwise-weekday-0950' },
  { day: 'a Saturday', date: '2027-01-16', expected: 'campus-loop:clockwise-holiday-1000' },
  { day: 'a national holiday', date: '2027-01-11', expected: 'campus-loop:clockwise-holiday-1000' },
  {
    day: 'a holiday in vacation',
    date: '2027-08-11',
    expected: 'campus-loop:clockwise-holiday-1000',
  },
  { day: 'a weekday in 2040', date: '2040-06-05', expected: 'campus-loop:clockwise-weekday-0950' },
])('runs the right service on $day', ({ date, expected }) => {
  const { items } = listDepartures(createScheduleIndex(schedule), {
    stopIds: ['campus-loop:tsukuba-center'],
    predictions: NO_PREDICTIONS,
    now: toInstant(date, '09:45'),
  });
  expect(items[0]?.tripId).toBe(expected);
});

it.each(['clockwise', 'counterclockwise'])('orders the stops of the %s route that way', (name) => {
  expect(findRouteRotation(createScheduleIndex(schedule), `campus-loop:${name}`)).toBe(name);
});

it('names the month of its timetable', () => {
  expect(schedule.feeds[0]?.timetableDate).toBe('2022-01');
});

it('has an English form of every name and headsign', () => {
  const { feeds, routes, stops, patterns } = schedule;
  const names = [...feeds, ...routes, ...stops].map((item) => item.nameEn);
  const headsigns = patterns.flatMap(({ stopTimes }) => stopTimes.map((stop) => stop.headsignEn));
  expect([...names, ...headsigns]).not.toContain(null);
});
