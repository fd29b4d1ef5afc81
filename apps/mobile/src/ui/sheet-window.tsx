import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type SheetWindowProps = { label: string; onRequestClose: () => void; children: ReactNode };

/** Draws `children` above every screen, including native modal screens. */
export function SheetWindow({ label, onRequestClose, children }: SheetWindowProps) {
  // iOS refuses to present a Modal while another one is presented or is being dismissed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
