import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import type { ColorName } from './theme';
import { SPACING } from './tokens';

type SectionHeaderProps = { title: string; detail?: string; color?: ColorName };

export function SectionHeader({ title, detail, color = 'textSecondary' }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="secondary" weight="bold" color={color} style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" weight="semibold" color={color} style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

type SectionProps = SectionHeaderProps & { footnote?: string; children: ReactNode };

export function Section({ footnote, children, ...headerProps }: SectionProps) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
  },
  text: { flexShrink: 1 },
  footnote: { paddingHorizontal: SPACING.xs, paddingTop: 6 },
});
