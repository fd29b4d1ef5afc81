import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './confirm';
import { goBack } from './go-back';

/**
 * Asks before any navigation removes the screen while `isDirty` is true.
 * Returns a function that closes the screen without asking, for use after a save or a delete.
 */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void) {
    const isConfirmed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsClosing(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(isDirty && !isClosing, ({ repeat }) => {
    void confirmDiscard(repeat);
  });

  return function closeWithoutPrompt() {
    setIsClosing(true);
    disablePrevention();
    goBack();
  };
}
