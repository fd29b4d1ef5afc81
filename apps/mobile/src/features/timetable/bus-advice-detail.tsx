import type { CourseOccurrence } from '@campus/domain/timetable/occurrences';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { useBusAdvice } from '../../data/commute/use-bus-advice';
import { useFormatters } from '../../i18n/i18n-provider';
import { CardDetail } from './card-detail';

type Props = { firstClass: CourseOccurrence; homeStopName: string };

export function BusAdviceDetail({ firstClass, homeStopName }: Props) {
  const { t, formatTime } = useFormatters();
  const advice = useBusAdvice(firstClass, homeStopName);
  if (advice === null) return null;
  if (advice.kind === 'disrupted') {
    return <CardDetail icon={TriangleAlertIcon} text={t('travel.disrupted')} color="danger" />;
  }
  const time = formatTime(advice.departsAt);
  return advice.isAdjusted ? (
    <CardDetail icon={TriangleAlertIcon} text={t('travel.takeEarlier', { time })} color="warning" />
  ) : (
    <CardDetail icon={BusFrontIcon} text={t('travel.take', { time })} />
  );
}
