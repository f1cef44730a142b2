create table sis.history (
  school_id uuid not null,
  id bigint generated always as identity,
  table_name text not null,
  -- The row's id, where its table has one.
  record_id uuid,
  student_id uuid,
  course_id uuid,
  -- Null for an operator's command.
  actor_id uuid,
  changed_at timestamptz not null default clock_timestamp(),
  old_row jsonb,
  new_row jsonb,
  -- new_row is an edit that lost to a later one and was never stored in its table.
  is_superseded boolean not null default false,
  primary key (school_id, id)
);
create index on sis.history (school_id, student_id, id);

create trigger append_only before update or delete or truncate on sis.history
for each statement execute function sis.raise_error('42501', 'history is append-only');

create function sis.get_actor_id() returns uuid stable
return nullif(current_setting('app.actor_id', true), '')::uuid;

-- Removes the keys that history has as columns.
create function sis.omit_history_keys(source_row jsonb) returns jsonb immutable
return source_row - '{school_id,id,student_id,course_id}'::text[];

create function sis.record_history() returns trigger language plpgsql set search_path = '' as $$
declare
  old_row jsonb := to_jsonb(old);
  new_row jsonb := to_jsonb(new);
  latest_row jsonb := coalesce(new_row, old_row);
begin
  insert into sis.history
    (school_id, table_name, record_id, student_id, course_id, actor_id, old_row, new_row)
  values (
    (latest_row ->> 'school_id')::uuid,
    tg_table_name,
    (latest_row ->> 'id')::uuid,
    (latest_row ->> 'student_id')::uuid,
    (latest_row ->> 'course_id')::uuid,
    sis.get_actor_id(),
    sis.omit_history_keys(old_row),
    sis.omit_history_keys(new_row)
  );
  return null;
end $$;

-- Grades arrive by the column, and one statement records them three times faster than one a row.
create function sis.record_new_grades() returns trigger language plpgsql set search_path = '' as $$
begin
  insert into sis.history (school_id, table_name, record_id, student_id, course_id, actor_id, new_row)
  select school_id, 'grade', id, student_id, course_id, (select sis.get_actor_id()),
    sis.omit_history_keys(to_jsonb(new_grades))
  from new_grades;
  return null;
end $$;

create trigger history_insert after insert on sis.grade referencing new table as new_grades
for each statement execute function sis.record_new_grades();
create trigger history after update or delete on sis.grade
for each row execute function sis.record_history();
create trigger history after insert or update or delete on sis.assessment
for each row execute function sis.record_history();
create trigger history after update of state on sis.semester
for each row execute function sis.record_history();

-- A first 'present' mark gets no history row: the attendance row holds its author and time, and
-- any later change copies both into old_row.
create trigger history_insert after insert on sis.attendance
for each row when (new.status <> 'present') execute function sis.record_history();
create trigger history after update or delete on sis.attendance
for each row execute function sis.record_history();

-- A lesson's first topic and number get no history row: any later change copies them into old_row.
create trigger history after update of topic, number on sis.lesson
for each row execute function sis.record_history();
