import {
  findLatestClassDate,
  getAbsenceAllowance,
  listClassDates,
  setAttendanceStatus,
  stepAbsenceLimit,
} from '@campus/domain/courses/attendance';
import type { AttendanceStatus, Registration } from '@campus/domain/courses/registration';
import type { LocalDate } from '@campus/domain/time';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppMutation } from '../../../data/app-context-hooks';
import { useCalendars } from '../../../data/calendar/calendar-hooks';
import { useToday } from '../../../data/device-hooks';
import { updateRegistration } from '../../../data/registrations/registration-mutations';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useUiServices } from '../../../ui/ui-context';
import { getCourseEditorPath } from '../course-paths';
import { AbsenceLimitRow } from './absence-limit-row';
import { ClassDateGrid } from './class-date-grid';
import { StatusPicker } from './status-picker';
import { TermPager } from './term-pager';

// A course with more class dates shows one term at a time.
const MAX_UNFILTERED_DATE_COUNT = 15;

function describeRemainingAbsences(remainingCount: number, t: TFunction): string {
  if (remainingCount < 0) return t('course.attendance.exceeded', { count: -remainingCount });
  if (remainingCount === 0) return t('course.attendance.noneRemaining');
  return t('course.attendance.remaining', { count: remainingCount });
}

export function AttendanceSection({ registration }: { registration: Registration }) {
  const { t, joinParts, formatDate } = useFormatters();
  const { playHaptic } = useUiServices();
  const today = useToday();
  const { mutate: update } = useAppMutation(updateRegistration);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const { courseId } = registration;
  const classDates = listClassDates(useCalendars(), registration);
  const selectedClass =
    classDates.find(({ date }) => date === selectedDate) ?? findLatestClassDate(classDates, today);
  if (!selectedClass) return <NoClassDates courseId={courseId} />;

  const allowance = getAbsenceAllowance(classDates, registration.absenceLimit);
  const isFiltered = classDates.length > MAX_UNFILTERED_DATE_COUNT;

  function markDate(date: LocalDate, status: AttendanceStatus | null) {
    playHaptic('selection');
    update({
      courseId,
      changes: ({ attendance }) => ({ attendance: setAttendanceStatus(attendance, date, status) }),
    });
  }

  function stepLimit(step: 1 | -1) {
    update({
      courseId,
      changes: ({ absenceLimit }) => ({
        absenceLimit: stepAbsenceLimit(classDates, absenceLimit, step),
      }),
    });
  }

  return (
    <Section
      title={t('course.attendance.title')}
      detail={describeRemainingAbsences(allowance.remainingCount, t)}
      color={allowance.remainingCount > 0 ? undefined : 'danger'}
    >
      <ListGroup>
        <View style={styles.content}>
          {isFiltered && (
            <TermPager
              classDates={classDates}
              term={selectedClass.term}
              onSelect={setSelectedDate}
            />
          )}
          <ClassDateGrid
            classDates={classDates.filter(({ term }) => !isFiltered || term === selectedClass.term)}
            selectedDate={selectedClass.date}
            onSelect={setSelectedDate}
          />
        </View>
        <View style={styles.content}>
          <View style={styles.heading}>
            <Text variant="label" weight="bold" aria-live="polite">
              {joinParts([
                t('course.attendance.classNumber', {
                  classNumber: String(selectedClass.classNumber),
                }),
                formatDate(selectedClass.date),
              ])}
            </Text>
            {selectedClass.date === today && <Badge label={t('format.today')} tint="accent" />}
          </View>
          <StatusPicker
            value={selectedClass.status}
            onChange={(status) => markDate(selectedClass.date, status)}
          />
          {selectedClass.status === 'canceled' && (
            <Text variant="caption" color="textSecondary">
              {t('course.attendance.canceledHint')}
            </Text>
          )}
        </View>
        <AbsenceLimitRow allowance={allowance} classCount={classDates.length} onStep={stepLimit} />
      </ListGroup>
    </Section>
  );
}

function NoClassDates({ courseId }: { courseId: string }) {
  const { t } = useFormatters();
  return (
    <Section title={t('course.attendance.title')}>
      <ListGroup>
        <ListRow
          icon={CalendarOffIcon}
          title={t('course.attendance.noDatesTitle')}
          subtitle={t('course.attendance.noDatesHint')}
          onPress={() => router.navigate(getCourseEditorPath(courseId))}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
