import { getSchedules } from '@campus/domain/courses/registration';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { useRegistrations } from '../../data/registrations/registration-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { HueBar } from '../../ui/hue-bar';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import type { AssignmentFormValues } from './assignment-form';
import { useCourseLookup } from './use-course-lookup';

type CourseFieldProps = { control: Control<AssignmentFormValues>; isSynced: boolean };

export function CourseField({ control, isSynced }: CourseFieldProps) {
  const { t, formatCourseTitle, formatSchedules } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { academicYear, term } = useSelectedTerm();
  const registrations = useRegistrations();
  const findCourse = useCourseLookup();
  const { field: idField } = useController({ control, name: 'courseId' });
  const { field: titleField } = useController({ control, name: 'courseTitle' });
  const { courseTitle } = findCourse({ courseId: idField.value, courseTitle: titleField.value });

  const courseOptions = registrations
    .filter(({ course }) => course.academicYear === academicYear)
    .map((registration) => ({
      value: registration.courseId,
      label: formatCourseTitle(registration.course),
      description: formatSchedules(getSchedules(registration)),
      leading: <HueBar hue={registration.hue} />,
      isInTerm: getSchedules(registration).some(({ terms }) => terms.includes(term)),
    }))
    .sort((left, right) => Number(right.isInTerm) - Number(left.isInTerm));
  const defaultLabel = (isSynced ? titleField.value : null) ?? t('assignments.editor.noCourse');

  function selectCourse(courseId: string | null) {
    idField.onChange(courseId);
    if (isSynced) return;
    const registration = registrations.find((candidate) => candidate.courseId === courseId);
    titleField.onChange(registration?.course.title ?? null);
  }

  return (
    <>
      <ListRow
        icon={BookOpenIcon}
        title={t('assignments.editor.course')}
        value={courseTitle ?? t('common.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('assignments.editor.course')}
        message={courseOptions.length === 0 ? t('assignments.editor.noCoursesHint') : undefined}
        options={[{ value: null, label: defaultLabel }, ...courseOptions]}
        selectedValue={idField.value}
        onSelect={selectCourse}
      />
    </>
  );
}
