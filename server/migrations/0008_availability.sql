-- Times of day are the provider's wall-clock minutes after midnight, up to 1440.
create table weekly_hours (
  provider_id uuid not null references providers,
  weekday integer not null check (weekday between 0 and 6),
  start_minute integer not null,
  end_minute integer not null check (end_minute > start_minute),
  primary key (provider_id, weekday, start_minute) include (end_minute)
);

create table extra_hours (
  id uuid primary key,
  provider_id uuid not null references providers,
  date date not null,
  start_minute integer not null,
  end_minute integer not null check (end_minute > start_minute)
);
create index extra_hours_by_provider on extra_hours (provider_id, date) include (start_minute, end_minute);

create table unavailability (
  id uuid primary key,
  provider_id uuid not null references providers,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  note text not null default ''
);
create index unavailability_by_provider on unavailability (provider_id, end_at) include (start_at);

-- The part of a diary that has no dates, packed as `load-diaries.ts` reads it.
create view routines as
  select user_id as provider_id, json_build_array(
    timezone, notice_hours * 60, pause_min, travel_min, daily_cap, fixed_start_minutes,
    array(select array[weekday, start_minute, end_minute] from weekly_hours where provider_id = user_id)
  )::text as routine
  from providers;
