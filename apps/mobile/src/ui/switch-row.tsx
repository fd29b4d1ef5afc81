import { StyleSheet, Switch } from 'react-native';

import type { IconComponent } from './icon';
import { ListRow } from './list-row';
import { useTheme } from './theme';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          // The native Switch does not translate aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          style={styles.switch}
          thumbColor={colors.white}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });
