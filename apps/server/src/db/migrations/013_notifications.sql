create sequence sis.notification_sequence;

create table sis.notification (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  -- Orders a user's list. A row that stands for one more message takes a new number.
  sequence_number bigint not null default nextval('sis.notification_sequence'),
  content jsonb not null,
  kind text not null generated always as (content ->> 'kind') stored,
  -- The user whose action caused the notification.
  author_id uuid,
  -- The student whom it is about. The row is readable only while its user may see that student.
  student_id uuid,
  grade_id uuid,
  dedupe_key text,
  -- How many unread messages of one conversation the row stands for.
  event_count integer not null default 1,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (school_id, id),
  foreign key (school_id, user_id) references sis.user on delete cascade,
  foreign key (school_id, author_id) references sis.user on delete cascade,
  foreign key (school_id, student_id) references sis.user on delete cascade,
  foreign key (school_id, grade_id) references sis.grade on delete cascade
);
create index on sis.notification (school_id, user_id, sequence_number);
create index notification_unread on sis.notification (school_id, user_id) where read_at is null;
create index on sis.notification (school_id, grade_id) where grade_id is not null;
create unique index notification_dedupe on sis.notification (school_id, dedupe_key, user_id)
  where dedupe_key is not null;
