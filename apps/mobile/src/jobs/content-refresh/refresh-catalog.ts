import { DAY_MS, type Instant } from '@campus/domain/time';

import type { ApiFailure } from '../../data/api/api-result';
import type { AppContext } from '../../data/app-context';
import { readCatalog, type Catalog } from '../../data/catalog/catalog-repository';
import { writeCatalog } from '../../data/catalog/write-catalog';
import type { RefreshOutcome } from '../../data/content/refresh-status';
import { runRefresh } from './run-refresh';
import { updateRegisteredCourses } from './update-registered-courses';

const MAX_CATALOG_AGE_MS = 7 * DAY_MS;
// A compressed response does not state its decoded length, so progress assumes a typical year's.
const TYPICAL_CATALOG_BYTES = 7_000_000;
const DOWNLOAD_SHARE_OF_PROGRESS = 0.4;

/** An unpublished catalog is always stale, so that it appears on the first open after 1 April. */
function isCatalogStale(catalog: Catalog | null, now: Instant): boolean {
  return !catalog?.isPublished || now - catalog.fetchedAt > MAX_CATALOG_AGE_MS;
}

async function downloadCatalog(
  context: AppContext,
  academicYear: number,
  cursor: string | null,
  reportProgress: (progress: number) => void,
): Promise<{ kind: 'ok' } | ApiFailure> {
  const result = await context.services.sharedData.fetchCourses(
    academicYear,
    cursor,
    ({ loadedBytes, totalBytes }) => {
      const expectedBytes = Math.max(loadedBytes, totalBytes ?? 0, TYPICAL_CATALOG_BYTES);
      reportProgress((DOWNLOAD_SHARE_OF_PROGRESS * loadedBytes) / expectedBytes);
    },
  );
  if (result.kind !== 'ok') return result;
  await writeCatalog(context, {
    academicYear,
    changes: result.body,
    onProgress: (progress) =>
      reportProgress(DOWNLOAD_SHARE_OF_PROGRESS + (1 - DOWNLOAD_SHARE_OF_PROGRESS) * progress),
  });
  return result;
}

/** Downloads the year's changes when the catalog is stale, or whatever its age with `isForced`. */
export function refreshCatalog(
  context: AppContext,
  academicYear: number,
  { isForced = false } = {},
): Promise<RefreshOutcome> {
  return runRefresh(context, `catalog:${academicYear}`, async (reportProgress) => {
    const catalog = await readCatalog(context.cacheDatabase, academicYear);
    if (isForced || isCatalogStale(catalog, context.services.clock.getNow())) {
      // The cursor of an empty catalog would deliver the whole year as one long transaction.
      const cursor = catalog?.isPublished ? catalog.cursor : null;
      const result = await downloadCatalog(context, academicYear, cursor, reportProgress);
      if (result.kind !== 'ok') return result;
    }
    // Runs without a download too: the two databases commit separately, and the app can be
    // terminated between the commits.
    const currentCatalog = await readCatalog(context.cacheDatabase, academicYear);
    if (currentCatalog?.isPublished) await updateRegisteredCourses(context, academicYear);
    return { kind: 'ok' };
  });
}
