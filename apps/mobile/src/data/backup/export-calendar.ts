import type { CalendarEntry } from '@campus/domain/icalendar/calendar-entries';
import { formatCalendar, formatEventComponent } from '@campus/domain/icalendar/icalendar';
import { strToU8 } from 'fflate';

import type { AppContext } from '../app-context';
import { processInBatches } from '../batches';

const ENTRIES_PER_TASK = 100;

export async function shareCalendar(
  { services: { clock, files } }: AppContext,
  entries: readonly CalendarEntry[],
): Promise<void> {
  const now = clock.getNow();
  const components: string[] = [];
  await processInBatches(entries, ENTRIES_PER_TASK, (batch) => {
    components.push(...batch.map((entry) => formatEventComponent(entry, now)));
  });
  const bytes = strToU8(formatCalendar(components));
  await files.shareFile({ name: 'tsukuba-calendar.ics', mimeType: 'text/calendar', bytes });
}
