import { applySyncResult, type LmsLink } from '@campus/domain/lms/lms-link';
import type { LmsResult } from '@campus/domain/lms/lms-result';
import { planSync } from '@campus/domain/lms/sync-plan';

import { writePersonalData, type AppContext } from '../../data/app-context';
import { listAssignments, putAssignment } from '../../data/assignments/assignments';
import { putLmsLink } from '../../data/lms/lms-link-repository';
import { readSettings } from '../../data/settings/settings';
import { createDeviceFormatters } from '../../i18n/formatters';
import type { NotificationContent } from '../../platform/notifications/notifications';
import { createChangeNotifications, createSummaryNotifications } from './sync-notifications';

/** Writes the link and the assignments in one transaction, and returns what to notify. */
export function storeSyncResult(
  context: AppContext,
  link: LmsLink,
  result: LmsResult,
): Promise<NotificationContent[]> {
  const { clock, device } = context.services;
  const now = clock.getNow();

  return writePersonalData(context, async (transaction) => {
    await putLmsLink(transaction, applySyncResult(link, result, now));
    if (result.kind !== 'listed') return [];

    const settings = await readSettings(transaction);
    const plan = planSync({
      assignments: await listAssignments(transaction),
      items: result.items,
      defaultReminderOffsets: settings.assignmentReminderOffsets,
      now,
      createId: device.createUuid,
    });
    for (const assignment of [...plan.added, ...plan.updated]) {
      await putAssignment(transaction, assignment);
    }

    const formatters = createDeviceFormatters(settings, device);
    return link.hasSynced
      ? createChangeNotifications(plan, formatters)
      : createSummaryNotifications(result.items.length, formatters);
  });
}
