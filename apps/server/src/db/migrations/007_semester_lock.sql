-- FOR SHARE makes a write and the close of its semester wait for each other: the close either sees
-- the committed row, or the write sees the closed state and fails.
create function sis.assert_semester_open() returns trigger
language plpgsql set search_path = '' as $$
declare
  is_closed boolean;
begin
  select bool_or(locked.state = 'closed') into is_closed
  from (
    select state from sis.semester
    where (school_id, id) in (select school_id, semester_id from changed_rows)
    for share
  ) locked;
  if is_closed then
    raise exception 'semester of a row in % is closed', tg_table_name using errcode = 'SI423';
  end if;
  return null;
end $$;

-- Runs a function of this schema after each statement that changes target, with the rows as
-- changed_rows. An update calls it for the old rows and for the new ones.
create procedure sis.add_change_triggers(target regclass, function_name text)
language plpgsql as $$
declare
  operation text;
  row_version text;
begin
  for operation, row_version in
    values ('insert', 'new'), ('update', 'new'), ('update', 'old'), ('delete', 'old')
  loop
    execute format(
      'create trigger %4$s_%1$s_%2$s after %1$s on %3$s
       referencing %2$s table as changed_rows
       for each statement execute function sis.%4$I()',
      operation, row_version, target, function_name);
  end loop;
end $$;

call sis.add_change_triggers('sis.lesson', 'assert_semester_open');
call sis.add_change_triggers('sis.attendance', 'assert_semester_open');
call sis.add_change_triggers('sis.excused_range', 'assert_semester_open');
call sis.add_change_triggers('sis.assessment', 'assert_semester_open');
call sis.add_change_triggers('sis.grade', 'assert_semester_open');

-- Trigger function that always fails. Arguments: the SQLSTATE and the message.
create function sis.raise_error() returns trigger language plpgsql as $$
begin
  raise exception '%', tg_argv[1] using errcode = tg_argv[0];
end $$;

create trigger freeze_closed_dates before update on sis.semester for each row
when (old.state = 'closed' and (old.start_date, old.end_date) <> (new.start_date, new.end_date))
execute function sis.raise_error('SI423', 'dates of a closed semester cannot change');

create function sis.assert_date_in_semester() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform from sis.semester
  where school_id = new.school_id and id = new.semester_id
    and new.date between start_date and end_date
  for share;
  if not found then
    raise exception 'date % is outside semester %', new.date, new.semester_id using errcode = 'SI422';
  end if;
  return null;
end $$;

create trigger date_in_semester after insert or update of date, semester_id on sis.lesson
for each row execute function sis.assert_date_in_semester();
create trigger date_in_semester after insert or update of date, semester_id on sis.assessment
for each row execute function sis.assert_date_in_semester();

create function sis.assert_school_has_no_grades() returns trigger
language plpgsql set search_path = '' as $$
begin
  if exists (select from sis.grade where school_id = new.id) then
    raise exception 'country of school % is fixed by its grades', new.id using errcode = 'SI409';
  end if;
  return new;
end $$;

create trigger freeze_country before update on sis.school for each row
when (old.country <> new.country) execute function sis.assert_school_has_no_grades();
