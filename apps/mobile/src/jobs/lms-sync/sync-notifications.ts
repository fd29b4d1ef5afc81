import type { Assignment } from '@campus/domain/assignments/assignment';
import { getAssignmentPath } from '@campus/domain/item-paths';
import type { SyncPlan } from '@campus/domain/lms/sync-plan';

import type { AppContext } from '../../data/app-context';
import type { Formatters } from '../../i18n/formatters';
import type { NotificationContent } from '../../platform/notifications/notifications';
import { runLogged } from '../run-logged';

export function createSummaryNotifications(
  itemCount: number,
  { t }: Formatters,
): NotificationContent[] {
  if (itemCount === 0) return [];
  const title = t('lms.notification.summaryTitle', { count: itemCount });
  return [{ title, body: t('lms.notification.summaryBody'), path: '/deadlines' }];
}

export function createChangeNotifications(
  { added, rescheduled }: SyncPlan,
  formatters: Formatters,
): NotificationContent[] {
  return [
    ...added.map((assignment) => createContent('added', assignment, formatters)),
    ...rescheduled.map((assignment) => createContent('rescheduled', assignment, formatters)),
  ];
}

function createContent(
  change: 'added' | 'rescheduled',
  { id, title, courseTitle, dueAt }: Assignment,
  { t, joinParts, formatDateTime }: Formatters,
): NotificationContent {
  const deadline =
    dueAt === null
      ? t('lms.notification.noDeadline')
      : t('reminders.dueAt', { dateTime: formatDateTime(dueAt) });
  return {
    title: t(`lms.notification.${change}`, { title }),
    body: joinParts([courseTitle, deadline]),
    path: getAssignmentPath(id),
  };
}

/** Logs a failure, because the sync that produced `contents` is already committed. */
export function presentNotifications(
  context: AppContext,
  contents: NotificationContent[],
): Promise<void> {
  return runLogged(context, 'manaba notifications', async () => {
    for (const content of contents) await context.services.notifications.present(content);
  });
}
