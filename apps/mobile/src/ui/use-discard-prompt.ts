import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { goBack } from './go-back';
import { useConfirmDiscard } from './use-confirm-discard';

/**
 * Asks before any navigation removes the screen while `isDirty` is true.
 * Returns a function that closes the screen without asking, for use after a save or a delete.
 */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmNavigation(repeatNavigation: () => void) {
    if (!(await confirmDiscard())) return;
    setIsClosing(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(isDirty && !isClosing, ({ repeat }) => {
    void confirmNavigation(repeat);
  });

  return function closeWithoutPrompt() {
    setIsClosing(true);
    disablePrevention();
    goBack();
  };
}
