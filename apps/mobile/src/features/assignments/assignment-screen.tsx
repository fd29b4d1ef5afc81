import type { Assignment } from '@campus/domain/assignments/assignment';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignmentsQuery } from '../../data/assignments/assignment-hooks';
import { NotFoundState } from '../../ui/not-found-state';
import { QueryState } from '../../ui/query-state';
import { StackScreen } from '../../ui/stack-screen';
import { AssignmentEditor } from './assignment-editor';

export function AssignmentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const assignmentsQuery = useAssignmentsQuery();
  const storedAssignment = assignmentsQuery.data?.find((candidate) => candidate.id === id);

  // After a delete, the editor keeps its assignment until the screen has closed.
  const [assignment, setAssignment] = useState<Assignment>();
  if (storedAssignment && storedAssignment !== assignment) setAssignment(storedAssignment);

  if (assignment?.id === id) {
    return <AssignmentEditor key={id} assignment={assignment} isNew={false} />;
  }
  return (
    <StackScreen title={t('assignments.editor.title')} navigation="close">
      <QueryState query={assignmentsQuery}>{() => <NotFoundState />}</QueryState>
    </StackScreen>
  );
}
