import type { Assignment } from '@campus/domain/assignments/assignment';
import { createRegistrationLookup } from '@campus/domain/assignments/assignment-course';
import { addDays, isLocalDate, type LocalDate } from '@campus/domain/time';
import { listAgendaDays, type AgendaDay } from '@campus/domain/timetable/agenda';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignmentsQuery } from '../../../data/assignments/assignment-hooks';
import { useBuildingsQuery } from '../../../data/content/content-queries';
import { useToday } from '../../../data/device-hooks';
import { useSettings } from '../../../data/settings/settings-hooks';
import { useTimetable } from '../../../data/timetable/timetable-hooks';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { QueryState } from '../../../ui/query-state';
import { StackScreen } from '../../../ui/stack-screen';
import { AgendaDaySection } from './agenda-day-section';
import { CalendarNoticeBanner } from './calendar-notice-banner';

const PAGE_DAY_COUNT = 14;

function hasItems({ entries, closingTerms }: AgendaDay): boolean {
  return entries.length > 0 || closingTerms.length > 0;
}

function isIrregularDay({ academicDay }: AgendaDay): boolean {
  return academicDay.kind === 'no_class' || academicDay.kind === 'substitute';
}

function openNewEvent(date: LocalDate): void {
  router.navigate(`/event/new?date=${date}`);
}

export function AgendaScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today } = useLocalSearchParams<{ date?: string }>();
  const startDate = isLocalDate(date) ? date : today;
  const assignmentsQuery = useAssignmentsQuery();

  return (
    <StackScreen
      title={t('timetable.agenda.title')}
      action={
        <IconButton
          icon={PlusIcon}
          label={t('timetable.addEvent')}
          variant="primary"
          onPress={() => openNewEvent(startDate)}
        />
      }
    >
      <CalendarNoticeBanner />
      <QueryState query={assignmentsQuery}>
        {(assignments) => <AgendaDays startDate={startDate} assignments={assignments} />}
      </QueryState>
    </StackScreen>
  );
}

type AgendaDaysProps = { startDate: LocalDate; assignments: readonly Assignment[] };

function AgendaDays({ startDate, assignments }: AgendaDaysProps) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const timetable = useTimetable();
  const { travelMode } = useSettings();
  const buildings = useBuildingsQuery().data?.items ?? [];

  const range = { startDate, endDate: addDays(startDate, dayCount - 1) };
  const days = listAgendaDays(timetable, assignments, range, { buildings, travelMode });
  const findRegistration = createRegistrationLookup(timetable.registrations);

  return (
    <>
      {days.some(hasItems) ? (
        days
          .filter((day, index) => index === 0 || hasItems(day) || isIrregularDay(day))
          .map((day) => (
            <AgendaDaySection
              key={day.academicDay.date}
              day={day}
              hasBusAdvice={day.academicDay.date === startDate}
              findRegistration={findRegistration}
            />
          ))
      ) : (
        <EmptyState
          icon={CoffeeIcon}
          title={t('timetable.agenda.emptyTitle')}
          hint={t('timetable.agenda.emptyHint')}
          action={{
            label: t('timetable.addEvent'),
            icon: CalendarPlusIcon,
            onPress: () => openNewEvent(startDate),
          }}
        />
      )}
      <Button
        label={t('timetable.agenda.showMore')}
        variant="plain"
        size="medium"
        onPress={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
      />
    </>
  );
}
