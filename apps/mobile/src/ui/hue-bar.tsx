import { StyleSheet, View } from 'react-native';

import { useTheme, type Tint } from './theme';
import { RADII } from './tokens';

/** A vertical bar that spans the height of the row that contains it. */
export function HueBar({ hue }: { hue: Tint }) {
  const { tints } = useTheme();
  return <View style={[styles.bar, { backgroundColor: tints[hue].base }]} />;
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', width: 5, minHeight: 24, borderRadius: RADII.capsule },
});
