create table sis.session (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references sis.account on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sis.session (account_id);
