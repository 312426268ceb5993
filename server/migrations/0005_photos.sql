create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  width integer not null,
  height integer not null,
  thumbhash text not null,
  bytes integer not null,
  -- Stored when the photo is attached. Until then only its uploader sees it, and it may be swept.
  audience text not null default 'unused' check (audience in ('unused', 'public', 'parties')),
  other_party_id uuid references users,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index photos_by_owner on photos (owner_id);

alter table users add foreign key (photo_id) references photos on delete set null;
create index users_by_photo on users (photo_id) where photo_id is not null;
