import type { Assignment } from '@campus/domain/assignments/assignment';
import { getAcademicDay } from '@campus/domain/calendar/academic-day';
import { getOccurrencePath } from '@campus/domain/item-paths';
import {
  addDays,
  DAY_MS,
  listDates,
  toInstant,
  toLocalDate,
  type LocalDate,
} from '@campus/domain/time';
import { listOccurrences, type Occurrence } from '@campus/domain/timetable/occurrences';
import type { WidgetDay, WidgetItem, WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';

import type { Formatters } from '../../i18n/formatters';
import type { DerivedSources } from '../derived-sources';

const SNAPSHOT_DAY_COUNT = 14;

export type WidgetSources = Omit<DerivedSources, 'settings'>;

function formatHeadings(
  occurrence: Occurrence,
  { t, joinParts, formatPeriods }: Formatters,
): WidgetItem['headings'] {
  const kind = occurrence.kind === 'event' ? occurrence.event.kind : 'course';
  const periods = occurrence.kind === 'course' && formatPeriods(occurrence);
  return {
    tomorrow: joinParts([t(`widget.headings.${kind}.tomorrow`), periods]),
    upcoming: joinParts([t(`widget.headings.${kind}.upcoming`), periods]),
    started: joinParts([t(`widget.headings.${kind}.started`), periods]),
  };
}

function buildItems(occurrences: Occurrence[], formatters: Formatters): WidgetItem[] {
  // Translating is the slowest step, and most occurrences share their headings with another.
  const headingsByKey = new Map<string, WidgetItem['headings']>();

  return occurrences.map((occurrence) => {
    const key =
      occurrence.kind === 'event'
        ? occurrence.event.kind
        : `${occurrence.firstPeriod}-${occurrence.lastPeriod}`;
    const headings = headingsByKey.get(key) ?? formatHeadings(occurrence, formatters);
    headingsByKey.set(key, headings);
    const { kind, room, hue, startsAt, endsAt } = occurrence;
    return {
      kind,
      title: formatters.formatOccurrenceTitle(occurrence),
      location: room,
      hue,
      path: getOccurrencePath(occurrence),
      startsAt,
      endsAt,
      startTimeText: formatters.formatTime(startsAt),
      timeRangeText: formatters.formatTimeRange(startsAt, endsAt),
      headings,
    };
  });
}

function countOpenAssignmentsDue(assignments: Assignment[], date: LocalDate): number {
  const dayStart = toInstant(date);
  return assignments.filter(
    ({ dueAt, completedAt }) =>
      completedAt === null && dueAt !== null && dayStart <= dueAt && dueAt < dayStart + DAY_MS,
  ).length;
}

function buildDay(date: LocalDate, items: WidgetItem[], sources: WidgetSources): WidgetDay {
  const { t, formatDate, formatWeekday } = sources.formatters;
  const { kind, timetableDay } = getAcademicDay(sources.calendars, date);
  const dueCount = countOpenAssignmentsDue(sources.assignments, date);
  const dayStart = toInstant(date);
  return {
    date,
    dateText: formatDate(date),
    substituteText:
      kind === 'substitute' && timetableDay !== null
        ? t('widget.substituteDay', { weekday: formatWeekday(timetableDay, 'long') })
        : null,
    deadlineText: dueCount > 0 ? t('widget.dueToday', { total: String(dueCount) }) : null,
    items: items.filter(({ startsAt }) => dayStart <= startsAt && startsAt < dayStart + DAY_MS),
  };
}

/** The result depends only on the date of `now`, so it stays equal all day unless the data changes. */
export function buildWidgetSnapshot(sources: WidgetSources): WidgetSnapshot {
  const { t } = sources.formatters;
  const startDate = toLocalDate(sources.now);
  // The range has one more date than SNAPSHOT_DAY_COUNT: the last day's "tomorrow".
  const range = { startDate, endDate: addDays(startDate, SNAPSHOT_DAY_COUNT) };
  const items = buildItems(listOccurrences(sources, range), sources.formatters);
  return {
    days: listDates(range).map((date) => buildDay(date, items, sources)),
    text: {
      noClasses: t('widget.noClasses'),
      noLaterItems: t('widget.noLaterItems'),
      noRoom: t('widget.noRoom'),
      tomorrow: t('format.tomorrow'),
      expired: t('widget.expired'),
    },
  };
}
