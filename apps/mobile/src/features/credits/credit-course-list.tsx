import { formatCreditNumber, type CreditTotal } from '@campus/domain/courses/credit-totals';
import { getSchedules, type Registration } from '@campus/domain/courses/registration';
import { getCoursePath } from '@campus/domain/item-paths';
import { router } from 'expo-router';

import { useFormatters } from '../../i18n/i18n-provider';
import { HueBar } from '../../ui/hue-bar';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';

export function CreditCourseList({ title, total }: { title: string; total: CreditTotal }) {
  const { t, formatCredits } = useFormatters();

  return (
    <Section title={title} detail={formatCredits(total.credits)}>
      <ListGroup>
        {total.registrations.map((registration) => (
          <CourseRow key={registration.courseId} registration={registration} />
        ))}
        {total.registrations.length === 0 && (
          <ListRow title={t('credits.noCourses')} titleColor="textSecondary" />
        )}
      </ListGroup>
    </Section>
  );
}

function CourseRow({ registration }: { registration: Registration }) {
  const { t, formatCourseTitle, formatCredits, formatTerms } = useFormatters();
  const isLargeText = useIsLargeText();
  const { courseId, course, hue } = registration;
  const terms = getSchedules(registration).flatMap((schedule) => schedule.terms);

  return (
    <ListRow
      leading={<HueBar hue={hue} />}
      title={formatCourseTitle(course)}
      isTitleBold
      subtitle={formatTerms(terms) || t('credits.noTerm')}
      value={isLargeText ? formatCredits(course.credits) : undefined}
      trailing={
        !isLargeText && (
          <Text weight="bold" color={course.credits === null ? 'textSecondary' : 'text'} isTabular>
            {course.credits === null ? t('credits.unknown') : formatCreditNumber(course.credits)}
          </Text>
        )
      }
      hasChevron
      onPress={() => router.navigate(getCoursePath(courseId))}
    />
  );
}
