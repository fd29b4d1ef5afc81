import type { LmsLink } from '@campus/domain/lms/lms-link';
import { isLmsSuccess } from '@campus/domain/lms/lms-result';

import type { AppContext } from '../../data/app-context';
import { writeLmsCredentials } from '../../data/lms/lms-credentials';
import type { LmsCredentials, LmsSignInOptions } from '../../data/lms/lms-source';
import { requestNotificationPermission } from '../../data/notifications/notification-permission';
import { getErrorMessage } from '../../platform/logger/logger';
import { runLogged } from '../run-logged';
import { getLmsQueue, type LmsOutcome } from './lms-queue';
import { storeSyncResult } from './store-sync-result';
import { presentNotifications } from './sync-notifications';

const NEW_LINK: LmsLink = {
  syncState: 'ok',
  lastSyncAt: null,
  lastAttemptAt: null,
  hasSynced: false,
};

export type LinkRequest = LmsSignInOptions & { credentials: LmsCredentials };

/** Links or relinks. Nothing is stored unless the sign-in succeeds. */
export function linkLmsAccount(context: AppContext, request: LinkRequest): Promise<LmsOutcome> {
  return getLmsQueue(context).enqueueOperation(() => runLink(context, request));
}

async function runLink(
  context: AppContext,
  { credentials, isConsentGranted }: LinkRequest,
): Promise<LmsOutcome> {
  const { lms, network, secureStorage, logger } = context.services;
  if (!network.isOnline()) return { kind: 'offline' };
  const result = await lms.signIn(credentials, { isConsentGranted });
  if (!isLmsSuccess(result)) return result;

  try {
    await writeLmsCredentials(secureStorage, credentials);
  } catch (error) {
    logger.logError(`Writing the manaba credentials failed: ${getErrorMessage(error)}`);
    await lms.clearSession();
    return { kind: 'storage_unavailable' };
  }

  const notifications = await storeSyncResult(context, NEW_LINK, result);
  // The system drops a notification that is presented before the permission is granted.
  await runLogged(context, 'notification permission', () => requestNotificationPermission(context));
  await presentNotifications(context, notifications);
  return result;
}
