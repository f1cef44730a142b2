create type sis.role as enum ('admin', 'teacher', 'student', 'parent');
create type sis.user_status as enum ('invited', 'active', 'deletion_requested', 'removed');
create type sis.sex as enum ('female', 'male');

-- Credentials. No scoped query reaches this table.
create table sis.account (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  password_hash text not null,
  created_at timestamptz not null default now()
);

-- One profile: a person in one role at one school. It needs no account and no e-mail address.
create table sis.user (
  school_id uuid not null references sis.school,
  id uuid not null default gen_random_uuid(),
  auth_id uuid references sis.account,
  role sis.role not null,
  given_name text not null,
  family_name text not null,
  display_name text not null generated always as (btrim(given_name || ' ' || family_name)) stored,
  -- A teacher's abbreviation in the timetable.
  short_code text,
  email text check (email = lower(email)),
  birth_date date,
  sex sis.sex,
  -- Null means the school's default language.
  language sis.language,
  -- 'invited' covers every profile that has no account yet.
  status sis.user_status not null default 'invited',
  primary key (school_id, id),
  unique (id),
  -- A student never shares an account with another profile.
  constraint user_student_account_not_shared
    exclude using gist (auth_id with =, (case when role = 'student' then id else auth_id end) with <>)
    where (auth_id is not null)
);
create index on sis.user (school_id, role);
create index on sis.user (auth_id) where auth_id is not null;

create view sis.user_directory as
select school_id, id, role, given_name, family_name, display_name, short_code, status
from sis.user;

-- In every dated table both bounds are inclusive and a null valid_to is open-ended. A row that is
-- ended before it takes effect has valid_to = valid_from - 1.
create table sis.parent_link (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  parent_id uuid not null,
  student_id uuid not null,
  valid_from date not null,
  valid_to date,
  primary key (school_id, id),
  foreign key (school_id, parent_id) references sis.user,
  foreign key (school_id, student_id) references sis.user,
  constraint parent_link_no_overlap exclude using gist
    (parent_id with =, student_id with =, daterange(valid_from, valid_to + 1) with &&)
);
create index on sis.parent_link (school_id, parent_id) include (student_id, valid_from, valid_to);
create index on sis.parent_link (school_id, student_id) include (parent_id, valid_from, valid_to);

-- An adult student of a Slovak school who has withdrawn the view of all their parents.
create table sis.parent_view_withdrawal (
  school_id uuid not null,
  student_id uuid not null,
  withdrawn_at timestamptz not null,
  primary key (school_id, student_id),
  foreign key (school_id, student_id) references sis.user
);
