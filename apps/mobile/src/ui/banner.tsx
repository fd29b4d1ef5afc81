import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from './button';
import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { getTintTextColor, useTheme, type Tone } from './theme';
import { RADII, SPACING } from './tokens';
import { useIsNarrow } from './use-is-narrow';

const ACTION_VARIANTS: Record<Tone, ButtonVariant> = {
  neutral: 'plain',
  accent: 'surface',
  success: 'surface',
  warning: 'surface',
  danger: 'dangerSurface',
};

type BannerProps = { tone?: Tone; icon: IconComponent; title: string; message?: string } & (
  | { action?: { label: string; onPress: () => void }; onPress?: undefined }
  | { action?: undefined; onPress: () => void }
);

export function Banner({ tone = 'neutral', icon, title, message, action, onPress }: BannerProps) {
  const { tints } = useTheme();
  const isNarrow = useIsNarrow();
  const color = tone === 'neutral' ? 'text' : tone;
  const style = [styles.banner, { backgroundColor: tints[tone].fill }];

  const actionButton = action && (
    <Button
      {...action}
      size="small"
      variant={ACTION_VARIANTS[tone]}
      style={isNarrow && styles.stackedAction}
    />
  );
  const content = (
    <>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="secondary" weight="bold" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" weight="medium" color={getTintTextColor(tone)}>
            {message}
          </Text>
        )}
        {isNarrow && actionButton}
      </View>
      {!isNarrow && actionButton}
    </>
  );

  if (onPress) {
    return (
      <Pressable onPress={onPress} style={style}>
        {content}
        <Icon icon={ChevronRightIcon} size={18} color={color} />
      </Pressable>
    );
  }
  return (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.banner,
  },
  texts: { flex: 1, gap: 1 },
  stackedAction: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
