create table services (
  id uuid primary key,
  provider_id uuid not null references providers,
  name text not null,
  skill text not null,
  -- With variants, the lowest of their prices and the shortest of their durations.
  price_cents integer not null,
  duration_min integer not null,
  -- Always read and written whole, in the contract's shape.
  variants jsonb not null default '[]',
  add_ons jsonb not null default '[]',
  description text not null default '',
  hair text not null default 'none' check (hair in ('none', 'included', 'brought')),
  hair_packs integer,
  preparation text not null default '',
  redo_after_weeks integer,
  active boolean not null default true,
  -- Her currency when it was saved. She can change that while the service is archived.
  priced_in text not null,
  position integer not null,
  created_at timestamptz not null
);
create index services_by_provider on services (provider_id, position);
