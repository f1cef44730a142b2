create table sis.assignment (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  course_id uuid not null,
  teacher_id uuid not null,
  title text not null,
  description text not null default '',
  -- The date on which the assignment was set.
  assigned_date date not null,
  due_at timestamptz(3) not null,
  -- The date of due_at in the school's time zone. It selects the roster.
  due_date date not null,
  requires_file boolean not null,
  attachment_file_id uuid,
  -- The gradebook column that holds the grades for this assignment.
  assessment_id uuid,
  reminded_date date,
  primary key (school_id, id),
  unique (school_id, id, course_id),
  foreign key (school_id, course_id) references sis.course,
  foreign key (school_id, teacher_id) references sis.user,
  foreign key (school_id, attachment_file_id) references sis.file,
  foreign key (school_id, assessment_id) references sis.assessment
    on delete set null (assessment_id)
);
create index on sis.assignment (school_id, course_id, due_at);
create index on sis.assignment (school_id, due_at, id);
create index on sis.assignment (school_id, attachment_file_id) where attachment_file_id is not null;
create index on sis.assignment (school_id, assessment_id) where assessment_id is not null;

-- Lateness is derived from submitted_at on read, so it follows an edit of due_at.
create table sis.submission (
  school_id uuid not null,
  assignment_id uuid not null,
  student_id uuid not null,
  course_id uuid not null,
  -- Null when the student ticked the work as done.
  file_id uuid,
  submitted_at timestamptz not null,
  primary key (school_id, assignment_id, student_id),
  foreign key (school_id, assignment_id, course_id)
    references sis.assignment (school_id, id, course_id) on delete cascade,
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, file_id) references sis.file
);
create index on sis.submission (school_id, student_id);
create index on sis.submission (school_id, file_id) where file_id is not null;

-- The roster of each assignment: the students who attend its course on its due date, and those
-- who submitted before they left.
create view sis.assignment_student as
select assignment.school_id, assignment.id as assignment_id, assignment.course_id, member.student_id
from sis.assignment
join sis.course_student member
  on member.school_id = assignment.school_id
  and member.course_id = assignment.course_id
  and assignment.due_date between member.valid_from and coalesce(member.valid_to, 'infinity')
union
select school_id, assignment_id, course_id, student_id from sis.submission;

create index notification_by_assignment on sis.notification (school_id, (content ->> 'assignmentId'))
  where content ->> 'assignmentId' is not null;

-- An assignment's id is reserved for its gradebook column, which the first saved grade creates.
create function sis.link_assignment_column() returns trigger
language plpgsql set search_path = sis as $$
begin
  update assignment set assessment_id = new.id
  where school_id = new.school_id and id = new.id and course_id = new.course_id
    and assessment_id is null;
  return null;
end $$;

create trigger link_assignment_column after insert on sis.assessment
for each row execute function sis.link_assignment_column();
