create table favourites (
  client_id uuid not null references users,
  provider_id uuid not null references providers,
  created_at timestamptz not null,
  primary key (client_id, provider_id)
);
create index favourites_by_provider on favourites (provider_id);
