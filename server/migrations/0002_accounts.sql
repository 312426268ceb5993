-- The row outlives a deleted account, emptied, so that the other party keeps her bookings.
create table users (
  id uuid primary key,
  email text unique check (email = lower(email)),
  -- Null until chosen. A curator is whoever CURATOR_EMAILS lists, so that role is never stored.
  role text check (role in ('client', 'provider')),
  display_name text,
  photo_id uuid,
  language text not null default 'fr' check (language in ('fr', 'en')),
  notifications_enabled boolean not null default true,
  suspended_at timestamptz,
  suspension_reason text,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((email is null) = (deleted_at is not null))
);

create table client_profiles (
  user_id uuid primary key references users,
  address_text text not null,
  -- Null for a typed town that matches nothing.
  lat double precision,
  lng double precision
);
