import { useTranslation } from 'react-i18next';

import { useServices } from '../../data/app-context-hooks';
import { PermissionBanner } from '../../shared/permission-banner';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { DefaultRemindersSection } from './default-reminders-section';
import { DisplaySection } from './display-section';
import { NotificationsSection } from './notifications-section';
import { TravelSection } from './travel-section';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { device } = useServices();

  return (
    <StackScreen title={t('settings.title')}>
      <PermissionBanner />
      <AccountSection />
      <DisplaySection />
      <NotificationsSection />
      <DefaultRemindersSection />
      <TravelSection />
      <DataSection />
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.unofficial')}
        {'\n'}
        {t('settings.version', { version: device.getAppVersion() })}
      </Text>
    </StackScreen>
  );
}
