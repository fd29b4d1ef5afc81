import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

const ITEM_TABLES = ['courses', 'exams', 'restaurants', 'quests', 'buildings'];
const CALENDAR_TABLES = ['term_ranges', 'calendar_days', 'registration_deadlines', 'period_times'];

const createTables = sql`
  -- Cursors hold the random id. A restored database reuses revision numbers, but never an id.
  create table content_revisions (
    revision integer primary key generated always as identity,
    id uuid not null default gen_random_uuid(),
    created_at timestamptz not null default clock_timestamp()
  );

  -- The last revision that inserted, updated or deleted each item.
  -- academic_year is 0 for a table without that column.
  create table content_changes (
    table_name text,
    academic_year integer,
    item_id text,
    revision integer not null,
    primary key (table_name, academic_year, item_id)
  );
`;

// "security definer" lets a role that may only write the content tables record its changes.
const createFunctions = sql`
  -- The lock is held until commit, so revisions become visible in the order of their numbers.
  create function begin_content_revision() returns trigger
  language plpgsql security definer set search_path from current as $$
  declare
    new_revision integer;
  begin
    perform pg_advisory_xact_lock('content_revisions'::regclass::bigint);
    insert into content_revisions default values returning revision into new_revision;
    if tg_op = 'TRUNCATE' then
      update content_changes set revision = new_revision where table_name = tg_table_name;
    end if;
    return null;
  end $$;

  create function record_content_change() returns trigger
  language plpgsql security definer set search_path from current as $$
  begin
    if old is not distinct from new then
      return null;
    end if;
    insert into content_changes (table_name, academic_year, item_id, revision)
    select distinct
      tg_table_name,
      coalesce((item ->> 'academic_year')::integer, 0),
      item ->> 'id',
      (select max(revision) from content_revisions)
    from (values (to_jsonb(old)), (to_jsonb(new))) as versions (item)
    where item is not null
    on conflict (table_name, academic_year, item_id) do update set revision = excluded.revision;
    return null;
  end $$;
`;

export const contentRevisionsMigration: Migration = {
  async up(database) {
    await createTables.execute(database);
    await createFunctions.execute(database);
    for (const table of [...ITEM_TABLES, ...CALENDAR_TABLES]) {
      await sql`
        create trigger begin_content_revision
        before insert or update or delete or truncate on ${sql.table(table)}
        for each statement execute function begin_content_revision()
      `.execute(database);
    }
    for (const table of ITEM_TABLES) {
      await sql`
        create trigger record_content_change after insert or update or delete on ${sql.table(table)}
        for each row execute function record_content_change()
      `.execute(database);
    }
  },
};
