-- A group that a course refers to cannot be deleted, so this never changes a lesson's roster.
alter table sis.group_member
  drop constraint group_member_school_id_group_id_fkey,
  add foreign key (school_id, group_id) references sis.student_group on delete cascade;

-- A free day hides its lessons. Adding one locks the semesters that the row trigger
-- date_in_semester has share-locked by now, so whichever of the two writes is later sees the other.
create function sis.assert_school_day() returns trigger
language plpgsql set search_path = '' as $$
begin
  if exists (
    select from new_lessons lesson
    join sis.free_day on free_day.school_id = lesson.school_id
      and lesson.date between free_day.from_date and free_day.to_date
  ) then
    raise exception 'date of a new lesson is a free day' using errcode = 'SI422';
  end if;
  return null;
end $$;

create trigger date_is_school_day after insert on sis.lesson
referencing new table as new_lessons
for each statement execute function sis.assert_school_day();
