import { getAssignment, submitWork, untickWork } from '@sis/contract/assignments';
import { uploadFile } from '@sis/contract/files';
import { HEADERS } from '@sis/contract/route';
import { addDays } from '@sis/rules/dates';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ensureTestAccount } from '../../../test/test-accounts.ts';
import { AFTER_DUE_AT, createTestAssignment, TEST_DUE_AT } from '../../../test/test-assignments.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';

const EVA = 'Horáková Eva';
const JAN = 'Chalupa Jan';
const PETR = 'Čermák Petr';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
});

describe('handing in a file', () => {
  test.each([
    [TEST_DUE_AT, { [EVA]: 'submitted', [JAN]: 'due', [PETR]: 'due' }],
    [AFTER_DUE_AT, { [EVA]: 'late', [JAN]: 'overdue', [PETR]: 'overdue' }],
  ])('at %s the roster is %o', async (now, expected) => {
    const assignment = await createTestAssignment(server, school);
    server.setTime(now);
    await assignment.submitFile(school.eva);
    expect(await assignment.getStatuses()).toEqual(expected);
  });

  test('the command age that a device reports does not backdate a submission', async () => {
    const assignment = await createTestAssignment(server, school);
    server.setTime(AFTER_DUE_AT);
    const student = server.actAs(school.eva);
    const file = await student.upload(uploadFile, { name: 'úkol.txt' }, Buffer.from('42'));
    await student.call(
      submitWork,
      { ...assignment.key, fileId: file.id },
      { [HEADERS.commandAge]: '3600000' },
    );
    expect(await assignment.getStatuses(school.eva)).toEqual({ [EVA]: 'late' });
  });

  test('extending the due date clears the late flag', async () => {
    const assignment = await createTestAssignment(server, school);
    server.setTime(AFTER_DUE_AT);
    await assignment.submitFile(school.eva);
    await assignment.editDetails({ dueDate: '2027-01-15' });
    expect(await assignment.getStatuses(school.parent)).toEqual({ [EVA]: 'submitted' });
  });

  test('a resubmission replaces the file and the time', async () => {
    const assignment = await createTestAssignment(server, school);
    await assignment.submitFile(school.eva, 'první.txt');
    server.setTime(AFTER_DUE_AT);
    const file = await assignment.submitFile(school.eva, 'oprava.txt');
    const { students } = await assignment.callRoute(getAssignment, school.eva);
    expect(students).toMatchObject([{ file, submittedAt: AFTER_DUE_AT, status: 'late' }]);
  });

  test('a tick is refused where a file is required', async () => {
    const assignment = await createTestAssignment(server, school);
    await expect(assignment.callRoute(submitWork, school.eva, { fileId: null })).rejects.toThrow(
      'submission_file_required',
    );
  });
});

describe('work without a file', () => {
  let assignment;
  beforeEach(async () => {
    assignment = await createTestAssignment(server, school, { requiresFile: false });
  });
  const tickWork = () => assignment.callRoute(submitWork, school.eva, { fileId: null });

  test('a tick after the due time is not late', async () => {
    server.setTime(AFTER_DUE_AT);
    await tickWork();
    expect(await assignment.getStatuses(school.eva)).toEqual({ [EVA]: 'submitted' });
  });

  test('a tick can be undone', async () => {
    await tickWork();
    await assignment.callRoute(untickWork, school.eva);
    expect(await assignment.getStatuses(school.eva)).toEqual({ [EVA]: 'due' });
  });

  test('a file is refused', async () => {
    await expect(assignment.submitFile(school.eva)).rejects.toThrow('submission_file_not_accepted');
  });

  test('a tick stops counting once a file is required', async () => {
    await tickWork();
    await assignment.editDetails({ requiresFile: true });
    expect(await assignment.getStatuses(school.eva)).toEqual({ [EVA]: 'due' });
  });

  test('ticking and unticking keep a file that was submitted earlier', async () => {
    await assignment.editDetails({ requiresFile: true });
    const file = await assignment.submitFile(school.eva);
    await assignment.editDetails({ requiresFile: false });
    await tickWork();
    await assignment.callRoute(untickWork, school.eva);
    expect((await assignment.callRoute(getAssignment, school.eva)).students).toMatchObject([
      { file },
    ]);
  });
});

describe('a parent of a child without an account', () => {
  async function submitFileFor(assignment, parent, child) {
    const file = await server
      .actAs(parent)
      .upload(uploadFile, { name: 'foto.txt' }, Buffer.from('1'));
    await assignment.callRoute(submitWork, parent, { studentId: child.id, fileId: file.id });
    return file;
  }

  test('hands in a file that the teacher can read', async () => {
    const assignment = await createTestAssignment(server, school);
    const file = await submitFileFor(assignment, school.parent, school.eva);
    const { students } = await assignment.callRoute(getAssignment);
    expect(students).toContainEqual(
      expect.objectContaining({ name: EVA, status: 'submitted', file }),
    );
  });

  test('ticks and unticks work', async () => {
    const assignment = await createTestAssignment(server, school, { requiresFile: false });
    const input = { studentId: school.eva.id };
    await assignment.callRoute(submitWork, school.parent, { ...input, fileId: null });
    expect(await assignment.getStatuses(school.parent)).toEqual({ [EVA]: 'submitted' });
    await assignment.callRoute(untickWork, school.parent, input);
    expect(await assignment.getStatuses(school.parent)).toEqual({ [EVA]: 'due' });
  });

  test("cannot hand in for another parent's child", async () => {
    const assignment = await createTestAssignment(server, school);
    await expect(submitFileFor(assignment, school.parent, school.jan)).rejects.toThrow('forbidden');
    await expect(submitFileFor(assignment, school.otherParent, school.jan)).resolves.toBeDefined();
  });

  test("cannot hand in one child's assignment for their sibling", async () => {
    const assignment = await createTestAssignment(server, school);
    await expect(
      submitFileFor(assignment, school.otherParent, school.otherStudent),
    ).rejects.toThrow('forbidden');
    await expect(submitFileFor(assignment, school.otherParent, school.jan)).resolves.toBeDefined();
  });

  test('stops handing in once the child has an account', async () => {
    const assignment = await createTestAssignment(server, school);
    await submitFileFor(assignment, school.parent, school.eva);
    await ensureTestAccount(server.services, school.eva);
    await expect(submitFileFor(assignment, school.parent, school.eva)).rejects.toThrow('forbidden');
  });

  test('has their file replaced by the child who later signs in', async () => {
    const assignment = await createTestAssignment(server, school);
    await submitFileFor(assignment, school.parent, school.eva);
    const file = await assignment.submitFile(school.eva);
    const { students } = await assignment.callRoute(getAssignment, school.parent);
    expect(students).toMatchObject([{ file }]);
  });
});

describe('the roster', () => {
  async function transferStudent(student, newClass, validFrom) {
    await server.db
      .updateTable('enrollment')
      .set({ validTo: addDays(validFrom, -1) })
      .where('studentId', '=', student.id)
      .execute();
    await school.insertRow('enrollment', {
      studentId: student.id,
      classId: newClass.id,
      validFrom,
    });
  }

  test("a group's assignment is hidden from a classmate outside the group", async () => {
    const assignment = await createTestAssignment(server, school, {
      teacher: school.englishTeacher,
      courseId: school.courses.english.id,
    });
    await expect(assignment.submitFile(school.jan)).rejects.toThrow('not_found');
    await assignment.submitFile(school.eva);
    expect(await assignment.getStatuses()).toEqual({ [EVA]: 'submitted' });
  });

  test.each([
    ['on the due date change it', '2027-01-14', [PETR, EVA, 'Chalupová Sofie']],
    ['after the due date leave it', '2027-01-15', [PETR, EVA, JAN]],
  ])('transfers %s', async (_name, date, expected) => {
    const assignment = await createTestAssignment(server, school);
    await transferStudent(school.jan, school.classB, date);
    await transferStudent(school.otherStudent, school.classA, date);
    server.setTime('2027-01-20T08:00:00Z');
    expect(Object.keys(await assignment.getStatuses())).toEqual(expected);
  });

  test('a student who submitted and then left stays on it', async () => {
    const assignment = await createTestAssignment(server, school);
    await assignment.submitFile(school.jan);
    await transferStudent(school.jan, school.classB, '2027-01-13');
    expect(await assignment.getStatuses()).toMatchObject({ [JAN]: 'submitted' });
  });
});
