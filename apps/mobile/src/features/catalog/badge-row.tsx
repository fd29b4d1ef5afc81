import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The wrapping row of badges under a course's text. */
export function BadgeRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 5 },
});
