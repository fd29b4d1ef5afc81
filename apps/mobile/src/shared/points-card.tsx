import type { QuestProgress } from '@campus/domain/quests/quest-progress';
import { LinearGradient } from 'expo-linear-gradient';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../ui/text';
import { useIsLargeText } from '../ui/text-scale';
import { RADII, SPACING } from '../ui/tokens';

// The card has the same colours in both themes.
const GRADIENT_COLORS = ['#5326C9', '#8A3FD6'] as const;
const TROPHY_COLOR = '#FFD666';
const TRACK_COLOR = 'rgba(255, 255, 255, 0.22)';

const RING_SIZE = 88;
const RING_WIDTH = 7;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function TrophyRing({ progress }: { progress: number }) {
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} fill="none" style={styles.arcs}>
        <Circle {...circle} stroke={TRACK_COLOR} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={TROPHY_COLOR}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
          />
        )}
      </Svg>
      <TrophyIcon size={34} color={TROPHY_COLOR} />
    </View>
  );
}

type PointsCardProps = { title: string; progress: QuestProgress; footer?: ReactNode };

export function PointsCard({ title, progress, footer }: PointsCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const completedCount = progress.completions.length;
  const totalCount = completedCount + progress.activeQuests.length;

  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View accessible style={styles.texts}>
          <Text variant="secondary" weight="bold" color="white">
            {title}
          </Text>
          <Text variant="display" color="white" isTabular>
            {progress.totalPoints}
          </Text>
          <Text variant="secondary" weight="medium" color="white">
            {totalCount === 0
              ? t('quests.noQuestsYet')
              : t('quests.completedCount', { completedCount, totalCount })}
          </Text>
        </View>
        {!isLargeText && <TrophyRing progress={totalCount && completedCount / totalCount} />}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 20 },
  texts: { flex: 1 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 20,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: TRACK_COLOR,
  },
});
