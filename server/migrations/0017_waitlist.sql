-- A client waiting for a time to free up on a provider's full day.
create table waits (
  id uuid primary key,
  client_id uuid not null references users,
  provider_id uuid not null references providers,
  service_id uuid not null references services,
  variant_id uuid,
  add_on_ids uuid[] not null default '{}',
  extra_ids uuid[] not null default '{}',
  place text not null check (place in ('salon', 'client')),
  -- The provider's date, and the instants that bound it.
  date date not null,
  day_start timestamptz not null,
  day_end timestamptz not null,
  created_at timestamptz not null,
  told_at timestamptz,
  -- The last moment for booking a time that she was told of.
  told_until timestamptz,
  -- How many of the extras were still on the menu then.
  told_extras smallint not null default 0,
  unique (client_id, service_id, date)
);
create index waits_by_provider on waits (provider_id, day_end);
create index waits_by_day_end on waits (day_end);
