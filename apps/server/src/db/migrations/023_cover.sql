-- A teacher or a class that is away. from_period applies on from_date and to_period on to_date;
-- both are period numbers, and null means the whole day.
create table sis.cover_absence (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  teacher_id uuid,
  class_id uuid,
  from_date date not null,
  to_date date not null,
  from_period smallint,
  to_period smallint,
  -- Shown to families on a class's cancelled lessons. A teacher's reason is never stored.
  note text not null default '',
  primary key (school_id, id),
  foreign key (school_id, teacher_id) references sis.user,
  foreign key (school_id, class_id) references sis.class on delete cascade,
  check (num_nonnulls(teacher_id, class_id) = 1),
  check (teacher_id is null or note = ''),
  check (to_date >= from_date)
);
create index on sis.cover_absence (school_id, to_date);

-- Marks the changes that ending an absence may undo.
alter table sis.timetable_change add column is_cover boolean not null default false;
