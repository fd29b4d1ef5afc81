import { getRoom, getSchedules, type Registration } from '@campus/domain/courses/registration';
import { router } from 'expo-router';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { useFormatters } from '../../i18n/i18n-provider';
import { Banner } from '../../ui/banner';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/stack-screen';
import { AssignmentsSection } from './assignments-section';
import { AttendanceSection } from './attendance/attendance-section';
import { CatalogChangesCard } from './catalog-changes-card';
import { CourseBackdrop, CourseHeader } from './course-header';
import { CourseLinks } from './course-links';
import { getCourseEditorPath, getCourseRemindersPath } from './course-paths';
import { HueButton } from './hue-button';
import { InstructorRow } from './instructor-row';
import { MemoSection } from './memo-section';
import { RemarksSection } from './remarks-section';
import { RemoveCourseButton } from './remove-course-button';
import { RoomRow } from './room-row';

export function RegisteredCourse({ registration }: { registration: Registration }) {
  const { t, joinParts } = useFormatters();
  const { courseId, course, hue, catalogStatus, reminderOffsets, scheduleOverride } = registration;
  const isManual = catalogStatus === 'manual';
  const reminderLabels = reminderOffsets.map((offset) =>
    t(`course.reminders.shortOffset.${offset}`),
  );

  return (
    <StackScreen
      backdrop={<CourseBackdrop tint={hue} />}
      action={<HueButton registration={registration} />}
    >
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
        <ListRow
          icon={BellIcon}
          title={t('course.reminders.rowTitle')}
          value={joinParts(reminderLabels) || t('common.none')}
          onPress={() => router.navigate(getCourseRemindersPath(courseId))}
        />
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
    </StackScreen>
  );
}
