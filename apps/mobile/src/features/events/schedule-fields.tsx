import { getPeriodTime, resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import { getAcademicYear } from '@campus/domain/calendar/term';
import type { Slot } from '@campus/domain/courses/course';
import { findNearestPeriod, moveStartTime } from '@campus/domain/events/event-times';
import type { LocalDate, LocalTime } from '@campus/domain/time';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarRangeIcon from 'lucide-react-native/icons/calendar-range';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { useCalendars } from '../../data/calendar/calendar-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { FieldRow } from '../../ui/field-row';
import { FormDateTimeField } from '../../ui/form-date-time-field';
import { ListGroup } from '../../ui/list-group';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import type { EventFormValues } from './event-form';
import { SlotField } from './slot-field';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

type ScheduleFieldsProps = { form: UseFormReturn<EventFormValues>; canRepeat: boolean };

export function ScheduleFields({ form, canRepeat }: ScheduleFieldsProps) {
  const { t, isDeviceInJapan } = useFormatters();
  const { control, setValue, getValues, trigger } = form;
  const { errors } = useFormState({ control, name: ['endTime', 'endDate'] });
  const [recurrenceKind, date, day, period] = useWatch({
    control,
    name: ['recurrenceKind', 'date', 'day', 'period'],
  });
  const calendar = resolveCalendar(useCalendars(), getAcademicYear(date));
  const isWeekly = recurrenceKind === 'weekly';

  function changeSlot(slot: Slot) {
    setValue('day', slot.day, EDIT_OPTIONS);
    void trigger('endDate');
    if (slot.period === period) return;
    const { startTime, endTime } = getPeriodTime(calendar, slot.period);
    setValue('period', slot.period, EDIT_OPTIONS);
    setValue('startTime', startTime, EDIT_OPTIONS);
    setValue('endTime', endTime, EDIT_OPTIONS);
  }

  function changeStartDate(startDate: LocalDate) {
    setValue('startDate', startDate, EDIT_OPTIONS);
    void trigger('endDate');
  }

  function changeStartTime(startTime: LocalTime) {
    const { endTime } = moveStartTime(getValues(), startTime);
    setValue('period', findNearestPeriod(calendar, startTime), EDIT_OPTIONS);
    setValue('startTime', startTime, EDIT_OPTIONS);
    setValue('endTime', endTime, EDIT_OPTIONS);
  }

  return (
    <>
      {canRepeat && (
        <SegmentedControl
          label={t('events.recurrence')}
          options={[
            { value: 'once', label: t('events.once') },
            { value: 'weekly', label: t('events.weekly') },
          ]}
          value={recurrenceKind}
          onChange={(kind) => setValue('recurrenceKind', kind, EDIT_OPTIONS)}
        />
      )}
      <ListGroup>
        {isWeekly ? (
          <SlotField slot={{ day, period }} onChange={changeSlot} />
        ) : (
          <FieldRow icon={CalendarDaysIcon} label={t('events.date')}>
            <FormDateTimeField control={control} name="date" mode="date" label={t('events.date')} />
          </FieldRow>
        )}
        <FieldRow
          icon={ClockIcon}
          label={
            isDeviceInJapan
              ? t('events.time')
              : t('common.inJapanTime', { label: t('events.time') })
          }
          error={errors.endTime?.message}
        >
          <FormDateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t('events.startTime')}
            onChange={changeStartTime}
          />
          <Text aria-hidden>–</Text>
          <FormDateTimeField
            control={control}
            name="endTime"
            mode="time"
            label={t('events.endTime')}
          />
        </FieldRow>
        {isWeekly && (
          <FieldRow icon={CalendarRangeIcon} label={t('events.startDate')}>
            <FormDateTimeField
              control={control}
              name="startDate"
              mode="date"
              label={t('events.startDate')}
              onChange={changeStartDate}
            />
          </FieldRow>
        )}
        {isWeekly && (
          <FieldRow
            icon={CalendarCheckIcon}
            label={t('events.endDate')}
            error={errors.endDate?.message}
          >
            <FormDateTimeField
              control={control}
              name="endDate"
              mode="date"
              label={t('events.endDate')}
            />
          </FieldRow>
        )}
      </ListGroup>
    </>
  );
}
