import { DateTimePicker as AndroidPickerDialog } from '@expo/ui/community/datetime-picker';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from './date-time-picker';
import { fromPickerDate, toPickerDate } from './picker-dates';
import { PICKER_LOCALES } from './picker-locales';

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
          locale={PICKER_LOCALES[language]}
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
