import { describe, expect, it } from 'vitest';

import { toInstant, toIsoString } from '../time.ts';
import { getWidgetContent, listWidgetChangeTimes } from './widget-content.ts';
import type { WidgetDay, WidgetItem, WidgetSnapshot } from './widget-snapshot.ts';

function buildDay(date: string, timesByTitle: Record<string, [string, string]>): WidgetDay {
  const items = Object.entries(timesByTitle).map(([title, [startTime, endTime]]): WidgetItem => ({
    kind: 'course',
    title,
    location: null,
    hue: 'blue',
    path: '/',
    startsAt: toInstant(date, startTime),
    endsAt: toInstant(date, endTime),
    startTimeText: startTime,
    timeRangeText: `${startTime}–${endTime}`,
    headings: { tomorrow: 'Tomorrow', upcoming: 'Next', started: 'Now' },
  }));
  return { date, dateText: date, substituteText: null, deadlineText: `Due on ${date}`, items };
}

const SNAPSHOT: WidgetSnapshot = {
  days: [
    buildDay('2027-01-26', { Algebra: ['10:10', '11:25'], Call: ['12:00', '12:05'] }),
    buildDay('2027-01-27', { Physics: ['08:40', '09:55'] }),
    buildDay('2027-01-28', {}),
    buildDay('2027-01-29', { Seminar: ['08:40', '09:55'] }),
  ],
  text: { noClasses: '', noLaterItems: '', noRoom: '', tomorrow: '', expired: '' },
};

function getContentAt(date: string, time: string) {
  return getWidgetContent(SNAPSHOT, toInstant(date, time));
}

describe('getWidgetContent', () => {
  it.each([
    ['10:09', 'Next', 'Algebra'],
    ['10:10', 'Now', 'Algebra'],
    ['10:24', 'Now', 'Algebra'],
    ['10:25', 'Next', 'Call'],
    ['12:05', 'Tomorrow', 'Physics'],
  ])('at %s shows "%s" for %s', (time, heading, title) => {
    expect(getContentAt('2027-01-26', time)).toMatchObject({ heading, item: { title } });
  });

  it("lists only the later items of the item's own day", () => {
    expect(getContentAt('2027-01-26', '08:00')).toMatchObject({ laterItems: [{ title: 'Call' }] });
  });

  it("keeps today's deadlines beside tomorrow's class", () => {
    expect(getContentAt('2027-01-26', '21:00')).toMatchObject({
      deadlineText: 'Due on 2027-01-26',
    });
  });

  it('reports no classes when the next one is after tomorrow', () => {
    expect(getContentAt('2027-01-27', '12:00').kind).toBe('no_classes');
  });

  it('expires when tomorrow is outside the snapshot', () => {
    expect(getContentAt('2027-01-29', '00:00').kind).toBe('expired');
  });
});

describe('listWidgetChangeTimes', () => {
  it('lists now, then each later start, removal and midnight', () => {
    const changeTimes = listWidgetChangeTimes(SNAPSHOT, toInstant('2027-01-27', '08:45'));

    expect(changeTimes.slice(0, 4).map(toIsoString)).toEqual([
      '2027-01-27T08:45:00+09:00',
      '2027-01-27T08:55:00+09:00',
      '2027-01-28T00:00:00+09:00',
      '2027-01-29T00:00:00+09:00',
    ]);
  });
});
