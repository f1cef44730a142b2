import { randomUUID } from 'node:crypto';
import { TEST_NOW, TEST_TODAY } from '../../test-server.ts';
import { FAMILY, STAFF } from '../relationships.ts';

const GRADERS = ['admin', 'courseTeacher'];
const CLASS_BOOK_KEEPERS = [...GRADERS, 'substitute'];
const RECORD_READERS = ['classTeacher', ...FAMILY];

function buildCommonColumns({ school, user }) {
  return {
    updatedAt: TEST_NOW,
    updatedBy: user.schoolId === school.id ? user.id : school.admin.id,
    courseId: school.courses.math.id,
    semesterId: school.firstSemester.id,
  };
}

function buildLesson(context) {
  const entry = context.school.entries.math[2];
  return {
    ...buildCommonColumns(context),
    entryId: entry.id,
    periodId: entry.periodId,
    date: TEST_TODAY,
  };
}

async function buildAttendance(context) {
  const { school, insertRow } = context;
  await insertRow('lesson', buildLesson(context));
  return {
    ...buildLesson(context),
    studentId: school.eva.id,
    classId: school.classA.id,
    status: 'absent',
  };
}

function buildAssessment(context) {
  const columns = buildCommonColumns(context);
  return {
    ...columns,
    subjectId: context.school.subjects.math.id,
    teacherId: columns.updatedBy,
    type: 'test',
    weight: 1,
    date: TEST_TODAY,
  };
}

async function buildGrade(context) {
  const { school, insertRow } = context;
  const { id, subjectId } = await insertRow('assessment', buildAssessment(context));
  return {
    ...buildCommonColumns(context),
    assessmentId: id,
    subjectId,
    studentId: school.eva.id,
    classId: school.classA.id,
    value: '1',
  };
}

export const cases = {
  lesson: {
    buildRow: buildLesson,
    select: [...CLASS_BOOK_KEEPERS, ...RECORD_READERS, 'classmate', 'classmateParent'],
    insert: CLASS_BOOK_KEEPERS,
    update: CLASS_BOOK_KEEPERS,
  },
  attendance: {
    buildRow: buildAttendance,
    select: [...CLASS_BOOK_KEEPERS, ...RECORD_READERS],
    insert: CLASS_BOOK_KEEPERS,
    update: [...CLASS_BOOK_KEEPERS, 'classTeacher'],
  },
  resolvedAttendance: {
    isExistingRow: true,
    async buildRow(context) {
      const { studentId } = await context.insertRow('attendance', await buildAttendance(context));
      return { studentId };
    },
    select: [...CLASS_BOOK_KEEPERS, ...RECORD_READERS],
  },
  excusedRange: {
    buildRow: ({ school }) => ({
      fromDate: TEST_TODAY,
      toDate: TEST_TODAY,
      studentId: school.eva.id,
      semesterId: school.firstSemester.id,
    }),
    select: [...STAFF, ...FAMILY],
    insert: ['admin', 'classTeacher'],
    delete: ['admin', 'classTeacher'],
  },
  // A family sees an assessment only through a grade of its own, and this one has none.
  assessment: {
    buildRow: buildAssessment,
    select: [...GRADERS, 'classTeacher'],
    insert: GRADERS,
    update: GRADERS,
    delete: GRADERS,
  },
  grade: {
    buildRow: buildGrade,
    select: [...GRADERS, ...RECORD_READERS],
    insert: GRADERS,
    update: GRADERS,
    delete: GRADERS,
  },
  history: {
    buildRow: ({ school }) => ({
      tableName: 'grade',
      studentId: school.eva.id,
      courseId: school.courses.math.id,
    }),
    select: [...GRADERS, 'classTeacher'],
  },
  commandReceipt: {
    buildRow: ({ school }) => ({
      route: 'PUT /example',
      userId: school.mathTeacher.id,
      commandId: randomUUID(),
      createdAt: TEST_NOW,
    }),
    select: ['courseTeacher'],
    insert: ['courseTeacher'],
    update: ['courseTeacher'],
  },
};
