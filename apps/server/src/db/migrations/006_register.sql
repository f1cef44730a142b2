create type sis.recorded_status as enum ('present', 'late', 'absent');
create type sis.assessment_type as enum ('test', 'oral', 'homework', 'project', 'other');
create type sis.grade_value as enum ('1', '1-', '2', '2-', '3', '3-', '4', '4-', '5', 'missed');

-- Columns such as course_id and semester_id are copied down from parent rows so that policies and
-- indexes need no join. Composite foreign keys keep each copy equal to its source.
create table sis.lesson (
  school_id uuid not null,
  entry_id uuid not null,
  date date not null,
  course_id uuid not null,
  period_id uuid not null,
  semester_id uuid not null,
  topic text not null default '',
  number integer check (number > 0),
  -- When a person last set the field. Null while it holds its default, which any edit replaces.
  topic_edited_at timestamptz,
  number_edited_at timestamptz,
  updated_by uuid not null,
  updated_at timestamptz not null,
  primary key (school_id, entry_id, date),
  unique (school_id, course_id, date, entry_id, period_id, semester_id),
  foreign key (school_id, entry_id, course_id, period_id)
    references sis.timetable_entry (school_id, id, course_id, period_id),
  foreign key (school_id, semester_id) references sis.semester,
  foreign key (school_id, updated_by) references sis.user
);
create index on sis.lesson (school_id, date);

create table sis.attendance (
  school_id uuid not null,
  entry_id uuid not null,
  student_id uuid not null,
  course_id uuid not null,
  period_id uuid not null,
  semester_id uuid not null,
  -- The student's class on the date of the lesson. The insert policy checks it against an enrollment,
  -- which is never deleted and so keeps the class. With a foreign key, deleting any class would read
  -- all of the school's attendance.
  class_id uuid not null,
  updated_by uuid not null,
  updated_at timestamptz not null,
  date date not null,
  status sis.recorded_status not null,
  late_minutes smallint check (late_minutes > 0),
  -- The author left the status as it was offered, so any mark that a person set replaces it.
  is_default boolean not null default false,
  primary key (school_id, entry_id, date, student_id),
  foreign key (school_id, course_id, date, entry_id, period_id, semester_id)
    references sis.lesson (school_id, course_id, date, entry_id, period_id, semester_id),
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, updated_by) references sis.user,
  check (status = 'late' or late_minutes is null)
);
-- With semester_id, a semester's rows are found without reading those of the student's other years.
create index on sis.attendance (school_id, student_id, date, semester_id);
-- The included columns are what resolved_attendance needs, so that the absences of a whole school
-- are counted without reading the table.
create index attendance_absence_by_student on sis.attendance (school_id, student_id, semester_id, date)
  include (period_id, entry_id, status)
  where status <> 'present';
create index attendance_absence_by_class on sis.attendance (school_id, semester_id, class_id, date)
  where status <> 'present';

-- The effective range of an approved excuse, without its reason. from_period applies on from_date
-- and to_period on to_date; both are period numbers, and null means the whole day.
create table sis.excused_range (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  student_id uuid not null,
  semester_id uuid not null,
  from_date date not null,
  to_date date not null,
  from_period smallint,
  to_period smallint,
  primary key (school_id, id),
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, semester_id) references sis.semester,
  check (to_date >= from_date)
);
create index on sis.excused_range (school_id, student_id, to_date);

-- is_excused is derived on read, so it does not depend on whether the absence or the approval
-- committed first. A cancelled lesson has no rows here, even if it was recorded first.
create view sis.resolved_attendance as
select
  attendance.*,
  period.number as period_number,
  period.label as period_label,
  attendance.status = 'absent' and exists (
    select from sis.excused_range excused
    where excused.school_id = attendance.school_id
      and excused.student_id = attendance.student_id
      and excused.semester_id = attendance.semester_id
      and attendance.date between excused.from_date and excused.to_date
      and (attendance.date > excused.from_date or period.number >= coalesce(excused.from_period, 0))
      and (attendance.date < excused.to_date or period.number <= coalesce(excused.to_period, period.number))
  ) as is_excused
from sis.attendance
join sis.period on period.school_id = attendance.school_id and period.id = attendance.period_id
where not exists (
  select from sis.timetable_change change
  where change.school_id = attendance.school_id
    and change.entry_id = attendance.entry_id
    and change.date = attendance.date
    and change.kind = 'cancelled'
);

create table sis.assessment (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  course_id uuid not null,
  subject_id uuid not null,
  semester_id uuid not null,
  teacher_id uuid not null,
  title text not null default '',
  type sis.assessment_type not null,
  weight smallint not null check (weight between 1 and 10),
  date date not null,
  max_points numeric(6, 2) check (max_points > 0),
  updated_by uuid not null,
  updated_at timestamptz not null,
  primary key (school_id, id),
  unique (school_id, course_id, semester_id, id, subject_id),
  foreign key (school_id, course_id, subject_id) references sis.course (school_id, id, subject_id),
  foreign key (school_id, semester_id) references sis.semester,
  foreign key (school_id, teacher_id) references sis.user,
  foreign key (school_id, updated_by) references sis.user
);

create table sis.grade (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  assessment_id uuid not null,
  student_id uuid not null,
  course_id uuid not null,
  subject_id uuid not null,
  semester_id uuid not null,
  -- The student's class on the date of the assessment.
  class_id uuid not null,
  value sis.grade_value,
  points numeric(6, 2) check (points >= 0),
  note text not null default '',
  updated_by uuid not null,
  updated_at timestamptz not null,
  primary key (school_id, id),
  unique (school_id, assessment_id, student_id),
  foreign key (school_id, course_id, semester_id, assessment_id, subject_id)
    references sis.assessment (school_id, course_id, semester_id, id, subject_id)
    on update cascade on delete cascade,
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, class_id) references sis.class,
  foreign key (school_id, updated_by) references sis.user,
  check (value is not null or points is not null)
);
create index on sis.grade (school_id, student_id, semester_id);
create index on sis.grade (school_id, semester_id, class_id);

create table sis.command_receipt (
  school_id uuid not null,
  user_id uuid not null,
  command_id uuid not null,
  route text not null,
  result jsonb,
  created_at timestamptz not null,
  primary key (school_id, user_id, command_id),
  foreign key (school_id, user_id) references sis.user
);
