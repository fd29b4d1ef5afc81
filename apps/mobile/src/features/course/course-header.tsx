import type { Course, CourseSchedule } from '@campus/domain/courses/course';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Text } from '../../ui/text';
import { createThemedStyles, getTintTextColor, type Tint } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const LONG_TITLE_WIDTH = 22;
const LONG_TITLE_FONT_SIZE = 22;
const FULL_WIDTH_PATTERN = /[\u3000-\uff60]/g;

/** Measures in half-width characters, so a kana or a kanji counts as two. */
function getTextWidth(text: string): number {
  return text.length + (text.match(FULL_WIDTH_PATTERN)?.length ?? 0);
}

type CourseHeaderProps = {
  course: Course;
  schedules: CourseSchedule[];
  tint: Tint;
  isManual?: boolean;
};

export function CourseHeader({ course, schedules, tint, isManual = false }: CourseHeaderProps) {
  const styles = useStyles();
  const formatters = useFormatters();
  const { t, joinParts, formatCourseTitle, formatCredits } = formatters;
  const color = getTintTextColor(tint);
  const title = formatCourseTitle(course);
  const otherTitle = [course.title, course.titleEn].find((text) => text && text !== title);

  function listLabels({ terms, slots, nonWeeklyLabels }: CourseSchedule): string[] {
    return [
      formatters.formatTerms(terms),
      ...formatters.listSlotLabels(slots),
      ...nonWeeklyLabels.map(formatters.formatNonWeeklyLabel),
    ].filter(Boolean);
  }
  // Of several schedules, each is one label, so that a slot stays beside its terms.
  const labels =
    schedules.length > 1 ? schedules.map(formatters.formatSchedule) : schedules.flatMap(listLabels);

  return (
    <View style={styles.header}>
      <Text variant="secondary" weight="bold" color={color} selectable>
        {joinParts([isManual ? t('course.manual') : course.code, formatCredits(course.credits)])}
      </Text>
      <Text
        role="heading"
        variant="screenTitle"
        size={getTextWidth(title) > LONG_TITLE_WIDTH ? LONG_TITLE_FONT_SIZE : undefined}
        color={color}
      >
        {title}
      </Text>
      {otherTitle && (
        <Text variant="secondary" color="textSecondary">
          {otherTitle}
        </Text>
      )}
      <View style={styles.labels}>
        {[...new Set(labels.length > 0 ? labels : [t('format.noSchedule')])].map((label) => (
          <View key={label} style={styles.label}>
            <Text variant="secondary" weight="bold" color={color}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  header: { gap: 2, paddingHorizontal: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.banner,
    // The dark surface color is too close to the backdrop.
    backgroundColor: colorScheme === 'dark' ? colors.surfaceMuted : colors.surface,
  },
}));
