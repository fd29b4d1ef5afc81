import { selectText } from '@campus/domain/language';
import { router } from 'expo-router';
import BikeIcon from 'lucide-react-native/icons/bike';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import HouseIcon from 'lucide-react-native/icons/house';

import { useAppMutation } from '../../data/app-context-hooks';
import { useBusScheduleQuery } from '../../data/bus/bus-schedule';
import { requestNotificationPermission } from '../../data/notifications/notification-permission';
import { updateSettings } from '../../data/settings/settings';
import { useSettings } from '../../data/settings/settings-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { ChoiceRow } from './choice-row';

export function TravelSection() {
  const { t, language } = useFormatters();
  const { homeStopName, isLeaveReminderEnabled, travelMode } = useSettings();
  const stopGroups = useBusScheduleQuery().data?.stopGroups;
  const { mutate: saveSettings } = useAppMutation(updateSettings);
  const { mutate: requestPermission } = useAppMutation(requestNotificationPermission);
  const hasHomeStop = homeStopName !== null;

  return (
    <Section title={t('settings.travel.title')}>
      <ListGroup>
        <ListRow
          icon={HouseIcon}
          title={t('settings.travel.homeStop')}
          value={
            hasHomeStop
              ? selectText(language, homeStopName, stopGroups?.get(homeStopName)?.nameEn ?? null)
              : t('settings.travel.notSet')
          }
          onPress={() => router.navigate('/home-stop')}
        />
        <SwitchRow
          icon={BusFrontIcon}
          title={t('settings.travel.leaveReminder')}
          subtitle={t(
            hasHomeStop
              ? 'settings.travel.leaveReminderHint'
              : 'settings.travel.leaveReminderNeedsStop',
          )}
          isDisabled={!hasHomeStop}
          value={hasHomeStop && isLeaveReminderEnabled}
          onChange={(isEnabled) => {
            saveSettings({ isLeaveReminderEnabled: isEnabled });
            if (isEnabled) requestPermission();
          }}
        />
        <ChoiceRow
          icon={travelMode === 'walk' ? FootprintsIcon : BikeIcon}
          title={t('settings.travel.mode')}
          options={[
            { value: 'walk', label: t('settings.travel.walk'), icon: FootprintsIcon },
            { value: 'bicycle', label: t('settings.travel.bicycle'), icon: BikeIcon },
          ]}
          value={travelMode}
          onChange={(value) => saveSettings({ travelMode: value })}
        />
      </ListGroup>
    </Section>
  );
}
