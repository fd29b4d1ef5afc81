export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime` in Japan time, whatever the device's time zone. */
  value: string;
  onChange: (value: string) => void;
  /** The formatted `value`, for an implementation that draws its own button. */
  displayText: string;
  accessibilityLabel: string;
};
