import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { getTintTextColor, useTheme, type Tint } from './theme';
import { RADII } from './tokens';

type IconTileProps = { icon: IconComponent; tint?: Tint; size?: number; isSolid?: boolean };

export function IconTile({ icon, tint = 'accent', size = 44, isSolid = false }: IconTileProps) {
  const { base, fill } = useTheme().tints[tint];
  const solidIconColor = tint === 'accent' ? 'onAccent' : 'white';

  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: isSolid ? base : fill }]}
    >
      <Icon icon={icon} size={size / 2} color={isSolid ? solidIconColor : getTintTextColor(tint)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
