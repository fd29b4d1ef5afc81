import type { CourseWithoutExam } from '@campus/domain/exams/exam-list';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { HueBar } from '../../ui/hue-bar';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

function CourseRow({ registration, lastClassDate }: CourseWithoutExam) {
  const { t, formatCourseTitle, formatDate } = useFormatters();
  const isStacked = useIsNarrow();
  const title = formatCourseTitle(registration.course);
  const params = { kind: 'exam', courseId: registration.courseId, date: lastClassDate ?? '' };

  const button = (
    <Button
      variant="secondary"
      size="small"
      label={t('exams.enter')}
      accessibilityLabel={t('exams.enterLabel', { course: title })}
      onPress={() => router.navigate({ pathname: '/event/new', params })}
      style={isStacked && styles.stackedButton}
    />
  );
  return (
    <ListRow
      isTitleBold
      leading={<HueBar hue={registration.hue} />}
      title={title}
      subtitle={
        lastClassDate
          ? t('exams.lastClass', { date: formatDate(lastClassDate) })
          : t('exams.noClassDate')
      }
      trailing={!isStacked && button}
    >
      {isStacked && button}
    </ListRow>
  );
}

type CoursesWithoutExamProps = { title: string; courses: CourseWithoutExam[] };

export function CoursesWithoutExam({ title, courses }: CoursesWithoutExamProps) {
  const { t } = useFormatters();
  return (
    <Section title={title} footnote={t('exams.withoutExamHint')}>
      <ListGroup>
        {courses.map((course) => (
          <CourseRow key={course.registration.courseId} {...course} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  stackedButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
