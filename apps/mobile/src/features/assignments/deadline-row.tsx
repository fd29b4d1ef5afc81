import type { Assignment } from '@campus/domain/assignments/assignment';
import { getAssignmentPath } from '@campus/domain/item-paths';
import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AssignmentSummary } from '../../shared/assignment-summary';
import { DeadlineStatus } from '../../shared/deadline-status';
import { useSetDoneMutation } from '../../shared/use-set-done-mutation';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { createThemedStyles } from '../../ui/theme';
import type { CourseLabel } from './use-course-lookup';
import { useRowDismissal } from './use-row-dismissal';

export function DeadlineRow({
  assignment,
  courseTitle,
  tint,
}: CourseLabel & { assignment: Assignment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { mutate: setDone } = useSetDoneMutation();
  const dismissal = useRowDismissal(assignment.id, (restoreRow) =>
    setDone({ assignment, isDone: true }, { onError: restoreRow }),
  );

  return (
    <Animated.View style={dismissal.containerStyle}>
      <Animated.View aria-hidden style={[styles.action, dismissal.actionStyle]}>
        <View style={styles.actionLabel}>
          <Icon icon={CheckIcon} color="surface" strokeWidth={3} />
          <Text variant="caption" weight="bold" color="surface" maxScale={1.3}>
            {t('common.done')}
          </Text>
        </View>
      </Animated.View>
      <GestureDetector gesture={dismissal.swipeGesture} touchAction="pan-y">
        <Animated.View
          onLayout={dismissal.measureContent}
          style={[styles.content, dismissal.contentStyle]}
        >
          <AssignmentSummary
            assignment={assignment}
            courseTitle={courseTitle}
            tint={tint}
            onOpen={() => router.navigate(getAssignmentPath(assignment.id))}
            onToggleDone={dismissal.dismissRow}
            isStacked={isLargeText}
            status={assignment.dueAt !== null && <DeadlineStatus dueAt={assignment.dueAt} />}
          />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.success,
  },
  actionLabel: { width: 84, alignItems: 'center' },
  content: { backgroundColor: colors.surface },
}));
