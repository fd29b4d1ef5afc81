import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

type LinkHeaderProps = { icon: IconComponent; title: string; children: ReactNode };

export function LinkHeader({ icon, title, children }: LinkHeaderProps) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} size={56} isSolid />
      <Text role="heading" variant="screenTitle" size={24} align="center">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
