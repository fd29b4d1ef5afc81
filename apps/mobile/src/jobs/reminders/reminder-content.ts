import { getAgendaPath, getAssignmentPath, getOccurrencePath } from '@campus/domain/item-paths';
import { selectText } from '@campus/domain/language';
import type { Reminder } from '@campus/domain/reminders/reminder';
import type { ReminderOffset } from '@campus/domain/reminders/reminder-offset';

import type { Formatters } from '../../i18n/formatters';
import type { NotificationContent } from '../../platform/notifications/notifications';

function formatTimeLeft(offset: ReminderOffset, { t }: Formatters): string {
  if (offset === 1440) return t('reminders.tomorrow');
  if (offset >= 60) return t('reminders.inHours', { count: offset / 60 });
  return t('reminders.inMinutes', { count: offset });
}

export function createReminderContent(
  reminder: Reminder,
  formatters: Formatters,
): NotificationContent {
  const { t, joinParts, formatTime, formatOccurrenceTitle } = formatters;
  switch (reminder.kind) {
    case 'occurrence': {
      const { occurrence, offset } = reminder;
      return {
        title: joinParts([formatOccurrenceTitle(occurrence), formatTimeLeft(offset, formatters)]),
        body: joinParts([
          t('reminders.startsAt', { time: formatTime(occurrence.startsAt) }),
          occurrence.room,
        ]),
        path: getOccurrencePath(occurrence),
      };
    }
    case 'assignment': {
      const { assignment, dueAt, offset } = reminder;
      return {
        title: joinParts([assignment.title, formatTimeLeft(offset, formatters)]),
        body: joinParts([
          assignment.courseTitle,
          t('reminders.dueAt', { dateTime: formatters.formatDateTime(dueAt) }),
        ]),
        path: getAssignmentPath(assignment.id),
      };
    }
    case 'substitute_day': {
      const { timetableDay, firstClass, date } = reminder;
      const weekday = formatters.formatWeekday(timetableDay, 'long');
      return {
        title: t('reminders.substituteDayTitle', { weekday }),
        body: firstClass
          ? t('reminders.substituteDayFirstClass', {
              title: formatOccurrenceTitle(firstClass),
              time: formatTime(firstClass.startsAt),
            })
          : t('reminders.substituteDayNoClass'),
        path: getAgendaPath(date),
      };
    }
    case 'registration_deadline':
      return {
        title: t('reminders.registrationDeadlineTitle', {
          term: formatters.formatTerm(reminder.term),
        }),
        body: t('reminders.registrationDeadlineBody'),
        path: getAgendaPath(reminder.date),
      };
    case 'leave':
      return {
        title: t('travel.leaveTitle'),
        body: t('travel.leaveBody', {
          time: formatTime(reminder.departsAt),
          stop: selectText(formatters.language, reminder.homeStop.name, reminder.homeStop.nameEn),
          route: selectText(formatters.language, reminder.route.name, reminder.route.nameEn),
          title: formatOccurrenceTitle(reminder.firstClass),
        }),
        path: getAgendaPath(reminder.firstClass.date),
      };
  }
}
