import { findRouteRotation } from '@campus/domain/bus/route-rotation';
import type { BusRoute } from '@campus/domain/bus/schedule';
import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { HUES, type Hue } from '@campus/domain/hue';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';

import type { IconComponent } from '../../ui/icon';
import { HUE_COLORS } from '../../ui/tokens';

const ROTATION_ICONS = { clockwise: RotateCwIcon, counterclockwise: RotateCcwIcon };
/** The offsets of the red, green and blue digits in `#RRGGBB`. */
const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function getColorDistance(first: string, second: string): number {
  return Math.hypot(
    ...CHANNEL_OFFSETS.map((offset) => readChannel(first, offset) - readChannel(second, offset)),
  );
}

/** Returns the hue nearest to the operator's colour, which itself may lack contrast. */
export function getRouteHue({ color }: BusRoute): Hue {
  if (color === null) return 'violet';
  const getDistance = (hue: Hue) => getColorDistance(HUE_COLORS.light[hue].base, color);
  return HUES.reduce((nearest, hue) => (getDistance(hue) < getDistance(nearest) ? hue : nearest));
}

export function getRouteIcon(index: ScheduleIndex, route: BusRoute): IconComponent {
  const rotation = findRouteRotation(index, route.id);
  return rotation === null ? BusFrontIcon : ROTATION_ICONS[rotation];
}
