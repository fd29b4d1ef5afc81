import type { Assignment } from '@campus/domain/assignments/assignment';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../data/app-context-hooks';
import { setAssignmentDone } from '../data/assignments/assignments';
import { showToast } from '../ui/toast';

type DoneChange = { assignment: Assignment; isDone: boolean };

/** Completes or reopens an assignment, then offers to undo it. */
export function useSetDoneMutation(): UseMutationResult<void, Error, DoneChange> {
  const { t } = useTranslation();
  const { mutate: revertChange } = useAppMutation(setAssignmentDone);

  return useAppMutation(async (context, { assignment: { id, title }, isDone }: DoneChange) => {
    await setAssignmentDone(context, { id, isDone });
    context.services.device.playHaptic(isDone ? 'success' : 'selection');
    showToast({
      message: t(isDone ? 'assignments.markedDone' : 'assignments.reopened', { title }),
      action: { label: t('common.undo'), onPress: () => revertChange({ id, isDone: !isDone }) },
    });
  });
}
