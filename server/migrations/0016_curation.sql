-- What someone reported, or either side's account of a disputed no-show.
create table reports (
  id uuid primary key,
  subject text not null check (subject in ('review', 'photo', 'message', 'profile', 'booking', 'no_show')),
  subject_id uuid not null,
  reporter_id uuid not null references users,
  -- Whose doing it is. Null for the review of someone who has deleted her account.
  reported_id uuid references users,
  -- Null for a dispute.
  reason text check (reason in ('abusive', 'misleading', 'privacy', 'absent', 'price', 'spam', 'other')),
  text text not null,
  -- Null while it is open.
  outcome text check (outcome in ('hide', 'hide_reply', 'keep', 'dismiss', 'suspend', 'uphold', 'lift')),
  created_at timestamptz not null
);
create unique index reports_once_each on reports (subject_id, subject, reporter_id) where outcome is null;
create index reports_open on reports (created_at, id) where outcome is null;
create index reports_by_reporter on reports (reporter_id);
create index reports_by_reported on reports (reported_id);

create table curator_actions (
  id integer generated always as identity primary key,
  curator_id uuid not null references users,
  action text not null,
  -- The account that it concerns, the kind of thing reported, or the flag switched.
  user_id uuid references users,
  subject text check (subject in ('review', 'photo', 'message', 'profile', 'booking', 'no_show')),
  subject_id uuid,
  flag text,
  note text not null default '',
  at timestamptz not null
);
create index curator_actions_by_user on curator_actions (user_id, id) where user_id is not null;

-- Without case or accents.
create function plain_text(text) returns text language sql immutable parallel safe
  return lower(regexp_replace(normalize($1, nfd), '[\u0300-\u036f]', '', 'g'));

-- A hash of every five characters in a row. Thousands of accounts share any three, and few share five.
create function fives(words text) returns integer[] language sql immutable parallel safe
  return array(select hashtext(substr(words, at, 5)) from generate_series(1, length(words) - 4) at);

create index users_by_threes on users
  using gin (plain_text(coalesce(display_name, '') || ' ' || email) gin_trgm_ops) with (fastupdate = off);
create index users_by_fives on users
  using gin (fives(plain_text(coalesce(display_name, '') || ' ' || email))) with (fastupdate = off);
create index users_by_arrival on users (created_at, id);
