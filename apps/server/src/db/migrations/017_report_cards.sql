create type sis.subject_result as enum (
  '1', '2', '3', '4', '5',
  'verbalPass', 'verbalFail', 'exempt', 'notAssessed', 'completed', 'notCompleted'
);

-- A row exists once a teacher has confirmed or overridden the proposal.
create table sis.final_grade (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  semester_id uuid not null,
  student_id uuid not null,
  subject_id uuid not null,
  -- The course in which the result was last set.
  course_id uuid not null,
  -- The proposal at that time.
  proposed sis.subject_result,
  final sis.subject_result not null,
  overridden boolean not null generated always as (final is distinct from proposed) stored,
  verbal_text text not null default '',
  updated_by uuid not null,
  updated_at timestamptz not null,
  primary key (school_id, id),
  unique (school_id, semester_id, student_id, subject_id),
  foreign key (school_id, semester_id) references sis.semester,
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, course_id, subject_id) references sis.course (school_id, id, subject_id),
  foreign key (school_id, updated_by) references sis.user,
  check (final not in ('verbalPass', 'verbalFail') or verbal_text <> '')
);

-- A student without a row has conduct 1. A null conduct is not assessed.
create table sis.conduct_record (
  school_id uuid not null,
  semester_id uuid not null,
  student_id uuid not null,
  conduct smallint check (conduct between 1 and 4),
  -- Praise and reprimands, as a list of {kind, reason}.
  measures jsonb not null default '[]',
  updated_by uuid not null,
  updated_at timestamptz not null,
  primary key (school_id, semester_id, student_id),
  foreign key (school_id, semester_id) references sis.semester,
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, updated_by) references sis.user
);

call sis.add_change_triggers('sis.final_grade', 'assert_semester_open');
call sis.add_change_triggers('sis.conduct_record', 'assert_semester_open');

create trigger history after insert or update or delete on sis.final_grade
for each row execute function sis.record_history();
create trigger history after insert or update or delete on sis.conduct_record
for each row execute function sis.record_history();

create table sis.report_card (
  school_id uuid not null,
  semester_id uuid not null,
  student_id uuid not null,
  version integer not null check (version > 0),
  class_id uuid not null,
  -- A copy of every name, label and figure, so that no later change alters the card.
  content jsonb not null,
  -- Why management reissued the card. Null for a version that a close issued.
  reason text,
  issued_by uuid not null,
  issue_date date not null,
  primary key (school_id, semester_id, student_id, version),
  foreign key (school_id, semester_id) references sis.semester,
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, class_id) references sis.class,
  foreign key (school_id, issued_by) references sis.user
);

create trigger append_only before update or delete or truncate on sis.report_card
for each statement execute function sis.raise_error('42501', 'report_card is append-only');

-- Only the operator's command sets app.is_reopening.
create trigger refuse_reopening before update on sis.semester for each row
when (old.state = 'closed' and new.state = 'open'
  and current_setting('app.is_reopening', true) is distinct from 'on')
execute function sis.raise_error('SI423', 'only reopen-semester can reopen a closed semester');
