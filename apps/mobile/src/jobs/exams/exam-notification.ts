import type { CalendarEvent } from '@campus/domain/events/calendar-event';
import type { ExamChange } from '@campus/domain/exams/added-exam';
import { getExamTimes } from '@campus/domain/exams/exam-event';
import { getEventPath } from '@campus/domain/item-paths';
import { toLocalDate } from '@campus/domain/time';

import type { Formatters } from '../../i18n/formatters';
import type { NotificationContent } from '../../platform/notifications/notifications';

export function createExamNotification(
  { kind, addedExam: { exam } }: ExamChange,
  event: CalendarEvent,
  { t, joinParts, formatShortDate, formatTimeRange }: Formatters,
): NotificationContent {
  const { startsAt, endsAt } = getExamTimes(exam);
  const schedule = joinParts([
    formatShortDate(toLocalDate(startsAt)),
    formatTimeRange(startsAt, endsAt),
    exam.room ?? t('exams.notification.noRoom'),
  ]);
  return {
    title: t(`exams.notification.${kind}`, { title: event.title }),
    body: kind === 'withdrawn' ? t('exams.notification.withdrawnBody') : schedule,
    path: getEventPath(event.id),
  };
}
