import type { RegistrationLookup } from '@campus/domain/assignments/assignment-course';
import type { AcademicDay } from '@campus/domain/calendar/academic-day';
import { listFirstClasses } from '@campus/domain/commute/commute';
import { countDaysBetween, toInstant, type LocalDate } from '@campus/domain/time';
import { isCanceledClass, type AgendaDay } from '@campus/domain/timetable/agenda';
import type { CourseOccurrence } from '@campus/domain/timetable/occurrences';

import { useToday } from '../../../data/device-hooks';
import { useSettings } from '../../../data/settings/settings-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import type { ColorName } from '../../../ui/theme';
import { getDayLabel } from '../day-labels';
import { AssignmentRow } from './assignment-row';
import { BusAdviceRow } from './bus-advice-row';
import { OccurrenceRow } from './occurrence-row';
import { RegistrationDeadlineRow } from './registration-deadline-row';

function findFirstClass({ entries }: AgendaDay): CourseOccurrence | undefined {
  const occurrences = entries
    .filter((entry) => entry.kind === 'occurrence')
    .map(({ occurrence }) => occurrence)
    .filter((occurrence) => !isCanceledClass(occurrence));
  return listFirstClasses(occurrences)[0];
}

function getHeaderColor({ kind, date }: AcademicDay, today: LocalDate): ColorName {
  if (kind === 'substitute') return 'warning';
  return date === today ? 'accent' : 'textSecondary';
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
      color={getHeaderColor(academicDay, today)}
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
            <AssignmentRow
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
