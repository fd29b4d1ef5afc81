import { resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import type { Course } from '@campus/domain/courses/course';
import { getRoom } from '@campus/domain/courses/registration';
import { findTightTransfers } from '@campus/domain/timetable/tight-transfers';
import BikeIcon from 'lucide-react-native/icons/bike';
import FootprintsIcon from 'lucide-react-native/icons/footprints';

import { useCalendars } from '../../../data/calendar/calendar-hooks';
import { useBuildingsQuery } from '../../../data/content/content-queries';
import { useImportedRoom } from '../../../data/imports/imported-room-query';
import { useRegistrations } from '../../../data/registrations/registration-hooks';
import { useSettings } from '../../../data/settings/settings-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';

/** One badge for each registered course directly before or after `course` that is too far away. */
export function TightTransferBadges({ course }: { course: Course }) {
  const { t, formatCourseTitle } = useFormatters();
  const { travelMode } = useSettings();
  const calendars = useCalendars();
  const registrations = useRegistrations();
  const buildings = useBuildingsQuery().data?.items ?? [];
  const importedRoom = useImportedRoom(course.id);

  const ownRegistration = registrations.find(({ courseId }) => courseId === course.id);
  const transfers = findTightTransfers({
    course,
    room: ownRegistration ? getRoom(ownRegistration) : (importedRoom ?? course.room),
    registrations,
    buildings,
    calendar: resolveCalendar(calendars, course.academicYear),
    travelMode,
  });

  return transfers.map(({ registration, travelMinutes }) => (
    <Badge
      key={registration.courseId}
      tint="warning"
      icon={travelMode === 'bicycle' ? BikeIcon : FootprintsIcon}
      label={t('catalog.tightTransfer', {
        minutes: travelMinutes,
        title: formatCourseTitle(registration.course),
      })}
    />
  ));
}
