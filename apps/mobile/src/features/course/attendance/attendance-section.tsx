import {
  findLatestClassDate,
  getAbsenceAllowance,
  listClassDates,
  setAttendanceStatus,
} from '@campus/domain/courses/attendance';
import type { AttendanceStatus, Registration } from '@campus/domain/courses/registration';
import type { LocalDate } from '@campus/domain/time';
import { router } from 'expo-router';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppMutation } from '../../../data/app-context-hooks';
import { useCalendars } from '../../../data/calendar/calendar-hooks';
import { useToday } from '../../../data/device-hooks';
import { updateRegistration } from '../../../data/registrations/registration-mutations';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Card } from '../../../ui/card';
import { Chip, ChipWrap } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { ListGroup } from '../../../ui/list-group';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useUiServices } from '../../../ui/ui-context';
import { getCourseEditorPath } from '../course-paths';
import { AbsenceLimitRow } from './absence-limit-row';
import { ClassDateGrid } from './class-date-grid';
import { StatusPicker } from './status-picker';

// A course with more class dates shows one term at a time.
const MAX_UNFILTERED_DATE_COUNT = 15;

function describeRemainingAbsences(remainingCount: number, t: TFunction): string {
  if (remainingCount < 0) return t('course.attendance.exceeded', { count: -remainingCount });
  if (remainingCount === 0) return t('course.attendance.noneRemaining');
  return t('course.attendance.remaining', { count: remainingCount });
}

export function AttendanceSection({ registration }: { registration: Registration }) {
  const { t, joinParts, formatDate, formatTerm } = useFormatters();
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
  const termStarts = classDates.filter(({ term }, index) => term !== classDates[index - 1]?.term);
  const isFiltered = classDates.length > MAX_UNFILTERED_DATE_COUNT;

  function markDate(date: LocalDate, status: AttendanceStatus | null) {
    playHaptic('selection');
    update({
      courseId,
      changes: ({ attendance }) => ({ attendance: setAttendanceStatus(attendance, date, status) }),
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
            <ChipWrap>
              {termStarts.map(({ term, date }) => (
                <Chip
                  key={date}
                  kind="radio"
                  label={formatTerm(term)}
                  isSelected={term === selectedClass.term}
                  isOnCard
                  onPress={() => setSelectedDate(date)}
                />
              ))}
            </ChipWrap>
          )}
          <ClassDateGrid
            classDates={classDates.filter(({ term }) => !isFiltered || term === selectedClass.term)}
            selectedDate={selectedClass.date}
            onSelect={setSelectedDate}
          />
          <Text variant="label" weight="bold" aria-live="polite">
            {joinParts([
              t('course.attendance.classNumber', {
                classNumber: String(selectedClass.classNumber),
              }),
              formatDate(selectedClass.date),
              selectedClass.date === today && t('format.today'),
            ])}
          </Text>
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
        <AbsenceLimitRow
          allowance={allowance}
          classCount={classDates.length}
          onChange={(absenceLimit) => update({ courseId, changes: { absenceLimit } })}
        />
      </ListGroup>
    </Section>
  );
}

function NoClassDates({ courseId }: { courseId: string }) {
  const { t } = useFormatters();
  return (
    <Section title={t('course.attendance.title')}>
      <Card>
        <EmptyState
          isCompact
          icon={CalendarOffIcon}
          title={t('course.attendance.noDatesTitle')}
          hint={t('course.attendance.noDatesHint')}
          action={{
            label: t('course.attendance.setSlots'),
            onPress: () => router.push(getCourseEditorPath(courseId)),
          }}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, padding: SPACING.lg } });
