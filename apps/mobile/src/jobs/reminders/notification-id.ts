import type { Reminder } from '@campus/domain/reminders/reminder';
import type { Instant } from '@campus/domain/time';
import type { Occurrence } from '@campus/domain/timetable/occurrences';

import type { Formatters } from '../../i18n/formatters';

function listOccurrenceValues(occurrence: Occurrence, formatters: Formatters): unknown[] {
  const { key, startsAt, room } = occurrence;
  return [key, startsAt, room, formatters.formatOccurrenceTitle(occurrence)];
}

function listContentValues(reminder: Reminder, formatters: Formatters): unknown[] {
  switch (reminder.kind) {
    case 'occurrence':
      return listOccurrenceValues(reminder.occurrence, formatters);
    case 'assignment': {
      const { id, title, courseTitle } = reminder.assignment;
      return [id, reminder.dueAt, title, courseTitle];
    }
    case 'substitute_day': {
      const { timetableDay, firstClass } = reminder;
      return [timetableDay, firstClass && listOccurrenceValues(firstClass, formatters)];
    }
    case 'registration_deadline':
      return [reminder.term];
    case 'leave':
      return [
        reminder.homeStop.name,
        reminder.route.id,
        listOccurrenceValues(reminder.firstClass, formatters),
      ];
  }
}

/**
 * The id holds every value that the notification's text depends on. Equal ids therefore mean that
 * nothing needs scheduling again, without translating the text to find out.
 */
export function getNotificationId(reminder: Reminder, formatters: Formatters): string {
  const { language, isDeviceInJapan } = formatters;
  const values = [
    reminder.kind,
    language,
    isDeviceInJapan,
    listContentValues(reminder, formatters),
  ];
  return `${reminder.fireAt}:${encodeURIComponent(JSON.stringify(values))}`;
}

export function parseFireAt(notificationId: string): Instant {
  return Number.parseInt(notificationId, 10);
}
