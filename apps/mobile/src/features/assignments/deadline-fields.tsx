import AlarmClockIcon from 'lucide-react-native/icons/alarm-clock';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useController, type Control } from 'react-hook-form';

import { useFormatters } from '../../i18n/i18n-provider';
import { FieldRow } from '../../ui/field-row';
import { FormDateTimeField } from '../../ui/form-date-time-field';
import { ListGroup } from '../../ui/list-group';
import { SwitchRow } from '../../ui/switch-row';
import type { AssignmentFormValues } from './assignment-form';

export function DeadlineFields({ control }: { control: Control<AssignmentFormValues> }) {
  const { t, isDeviceInJapan } = useFormatters();
  const { field: hasDeadline } = useController({ control, name: 'hasDeadline' });
  const dateLabel = t('assignments.editor.dueDate');
  const timeLabel = t('assignments.editor.dueTime');

  return (
    <ListGroup>
      <SwitchRow
        icon={AlarmClockIcon}
        title={t('assignments.editor.hasDeadline')}
        value={hasDeadline.value}
        onChange={hasDeadline.onChange}
      />
      {hasDeadline.value && (
        <FieldRow icon={CalendarDaysIcon} label={dateLabel}>
          <FormDateTimeField control={control} name="dueDate" mode="date" label={dateLabel} />
        </FieldRow>
      )}
      {hasDeadline.value && (
        <FieldRow
          icon={ClockIcon}
          label={isDeviceInJapan ? timeLabel : t('common.inJapanTime', { label: timeLabel })}
        >
          <FormDateTimeField control={control} name="dueTime" mode="time" label={timeLabel} />
        </FieldRow>
      )}
    </ListGroup>
  );
}
