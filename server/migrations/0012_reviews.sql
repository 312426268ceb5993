create table reviews (
  id uuid primary key,
  booking_id uuid not null unique references bookings,
  -- Null once its author has deleted her account.
  client_id uuid references users,
  provider_id uuid not null references providers,
  stars integer not null check (stars between 1 and 5),
  text text not null,
  photo_ids uuid[] not null default '{}',
  reply text,
  replied_at timestamptz,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index reviews_by_provider on reviews (provider_id, created_at, id);
create index reviews_by_client on reviews (client_id);

-- Totals of the reviews that are not hidden. A provider without any may have no row.
create table ratings (
  provider_id uuid primary key references providers,
  review_count integer not null,
  star_sum integer not null,
  -- How many gave one star, two stars, and so on.
  breakdown integer[] not null
);
