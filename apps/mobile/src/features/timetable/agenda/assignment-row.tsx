import type { Registration } from '@campus/domain/courses/registration';
import { getAssignmentPath } from '@campus/domain/item-paths';
import type { DeadlineEntry } from '@campus/domain/timetable/agenda';
import { router } from 'expo-router';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';
import { AgendaRow } from './agenda-row';

type Props = DeadlineEntry & { registration: Registration | null };

export function AssignmentRow({ time, assignment, registration }: Props) {
  const { t, formatTime, formatCourseTitle } = useFormatters();
  return (
    <AgendaRow
      time={formatTime(time)}
      timeCaption={t('timetable.agenda.due')}
      hue={registration?.hue ?? 'neutral'}
      title={assignment.title}
      subtitle={
        registration ? formatCourseTitle(registration.course) : (assignment.courseTitle ?? '')
      }
      badges={
        <Badge label={t('timetable.agenda.assignment')} icon={ListChecksIcon} tint="warning" />
      }
      onPress={() => router.navigate(getAssignmentPath(assignment.id))}
    />
  );
}
