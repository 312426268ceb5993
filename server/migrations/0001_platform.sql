create extension if not exists btree_gist;
create extension if not exists cube;
create extension if not exists pg_trgm;

-- A flag without a row has the default that the contract gives it.
create table flags (
  name text primary key,
  enabled boolean not null
);

-- Keys made on first use, which every process must share.
create table generated_keys (
  name text primary key,
  value text not null
);

-- rate-limiter-flexible fixes these columns and their order. `expire` is in epoch milliseconds.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The same for the limits on calls. Unlogged, so that a count never waits for the disk; a crash of
-- the database forgets them, which the limits on signing in could not afford.
create unlogged table call_counts (like rate_limits including all);

-- The job queue's own indexes begin with a priority, so finding that nothing is due would read every
-- job: 100,000 stylists keep a million deadlines and reminders waiting. graphile-worker has no
-- setting for this, so worker.test.ts checks that its fetch still uses the index.
create index jobs_by_time on graphile_worker._private_jobs (run_at);
