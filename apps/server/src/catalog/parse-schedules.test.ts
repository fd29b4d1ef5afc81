import { describe, expect, it } from 'vitest';

import { buildSchedule } from '@campus/domain/test/builders';

import { isKnownLabel, parseSchedules } from './parse-schedules.ts';

describe('terms', () => {
  it.each([
    ['秋AB', ['fall_A', 'fall_B']],
    ['春C秋A', ['spring_C', 'fall_A']],
    ['春AC', ['spring_A', 'spring_C']],
    ['通年', ['spring_A', 'spring_B', 'spring_C', 'fall_A', 'fall_B', 'fall_C']],
    ['春学期', ['spring_A', 'spring_B', 'spring_C']],
    ['秋学期', ['fall_A', 'fall_B', 'fall_C']],
    ['夏季休業中', ['summer_break']],
    ['春AB春季休業中', ['spring_A', 'spring_B', 'spring_break']],
    ['春C秋A夏季休業中', ['spring_C', 'summer_break', 'fall_A']],
    ['秋ＡＢ', ['fall_A', 'fall_B']],
  ])('parses %s', (cell, terms) => {
    expect(parseSchedules(cell, '')).toEqual([{ terms, slots: [], nonWeeklyLabels: [] }]);
  });

  it('keeps an unknown term as a label', () => {
    expect(parseSchedules('秋C冬季', '')).toEqual([buildSchedule(['fall_C'], {}, ['冬季'])]);
  });
});

describe('slots', () => {
  it.each([
    ['月1,2', { 1: [1, 2] }],
    ['土4-6', { 6: [4, 5, 6] }],
    ['火・金3,4', { 2: [3, 4], 5: [3, 4] }],
    ['水4,木3', { 3: [4], 4: [3] }],
    ['水4,5,木3', { 3: [4, 5], 4: [3] }],
    ['日2-5', { 7: [2, 3, 4, 5] }],
    ['月3,6', { 1: [3, 6] }],
    ['木7,8', { 4: [7, 8] }],
  ])('parses %s', (cell, periodsByDay) => {
    expect(parseSchedules('秋C', cell)).toEqual([buildSchedule(['fall_C'], periodsByDay)]);
  });

  it.each(['集中', '応談1,2', '火', 'オンデマンド', '月9', '月5-3'])(
    'keeps %s as a label',
    (cell) => {
      expect(parseSchedules('秋C', cell)).toEqual([buildSchedule(['fall_C'], {}, [cell])]);
    },
  );
});

describe('labels', () => {
  it.each(['集中', '応談', '随時', 'フルオンデマンド3,4', 'NT', '月・火'])('knows %s', (label) => {
    expect(isKnownLabel(label)).toBe(true);
  });

  it.each(['オンデマンド', '月9'])('does not know %s', (label) => {
    expect(isKnownLabel(label)).toBe(false);
  });
});

describe('lines', () => {
  it('pairs equal line counts by index', () => {
    expect(parseSchedules('秋AB\n秋C', '月3-5\n月3,4')).toEqual([
      buildSchedule(['fall_A', 'fall_B'], { 1: [3, 4, 5] }),
      buildSchedule(['fall_C'], { 1: [3, 4] }),
    ]);
  });

  it('applies a single term line to every slot line', () => {
    expect(parseSchedules('秋C', '水5\n金3')).toEqual([
      buildSchedule(['fall_C'], { 3: [5] }),
      buildSchedule(['fall_C'], { 5: [3] }),
    ]);
  });

  it('applies a single slot line to every term line', () => {
    expect(parseSchedules('春A\n春B', '火2')).toEqual([
      buildSchedule(['spring_A'], { 2: [2] }),
      buildSchedule(['spring_B'], { 2: [2] }),
    ]);
  });

  it('keeps weekly and intensive terms apart', () => {
    expect(parseSchedules('春AB秋AB\n春C秋C', '水4\n集中')).toEqual([
      buildSchedule(['spring_A', 'spring_B', 'fall_A', 'fall_B'], { 3: [4] }),
      buildSchedule(['spring_C', 'fall_C'], {}, ['集中']),
    ]);
  });

  it('drops empty lines', () => {
    expect(parseSchedules('\n秋C\n', '水5')).toEqual([buildSchedule(['fall_C'], { 3: [5] })]);
  });

  it('returns no schedule for two empty cells', () => {
    expect(parseSchedules('', '')).toEqual([]);
  });

  it('rejects line counts that cannot be paired', () => {
    expect(() => parseSchedules('春A\n春B', '月1\n月2\n月3')).toThrow(
      'cannot pair 2 lines of 実施学期 with 3 lines of 曜時限.',
    );
  });
});
