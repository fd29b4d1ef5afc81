import type { Slot } from '@campus/domain/courses/course';
import { isLocalDate, type LocalDate } from '@campus/domain/time';

/** A deep link can carry any text, so a malformed parameter counts as absent. */
export type NewEventParams = {
  kind?: string;
  courseId?: string;
  date?: string;
  day?: string;
  period?: string;
};

export function parseDateParam({ date = '' }: NewEventParams): LocalDate | null {
  return isLocalDate(date) ? date : null;
}

export function parseSlotParams({ day = '', period = '' }: NewEventParams): Slot | null {
  const isSlot = /^[1-7]$/.test(day) && /^[1-8]$/.test(period);
  return isSlot ? { day: Number(day), period: Number(period) } : null;
}
