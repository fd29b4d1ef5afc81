import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const COUNT_NAMES = ['courses', 'classes', 'events', 'assignments', 'deadlines', 'photos'] as const;

type CountStripProps = {
  counts: Partial<Record<(typeof COUNT_NAMES)[number], number>>;
  /** Draws the strip as a card of its own. */
  isOnBackground?: boolean;
};

/** Shows each of `counts` above its name, or one in each row when the text is large. */
export function CountStrip({ counts, isOnBackground = false }: CountStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.strip, isOnBackground && styles.card, !isLargeText && styles.columns]}>
      {COUNT_NAMES.filter((name) => name in counts).map((name) => (
        <View key={name} accessible style={isLargeText ? styles.row : styles.column}>
          <Text variant="caption" weight="semibold" color="textSecondary">
            {t(`backup.counts.${name}`)}
          </Text>
          <Text variant="sheetTitle" weight="heavy" isTabular>
            {counts[name]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADII.banner,
    backgroundColor: colors.surfaceMuted,
  },
  card: { paddingVertical: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
  columns: { flexDirection: 'row' },
  column: { flexGrow: 1, flexDirection: 'column-reverse', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
}));
