import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';

import { useAppMutation, useServices } from '../../data/app-context-hooks';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../data/notifications/notification-permission';
import { updateSettings } from '../../data/settings/settings';
import { useSettings } from '../../data/settings/settings-hooks';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';

export function NotificationsSection() {
  const { t } = useTranslation();
  const { device, notifications } = useServices();
  const { isCalendarNoticeEnabled } = useSettings();
  const permission = useNotificationPermission();
  const isDenied = permission?.status === 'denied';
  const { mutate: saveSettings } = useAppMutation(updateSettings);
  const { mutate: requestPermission } = useAppMutation(requestNotificationPermission);

  return (
    <Section title={t('settings.notifications.title')}>
      <ListGroup>
        <ListRow
          icon={isDenied ? BellOffIcon : BellIcon}
          title={t('settings.notifications.permission')}
          value={permission && t(`settings.notifications.${permission.status}`)}
          onPress={() =>
            permission?.status === 'undetermined'
              ? requestPermission()
              : device.openSystemSettings()
          }
        />
        {permission?.canScheduleExactAlarms === false && (
          <ListRow
            icon={AlarmClockIcon}
            title={t('settings.notifications.exactAlarms')}
            subtitle={t('settings.notifications.exactAlarmsHint')}
            onPress={notifications.requestExactAlarmPermission}
          />
        )}
        <SwitchRow
          icon={CalendarSyncIcon}
          title={t('settings.notifications.calendarNotices')}
          subtitle={t(
            isDenied
              ? 'settings.notifications.calendarNoticesNeedPermission'
              : 'settings.notifications.calendarNoticesHint',
          )}
          isDisabled={isDenied}
          value={isCalendarNoticeEnabled && permission?.status === 'granted'}
          onChange={(isEnabled) => {
            saveSettings({ isCalendarNoticeEnabled: isEnabled });
            if (isEnabled) requestPermission();
          }}
        />
      </ListGroup>
    </Section>
  );
}
