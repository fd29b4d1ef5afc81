import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { Countdown } from '../../ui/countdown';
import { HueBar } from '../../ui/hue-bar';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

type FeatureCardProps = {
  style: ViewStyle;
  leading: ReactNode;
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
};

function FeatureCard({ style, leading, title, trailing, children }: FeatureCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

/** An illustration of the three main features. */
export function FeatureCards() {
  const styles = useStyles();
  const { t, joinParts } = useFormatters();

  return (
    <View aria-hidden style={styles.cards}>
      <FeatureCard
        style={styles.courseCard}
        leading={<HueBar hue="blue" />}
        title={t('onboarding.illustration.course')}
        trailing={<Countdown value={18} color="blue" />}
      >
        <Text variant="secondary" color="textSecondary">
          {joinParts(['3A204', '10:10'])}
        </Text>
      </FeatureCard>
      <FeatureCard
        style={styles.busCard}
        leading={<IconTile icon={BusFrontIcon} tint="violet" />}
        title={t('onboarding.illustration.bus')}
        trailing={<Countdown value={3} color="warning" />}
      >
        <Badge label={t('onboarding.illustration.delay')} tint="warning" />
      </FeatureCard>
      <FeatureCard
        style={styles.assignmentCard}
        leading={<IconTile icon={CheckIcon} tint="green" size={28} isSolid />}
        title={t('onboarding.illustration.assignment')}
      >
        <Text variant="secondary" color="textSecondary">
          {t('onboarding.illustration.due')}
        </Text>
      </FeatureCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  cards: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingHorizontal: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '84%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, 0 14px 32px ${tints.violet.base}2E`,
  },
  courseCard: { transform: [{ rotate: '-4deg' }] },
  busCard: { alignSelf: 'flex-end', transform: [{ rotate: '3deg' }] },
  assignmentCard: { marginLeft: SPACING.md, transform: [{ rotate: '-2deg' }] },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
