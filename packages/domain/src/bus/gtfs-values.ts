import type { LocalDate } from '../time.ts';

/** Converts `H:MM:SS`, whose hour may exceed 24, to seconds. Returns null for any other text. */
export function parseGtfsTime(text: string): number | null {
  const match = /^(\d{1,3}):([0-5]\d):([0-5]\d)$/.exec(text);
  return match && Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3]);
}

/** Converts `YYYYMMDD`. Returns null for any other text and for a date that does not exist. */
export function parseGtfsDate(text: string): LocalDate | null {
  if (!/^\d{8}$/.test(text)) return null;
  const date = `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`;
  return isExistingDate(date) ? date : null;
}

export function formatGtfsDate(date: LocalDate): string {
  return date.replaceAll('-', '');
}

export function isExistingDate(date: LocalDate): boolean {
  const instant = Date.parse(date);
  return !Number.isNaN(instant) && new Date(instant).toISOString().slice(0, 10) === date;
}
