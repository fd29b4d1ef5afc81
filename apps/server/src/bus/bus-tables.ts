import type { GeneratedAlways, JSONColumnType } from 'kysely';

import type { BusSchedule } from '@campus/domain/bus/schedule';

export type BusTables = {
  bus_feeds: {
    id: string;
    schedule: JSONColumnType<BusSchedule>;
    schedule_hash: GeneratedAlways<string>;
    trip_updates_url: string | null;
    alerts_url: string | null;
  };
};
