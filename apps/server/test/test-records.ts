import { getWeekday } from '@sis/rules/dates';
import { findSemesterOn } from '@sis/rules/semesters';
import { TEST_NOW, TEST_TODAY } from './test-server.ts';

const TEACHER_KEYS = {
  czech: 'classTeacher',
  math: 'mathTeacher',
  english: 'englishTeacher',
  otherMath: 'otherTeacher',
};

function getRecordColumns(school, course, date) {
  return {
    courseId: school.courses[course].id,
    semesterId: findSemesterOn([school.firstSemester, school.secondSemester], date).id,
    updatedBy: school[TEACHER_KEYS[course]].id,
    updatedAt: TEST_NOW,
  };
}

function getClassId(school, course) {
  return course === 'otherMath' ? school.classB.id : school.classA.id;
}

/** Inserts a grade with an assessment of its own. `course` is a key of `school.courses`. */
export async function insertGrade(
  school,
  { student = school.eva, course = 'math', date = TEST_TODAY, value = '1', weight = 1 } = {},
) {
  const columns = {
    ...getRecordColumns(school, course, date),
    subjectId: school.courses[course].subjectId,
  };
  const assessment = await school.insertRow('assessment', {
    ...columns,
    teacherId: columns.updatedBy,
    title: 'Opakování',
    type: 'test',
    weight,
    date,
  });
  return school.insertRow('grade', {
    ...columns,
    assessmentId: assessment.id,
    studentId: student.id,
    classId: getClassId(school, course),
    value,
  });
}

/** Inserts an attendance row, and its lesson if that is missing. */
export async function insertAttendance(
  { db },
  school,
  { student = school.eva, course = 'math', date = TEST_TODAY, status = 'absent' } = {},
) {
  const entry = school.entries[course][getWeekday(date)];
  const columns = {
    ...getRecordColumns(school, course, date),
    entryId: entry.id,
    periodId: entry.periodId,
    date,
  };
  await db
    .insertInto('lesson')
    .values({ schoolId: school.id, ...columns })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return school.insertRow('attendance', {
    ...columns,
    studentId: student.id,
    classId: getClassId(school, course),
    status,
  });
}
