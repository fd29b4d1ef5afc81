import { findConflicts } from '@campus/domain/courses/conflicts';
import type { Course } from '@campus/domain/courses/course';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PlusIcon from 'lucide-react-native/icons/plus';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { useImportedRoom } from '../../data/imports/imported-room-query';
import { useRegistrations } from '../../data/registrations/registration-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { useAddCourse } from '../../shared/use-add-course';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { CourseFrame } from './course-frame';
import { CourseHeader } from './course-header';
import { CourseLinks } from './course-links';
import { InstructorRow } from './instructor-row';
import { RemarksSection } from './remarks-section';

export function UnregisteredCourse({ course }: { course: Course }) {
  const { t, formatCourseTitle, formatSchedule } = useFormatters();
  const addCourse = useAddCourse();
  const room = useImportedRoom(course.id) ?? course.room;
  const conflicts = findConflicts(course, useRegistrations());

  return (
    <CourseFrame
      course={course}
      tint="accent"
      footer={<Button icon={PlusIcon} label={t('course.add')} onPress={() => addCourse(course)} />}
    >
      <CourseHeader course={course} schedules={course.schedules} tint="accent" />
      {conflicts.map(({ registration, terms, slots }) => (
        <Banner
          key={registration.courseId}
          tone="warning"
          icon={TriangleAlertIcon}
          title={t('course.conflictsWith', { title: formatCourseTitle(registration.course) })}
          message={formatSchedule({ terms, slots, nonWeeklyLabels: [] })}
        />
      ))}
      <CourseLinks course={course} room={room} />
      <ListGroup>
        {room !== null && (
          <ListRow icon={MapPinIcon} title={t('course.fields.room')} value={room} />
        )}
        <InstructorRow instructor={course.instructor} />
      </ListGroup>
      <RemarksSection remarks={course.remarks} />
    </CourseFrame>
  );
}
