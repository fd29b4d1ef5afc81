import { DateTimePicker as AndroidPickerDialog } from '@expo/ui/community/datetime-picker';
import { DatePicker, Host } from '@expo/ui/swift-ui';
import { datePickerStyle, environment, labelsHidden, tint } from '@expo/ui/swift-ui/modifiers';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from './date-time-picker';
import { fromPickerDate, toPickerDate } from './picker-dates';

// The British locale has the 24-hour clock that the rest of the app uses.
const LOCALES = { ja: 'ja-JP', en: 'en-GB' };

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
          environment('locale', LOCALES[language]),
        ]}
      />
    </Host>
  );
}

/** A button that opens the Material dialog. */
export function AndroidDateTimePicker({
  mode,
  value,
  onChange,
  displayText,
  accessibilityLabel,
}: DateTimePickerProps) {
  const { t, language } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: Date) {
    setIsOpen(false);
    onChange(fromPickerDate(mode, date));
  }

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        label={displayText}
        accessibilityLabel={`${accessibilityLabel}, ${displayText}`}
        onPress={openDialog}
      />
      {isOpen && (
        <AndroidPickerDialog
          mode={mode}
          value={toPickerDate(mode, value)}
          is24Hour
          locale={LOCALES[language]}
          accentColor={colors.accent}
          themeVariant={colorScheme}
          positiveButton={{ label: t('common.done') }}
          negativeButton={{ label: t('common.cancel') }}
          onValueChange={(_event, date) => confirmDate(date)}
          onDismiss={() => setIsOpen(false)}
          style={{ position: 'absolute' }}
        />
      )}
    </>
  );
}
