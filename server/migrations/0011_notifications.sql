-- A row holds a kind and ids only. It is worded in the reader's language when read or sent.
create table notifications (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  kind text not null,
  booking_id uuid references bookings,
  provider_id uuid references users,
  -- The day on which a slot was freed.
  date date,
  created_at timestamptz not null,
  read_at timestamptz
);
create index notifications_by_user on notifications (user_id, id);
create index notifications_unread on notifications (user_id) where read_at is null;
