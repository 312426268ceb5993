-- A provider's private client book.
create table book_entries (
  id uuid primary key,
  provider_id uuid not null references providers,
  -- Set only once that person has booked with her, so the book never reveals who has an account.
  user_id uuid references users,
  -- An entry made by a booking goes with that account. The others are her own, and stay.
  origin text not null check (origin in ('booking', 'typed', 'imported')),
  name text not null,
  -- The name's words without case or accents: what the book is ordered and searched by.
  name_key text collate "C" not null,
  -- In E.164. Phone and mail are only ever what she typed or imported, never an account's.
  phone text,
  email text,
  notes text not null default '',
  created_at timestamptz not null,
  unique (provider_id, user_id)
);
create index book_entries_by_name on book_entries (provider_id, name_key, id);
create index book_entries_by_user on book_entries (user_id) where user_id is not null;
