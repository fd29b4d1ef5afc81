import type { Instant } from '../time.ts';
import type { CalendarEntry } from './calendar-entries.ts';
import { escapeText, foldLine, formatUtcDateTime } from './content-line.ts';

const PRODUCT_ID = '-//tsukuba-student//Calendar export//EN';
const UID_SUFFIX = '@tsukuba-student';

function formatLines(lines: readonly string[]): string {
  return lines.map(foldLine).join('');
}

/** Returns one VEVENT. Times are in UTC, so the file needs no VTIMEZONE. */
export function formatEventComponent(entry: CalendarEntry, exportedAt: Instant): string {
  const { kind, id, title, startsAt, endsAt, location, description } = entry;
  return formatLines([
    'BEGIN:VEVENT',
    `UID:${escapeText(`${kind}/${id}${UID_SUFFIX}`)}`,
    `DTSTAMP:${formatUtcDateTime(exportedAt)}`,
    `DTSTART:${formatUtcDateTime(startsAt)}`,
    // DTEND must be later than DTSTART. Without it, an event ends when it starts.
    ...(endsAt > startsAt ? [`DTEND:${formatUtcDateTime(endsAt)}`] : []),
    `SUMMARY:${escapeText(title)}`,
    ...(location ? [`LOCATION:${escapeText(location)}`] : []),
    ...(description ? [`DESCRIPTION:${escapeText(description)}`] : []),
    'END:VEVENT',
  ]);
}

/** Returns an RFC 5545 file that holds `components`, each from `formatEventComponent`. */
export function formatCalendar(components: readonly string[]): string {
  const header = formatLines(['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:${PRODUCT_ID}`]);
  return header + components.join('') + formatLines(['END:VCALENDAR']);
}
