import { DatePicker, Host } from '@expo/ui/swift-ui';
import { datePickerStyle, environment, labelsHidden, tint } from '@expo/ui/swift-ui/modifiers';

import { useFormatters } from '../../i18n/i18n-provider';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from './date-time-picker';
import { fromPickerDate, toPickerDate } from './picker-dates';
import { PICKER_LOCALES } from './picker-locales';

/** The system's compact picker, which draws its own button and popover. */
export function IosDateTimePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
}: DateTimePickerProps) {
  const { language } = useFormatters();
  const { colors, colorScheme } = useTheme();

  return (
    <Host matchContents ignoreSafeArea="all" colorScheme={colorScheme}>
      <DatePicker
        title={accessibilityLabel}
        selection={toPickerDate(mode, value)}
        displayedComponents={[mode === 'date' ? 'date' : 'hourAndMinute']}
        onDateChange={(date) => onChange(fromPickerDate(mode, date))}
        modifiers={[
          datePickerStyle('compact'),
          labelsHidden(),
          tint(colors.accent),
          environment('locale', PICKER_LOCALES[language]),
        ]}
      />
    </Host>
  );
}
