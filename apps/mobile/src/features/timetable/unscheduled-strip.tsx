import type { AcademicTerm } from '@campus/domain/calendar/term';
import { getCoursePath } from '@campus/domain/item-paths';
import { listCoursesOutsideGrid } from '@campus/domain/timetable/week-grid';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRegistrations } from '../../data/registrations/registration-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/tokens';

export function UnscheduledStrip({ term }: { term: AcademicTerm }) {
  const { t, formatCourseTitle } = useFormatters();
  const { tints } = useTheme();
  const registrations = listCoursesOutsideGrid(useRegistrations(), term);
  if (registrations.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Text variant="caption" weight="bold" color="textSecondary" maxScale={1.3}>
        {t('timetable.noFixedSlot')}
      </Text>
      {registrations.map(({ courseId, course, hue }) => (
        <Pressable
          key={courseId}
          onPress={() => router.navigate(getCoursePath(courseId))}
          style={styles.target}
        >
          <View style={[styles.chip, { backgroundColor: tints[hue].fill }]}>
            <Text variant="caption" weight="bold" color={hue} maxScale={1.3} numberOfLines={1}>
              {formatCourseTitle(course)}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.md },
  target: { justifyContent: 'center', height: MIN_TOUCH_SIZE },
  chip: { maxWidth: 220, paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADII.cell },
});
