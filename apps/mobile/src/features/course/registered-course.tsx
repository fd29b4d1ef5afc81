import { getRoom, getSchedules, type Registration } from '@campus/domain/courses/registration';
import { router } from 'expo-router';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { useFormatters } from '../../i18n/i18n-provider';
import { Banner } from '../../ui/banner';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { AssignmentsSection } from './assignments-section';
import { AttendanceSection } from './attendance/attendance-section';
import { CatalogChangesCard } from './catalog-changes-card';
import { CourseFrame } from './course-frame';
import { CourseHeader } from './course-header';
import { CourseLinks } from './course-links';
import { getCourseEditorPath } from './course-paths';
import { HueButton } from './hue-button';
import { InstructorRow } from './instructor-row';
import { MemoSection } from './memo-section';
import { RemarksSection } from './remarks-section';
import { RemindersRow } from './reminders-row';
import { RemoveCourseButton } from './remove-course-button';
import { RoomRow } from './room-row';

export function RegisteredCourse({ registration }: { registration: Registration }) {
  const { t } = useFormatters();
  const { courseId, course, hue, catalogStatus, scheduleOverride } = registration;
  const isManual = catalogStatus === 'manual';

  return (
    <CourseFrame course={course} tint={hue} action={<HueButton registration={registration} />}>
      <CourseHeader
        course={course}
        schedules={getSchedules(registration)}
        tint={hue}
        isManual={isManual}
      />
      {catalogStatus === 'removed' && (
        <Banner
          tone="warning"
          icon={TriangleAlertIcon}
          title={t('course.unlisted.title')}
          message={t('course.unlisted.message')}
        />
      )}
      <CatalogChangesCard registration={registration} />
      <CourseLinks course={course} room={getRoom(registration)} isManual={isManual} />
      <ListGroup>
        <RoomRow registration={registration} />
        {course.instructor !== '' && <InstructorRow instructor={course.instructor} />}
        <RemindersRow registration={registration} />
      </ListGroup>
      <AttendanceSection registration={registration} />
      <AssignmentsSection registration={registration} />
      <MemoSection registration={registration} />
      <RemarksSection remarks={course.remarks} />
      {!isManual && (
        <ListGroup>
          <ListRow
            icon={CalendarDaysIcon}
            title={t('course.editor.overrideTitle')}
            value={scheduleOverride === null ? undefined : t('course.customSchedule')}
            onPress={() => router.navigate(getCourseEditorPath(courseId))}
          />
        </ListGroup>
      )}
      <RemoveCourseButton course={course} />
    </CourseFrame>
  );
}
