import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useFormatters } from '../i18n/i18n-provider';
import { DateTimeField } from './date-time-field';

type FormDateTimeFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  mode: 'date' | 'time';
  label: string;
  /** Replaces the default, which sets only this field. */
  onChange?: (value: string) => void;
};

export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  label,
  onChange,
}: FormDateTimeFieldProps<Values>) {
  const { formatDate, formatLocalTime } = useFormatters();
  const { field } = useController({ control, name });

  return (
    <DateTimeField
      mode={mode}
      label={label}
      value={field.value}
      displayText={mode === 'date' ? formatDate(field.value) : formatLocalTime(field.value)}
      onChange={onChange ?? field.onChange}
    />
  );
}
