import { randomUUID } from 'node:crypto';
import type { ResolvedLesson } from '@sis/contract/lessons';
import type { NotificationContent, TimetableChangeType } from '@sis/contract/notifications';
import { STAFF_ROLES } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import type { Country } from '@sis/rules/country';
import { sortByText } from '@sis/rules/names';
import { isAnyOf, isRowValidOn } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { createNotificationsInBulk } from '../notifications/create-notifications.ts';

export interface CoverChange {
  type: TimetableChangeType;
  /** The lesson before the change. */
  lesson: ResolvedLesson;
  /** Teachers who are affected besides those of `lesson`. */
  otherTeacherIds: string[];
}

interface UserChange {
  userId: string;
  change: CoverChange;
}

function summarizeChanges(items: UserChange[], country: Country): NotificationContent {
  const changes = items.map(({ change }) => change);
  const earliest = changes.reduce((left, right) =>
    right.lesson.date < left.lesson.date ? right : left,
  );
  const subjectNames = [...new Set(changes.map(({ lesson }) => lesson.subjectName))];
  return {
    kind: 'timetableChange',
    change: changes.every(({ type }) => type === earliest.type) ? earliest.type : 'mixed',
    date: earliest.lesson.date,
    subjectName: sortByText(subjectNames, (name) => name, country).join(', '),
  };
}

function listTeacherIds({ lesson, otherTeacherIds }: CoverChange): string[] {
  return [
    ...[...lesson.regularTeachers, ...lesson.teachers].map(({ id }) => id),
    ...otherTeacherIds,
  ];
}

/** Pairs each parent of several affected students with the changes of all those students. */
async function listSiblingChanges(
  { db, actor }: ActorContext,
  changesByStudentId: Map<string, UserChange[]>,
): Promise<UserChange[]> {
  const links = await db
    .selectFrom('parentLink')
    .select(['parentId', 'studentId'])
    .where(isAnyOf('studentId', [...changesByStudentId.keys()]))
    .where(isRowValidOn('parentLink', actor.today))
    .where('studentId', 'not in', db.selectFrom('parentViewWithdrawal').select('studentId'))
    .execute();
  return [...groupBy(links, ({ parentId }) => parentId).values()]
    .filter((parentLinks) => parentLinks.length > 1)
    .flat()
    .flatMap(({ parentId, studentId }) =>
      (changesByStudentId.get(studentId) ?? []).map(({ change }) => ({ userId: parentId, change })),
    );
}

/** Gives each student, parent and teacher one notification. A past lesson notifies nobody. */
export async function announceCover(context: ActorContext, changes: CoverChange[]): Promise<void> {
  const members = await context.db
    .selectFrom('courseStudent')
    .select(['courseId', 'studentId', 'validFrom', 'validTo'])
    .where(
      isAnyOf(
        'courseId',
        changes.map(({ lesson }) => lesson.courseId),
      ),
    )
    .execute();
  const membersByCourseId = groupBy(members, ({ courseId }) => courseId);
  const upcomingChanges = changes.filter(({ lesson }) => lesson.date >= context.actor.today);
  const studentChanges = upcomingChanges.flatMap((change) => {
    const { courseId, date } = change.lesson;
    return (membersByCourseId.get(courseId) ?? [])
      .filter(({ validFrom, validTo }) => validFrom <= date && date <= (validTo ?? date))
      .map(({ studentId }) => ({ userId: studentId, change }));
  });
  const teacherChanges = upcomingChanges.flatMap((change) =>
    listTeacherIds(change).map((userId) => ({ userId, change })),
  );

  const changesByStudentId = groupBy(studentChanges, ({ userId }) => userId);
  const siblingChanges = await listSiblingChanges(context, changesByStudentId);
  const changesByAdultId = groupBy([...teacherChanges, ...siblingChanges], ({ userId }) => userId);

  // The shared key makes the second call skip the parents whom the first one has notified.
  const dedupeKey = `cover:${randomUUID()}`;
  await createNotificationsInBulk(
    context,
    [...changesByAdultId].map(([userId, items]) => ({
      audience: { userIds: [userId] },
      content: summarizeChanges(items, context.actor.country),
      dedupeKey,
    })),
  );
  await createNotificationsInBulk(
    context,
    [...changesByStudentId].map(([studentId, items]) => ({
      audience: { familiesOf: [studentId] },
      content: summarizeChanges(items, context.actor.country),
      dedupeKey,
    })),
  );
  await publishRefetchHint(context, ['timetable'], {
    familiesOf: [...new Set(members.map(({ studentId }) => studentId))],
    roles: STAFF_ROLES,
  });
}
