import { LmsPanelSection } from '../lms/lms-panel-section';
import type { Preview } from '../preview';
import { WidgetPanelSection } from '../widget-preview/widget-panel-section';
import { ClockSection } from './clock-section';
import { DataSection } from './data-section';
import { NotificationsSection } from './notifications-section';
import { PhoneSection } from './phone-section';

export function ControlPanel({ preview, onClose }: { preview: Preview; onClose?: () => void }) {
  return (
    <div className="panel" lang="en">
      <header>
        <h1>Control panel</h1>
        {onClose && <button onClick={onClose}>Close</button>}
      </header>
      <DataSection preview={preview} />
      <ClockSection preview={preview} />
      <PhoneSection preview={preview} />
      <NotificationsSection notifications={preview.notifications} />
      <LmsPanelSection lms={preview.lms} clock={preview.services.clock} />
      <WidgetPanelSection preview={preview} />
    </div>
  );
}
