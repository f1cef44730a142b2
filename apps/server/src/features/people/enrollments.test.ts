import { listClassStudents } from '@sis/contract/directory';
import { addGrades, createAssessment } from '@sis/contract/grades';
import {
  endEnrollment,
  enrollStudent,
  getPerson,
  listPeople,
  removePerson,
} from '@sis/contract/people';
import { saveFinalGrade } from '@sis/contract/report-cards';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { raceTransactions, waitForBlockedConnection } from '../../../test/races.ts';
import { runHandlerAs } from '../../../test/run-handler.ts';
import { createLessonClient, getLessonKey } from '../../../test/test-class-book.ts';
import { createAssessmentInput, createNewGrade } from '../../../test/test-grades.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../test/test-server.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { saveClassBookLessonHandler } from '../class-book/save-lesson.ts';
import { enrollStudentHandler } from './enrollments.ts';
import { lockEnrollments } from './guards.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
});

const moveEva = (startDate, schoolClass = school.classB) =>
  admin.call(enrollStudent, { userId: school.eva.id, classId: schoolClass.id, startDate });
const endEvaEnrollment = (lastDate) =>
  admin.call(endEnrollment, { userId: school.eva.id, lastDate });

async function isEvaListed(schoolClass, date) {
  const { students } = await admin.call(listClassStudents, { classId: schoolClass.id, date });
  return students.some(({ id }) => id === school.eva.id);
}

async function listEvaEnrollments() {
  return (await admin.call(getPerson, { userId: school.eva.id })).enrollments;
}

function listEvaMemberships() {
  return server.db
    .selectFrom('groupMember')
    .select('validTo')
    .where('studentId', '=', school.eva.id)
    .execute();
}

test('after a transfer each date lists the student in one class', async () => {
  await moveEva('2026-11-16');
  expect(await isEvaListed(school.classA, '2026-11-13')).toBe(true);
  expect(await isEvaListed(school.classB, '2026-11-13')).toBe(false);
  expect(await isEvaListed(school.classA, '2026-11-16')).toBe(false);
  expect(await isEvaListed(school.classB, '2026-11-16')).toBe(true);
});

test("a transfer ends membership of the old class's groups", async () => {
  await moveEva('2027-02-01');
  expect(await listEvaMemberships()).toEqual([{ validTo: '2027-01-31' }]);
});

test("a transfer starts after the student's last recorded lesson", async () => {
  await insertAttendance(server, school);
  await expect(moveEva('2027-01-12')).rejects.toThrow('"earliestDate":"2027-01-13"');
  await moveEva('2027-01-13');
});

test("a transfer cannot add the student to the new class's past recorded lessons", async () => {
  await insertAttendance(server, school, {
    student: school.otherStudent,
    course: 'otherMath',
    date: '2027-01-07',
  });
  await expect(moveEva('2027-01-07')).rejects.toThrow('"earliestDate":"2027-01-08"');
  await moveEva('2027-01-08');
});

test('a transfer cannot reach into a closed semester', async () => {
  await server.db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
  await expect(moveEva('2027-01-29')).rejects.toThrow('"earliestDate":"2027-02-01"');
  await moveEva('2027-02-01');
});

test("a transfer starts within the class's school year", async () => {
  await expect(moveEva('2027-09-01')).rejects.toThrow('date_outside_class_year');
});

test("a transfer keeps the student's class of the next school year", async () => {
  const nextYear = await school.insertRow('schoolYear', {
    name: '2027/28',
    startDate: '2027-09-01',
    endDate: '2028-08-31',
  });
  await moveEva(
    '2027-09-01',
    await school.insertRow('class', { schoolYearId: nextYear.id, name: '8.A' }),
  );
  await moveEva('2027-02-01');
  expect(await listEvaEnrollments()).toMatchObject([
    { className: '7.A', validTo: '2027-01-31' },
    { className: '7.B', validTo: '2027-08-31' },
    { className: '8.A', validTo: null },
  ]);
});

test('choosing the current class cancels a planned transfer and restores the groups', async () => {
  await moveEva('2027-02-01');
  await moveEva('2027-01-13', school.classA);
  expect(await listEvaEnrollments()).toMatchObject([
    { className: '7.A', validFrom: '2026-09-01', validTo: null },
  ]);
  expect(await listEvaMemberships()).toEqual([{ validTo: null }]);
});

test('a student who leaves is listed until their last day', async () => {
  await endEvaEnrollment('2027-01-29');
  expect(await isEvaListed(school.classA, '2027-01-29')).toBe(true);
  expect(await isEvaListed(school.classA, '2027-01-30')).toBe(false);
});

test("the last day cannot be before the student's last grade", async () => {
  await insertGrade(school, { date: '2027-01-08' });
  await expect(endEvaEnrollment('2027-01-07')).rejects.toThrow('"earliestDate":"2027-01-08"');
  await endEvaEnrollment('2027-01-08');
});

test('a student who has left is a former person, and so is a parent with no other child', async () => {
  await endEvaEnrollment('2027-01-08');
  const { people } = await admin.call(listPeople, { scope: 'former' });
  expect(people.map(({ givenName }) => givenName)).toEqual(['Eva', 'Lucie']);
});

test("a student's access can be ended only from their last day", async () => {
  await expect(admin.call(removePerson, { userId: school.eva.id })).rejects.toThrow(
    'student_still_enrolled',
  );
  await endEvaEnrollment('2027-01-12');
  await admin.call(removePerson, { userId: school.eva.id });
});

test('a transfer keeps a planned departure', async () => {
  await endEvaEnrollment('2027-03-31');
  await moveEva('2027-02-01');
  expect((await listEvaEnrollments()).at(-1)).toMatchObject({
    className: '7.B',
    validTo: '2027-03-31',
  });
});

test('a student who returns after leaving has no departure date', async () => {
  await endEvaEnrollment('2027-01-31');
  await moveEva('2027-02-01');
  expect((await listEvaEnrollments()).at(-1)).toMatchObject({ className: '7.B', validTo: null });
});

test('a lesson that is saved during a transfer of that day leaves the student out', async () => {
  const input = { userId: school.eva.id, classId: school.classB.id, startDate: TEST_TODAY };
  await raceTransactions(
    server,
    runHandlerAs(server, school.admin, enrollStudentHandler, input),
    () => createLessonClient(server, school, school.mathTeacher).save(),
  );
  const marks = await server.db
    .selectFrom('attendance')
    .select('studentId')
    .where('schoolId', '=', school.id)
    .execute();
  expect(new Set(marks.map(({ studentId }) => studentId))).toEqual(
    new Set([school.jan.id, school.petr.id]),
  );
});

test('a transfer during the save of a lesson of that day is refused', async () => {
  const input = {
    ...getLessonKey(school),
    marks: [],
    defaultPresentIds: [school.eva.id],
    defaultAbsentIds: [],
  };
  const transfer = raceTransactions(
    server,
    runHandlerAs(server, school.mathTeacher, saveClassBookLessonHandler, input),
    () => moveEva(TEST_TODAY),
  );
  await expect(transfer).rejects.toThrow('date_before_student_records');
});

function saveDuringEvaTransfer(route, input) {
  const transfer = { userId: school.eva.id, classId: school.classB.id, startDate: TEST_TODAY };
  const grades = [createNewGrade(school.eva, '2'), createNewGrade(school.jan, '1')];
  return raceTransactions(
    server,
    runHandlerAs(server, school.admin, enrollStudentHandler, transfer),
    () => server.actAs(school.mathTeacher).call(route, { ...input, grades }),
  );
}

test('an assessment that is created during a transfer of that day leaves the student out', async () => {
  const { conflicts } = await saveDuringEvaTransfer(
    createAssessment,
    createAssessmentInput(school),
  );
  expect(conflicts).toMatchObject([{ studentName: school.eva.displayName }]);
});

test('grades that are added during a transfer of that day leave the student out', async () => {
  const input = createAssessmentInput(school, { grades: [createNewGrade(school.petr, '3')] });
  await server.actAs(school.mathTeacher).call(createAssessment, input);
  const { conflicts } = await saveDuringEvaTransfer(addGrades, {
    assessmentId: input.assessmentId,
  });
  expect(conflicts).toMatchObject([{ studentName: school.eva.displayName }]);
});

test('a final grade that is saved during a transfer causes no deadlock', async () => {
  const transfer = { userId: school.eva.id, classId: school.classB.id, startDate: '2027-02-01' };
  const lockHandler = { handle: (_input, { db }) => lockEnrollments(db) };

  const { pendingResponse } = await runInTransaction(server.db, async (transaction) => {
    await runHandlerAs(server, school.admin, lockHandler, {})(transaction);
    const pendingResponse = server.actAs(school.mathTeacher).send(saveFinalGrade, {
      semesterId: school.firstSemester.id,
      courseId: school.courses.math.id,
      studentId: school.eva.id,
      result: '2',
      verbalText: '',
    });
    await waitForBlockedConnection(server);
    await runHandlerAs(server, school.admin, enrollStudentHandler, transfer)(transaction);
    return { pendingResponse };
  });

  expect((await pendingResponse).statusCode).toBe(200);
});
