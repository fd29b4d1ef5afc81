/** Minutes before an item starts or is due. */
export const REMINDER_OFFSETS = [5, 10, 15, 30, 60, 180, 1440] as const;
export const MAX_REMINDER_OFFSET_COUNT = 5;

export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

/** Returns `offsets` sorted, without duplicates, and limited to `MAX_REMINDER_OFFSET_COUNT`. */
export function normalizeReminderOffsets(offsets: readonly number[]): ReminderOffset[] {
  const selectedOffsets = REMINDER_OFFSETS.filter((offset) => offsets.includes(offset));
  return selectedOffsets.slice(0, MAX_REMINDER_OFFSET_COUNT);
}
