create sequence sis.notification_sequence;

-- There are no foreign keys, because a column of grades would pay for about 250 checks. The one
-- function that inserts rows selects the recipients from their school, and triggers delete them.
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
  dedupe_key text collate "C",
  -- How many unread messages of one conversation the row stands for.
  event_count integer not null default 1,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (school_id, user_id, sequence_number)
);
create index notification_unread on sis.notification (school_id, user_id) where read_at is null;
create index on sis.notification (school_id, author_id) where kind in ('message', 'deletionRequested');
create unique index notification_dedupe on sis.notification (school_id, dedupe_key, user_id)
  where dedupe_key is not null;

-- A user without a row has the defaults.
create table sis.notification_preference (
  school_id uuid not null,
  user_id uuid not null,
  is_enabled boolean not null,
  is_email_enabled boolean not null,
  muted_categories text[] not null,
  has_quiet_hours boolean not null,
  quiet_from time not null,
  quiet_to time not null,
  primary key (school_id, user_id),
  foreign key (school_id, user_id) references sis.user on delete cascade
);

-- A session is one device, so its end unbinds the token.
create table sis.push_token (
  session_id uuid primary key references sis.session on delete cascade,
  token text not null unique
);

-- The daily mail about unread notifications. It is one for all profiles of an account.
create table sis.unread_mail (
  account_id uuid primary key references sis.account on delete cascade,
  attempt_date date not null,
  -- A delivered mail has reported the notifications up to this instant.
  reported_until timestamptz
);

create function sis.delete_notifications_of_user() returns trigger
language plpgsql set search_path = sis as $$
begin
  delete from notification
  where school_id = new.school_id
    and (user_id = new.id or (author_id = new.id and kind in ('message', 'deletionRequested')));
  delete from notification_preference where school_id = new.school_id and user_id = new.id;
  return null;
end $$;

create trigger delete_notifications after update of status on sis.user
for each row when (new.status = 'removed') execute function sis.delete_notifications_of_user();

create function sis.delete_notifications_of_grade() returns trigger
language plpgsql set search_path = sis as $$
begin
  delete from notification where school_id = old.school_id and dedupe_key = 'grade:' || old.id;
  return null;
end $$;

create trigger delete_notifications after delete on sis.grade
for each row execute function sis.delete_notifications_of_grade();
