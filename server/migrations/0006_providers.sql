create table providers (
  user_id uuid primary key references users,
  handle text not null unique,
  bio text not null,
  skills text[] not null,
  mode text not null check (mode in ('salon', 'mobile', 'both')),
  travel_radius_km integer not null,

  address_text text not null,
  address_is_public boolean not null default false,
  exact_lat double precision not null,
  exact_lng double precision not null,
  -- The only point that strangers' pins, distances and orders may use: snapped for a private home.
  lat double precision not null,
  lng double precision not null,
  town text not null,
  country_code text not null,
  timezone text not null,
  currency text not null,

  -- Suspension belongs to the account, so that reinstating restores whichever status she had.
  status text not null check (status in ('pending', 'approved', 'rejected')),
  curator_note text,
  applied_at timestamptz not null,

  pause_min integer not null default 0,
  travel_min integer not null default 0,
  home_visit_fee_cents integer not null default 0,
  notice_hours integer not null default 2,
  daily_cap integer,
  -- Wall-clock minutes after midnight. Empty means any quarter hour.
  fixed_start_minutes integer[] not null default '{}',
  confirms_returning_clients boolean not null default false
);
create index providers_pending on providers (applied_at, user_id) where status = 'pending';

-- Whether clients can see and book a provider.
create function is_listed(status text, suspended_at timestamptz, deleted_at timestamptz) returns boolean
  language sql immutable parallel safe
  return status = 'approved' and suspended_at is null and deleted_at is null;

create view listed_providers as
  select providers.*, users.display_name, users.photo_id
  from providers join users on users.id = providers.user_id
  where is_listed(providers.status, users.suspended_at, users.deleted_at);
