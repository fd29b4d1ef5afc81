import { useEffect, useState, type ReactNode } from 'react';

import { ControlPanel } from '../panel/control-panel';
import { useStoreState } from '../panel/use-store-state';
import type { Preview } from '../preview';
import { StatusBar } from './status-bar';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Draws the phone's system bars over the app. The marker opens the control panel as a sheet. */
export function PhoneFrame({ preview, children }: { preview: Preview; children: ReactNode }) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { isSplashScreenVisible } = useStoreState(preview.deviceActivity);
  const closePanel = () => setIsPanelOpen(false);

  useEffect(() => preview.notifications.subscribeToTaps(() => setIsPanelOpen(false)), [preview]);

  return (
    <>
      {children}
      {!isSplashScreenVisible && (
        <StatusBar preview={preview} onMarkerPress={() => setIsPanelOpen(true)} />
      )}
      <div className="home-indicator" />
      {isPanelOpen && (
        <dialog ref={showDialog} className="panel-sheet" onClose={closePanel}>
          <ControlPanel preview={preview} onClose={closePanel} />
        </dialog>
      )}
    </>
  );
}
