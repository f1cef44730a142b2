import { createError } from '@sis/contract/errors';
import { getClassResults, saveConduct } from '@sis/contract/report-cards';
import { sortByName } from '@sis/rules/names';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { buildDraftCards, listLatestCards } from './cards.ts';
import { assertValidConduct } from './content.ts';

export const getClassResultsHandler = defineHandler(getClassResults, async (input, context) => {
  const { db, actor } = context;
  const { classId, semesterId } = input;
  const isAdmin = actor.role === 'admin';
  if (!isAdmin && !actor.homeroomClassIds.includes(classId)) {
    throw createError('not_found');
  }
  const { className, state } = await db
    .selectFrom('class')
    .innerJoin('semester', 'semester.schoolYearId', 'class.schoolYearId')
    .select(['class.name as className', 'semester.state'])
    .where('class.id', '=', classId)
    .where('semester.id', '=', semesterId)
    .executeTakeFirstOrThrow();
  const isOpen = state === 'open';
  const cards = isOpen
    ? await buildDraftCards(context, { semesterId, classIds: [classId] })
    : await listLatestCards(db, { semesterId, classId });
  const students = cards.map(({ studentId, content }) => ({ ...content, id: studentId }));
  const courseIds = students
    .flatMap(({ subjects }) => subjects)
    .flatMap((subject) => subject.courseIds);
  return {
    className,
    editableCourseIds: [...new Set(courseIds)].filter(
      (courseId) => isOpen && (isAdmin || actor.courseIds.includes(courseId)),
    ),
    students: sortByName(students, actor.country),
  };
});

export const saveConductHandler = defineHandler(saveConduct, async (input, context) => {
  const { db, actor, now } = context;
  const { semesterId, studentId, conduct } = input;
  assertValidConduct(actor.country, conduct);
  await db
    .selectFrom('userDirectory')
    .select('id')
    .where('id', '=', studentId)
    .where('role', '=', 'student')
    .executeTakeFirstOrThrow();
  const values = {
    conduct,
    measures: JSON.stringify(input.measures),
    updatedBy: actor.userId,
    updatedAt: now,
  };
  await db
    .insertInto('conductRecord')
    .values({ schoolId: actor.schoolId, semesterId, studentId, ...values })
    .onConflict((conflict) =>
      conflict.columns(['schoolId', 'semesterId', 'studentId']).doUpdateSet(values),
    )
    .returning('studentId')
    .executeTakeFirstOrThrow();
  await publishRefetchHint(context, ['reportCards'], {
    roles: ['admin'],
    classTeachersOf: [studentId],
  });
  return {};
});
