create table sessions (
  id uuid primary key,
  token_hash bytea not null unique,
  user_id uuid not null references users,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

-- The latest mail to each address. Using its code or its link deletes the row.
create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  link_hash bytea not null unique,
  tries integer not null,
  language text not null check (language in ('fr', 'en')),
  expires_at timestamptz not null
);
