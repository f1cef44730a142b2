import { createSetupError } from '@sis/contract/school-setup';
import { createClass, deleteClass, updateClass } from '@sis/contract/school-classes';
import type { Database } from '../../db/tables.ts';
import { getClassKey, parseYearLevel } from '../imports/class-names.ts';
import { assertCanTeach } from '../timetable/guards.ts';
import { defineSetupHandler } from './setup-handler.ts';
import { assertNameAvailable } from './unique-names.ts';

export function listClassNames(
  db: Database,
  schoolYearId: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('class')
    .select(['id', 'name'])
    .where('schoolYearId', '=', schoolYearId)
    .execute();
}

const createClassHandler = defineSetupHandler(createClass, async (input, { db, actor }) => {
  assertNameAvailable(input, await listClassNames(db, input.schoolYearId), getClassKey);
  if (input.classTeacherId !== null) {
    await assertCanTeach(db, [input.classTeacherId], 'classTeacherId');
  }
  const yearLevel = input.yearLevel ?? parseYearLevel(input.name);
  return db
    .insertInto('class')
    .values({ ...input, yearLevel, schoolId: actor.schoolId })
    .returning('id')
    .executeTakeFirstOrThrow();
});

const updateClassHandler = defineSetupHandler(updateClass, async (input, { db }) => {
  const { id, ...values } = input;
  const previous = await db
    .selectFrom('class')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  assertNameAvailable(input, await listClassNames(db, previous.schoolYearId), getClassKey);
  if (values.classTeacherId !== null && values.classTeacherId !== previous.classTeacherId) {
    await assertCanTeach(db, [values.classTeacherId], 'classTeacherId');
  }
  await db.updateTable('class').set(values).where('id', '=', id).execute();
  return {};
});

const deleteClassHandler = defineSetupHandler(deleteClass, async ({ id }, { db }) => {
  const enrollment = await db
    .selectFrom('enrollment')
    .select('id')
    .where('classId', '=', id)
    .executeTakeFirst();
  if (enrollment) {
    throw createSetupError('class_has_students');
  }
  const audience = await db
    .selectFrom('courseAudience')
    .select('id')
    .where('classId', '=', id)
    .executeTakeFirst();
  if (audience) {
    throw createSetupError('class_has_courses');
  }
  await db.deleteFrom('studentGroup').where('classId', '=', id).execute();
  return db.deleteFrom('class').where('id', '=', id).returning('id').executeTakeFirstOrThrow();
});

export const classHandlers = [createClassHandler, updateClassHandler, deleteClassHandler];
