import type { AppContext } from '../data/app-context';
import { getResponseBody } from '../data/bus/bus-downloads';
import { saveBusSchedule } from '../data/bus/bus-schedule';
import { runLogged } from './run-logged';

/** A failure is logged and keeps the previous schedule. */
export async function refreshBusSchedule(context: AppContext): Promise<void> {
  const { bus, network } = context.services;
  if (!network.isOnline()) return;
  await runLogged(context, 'bus schedule', async () => {
    const schedule = getResponseBody(await bus.fetchSchedule());
    // A server that has imported no feed yet must not erase the bundled timetable.
    if (schedule.feeds.length > 0) await saveBusSchedule(context, schedule);
  });
}
