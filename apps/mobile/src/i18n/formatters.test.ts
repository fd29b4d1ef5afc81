import { buildSchedule } from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';

import { createFormatters } from './formatters';

const japanese = createFormatters('ja', true);
const english = createFormatters('en', true);

it.each([
  [
    buildSchedule(['fall_C'], { 2: [3, 4], 5: [3, 4] }),
    '秋C 火3,4・金3,4',
    'Fall C Tue 3,4 · Fri 3,4',
  ],
  [buildSchedule(['fall_A', 'fall_B'], { 1: [3, 4, 5] }), '秋AB 月3–5', 'Fall AB Mon 3–5'],
  [
    buildSchedule(['spring_C', 'fall_A'], {}, ['集中']),
    '春C 秋A 集中',
    'Spring C, Fall A · Intensive',
  ],
  [buildSchedule(['summer_break'], {}, ['NT']), '夏休み NT', 'Summer break · NT'],
  [buildSchedule([], {}), '曜時限なし', 'No fixed slot'],
])('formats schedule %#', (schedule, expectedJapanese, expectedEnglish) => {
  expect([japanese.formatSchedule(schedule), english.formatSchedule(schedule)]).toEqual([
    expectedJapanese,
    expectedEnglish,
  ]);
});

it.each([
  ['2026-10-05', '2026-10-10', '10月5日〜10日', 'Oct 5–10'],
  ['2026-12-28', '2027-01-02', '12月28日〜1月2日', 'Dec 28 – Jan 2'],
])('formats the range from %s to %s', (startDate, endDate, expectedJapanese, expectedEnglish) => {
  const range = { startDate, endDate };
  expect([japanese.formatDateRange(range), english.formatDateRange(range)]).toEqual([
    expectedJapanese,
    expectedEnglish,
  ]);
});

it('formats a month', () => {
  expect([japanese.formatMonth('2025-08-11'), english.formatMonth('2025-08-11')]).toEqual([
    '8月',
    'Aug',
  ]);
});

it('names the day after the current one in Japan', () => {
  const now = toInstant('2027-01-26', '23:59');
  expect(japanese.formatRelativeDateTime(toInstant('2027-01-27', '08:40'), now)).toBe('明日 8:40');
});

it('keeps placeholder syntax in a title as text', () => {
  expect(english.t('timetable.alsoEvents', { titles: '{{titles}} $t(common.save) <b>' })).toBe(
    'also {{titles}} $t(common.save) <b>',
  );
});
