import { createError } from '@sis/contract/errors';
import { createSetupError } from '@sis/contract/school-setup';
import {
  changeGroupMembers,
  createStudentGroup,
  deleteStudentGroup,
  listGroupCandidates,
  renameStudentGroup,
} from '@sis/contract/school-classes';
import { sortByName } from '@sis/rules/names';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { lockRosters } from '../people/guards.ts';
import { assertSemestersOpen } from '../timetable/guards.ts';
import { listClassNames } from './class-handlers.ts';
import { addMembers, type Group, listCandidates, removeMembers } from './group-members.ts';
import { assertWithinYear, getSchoolYear } from './school-years.ts';
import { lockSemesters } from './semesters.ts';
import { defineSetupHandler } from './setup-handler.ts';
import { assertNameAvailable } from './unique-names.ts';

function getGroup(db: Database, id: string): Promise<Group> {
  return db.selectFrom('studentGroup').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

function listSiblingGroups(
  db: Database,
  { schoolYearId, classId }: Pick<Group, 'schoolYearId' | 'classId'>,
): Promise<Group[]> {
  return db
    .selectFrom('studentGroup')
    .selectAll()
    .where('schoolYearId', '=', schoolYearId)
    .where('classId', 'is not distinct from', classId)
    .execute();
}

const createGroupHandler = defineSetupHandler(createStudentGroup, async (group, { db, actor }) => {
  const classes = await listClassNames(db, group.schoolYearId);
  if (group.classId !== null && !classes.some(({ id }) => id === group.classId)) {
    throw createError('invalid_input', { field: 'classId' });
  }
  assertNameAvailable(group, await listSiblingGroups(db, group));
  return db
    .insertInto('studentGroup')
    .values({ ...group, schoolId: actor.schoolId })
    .returning('id')
    .executeTakeFirstOrThrow();
});

const renameGroupHandler = defineSetupHandler(renameStudentGroup, async ({ id, name }, { db }) => {
  assertNameAvailable({ id, name }, await listSiblingGroups(db, await getGroup(db, id)));
  await db.updateTable('studentGroup').set({ name }).where('id', '=', id).execute();
  return {};
});

const deleteGroupHandler = defineSetupHandler(deleteStudentGroup, async ({ id }, { db }) => {
  const audience = await db
    .selectFrom('courseAudience')
    .select('id')
    .where('groupId', '=', id)
    .executeTakeFirst();
  if (audience) {
    throw createSetupError('group_has_courses');
  }
  return db
    .deleteFrom('studentGroup')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
});

const listCandidatesHandler = defineHandler(listGroupCandidates, async ({ id, date }, context) => {
  const students = await listCandidates(context, await getGroup(context.db, id), date);
  return { students: sortByName(students, context.actor.country) };
});

const changeMembersHandler = defineSetupHandler(
  changeGroupMembers,
  async ({ id, date, addedIds, removedIds }, context) => {
    const { db } = context;
    const group = await getGroup(db, id);
    const year = await getSchoolYear(db, group.schoolYearId);
    assertWithinYear(year, { date });
    await lockRosters(db);
    await lockSemesters(db, year.id);
    await assertSemestersOpen(db, date, year.endDate);
    await removeMembers(db, group, date, removedIds);
    await addMembers(context, group, date, addedIds);
    return {};
  },
);

export const groupHandlers = [
  createGroupHandler,
  renameGroupHandler,
  deleteGroupHandler,
  listCandidatesHandler,
  changeMembersHandler,
];
