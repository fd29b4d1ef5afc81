import { getTimeLeft } from '@campus/domain/assignments/deadline';
import { MINUTE_MS, toLocalDate, type Instant } from '@campus/domain/time';

import type { Formatters } from '../../i18n/formatters';
import type { ColorName } from '../../ui/theme';

const RELATIVE_SYNC_TIME_LIMIT_MINUTES = 60;

export type DeadlineText = { timeLeft: string; dueTime: string; color: ColorName };

export function describeDeadline(
  dueAt: Instant,
  now: Instant,
  { t, formatTime, formatShortDate, formatMonthDay }: Formatters,
): DeadlineText {
  const { isOverdue, unit, count } = getTimeLeft(dueAt, now);
  const dueDate = toLocalDate(dueAt);
  const time = formatTime(dueAt);
  // Each language uses the date form that fits beside a title.
  const dates = { monthDay: formatMonthDay(dueDate), shortDate: formatShortDate(dueDate) };
  const dueTime = dueDate === toLocalDate(now) ? time : t('assignments.dueAt', { ...dates, time });

  if (isOverdue) {
    return { timeLeft: t(`assignments.timeOverdue.${unit}`, { count }), dueTime, color: 'danger' };
  }
  return {
    timeLeft: count === 0 ? t('assignments.dueNow') : t(`assignments.timeLeft.${unit}`, { count }),
    dueTime,
    color: unit === 'day' ? 'text' : 'warning',
  };
}

export function describeLastSync(
  lastSyncAt: Instant | null,
  now: Instant,
  { t, formatRelativeDateTime }: Formatters,
): string {
  if (lastSyncAt === null) return t('assignments.sync.never');
  const minuteCount = Math.floor((now - lastSyncAt) / MINUTE_MS);
  if (minuteCount < 1) return t('assignments.sync.justNow');
  if (minuteCount < RELATIVE_SYNC_TIME_LIMIT_MINUTES) {
    return t('assignments.sync.minutesAgo', { count: minuteCount });
  }
  return t('assignments.sync.at', { dateTime: formatRelativeDateTime(lastSyncAt, now) });
}
