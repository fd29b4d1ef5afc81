import { getReferencedItem } from '@campus/domain/bus/schedule-index';
import { selectText } from '@campus/domain/language';
import type { CourseOccurrence } from '@campus/domain/timetable/occurrences';
import { router } from 'expo-router';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import { StyleSheet, View } from 'react-native';

import { useBusScheduleQuery } from '../../../data/bus/bus-schedule';
import { useBusAdvice } from '../../../data/commute/use-bus-advice';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';
import { ListGroup } from '../../../ui/list-group';
import { SPACING } from '../../../ui/tokens';
import { AgendaRow } from './agenda-row';

type Props = { firstClass: CourseOccurrence; homeStopName: string };

/** Shows the route and the alighting stop of the bus that the next-class card advises. */
export function BusAdviceRow({ firstClass, homeStopName }: Props) {
  const { t, language, formatTime } = useFormatters();
  const schedule = useBusScheduleQuery().data;
  const advice = useBusAdvice(firstClass, homeStopName);
  if (!schedule || advice?.kind !== 'take') return null;

  const { ride, alightingStop, walkMinutes } = advice.commute;
  const { tripId, serviceDate, boarding } = ride;
  const route = getReferencedItem(schedule.index.routesById, ride.routeId);
  const tripParams = { tripId, serviceDate, stopSequence: boarding.stopSequence };

  return (
    <View style={styles.card}>
      <ListGroup>
        <AgendaRow
          time={formatTime(advice.departsAt)}
          timeCaption={t('travel.departs')}
          hue="neutral"
          title={selectText(language, route.name, route.nameEn)}
          subtitle={t('travel.alighting', {
            stop: selectText(language, alightingStop.name, alightingStop.nameEn),
            walkMinutes: String(walkMinutes),
          })}
          badges={<Badge label={t('travel.bus')} icon={BusFrontIcon} />}
          onPress={() => router.navigate({ pathname: '/bus-trip', params: tripParams })}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } });
