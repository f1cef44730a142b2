-- Every table lives in this schema, which is kept off search_path. Only the query compiler
-- qualifies table names, so SQL that bypasses it fails instead of reading unscoped rows.
create schema sis;
create extension if not exists btree_gist with schema sis;

create function sis.assert_in_scope(is_allowed boolean) returns boolean
language plpgsql volatile as $$
begin
  if is_allowed is not true then
    raise exception 'row is outside the scope of the actor' using errcode = 'SI403';
  end if;
  return true;
end $$;

create type sis.country as enum ('CZ', 'SK');
create type sis.language as enum ('cs', 'sk', 'en');
create type sis.school_type as enum ('primary', 'secondary');
create type sis.semester_state as enum ('open', 'closed');

create table sis.school (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  country sis.country not null,
  type sis.school_type not null,
  -- The district (CZ) or region (SK) that decides the spring break.
  region text,
  default_language sis.language not null,
  unexcused_threshold_hours integer not null check (unexcused_threshold_hours > 0),
  allows_minus_marks boolean not null default false
);

create table sis.school_year (
  school_id uuid not null references sis.school,
  id uuid not null default gen_random_uuid(),
  name text not null,
  start_date date not null,
  end_date date not null,
  primary key (school_id, id),
  check (end_date > start_date),
  constraint school_year_no_overlap
    exclude using gist (school_id with =, daterange(start_date, end_date, '[]') with &&)
);

create table sis.semester (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  school_year_id uuid not null,
  number smallint not null check (number in (1, 2)),
  name text not null,
  start_date date not null,
  end_date date not null,
  state sis.semester_state not null default 'open',
  primary key (school_id, id),
  unique (school_id, school_year_id, number),
  foreign key (school_id, school_year_id) references sis.school_year,
  check (end_date > start_date),
  -- Deferrable, so that one statement can move the boundary between two semesters.
  constraint semester_no_overlap
    exclude using gist (school_id with =, daterange(start_date, end_date, '[]') with &&) deferrable
);

create table sis.period (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  school_year_id uuid not null,
  -- `number` orders the day; `label` is what the school calls the period.
  number smallint not null check (number >= 0),
  label text not null,
  start_time time not null,
  end_time time not null,
  primary key (school_id, id),
  unique (school_id, school_year_id, number),
  foreign key (school_id, school_year_id) references sis.school_year,
  check (end_time > start_time)
);

create table sis.free_day (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  school_year_id uuid not null,
  name text not null,
  from_date date not null,
  to_date date not null,
  primary key (school_id, id),
  foreign key (school_id, school_year_id) references sis.school_year,
  check (to_date >= from_date)
);

create table sis.subject (
  school_id uuid not null references sis.school,
  id uuid not null default gen_random_uuid(),
  name text not null,
  short_code text not null,
  is_compulsory boolean not null default true,
  is_archived boolean not null default false,
  primary key (school_id, id),
  unique (school_id, name, short_code)
);

create table sis.room (
  school_id uuid not null references sis.school,
  id uuid not null default gen_random_uuid(),
  name text not null,
  is_archived boolean not null default false,
  primary key (school_id, id),
  unique (school_id, name)
);

create table sis.grade_scale (
  country sis.country not null,
  value text not null,
  label_cs text not null,
  label_sk text not null,
  label_en text not null,
  numeric smallint not null,
  primary key (country, value)
);

-- CZ: decrees 48/2005 section 15 and 13/2005 section 3. SK: act 245/2008 section 55.
insert into sis.grade_scale values
  ('CZ', '1', 'výborný', 'výborný', 'excellent', 1),
  ('CZ', '2', 'chvalitebný', 'chválitebný', 'commendable', 2),
  ('CZ', '3', 'dobrý', 'dobrý', 'good', 3),
  ('CZ', '4', 'dostatečný', 'dostatočný', 'sufficient', 4),
  ('CZ', '5', 'nedostatečný', 'nedostatočný', 'insufficient', 5),
  ('SK', '1', 'výborný', 'výborný', 'excellent', 1),
  ('SK', '2', 'chvalitebný', 'chválitebný', 'commendable', 2),
  ('SK', '3', 'dobrý', 'dobrý', 'good', 3),
  ('SK', '4', 'dostatečný', 'dostatočný', 'sufficient', 4),
  ('SK', '5', 'nedostatečný', 'nedostatočný', 'insufficient', 5);
