create table bookings (
  id uuid primary key,
  provider_id uuid not null references providers,
  -- Null for someone without an account, whom the provider entered from her client book.
  client_id uuid references users,
  book_entry_id uuid references book_entries on delete set null,
  entered_by_provider boolean not null default false,

  status text not null check (status in (
    'requested', 'confirmed', 'declined', 'cancelled_client', 'cancelled_provider', 'completed', 'no_show'
  )),
  -- When the status lapses by itself. Reads compare it with now, so a late job changes nothing.
  deadline_at timestamptz check ((deadline_at is not null) = (status in ('requested', 'confirmed'))),
  status_changed_at timestamptz not null,
  expired boolean not null default false,
  -- Why it was declined or cancelled.
  reason text,

  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  -- What `end_at` was, if the visit was ended early.
  booked_end_at timestamptz,
  -- The visit with its travel and pause: what it takes out of the diary.
  blocked_from timestamptz not null,
  blocked_until timestamptz not null,
  timezone text not null,
  proposed_start_at timestamptz,
  proposed_by text check (proposed_by in ('client', 'provider')),
  -- Which quarter hours of the proposed visit were in time off when it was proposed.
  proposed_despite smallint[] not null default '{}',

  -- Copied from the service, which may change afterwards.
  service_id uuid not null references services,
  service_name text not null,
  skill text not null,
  variant_id uuid,
  variant_name text,
  add_ons jsonb not null default '[]',
  -- Further services in the same visit.
  extras jsonb not null default '[]',
  price_cents integer not null,
  home_visit_fee_cents integer not null default 0,
  currency text not null,
  -- Set exactly while completed: the booked total, unless the provider corrects it.
  paid_cents integer check ((paid_cents is not null) = (status = 'completed')),

  place text not null check (place in ('salon', 'client')),
  -- Of a home visit. All but the town is erased 30 days after it.
  town text,
  address_text text,
  lat double precision,
  lng double precision,

  note text not null default '',
  for_name text,
  extra_for_names text[] not null default '{}',
  photo_ids uuid[] not null default '{}',
  -- The portfolio item that the client booked from. It may since have been removed.
  look_id uuid,
  attendance text check (attendance in ('asked', 'confirmed')),
  disputed_at timestamptz,
  -- Rises with every change that a calendar should show.
  revision integer not null default 0,
  created_at timestamptz not null,

  check ((proposed_start_at is null) = (proposed_by is null)),
  constraint bookings_never_overlap exclude using gist (
    provider_id with =, tstzrange(blocked_from, blocked_until) with &&
  ) where (status in ('requested', 'confirmed', 'completed', 'no_show'))
);
create index bookings_by_provider on bookings (provider_id, start_at, id)
  include (status, deadline_at, blocked_from, blocked_until);
create index bookings_by_client on bookings (client_id, start_at, id) where client_id is not null;
create index bookings_by_pair on bookings (provider_id, client_id, start_at) where client_id is not null;
create index bookings_by_book_entry on bookings (book_entry_id, start_at) where book_entry_id is not null;
create index bookings_open_by_provider on bookings (provider_id, start_at, id, deadline_at)
  where deadline_at is not null;
create index bookings_by_deadline on bookings (deadline_at) where deadline_at is not null;
create index bookings_with_proposal on bookings (proposed_start_at) where proposed_start_at is not null;
create index bookings_with_street on bookings (end_at) where address_text is not null;

-- What a visit's services now ask of the client, for those that ask anything.
create function preparations_of(first_id uuid, first_name text, extras jsonb) returns jsonb
  language sql stable parallel safe
  return to_jsonb(array(
    select jsonb_build_object(
      'serviceName', line ->> 'serviceName', 'preparation', preparation, 'hair', hair, 'hairPacks', hair_packs
    )
    from jsonb_array_elements(jsonb_build_object('serviceId', first_id, 'serviceName', first_name) || extras)
      with ordinality as listed (line, rank)
    cross join lateral (select * from services where id = (line ->> 'serviceId')::uuid offset 0) service
    where hair <> 'none' or preparation <> ''
    order by rank
  ));

create table booking_events (
  id bigint generated always as identity,
  booking_id uuid not null references bookings,
  at timestamptz not null,
  actor text not null check (actor in ('client', 'provider', 'curator', 'system')),
  kind text not null,
  -- The time proposed or moved to.
  start_at timestamptz,
  amount_cents integer,
  primary key (booking_id, id)
);

create table reminders (
  booking_id uuid not null references bookings,
  kind text not null check (kind in ('h24', 'h2')),
  send_at timestamptz not null,
  sent_at timestamptz,
  primary key (booking_id, kind)
);
create index reminders_unsent on reminders (send_at) where sent_at is null;
