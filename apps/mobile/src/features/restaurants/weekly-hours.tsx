import { listDayIntervals } from '@campus/domain/restaurants/opening-hours';
import type { OpeningInterval } from '@campus/domain/restaurants/restaurant';
import { addDays, getWeekday, listDates } from '@campus/domain/time';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../data/device-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { formatInterval } from './restaurant-formatters';

/** Lists seven days, starting today. */
export function WeeklyHours({ hours }: { hours: OpeningInterval[] }) {
  const formatters = useFormatters();
  const { t, formatWeekday, isDeviceInJapan } = formatters;
  const today = useToday();
  const days = listDates({ startDate: today, endDate: addDays(today, 6) }).map(getWeekday);

  return (
    <Section
      title={t('restaurants.hours.title')}
      footnote={t(
        isDeviceInJapan ? 'restaurants.hours.footnote' : 'restaurants.hours.zoneFootnote',
      )}
    >
      <Card style={styles.card}>
        {days.map((day, index) => {
          const isToday = index === 0;
          const textProps = isToday
            ? ({ weight: 'bold' } as const)
            : ({ color: 'textSecondary' } as const);
          const intervals = listDayIntervals(hours, day).map((interval) =>
            formatInterval(formatters, interval),
          );
          return (
            <View key={day} accessible style={styles.row}>
              <Text {...textProps}>
                {isToday ? t('restaurants.hours.today') : formatWeekday(day, 'long')}
              </Text>
              <Text {...textProps} isTabular align="right" style={styles.intervals}>
                {intervals.length === 0 ? t('restaurants.hours.closed') : intervals.join('\n')}
              </Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  intervals: { flexGrow: 1 },
});
