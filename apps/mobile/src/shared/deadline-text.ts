import type { TimeLeft } from '@campus/domain/assignments/deadline';
import { toLocalDate, type Instant, type LocalDate } from '@campus/domain/time';

import type { Formatters } from '../i18n/formatters';
import type { ColorName } from '../ui/theme';

export type DeadlineText = { timeLeft: string; dueTime: string; color: ColorName };

export function describeDeadline(
  { dueAt, timeLeft, today }: { dueAt: Instant; timeLeft: TimeLeft; today: LocalDate },
  { t, formatTime, formatShortDate, formatMonthDay }: Formatters,
): DeadlineText {
  const { isOverdue, unit, count } = timeLeft;
  const dueDate = toLocalDate(dueAt);
  const time = formatTime(dueAt);
  // Each language uses the date form that fits beside a title.
  const dates = { monthDay: formatMonthDay(dueDate), shortDate: formatShortDate(dueDate) };
  const dueTime = dueDate === today ? time : t('assignments.dueAt', { ...dates, time });

  if (isOverdue) {
    return { timeLeft: t(`assignments.timeOverdue.${unit}`, { count }), dueTime, color: 'danger' };
  }
  return {
    timeLeft: count === 0 ? t('assignments.dueNow') : t(`assignments.timeLeft.${unit}`, { count }),
    dueTime,
    color: unit === 'day' ? 'text' : 'warning',
  };
}
