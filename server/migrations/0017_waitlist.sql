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
  -- Her bookings with the provider on that day when she joined.
  earlier_booking_ids uuid[] not null default '{}',
  created_at timestamptz not null,
  -- Whether the visit fitted when it was last checked. She is told each time this becomes true.
  had_room boolean not null default false,
  unique (client_id, service_id, date)
);
create index waits_by_provider on waits (provider_id, day_end);
