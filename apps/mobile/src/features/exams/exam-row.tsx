import { isWithdrawn, type ExamListing } from '@campus/domain/exams/exam-list';
import { getEventPath } from '@campus/domain/item-paths';
import { getWeekday, toLocalDate, type LocalDate } from '@campus/domain/time';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../data/device-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { CheckboxMark } from '../../ui/checkbox';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { getTintTextColor, useTheme, type Tint } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const STATUS_TINTS = {
  published: 'success',
  entered: 'success',
  changed: 'warning',
  withdrawn: 'danger',
  ended: 'neutral',
} as const;

function getRowStatus(listing: ExamListing, hasEnded: boolean): keyof typeof STATUS_TINTS | null {
  if (hasEnded && !isWithdrawn(listing)) return 'ended';
  if (listing.kind === 'available') return null;
  return listing.kind === 'added' ? listing.status : 'entered';
}

function DateTile({ date, tint }: { date: LocalDate; tint: Tint }) {
  const { language, formatMonthDay, formatWeekday } = useFormatters();
  // English readers differ on which number of `2/8` is the month.
  const isNumeric = language === 'ja';
  const backgroundColor = useTheme().tints[tint].fill;
  const color = getTintTextColor(tint);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="rowTitle" size={isNumeric ? 15 : 13} weight="heavy" color={color}>
        {isNumeric ? `${Number(date.slice(5, 7))}/${Number(date.slice(8))}` : formatMonthDay(date)}
      </Text>
      <Text variant="badge" size={12} color={color}>
        {formatWeekday(getWeekday(date))}
      </Text>
    </View>
  );
}

type ExamRowProps = { listing: ExamListing; isSelected: boolean; onToggle: () => void };

export function ExamRow({ listing, isSelected, onToggle }: ExamRowProps) {
  const { t, formatCourseTitle, formatDate, formatTimeRange, joinParts } = useFormatters();
  const isLargeText = useIsLargeText();
  const { registration, startsAt, endsAt, room } = listing;
  const date = toLocalDate(startsAt);
  const status = getRowStatus(listing, endsAt <= useNow());
  const isInactive = status === 'ended' || status === 'withdrawn';

  const timeAndRoom = joinParts([formatTimeRange(startsAt, endsAt), room]);
  const rowProps = {
    isTitleBold: true,
    title: formatCourseTitle(registration.course),
    subtitle: isLargeText ? `${formatDate(date)}\n${timeAndRoom}` : timeAndRoom,
    leading: !isLargeText && (
      <DateTile date={date} tint={isInactive ? 'neutral' : registration.hue} />
    ),
  };

  if (status === null) {
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        isChecked={isSelected}
        trailing={<CheckboxMark isChecked={isSelected} />}
        onPress={onToggle}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      onPress={
        listing.kind === 'available'
          ? undefined
          : () => router.navigate(getEventPath(listing.eventId))
      }
    >
      <View style={styles.status}>
        <Badge label={t(`exams.status.${status}`)} tint={STATUS_TINTS[status]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
  status: { flexDirection: 'row', marginTop: 3 },
});
