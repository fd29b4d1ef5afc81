import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import type { IconComponent } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import type { Tint } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

type ActionCardProps = {
  icon: IconComponent;
  tint: Tint;
  title: string;
  hint: string;
  children: ReactNode;
};

export function ActionCard({ icon, tint, title, hint, children }: ActionCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconTile icon={icon} tint={tint} />}
        <View style={styles.titles}>
          <Text role="heading" variant="headerTitle">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 1 },
});
