import { StyleSheet, Switch, View } from 'react-native';

import type { IconComponent } from './icon';
import { ListRow } from './list-row';
import { Pressable } from './pressable';
import { useTheme } from './theme';

const SWITCH_COLUMN_WIDTH = 80;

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
    <View>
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
      {/* Extends the touch target over the label. A screen reader uses the Switch itself. */}
      <Pressable
        testID="switch-label"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.labelTarget}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
  labelTarget: { position: 'absolute', top: 0, bottom: 0, left: 0, right: SWITCH_COLUMN_WIDTH },
});
