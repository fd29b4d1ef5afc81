import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { useRegistrations } from '../../data/registrations/registration-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { TermPickerSheet } from '../../shared/term-picker-sheet';
import { IconButton } from '../../ui/icon-button';
import { TabScreen } from '../../ui/tab-screen';
import { SPACING } from '../../ui/tokens';
import { EmptyTimetableCard } from './empty-timetable-card';
import { WeekGrid } from './grid/week-grid';
import { WeekSwipe } from './grid/week-swipe';
import { NextClassCard } from './next-class-card';
import { TimetableMenu } from './timetable-menu';
import { UnscheduledStrip } from './unscheduled-strip';
import { useDisplayedWeek } from './use-displayed-week';
import { WeekResetButton } from './week-reset-button';

export function TimetableScreen() {
  const { t, formatTerm } = useFormatters();
  const term = useSelectedTerm();
  const registrations = useRegistrations();
  const { weekStart, description, resetLabel, shiftWeek, resetWeek } = useDisplayedWeek(term);
  const [isTermPickerOpen, setIsTermPickerOpen] = useState(false);
  const hasCourses = registrations.some(({ course }) => course.academicYear === term.academicYear);

  return (
    <TabScreen
      title={formatTerm(term.term)}
      onTitlePress={() => setIsTermPickerOpen(true)}
      subtitle={description}
      isScrollable={false}
      actions={
        <>
          <TimetableMenu onShiftWeek={shiftWeek} />
          <IconButton
            icon={PlusIcon}
            label={t('timetable.addCourse')}
            variant="primary"
            onPress={() => router.navigate('/course-search')}
          />
        </>
      }
    >
      <View style={styles.card}>{hasCourses ? <NextClassCard /> : <EmptyTimetableCard />}</View>
      <View style={styles.week}>
        <WeekSwipe onSwipe={shiftWeek}>
          <WeekGrid term={term} weekStart={weekStart} />
        </WeekSwipe>
        {resetLabel !== null && <WeekResetButton label={resetLabel} onPress={resetWeek} />}
      </View>
      <View style={styles.footer}>
        <UnscheduledStrip term={term} />
      </View>
      <TermPickerSheet isOpen={isTermPickerOpen} onClose={() => setIsTermPickerOpen(false)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  week: { flex: 1 },
  footer: { minHeight: SPACING.xs },
});
