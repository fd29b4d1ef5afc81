import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { useConfirm } from './confirm';
import { StackScreen } from './stack-screen';
import { showToast } from './toast';
import { useDiscardPrompt } from './use-discard-prompt';

export type Deletion = {
  mutation: UseMutationResult<void, Error, void>;
  label: string;
  promptTitle: string;
  promptMessage: string;
  deletedMessage: string;
};

type EditorScreenProps<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  saveMutation: UseMutationResult<void, Error, Values>;
  savedMessage: string;
  /** Runs after validation. Resolving to false keeps the editor open without saving. */
  confirmSave?: (values: Values) => Promise<boolean>;
  deletion?: Deletion;
  children: ReactNode;
};

/** Closes after a save or a delete. After a failure it stays open with the entered values. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  saveMutation,
  savedMessage,
  confirmSave,
  deletion,
  children,
}: EditorScreenProps<Values>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const closeWithoutPrompt = useDiscardPrompt(isDirty);
  // The second tap of a double tap can arrive before the button renders as disabled.
  const isSavingRef = useRef(false);

  function closeWithToast(message: string) {
    closeWithoutPrompt();
    showToast({ message });
  }

  async function saveValues(values: Values) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    if (confirmSave && !(await confirmSave(values))) {
      isSavingRef.current = false;
      return;
    }
    saveMutation.mutate(values, {
      onSuccess: () => closeWithToast(savedMessage),
      onError: () => {
        isSavingRef.current = false;
      },
    });
  }

  async function confirmDeletion({ mutation, ...text }: Deletion) {
    const isConfirmed = await confirm({
      title: text.promptTitle,
      message: text.promptMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutation.mutate(undefined, { onSuccess: () => closeWithToast(text.deletedMessage) });
  }

  return (
    <StackScreen
      title={title}
      navigation="close"
      action={
        <Button
          size="medium"
          label={t('common.save')}
          isLoading={saveMutation.isPending}
          onPress={() => void form.handleSubmit(saveValues)()}
        />
      }
    >
      {children}
      {deletion && (
        <Button
          variant="dangerSurface"
          label={deletion.label}
          isLoading={deletion.mutation.isPending}
          onPress={() => void confirmDeletion(deletion)}
        />
      )}
    </StackScreen>
  );
}
