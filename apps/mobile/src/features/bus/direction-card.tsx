import type { BoardDirection } from '@campus/domain/bus/board';
import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { getTripKey } from '@campus/domain/bus/trip-instance';
import type { Instant } from '@campus/domain/time';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { useBusFormatters } from './bus-formatters';
import { DepartureRow } from './departure-row';
import { RouteTile } from './route-tile';

const COLLAPSED_ROW_COUNT = 3;

type DirectionCardProps = { index: ScheduleIndex; direction: BoardDirection; now: Instant };

export function DirectionCard({ index, direction, now }: DirectionCardProps) {
  const { t, formatName, formatDestination } = useBusFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { route, departures } = direction;
  const isExpandable = departures.length > COLLAPSED_ROW_COUNT;
  const visibleDepartures = isExpanded ? departures : departures.slice(0, COLLAPSED_ROW_COUNT);
  const title = formatName(route);
  const subtitle = formatDestination(direction);
  const action = t(isExpanded ? 'bus.showFewer' : 'bus.showLater');
  const chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;

  return (
    <ListGroup>
      <ListRow
        isTitleBold
        title={title}
        subtitle={subtitle}
        leading={<RouteTile index={index} route={route} />}
        trailing={isExpandable && <Icon icon={chevron} size={18} color="textSecondary" />}
        accessibilityLabel={isExpandable ? [title, subtitle, action].join(', ') : undefined}
        onPress={isExpandable ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {visibleDepartures.map((departure) => (
        <DepartureRow
          key={`${getTripKey(departure)} ${departure.stopSequence}`}
          departure={departure}
          now={now}
        />
      ))}
    </ListGroup>
  );
}
