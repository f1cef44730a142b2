import {
  addGrades,
  createAssessment,
  deleteAssessment,
  deleteGrades,
  editAssessment,
} from '@sis/contract/grades';
import { HEADERS } from '@sis/contract/route';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import {
  createAssessmentInput,
  createMark,
  createNewGrade,
  getMathSubject,
} from '../../../test/test-grades.ts';

const server = await createTestServer();
let school;
let assessment;
afterAll(() => server.close());
beforeEach(async () => {
  school = await createTestSchool(server);
  assessment = createAssessmentInput(school);
  await sendCommand(school.mathTeacher, createAssessment, assessment, 60);
});

async function sendCommand(user, route, input, ageMinutes) {
  const { conflicts } = await server
    .actAs(user)
    .call(
      route,
      { assessmentId: assessment.assessmentId, ...input },
      { [HEADERS.commandAge]: ageMinutes * 60_000 },
    );
  return conflicts;
}

function editGrade(user, { seenValue = '2', value, note = '', ageMinutes = 0 }) {
  const edit = {
    studentId: school.eva.id,
    seen: createMark(seenValue),
    edited: createMark(value, { note }),
  };
  return sendCommand(user, editAssessment, { details: null, grades: [edit] }, ageMinutes);
}

function sendDeletion(user, route, ageMinutes) {
  return sendCommand(
    user,
    route,
    { grades: [{ studentId: school.eva.id, seen: createMark('2') }] },
    ageMinutes,
  );
}

async function listValues() {
  return (await getMathSubject(server, school)).grades.map(({ value }) => value);
}

test('an edit of the value that its author saw is no conflict', async () => {
  expect(await editGrade(school.admin, { value: '1' })).toEqual([]);
  expect(await listValues()).toEqual(['1']);
});

test('an earlier edit that arrives later loses and names the other author', async () => {
  await editGrade(school.admin, { value: '3', ageMinutes: 5 });
  expect(await editGrade(school.mathTeacher, { value: '1', ageMinutes: 20 })).toEqual([
    {
      kind: 'grade',
      studentName: 'Eva Horáková',
      ownValue: '1',
      otherValue: '3',
      otherAuthorName: 'Milan Veselý',
      isOwnValueKept: false,
    },
  ]);
  expect(await listValues()).toEqual(['3']);
});

test('the history keeps the edit that lost', async () => {
  await editGrade(school.admin, { value: '3', ageMinutes: 5 });
  await editGrade(school.mathTeacher, { value: '1', ageMinutes: 20 });
  const history = await server.db
    .selectFrom('history')
    .selectAll()
    .where('studentId', '=', school.eva.id)
    .orderBy('id')
    .execute();
  expect(history.slice(1)).toMatchObject([
    { tableName: 'grade', actorId: school.admin.id, newRow: { value: '3' } },
    {
      tableName: 'grade',
      isSuperseded: true,
      actorId: school.mathTeacher.id,
      newRow: { value: '1' },
    },
  ]);
});

test('of two edits made at one instant the later arrival stands', async () => {
  await editGrade(school.admin, { value: '3' });
  expect(await editGrade(school.mathTeacher, { value: '1' })).toMatchObject([
    { otherValue: '3', isOwnValueKept: true },
  ]);
  expect(await listValues()).toEqual(['1']);
});

test("latency does not invert one author's consecutive edits", async () => {
  await editGrade(school.mathTeacher, { value: '3' });
  expect(
    await editGrade(school.mathTeacher, { seenValue: '3', value: '4', ageMinutes: 0.1 }),
  ).toEqual([]);
  expect(await listValues()).toEqual(['4']);
});

test("an old edit from another device does not undo its author's later one", async () => {
  await editGrade(school.mathTeacher, { value: '4', ageMinutes: 10 });
  await editGrade(school.mathTeacher, { seenValue: '4', value: '2', ageMinutes: 5 });
  await editGrade(school.mathTeacher, { value: '3', ageMinutes: 30 });
  expect(await listValues()).toEqual(['2']);
});

test("an edit of the note keeps a colleague's correction of the value", async () => {
  await editGrade(school.admin, { value: '3', ageMinutes: 5 });
  await editGrade(school.mathTeacher, { value: '2', note: 'Dopsáno' });
  expect((await getMathSubject(server, school)).grades).toMatchObject([
    { value: '3', note: 'Dopsáno' },
  ]);
});

test('an edit never revives a deleted grade', async () => {
  await sendDeletion(school.admin, deleteGrades, 10);
  expect(await editGrade(school.mathTeacher, { value: '1' })).toMatchObject([
    { otherValue: '—', otherAuthorName: 'Milan Veselý', isOwnValueKept: false },
  ]);
  expect(await listValues()).toEqual([]);
});

test('an edit in a deleted assessment is refused', async () => {
  expect(await sendDeletion(school.admin, deleteAssessment, 10)).toEqual([]);
  await expect(editGrade(school.mathTeacher, { value: '1' })).rejects.toThrow('not_found');
});

test.each([
  ['grade', deleteGrades],
  ['assessment', deleteAssessment],
])('an earlier deletion of the %s spares a later correction', async (_name, route) => {
  await editGrade(school.admin, { value: '3' });
  expect(await sendDeletion(school.mathTeacher, route, 20)).toMatchObject([
    { ownValue: '—', otherValue: '3', isOwnValueKept: false },
  ]);
  expect(await listValues()).toEqual(['3']);
});

test('two people who grade one student leave the later grade', async () => {
  await sendDeletion(school.admin, deleteGrades, 30);
  await sendCommand(school.admin, addGrades, { grades: [createNewGrade(school.eva, '4')] }, 20);
  const conflicts = await sendCommand(
    school.mathTeacher,
    addGrades,
    { grades: [createNewGrade(school.eva, '5')] },
    10,
  );
  expect(conflicts).toMatchObject([{ ownValue: '5', otherValue: '4', isOwnValueKept: true }]);
  expect(await listValues()).toEqual(['5']);
});

test('an earlier change of the weight loses to a later one', async () => {
  const createEdit = (weight) => ({
    details: { seen: assessment, edited: { ...assessment, weight } },
    grades: [],
  });
  await sendCommand(school.admin, editAssessment, createEdit(8), 5);
  expect(await sendCommand(school.mathTeacher, editAssessment, createEdit(3), 20)).toMatchObject([
    { kind: 'weight', ownValue: '3', otherValue: '8', isOwnValueKept: false },
  ]);
  expect((await getMathSubject(server, school)).grades).toMatchObject([{ weight: 8 }]);
});
