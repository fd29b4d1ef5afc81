import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { ListGroup } from './list-group';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

export function Skeleton({ width = '100%', height = 14, radius = 7 }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius={RADII.tile} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
