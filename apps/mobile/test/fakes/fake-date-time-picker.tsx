import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/date-time-picker/date-time-picker';

/** A test sets the value with `fireEvent.changeText`. */
export function FakeDateTimePicker({ value, onChange, accessibilityLabel }: DateTimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
