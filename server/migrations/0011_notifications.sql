-- A row holds a kind and ids only. It is worded in the reader's language when read or sent.
create table notifications (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  kind text not null,
  booking_id uuid references bookings,
  provider_id uuid references users,
  service_id uuid references services,
  thread_id uuid,
  -- The day on which a slot was freed, and for how many further services.
  date date,
  extra_count smallint,
  created_at timestamptz not null,
  read_at timestamptz,

  -- The inbox is also the delivery queue, so that a booking pays for one insert. Null when done.
  deliver_at timestamptz,
  by_mail boolean not null default false,
  attempts integer not null default 0,
  -- The devices that have it, which a retry leaves out.
  pushed_to uuid[] not null default '{}'
);
create index notifications_by_user on notifications (user_id, id);
create index notifications_unread on notifications (user_id) where read_at is null;
create index notifications_due on notifications (by_mail, deliver_at) where deliver_at is not null;

-- A device belongs to a session, so every way of ending a session also stops its pushes.
create table devices (
  id uuid primary key,
  session_id uuid not null unique references sessions on delete cascade,
  user_id uuid not null references users,
  platform text not null check (platform in ('ios', 'android', 'web')),
  -- An Expo push token, or a Web Push endpoint with its two keys.
  token text not null unique,
  p256dh text check ((p256dh is not null) = (platform = 'web')),
  auth text check ((auth is not null) = (platform = 'web')),
  updated_at timestamptz not null
);
create index devices_by_user on devices (user_id);

-- Expo pushes whose receipt has not been read yet.
create table push_tickets (
  id text primary key,
  device_id uuid not null references devices on delete cascade,
  notification_id bigint not null,
  sent_at timestamptz not null,
  check_at timestamptz not null
);
create index push_tickets_by_device on push_tickets (device_id);
create index push_tickets_due on push_tickets (check_at);

-- What the local mailer would have sent.
create table dev_outbox (
  id bigint generated always as identity primary key,
  recipient text not null,
  subject text not null,
  text text not null,
  html text not null,
  created_at timestamptz not null
);

-- Closes a session's sockets, on every process, however the session ends.
create function announce_session_end() returns trigger language plpgsql as $$
begin
  perform pg_notify('sockets', json_build_object('endedSessionId', old.id)::text);
  return null;
end
$$;
create trigger sessions_announce_end after delete on sessions
  for each row execute function announce_session_end();
