import { listFirstClasses } from '@campus/domain/commute/commute';
import { getAgendaPath } from '@campus/domain/item-paths';
import { addDays, HOUR_MS, MINUTE_MS, type Instant } from '@campus/domain/time';
import { listOccurrences, type Occurrence } from '@campus/domain/timetable/occurrences';
import { router } from 'expo-router';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import { StyleSheet, View } from 'react-native';

import { useNow, useToday } from '../../data/device-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { useTimetable } from '../../data/timetable/timetable-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Countdown } from '../../ui/countdown';
import { HueBar } from '../../ui/hue-bar';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { BusAdviceDetail } from './bus-advice-detail';
import { CardDetail, MAX_CARD_TEXT_SCALE } from './card-detail';

const LOOKAHEAD_DAYS = 14;

function OccurrenceTime({ occurrence, now }: { occurrence: Occurrence; now: Instant }) {
  const { t, formatTime, formatRelativeDate, isDeviceInJapan } = useFormatters();
  const { startsAt, endsAt, date, hue } = occurrence;
  const isInProgress = startsAt <= now;
  const isImminent = startsAt - now <= HOUR_MS;

  let caption = formatRelativeDate(date, now);
  if (isImminent) caption = formatTime(startsAt);
  if (isInProgress) caption = t('timetable.nextClass.until', { time: formatTime(endsAt) });

  return (
    <View style={styles.time}>
      {isImminent ? (
        <Countdown
          value={((isInProgress ? endsAt : startsAt) - now) / MINUTE_MS}
          unit={isInProgress ? t('timetable.nextClass.minutesLeft') : undefined}
          color={hue}
        />
      ) : (
        <Text
          variant={isDeviceInJapan ? 'countdown' : 'sheetTitle'}
          color={hue}
          maxScale={1.2}
          isTabular
        >
          {formatTime(startsAt)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" maxScale={MAX_CARD_TEXT_SCALE} isTabular>
        {caption}
      </Text>
    </View>
  );
}

export function NextClassCard() {
  const { t, formatOccurrenceTitle, formatPeriods } = useFormatters();
  const today = useToday();
  const occurrences = listOccurrences(useTimetable(), {
    startDate: today,
    endDate: addDays(today, LOOKAHEAD_DAYS),
  });
  const firstClasses = listFirstClasses(occurrences);
  const { homeStopName } = useSettings();
  const now = useNow();
  const next = occurrences.find(({ endsAt }) => endsAt > now);

  if (!next) {
    return (
      <Card onPress={() => router.navigate(getAgendaPath(today))} style={styles.card}>
        <Icon icon={MoonStarIcon} color="accent" />
        <Text variant="label" maxScale={MAX_CARD_TEXT_SCALE} style={styles.texts}>
          {t('timetable.nextClass.noneTitle')}
        </Text>
      </Card>
    );
  }
  const firstClass = firstClasses.find(({ key }) => key === next.key);
  return (
    <Card onPress={() => router.navigate(getAgendaPath(next.date))} style={styles.card}>
      <HueBar hue={next.hue} />
      <View style={styles.texts}>
        <Text variant="rowTitle" maxScale={MAX_CARD_TEXT_SCALE} numberOfLines={1}>
          {formatOccurrenceTitle(next)}
        </Text>
        <View style={styles.details}>
          {next.room !== null && <CardDetail icon={MapPinIcon} text={next.room} />}
          {next.room === null && next.kind === 'course' && (
            <CardDetail text={formatPeriods(next)} />
          )}
          {firstClass && homeStopName !== null && (
            <BusAdviceDetail firstClass={firstClass} homeStopName={homeStopName} />
          )}
        </View>
      </View>
      <OccurrenceTime occurrence={next} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  time: { alignItems: 'flex-end' },
});
