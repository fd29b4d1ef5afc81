import type { Conflict } from '@campus/domain/courses/conflicts';
import type { Course, CourseSchedule } from '@campus/domain/courses/course';
import { getSchedules } from '@campus/domain/courses/registration';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/i18n-provider';
import { Badge } from '../ui/badge';
import { useConfirm } from '../ui/confirm';
import { HueBar } from '../ui/hue-bar';
import { ListGroup } from '../ui/list-group';
import { Text } from '../ui/text';
import type { Tint } from '../ui/theme';
import { SPACING } from '../ui/tokens';

/** Resolves to true when the student chooses to replace every course in `conflicts`. */
type ConfirmReplace = (course: Course, conflicts: Conflict[]) => Promise<boolean>;

export function useConflictDialog(): ConfirmReplace {
  const confirm = useConfirm();
  const { t, formatSchedule } = useFormatters();

  return (course, conflicts) => {
    const overlaps = conflicts.map(({ terms, slots }) =>
      formatSchedule({ terms, slots, nonWeeklyLabels: [] }),
    );
    return confirm({
      title: t('catalog.conflict.title'),
      message: t('catalog.conflict.message', { schedule: [...new Set(overlaps)].join(' / ') }),
      confirmLabel: t('catalog.conflict.replace'),
      content: (
        <ListGroup>
          {conflicts.map(({ registration }) => (
            <ConflictRow
              key={registration.courseId}
              course={registration.course}
              schedules={getSchedules(registration)}
              hue={registration.hue}
            />
          ))}
          <ConflictRow course={course} schedules={course.schedules} hue="accent" isIncoming />
        </ListGroup>
      ),
    });
  };
}

type ConflictRowProps = {
  course: Course;
  schedules: CourseSchedule[];
  hue: Tint;
  isIncoming?: boolean;
};

function ConflictRow({ course, schedules, hue, isIncoming = false }: ConflictRowProps) {
  const { t, formatCourseTitle, formatSchedules } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <HueBar hue={hue} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t(isIncoming ? 'catalog.conflict.incoming' : 'catalog.conflict.current')}
        </Text>
        <Text variant="rowTitle">{formatCourseTitle(course)}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatSchedules(schedules)}
        </Text>
      </View>
      <Badge
        label={t(isIncoming ? 'catalog.conflict.add' : 'catalog.conflict.remove')}
        tint={isIncoming ? 'success' : 'danger'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 1 },
});
