create type sis.deletion_state as enum ('pending', 'approved', 'rejected');

-- A withdrawn request is deleted.
create table sis.deletion_request (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  requested_by uuid not null,
  requested_at timestamptz not null,
  state sis.deletion_state not null default 'pending',
  decided_by uuid,
  decided_at timestamptz,
  reject_reason text,
  primary key (school_id, id),
  foreign key (school_id, requested_by) references sis.user,
  foreign key (school_id, decided_by) references sis.user,
  check ((state = 'rejected') = (reject_reason is not null))
);
create unique index deletion_request_one_pending on sis.deletion_request (school_id, requested_by)
  where state = 'pending';

-- A column named user_id marks a row as part of a profile's use of the app. The register
-- refers to people as student_id, teacher_id and so on. The tables are read from the catalogue, so
-- a new one is covered without a change here. Messaging has its own rules for participant.
create function sis.delete_profile_rows(school_id uuid, user_id uuid) returns void
language plpgsql set search_path = '' as $$
declare
  target regclass;
begin
  for target in
    select attrelid from pg_catalog.pg_attribute
    join pg_catalog.pg_class on pg_class.oid = attrelid
    where relnamespace = 'sis'::regnamespace and relkind = 'r' and attname = 'user_id'
      and attrelid <> 'sis.participant'::regclass
  loop
    execute format('delete from %s where school_id = $1 and user_id = $2', target)
    using school_id, user_id;
  end loop;
end $$;
