import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import {
  updateRegistration,
  type RegistrationUpdate,
} from '../../data/registrations/registration-mutations';

type TextDraft = {
  isOpen: boolean;
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  openDraft: () => void;
  saveDraft: (onSaved?: () => void) => void;
  dismissDraft: () => void;
};

/** The state of a sheet that edits one text field. Dismissing saves, so no typed text is lost. */
export function useTextDraft(
  storedText: string,
  maxLength: number,
  createUpdate: (text: string) => RegistrationUpdate,
): TextDraft {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState(storedText);
  const { mutate, isError } = useAppMutation(updateRegistration);

  function getError(): string | undefined {
    if (text.length > maxLength) return t('common.tooLong', { maxLength: String(maxLength) });
    return isError ? t('common.saveFailed') : undefined;
  }
  const error = getError();

  function openDraft() {
    // After an error, the draft is the only copy of the typed text.
    if (error === undefined) setText(storedText);
    setIsOpen(true);
  }

  function saveDraft(onSaved?: () => void) {
    if (text.length > maxLength) return;
    mutate(createUpdate(text.trim()), {
      onSuccess: () => {
        setIsOpen(false);
        onSaved?.();
      },
    });
  }

  function dismissDraft() {
    if (error !== undefined || text === storedText) setIsOpen(false);
    else saveDraft();
  }

  return { isOpen, text, error, setText, openDraft, saveDraft, dismissDraft };
}
