import { findConflicts } from '@campus/domain/courses/conflicts';
import type { Course } from '@campus/domain/courses/course';
import { getCoursePath } from '@campus/domain/item-paths';
import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import PlusIcon from 'lucide-react-native/icons/plus';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useRegistrations } from '../../../data/registrations/registration-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Pressable } from '../../../ui/pressable';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/tokens';
import { BadgeRow } from '../badge-row';
import { CourseResultText } from './course-result-text';
import { TightTransferBadges } from './tight-transfer-badges';

type CourseResultRowProps = { course: Course; onAdd: (course: Course) => void };

export function CourseResultRow({ course, onAdd }: CourseResultRowProps) {
  const styles = useStyles();
  const { t, formatCourseTitle, formatSchedule } = useFormatters();
  const registrations = useRegistrations();
  const isRegistered = registrations.some(({ courseId }) => courseId === course.id);
  const conflicts = isRegistered ? [] : findConflicts(course, registrations);
  const scheduleLabels = [...new Set(course.schedules.map(formatSchedule))];

  return (
    <View style={styles.row}>
      <Pressable
        feedback="dim"
        onPress={() => router.navigate(getCoursePath(course.id))}
        style={styles.details}
      >
        <CourseResultText course={course} />
        <BadgeRow>
          {scheduleLabels.map((label) => (
            <Badge key={label} label={label} />
          ))}
          {scheduleLabels.length === 0 && <Badge label={t('format.noSchedule')} />}
          {isRegistered && <Badge label={t('catalog.registered')} tint="success" />}
          {conflicts.map(({ registration }) => (
            <Badge
              key={registration.courseId}
              label={t('catalog.conflictsWith', { title: formatCourseTitle(registration.course) })}
              tint="warning"
              icon={TriangleAlertIcon}
            />
          ))}
          <TightTransferBadges course={course} />
        </BadgeRow>
      </Pressable>
      {isRegistered ? (
        <View style={styles.registeredMark}>
          <Icon icon={CheckIcon} color="success" strokeWidth={2.2} />
        </View>
      ) : (
        <IconButton
          icon={PlusIcon}
          variant="tinted"
          label={t('catalog.add', { title: formatCourseTitle(course) })}
          onPress={() => onAdd(course)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  details: {
    flex: 1,
    gap: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  registeredMark: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.successBackground,
  },
}));
