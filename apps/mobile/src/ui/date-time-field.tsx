import type { DateTimePickerProps } from '../platform/date-time-picker/date-time-picker';
import { useUiServices } from './ui-context';

type DateTimeFieldProps = Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'> & {
  label: string;
  /** Defaults to `value`. */
  displayText?: string;
};

export function DateTimeField({ label, displayText, ...pickerProps }: DateTimeFieldProps) {
  const { DateTimePicker } = useUiServices();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      displayText={displayText ?? pickerProps.value}
      {...pickerProps}
    />
  );
}
