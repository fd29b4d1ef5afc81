import type { PeriodTime } from '@campus/domain/calendar/academic-calendar';
import { toLocalTime } from '@campus/domain/time';
import { View } from 'react-native';

import { useNow } from '../../../data/device-hooks';
import { createThemedStyles } from '../../../ui/theme';
import { getTimeOffset, type RowLayout } from './grid-layout';

const DOT_SIZE = 8;

export function NowLine({ rows, periods }: { rows: RowLayout[]; periods: PeriodTime[] }) {
  const styles = useStyles();
  const offset = getTimeOffset(rows, periods, toLocalTime(useNow()));
  if (offset === null) return null;

  return (
    <View style={[styles.container, { top: offset - DOT_SIZE / 2 }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  container: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE,
    backgroundColor: tints.red.base,
  },
  line: { flex: 1, height: 2, backgroundColor: tints.red.base },
}));
