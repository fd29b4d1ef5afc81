import type { Registration } from '@campus/domain/courses/registration';
import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';

import { useFormatters } from '../../i18n/i18n-provider';
import { ListRow } from '../../ui/list-row';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { getCourseRemindersPath } from './course-paths';

export function RemindersRow({ registration }: { registration: Registration }) {
  const { t, joinParts } = useFormatters();
  const maxInlineCount = useIsNarrow() ? 1 : 2;
  const labels = registration.reminderOffsets.map((offset) =>
    t(`common.reminderOffsetShort.${offset}`),
  );
  const summary = joinParts(labels) || t('common.none');
  const isInline = labels.length <= maxInlineCount;

  return (
    <ListRow
      icon={BellIcon}
      title={t('common.reminders')}
      value={isInline ? summary : undefined}
      subtitle={isInline ? undefined : summary}
      onPress={() => router.navigate(getCourseRemindersPath(registration.courseId))}
    />
  );
}
