import type { BusSchedule } from '@campus/domain/bus/schedule';
import { createScheduleIndex, getReferencedItem } from '@campus/domain/bus/schedule-index';
import { MINUTE_MS, type LocalDate } from '@campus/domain/time';
import { BUNDLED_BUS_SCHEDULE } from '@campus/mobile/src/data/bus/bundled-schedule';
import type { BusSource } from '@campus/mobile/src/data/bus/bus-source';
import type { Clock } from '@campus/mobile/src/platform/clock/clock';
import { createInMemoryBusSource } from '@campus/mobile/test/fakes/in-memory-bus-source';

import {
  createAlertsMessage,
  createTripUpdatesMessage,
  SIMULATED_FEED_ID,
} from '../../bus-simulator/simulated-feed';

export type BusScenario = {
  /** Defaults to true. */
  hasRealtimeFeed?: boolean;
  /** Defaults to true. */
  hasAlert?: boolean;
  feedAgeMinutes?: number;
  timetableEndDate?: LocalDate;
};

function truncateSchedule(schedule: BusSchedule, endDate: LocalDate): BusSchedule {
  return {
    ...schedule,
    feeds: schedule.feeds.map((feed) => ({ ...feed, endDate })),
    services: schedule.services.map((service) => ({
      ...service,
      weeklyRule: service.weeklyRule && { ...service.weeklyRule, endDate },
      addedDates: service.addedDates.filter((date) => date <= endDate),
    })),
  };
}

/** Computes the simulator's feed in the browser, for the preview without a server. */
export function createPreviewBusSource(
  clock: Pick<Clock, 'getNow'>,
  scenario: BusScenario = {},
): BusSource {
  const {
    hasRealtimeFeed = true,
    hasAlert = true,
    feedAgeMinutes = 0,
    timetableEndDate,
  } = scenario;
  const index = createScheduleIndex(
    timetableEndDate
      ? truncateSchedule(BUNDLED_BUS_SCHEDULE, timetableEndDate)
      : BUNDLED_BUS_SCHEDULE,
  );
  const feed = getReferencedItem(index.feedsById, SIMULATED_FEED_ID);

  return createInMemoryBusSource(() => {
    const now = clock.getNow();
    if (!hasRealtimeFeed) return { index, realtime: null, now };
    const { header, entity = [] } = createTripUpdatesMessage(
      index,
      now - feedAgeMinutes * MINUTE_MS,
    );
    const alertEntities = hasAlert ? (createAlertsMessage(now).entity ?? []) : [];
    const message = { header, entity: [...entity, ...alertEntities] };
    return { index, realtime: { feed, message }, now };
  });
}
