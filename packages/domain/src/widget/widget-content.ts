import { MINUTE_MS, toInstant, toLocalDate, type Instant } from '../time.ts';
import type { WidgetDay, WidgetItem, WidgetSnapshot } from './widget-snapshot.ts';

// A student who is late still needs the room, so an item stays for a while after its start.
const STARTED_ITEM_DURATION_MS = 15 * MINUTE_MS;

export type WidgetContent =
  | {
      kind: 'item';
      item: WidgetItem;
      heading: string;
      /** The day of `item`. */
      day: WidgetDay;
      /** The items that follow `item` on `day`. */
      laterItems: WidgetItem[];
      /** About today, also when `day` is tomorrow. */
      deadlineText: string | null;
    }
  | { kind: 'no_classes'; deadlineText: string | null }
  | { kind: 'expired' };

function getRemovalTime({ startsAt, endsAt }: WidgetItem): Instant {
  return Math.min(startsAt + STARTED_ITEM_DURATION_MS, endsAt);
}

function getHeading(item: WidgetItem, isToday: boolean, now: Instant): string {
  if (!isToday) return item.headings.tomorrow;
  return now < item.startsAt ? item.headings.upcoming : item.headings.started;
}

/** Selects the next class or event of today and tomorrow. */
export function getWidgetContent({ days }: WidgetSnapshot, now: Instant): WidgetContent {
  const currentDate = toLocalDate(now);
  const todayIndex = days.findIndex(({ date }) => date === currentDate);
  const today = days[todayIndex];
  const tomorrow = days[todayIndex + 1];
  if (!today || !tomorrow) return { kind: 'expired' };

  const { deadlineText } = today;
  for (const day of [today, tomorrow]) {
    const [item, ...laterItems] = day.items.filter((candidate) => now < getRemovalTime(candidate));
    if (item) {
      const heading = getHeading(item, day === today, now);
      return { kind: 'item', item, heading, day, laterItems, deadlineText };
    }
  }
  return { kind: 'no_classes', deadlineText };
}

/** Returns `now` and each later instant at which `getWidgetContent` can change, in order. */
export function listWidgetChangeTimes({ days }: WidgetSnapshot, now: Instant): Instant[] {
  const changeTimes = days.flatMap(({ date, items }) => [
    toInstant(date),
    ...items.flatMap((item) => [item.startsAt, getRemovalTime(item)]),
  ]);
  const futureTimes = [...new Set(changeTimes)].filter((time) => time > now);
  return [now, ...futureTimes.sort((left, right) => left - right)];
}
