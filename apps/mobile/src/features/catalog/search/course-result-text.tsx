import type { Course } from '@campus/domain/courses/course';
import { hasMatch, splitByMatches } from '@campus/domain/search/highlight';
import { parseSearchQuery } from '@campus/domain/search/search-query';
import { createContext, use } from 'react';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Text, type TextVariant } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/text-scale';

/** A context, so that a keystroke renders the text of each row and not its badges and buttons. */
export const SearchQueryContext = createContext(parseSearchQuery(''));

export function CourseResultText({ course }: { course: Course }) {
  const query = use(SearchQueryContext);
  const { t, formatCourseTitle, formatCredits } = useFormatters();
  const isLargeText = useIsLargeText();
  const separator = t('format.separator');

  const title = formatCourseTitle(course);
  const otherTitle = title === course.title ? course.titleEn : course.title;
  const isOtherTitleVisible =
    otherTitle !== null && !hasMatch(title, query) && hasMatch(otherTitle, query);
  // The line is truncated, so the instructors who match go first.
  const instructors = course.instructor.split(',');
  const matchingInstructors = instructors.filter((name) => hasMatch(name, query));
  const otherInstructors = instructors.filter((name) => !matchingInstructors.includes(name));

  return (
    <>
      <Text variant="rowTitle" numberOfLines={3}>
        <HighlightedText variant="rowTitle" text={title} />
      </Text>
      {isOtherTitleVisible && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          <HighlightedText variant="secondary" text={otherTitle} />
        </Text>
      )}
      <Text variant="secondary" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
        <HighlightedText variant="secondary" text={course.code} />
        {separator + formatCredits(course.credits)}
        {course.instructor !== '' && separator}
        <HighlightedText
          variant="secondary"
          text={[...matchingInstructors, ...otherInstructors].join(', ')}
        />
      </Text>
    </>
  );
}

function HighlightedText({ text, variant }: { text: string; variant: TextVariant }) {
  const query = use(SearchQueryContext);
  return splitByMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} variant={variant} color="accent" weight="bold">
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
