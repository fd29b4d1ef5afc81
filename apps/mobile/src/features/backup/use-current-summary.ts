import type { Assignment } from '@campus/domain/assignments/assignment';

import { listPhotoPaths, type BackupSummary } from '../../data/backup/backup';
import { useTimetable } from '../../data/timetable/timetable-hooks';

/** Counts the data on this phone. Returns null when there is none. */
export function useCurrentSummary(assignments: readonly Assignment[]): BackupSummary | null {
  const { registrations, events } = useTimetable();
  const summary = {
    courses: registrations.length,
    events: events.length,
    assignments: assignments.length,
    photos: listPhotoPaths(events).length,
  };
  return Object.values(summary).some((count) => count > 0) ? summary : null;
}
