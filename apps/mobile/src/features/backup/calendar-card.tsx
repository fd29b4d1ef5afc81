import type { Assignment } from '@campus/domain/assignments/assignment';
import {
  getAcademicYearRange,
  getTermRange,
  resolveCalendar,
} from '@campus/domain/calendar/resolve-calendar';
import { listCalendarEntries, type CalendarEntry } from '@campus/domain/icalendar/calendar-entries';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useAppMutation } from '../../data/app-context-hooks';
import { shareCalendar } from '../../data/backup/export-calendar';
import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { useTimetable } from '../../data/timetable/timetable-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { ActionCard } from './action-card';
import { CountStrip } from './count-strip';

type ExportScope = 'term' | 'year';

function countEntries(entries: readonly CalendarEntry[], kind: CalendarEntry['kind']): number {
  return entries.filter((entry) => entry.kind === kind).length;
}

export function CalendarCard({ assignments }: { assignments: readonly Assignment[] }) {
  const { t, formatCourseTitle, formatTerm, formatAcademicYear } = useFormatters();
  const timetable = useTimetable();
  const { academicYear, term } = useSelectedTerm();
  const [scope, setScope] = useState<ExportScope>('term');
  const mutation = useAppMutation(shareCalendar);

  const entries = listCalendarEntries({
    timetable,
    assignments,
    range:
      scope === 'term'
        ? getTermRange(resolveCalendar(timetable.calendars, academicYear), term)
        : getAcademicYearRange(academicYear),
    formatCourseTitle,
    // Concatenation keeps the student's text out of i18next's interpolation.
    formatDeadlineTitle: (title) => t('backup.calendar.deadlinePrefix') + title,
  });

  return (
    <ActionCard
      icon={CalendarDaysIcon}
      tint="green"
      title={t('backup.calendar.title')}
      hint={t('backup.calendar.hint')}
    >
      <SegmentedControl
        label={t('backup.calendar.range')}
        options={[
          { value: 'term', label: formatTerm(term) },
          { value: 'year', label: formatAcademicYear(academicYear) },
        ]}
        value={scope}
        onChange={setScope}
      />
      {entries.length === 0 ? (
        <EmptyState
          isCompact
          icon={CalendarOffIcon}
          tint="neutral"
          title={t('backup.calendar.emptyTitle')}
          hint={t('backup.calendar.emptyHint')}
        />
      ) : (
        <>
          <CountStrip
            counts={{
              classes: countEntries(entries, 'class'),
              events: countEntries(entries, 'event'),
              deadlines: countEntries(entries, 'deadline'),
            }}
          />
          <Button
            label={t('backup.calendar.export')}
            icon={ShareIcon}
            size="medium"
            variant="tinted"
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate(entries)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('backup.calendar.footnote')}
          </Text>
        </>
      )}
    </ActionCard>
  );
}
