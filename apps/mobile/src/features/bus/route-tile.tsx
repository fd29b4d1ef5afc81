import type { BusRoute } from '@campus/domain/bus/schedule';
import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';

import { IconTile } from '../../ui/icon-tile';
import { useIsLargeText } from '../../ui/text-scale';
import { getRouteHue, getRouteIcon } from './route-appearance';

/** Renders nothing at large text sizes, where the route's name needs the width. */
export function RouteTile({ index, route }: { index: ScheduleIndex; route: BusRoute }) {
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return <IconTile icon={getRouteIcon(index, route)} tint={getRouteHue(route)} size={40} isSolid />;
}
