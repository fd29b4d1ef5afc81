import type { Assignment } from '@campus/domain/assignments/assignment';
import { listCompletedAssignments } from '@campus/domain/assignments/deadline';
import { getAssignmentPath } from '@campus/domain/item-paths';
import { toLocalDate } from '@campus/domain/time';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAssignmentsQuery } from '../../data/assignments/assignment-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { AssignmentSummary } from '../../shared/assignment-summary';
import { useSetDoneMutation } from '../../shared/use-set-done-mutation';
import { EmptyState } from '../../ui/empty-state';
import { ListGroupItem } from '../../ui/list-group';
import { QueryState } from '../../ui/query-state';
import { RecycledCell } from '../../ui/recycled-cell';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useCourseLookup } from './use-course-lookup';

export function CompletedAssignmentsScreen() {
  const { t } = useTranslation();
  const assignmentsQuery = useAssignmentsQuery();
  const assignments = listCompletedAssignments(assignmentsQuery.data ?? []);

  return (
    <StackScreen title={t('assignments.completed.title')} isScrollable={assignments.length === 0}>
      {assignments.length > 0 ? (
        <CompletedList assignments={assignments} />
      ) : (
        <QueryState query={assignmentsQuery}>
          {() => (
            <EmptyState
              icon={ListChecksIcon}
              title={t('assignments.completed.emptyTitle')}
              hint={t('assignments.completed.emptyHint')}
              action={{
                label: t('assignments.completed.emptyAction'),
                onPress: () => router.dismissTo('/deadlines'),
              }}
            />
          )}
        </QueryState>
      )}
    </StackScreen>
  );
}

function CompletedList({ assignments }: { assignments: readonly Assignment[] }) {
  const insets = useSafeAreaInsets();
  const findCourse = useCourseLookup();
  const { mutate: setDone } = useSetDoneMutation();

  return (
    <FlashList
      data={assignments}
      CellRendererComponent={RecycledCell}
      keyExtractor={(assignment) => assignment.id}
      renderItem={({ item: assignment, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === assignments.length - 1}>
          <AssignmentSummary
            assignment={assignment}
            {...findCourse(assignment)}
            onOpen={() => router.navigate(getAssignmentPath(assignment.id))}
            onToggleDone={() => setDone({ assignment, isDone: false })}
            isStacked
            status={<CompletionStatus assignment={assignment} />}
          />
        </ListGroupItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

function CompletionStatus({ assignment }: { assignment: Assignment }) {
  const { t, formatDate } = useFormatters();
  if (assignment.completedAt === null) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {assignment.completionReason === 'unlisted'
        ? t('assignments.completed.unlisted')
        : t('assignments.completed.doneOn', {
            date: formatDate(toLocalDate(assignment.completedAt)),
          })}
    </Text>
  );
}
