import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { buildTripTimeline } from '@campus/domain/bus/trip-timeline';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBusScheduleQuery } from '../../data/bus/bus-schedule';
import { useAlerts, useCachedDeparturesQuery, useTrip } from '../../data/bus/realtime-hooks';
import { NotFoundState } from '../../ui/not-found-state';
import { QueryState } from '../../ui/query-state';
import { StackScreen } from '../../ui/stack-screen';
import { AlertBanner } from './alert-banner';
import { useRealtimeStatus } from './realtime-status';
import { RealtimeBanner } from './realtime-banner';
import { TripStopList } from './trip-stop-list';
import { TripSummary } from './trip-summary';

type TripParameters = { tripId?: string; serviceDate?: string; stopSequence?: string };

/** Without a known `stopSequence`, the student boards at the first stop. */
function findBoardingStop(index: ScheduleIndex, { tripId = '', stopSequence }: TripParameters) {
  const stopTimes = index.tripsById.get(tripId)?.pattern.stopTimes ?? [];
  const matchIndex = stopTimes.findIndex((item) => item.stopSequence === Number(stopSequence));
  const boardingIndex = Math.max(0, matchIndex);
  const stopName = index.stopsById.get(stopTimes[boardingIndex]?.stopId ?? '')?.name ?? '';
  return { boardingIndex, stopName };
}

function TripDetail({ index }: { index: ScheduleIndex }) {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<TripParameters>();
  const reference = { tripId: parameters.tripId ?? '', serviceDate: parameters.serviceDate ?? '' };
  const { boardingIndex, stopName } = findBoardingStop(index, parameters);
  const trip = useTrip(reference);
  const alerts = useAlerts();
  const cachedBoard = useCachedDeparturesQuery(stopName).data;
  const status = useRealtimeStatus(trip);

  const timeline = buildTripTimeline(index, {
    ...reference,
    download: trip.download?.value ?? null,
    boardDepartures: cachedBoard?.value.items ?? [],
    alerts: alerts.download?.value ?? [],
    now: status.now,
  });
  if (timeline === null) {
    return (
      <StackScreen title={t('bus.trip.title')}>
        <NotFoundState title={t('bus.trip.notFound')} hint={t('bus.trip.notFoundHint')} />
      </StackScreen>
    );
  }

  const refreshTrip = () => Promise.all([trip.refresh(), alerts.refresh()]);
  return (
    <StackScreen title={t('bus.trip.title')} onRefresh={refreshTrip}>
      <RealtimeBanner status={status} onRetry={refreshTrip} />
      <TripSummary
        index={index}
        timeline={timeline}
        boardingIndex={boardingIndex}
        now={status.now}
      />
      {timeline.alerts.map((alert) => (
        <AlertBanner key={alert.id} index={index} alert={alert} />
      ))}
      <TripStopList timeline={timeline} boardingIndex={boardingIndex} now={status.now} />
    </StackScreen>
  );
}

export function TripScreen() {
  const { t } = useTranslation();
  const scheduleQuery = useBusScheduleQuery();
  if (scheduleQuery.data) return <TripDetail index={scheduleQuery.data.index} />;
  return (
    <StackScreen title={t('bus.trip.title')}>
      <QueryState query={scheduleQuery}>{() => null}</QueryState>
    </StackScreen>
  );
}
