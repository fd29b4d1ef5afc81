import type { OpeningStatus } from '@campus/domain/restaurants/opening-hours';
import { toInstant } from '@campus/domain/time';

import { createFormatters } from '../../i18n/formatters';
import { formatInterval, formatStatus } from './restaurant-formatters';

const JAPANESE = createFormatters('ja', true);
const NOW = toInstant('2027-01-26', '13:40');

it.each<[OpeningStatus, string]>([
  [{ kind: 'open', closesAt: toInstant('2027-01-26', '20:00') }, '20:00まで営業'],
  [{ kind: 'open', closesAt: toInstant('2027-01-27', '00:00') }, '24:00まで営業'],
  [{ kind: 'open', closesAt: toInstant('2027-01-27', '02:00') }, '翌2:00まで営業'],
  [{ kind: 'open', closesAt: toInstant('2027-01-29', '22:00') }, '金曜22:00まで営業'],
  [{ kind: 'closing_soon', closesAt: toInstant('2027-01-26', '14:00') }, 'まもなく閉店 14:00'],
  [{ kind: 'closed', opensAt: toInstant('2027-01-26', '17:30') }, '17:30に開店'],
  [{ kind: 'closed', opensAt: toInstant('2027-01-27', '07:00') }, '明日7:00に開店'],
  [{ kind: 'closed', opensAt: null }, '休業中'],
  [{ kind: 'always_open' }, '24時間営業'],
  [{ kind: 'unknown' }, '営業時間不明'],
])('formats the status %j as %s', (status, expectedText) => {
  expect(formatStatus(JAPANESE, status, NOW)).toBe(expectedText);
});

it('labels a time as JST on a device outside Japan', () => {
  const status = { kind: 'open', closesAt: toInstant('2027-01-26', '20:00') } as const;

  expect(formatStatus(createFormatters('en', false), status, NOW)).toBe('Open until 20:00 JST');
});

it.each([
  ['08:00', '20:00', '8:00–20:00'],
  ['17:00', '00:00', '17:00–24:00'],
  ['11:00', '02:00', '11:00–翌2:00'],
  ['00:00', '00:00', '24時間'],
])('formats the interval %s to %s as %s', (open, close, expectedText) => {
  expect(formatInterval(JAPANESE, { day: 1, open, close })).toBe(expectedText);
});
