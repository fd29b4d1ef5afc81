import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppMutation, useServices } from '../../data/app-context-hooks';
import type { LmsCredentials } from '../../data/lms/lms-source';
import { linkLmsAccount, type LinkRequest } from '../../jobs/lms-sync/link-account';
import type { LmsOutcome } from '../../jobs/lms-sync/lms-queue';
import { goBack } from '../../ui/go-back';
import { showToast } from '../../ui/toast';
import { getLmsProblem, type LmsProblem } from './lms-problem';
import { useConsentPrompt } from './use-consent-prompt';

export type LinkAccountAction = {
  submit: (credentials: LmsCredentials) => void;
  isPending: boolean;
  problem: LmsProblem | null;
};

/** Closes the screen after a successful sign-in, unless the student has already left it. */
export function useLinkAccount(): LinkAccountAction {
  const { t } = useTranslation();
  const { device } = useServices();
  const promptForConsent = useConsentPrompt();
  const mutation = useAppMutation(linkLmsAccount);
  // `isPending` renders too late to stop a double tap from posting a wrong password twice.
  const isSendingRef = useRef(false);

  function sendRequest(request: LinkRequest): void {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    mutation.mutate(request, {
      onSuccess: (outcome) => void handleOutcome(outcome, request),
      onSettled: () => {
        isSendingRef.current = false;
      },
    });
  }

  async function handleOutcome(outcome: LmsOutcome, request: LinkRequest): Promise<void> {
    if (outcome.kind === 'consent_required') {
      mutation.reset();
      const isConsentGranted = await promptForConsent(outcome.attributeNames);
      if (isConsentGranted) sendRequest({ ...request, isConsentGranted });
    } else if (outcome.kind === 'listed' || outcome.kind === 'list_not_found') {
      device.playHaptic('success');
      showToast({ message: t('lms.linked') });
      goBack();
    } else {
      device.playHaptic('warning');
    }
  }

  return {
    submit: (credentials) => sendRequest({ credentials, isConsentGranted: false }),
    isPending: mutation.isPending,
    problem: getLmsProblem(mutation.data),
  };
}
