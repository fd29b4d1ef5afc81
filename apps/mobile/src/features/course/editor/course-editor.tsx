import { findNewConflicts } from '@campus/domain/courses/conflicts';
import type { Course } from '@campus/domain/courses/course';
import type { Registration } from '@campus/domain/courses/registration';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../../data/app-context-hooks';
import { useRegistrations } from '../../../data/registrations/registration-hooks';
import {
  registerCourse,
  type RegisterRequest,
} from '../../../data/registrations/registration-mutations';
import { useConflictDialog } from '../../../shared/conflict-dialog';
import { EditorScreen } from '../../../ui/editor-screen';
import {
  createCourseSchema,
  createManualCourseRequest,
  createOverrideRequest,
  toCourseFormValues,
  type CourseFormValues,
} from './course-form';
import { ManualCourseFields } from './manual-course-fields';
import { ScheduleFields } from './schedule-fields';

type CourseEditorProps = {
  course: Course;
  /** Null for a new course. */
  registration: Registration | null;
};

export function CourseEditor({ course, registration }: CourseEditorProps) {
  const { t } = useTranslation();
  const registrations = useRegistrations();
  const confirmReplace = useConflictDialog();
  const isNew = registration === null;
  const isManual = isNew || registration.catalogStatus === 'manual';
  const tint = registration?.hue ?? 'accent';
  const form = useForm<CourseFormValues>({
    defaultValues: toCourseFormValues(course, registration),
    resolver: standardSchemaResolver(createCourseSchema(t, isManual)),
  });

  function createRequest(values: CourseFormValues): RegisterRequest {
    return isManual
      ? createManualCourseRequest(course, values)
      : createOverrideRequest(registration, values);
  }

  async function confirmConflicts(values: CourseFormValues): Promise<boolean> {
    const editedCourse = { ...createRequest(values).course, schedules: values.schedules };
    const conflicts = findNewConflicts(editedCourse, registrations);
    return conflicts.length === 0 || confirmReplace(editedCourse, conflicts);
  }

  const saveMutation = useAppMutation(async (context, values: CourseFormValues) => {
    await registerCourse(context, { ...createRequest(values), shouldReplace: true });
  });

  function getTitle(): string {
    if (isNew) return t('course.editor.newTitle');
    return t(isManual ? 'course.editor.editTitle' : 'course.editor.overrideTitle');
  }

  return (
    <EditorScreen
      title={getTitle()}
      form={form}
      confirmSave={confirmConflicts}
      saveMutation={saveMutation}
      savedMessage={t('course.editor.saved')}
    >
      {isManual && <ManualCourseFields control={form.control} tint={tint} isNew={isNew} />}
      <ScheduleFields control={form.control} course={course} tint={tint} isManual={isManual} />
    </EditorScreen>
  );
}
