import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

/** The card shares the screen with the whole week, so its text cannot double. */
export const MAX_CARD_TEXT_SCALE = 1.3;

type Props = { icon?: IconComponent; text: string; color?: ColorName };

export function CardDetail({ icon, text, color = 'textSecondary' }: Props) {
  return (
    <View style={styles.detail}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text
        variant="secondary"
        color={color}
        maxScale={MAX_CARD_TEXT_SCALE}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
