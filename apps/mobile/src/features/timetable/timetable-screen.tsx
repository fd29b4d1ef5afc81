import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  useCalendars,
  useCurrentTerm,
  useSelectedTerm,
  useSelectTerm,
} from '../../data/calendar/calendar-hooks';
import { useRegistrations } from '../../data/registrations/registration-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { IconButton } from '../../ui/icon-button';
import { TabScreen } from '../../ui/tab-screen';
import { TermPickerSheet } from '../../ui/term-picker-sheet';
import { SPACING } from '../../ui/tokens';
import { EmptyTimetableCard } from './empty-timetable-card';
import { WeekGrid } from './grid/week-grid';
import { WeekSwipe } from './grid/week-swipe';
import { NextClassCard } from './next-class-card';
import { TimetableMenu } from './timetable-menu';
import { UnscheduledStrip } from './unscheduled-strip';
import { useDisplayedWeek } from './use-displayed-week';

export function TimetableScreen() {
  const { t, formatTerm } = useFormatters();
  const calendars = useCalendars();
  const currentTerm = useCurrentTerm();
  const term = useSelectedTerm();
  const selectTerm = useSelectTerm();
  const registrations = useRegistrations();
  const { weekStart, description, weekOffset, shiftWeek } = useDisplayedWeek(term);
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
          {weekOffset !== 0 && (
            <IconButton
              icon={Undo2Icon}
              label={t('timetable.thisWeek')}
              variant="tinted"
              onPress={() => shiftWeek(-weekOffset)}
            />
          )}
          <TimetableMenu onShiftWeek={shiftWeek} />
          <IconButton
            icon={PlusIcon}
            label={t('timetable.addCourse')}
            variant="primary"
            onPress={() => router.push('/course-search')}
          />
        </>
      }
    >
      <View style={styles.card}>{hasCourses ? <NextClassCard /> : <EmptyTimetableCard />}</View>
      <WeekSwipe onSwipe={shiftWeek}>
        <WeekGrid term={term} weekStart={weekStart} />
      </WeekSwipe>
      <UnscheduledStrip term={term} />
      <TermPickerSheet
        isOpen={isTermPickerOpen}
        onClose={() => setIsTermPickerOpen(false)}
        calendars={calendars}
        currentTerm={currentTerm}
        selectedTerm={term}
        onSelect={selectTerm}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
