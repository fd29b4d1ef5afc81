import { getOccurrencePath } from '@campus/domain/item-paths';
import { toLocalTime } from '@campus/domain/time';
import { isCanceledClass, type OccurrenceEntry } from '@campus/domain/timetable/agenda';
import { router } from 'expo-router';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useSettings } from '../../../data/settings/settings-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { AgendaRow } from './agenda-row';

export function OccurrenceRow({ occurrence, transfer }: OccurrenceEntry) {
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
