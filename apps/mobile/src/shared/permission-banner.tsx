import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useServices } from '../data/app-context-hooks';
import { useNotificationPermission } from '../data/notifications/notification-permission';
import { Banner } from '../ui/banner';

/** Renders only while the notification permission is denied. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { device } = useServices();
  if (useNotificationPermission()?.status !== 'denied') return null;

  return (
    <Banner
      tone="warning"
      icon={BellOffIcon}
      title={t('common.notificationsOffTitle')}
      message={t('common.notificationsOffMessage')}
      action={{ label: t('common.openSettings'), onPress: () => void device.openSystemSettings() }}
    />
  );
}
