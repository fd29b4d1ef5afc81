import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HueBar } from '../../../ui/hue-bar';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import type { Tint } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';

const TIME_COLUMN_WIDTH = 50;
const MAX_TIME_SCALE = 1.4;

type Props = {
  time: string;
  timeCaption: string;
  hue: Tint;
  title: string;
  subtitle: string;
  isCanceled?: boolean;
  badges?: ReactNode;
  onPress: () => void;
};

export function AgendaRow({
  time,
  timeCaption,
  hue,
  title,
  subtitle,
  isCanceled = false,
  badges,
  onPress,
}: Props) {
  const width = TIME_COLUMN_WIDTH * Math.min(useTextScale(), MAX_TIME_SCALE);
  const color = isCanceled ? 'textSecondary' : 'text';

  return (
    <Pressable feedback="dim" onPress={onPress} style={styles.row}>
      <View style={[styles.times, { minWidth: width }]}>
        <Text weight="bold" color={color} maxScale={MAX_TIME_SCALE} isTabular>
          {time}
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={MAX_TIME_SCALE} isTabular>
          {timeCaption}
        </Text>
      </View>
      <HueBar hue={isCanceled ? 'neutral' : hue} />
      <View style={styles.texts}>
        <Text variant="rowTitle" color={color} isStruckThrough={isCanceled}>
          {title}
        </Text>
        <View style={styles.details}>
          {subtitle !== '' && (
            <Text variant="secondary" color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
          {badges}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  times: { alignItems: 'flex-end', gap: 2 },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  subtitle: { flexShrink: 1 },
});
