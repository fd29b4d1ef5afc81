import { useEffect, useState } from 'react';

import { ControlPanel } from '../panel/control-panel';
import type { Preview } from '../preview';

export const PREVIEW_READY_MESSAGE = 'preview-ready';

/** The app runs in an iframe, so that its window dimensions and modals are a phone's. */
export function DesktopFrame() {
  const [preview, setPreview] = useState<Preview>();

  useEffect(() => {
    function handleMessage({ data }: MessageEvent) {
      if (data === PREVIEW_READY_MESSAGE) setPreview(window.frames[0]?.preview);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div className="desktop">
      <iframe title="Phone" src={location.href} />
      <aside>{preview && <ControlPanel preview={preview} />}</aside>
    </div>
  );
}
