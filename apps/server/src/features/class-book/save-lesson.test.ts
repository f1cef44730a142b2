import { randomUUID } from 'node:crypto';
import { HEADERS } from '@sis/contract/route';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  cancelLesson,
  createLessonClient,
  createMark,
  getLessonKey,
} from '../../../test/test-class-book.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

const MADE_AN_HOUR_AGO = { [HEADERS.commandAge]: 3_600_000 };

let school, eva, teacher, admin;
beforeEach(async () => {
  school = await createTestSchool(server);
  eva = school.eva;
  teacher = createClient(school.mathTeacher);
  admin = createClient(school.admin);
});

function createClient(user, key?) {
  return createLessonClient(server, school, user, key);
}

async function getStatus(student) {
  return (await teacher.getStudent(student)).mark?.status;
}

function listHistory(student) {
  return server.db
    .selectFrom('history')
    .selectAll()
    .where('studentId', '=', student.id)
    .orderBy('id')
    .execute();
}

function closeSemester() {
  return server.db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
}

test('a save stores marks, defaults and the topic', async () => {
  await teacher.save({
    topic: ' Zlomky ',
    marks: [{ ...createMark(eva, 'late'), lateMinutes: 5 }],
    defaultAbsentIds: [school.jan.id],
  });
  expect(await teacher.open()).toMatchObject({
    isRecorded: true,
    topic: 'Zlomky',
    students: [
      { familyName: 'Čermák', mark: { status: 'present' } },
      { familyName: 'Horáková', mark: { status: 'late', lateMinutes: 5 } },
      { familyName: 'Chalupa', mark: { status: 'absent' } },
    ],
  });
});

test('a mark of a student outside the roster is reported, and the other marks are stored', async () => {
  const marks = [createMark(school.otherStudent, 'late'), createMark(eva, 'absent')];
  const { conflicts } = await teacher.save({ marks });
  expect(conflicts).toMatchObject([
    { studentName: expect.stringContaining('Sofie'), ownValue: 'late', isOffRoster: true },
  ]);
  expect([await getStatus(eva), await teacher.getStudent(school.otherStudent)]).toEqual([
    'absent',
    undefined,
  ]);
});

describe('concurrent edits', () => {
  test("defaults do not revert a colleague's mark", async () => {
    await admin.save({ marks: [createMark(eva, 'absent')] });
    await teacher.save();
    expect(await getStatus(eva)).toBe('absent');
  });

  test("a mark made offline replaces a colleague's later default", async () => {
    await admin.save();
    await teacher.save({ marks: [createMark(eva, 'absent')] }, MADE_AN_HOUR_AGO);
    expect(await getStatus(eva)).toBe('absent');
  });

  test('correcting a mark that the author saw is no conflict', async () => {
    await admin.save({ marks: [createMark(eva, 'absent')] });
    const { conflicts } = await teacher.save({ marks: [createMark(eva, 'late', 'absent')] });
    expect(conflicts).toEqual([]);
    expect(await getStatus(eva)).toBe('late');
  });

  test('a later mark replaces an unseen one and reports the conflict', async () => {
    await admin.save({ marks: [createMark(eva, 'late')] });
    const { conflicts } = await teacher.save({ marks: [createMark(eva, 'absent')] });
    expect(conflicts).toEqual([
      {
        kind: 'attendance',
        studentName: 'Eva Horáková',
        ownValue: 'absent',
        otherValue: 'late',
        otherAuthorName: 'Milan Veselý',
        isOwnValueKept: true,
      },
    ]);
    expect(await getStatus(eva)).toBe('absent');
  });

  test('an earlier mark that arrives last loses', async () => {
    await admin.save({ marks: [createMark(eva, 'late')] });
    const { conflicts } = await teacher.save(
      { marks: [createMark(eva, 'absent')] },
      MADE_AN_HOUR_AGO,
    );
    expect(conflicts).toMatchObject([{ ownValue: 'absent', isOwnValueKept: false }]);
    expect(await getStatus(eva)).toBe('late');
  });

  test('the history keeps a mark that lost', async () => {
    await admin.save({ marks: [createMark(eva, 'late')] });
    await teacher.save({ marks: [createMark(eva, 'absent')] }, MADE_AN_HOUR_AGO);
    expect(await listHistory(eva)).toMatchObject([
      { actorId: school.admin.id, newRow: { status: 'late' } },
      { actorId: school.mathTeacher.id, isSuperseded: true, newRow: { status: 'absent' } },
    ]);
  });

  test('a quick correction stands although a slow request dated the first mark after it', async () => {
    await teacher.save({ marks: [createMark(eva, 'absent')] });
    await teacher.save(
      { marks: [createMark(eva, 'late', 'absent')] },
      { [HEADERS.commandAge]: 3000 },
    );
    expect(await getStatus(eva)).toBe('late');
  });

  test('a stale save does not revert the topic or the number', async () => {
    await admin.save({ topic: 'Procenta', number: 71 });
    await teacher.save({ topic: 'Zlomky', number: 70 }, MADE_AN_HOUR_AGO);
    expect(await teacher.open()).toMatchObject({ topic: 'Procenta', number: 71 });
  });

  test('a topic that loses is reported to its author', async () => {
    await admin.save({ topic: 'Procenta' });
    const { conflicts } = await teacher.save({ topic: 'Zlomky' }, MADE_AN_HOUR_AGO);
    expect(conflicts).toMatchObject([
      {
        kind: 'topic',
        ownValue: 'Zlomky',
        otherValue: 'Procenta',
        otherAuthorName: 'Milan Veselý',
        isOwnValueKept: false,
      },
    ]);
  });

  test('a topic that replaces an unseen one is reported to its author', async () => {
    await admin.save({ topic: 'Procenta' });
    const { conflicts } = await teacher.save({ topic: 'Zlomky', seenTopic: '' });
    expect(conflicts).toMatchObject([{ kind: 'topic', isOwnValueKept: true }]);
  });

  test('correcting a topic that the author saw is no conflict', async () => {
    await admin.save({ topic: 'Procenta' });
    expect(await teacher.save({ topic: 'Zlomky', seenTopic: 'Procenta' })).toEqual({
      conflicts: [],
    });
  });

  test('the history keeps a topic that was replaced', async () => {
    await admin.save({ topic: 'Procenta' });
    await teacher.save({ topic: 'Zlomky' });
    const history = await server.db
      .selectFrom('history')
      .selectAll()
      .where('schoolId', '=', school.id)
      .execute();
    expect(history).toMatchObject([{ oldRow: { topic: 'Procenta' }, newRow: { topic: 'Zlomky' } }]);
  });

  test('a topic written offline fills a record that a colleague left without one', async () => {
    await admin.save();
    await teacher.save({ topic: 'Zlomky' }, MADE_AN_HOUR_AGO);
    expect((await teacher.open()).topic).toBe('Zlomky');
  });

  test('two simultaneous first saves keep the marks of both', async () => {
    await Promise.all([
      admin.save({ marks: [createMark(eva, 'late')] }),
      teacher.save({ marks: [createMark(school.jan, 'absent')] }),
    ]);
    expect([await getStatus(eva), await getStatus(school.jan)]).toEqual(['late', 'absent']);
  });
});

describe('replays', () => {
  const headers = { [HEADERS.commandId]: randomUUID() };
  const sendAbsence = () => teacher.save({ marks: [createMark(eva, 'absent')] }, headers);

  test('a command sent twice at once takes effect once', async () => {
    await Promise.all([sendAbsence(), sendAbsence()]);
    expect(await listHistory(eva)).toHaveLength(1);
  });

  test("a retry does not undo a colleague's correction", async () => {
    await sendAbsence();
    await admin.save({ marks: [createMark(eva, 'late', 'absent')] });
    await sendAbsence();
    expect(await getStatus(eva)).toBe('late');
  });

  test('a retry succeeds after the semester has closed', async () => {
    await sendAbsence();
    await closeSemester();
    expect(await sendAbsence()).toEqual({ conflicts: [] });
  });
});

describe('refusals', () => {
  test('a closed semester takes no correction', async () => {
    await teacher.save();
    await closeSemester();
    await expect(teacher.save({ marks: [createMark(eva, 'absent', 'present')] })).rejects.toThrow(
      'semester_closed',
    );
  });

  test('a cancelled lesson takes no record', async () => {
    await cancelLesson(school, getLessonKey(school));
    await expect(teacher.save()).rejects.toThrow('lesson_is_cancelled');
  });

  test("tomorrow's lesson takes no record", async () => {
    const key = getLessonKey(school, 'math', '2027-01-13');
    await expect(createClient(school.mathTeacher, key).save()).rejects.toThrow('lesson_in_future');
  });

  test('an entry has no lesson on another weekday', async () => {
    const key = { ...getLessonKey(school), date: '2027-01-11' };
    await expect(createClient(school.mathTeacher, key).save()).rejects.toThrow('not_found');
  });

  test('two marks for one student are invalid', async () => {
    const marks = [createMark(eva, 'absent'), createMark(eva, 'late')];
    await expect(teacher.save({ marks })).rejects.toThrow('invalid_input');
  });
});

describe('access', () => {
  test('only staff of the lesson save it', async () => {
    const otherSchool = await createTestSchool(server);
    await expect(createClient(school.parent).save()).rejects.toThrow('forbidden');
    await expect(createClient(school.otherTeacher).save()).rejects.toThrow('not_found');
    await expect(createClient(otherSchool.admin).save()).rejects.toThrow('not_found');
    expect(await teacher.save()).toEqual({ conflicts: [] });
  });

  test('a substitute keeps that lesson and no other', async () => {
    const substitute = school.otherTeacher;
    await school.insertRow('timetableChange', {
      ...getLessonKey(school),
      kind: 'substitute',
      substituteTeacherId: substitute.id,
    });
    await createClient(substitute).save({ marks: [createMark(eva, 'absent')] });
    expect(await getStatus(eva)).toBe('absent');

    const previousWeek = createClient(substitute, getLessonKey(school, 'math', '2027-01-05'));
    await expect(previousWeek.open()).rejects.toThrow('not_found');
    await expect(previousWeek.save()).rejects.toThrow('not_found');
  });

  test("a class teacher corrects a mark in a colleague's lesson", async () => {
    await teacher.save();
    await createClient(school.classTeacher).save({ marks: [createMark(eva, 'absent', 'present')] });
    expect(await getStatus(eva)).toBe('absent');
  });

  test("a class teacher neither records a colleague's lesson nor changes its topic", async () => {
    const classTeacher = createClient(school.classTeacher);
    await expect(classTeacher.save()).rejects.toThrow('forbidden');
    await teacher.save({ topic: 'Zlomky' });
    await expect(classTeacher.save({ topic: 'Procenta' })).rejects.toThrow('forbidden');
  });
});
