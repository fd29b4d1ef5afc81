import { getSchedules, type Registration } from '@campus/domain/courses/registration';
import type { ReminderOffset } from '@campus/domain/reminders/reminder-offset';
import { useLocalSearchParams } from 'expo-router';
import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppMutation, useServices } from '../../../data/app-context-hooks';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../../data/notifications/notification-permission';
import { useRegistration } from '../../../data/registrations/registration-hooks';
import { updateRegistration } from '../../../data/registrations/registration-mutations';
import { useFormatters } from '../../../i18n/i18n-provider';
import { PermissionBanner } from '../../../shared/permission-banner';
import { Banner } from '../../../ui/banner';
import { HueBar } from '../../../ui/hue-bar';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { ReminderOffsetPicker } from '../../../ui/reminder-offset-picker';
import { StackScreen } from '../../../ui/stack-screen';
import { CourseNotFound } from '../course-not-found';
import { NextReminders } from './next-reminders';

export function CourseRemindersScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const registration = useRegistration(id);

  return (
    <StackScreen title={t('common.reminders')}>
      {registration ? <ReminderSettings registration={registration} /> : <CourseNotFound />}
    </StackScreen>
  );
}

function ReminderSettings({ registration }: { registration: Registration }) {
  const { t, formatCourseTitle, formatSchedules } = useFormatters();
  const { courseId, course, hue } = registration;
  // The stored offsets lag behind a save, so a quick second tap builds on this selection.
  const [selectedOffsets, setSelectedOffsets] = useState<ReminderOffset[] | null>(null);
  const reminderOffsets = selectedOffsets ?? registration.reminderOffsets;
  const { mutate: saveOffsets } = useAppMutation(async (context, offsets: ReminderOffset[]) => {
    await updateRegistration(context, { courseId, changes: { reminderOffsets: offsets } });
    if (offsets.length > 0) await requestNotificationPermission(context);
  });

  function selectOffsets(offsets: ReminderOffset[]) {
    setSelectedOffsets(offsets);
    saveOffsets(offsets, { onError: () => setSelectedOffsets(null) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<HueBar hue={hue} />}
          title={formatCourseTitle(course)}
          isTitleBold
          subtitle={formatSchedules(getSchedules(registration))}
        />
      </ListGroup>
      <ReminderOffsetPicker
        title={t('course.reminders.beforeEachClass')}
        value={reminderOffsets}
        onChange={selectOffsets}
      />
      <PermissionBanner />
      {reminderOffsets.length > 0 && <ExactAlarmBanner />}
      <NextReminders registration={registration} />
    </>
  );
}

function ExactAlarmBanner() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  if (permission?.status !== 'granted' || permission.canScheduleExactAlarms) return null;

  return (
    <Banner
      tone="accent"
      icon={AlarmClockIcon}
      title={t('course.reminders.exactAlarmsTitle')}
      message={t('course.reminders.exactAlarmsMessage')}
      action={{
        label: t('course.reminders.allow'),
        onPress: () => void notifications.requestExactAlarmPermission(),
      }}
    />
  );
}
