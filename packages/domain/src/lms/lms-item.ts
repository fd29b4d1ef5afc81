import type { Instant } from '../time.ts';

/** One row of manaba's list of unsubmitted work. */
export type LmsItem = {
  /** The last path segment of the item's link, such as `course_101_report_7`. */
  externalId: string;
  courseTitle: string;
  title: string;
  dueAt: Instant | null;
};
