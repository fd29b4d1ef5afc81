import { router } from 'expo-router';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import SearchIcon from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';

export function NoDeparturesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={BusFrontIcon}
      title={t('bus.noDepartures')}
      hint={t('bus.noDeparturesHint')}
      action={{
        label: t('bus.findStop'),
        icon: SearchIcon,
        onPress: () => router.navigate('/bus-stops'),
      }}
    />
  );
}
