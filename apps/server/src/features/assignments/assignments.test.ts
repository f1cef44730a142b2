import {
  ASSIGNMENT_PAGE_SIZE,
  deleteAssignment,
  getAssignment,
  getAssignmentColumn,
  listAssignments,
  listNextLessons,
  listStudentAssignments,
  markAssignmentRead,
  remindMissingStudents,
} from '@sis/contract/assignments';
import { createAssessment, deleteAssessment } from '@sis/contract/grades';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { AFTER_DUE_AT, createTestAssignment, TEST_DUE_AT } from '../../../test/test-assignments.ts';
import { createAssessmentInput, createMark, createNewGrade } from '../../../test/test-grades.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../test/test-server.ts';
import { findUserActor } from '../../system/actors.ts';
import { listStudentWork } from './student-work.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
});

const setAssignment = (options?) => createTestAssignment(server, school, options);
const getTitles = (assignments) => assignments.map(({ title }) => title);

async function listUnreadRecipientIds(kind) {
  const rows = await server.db
    .selectFrom('notification')
    .select('userId')
    .where('schoolId', '=', school.id)
    .where('kind', '=', kind)
    .where('readAt', 'is', null)
    .orderBy('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

function getSortedIds(...users) {
  return users.map(({ id }) => String(id)).sort();
}

describe('setting an assignment', () => {
  test.each([
    ['winter', '2027-01-14', TEST_DUE_AT],
    ['summer', '2027-03-29', '2027-03-29T06:55:00.000Z'],
  ])("the due time is in the school's zone in %s", async (_season, dueDate, expected) => {
    const assignment = await setAssignment({ dueDate });
    expect((await assignment.callRoute(getAssignment)).dueAt).toBe(expected);
  });

  test.each([
    [{ dueDate: TEST_TODAY, dueTime: '09:00' }, 'due_in_past'],
    [{ dueDate: '2028-01-14' }, 'due_outside_school_year'],
    [{ title: '  ' }, 'invalid_input'],
  ])('%o is refused with %s', async (details, code) => {
    await expect(setAssignment(details)).rejects.toThrow(code);
  });

  test('an edit keeps the date on which it was set', async () => {
    const assignment = await setAssignment();
    server.setTime(AFTER_DUE_AT);
    await assignment.editDetails({ title: 'Krácení' });
    expect(await assignment.callRoute(getAssignment)).toMatchObject({
      title: 'Krácení',
      assignedDate: TEST_TODAY,
    });
  });

  test.each([remindMissingStudents, getAssignmentColumn, deleteAssignment])(
    "$method $path is for the course's teacher, not the class teacher",
    async (route) => {
      const assignment = await setAssignment();
      await expect(assignment.callRoute(route, school.classTeacher)).rejects.toThrow('forbidden');
      await expect(assignment.callRoute(route, school.mathTeacher)).resolves.toBeDefined();
    },
  );

  test('the next lessons skip today, cancelled lessons and the weekend', async () => {
    await school.insertRow('timetableChange', {
      entryId: school.entries.math[3].id,
      date: '2027-01-13',
      kind: 'cancelled',
    });
    const { lessons } = await server
      .actAs(school.mathTeacher)
      .call(listNextLessons, { courseId: school.courses.math.id });
    expect(lessons).toEqual(
      ['2027-01-14', '2027-01-15', '2027-01-18'].map((date) => ({ date, time: '08:55' })),
    );
  });
});

describe('notifications', () => {
  const setGroupAssignment = () =>
    setAssignment({ teacher: school.englishTeacher, courseId: school.courses.english.id });

  test('a new assignment notifies the families on its roster', async () => {
    await setGroupAssignment();
    expect(await listUnreadRecipientIds('assignment')).toEqual(
      getSortedIds(school.eva, school.parent),
    );
  });

  test('a changed due time notifies the families on the roster', async () => {
    await (await setGroupAssignment()).editDetails({ dueTime: '07:00' });
    expect(await listUnreadRecipientIds('assignmentRescheduled')).toEqual(
      getSortedIds(school.eva, school.parent),
    );
  });

  test('an edit that keeps the due time notifies nobody', async () => {
    await (await setGroupAssignment()).editDetails({ title: 'Slovíčka' });
    expect(await listUnreadRecipientIds('assignmentRescheduled')).toEqual([]);
  });

  test("opening an assignment marks only the reader's notification as read", async () => {
    const assignment = await setGroupAssignment();
    await assignment.callRoute(markAssignmentRead, school.eva);
    expect(await listUnreadRecipientIds('assignment')).toEqual([school.parent.id]);
  });

  test('deleting an assignment deletes its notifications', async () => {
    const assignment = await setGroupAssignment();
    await assignment.callRoute(deleteAssignment);
    expect(await listUnreadRecipientIds('assignment')).toEqual([]);
  });

  test('the families with missing work are reminded once a day', async () => {
    const assignment = await setAssignment();
    await assignment.submitFile(school.eva);
    await assignment.callRoute(remindMissingStudents);
    await assignment.callRoute(remindMissingStudents);
    expect(await listUnreadRecipientIds('assignmentReminder')).toEqual(
      getSortedIds(school.jan, school.otherParent, school.petr),
    );
  });
});

describe('grading', () => {
  const listColumns = () =>
    server.db.selectFrom('assessment').select('id').where('schoolId', '=', school.id).execute();

  async function saveFirstGrade(assessmentId, courseId = school.courses.math.id) {
    const grade = createNewGrade(school.eva, '2');
    const input = createAssessmentInput(school, { assessmentId, courseId, grades: [grade] });
    await server.actAs(school.admin).call(createAssessment, input);
    return grade;
  }

  async function getLinkedColumnId({ key }) {
    const { assessmentId } = await server.db
      .selectFrom('assignment')
      .select('assessmentId')
      .where('id', '=', key.assignmentId)
      .executeTakeFirstOrThrow();
    return assessmentId;
  }

  test('opening the grade form creates no column', async () => {
    await (await setAssignment()).callRoute(getAssignmentColumn);
    expect(await listColumns()).toEqual([]);
  });

  test('the first saved grade links the column to the assignment', async () => {
    const assignment = await setAssignment();
    const { assessmentId } = await assignment.callRoute(getAssignmentColumn);
    await saveFirstGrade(assessmentId);
    expect(await getLinkedColumnId(assignment)).toBe(assessmentId);
  });

  test('a column of another course is not linked', async () => {
    const assignment = await setAssignment();
    const { assessmentId } = await assignment.callRoute(getAssignmentColumn);
    await saveFirstGrade(assessmentId, school.courses.czech.id);
    expect(await getLinkedColumnId(assignment)).toBeNull();
  });

  test('two people who start grading at once get the same column', async () => {
    const assignment = await setAssignment();
    const [first, second] = await Promise.all([
      assignment.callRoute(getAssignmentColumn),
      assignment.callRoute(getAssignmentColumn, school.admin),
    ]);
    expect(second.assessmentId).toBe(first.assessmentId);
  });

  test('grading starts a new column after the first is deleted', async () => {
    const assignment = await setAssignment();
    const { assessmentId } = await assignment.callRoute(getAssignmentColumn);
    const grades = [{ ...(await saveFirstGrade(assessmentId)), seen: createMark('2') }];
    await server.actAs(school.admin).call(deleteAssessment, { assessmentId, grades });
    expect(await getLinkedColumnId(assignment)).toBeNull();

    const newColumn = await assignment.callRoute(getAssignmentColumn);
    await saveFirstGrade(newColumn.assessmentId);
    expect(await getLinkedColumnId(assignment)).toBe(newColumn.assessmentId);
  });

  test('work due in a closed semester is graded in the open one', async () => {
    const assignment = await setAssignment();
    server.setTime('2027-02-03T08:00:00Z');
    await server.db
      .updateTable('semester')
      .set({ state: 'closed' })
      .where('id', '=', school.firstSemester.id)
      .execute();
    expect(await assignment.callRoute(getAssignmentColumn)).toMatchObject({
      semesterId: school.secondSemester.id,
      date: '2027-02-01',
    });
  });
});

describe('lists', () => {
  const listEvaWork = (user, input) =>
    server.actAs(user).call(listStudentAssignments, { studentId: school.eva.id, ...input });
  const listStaffAssignments = (user, input) =>
    server.actAs(user).call(listAssignments, { filter: 'upcoming', scope: 'own', ...input });

  test.each(['due', 'overdue', 'done'])("a parent sees the child's %s work", async (filter) => {
    await setAssignment({ title: 'due', dueDate: '2027-01-20' });
    await setAssignment({ title: 'overdue' });
    await (await setAssignment({ title: 'done' })).submitFile(school.eva);
    server.setTime(AFTER_DUE_AT);
    expect(await listEvaWork(school.parent, { filter })).toMatchObject({
      assignments: [{ title: filter }],
      counts: { due: 1, overdue: 1 },
    });
  });

  test("a student's list is hidden from another family", async () => {
    await expect(listEvaWork(school.otherParent, { filter: 'due' })).rejects.toThrow('not_found');
    await expect(listEvaWork(school.eva, { filter: 'due' })).resolves.toBeDefined();
  });

  test('missing work is no longer overdue in the next school year', async () => {
    await setAssignment();
    server.setTime('2027-09-02T08:00:00Z');
    expect((await listEvaWork(school.eva, { filter: 'overdue' })).assignments).toEqual([]);
  });

  test("the teacher's list counts the roster and its submissions", async () => {
    await (await setAssignment()).submitFile(school.eva);
    expect((await listStaffAssignments(school.mathTeacher)).assignments).toMatchObject([
      { studentCount: 3, submissionCount: 1 },
    ]);
  });

  test("a class teacher can list the class's assignments from other courses", async () => {
    await setAssignment({ title: '7.A' });
    await setAssignment({
      title: '7.B',
      teacher: school.otherTeacher,
      courseId: school.courses.otherMath.id,
    });
    const { assignments } = await listStaffAssignments(school.classTeacher, { scope: 'all' });
    expect(getTitles(assignments)).toEqual(['7.A']);
  });

  test.each([
    ['ascending', TEST_NOW, (cursor) => listEvaWork(school.eva, { filter: 'due', ...cursor })],
    [
      'descending',
      AFTER_DUE_AT,
      (cursor) => listStaffAssignments(school.mathTeacher, { filter: 'past', ...cursor }),
    ],
  ])(
    '%s pages hold each assignment once when due times are equal',
    async (_order, now, loadPage) => {
      for (let index = 0; index < ASSIGNMENT_PAGE_SIZE + 2; index++) {
        await school.insertRow('assignment', {
          courseId: school.courses.math.id,
          teacherId: school.mathTeacher.id,
          title: `Úkol ${index}`,
          assignedDate: TEST_TODAY,
          dueDate: '2027-01-14',
          dueAt: TEST_DUE_AT,
          requiresFile: false,
        });
      }
      server.setTime(now);
      const firstPage = await loadPage({});
      const secondPage = await loadPage(firstPage.nextCursor);
      expect(secondPage).toMatchObject({ assignments: { length: 2 }, nextCursor: null });
      expect(new Set(getTitles([...firstPage.assignments, ...secondPage.assignments])).size).toBe(
        ASSIGNMENT_PAGE_SIZE + 2,
      );
    },
  );

  test.each([
    ['dueDate', ['set earlier']],
    ['assignedDate', ['due later']],
  ])('listStudentWork selects a range of %s', async (dateColumn, expected) => {
    await setAssignment({ title: 'set earlier' });
    server.setTime(AFTER_DUE_AT);
    await setAssignment({ title: 'due later', dueDate: '2027-01-15', dueTime: '00:30' });
    const now = server.services.clock();
    const context = {
      now,
      db: await server.getScopedDatabase(school.parent),
      actor: await findUserActor(server.db, school.parent.id, now),
    };
    const range = { fromDate: '2027-01-13', toDate: '2027-01-14', dateColumn };
    expect(getTitles(await listStudentWork(context, school.eva.id, range))).toEqual(expected);
  });
});
