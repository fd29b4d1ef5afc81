import { listNamedStops, type StopGroupsByName } from '@campus/domain/bus/stop-groups';
import { router } from 'expo-router';
import HouseIcon from 'lucide-react-native/icons/house';
import Trash2Icon from 'lucide-react-native/icons/trash-2';

import { useAppMutation } from '../../data/app-context-hooks';
import { updateSettings } from '../../data/settings/settings';
import { useSettings } from '../../data/settings/settings-hooks';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { useBusFormatters } from './bus-formatters';

type HomeStopCardProps = { stopGroups: StopGroupsByName; isPickingHome: boolean };

/** Opens the home stop picker. Inside that picker it offers to remove the home stop. */
export function HomeStopCard({ stopGroups, isPickingHome }: HomeStopCardProps) {
  const { t, formatName } = useBusFormatters();
  const { mutate: saveSettings } = useAppMutation(updateSettings);
  const [homeStop] = listNamedStops(stopGroups, [useSettings().homeStopName]);
  const homeName = homeStop ? formatName(homeStop) : t('bus.picker.homeUnset');
  const tile = <IconTile icon={HouseIcon} size={40} />;

  return (
    <ListGroup>
      {isPickingHome ? (
        <ListRow
          isTitleBold
          leading={tile}
          title={homeName}
          subtitle={t('bus.picker.homeHint')}
          trailing={
            homeStop && (
              <IconButton
                icon={Trash2Icon}
                variant="secondary"
                label={t('bus.picker.clearHome')}
                onPress={() => saveSettings({ homeStopName: null })}
              />
            )
          }
        />
      ) : (
        <ListRow
          isTitleBold
          leading={tile}
          title={t('bus.picker.homeTitle')}
          subtitle={homeName}
          onPress={() => router.navigate('/home-stop')}
        />
      )}
    </ListGroup>
  );
}
