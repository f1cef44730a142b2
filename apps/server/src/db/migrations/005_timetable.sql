create type sis.week_pattern as enum ('every', 'odd', 'even', 'cycle');
create type sis.timetable_change_kind as enum ('cancelled', 'substitute', 'room');

create table sis.timetable_entry (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  course_id uuid not null,
  weekday smallint not null check (weekday between 1 and 5),
  period_id uuid not null,
  week_pattern sis.week_pattern not null default 'every',
  -- For 'cycle': one character a week, counted from the week of cycle_start_date. '01' is week B.
  cycle_mask text check (cycle_mask ~ '^[01]{2,}$'),
  cycle_start_date date,
  valid_from date not null,
  valid_to date,
  -- A lesson added for one day is an entry valid on that date only, so that every lesson is
  -- addressed by entry and date.
  is_added boolean not null default false,
  -- Why the lesson was added.
  note text not null default '',
  primary key (school_id, id),
  unique (school_id, id, course_id, period_id),
  foreign key (school_id, course_id) references sis.course,
  foreign key (school_id, period_id) references sis.period,
  check (valid_to >= valid_from - 1),
  check ((week_pattern = 'cycle') = (cycle_mask is not null and cycle_start_date is not null)),
  check (not is_added or valid_to is not distinct from valid_from)
);
create index on sis.timetable_entry (school_id, course_id);
create index on sis.timetable_entry (school_id, period_id, weekday);
create index on sis.timetable_entry (school_id, valid_from) where week_pattern = 'cycle';

create table sis.entry_teacher (
  school_id uuid not null,
  entry_id uuid not null,
  teacher_id uuid not null,
  primary key (school_id, entry_id, teacher_id),
  foreign key (school_id, entry_id) references sis.timetable_entry on delete cascade,
  foreign key (school_id, teacher_id) references sis.user
);
create index on sis.entry_teacher (school_id, teacher_id);

create table sis.entry_room (
  school_id uuid not null,
  entry_id uuid not null,
  room_id uuid not null,
  primary key (school_id, entry_id, room_id),
  foreign key (school_id, entry_id) references sis.timetable_entry on delete cascade,
  foreign key (school_id, room_id) references sis.room
);
create index on sis.entry_room (school_id, room_id);

create table sis.timetable_change (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  entry_id uuid not null,
  date date not null,
  kind sis.timetable_change_kind not null,
  substitute_teacher_id uuid,
  room_id uuid,
  -- A move is a cancellation that names the lesson added in its place.
  moved_to_entry_id uuid,
  note text not null default '',
  primary key (school_id, id),
  unique (school_id, entry_id, date, kind),
  foreign key (school_id, entry_id) references sis.timetable_entry on delete cascade,
  foreign key (school_id, substitute_teacher_id) references sis.user,
  foreign key (school_id, room_id) references sis.room,
  foreign key (school_id, moved_to_entry_id) references sis.timetable_entry
    on delete set null (moved_to_entry_id),
  check (kind = 'cancelled' or moved_to_entry_id is null),
  check ((kind = 'substitute') = (substitute_teacher_id is not null)),
  check ((kind = 'room') = (room_id is not null))
);
create index on sis.timetable_change (school_id, date);
create index on sis.timetable_change (school_id, substitute_teacher_id, date)
  where substitute_teacher_id is not null;
create index on sis.timetable_change (school_id, moved_to_entry_id)
  where moved_to_entry_id is not null;
