create table calendar_feeds (
  provider_id uuid primary key references providers,
  key text not null unique,
  created_at timestamptz not null
);
