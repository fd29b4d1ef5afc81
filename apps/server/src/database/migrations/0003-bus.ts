import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

// A feed is replaced and read only as a whole, so its parsed schedule is one value.
export const busMigration: Migration = {
  async up(database) {
    await sql`
      create table bus_feeds (
        id text primary key check (id ~ '^[A-Za-z0-9_-]{1,40}$'),
        schedule json not null check (coalesce(schedule #>> '{feeds,0,id}', '') = id),
        schedule_hash text not null generated always as (md5(schedule::text)) stored,
        trip_updates_url text check (trip_updates_url ~ '^https?://[^/@\\s]+(/\\S*)?$'),
        alerts_url text check (alerts_url ~ '^https?://[^/@\\s]+(/\\S*)?$')
      )
    `.execute(database);
  },
};
