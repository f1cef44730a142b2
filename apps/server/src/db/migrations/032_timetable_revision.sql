-- The set of a school's rows here identifies the state of every table that its timetables are read
-- from. It is one row, or several after concurrent changes.
create table sis.timetable_revision (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  primary key (school_id, id)
);

-- SKIP LOCKED leaves a row to the transaction that is already replacing it, so writers never wait.
create function sis.replace_timetable_revision() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from sis.timetable_revision where (school_id, id) in (
    select school_id, id from sis.timetable_revision
    where school_id in (select school_id from changed_rows)
    for update skip locked);
  insert into sis.timetable_revision (school_id) select distinct school_id from changed_rows;
  return null;
end $$;

call sis.add_change_triggers('sis.class', 'replace_timetable_revision');
call sis.add_change_triggers('sis.course', 'replace_timetable_revision');
call sis.add_change_triggers('sis.course_audience', 'replace_timetable_revision');
call sis.add_change_triggers('sis.entry_room', 'replace_timetable_revision');
call sis.add_change_triggers('sis.entry_teacher', 'replace_timetable_revision');
call sis.add_change_triggers('sis.free_day', 'replace_timetable_revision');
call sis.add_change_triggers('sis.group_member', 'replace_timetable_revision');
call sis.add_change_triggers('sis.period', 'replace_timetable_revision');
call sis.add_change_triggers('sis.room', 'replace_timetable_revision');
call sis.add_change_triggers('sis.semester', 'replace_timetable_revision');
call sis.add_change_triggers('sis.student_group', 'replace_timetable_revision');
call sis.add_change_triggers('sis.subject', 'replace_timetable_revision');
call sis.add_change_triggers('sis.timetable_change', 'replace_timetable_revision');
call sis.add_change_triggers('sis.timetable_entry', 'replace_timetable_revision');
call sis.add_change_triggers('sis.user', 'replace_timetable_revision');
