create table deletion_requests (
  user_id uuid primary key references users,
  requested_at timestamptz not null,
  completed_at timestamptz
);
create index deletion_requests_open on deletion_requests (requested_at) where completed_at is null;
