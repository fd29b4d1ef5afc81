import type { Course } from '@campus/domain/courses/course';
import { listChangedFields, type ChangedCourseField } from '@campus/domain/courses/course-changes';
import type { Registration } from '@campus/domain/courses/registration';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';

import { useAppMutation } from '../../data/app-context-hooks';
import { updateRegistration } from '../../data/registrations/registration-mutations';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export function CatalogChangesCard({ registration }: { registration: Registration }) {
  const styles = useStyles();
  const { t, formatSchedules, formatCredits } = useFormatters();
  const { mutate: update } = useAppMutation(updateRegistration);
  const { courseId, course, previousCourse, scheduleOverride } = registration;
  if (previousCourse === null) return null;
  const changedFields = listChangedFields(previousCourse, course);

  function formatField(version: Course, field: ChangedCourseField): string {
    if (field === 'schedules') return formatSchedules(version.schedules);
    if (field === 'credits') return formatCredits(version.credits);
    return version[field] || t('common.none');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={RefreshCwIcon} size={18} color="warning" />
        <Text role="heading" weight="bold" color="warning" style={styles.text}>
          {t('course.changed.title')}
        </Text>
      </View>
      {changedFields.map((field) => (
        <View key={field} accessible style={styles.change}>
          <Text variant="caption" weight="bold" color="warning">
            {t(`course.fields.${field}`)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('course.changed.before', { value: formatField(previousCourse, field) })}
          </Text>
          <Text weight="bold">
            {t('course.changed.after', { value: formatField(course, field) })}
          </Text>
        </View>
      ))}
      {scheduleOverride !== null && changedFields.includes('schedules') && (
        <Text variant="secondary">{t('course.changed.overrideHint')}</Text>
      )}
      <Button
        variant="surface"
        size="medium"
        label={t('course.changed.acknowledge')}
        onPress={() => update({ courseId, changes: { previousCourse: null } })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md, backgroundColor: colors.warningBackground },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  change: { gap: 2 },
}));
