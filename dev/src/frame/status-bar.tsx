import { toLocalTime } from '@campus/domain/time';
import BatteryIcon from 'lucide-react-native/icons/battery-full';
import PlaneIcon from 'lucide-react-native/icons/plane';
import WifiIcon from 'lucide-react-native/icons/wifi';

import { useClockTime } from '../panel/use-clock-time';
import { useStoreState } from '../panel/use-store-state';
import type { Preview } from '../preview';

type StatusBarProps = { preview: Preview; onMarkerPress: () => void };

export function StatusBar({ preview, onMarkerPress }: StatusBarProps) {
  const now = useClockTime(preview.services.clock);
  const { isOnline } = useStoreState(preview.conditions);
  const NetworkIcon = isOnline ? WifiIcon : PlaneIcon;

  return (
    <div className="status-bar">
      <span aria-hidden>{toLocalTime(now).replace(/^0/, '')}</span>
      <button className="sample-marker" onClick={onMarkerPress}>
        Sample data
      </button>
      <span className="status-bar-icons" aria-hidden>
        <NetworkIcon size="1.1em" color="currentColor" strokeWidth={2.5} />
        <BatteryIcon size="1.4em" color="currentColor" />
      </span>
    </div>
  );
}
