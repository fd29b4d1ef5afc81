import { getCourseId, type Course } from '@campus/domain/courses/course';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../../data/app-context-hooks';
import { useSelectedTerm } from '../../../data/calendar/calendar-hooks';
import { useRegistration } from '../../../data/registrations/registration-hooks';
import { StackScreen } from '../../../ui/stack-screen';
import { CourseNotFound } from '../course-not-found';
import { CourseEditor } from './course-editor';

export function CourseEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const registration = useRegistration(id ?? null);

  if (id === undefined) return <NewCourseEditor />;
  if (registration)
    return <CourseEditor course={registration.course} registration={registration} />;
  return (
    <StackScreen navigation="close">
      <CourseNotFound />
    </StackScreen>
  );
}

function NewCourseEditor() {
  const { device } = useServices();
  const { academicYear, term } = useSelectedTerm();
  const [course] = useState((): Course => ({
    id: getCourseId(academicYear, device.createUuid()),
    academicYear,
    code: '',
    title: '',
    titleEn: null,
    instructor: '',
    credits: null,
    room: null,
    remarks: '',
    schedules: [{ terms: [term], slots: [], nonWeeklyLabels: [] }],
  }));

  return <CourseEditor course={course} registration={null} />;
}
