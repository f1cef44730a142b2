-- Sums of attendance and grades, derived from the register. There are no foreign keys, so that a
-- refresh locks no row that a save could also lock.
create table sis.course_total (
  school_id uuid not null,
  semester_id uuid not null,
  course_id uuid not null,
  student_id uuid not null,
  subject_id uuid not null,
  recorded_hours integer not null,
  missed_hours integer not null,
  excused_hours integer not null,
  -- The sum of grade in hundredths times weight.
  weighted_sum integer not null,
  total_weight integer not null,
  grade_count integer not null,
  -- Leaves out "missed" and points alone, as an average does.
  counted_grade_count integer not null,
  primary key (school_id, semester_id, course_id, student_id)
);

-- How often each teacher gave each value in a course. Refreshed with course_total.
create table sis.grade_value_total (
  school_id uuid not null,
  semester_id uuid not null,
  course_id uuid not null,
  teacher_id uuid not null,
  value sis.grade_value,
  grade_count integer not null
);
create index on sis.grade_value_total (school_id, semester_id, course_id);

-- The results of findEarlyWarnings. Refreshed with course_total.
create table sis.early_warning (
  school_id uuid not null,
  semester_id uuid not null,
  student_id uuid not null,
  subject_id uuid not null,
  kind text not null,
  value integer not null,
  reference integer not null,
  primary key (school_id, semester_id, student_id, subject_id, kind)
);

-- Names a course or a student whose totals are out of date. Writers only append, so they never wait
-- for each other or for a refresh.
create table sis.total_invalidation (
  school_id uuid not null,
  semester_id uuid not null,
  course_id uuid,
  student_id uuid,
  check (num_nonnulls(course_id, student_id) = 1)
);
create index on sis.total_invalidation (school_id, semester_id);

create function sis.invalidate_course_totals() returns trigger language plpgsql as $$
begin
  insert into sis.total_invalidation (school_id, semester_id, course_id)
  select distinct school_id, semester_id, course_id from changed_rows;
  return null;
end $$;

create function sis.invalidate_student_totals() returns trigger language plpgsql as $$
begin
  insert into sis.total_invalidation (school_id, semester_id, student_id)
  select distinct school_id, semester_id, student_id from changed_rows;
  return null;
end $$;

create function sis.invalidate_cancelled_totals() returns trigger language plpgsql as $$
begin
  insert into sis.total_invalidation (school_id, semester_id, course_id)
  select distinct course.school_id, semester.id, course.id
  from changed_rows change
  join sis.timetable_entry entry on entry.school_id = change.school_id and entry.id = change.entry_id
  join sis.course on course.school_id = entry.school_id and course.id = entry.course_id
  join sis.semester
    on semester.school_id = course.school_id and semester.school_year_id = course.school_year_id
  where change.kind = 'cancelled';
  return null;
end $$;

call sis.add_change_triggers('sis.attendance', 'invalidate_course_totals');
call sis.add_change_triggers('sis.grade', 'invalidate_course_totals');
call sis.add_change_triggers('sis.excused_range', 'invalidate_student_totals');
call sis.add_change_triggers('sis.timetable_change', 'invalidate_cancelled_totals');

-- For a new weight. Any other change that affects totals cascades to the assessment's grades.
create trigger total_invalidation after update on sis.assessment
referencing new table as changed_rows
for each statement execute function sis.invalidate_course_totals();

insert into sis.total_invalidation (school_id, semester_id, course_id)
select school_id, semester_id, course_id from sis.lesson
union
select school_id, semester_id, course_id from sis.assessment;
