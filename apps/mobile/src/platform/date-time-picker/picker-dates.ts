import type { DateTimePickerProps } from './date-time-picker';

type PickerMode = DateTimePickerProps['mode'];

// The native pickers show a Date in the device's time zone. A Date here carries the Japan date or
// time in its device-local fields, so the digits are the same in every zone.

// Far from the daylight saving transitions, on whose dates some times of day do not exist.
const REFERENCE_DATE = '2001-01-17';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function toPickerDate(mode: PickerMode, value: string): Date {
  // An ISO date and time without an offset is parsed as device-local.
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${REFERENCE_DATE}T${value}:00`);
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`
    : `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}
