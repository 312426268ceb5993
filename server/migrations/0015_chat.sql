create table threads (
  id uuid primary key,
  client_id uuid not null references users,
  provider_id uuid not null references users,
  -- Raised under the row's lock, so messages become visible in the order of their numbers.
  last_seq integer not null default 0,
  -- Rises when a message already sent changes, which tells devices to drop their copy.
  revision integer not null default 0,
  created_at timestamptz not null,
  unique (client_id, provider_id)
);
create index threads_by_provider on threads (provider_id);

-- A thread as each of its two people has it.
create table thread_members (
  thread_id uuid not null references threads on delete cascade,
  user_id uuid not null references users,
  other_id uuid not null references users,
  read_seq integer not null default 0,
  unread_count integer not null default 0,
  -- Null until the first message: an empty thread is in nobody's list.
  last_message_at timestamptz(3),
  primary key (thread_id, user_id)
);
create index thread_members_by_recency on thread_members (user_id, last_message_at, thread_id);
create index thread_members_unread on thread_members (user_id) where unread_count > 0;

create table messages (
  -- Made by the sender's device, so that a retry finds the first copy.
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  seq integer not null,
  sender_id uuid not null references users,
  text text not null,
  photo_id uuid references photos on delete set null,
  hidden boolean not null default false,
  created_at timestamptz not null,
  unique (thread_id, seq)
);
create index messages_by_photo on messages (photo_id) where photo_id is not null;

alter table notifications add foreign key (thread_id) references threads on delete cascade;
create index notifications_by_thread on notifications (thread_id, user_id) where thread_id is not null;
