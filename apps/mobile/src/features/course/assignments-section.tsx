import type { Assignment } from '@campus/domain/assignments/assignment';
import { createRegistrationLookup } from '@campus/domain/assignments/assignment-course';
import { isAssignmentOpen } from '@campus/domain/assignments/deadline';
import type { Registration } from '@campus/domain/courses/registration';
import type { Hue } from '@campus/domain/hue';
import { getAssignmentPath } from '@campus/domain/item-paths';
import { router } from 'expo-router';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignmentsQuery } from '../../data/assignments/assignment-hooks';
import { useRegistrations } from '../../data/registrations/registration-hooks';
import { AssignmentSummary } from '../../shared/assignment-summary';
import { DeadlineStatus } from '../../shared/deadline-status';
import { useSetDoneMutation } from '../../shared/use-set-done-mutation';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { ListSkeleton } from '../../ui/skeleton';
import { useIsLargeText } from '../../ui/text-scale';

export function AssignmentsSection({ registration }: { registration: Registration }) {
  const { t } = useTranslation();
  const assignmentsQuery = useAssignmentsQuery();
  const findRegistration = createRegistrationLookup(useRegistrations());

  return (
    <Section title={t('course.assignments.title')}>
      <QueryState query={assignmentsQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(assignments) => (
          <AssignmentList
            registration={registration}
            assignments={assignments.filter(
              (assignment) => findRegistration(assignment)?.courseId === registration.courseId,
            )}
          />
        )}
      </QueryState>
    </Section>
  );
}

type AssignmentListProps = { registration: Registration; assignments: Assignment[] };

function AssignmentList({ registration: { courseId, hue }, assignments }: AssignmentListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const completedAssignments = assignments.filter((assignment) => !isAssignmentOpen(assignment));

  function renderRow(assignment: Assignment) {
    return <AssignmentRow key={assignment.id} assignment={assignment} hue={hue} />;
  }

  return (
    <ListGroup>
      {assignments.filter(isAssignmentOpen).map(renderRow)}
      <ListRow
        icon={PlusIcon}
        title={t('course.assignments.add')}
        titleColor="accent"
        hasChevron={false}
        onPress={() => router.navigate({ pathname: '/assignment/new', params: { courseId } })}
      />
      {completedAssignments.length > 0 && (
        <ListRow
          icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
          title={t('course.assignments.completedCount', { count: completedAssignments.length })}
          titleColor="textSecondary"
          hasChevron={false}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && completedAssignments.map(renderRow)}
    </ListGroup>
  );
}

function AssignmentRow({ assignment, hue }: { assignment: Assignment; hue: Hue }) {
  const isLargeText = useIsLargeText();
  const { mutate: setDone } = useSetDoneMutation();
  const isOpen = isAssignmentOpen(assignment);

  return (
    <AssignmentSummary
      assignment={assignment}
      courseTitle={null}
      tint={hue}
      isStacked={isLargeText}
      status={isOpen && assignment.dueAt !== null && <DeadlineStatus dueAt={assignment.dueAt} />}
      onOpen={() => router.navigate(getAssignmentPath(assignment.id))}
      onToggleDone={() => setDone({ assignment, isDone: isOpen })}
    />
  );
}
