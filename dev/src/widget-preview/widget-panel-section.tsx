import { useState } from 'react';
import { useColorScheme } from 'react-native';

import { PanelSection } from '../panel/panel-section';
import { useClockTime } from '../panel/use-clock-time';
import { useStoreState } from '../panel/use-store-state';
import type { Preview } from '../preview';
import { WidgetGallery } from './widget-gallery';

export function WidgetPanelSection({ preview }: { preview: Preview }) {
  const { snapshot } = useStoreState(preview.widget);
  const now = useClockTime(preview.services.clock);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isOpen, setIsOpen] = useState(false);

  return (
    <PanelSection title="Widgets">
      <button disabled={!snapshot} onClick={() => setIsOpen(true)}>
        Show the widgets
      </button>
      {snapshot && isOpen && (
        <div
          role="dialog"
          aria-label="Widgets"
          style={{ position: 'fixed', inset: 0, zIndex: 1, overflow: 'auto' }}
        >
          <WidgetGallery snapshot={snapshot} now={now} colorScheme={colorScheme} />
          <button
            autoFocus
            style={{ position: 'fixed', bottom: 8, right: 8 }}
            onClick={() => setIsOpen(false)}
          >
            Back
          </button>
        </div>
      )}
    </PanelSection>
  );
}
