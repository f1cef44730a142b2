create table sis.session (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references sis.account on delete cascade,
  -- Counts rotations of the refresh token, which is derived from it and never stored.
  token_generation integer not null default 0,
  is_own_device boolean not null default false,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sis.session (account_id);
