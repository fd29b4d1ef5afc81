import type { Course } from '@campus/domain/courses/course';
import { getScheduleOverride } from '@campus/domain/courses/schedule-override';
import PlusIcon from 'lucide-react-native/icons/plus';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';

import { useRegistrations } from '../../../data/registrations/registration-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Button } from '../../../ui/button';
import { HueBar } from '../../../ui/hue-bar';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import type { Tint } from '../../../ui/theme';
import type { CourseFormValues } from './course-form';
import { ScheduleCard } from './schedule-card';

const SUNDAY = 7;
const TIMETABLE_DAYS = [1, 2, 3, 4, 5, 6];

type ScheduleFieldsProps = {
  control: Control<CourseFormValues>;
  course: Course;
  tint: Tint;
  isManual: boolean;
};

export function ScheduleFields({ control, course, tint, isManual }: ScheduleFieldsProps) {
  const { t, formatCourseTitle, formatSchedules } = useFormatters();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'schedules' });
  const schedules = useWatch({ control, name: 'schedules' });
  const otherRegistrations = useRegistrations().filter(
    (other) => other.courseId !== course.id && other.course.academicYear === course.academicYear,
  );
  const isOverridden = getScheduleOverride(course, schedules) !== null;
  const meetsOnSunday = [...course.schedules, ...fields].some(({ slots }) =>
    slots.some(({ day }) => day === SUNDAY),
  );

  return (
    <>
      {!isManual && (
        <ListGroup>
          <ListRow
            leading={<HueBar hue={tint} />}
            title={formatCourseTitle(course)}
            isTitleBold
            subtitle={t('course.editor.catalogSchedule', {
              schedule: formatSchedules(course.schedules),
            })}
          />
          <ListRow
            icon={RotateCcwIcon}
            title={t('course.editor.reset')}
            titleColor={isOverridden ? 'accent' : 'textSecondary'}
            hasChevron={false}
            isDisabled={!isOverridden}
            onPress={() => replace(course.schedules)}
          />
        </ListGroup>
      )}
      {fields.map(({ id, nonWeeklyLabels }, index) => (
        <ScheduleCard
          key={id}
          control={control}
          index={index}
          title={
            fields.length > 1
              ? t('course.editor.numberedSchedule', { scheduleNumber: String(index + 1) })
              : t('course.fields.schedules')
          }
          nonWeeklyLabels={nonWeeklyLabels}
          days={meetsOnSunday ? [...TIMETABLE_DAYS, SUNDAY] : TIMETABLE_DAYS}
          otherRegistrations={otherRegistrations}
          onRemove={fields.length > 1 ? () => remove(index) : null}
        />
      ))}
      <Button
        variant="tinted"
        icon={PlusIcon}
        label={t(fields.length > 0 ? 'course.editor.addSchedule' : 'course.editor.setSlots')}
        onPress={() => append({ terms: [], slots: [], nonWeeklyLabels: [] })}
      />
    </>
  );
}
