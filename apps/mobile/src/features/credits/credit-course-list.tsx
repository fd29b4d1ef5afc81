import { formatCreditNumber, type CreditTotal } from '@campus/domain/courses/credit-totals';
import { getSchedules } from '@campus/domain/courses/registration';
import { getCoursePath } from '@campus/domain/item-paths';
import { router } from 'expo-router';

import { useFormatters } from '../../i18n/i18n-provider';
import { HueBar } from '../../ui/hue-bar';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function CreditCourseList({ title, total }: { title: string; total: CreditTotal }) {
  const { t, formatCourseTitle, formatCredits, formatTerms } = useFormatters();

  return (
    <Section title={title} detail={formatCredits(total.credits)}>
      <ListGroup>
        {total.registrations.map((registration) => {
          const { courseId, course, hue } = registration;
          const terms = getSchedules(registration).flatMap((schedule) => schedule.terms);
          return (
            <ListRow
              key={courseId}
              leading={<HueBar hue={hue} />}
              title={formatCourseTitle(course)}
              isTitleBold
              subtitle={formatTerms(terms) || t('credits.noTerm')}
              trailing={
                <Text
                  weight="bold"
                  color={course.credits === null ? 'textSecondary' : 'text'}
                  isTabular
                >
                  {course.credits === null
                    ? t('credits.unknown')
                    : formatCreditNumber(course.credits)}
                </Text>
              }
              hasChevron
              onPress={() => router.navigate(getCoursePath(courseId))}
            />
          );
        })}
        {total.registrations.length === 0 && (
          <ListRow title={t('credits.noCourses')} titleColor="textSecondary" />
        )}
      </ListGroup>
    </Section>
  );
}
