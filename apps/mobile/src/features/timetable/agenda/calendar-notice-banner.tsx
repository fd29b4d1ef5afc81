import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../../data/app-context-hooks';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../../data/notifications/notification-permission';
import { useRegistrations } from '../../../data/registrations/registration-hooks';
import { useSettings } from '../../../data/settings/settings-hooks';
import { Banner } from '../../../ui/banner';

/** Offers the notification permission to a student who has courses but has never been asked. */
export function CalendarNoticeBanner() {
  const { t } = useTranslation();
  const { isCalendarNoticeEnabled } = useSettings();
  const hasCourses = useRegistrations().length > 0;
  const isUndetermined = useNotificationPermission()?.status === 'undetermined';
  const { mutate: requestPermission } = useAppMutation(requestNotificationPermission);
  if (!isCalendarNoticeEnabled || !hasCourses || !isUndetermined) return null;

  return (
    <Banner
      tone="accent"
      icon={BellRingIcon}
      title={t('timetable.agenda.noticeOffer.title')}
      message={t('timetable.agenda.noticeOffer.message')}
      action={{
        label: t('timetable.agenda.noticeOffer.allow'),
        onPress: () => requestPermission(),
      }}
    />
  );
}
