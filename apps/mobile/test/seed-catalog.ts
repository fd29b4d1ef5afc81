import type { Course } from '@campus/domain/courses/course';

import type { AppContext } from '../src/data/app-context';
import { writeCatalog } from '../src/data/catalog/write-catalog';

/** Caches `courses` as the whole catalog of `academicYear`, downloaded at the clock's time. */
export function seedCatalog(
  context: AppContext,
  courses: Course[],
  academicYear = 2026,
): Promise<void> {
  return writeCatalog(context, {
    academicYear,
    changes: { items: courses, deletedIds: [], cursor: 'seed', isFullSnapshot: true },
    onProgress: () => {},
  });
}
