import type { Language } from '@sis/contract/fields';
import type { NotificationKind } from '@sis/contract/notifications';
import { isAnyOf } from '../../../db/expressions.ts';
import type { ActorContext } from '../../../http/handler.ts';
import { listAccountSessions } from '../../../system/privacy/profile-data.ts';
import { KINDS } from '../../notifications/kinds.ts';
import type { PersonalData } from './render-html.ts';

/** Loads what every role has. `studentIds` adds those students' personal details. */
export async function loadUserData(
  { db, actor, session }: ActorContext,
  studentIds: string[],
  language: Language,
): Promise<PersonalData> {
  const sessions = await listAccountSessions(db, session.accountId);
  const notifications = await db
    .selectFrom('notification')
    .select(['createdAt', 'kind'])
    .$narrowType<{ kind: NotificationKind }>()
    .orderBy('createdAt')
    .execute();
  const people = await db
    .selectFrom('user')
    .select(['id', 'displayName as name', 'role', 'email', 'birthDate', 'sex'])
    .where(isAnyOf('id', [actor.userId, ...studentIds]))
    .orderBy('role', 'desc')
    .execute();
  return {
    // Only staff may see another person's e-mail address.
    people: people.map(({ id, ...person }) =>
      id === actor.userId ? person : { ...person, email: null },
    ),
    messages: await db
      .selectFrom('conversation')
      .innerJoin('namedMessage as message', 'message.conversationId', 'conversation.id')
      .select((eb) => {
        const otherName = eb
          .selectFrom('namedParticipant as other')
          .select('other.name')
          .whereRef('other.conversationId', '=', 'conversation.id')
          .where('other.userId', '<>', actor.userId)
          .limit(1);
        return eb.fn.coalesce('conversation.title', otherName).as('conversation');
      })
      .select(['message.createdAt as date', 'senderName', 'body'])
      .orderBy('conversation.id')
      .orderBy('message.createdAt')
      .execute(),
    notifications: notifications.map(({ createdAt, kind }) => ({
      date: createdAt,
      title: KINDS[kind].title[language],
    })),
    sessions: sessions.map(({ createdAt, expiresAt }) => ({
      fromDate: createdAt,
      toDate: expiresAt,
    })),
    deletionRequests: await db
      .selectFrom('deletionRequest')
      .select(['requestedAt as date', 'state', 'rejectReason'])
      .where('requestedBy', '=', actor.userId)
      .orderBy('requestedAt')
      .execute(),
  };
}

export async function loadStaffData({ db, actor }: ActorContext): Promise<PersonalData> {
  return {
    courses: await db
      .selectFrom('courseTeacher')
      .innerJoin('courseLabel', 'courseLabel.id', 'courseTeacher.courseId')
      .select([
        'subjectName',
        'audienceName as className',
        'validFrom as fromDate',
        'validTo as toDate',
      ])
      .where('teacherId', '=', actor.userId)
      .orderBy('validFrom')
      .execute(),
    covers: await db
      .selectFrom('timetableChange as change')
      .innerJoin('timetableEntry as entry', 'entry.id', 'change.entryId')
      .innerJoin('courseLabel', 'courseLabel.id', 'entry.courseId')
      .select(['date', 'subjectName', 'audienceName as className'])
      .where('substituteTeacherId', '=', actor.userId)
      .orderBy('date')
      .execute(),
    staffAbsences: await db
      .selectFrom('coverAbsence')
      .select(['fromDate', 'toDate'])
      .where('teacherId', '=', actor.userId)
      .orderBy('fromDate')
      .execute(),
  };
}
