import {
  createRoom,
  createSubjects,
  deleteRoom,
  deleteSubject,
  updateRoom,
  updateSubject,
} from '@sis/contract/school-courses';
import { insertRows } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { defineSetupHandler } from './setup-handler.ts';
import { assertNameAvailable } from './unique-names.ts';

function listNames(
  db: Database,
  table: 'subject' | 'room',
): Promise<{ id: string; name: string }[]> {
  return db.selectFrom(table).select(['id', 'name']).execute();
}

const createSubjectsHandler = defineSetupHandler(
  createSubjects,
  async ({ subjects }, { db, actor }) => {
    const storedSubjects = await listNames(db, 'subject');
    for (const [index, subject] of subjects.entries()) {
      assertNameAvailable(subject, [...storedSubjects, ...subjects.slice(0, index)]);
    }
    const rows = subjects.map((subject) => ({ ...subject, schoolId: actor.schoolId }));
    await insertRows(db, 'subject', rows).execute();
    return {};
  },
);

const updateSubjectHandler = defineSetupHandler(
  updateSubject,
  async ({ id, ...subject }, { db }) => {
    assertNameAvailable({ id, ...subject }, await listNames(db, 'subject'));
    return db
      .updateTable('subject')
      .set(subject)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow();
  },
);

const deleteSubjectHandler = defineSetupHandler(deleteSubject, ({ id }, { db }) =>
  db.deleteFrom('subject').where('id', '=', id).returning('id').executeTakeFirstOrThrow(),
);

const createRoomHandler = defineSetupHandler(createRoom, async (room, { db, actor }) => {
  assertNameAvailable(room, await listNames(db, 'room'));
  return db
    .insertInto('room')
    .values({ ...room, schoolId: actor.schoolId })
    .returning('id')
    .executeTakeFirstOrThrow();
});

const updateRoomHandler = defineSetupHandler(updateRoom, async ({ id, ...room }, { db }) => {
  assertNameAvailable({ id, ...room }, await listNames(db, 'room'));
  return db
    .updateTable('room')
    .set(room)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
});

const deleteRoomHandler = defineSetupHandler(deleteRoom, ({ id }, { db }) =>
  db.deleteFrom('room').where('id', '=', id).returning('id').executeTakeFirstOrThrow(),
);

/** Subjects and rooms, which belong to no school year. Foreign keys refuse to delete one in use. */
export const catalogHandlers = [
  createSubjectsHandler,
  updateSubjectHandler,
  deleteSubjectHandler,
  createRoomHandler,
  updateRoomHandler,
  deleteRoomHandler,
];
