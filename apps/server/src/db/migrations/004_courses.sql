create table sis.class (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  school_year_id uuid not null,
  name text not null,
  year_level smallint,
  class_teacher_id uuid,
  primary key (school_id, id),
  unique (school_id, school_year_id, name),
  foreign key (school_id, school_year_id) references sis.school_year,
  foreign key (school_id, class_teacher_id) references sis.user
);
create index on sis.class (school_id, class_teacher_id);

create table sis.enrollment (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  student_id uuid not null,
  class_id uuid not null,
  valid_from date not null,
  valid_to date,
  primary key (school_id, id),
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, class_id) references sis.class,
  constraint enrollment_no_overlap
    exclude using gist (student_id with =, daterange(valid_from, valid_to + 1) with &&)
);
create index on sis.enrollment (school_id, class_id) include (student_id, valid_from, valid_to);
create index on sis.enrollment (school_id, student_id) include (class_id, valid_from, valid_to);

create table sis.student_group (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  school_year_id uuid not null,
  -- Null when the group draws students from several classes.
  class_id uuid,
  name text not null,
  primary key (school_id, id),
  unique nulls not distinct (school_id, school_year_id, class_id, name),
  foreign key (school_id, school_year_id) references sis.school_year,
  foreign key (school_id, class_id) references sis.class
);

create table sis.group_member (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  group_id uuid not null,
  student_id uuid not null,
  valid_from date not null,
  valid_to date,
  primary key (school_id, id),
  foreign key (school_id, group_id) references sis.student_group,
  foreign key (school_id, student_id) references sis.user,
  constraint group_member_no_overlap exclude using gist
    (student_id with =, group_id with =, daterange(valid_from, valid_to + 1) with &&)
);
create index on sis.group_member (school_id, group_id);
create index on sis.group_member (school_id, student_id);

create table sis.course (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  school_year_id uuid not null,
  subject_id uuid not null,
  primary key (school_id, id),
  unique (school_id, id, subject_id),
  foreign key (school_id, school_year_id) references sis.school_year,
  foreign key (school_id, subject_id) references sis.subject
);

-- The students of class_id attend the course; with a group_id, only those in that group.
-- A group that spans classes has one row for each class.
create table sis.course_audience (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  course_id uuid not null,
  class_id uuid not null,
  group_id uuid,
  primary key (school_id, id),
  unique nulls not distinct (school_id, course_id, class_id, group_id),
  foreign key (school_id, course_id) references sis.course on delete cascade,
  foreign key (school_id, class_id) references sis.class,
  foreign key (school_id, group_id) references sis.student_group
);
create index on sis.course_audience (school_id, class_id);

create table sis.course_teacher (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  course_id uuid not null,
  teacher_id uuid not null,
  valid_from date not null,
  valid_to date,
  primary key (school_id, id),
  foreign key (school_id, course_id) references sis.course on delete cascade,
  foreign key (school_id, teacher_id) references sis.user,
  constraint course_teacher_no_overlap exclude using gist
    (course_id with =, teacher_id with =, daterange(valid_from, valid_to + 1) with &&)
);
create index on sis.course_teacher (school_id, course_id);
create index on sis.course_teacher (school_id, teacher_id) include (course_id, valid_from, valid_to);

-- Who attends which course, in which class, between which dates. A student in two groups of one
-- course has two rows, so rosters select distinct students.
create view sis.course_student as
select
  audience.school_id,
  audience.course_id,
  enrollment.student_id,
  enrollment.class_id,
  greatest(enrollment.valid_from, member.valid_from) as valid_from,
  least(enrollment.valid_to, member.valid_to) as valid_to
from sis.course_audience audience
join sis.enrollment
  on enrollment.school_id = audience.school_id and enrollment.class_id = audience.class_id
left join sis.group_member member
  on member.school_id = audience.school_id
  and member.group_id = audience.group_id
  and member.student_id = enrollment.student_id
where (audience.group_id is null or member.id is not null)
  and greatest(enrollment.valid_from, member.valid_from)
    <= least(enrollment.valid_to, member.valid_to, 'infinity');

-- A course with the names that screens show, such as "Matematika" and "7.A, 7.B ANG".
create view sis.course_label as
select
  course.school_id,
  course.id,
  course.school_year_id,
  course.subject_id,
  subject.name as subject_name,
  subject.short_code as subject_code,
  (
    select coalesce(string_agg(concat_ws(' ', class.name, student_group.name), ', '
      order by class.name, student_group.name), '')
    from sis.course_audience audience
    join sis.class on class.school_id = audience.school_id and class.id = audience.class_id
    left join sis.student_group
      on student_group.school_id = audience.school_id and student_group.id = audience.group_id
    where audience.school_id = course.school_id and audience.course_id = course.id
  ) as audience_name
from sis.course
join sis.subject on subject.school_id = course.school_id and subject.id = course.subject_id;
