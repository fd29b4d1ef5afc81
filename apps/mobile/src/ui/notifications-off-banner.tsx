import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Banner } from './banner';

export function NotificationsOffBanner({ onOpenSettings }: { onOpenSettings: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={BellOffIcon}
      title={t('common.notificationsOffTitle')}
      message={t('common.notificationsOffMessage')}
      action={{ label: t('common.openSettings'), onPress: onOpenSettings }}
    />
  );
}
