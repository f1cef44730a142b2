import { isStaffRole } from '@sis/contract/route';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../actor.ts';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  allOf,
  anyOf,
  grantToEveryRole,
  hasAccessToRelatedRow,
  isActor,
  NO_WRITES,
  wholeSchool,
} from '../predicates.ts';

type Sql = RawBuilder<unknown>;

/** The actor has a participant row, `own`, in the conversation, and `condition` holds for it. */
function participatesIn(conversationId: Sql, actor: Actor, condition: Sql = sql`true`): Sql {
  return sql`exists (
    select from sis.participant own
    where own.school_id = ${actor.schoolId} and own.user_id = ${actor.userId}
      and own.conversation_id = ${conversationId} and ${condition})`;
}

/** `condition` holds for the conversation, which it names `parent`. */
function matchesConversation(conversationId: Sql, actor: Actor, condition: Sql): Sql {
  return sql`(
    select ${condition} from sis.conversation parent
    where parent.school_id = ${actor.schoolId} and parent.id = ${conversationId})`;
}

/** True for every participant of a direct or group conversation, and for an announcement's sender. */
function isFullParticipant(conversationId: Sql, actor: Actor): Sql {
  const condition = sql`parent.kind <> 'announcement' or parent.created_by = ${actor.userId}`;
  return participatesIn(
    conversationId,
    actor,
    matchesConversation(sql`own.conversation_id`, actor, condition),
  );
}

/** A row of class_member that is about the actor's own student, or their peer in the same class. */
const isFamilyOrPeer: Predicate<'studentId' | 'classId' | 'role' | 'validFrom' | 'validTo'> = (
  row,
  actor,
) => sql`
  ${actor.today}::date between ${row('validFrom')} and coalesce(${row('validTo')}, 'infinity')
  and (${row('role')} = ${actor.role} or ${row('studentId')} = any(${actor.studentIds}))
  and ${row('classId')} = any(${selectOwnClassIds(actor)})`;

function selectOwnClassIds(actor: Actor): Sql {
  return sql`array(
    select class_id from sis.enrollment
    where school_id = ${actor.schoolId} and student_id = any(${actor.studentIds})
      and ${isValidToday(actor)})`;
}

function isValidToday(actor: Actor): Sql {
  return sql`${actor.today}::date between valid_from and coalesce(valid_to, 'infinity')`;
}

/**
 * Who may write to whom. Staff: anyone. Students: staff, classmates and their own parents. Parents:
 * staff, their own children and the parents in their children's classes.
 */
function isContact(userId: Sql, actor: Actor): Sql {
  if (isStaffRole(actor.role)) {
    return sql`true`;
  }
  const [ownColumn, relativeColumn] =
    actor.role === 'parent' ? ['parent_id', 'student_id'] : ['student_id', 'parent_id'];
  return sql`${userId} = any(array(
    select id from sis.user where school_id = ${actor.schoolId} and role in ('admin', 'teacher')
    union all
    select ${sql.id(relativeColumn)} from sis.parent_link
    where school_id = ${actor.schoolId} and ${sql.id(ownColumn)} = ${actor.userId}
      and ${isValidToday(actor)}
    union all
    select user_id from sis.class_member
    where school_id = ${actor.schoolId} and role = ${actor.role} and ${isValidToday(actor)}
      and class_id = any(${selectOwnClassIds(actor)})))`;
}

const isInOwnConversation: Predicate<'conversationId'> = (row, actor) =>
  isFullParticipant(row('conversationId'), actor);

const isInGroup: Predicate<'conversationId'> = (row, actor) =>
  matchesConversation(row('conversationId'), actor, sql`parent.kind = 'group'`);

const isCreatedByActor: Predicate<'conversationId'> = (row, actor) =>
  matchesConversation(row('conversationId'), actor, sql`parent.created_by = ${actor.userId}`);

// A statement does not see its own rows, so this holds for the whole of the first INSERT.
const hasNoParticipants: Predicate<'conversationId'> = (row, actor) => sql`
  not exists (
    select from sis.participant other
    where other.school_id = ${actor.schoolId} and other.conversation_id = ${row('conversationId')})`;

const participantReaders = grantToEveryRole(
  anyOf<'userId' | 'conversationId'>(isActor('userId'), isInOwnConversation),
);

const messageReaders = grantToEveryRole<'conversationId' | 'createdAt'>((row, actor) =>
  participatesIn(row('conversationId'), actor, sql`${row('createdAt')} > own.visible_after`),
);

const isOwnChat = allOf<'createdBy' | 'kind'>(
  isActor('createdBy'),
  (row) => sql`${row('kind')} <> 'announcement'`,
);

/** True if `userId`, or another profile of the same account, sent `messageId`. */
export function isMessageAuthor(schoolId: string, userId: Sql, messageId: Sql): Sql {
  return sql`exists (
    select from sis.message authored
    join sis.user author on author.id = authored.sender_id
    join sis.user profile on profile.id = ${userId}
    where authored.school_id = ${schoolId} and authored.id = ${messageId}
      and (author.id = profile.id or author.auth_id = profile.auth_id))`;
}

// Even without the reporter's name, a report about a direct message would identify them.
const reportReviewers: Grants<'messageId'> = {
  admin: (row, { schoolId, userId }) =>
    sql`not ${isMessageAuthor(schoolId, sql`${userId}`, row('messageId'))}`,
};

function limitEveryRoleTo<const Columns>(columns: Columns): Record<Actor['role'], Columns> {
  return { admin: columns, teacher: columns, student: columns, parent: columns };
}

// Management has no access to a conversation by its role. It reads reportedMessage only.
export const messagePolicies = {
  conversation: {
    select: grantToEveryRole((row, actor) => participatesIn(row('id'), actor)),
    insert: {
      admin: isActor('createdBy'),
      teacher: isActor('createdBy'),
      student: isOwnChat,
      parent: isOwnChat,
    },
    update: grantToEveryRole((row, actor) => isFullParticipant(row('id'), actor)),
    delete: {},
    updatableColumns: limitEveryRoleTo(['title', 'activeAt']),
  },
  participant: {
    select: participantReaders,
    insert: grantToEveryRole(
      allOf<'userId' | 'conversationId'>(
        anyOf(isActor('userId'), (row, actor) => isContact(row('userId'), actor)),
        anyOf(allOf(isCreatedByActor, hasNoParticipants), allOf(isInGroup, isInOwnConversation)),
      ),
    ),
    update: grantToEveryRole(isActor('userId')),
    delete: grantToEveryRole(
      allOf<'userId' | 'conversationId'>(
        isInGroup,
        isInOwnConversation,
        anyOf(isActor('userId'), isCreatedByActor),
      ),
    ),
    updatableColumns: limitEveryRoleTo(['lastReadAt', 'hasOpened', 'isMuted', 'confirmedAt']),
  },
  message: {
    ...NO_WRITES,
    select: messageReaders,
    insert: grantToEveryRole(
      allOf<'senderId' | 'conversationId'>(isActor('senderId'), isInOwnConversation),
    ),
  },
  messageReport: {
    select: { ...grantToEveryRole(isActor('reportedBy')), ...reportReviewers },
    insert: grantToEveryRole(
      allOf<'reportedBy' | 'messageId'>(
        isActor('reportedBy'),
        hasAccessToRelatedRow({
          table: 'message',
          grants: messageReaders,
          column: 'messageId',
          relatedColumn: 'id',
        }),
      ),
    ),
    update: reportReviewers,
    delete: {},
    updatableColumns: { admin: ['resolvedAt'] },
  },
  namedParticipant: { ...NO_WRITES, select: participantReaders },
  namedMessage: { ...NO_WRITES, select: messageReaders },
  reportedMessage: { ...NO_WRITES, select: reportReviewers },
  contact: { ...NO_WRITES, select: grantToEveryRole((row, actor) => isContact(row('id'), actor)) },
  classMember: {
    ...NO_WRITES,
    select: {
      admin: wholeSchool,
      teacher: wholeSchool,
      student: isFamilyOrPeer,
      parent: isFamilyOrPeer,
    },
  },
  announcementAudience: null,
} satisfies Partial<Policies>;
