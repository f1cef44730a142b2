create table sis.calendar_feed (
  school_id uuid not null,
  -- The feed is read with this user's access.
  user_id uuid not null,
  -- Whose timetable it holds: the user or their child.
  person_id uuid not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  primary key (school_id, user_id, person_id),
  foreign key (school_id, user_id) references sis.user on delete cascade,
  foreign key (school_id, person_id) references sis.user on delete cascade
);

create function sis.delete_calendar_feeds() returns trigger
language plpgsql set search_path = sis as $$
begin
  delete from calendar_feed where school_id = new.school_id and user_id = new.id;
  return null;
end $$;

-- An address must not work again when a profile is restored or given to another account.
create trigger delete_calendar_feeds after update of auth_id, status on sis.user
for each row
when (new.status = 'removed' or (old.auth_id is not null and new.auth_id is distinct from old.auth_id))
execute function sis.delete_calendar_feeds();
