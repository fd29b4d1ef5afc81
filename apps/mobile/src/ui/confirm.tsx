import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { Sheet } from './sheet';

type ConfirmOptions = {
  title: string;
  message?: string;
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Resolves to false when the student cancels or dismisses the sheet. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (confirm === null) throw new Error('useConfirm requires a UiProvider ancestor.');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm: Confirm = (options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  };

  function settleRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      <Sheet
        isOpen={request !== null}
        onClose={() => settleRequest(false)}
        title={request?.title ?? ''}
        message={request?.message}
        footer={
          request && (
            <ButtonRow>
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => settleRequest(false)}
              />
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => settleRequest(true)}
              />
            </ButtonRow>
          )
        }
      >
        {request?.content}
      </Sheet>
    </ConfirmContext>
  );
}
