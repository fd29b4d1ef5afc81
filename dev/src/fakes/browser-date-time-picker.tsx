import type { DateTimePickerProps } from '@campus/mobile/src/platform/date-time-picker/date-time-picker';

/** Draws the phone's compact picker button over a transparent browser input. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, onChange, displayText, accessibilityLabel } = props;
  return (
    <span className="date-time-picker">
      <span aria-hidden>{displayText}</span>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value) onChange(target.value);
        }}
      />
    </span>
  );
}
