import { writeCachedData, type AppContext } from '../../data/app-context';
import { writeDocument } from '../../data/content/document-repository';
import type { RefreshOutcome } from '../../data/content/refresh-status';
import { runRefresh } from './run-refresh';

const NOT_PUBLISHED_STATUS = 404;

export function refreshCalendar(
  context: AppContext,
  academicYear: number,
): Promise<RefreshOutcome> {
  const { sharedData, clock } = context.services;
  const key = `calendar:${academicYear}` as const;
  return runRefresh(context, key, async () => {
    const result = await sharedData.fetchCalendar(academicYear);
    if (result.kind === 'http_status' && result.status === NOT_PUBLISHED_STATUS) {
      return { kind: 'ok' };
    }
    if (result.kind !== 'ok') return result;
    await writeCachedData(context, 'calendar', (transaction) =>
      writeDocument(transaction, { key, value: result.body, fetchedAt: clock.getNow() }),
    );
    return result;
  });
}
