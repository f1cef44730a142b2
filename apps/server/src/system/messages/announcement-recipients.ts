import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import { isRowValidOn } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';

type SchoolDay = Pick<Actor, 'schoolId' | 'today'>;

function selectAudience(
  db: Database,
  { schoolId, today }: SchoolDay,
): SelectQueryBuilder<Tables & { audience: Tables['announcementAudience'] }, 'audience', object> {
  return getSystemDatabase(db)
    .selectFrom('announcementAudience as audience')
    .where('audience.schoolId', '=', schoolId)
    .where('audience.audienceUntil', '>=', today)
    .where(isRowValidOn('audience', today));
}

/**
 * Makes participants of those who are in an announcement's audience today: everyone for one
 * announcement (`conversationId`), or one user for every announcement (`userId`).
 */
export async function addMissingRecipients(
  db: Database,
  schoolDay: SchoolDay,
  column: 'conversationId' | 'userId',
  id: string,
): Promise<void> {
  const missingRecipients = selectAudience(db, schoolDay)
    .innerJoin('contact', 'contact.id', 'audience.userId')
    .select([
      'audience.schoolId',
      'conversationId',
      'userId',
      'createdAt as visibleAfter',
      'createdAt as lastReadAt',
    ])
    .distinct()
    .where(column, '=', id)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('participant')
            .whereRef('participant.schoolId', '=', 'audience.schoolId')
            .whereRef('participant.conversationId', '=', 'audience.conversationId')
            .whereRef('participant.userId', '=', 'audience.userId'),
        ),
      ),
    )
    // Concurrent calls insert in the same order, so they cannot deadlock.
    .orderBy('conversationId')
    .orderBy('userId');
  await getSystemDatabase(db)
    .insertInto('participant')
    .columns(['schoolId', 'conversationId', 'userId', 'visibleAfter', 'lastReadAt'])
    .expression(missingRecipients)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Removes the recipients who have left the audience of an announcement that `sender` wrote. */
export async function removeFormerRecipients(
  db: Database,
  sender: Actor,
  conversationId: string,
): Promise<void> {
  await getSystemDatabase(db)
    .deleteFrom('participant')
    .where('schoolId', '=', sender.schoolId)
    .where('conversationId', '=', conversationId)
    .where('userId', '<>', sender.userId)
    .where(
      'userId',
      'not in',
      selectAudience(db, sender)
        .select('audience.userId')
        .where('audience.conversationId', '=', conversationId),
    )
    .execute();
}
