import { replaceEntry } from '@sis/contract/timetable';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { raceTransactions } from '../../../test/races.ts';
import { createLessonClient, getLessonKey } from '../../../test/test-class-book.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { lockEntry } from '../timetable/entries.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school, key, teacher;
beforeEach(async () => {
  school = await createTestSchool(server);
  key = getLessonKey(school);
  teacher = createLessonClient(server, school, school.mathTeacher);
});

test('a save waits for a cancellation in progress and is then refused', async () => {
  async function cancelLesson(db) {
    await lockEntry(db, key.entryId);
    await db
      .insertInto('timetableChange')
      .values({ ...key, schoolId: school.id, kind: 'cancelled' })
      .execute();
  }
  await expect(raceTransactions(server, cancelLesson, teacher.save)).rejects.toThrow(
    'lesson_is_cancelled',
  );
});

test('a save waits for the removal of its entry and is then refused', async () => {
  async function endEntry(db) {
    await db
      .updateTable('timetableEntry')
      .set({ validTo: '2027-01-11' })
      .where('id', '=', key.entryId)
      .execute();
  }
  await expect(raceTransactions(server, endEntry, teacher.save)).rejects.toThrow('not_found');
});

test('a save made before a permanent change of the room is stored under the new entry', async () => {
  const { entryId } = await server.actAs(school.admin).call(replaceEntry, {
    ...key,
    weekday: 2,
    weekPattern: 'every',
    cycleMask: null,
    cycleStartDate: null,
    periodId: school.periods[2].id,
    teacherIds: [school.mathTeacher.id],
    roomIds: [],
  });
  await teacher.save({ topic: 'Zlomky' });
  const successor = createLessonClient(server, school, school.mathTeacher, { ...key, entryId });
  expect((await successor.open()).topic).toBe('Zlomky');
});
