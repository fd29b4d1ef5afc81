import type { Assignment } from '@campus/domain/assignments/assignment';
import { isAssignmentOpen } from '@campus/domain/assignments/deadline';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import CheckIcon from 'lucide-react-native/icons/check';
import TextAlignStartIcon from 'lucide-react-native/icons/text-align-start';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import {
  deleteAssignment,
  saveAssignment,
  saveAssignmentNotes,
} from '../../data/assignments/assignments';
import { useToday } from '../../data/device-hooks';
import { useLmsLinkQuery } from '../../data/lms/lms-link-queries';
import { requestNotificationPermission } from '../../data/notifications/notification-permission';
import { PermissionBanner } from '../../shared/permission-banner';
import { useSetDoneMutation } from '../../shared/use-set-done-mutation';
import { Button } from '../../ui/button';
import { EditorScreen } from '../../ui/editor-screen';
import { FormTextField } from '../../ui/form-text-field';
import { goBack } from '../../ui/go-back';
import { ListGroup } from '../../ui/list-group';
import { ReminderOffsetPicker } from '../../ui/reminder-offset-picker';
import { TitleField } from '../../ui/title-field';
import {
  applyAssignmentFormValues,
  createAssignmentSchema,
  toAssignmentFormValues,
  type AssignmentFormValues,
} from './assignment-form';
import { CourseField } from './course-field';
import { DeadlineFields } from './deadline-fields';
import { SyncedAssignmentCard } from './synced-assignment-card';
import { useCourseLookup } from './use-course-lookup';

export function AssignmentEditor({
  assignment,
  isNew,
}: {
  assignment: Assignment;
  isNew: boolean;
}) {
  const { t } = useTranslation();
  const findCourse = useCourseLookup();
  const isGuest = useLmsLinkQuery().data === null;
  const isSynced = assignment.source === 'lms';
  const form = useForm<AssignmentFormValues>({
    defaultValues: toAssignmentFormValues(assignment, useToday()),
    resolver: standardSchemaResolver(createAssignmentSchema(t, assignment.source)),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [courseId, courseTitle, hasDeadline] = useWatch({
    control,
    name: ['courseId', 'courseTitle', 'hasDeadline'],
  });
  const { field: offsets } = useController({ control, name: 'reminderOffsets' });
  const { tint } = findCourse({ courseId, courseTitle });

  const saveMutation = useAppMutation(async (context, values: AssignmentFormValues) => {
    const editedAssignment = applyAssignmentFormValues(assignment, values);
    if (isSynced) await saveAssignmentNotes(context, editedAssignment);
    else await saveAssignment(context, editedAssignment);
    const hasReminder = values.hasDeadline && values.reminderOffsets.length > 0;
    if (hasReminder) await requestNotificationPermission(context);
  });
  const deletion = {
    mutation: useAppMutation((context) => deleteAssignment(context, assignment.id)),
    label: t('assignments.editor.delete'),
    promptTitle: t('assignments.editor.deleteTitle'),
    promptMessage: t('assignments.editor.deleteMessage'),
    deletedMessage: t('assignments.editor.deleted'),
  };
  // While manaba is linked, the next sync would add a deleted item again.
  const isDeletable = !isNew && (!isSynced || isGuest);

  return (
    <EditorScreen
      title={t(isNew ? 'assignments.editor.newTitle' : 'assignments.editor.title')}
      form={form}
      saveMutation={saveMutation}
      savedMessage={t('assignments.editor.saved')}
      deletion={isDeletable ? deletion : undefined}
    >
      {isSynced ? (
        <SyncedAssignmentCard assignment={assignment} tint={tint} />
      ) : (
        <>
          <TitleField
            control={control}
            name="title"
            label={t('common.title')}
            tint={tint}
            autoFocus={isNew}
          />
          <DeadlineFields control={control} />
        </>
      )}
      <ListGroup>
        <CourseField control={control} isSynced={isSynced} />
        <FormTextField
          control={control}
          name="memo"
          label={t('common.memo')}
          icon={TextAlignStartIcon}
          multiline
        />
      </ListGroup>
      {hasDeadline && <ReminderOffsetPicker value={offsets.value} onChange={offsets.onChange} />}
      {hasDeadline && offsets.value.length > 0 && <PermissionBanner />}
      {!isNew && <DoneButton assignment={assignment} hasUnsavedEdits={isDirty} />}
    </EditorScreen>
  );
}

type DoneButtonProps = { assignment: Assignment; hasUnsavedEdits: boolean };

/** Completing the assignment closes the editor, unless that would discard edits. */
function DoneButton({ assignment, hasUnsavedEdits }: DoneButtonProps) {
  const { t } = useTranslation();
  const { mutate: setDone } = useSetDoneMutation();
  const isOpen = isAssignmentOpen(assignment);

  function toggleDone() {
    const shouldClose = isOpen && !hasUnsavedEdits;
    setDone({ assignment, isDone: isOpen }, { onSuccess: shouldClose ? goBack : undefined });
  }

  return (
    <Button
      variant={isOpen ? 'success' : 'surface'}
      icon={isOpen ? CheckIcon : UndoIcon}
      label={t(isOpen ? 'assignments.editor.markDone' : 'assignments.editor.reopen')}
      onPress={toggleDone}
    />
  );
}
