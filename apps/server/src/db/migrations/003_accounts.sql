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

-- Holds no code, so management can read it.
create table sis.invitation (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  email text not null,
  role sis.role not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  sent_at timestamptz,
  -- The latest failed delivery attempt. A successful retry clears it.
  mail_failed_at timestamptz,
  used_at timestamptz,
  revoked_at timestamptz,
  primary key (school_id, id),
  foreign key (school_id, user_id) references sis.user,
  check (used_at is null or revoked_at is null)
);
create index on sis.invitation (school_id, user_id, created_at);
create unique index invitation_one_pending_per_user on sis.invitation (school_id, user_id)
  where used_at is null and revoked_at is null;

-- One row per delivery attempt: a mail can arrive although its attempt reported a failure.
create table sis.invitation_code (
  code_hash text primary key,
  school_id uuid not null,
  invitation_id uuid not null,
  foreign key (school_id, invitation_id) references sis.invitation on delete cascade
);
create index on sis.invitation_code (school_id, invitation_id);

create function sis.revoke_pending_invitation() returns trigger
language plpgsql set search_path = sis as $$
begin
  update invitation set revoked_at = now()
  where school_id = new.school_id and user_id = new.id and used_at is null and revoked_at is null;
  return null;
end $$;

create trigger revoke_pending_invitation after update of email, role, status on sis.user
for each row
when (new.email is distinct from old.email or new.role <> old.role or new.status = 'removed')
execute function sis.revoke_pending_invitation();

create table sis.password_reset (
  code_hash text primary key,
  account_id uuid not null references sis.account on delete cascade,
  expires_at timestamptz not null
);
create index on sis.password_reset (account_id);

-- Counts recent attempts. The key is an HMAC, so the table holds no e-mail or IP address.
create table sis.throttle (
  key text primary key,
  attempt_count integer not null,
  blocked_until timestamptz,
  expires_at timestamptz not null
);
