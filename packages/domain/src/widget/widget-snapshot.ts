import type { Hue } from '../hue.ts';
import type { Instant, LocalDate } from '../time.ts';

export type WidgetItem = {
  kind: 'course' | 'event';
  title: string;
  /** The room or the place. Null when it is unknown. */
  location: string | null;
  hue: Hue;
  /** The route that a tap opens, such as `/event/42`. */
  path: string;
  startsAt: Instant;
  endsAt: Instant;
  startTimeText: string;
  timeRangeText: string;
  /** The line above the title on the day before, before the start, and after the start. */
  headings: { tomorrow: string; upcoming: string; started: string };
};

export type WidgetDay = {
  date: LocalDate;
  dateText: string;
  /** Names the substituted timetable. Null on an ordinary day. */
  substituteText: string | null;
  /** Counts the open assignments that are due on `date`. Null when there are none. */
  deadlineText: string | null;
  /** Sorted by `startsAt`. */
  items: WidgetItem[];
};

/**
 * Everything that a home-screen widget shows until the app runs again. The text is already
 * translated, because a widget is drawn without the app's databases and translations.
 */
export type WidgetSnapshot = {
  /** Consecutive dates from the day of the build. The last one is only ever "tomorrow". */
  days: WidgetDay[];
  text: Record<'noClasses' | 'noLaterItems' | 'noRoom' | 'tomorrow' | 'expired', string>;
};
