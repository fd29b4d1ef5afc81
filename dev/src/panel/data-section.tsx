import { getErrorMessage } from '@campus/mobile/src/platform/logger/logger';
import { useState } from 'react';

import type { Preview } from '../preview';
import { PanelSection } from './panel-section';

export function DataSection({ preview }: { preview: Preview }) {
  const [message, setMessage] = useState('Courses, weekly events and deadlines for this term.');

  function loadTypicalWeek() {
    preview.loadTypicalWeek().then(
      () => setMessage('The typical week is loaded.'),
      (error: unknown) => setMessage(`Loading failed: ${getErrorMessage(error)}`),
    );
  }

  function reinstallApp() {
    localStorage.clear();
    location.assign('/');
  }

  return (
    <PanelSection title="Sample data">
      <div className="button-row">
        <button className="primary" onClick={loadTypicalWeek}>
          Load a typical week
        </button>
        <button onClick={reinstallApp}>Reset to a fresh install</button>
      </div>
      <p role="status">{message}</p>
    </PanelSection>
  );
}
