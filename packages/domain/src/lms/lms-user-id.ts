/** The 13-digit UTID, or the UTID-NAME. The student number has 9 digits and is neither. */
export const LMS_USER_ID_PATTERN = /^(\d{13}|s\d{7})$/;

/** Accepts full-width characters from a Japanese keyboard, capitals and surrounding spaces. */
export function normalizeLmsUserId(input: string): string {
  return input.normalize('NFKC').trim().toLowerCase();
}
