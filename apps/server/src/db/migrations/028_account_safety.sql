alter table sis.session
  add column device_name text not null default '',
  -- The latest refresh, or null before the first.
  add column refreshed_at timestamptz;

-- A suspended profile stays in the register, and nobody can act as it.
alter table sis.user add column suspended_at timestamptz;

alter table sis.school add column requires_staff_authenticator boolean not null default false;

create table sis.authenticator (
  account_id uuid primary key references sis.account on delete cascade,
  -- The TOTP secret as a compact JWE.
  encrypted_secret text not null,
  -- False until the owner has entered a first code.
  is_confirmed boolean not null default false,
  -- Codes of this time step and earlier ones are refused.
  last_used_step integer not null default 0
);

create table sis.recovery_code (
  account_id uuid not null references sis.authenticator on delete cascade,
  code_hash text not null,
  primary key (account_id, code_hash)
);

create table sis.email_change (
  id uuid primary key,
  account_id uuid not null unique references sis.account on delete cascade,
  new_email text not null check (new_email = lower(new_email)),
  -- Set by the job that mails the code.
  code_hash text unique,
  expires_at timestamptz not null
);

-- A security notice that awaits delivery. It keeps the address that the account had at the time.
create type sis.account_notice_kind as enum
  ('password_changed', 'email_changed', 'authenticator_enabled', 'authenticator_disabled');

create table sis.account_notice (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references sis.account on delete cascade,
  email text not null,
  kind sis.account_notice_kind not null,
  expires_at timestamptz not null
);

-- A step that was started under the old password or address cannot be finished after a change.
create function sis.revoke_pending_credentials() returns trigger
language plpgsql set search_path = sis as $$
begin
  delete from email_change where account_id = new.id;
  delete from authenticator where account_id = new.id and not is_confirmed;
  delete from password_reset where account_id = new.id and new.email <> old.email;
  return null;
end $$;

create trigger revoke_pending_credentials after update of email, password_hash on sis.account
for each row execute function sis.revoke_pending_credentials();

-- Whoever knew the old password could have created a calendar feed, which needs no session.
create function sis.delete_account_calendar_feeds() returns trigger
language plpgsql set search_path = sis as $$
begin
  delete from calendar_feed
  where (school_id, user_id) in (select school_id, id from sis.user where auth_id = new.id);
  return null;
end $$;

create trigger delete_account_calendar_feeds after update of password_hash on sis.account
for each row when (new.password_hash <> old.password_hash)
execute function sis.delete_account_calendar_feeds();

-- Like its sessions, the feeds of a suspended profile do not return when it is reinstated.
create trigger delete_suspended_calendar_feeds after update of suspended_at on sis.user
for each row when (new.suspended_at is not null)
execute function sis.delete_calendar_feeds();
