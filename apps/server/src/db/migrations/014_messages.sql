create type sis.conversation_kind as enum ('direct', 'group', 'announcement');

-- Stamps have millisecond precision, so that they survive JSON and serve as cursors.
create table sis.conversation (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  kind sis.conversation_kind not null,
  title text,
  created_by uuid not null,
  created_at timestamptz(3) not null,
  -- The latest stamp given out, or created_at. Changed only under this row's lock.
  active_at timestamptz(3) not null,
  -- Both user ids in sorted order, which makes a pair's direct conversation unique.
  direct_key text,
  -- An announcement's audience. Null class ids mean the whole school. Whoever enters the audience
  -- up to audience_until becomes a participant.
  audience_groups text[] check (audience_groups <@ '{students,parents,staff}'),
  audience_class_ids uuid[],
  audience_until date,
  requires_confirmation boolean not null default false,
  primary key (school_id, id),
  unique (school_id, direct_key),
  foreign key (school_id, created_by) references sis.user,
  check ((kind = 'direct') = (direct_key is not null)),
  check ((kind = 'direct') = (title is null)),
  check ((kind = 'announcement') = (audience_groups is not null and audience_until is not null))
);
create index on sis.conversation (school_id, audience_until) where audience_until is not null;

create table sis.participant (
  school_id uuid not null,
  conversation_id uuid not null,
  user_id uuid not null,
  -- The participant reads only messages with a later stamp.
  visible_after timestamptz(3) not null,
  last_read_at timestamptz(3) not null,
  -- A direct conversation without messages is listed only for those who have opened it.
  has_opened boolean not null default false,
  is_muted boolean not null default false,
  confirmed_at timestamptz,
  primary key (school_id, conversation_id, user_id),
  foreign key (school_id, conversation_id) references sis.conversation on delete cascade,
  foreign key (school_id, user_id) references sis.user
);
create index on sis.participant (school_id, user_id, conversation_id);

create table sis.message (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null,
  sender_id uuid not null,
  body text not null,
  created_at timestamptz(3) not null,
  primary key (school_id, id),
  unique (school_id, conversation_id, created_at),
  foreign key (school_id, conversation_id) references sis.conversation on delete cascade,
  foreign key (school_id, sender_id) references sis.user
);
create index on sis.message (sender_id);

create table sis.message_report (
  school_id uuid not null,
  id uuid not null default gen_random_uuid(),
  message_id uuid not null,
  reported_by uuid not null,
  reason text not null,
  reported_at timestamptz not null,
  resolved_at timestamptz,
  primary key (school_id, id),
  unique (school_id, message_id, reported_by),
  foreign key (school_id, message_id) references sis.message on delete cascade,
  foreign key (school_id, reported_by) references sis.user
);

-- The students of each class and the parents who may see them.
create view sis.class_member as
select school_id, class_id, student_id as user_id, 'student'::sis.role as role, student_id,
  valid_from, valid_to
from sis.enrollment
union all
select school_id, class_id, parent_id, 'parent'::sis.role, student_id,
  greatest(enrollment.valid_from, link.valid_from), least(enrollment.valid_to, link.valid_to)
from sis.enrollment
join sis.parent_link link using (school_id, student_id)
where not exists (
  select from sis.parent_view_withdrawal withdrawal
  where withdrawal.school_id = link.school_id and withdrawal.student_id = link.student_id);

-- The next four views carry names under the policies of messaging, which keeps the policy of
-- user_directory narrow and cheap.
create view sis.contact as
select school_id, id, role, given_name, family_name, display_name as name,
  auth_id is not null as has_account
from sis.user
where status <> 'removed';

create view sis.named_participant as
select participant.*, role, given_name, family_name, display_name as name,
  auth_id is not null as has_account, status = 'removed' as is_removed
from sis.participant
join sis.user person on person.id = participant.user_id;

create view sis.named_message as
select message.*, (select display_name from sis.user where id = sender_id) as sender_name
from sis.message;

create view sis.reported_message as
select report.school_id, report.id, message_id, reason, reported_at, resolved_at, body,
  message.created_at as sent_at, sender.display_name as sender_name, sender.role as sender_role,
  reporter.display_name as reporter_name
from sis.message_report report
join sis.message on (message.school_id, message.id) = (report.school_id, report.message_id)
join sis.user sender on sender.id = message.sender_id
join sis.user reporter on reporter.id = report.reported_by;

-- Whom each announcement is addressed to, and on which dates. A user can have several rows.
create view sis.announcement_audience as
select conversation.school_id, conversation.id as conversation_id, created_at, member.user_id,
  member.valid_from, member.valid_to, audience_until
from sis.conversation
join sis.class_member member on member.school_id = conversation.school_id
where (audience_class_ids is null or member.class_id = any(audience_class_ids))
  and case member.role when 'student' then 'students' else 'parents' end = any(audience_groups)
union all
select conversation.school_id, conversation.id, created_at, staff.id,
  '-infinity'::date, null::date, audience_until
from sis.conversation
join sis.user staff on staff.school_id = conversation.school_id
where staff.role in ('admin', 'teacher') and 'staff' = any(audience_groups)
  and (audience_class_ids is null or exists (
    select from sis.class
    where class.school_id = staff.school_id and class.class_teacher_id = staff.id
      and class.id = any(audience_class_ids)));
