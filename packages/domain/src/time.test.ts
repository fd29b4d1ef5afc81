import { expect, it } from 'vitest';

import { addDays, getWeekday, getWeekStart, isLocalDate, toInstant, toLocalDate } from './time.ts';

it('starts a date at 15:00 UTC of the day before', () => {
  expect(toLocalDate(Date.parse('2027-01-25T15:00:00Z'))).toBe('2027-01-26');
});

it('reads a date and time as Japan time', () => {
  expect(toInstant('2027-01-26', '08:40')).toBe(Date.parse('2027-01-25T23:40:00Z'));
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('numbers Sunday 7', () => {
  expect(getWeekday('2027-01-31')).toBe(7);
});

it('puts Sunday in the week that started on the Monday before', () => {
  expect(getWeekStart('2027-01-31')).toBe('2027-01-25');
});

it.each(['2027-02-30', '2027-1-5', 'tomorrow', ''])('rejects "%s" as a date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});
