import { router } from 'expo-router';
import HouseIcon from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../data/settings/settings-hooks';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

/** Introduces the bus advice until a home stop is set. */
export function HomeStopPrompt() {
  const { t } = useTranslation();
  const { homeStopName } = useSettings();
  if (homeStopName !== null) return null;

  return (
    <ListGroup>
      <ListRow
        isTitleBold
        leading={<IconTile icon={HouseIcon} size={40} />}
        title={t('travel.chooseHomeStop')}
        subtitle={t('travel.chooseHomeStopHint')}
        onPress={() => router.navigate('/home-stop')}
      />
    </ListGroup>
  );
}
