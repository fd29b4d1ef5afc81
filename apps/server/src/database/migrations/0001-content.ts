import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

const createTypes = sql`
  create type term as enum (
    'spring_A', 'spring_B', 'spring_C', 'summer_break',
    'fall_A', 'fall_B', 'fall_C', 'spring_break'
  );
  create domain non_blank_text as text check (value ~ '[^[:space:]\u3000]');
  create domain identifier as text check (value ~ '^[A-Za-z0-9_:.-]{1,80}$');
  create domain latitude as double precision check (value between -90 and 90);
  create domain longitude as double precision check (value between -180 and 180);
  create domain clock_time as time check (value < '24:00' and extract(second from value) = 0);
  create domain calendar_date as date check (value between '2000-04-01' and '2101-03-31');

  create function get_academic_year(day date) returns integer immutable language sql
  return extract(year from day - interval '3 months');
`;

const createCourses = sql`
  create function is_valid_schedule_list(schedules jsonb) returns boolean immutable language sql
  return jsonb_typeof(schedules) = 'array' and not exists (
    select from jsonb_array_elements(schedules) as schedule
    where (
      jsonb_typeof(schedule -> 'terms') = 'array'
      and jsonb_typeof(schedule -> 'slots') = 'array'
      and jsonb_typeof(schedule -> 'nonWeeklyLabels') = 'array'
      and schedule -> 'terms' <@ '[
        "spring_A", "spring_B", "spring_C", "summer_break",
        "fall_A", "fall_B", "fall_C", "spring_break"
      ]'
      and not schedule @? 'strict $.nonWeeklyLabels[*] ? (@.type() != "string")'
      and not exists (
        select from jsonb_array_elements(schedule -> 'slots') as slot
        where (
          slot -> 'day' in ('1', '2', '3', '4', '5', '6', '7')
          and slot -> 'period' in ('1', '2', '3', '4', '5', '6', '7', '8')
        ) is not true
      )
    ) is not true
  );

  create table courses (
    id text primary key generated always as (academic_year::text || ':' || code) stored,
    academic_year integer not null check (academic_year between 2000 and 2100),
    code text not null check (code ~ '^[0-9A-Z]+$'),
    title non_blank_text not null,
    title_en non_blank_text,
    instructor text not null default '',
    credits double precision check (credits between 0 and 100),
    room non_blank_text,
    remarks text not null default '',
    schedules jsonb not null default '[]' check (is_valid_schedule_list(schedules))
  );
  create index on courses (academic_year);
`;

// The date and time are Japan's wall clock, so the time zone of a SQL session cannot shift them.
const createExams = sql`
  create table exams (
    id identifier primary key default gen_random_uuid(),
    course_id text not null references courses on update cascade on delete cascade,
    academic_year integer not null generated always as (left(course_id, 4)::integer) stored,
    term term not null,
    date calendar_date not null,
    start_time clock_time not null,
    duration_min integer not null default 75 check (duration_min between 1 and 720),
    room non_blank_text,
    constraint exams_date_in_academic_year check (get_academic_year(date) = academic_year),
    unique (course_id, date, start_time)
  );
`;

const createRestaurants = sql`
  create function is_valid_opening_hours(hours jsonb) returns boolean immutable strict language sql
  return jsonb_typeof(hours) = 'array' and not exists (
    select from jsonb_array_elements(hours) as opening_interval
    where (
      opening_interval -> 'day' in ('1', '2', '3', '4', '5', '6', '7')
      and opening_interval ->> 'open' ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      and opening_interval ->> 'close' ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    ) is not true
  );

  create function build_opening_hours(days integer[], open_time text, close_time text)
  returns jsonb immutable language sql
  return (
    select jsonb_agg(jsonb_build_object('day', day, 'open', open_time, 'close', close_time))
    from unnest(days) as day
  );

  create table restaurants (
    id identifier primary key default gen_random_uuid(),
    name non_blank_text not null,
    name_en non_blank_text,
    lat latitude not null,
    lng longitude not null,
    cuisine text not null check (cuisine in (
      'cafeteria', 'japanese', 'ramen', 'chinese', 'curry', 'western',
      'asian', 'fast_food', 'cafe', 'bakery', 'izakaya', 'other'
    )),
    price_band integer not null check (price_band between 1 and 3),
    hours jsonb check (is_valid_opening_hours(hours)),
    note text not null default '',
    note_en non_blank_text
  );
`;

const createQuestsAndBuildings = sql`
  create table quests (
    id identifier primary key,
    title non_blank_text not null,
    title_en non_blank_text,
    metric text not null
      check (metric in ('add_course', 'complete_assignment', 'add_event', 'check_bus')),
    target integer not null check (target > 0),
    points integer not null check (points > 0)
  );

  create table buildings (
    id identifier primary key,
    name non_blank_text not null,
    name_en non_blank_text,
    lat latitude not null,
    lng longitude not null,
    room_prefixes text[] not null default '{}' check (
      array_position(room_prefixes, null) is null and '' <> all (room_prefixes)
    )
  );
`;

const createCalendar = sql`
  create table term_ranges (
    academic_year integer not null generated always as (get_academic_year(start_date)) stored,
    term term not null,
    start_date calendar_date primary key,
    end_date calendar_date not null,
    constraint term_ranges_end_after_start check (start_date <= end_date),
    constraint term_ranges_end_in_academic_year check (get_academic_year(end_date) = academic_year),
    constraint term_ranges_no_overlap exclude using gist (
      daterange(start_date, end_date, '[]') with &&
    ) deferrable initially deferred
  );

  create table calendar_days (
    academic_year integer not null generated always as (get_academic_year(date)) stored,
    date calendar_date primary key,
    label non_blank_text,
    label_en non_blank_text,
    timetable_day integer check (timetable_day between 1 and 7),
    constraint calendar_days_label_or_timetable_day check (num_nonnulls(label, timetable_day) = 1)
  );

  create table registration_deadlines (
    academic_year integer not null generated always as (get_academic_year(date)) stored,
    term term not null,
    date calendar_date not null,
    primary key (academic_year, term)
  );

  create table period_times (
    academic_year integer check (academic_year between 2000 and 2100),
    period integer check (period between 1 and 8),
    start_time clock_time not null,
    end_time clock_time not null,
    constraint period_times_end_after_start check (start_time < end_time),
    primary key (academic_year, period)
  );

  create function check_period_times() returns trigger language plpgsql as $$
  begin
    if exists (select from period_times group by academic_year having count(*) <> 8) then
      raise check_violation using message = 'period_times needs periods 1 to 8 for each year.';
    end if;
    if exists (
      select from period_times as earlier join period_times as later using (academic_year)
      where earlier.period < later.period and earlier.end_time > later.start_time
    ) then
      raise check_violation using message = 'A period in period_times ends after a later one starts.';
    end if;
    return null;
  end $$;

  create constraint trigger check_period_times after insert or update or delete on period_times
  deferrable initially deferred for each row execute function check_period_times();
`;

// Holds each starter item as it was last imported, which shows whether a maintainer has edited it.
const createStarterItems = sql`
  create table starter_items (kind text, id text, item jsonb not null, primary key (kind, id));
`;

export const contentMigration: Migration = {
  async up(database) {
    await createTypes.execute(database);
    await createCourses.execute(database);
    await createExams.execute(database);
    await createRestaurants.execute(database);
    await createQuestsAndBuildings.execute(database);
    await createCalendar.execute(database);
    await createStarterItems.execute(database);
  },
};
