import type { RegistrationLookup } from '@campus/domain/assignments/assignment-course';
import { listFirstClasses } from '@campus/domain/commute/commute';
import type { Registration } from '@campus/domain/courses/registration';
import { getAssignmentPath, getOccurrencePath } from '@campus/domain/item-paths';
import { countDaysBetween, toInstant, toLocalTime } from '@campus/domain/time';
import {
  isCanceledClass,
  type AgendaDay,
  type DeadlineEntry,
  type OccurrenceEntry,
} from '@campus/domain/timetable/agenda';
import type { CourseOccurrence } from '@campus/domain/timetable/occurrences';
import { router } from 'expo-router';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useToday } from '../../../data/device-hooks';
import { useSettings } from '../../../data/settings/settings-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { getDayLabel } from '../day-labels';
import { AgendaRow } from './agenda-row';
import { BusAdviceRow } from './bus-advice-row';
import { RegistrationDeadlineRow } from './registration-deadline-row';

function OccurrenceRow({ occurrence, transfer }: OccurrenceEntry) {
  const styles = useStyles();
  const { t, joinParts, formatLocalTime, formatTime, formatOccurrenceTitle, formatPeriods } =
    useFormatters();
  const { travelMode } = useSettings();
  const isCanceled = isCanceledClass(occurrence);
  const isExam = occurrence.kind === 'event' && occurrence.event.kind === 'exam';

  return (
    <View>
      {transfer && (
        <View style={styles.transfer}>
          <Icon icon={TriangleAlertIcon} size={14} color="warning" />
          <Text variant="caption" weight="bold" color="warning" style={styles.transferText}>
            {t(`timetable.agenda.tightTransfer.${travelMode}`, {
              travelMinutes: String(transfer.travelMinutes),
              breakMinutes: String(transfer.breakMinutes),
            })}
          </Text>
        </View>
      )}
      <AgendaRow
        time={formatLocalTime(toLocalTime(occurrence.startsAt))}
        timeCaption={formatTime(occurrence.endsAt)}
        hue={occurrence.hue}
        title={formatOccurrenceTitle(occurrence)}
        subtitle={joinParts([
          occurrence.kind === 'course' && formatPeriods(occurrence),
          occurrence.room,
        ])}
        isCanceled={isCanceled}
        badges={
          <>
            {isCanceled && <Badge label={t('timetable.agenda.canceled')} />}
            {isExam && <Badge label={t('timetable.agenda.exam')} tint="danger" />}
          </>
        }
        onPress={() => router.navigate(getOccurrencePath(occurrence))}
      />
    </View>
  );
}

function DeadlineRow({
  time,
  assignment,
  registration,
}: DeadlineEntry & { registration: Registration | null }) {
  const { t, formatTime, formatCourseTitle } = useFormatters();
  return (
    <AgendaRow
      time={formatTime(time)}
      timeCaption={t('timetable.agenda.due')}
      hue={registration?.hue ?? 'neutral'}
      title={assignment.title}
      subtitle={
        registration ? formatCourseTitle(registration.course) : (assignment.courseTitle ?? '')
      }
      badges={
        <Badge label={t('timetable.agenda.assignment')} icon={ListChecksIcon} tint="warning" />
      }
      onPress={() => router.navigate(getAssignmentPath(assignment.id))}
    />
  );
}

function findFirstClass({ entries }: AgendaDay): CourseOccurrence | undefined {
  const occurrences = entries
    .filter((entry) => entry.kind === 'occurrence')
    .map(({ occurrence }) => occurrence)
    .filter((occurrence) => !isCanceledClass(occurrence));
  return listFirstClasses(occurrences)[0];
}

type Props = { day: AgendaDay; hasBusAdvice: boolean; findRegistration: RegistrationLookup };

export function AgendaDaySection({ day, hasBusAdvice, findRegistration }: Props) {
  const formatters = useFormatters();
  const { t, joinParts, formatDate, formatRelativeDate } = formatters;
  const today = useToday();
  const { homeStopName } = useSettings();
  const firstClass = findFirstClass(day);
  const { academicDay, closingTerms, entries } = day;
  const { date } = academicDay;
  const isNearToday = Math.abs(countDaysBetween(today, date)) <= 1;

  return (
    <Section
      title={joinParts([
        isNearToday && formatRelativeDate(date, toInstant(today)),
        formatDate(date),
      ])}
      detail={getDayLabel(academicDay, formatters)?.long}
      color={academicDay.kind === 'substitute' ? 'warning' : date === today ? 'accent' : undefined}
    >
      {hasBusAdvice && firstClass && homeStopName !== null && (
        <BusAdviceRow firstClass={firstClass} homeStopName={homeStopName} />
      )}
      <ListGroup>
        {closingTerms.map((term) => (
          <RegistrationDeadlineRow key={term} term={term} />
        ))}
        {entries.map((entry) =>
          entry.kind === 'occurrence' ? (
            <OccurrenceRow key={entry.occurrence.key} {...entry} />
          ) : (
            <DeadlineRow
              key={entry.assignment.id}
              {...entry}
              registration={findRegistration(entry.assignment)}
            />
          ),
        )}
        {entries.length === 0 && closingTerms.length === 0 && (
          <ListRow title={t('timetable.agenda.emptyDay')} titleColor="textSecondary" />
        )}
      </ListGroup>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  transfer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SPACING.md,
    marginTop: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.cell,
    backgroundColor: colors.warningBackground,
  },
  transferText: { flex: 1 },
}));
