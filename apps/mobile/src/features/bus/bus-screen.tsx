import { findSelectedStop } from '@campus/domain/bus/stop-groups';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { useBusScheduleQuery } from '../../data/bus/bus-schedule';
import { useIsInForeground, useToday } from '../../data/device-hooks';
import { recordBusCheck } from '../../data/quests/record-bus-check';
import { useSettings } from '../../data/settings/settings-hooks';
import { runLogged } from '../../jobs/run-logged';
import { QueryState } from '../../ui/query-state';
import { ListSkeleton } from '../../ui/skeleton';
import { TabScreen } from '../../ui/tab-screen';
import { NoDeparturesState } from './no-departures-state';
import { StopBoard } from './stop-board';

/** Records a check whenever the tab comes into view, and when the date changes while it is. */
function useRecordBusCheck(): void {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const today = useToday();
  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    void runLogged(context, 'bus check', () => recordBusCheck(context));
  }, [context, isFocused, isInForeground, today]);
}

export function BusScreen() {
  const { t } = useTranslation();
  const settings = useSettings();
  const scheduleQuery = useBusScheduleQuery();
  useRecordBusCheck();

  const schedule = scheduleQuery.data;
  const stop = schedule && findSelectedStop(schedule.stopGroups, settings);
  if (schedule && stop) return <StopBoard schedule={schedule} stop={stop} />;
  return (
    <TabScreen title={t('bus.title')}>
      <QueryState query={scheduleQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {() => <NoDeparturesState />}
      </QueryState>
    </TabScreen>
  );
}
