import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import {
  updateRegistration,
  type RegistrationUpdate,
} from '../../data/registrations/registration-mutations';
import { useConfirmDiscard } from '../../ui/use-confirm-discard';

type TextDraft = {
  isOpen: boolean;
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  openDraft: () => void;
  saveDraft: (onSaved?: () => void) => void;
  dismissDraft: () => void;
};

/**
 * The state of a sheet that edits one text field. Dismissing saves the text. When the text exceeds
 * `maxLength` or its save has failed, dismissing asks whether to discard it.
 */
export function useTextDraft(
  storedText: string,
  maxLength: number,
  createUpdate: (text: string) => RegistrationUpdate,
): TextDraft {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState(storedText);
  const { mutate, isError, reset } = useAppMutation(updateRegistration);
  const confirmDiscard = useConfirmDiscard();
  const isTooLong = text.length > maxLength;

  function getError(): string | undefined {
    if (isTooLong) return t('common.tooLong', { maxLength: String(maxLength) });
    return isError ? t('common.saveFailed') : undefined;
  }
  const error = getError();

  function openDraft() {
    reset();
    setText(storedText);
    setIsOpen(true);
  }

  function saveDraft(onSaved?: () => void) {
    if (isTooLong) return;
    mutate(createUpdate(text.trim()), {
      onSuccess: () => {
        setIsOpen(false);
        onSaved?.();
      },
    });
  }

  async function discardOrReopenDraft() {
    setIsOpen(false);
    const isDiscarded = await confirmDiscard();
    if (!isDiscarded) setIsOpen(true);
  }

  function dismissDraft() {
    if (text === storedText) setIsOpen(false);
    else if (error === undefined) saveDraft();
    else void discardOrReopenDraft();
  }

  return { isOpen, text, error, setText, openDraft, saveDraft, dismissDraft };
}
