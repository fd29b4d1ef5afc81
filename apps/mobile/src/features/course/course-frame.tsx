import type { Course } from '@campus/domain/courses/course';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { StackScreen } from '../../ui/stack-screen';
import { useTheme, type Tint } from '../../ui/theme';

// The offset at which the first line of the large title has left the screen.
const TITLE_SCROLL_OFFSET = 52;

type CourseFrameProps = {
  course: Course;
  tint: Tint;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** A tinted screen whose header names the course once the content is scrolled. */
export function CourseFrame({ course, tint, ...screenProps }: CourseFrameProps) {
  const { colors, tints } = useTheme();
  const { formatCourseTitle } = useFormatters();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <StackScreen
      title={isScrolled ? formatCourseTitle(course) : undefined}
      isTitleSingleLine
      backdrop={
        <LinearGradient colors={[tints[tint].fill, colors.background]} style={styles.backdrop} />
      }
      onScroll={(offsetY) => setIsScrolled(offsetY > TITLE_SCROLL_OFFSET)}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { height: 300 } });
