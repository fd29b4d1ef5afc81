import { useAppContext } from '../../data/app-context-hooks';
import type { RefreshStatus } from '../../data/content/refresh-status';
import { useRefreshStatus } from '../../data/content/use-refresh-status';
import { refreshCatalog } from '../../jobs/content-refresh/refresh-catalog';

type CatalogRefresh = { status: RefreshStatus; refresh: () => Promise<unknown> };

/** `refresh` asks the server whatever the catalog's age. */
export function useCatalogRefresh(academicYear: number): CatalogRefresh {
  const context = useAppContext();
  return {
    status: useRefreshStatus(`catalog:${academicYear}`),
    refresh: () => refreshCatalog(context, academicYear, { isForced: true }),
  };
}
