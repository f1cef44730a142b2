-- A teacher's percentage table for converting points to grade values.
create table sis.points_scale (
  school_id uuid not null,
  user_id uuid not null,
  steps jsonb not null check (jsonb_typeof(steps) = 'array'),
  primary key (school_id, user_id),
  foreign key (school_id, user_id) references sis.user
);

-- Covers updates only, so that entering grades does not write to it.
create index history_grade_corrections on sis.history (school_id, record_id)
  where table_name in ('grade', 'assessment') and old_row is not null and new_row is not null;
