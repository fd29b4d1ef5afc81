import { getRoom } from '@campus/domain/courses/registration';
import type { Hue } from '@campus/domain/hue';
import { getCoursePath, getEventPath } from '@campus/domain/item-paths';
import type { GridItem } from '@campus/domain/timetable/week-grid';

import type { Formatters } from '../../../i18n/formatters';

export type ItemSummary = {
  title: string;
  /** The room, or the start time of an event without a location. */
  detail: string | null;
  hue: Hue;
  path: string;
  /** Set when a catalog update affected the course. */
  notice: string | null;
};

export function summarizeItem(item: GridItem, formatters: Formatters): ItemSummary {
  if (item.kind === 'event') {
    const { id, title, location, startTime, hue } = item.event;
    const detail = location ?? formatters.formatLocalTime(startTime);
    return { title, detail, hue, path: getEventPath(id), notice: null };
  }
  const { registration } = item;
  const changeNotice = registration.previousCourse && formatters.t('timetable.changed');
  return {
    title: formatters.formatCourseTitle(registration.course),
    detail: getRoom(registration),
    hue: registration.hue,
    path: getCoursePath(registration.courseId),
    notice:
      registration.catalogStatus === 'removed' ? formatters.t('timetable.removed') : changeNotice,
  };
}
