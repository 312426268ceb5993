create table portfolio_items (
  id uuid primary key,
  provider_id uuid not null references providers,
  photo_id uuid not null unique references photos on delete cascade,
  caption text not null default '',
  skill text not null,
  service_id uuid references services on delete set null,
  position integer not null
);
create index portfolio_by_provider on portfolio_items (provider_id, position);
