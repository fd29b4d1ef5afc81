import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppMutation } from '../../data/app-context-hooks';
import { addExams, type CourseExam } from '../../data/exams/add-exams';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../data/notifications/notification-permission';
import { useSettings } from '../../data/settings/settings-hooks';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import type { ExamSelection } from './use-exam-selection';

export function AddExamsFooter({ selection }: { selection: ExamSelection }) {
  const { t } = useTranslation();
  const { examReminderOffsets } = useSettings();
  const isDenied = useNotificationPermission()?.status === 'denied';
  const hasReminders = examReminderOffsets.length > 0;
  const count = selection.selectedExams.length;

  const addMutation = useAppMutation(async (context, exams: CourseExam[]) => {
    await addExams(context, exams);
    selection.clearSelection();
    context.services.device.playHaptic('success');
    showToast({ message: t('exams.added', { count: exams.length }), icon: CalendarCheckIcon });
    if (hasReminders) await requestNotificationPermission(context);
  });

  function describeReminders(): string {
    if (!hasReminders) return t('exams.noReminders');
    if (isDenied) return t('common.notificationsOffTitle');
    const offsets = examReminderOffsets.map((offset) => t(`common.reminderOffset.${offset}`));
    return t('exams.reminders', { offsets: offsets.join(t('exams.offsetSeparator')) });
  }

  return (
    <>
      {count > 0 && (
        <View style={styles.reminders}>
          <Icon
            icon={hasReminders && !isDenied ? BellIcon : BellOffIcon}
            size={14}
            color="textSecondary"
          />
          <Text variant="secondary" color="textSecondary" maxScale={1.4} style={styles.text}>
            {describeReminders()}
          </Text>
        </View>
      )}
      <Button
        icon={CalendarPlusIcon}
        label={count === 0 ? t('exams.selectPrompt') : t('exams.add', { count })}
        isDisabled={count === 0}
        isLoading={addMutation.isPending}
        onPress={() => addMutation.mutate(selection.selectedExams)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reminders: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
