import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { ColorName } from './theme';

type CountdownProps = {
  value: number | string;
  /** Defaults to minutes. */
  unit?: string;
  color?: ColorName;
};

export function Countdown({ value, unit, color }: CountdownProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.countdown}>
      <Text variant="countdown" color={color} isTabular>
        {value}
      </Text>
      <Text variant="secondary" weight="bold" color={color} maxScale={1.4}>
        {unit ?? t('common.minutesUnit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
