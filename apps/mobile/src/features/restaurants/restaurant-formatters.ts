import { isClosingNextDay, type OpeningStatus } from '@campus/domain/restaurants/opening-hours';
import type { OpeningInterval, Restaurant } from '@campus/domain/restaurants/restaurant';
import {
  countDaysBetween,
  DAY_MS,
  getWeekday,
  toLocalDate,
  toLocalTime,
  type Instant,
} from '@campus/domain/time';

import type { Formatters } from '../../i18n/formatters';
import type { ColorName } from '../../ui/theme';

const MIDNIGHT = '00:00';

export const STATUS_COLORS: Record<OpeningStatus['kind'], ColorName> = {
  open: 'success',
  always_open: 'success',
  closing_soon: 'warning',
  closed: 'textSecondary',
  unknown: 'textSecondary',
};

export function formatPriceBand(priceBand: number): string {
  return '¥'.repeat(priceBand);
}

/** `Ramen · ¥`. */
export function formatCategory(
  { t, joinParts }: Formatters,
  { cuisine, priceBand }: Restaurant,
): string {
  return joinParts([t(`restaurants.cuisine.${cuisine}`), formatPriceBand(priceBand)]);
}

function formatUpcomingTime(formatters: Formatters, instant: Instant, now: Instant): string {
  const { t, formatTime, formatWeekday } = formatters;
  const date = toLocalDate(instant);
  const dayCount = countDaysBetween(toLocalDate(now), date);
  const time = formatTime(instant);
  if (dayCount === 0) return time;
  if (dayCount === 1) return t('restaurants.hours.tomorrow', { time });
  return t('restaurants.hours.weekday', { weekday: formatWeekday(getWeekday(date)), time });
}

/** A closing time in the coming night reads as part of today. */
function formatClosingTime(formatters: Formatters, closesAt: Instant, now: Instant): string {
  const { t, formatTime } = formatters;
  const isTonight = toLocalDate(closesAt) !== toLocalDate(now) && closesAt - now <= DAY_MS;
  if (!isTonight) return formatUpcomingTime(formatters, closesAt, now);
  const time = formatTime(closesAt);
  return toLocalTime(closesAt) === MIDNIGHT
    ? time.replace('0:00', '24:00')
    : t('restaurants.hours.nextDay', { time });
}

export function formatStatus(formatters: Formatters, status: OpeningStatus, now: Instant): string {
  const { t } = formatters;
  switch (status.kind) {
    case 'unknown':
      return t('restaurants.status.unknown');
    case 'always_open':
      return t('restaurants.status.alwaysOpen');
    case 'open':
      return t('restaurants.status.open', {
        time: formatClosingTime(formatters, status.closesAt, now),
      });
    case 'closing_soon':
      return t('restaurants.status.closingSoon', {
        time: formatClosingTime(formatters, status.closesAt, now),
      });
    case 'closed':
      if (status.opensAt === null) return t('restaurants.status.closed');
      return t('restaurants.status.opensAt', {
        time: formatUpcomingTime(formatters, status.opensAt, now),
      });
  }
}

/** `11:00–14:30`, `17:00–24:00`, `11:00–翌2:00` or `24 hours`. */
export function formatInterval(
  { t, formatLocalTime }: Formatters,
  interval: OpeningInterval,
): string {
  if (interval.open === MIDNIGHT && interval.close === MIDNIGHT) {
    return t('restaurants.hours.allDay');
  }
  const open = formatLocalTime(interval.open);
  if (interval.close === MIDNIGHT) return `${open}–24:00`;
  const time = formatLocalTime(interval.close);
  return `${open}–${isClosingNextDay(interval) ? t('restaurants.hours.nextDay', { time }) : time}`;
}
