import { isSyncAllowed, type LmsSyncTrigger } from '@campus/domain/lms/lms-link';
import type { LmsResult } from '@campus/domain/lms/lms-result';

import type { AppContext } from '../../data/app-context';
import { deleteLmsCredentials, readLmsCredentials } from '../../data/lms/lms-credentials';
import { readLmsLink } from '../../data/lms/lms-link-repository';
import type { LmsCredentials } from '../../data/lms/lms-source';
import { getErrorMessage } from '../../platform/logger/logger';
import { getLmsQueue, type LmsOutcome } from './lms-queue';
import { storeSyncResult } from './store-sync-result';
import { presentNotifications } from './sync-notifications';

export function syncLms(context: AppContext, trigger: LmsSyncTrigger): Promise<LmsOutcome> {
  const { lms } = context.services;
  return getLmsQueue(context).enqueueSync(() => runSync(context, trigger, lms.fetchAssignments));
}

/** Resumes a link in the `consent_required` state, once the student has agreed. */
export function syncLmsWithConsent(context: AppContext): Promise<LmsOutcome> {
  return getLmsQueue(context).enqueueOperation(() =>
    runSync(context, 'manual', (credentials) =>
      context.services.lms.signIn(credentials, { isConsentGranted: true }),
    ),
  );
}

async function runSync(
  context: AppContext,
  trigger: LmsSyncTrigger,
  fetchResult: (credentials: LmsCredentials) => Promise<LmsResult>,
): Promise<LmsOutcome> {
  const { clock, network, secureStorage, logger } = context.services;
  const link = await readLmsLink(context.personalDatabase);
  if (link === null || !isSyncAllowed(link, trigger, clock.getNow())) return { kind: 'skipped' };
  if (!network.isOnline()) return { kind: 'offline' };

  let credentials: LmsCredentials | null;
  try {
    credentials = await readLmsCredentials(secureStorage);
  } catch (error) {
    logger.logError(`Reading the manaba credentials failed: ${getErrorMessage(error)}`);
    return { kind: 'storage_unavailable' };
  }

  // A device backup restores the link without its credentials.
  const result: LmsResult = credentials ? await fetchResult(credentials) : { kind: 'auth_failed' };
  if (result.kind === 'error') logger.logError(`manaba sync failed with reason ${result.reason}.`);
  try {
    await presentNotifications(context, await storeSyncResult(context, link, result));
  } catch (error) {
    // The link does not record the rejection, so the next sync would send the password again.
    if (result.kind === 'auth_failed') await deleteLmsCredentials(secureStorage);
    throw error;
  }
  return result;
}
