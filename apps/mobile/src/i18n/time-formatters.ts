import {
  countDaysBetween,
  getWeekday,
  toLocalDate,
  toLocalTime,
  type DateRange,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from '@campus/domain/time';
import type { TFunction } from 'i18next';

export type TimeFormatters = ReturnType<typeof createTimeFormatters>;

export function createTimeFormatters(t: TFunction, isDeviceInJapan: boolean) {
  const weekdayNames = {
    short: t('format.shortWeekdays').split(','),
    long: t('format.longWeekdays').split(','),
  };
  const monthNames = t('format.months').split(',');
  const zoneSuffix = isDeviceInJapan ? '' : ' JST';

  function formatWeekday(day: Weekday, length: 'short' | 'long' = 'short'): string {
    return weekdayNames[length][day - 1] ?? '';
  }

  function getDateParts(date: LocalDate): { weekday: string; month: string; day: string } {
    return {
      weekday: formatWeekday(getWeekday(date)),
      month: monthNames[Number(date.slice(5, 7)) - 1] ?? '',
      day: String(Number(date.slice(8))),
    };
  }

  /** `1月26日(火)`, `Tue, Jan 26`. */
  function formatDate(date: LocalDate): string {
    return t('format.date', getDateParts(date));
  }

  /** `1/26(火)`, `Tue, Jan 26`. */
  function formatShortDate(date: LocalDate): string {
    return t('format.shortDate', getDateParts(date));
  }

  /** `1月`, `Jan`. */
  function formatMonth(date: LocalDate): string {
    return t('format.month', getDateParts(date));
  }

  /** `1月26日`, `Jan 26`. */
  function formatMonthDay(date: LocalDate): string {
    return t('format.monthDay', getDateParts(date));
  }

  /** `10月5日〜10日`, `Oct 5–10`, or `Dec 28 – Jan 2` across months. */
  function formatDateRange(range: DateRange): string {
    const startDate = formatMonthDay(range.startDate);
    return range.startDate.slice(0, 7) === range.endDate.slice(0, 7)
      ? t('format.sameMonthRange', { startDate, endDay: getDateParts(range.endDate).day })
      : t('format.dateRange', { startDate, endDate: formatMonthDay(range.endDate) });
  }

  /** `今日`, `Tomorrow`, or the short date when it is more than one day from `now`. */
  function formatRelativeDate(date: LocalDate, now: Instant): string {
    const dayCount = countDaysBetween(toLocalDate(now), date);
    if (dayCount === -1) return t('format.yesterday');
    if (dayCount === 0) return t('format.today');
    if (dayCount === 1) return t('format.tomorrow');
    return formatShortDate(date);
  }

  /** `8:40`, without a time zone label. */
  function formatLocalTime(time: LocalTime): string {
    return time.replace(/^0/, '');
  }

  /** `8:40`, or `8:40 JST` on a device outside Japan. */
  function formatTime(instant: Instant): string {
    return formatLocalTime(toLocalTime(instant)) + zoneSuffix;
  }

  function formatTimeRange(startsAt: Instant, endsAt: Instant): string {
    return `${formatLocalTime(toLocalTime(startsAt))}–${formatTime(endsAt)}`;
  }

  function formatDateTime(instant: Instant): string {
    const date = formatShortDate(toLocalDate(instant));
    return t('format.dateTime', { date, time: formatTime(instant) });
  }

  function formatRelativeDateTime(instant: Instant, now: Instant): string {
    const date = formatRelativeDate(toLocalDate(instant), now);
    return t('format.dateTime', { date, time: formatTime(instant) });
  }

  return {
    isDeviceInJapan,
    formatWeekday,
    formatDate,
    formatShortDate,
    formatMonth,
    formatMonthDay,
    formatDateRange,
    formatRelativeDate,
    formatLocalTime,
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatRelativeDateTime,
  };
}
