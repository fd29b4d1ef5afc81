import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import type { LmsOutcome } from '../../jobs/lms-sync/lms-queue';
import { useIsLmsSyncing, useSyncLmsMutation } from '../../jobs/lms-sync/lms-sync-hooks';
import { syncLmsWithConsent } from '../../jobs/lms-sync/sync-lms';
import { showToast } from '../../ui/toast';
import { useConsentPrompt } from './use-consent-prompt';

type SyncNowAction = {
  syncNow: () => void;
  isSyncing: boolean;
  /** The one failure that the link's `syncState` does not record. */
  problem: 'storage_unavailable' | null;
};

export function useSyncNow(): SyncNowAction {
  const { t } = useTranslation();
  const promptForConsent = useConsentPrompt();
  const isSyncing = useIsLmsSyncing();
  const syncMutation = useSyncLmsMutation();
  const consentMutation = useAppMutation(syncLmsWithConsent);

  async function handleOutcome(outcome: LmsOutcome): Promise<void> {
    if (outcome.kind === 'listed') showToast({ message: t('lms.account.upToDate') });
    if (outcome.kind === 'consent_required' && (await promptForConsent(outcome.attributeNames))) {
      consentMutation.mutate(undefined, { onSuccess: handleOutcome });
    }
  }

  return {
    syncNow: () => syncMutation.mutate(undefined, { onSuccess: handleOutcome }),
    isSyncing: isSyncing || consentMutation.isPending,
    problem: syncMutation.data?.kind === 'storage_unavailable' ? 'storage_unavailable' : null,
  };
}
