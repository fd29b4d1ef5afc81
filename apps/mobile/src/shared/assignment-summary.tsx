import type { Assignment } from '@campus/domain/assignments/assignment';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../ui/badge';
import { Checkbox } from '../ui/checkbox';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import type { Tint } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { useIsNarrow } from '../ui/use-is-narrow';

type AssignmentSummaryProps = {
  assignment: Assignment;
  courseTitle: string | null;
  tint: Tint;
  onOpen: () => void;
  onToggleDone: () => void;
  /** Puts `status` below the title instead of beside it. */
  isStacked: boolean;
  status: ReactNode;
};

export function AssignmentSummary({
  assignment,
  courseTitle,
  tint,
  onOpen,
  onToggleDone,
  isStacked,
  status,
}: AssignmentSummaryProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { title, source, completedAt } = assignment;
  const isDone = completedAt !== null;

  return (
    <View style={styles.row}>
      <Checkbox
        shape="circle"
        tint={isDone ? 'success' : tint}
        label={t('assignments.markTitleDone', { title })}
        isChecked={isDone}
        onChange={onToggleDone}
      />
      <Pressable
        feedback="dim"
        onPress={onOpen}
        style={[styles.details, isStacked && styles.stackedDetails]}
      >
        <View style={[styles.titles, !isStacked && styles.flexibleTitles]}>
          <Text variant="rowTitle" numberOfLines={isStacked ? 3 : 2}>
            {title}
          </Text>
          {(courseTitle !== null || source === 'lms') && (
            <View style={[styles.badges, isNarrow && styles.wrappedBadges]}>
              {courseTitle !== null && <Badge label={courseTitle} tint={tint} />}
              {source === 'lms' && (
                <View>
                  <Badge label={t('assignments.synced')} icon={RefreshCwIcon} />
                </View>
              )}
            </View>
          )}
        </View>
        <View style={!isStacked && styles.trailingStatus}>{status}</View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingLeft: 7 },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingVertical: 10,
    paddingRight: SPACING.lg,
  },
  stackedDetails: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  titles: { gap: SPACING.xs },
  flexibleTitles: { flex: 1 },
  badges: { flexDirection: 'row', gap: 6 },
  wrappedBadges: { flexWrap: 'wrap', rowGap: SPACING.xs },
  trailingStatus: { alignItems: 'flex-end' },
});
