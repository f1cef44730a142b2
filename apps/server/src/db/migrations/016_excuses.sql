create type sis.excuse_state as enum ('pending', 'approved', 'rejected', 'withdrawn');

create table sis.excuse (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  student_id uuid not null,
  from_date date not null,
  to_date date not null,
  -- Period numbers, as in excused_range.
  from_period smallint check (from_period between 0 and 99),
  to_period smallint check (to_period between 0 and 99),
  reason text not null check (length(reason) <= 500),
  file_id uuid,
  -- True without a file if the class teacher saw the note on paper.
  has_doctor_note boolean not null default false,
  is_paper boolean not null default false,
  submitted_by uuid not null,
  submitted_at timestamptz not null,
  state sis.excuse_state not null default 'pending',
  decided_by uuid,
  decided_at timestamptz,
  reject_reason text,
  primary key (school_id, id),
  foreign key (school_id, student_id) references sis.user,
  foreign key (school_id, submitted_by) references sis.user,
  foreign key (school_id, decided_by) references sis.user,
  foreign key (school_id, file_id) references sis.file,
  check (to_date - from_date between 0 and 30),
  check ((state = 'rejected') = (reject_reason is not null)),
  -- The range numbers 100 periods a day, so two parts of one day do not overlap.
  constraint excuse_no_pending_overlap exclude using gist (
    student_id with =,
    int4range(
      (from_date - date '2000-01-01') * 100 + coalesce(from_period, 0),
      (to_date - date '2000-01-01') * 100 + coalesce(to_period, 99),
      '[]') with &&
  ) where (state = 'pending')
);
create index on sis.excuse (school_id, student_id, to_date);
create index excuse_pending on sis.excuse (school_id, submitted_at) where state = 'pending';
create index on sis.excuse (school_id, decided_at);
create index on sis.excuse (school_id, file_id) where file_id is not null;

-- An approved excuse has one range for each semester that was open at its approval.
alter table sis.excused_range
  add column excuse_id uuid,
  add foreign key (school_id, excuse_id) references sis.excuse,
  add unique (school_id, excuse_id, semester_id);

create trigger history after insert or delete on sis.excused_range
for each row execute function sis.record_history();

-- Names a student whose unexcused hours may have risen since the job check_absences last ran.
create table sis.absence_check (
  school_id uuid not null,
  semester_id uuid not null,
  student_id uuid not null
);

-- A corrected birth date or country can show that a student had no right to withdraw the view of
-- their parents. The student then has no setting with which to restore it.
create function sis.delete_invalid_view_withdrawals() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_table_name = 'school' then
    delete from sis.parent_view_withdrawal where school_id = new.id;
  else
    delete from sis.parent_view_withdrawal
    where school_id = new.school_id and student_id = new.id
      and (new.birth_date + interval '18 years' <= withdrawn_at at time zone 'Europe/Bratislava')
        is not true;
  end if;
  return null;
end $$;

create trigger delete_invalid_view_withdrawals after update of birth_date on sis.user for each row
when (old.birth_date is distinct from new.birth_date)
execute function sis.delete_invalid_view_withdrawals();
create trigger delete_invalid_view_withdrawals after update of country on sis.school for each row
when (old.country <> new.country) execute function sis.delete_invalid_view_withdrawals();
