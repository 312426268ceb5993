-- A provider's private client book.
create table book_entries (
  id uuid primary key,
  provider_id uuid not null references providers,
  -- Set only once that person has booked with her, so the book never reveals who has an account.
  user_id uuid references users,
  origin text not null check (origin in ('booking', 'typed', 'imported')),
  name text not null,
  phone text,
  email text,
  notes text not null default '',
  created_at timestamptz not null,
  unique (provider_id, user_id)
);
