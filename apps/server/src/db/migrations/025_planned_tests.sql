-- A test names its lesson by course, date and period, not by timetable entry, so it outlives an
-- entry that a permanent change or an import replaces.
create table sis.planned_test (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  course_id uuid not null,
  planned_date date not null,
  planned_period_id uuid,
  title text not null,
  description text not null default '',
  type sis.assessment_type not null,
  weight smallint not null check (weight between 1 and 10),
  -- The gradebook column that holds the grades for this test.
  assessment_id uuid,
  primary key (school_id, id),
  unique (school_id, course_id, planned_date, planned_period_id),
  foreign key (school_id, course_id) references sis.course on delete cascade,
  foreign key (school_id, planned_period_id) references sis.period
    on delete set null (planned_period_id),
  foreign key (school_id, assessment_id) references sis.assessment
    on delete set null (assessment_id)
);
create index on sis.planned_test (school_id, assessment_id) where assessment_id is not null;

-- date and period_id follow a one-day move of the lesson, and return when the move is undone.
create view sis.resolved_planned_test as
select
  test.*,
  coalesce(move.date, test.planned_date) as date,
  coalesce(move.period_id, test.planned_period_id) as period_id
from sis.planned_test test
left join lateral (
  select target.valid_from as date, target.period_id
  from sis.timetable_change change
  join sis.timetable_entry source
    on source.school_id = change.school_id and source.id = change.entry_id
  join sis.timetable_entry target
    on target.school_id = change.school_id and target.id = change.moved_to_entry_id
  where change.school_id = test.school_id
    and change.date = test.planned_date
    and source.course_id = test.course_id
    and source.period_id = test.planned_period_id
  limit 1
) move on true;

-- A test's id is reserved for its gradebook column, which the first saved grade creates.
create function sis.link_planned_test_column() returns trigger
language plpgsql set search_path = sis as $$
begin
  update planned_test set assessment_id = new.id
  where school_id = new.school_id and id = new.id and course_id = new.course_id
    and assessment_id is null;
  return null;
end $$;

create trigger link_planned_test_column after insert on sis.assessment
for each row execute function sis.link_planned_test_column();
