import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useTextScale } from './text-scale';
import type { ColorName } from './theme';
import { TEXT_VARIANTS } from './tokens';

type FieldIconProps = {
  icon: IconComponent;
  color: ColorName;
  /** The distance from the top of the field to the top of its first line of text. */
  topOffset: number;
};

/** Stays level with a field's first line when the field grows or the text scales. */
export function FieldIcon({ icon, color, topOffset }: FieldIconProps) {
  const height = TEXT_VARIANTS.body.lineHeight * useTextScale();
  return (
    <View style={[styles.line, { height, marginTop: topOffset }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
