create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  width integer not null,
  height integer not null,
  thumbhash text not null,
  -- The sizes that have a file. A small picture needs only the largest.
  sizes text[] not null default '{large}',
  bytes integer not null,
  -- Who may fetch it. Every photo has its files, unless its audience is nobody:
  --   nobody   its files are being written, or await the sweep
  --   unused   its uploader, until it is attached
  --   public   anyone
  --   listing  anyone while its owner is a listed provider; otherwise she and curators
  --   parties  its owner and the other party; curators too once it is reported
  audience text not null check (audience in ('nobody', 'unused', 'public', 'listing', 'parties')),
  other_party_id uuid references users,
  reported boolean not null default false,
  hidden boolean not null default false,
  sweep_at timestamptz check ((sweep_at is not null) = (audience in ('nobody', 'unused'))),
  created_at timestamptz not null
);
create index photos_by_owner on photos (owner_id);
create index photos_to_sweep on photos (sweep_at) where sweep_at is not null;

alter table users add foreign key (photo_id) references photos on delete set null;
create index users_by_photo on users (photo_id) where photo_id is not null;
