import {
  listNamedStops,
  listShortcutStops,
  type StopGroup,
  type StopGroupsByName,
} from '@campus/domain/bus/stop-groups';
import HouseIcon from 'lucide-react-native/icons/house';
import StarIcon from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { useAppMutation } from '../../data/app-context-hooks';
import { updateSettings } from '../../data/settings/settings';
import { useSettings } from '../../data/settings/settings-hooks';
import { Chip, ChipRow } from '../../ui/chip';
import { useBusFormatters } from './bus-formatters';

type StopChipsProps = { stopGroups: StopGroupsByName; selectedStop: StopGroup };

/** A stop that is selected elsewhere moves to the front. Pressing a chip keeps the order. */
export function StopChips({ stopGroups, selectedStop }: StopChipsProps) {
  const { formatName } = useBusFormatters();
  const settings = useSettings();
  const { mutate: saveSettings } = useAppMutation(updateSettings);
  const [leadingName, setLeadingName] = useState(selectedStop.name);
  const [pressedName, setPressedName] = useState<string | null>(null);
  const [previousName, setPreviousName] = useState(selectedStop.name);
  if (selectedStop.name !== previousName) {
    setPreviousName(selectedStop.name);
    if (selectedStop.name !== pressedName) setLeadingName(selectedStop.name);
  }

  const shortcutNames = listShortcutStops(stopGroups, settings).map((stop) => stop.name);
  const stops = listNamedStops(stopGroups, [leadingName, ...shortcutNames, selectedStop.name]);

  function getIcon({ name }: StopGroup) {
    if (name === settings.homeStopName) return HouseIcon;
    return settings.favoriteStopNames.includes(name) ? StarIcon : undefined;
  }

  function selectStop({ name }: StopGroup) {
    setPressedName(name);
    saveSettings({ selectedStopName: name });
  }

  return (
    // The key resets the scroll position when the first chip changes.
    <ChipRow key={leadingName}>
      {stops.map((stop) => (
        <Chip
          key={stop.name}
          kind="radio"
          label={formatName(stop)}
          icon={getIcon(stop)}
          isSelected={stop === selectedStop}
          onPress={() => selectStop(stop)}
        />
      ))}
    </ChipRow>
  );
}
