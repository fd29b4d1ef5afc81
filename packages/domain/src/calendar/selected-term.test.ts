import { expect, it } from 'vitest';

import { buildCalendar } from '../../test/builders.ts';
import { resolveCalendar } from './resolve-calendar.ts';
import { getCurrentTerm, getSelectedTerm } from './selected-term.ts';

const calendars = [buildCalendar()] as const;
const manualSelection = { academicYear: 2026, term: 'spring_A', selectedOn: '2026-12-01' } as const;

it.each([
  ['2027-01-26', 2026, 'fall_C'],
  ['2026-04-02', 2026, 'spring_A'],
  ['2026-08-20', 2026, 'fall_A'],
  ['2026-12-30', 2026, 'fall_C'],
  ['2027-03-01', 2027, 'spring_A'],
])('follows %s to %i %s', (date, academicYear, term) => {
  expect(getCurrentTerm(calendars, date)).toEqual({ academicYear, term });
});

it('keeps a manual choice through a vacation', () => {
  expect(getSelectedTerm(calendars, manualSelection, '2027-01-05').term).toBe('spring_A');
});

it('drops a manual choice when the next term starts', () => {
  expect(getSelectedTerm(calendars, manualSelection, '2027-01-06').term).toBe('fall_C');
});

it('gives an unpublished year the previous term ranges as provisional dates', () => {
  expect(resolveCalendar(calendars, 2027)).toMatchObject({
    isProvisional: true,
    termRanges: expect.arrayContaining([
      { term: 'fall_C', startDate: '2028-01-06', endDate: '2028-02-16' },
    ]),
    noClassDays: [],
    substituteDays: [],
  });
});
