import { randomUUID } from 'node:crypto';
import { TEST_TODAY } from '../../test-server.ts';
import { WHOLE_SCHOOL } from '../relationships.ts';

function createReferenceCase(buildRow) {
  return {
    buildRow: ({ school, insertRow }) => buildRow(school, insertRow),
    select: WHOLE_SCHOOL,
    insert: ['admin'],
    update: ['admin'],
    delete: ['admin'],
  };
}

const NEXT_YEAR = { name: '2027/28', startDate: '2027-09-01', endDate: '2028-08-31' };

export const cases = {
  school: {
    isExistingRow: true,
    buildRow: ({ school }) => ({ id: school.id }),
    updateColumn: 'name',
    select: WHOLE_SCHOOL,
    update: ['admin'],
  },
  gradeScale: { isExistingRow: true, buildRow: () => ({ country: 'CZ' }), select: WHOLE_SCHOOL },
  courseLabel: {
    isExistingRow: true,
    buildRow: ({ school }) => ({ id: school.courses.math.id }),
    select: WHOLE_SCHOOL,
  },
  timetableRevision: { buildRow: () => ({ id: randomUUID() }), select: WHOLE_SCHOOL },
  schoolYear: createReferenceCase(() => NEXT_YEAR),
  semester: createReferenceCase(async (_school, insertRow) => ({
    ...NEXT_YEAR,
    number: 1,
    schoolYearId: (await insertRow('schoolYear', NEXT_YEAR)).id,
  })),
  period: createReferenceCase((school) => ({
    label: '0',
    number: 0,
    startTime: '07:05',
    endTime: '07:50',
    schoolYearId: school.schoolYear.id,
  })),
  freeDay: createReferenceCase((school) => ({
    name: 'Ředitelské volno',
    fromDate: TEST_TODAY,
    toDate: TEST_TODAY,
    schoolYearId: school.schoolYear.id,
  })),
  subject: createReferenceCase(() => ({ name: 'Fyzika', shortCode: 'F' })),
  room: createReferenceCase(() => ({ name: 'Aula' })),
  class: createReferenceCase((school) => ({ name: '8.A', schoolYearId: school.schoolYear.id })),
  studentGroup: createReferenceCase((school) => ({
    name: 'Sbor',
    schoolYearId: school.schoolYear.id,
  })),
  course: createReferenceCase(async (school, insertRow) => ({
    subjectId: (await insertRow('subject', { name: 'Fyzika', shortCode: 'F' })).id,
    schoolYearId: school.schoolYear.id,
  })),
  courseAudience: createReferenceCase((school) => ({
    classId: school.classB.id,
    courseId: school.courses.math.id,
  })),
  courseTeacher: createReferenceCase((school) => ({
    validFrom: TEST_TODAY,
    teacherId: school.englishTeacher.id,
    courseId: school.courses.math.id,
  })),
  timetableEntry: createReferenceCase((school) => ({
    validFrom: TEST_TODAY,
    weekday: 1,
    periodId: school.periods[6].id,
    courseId: school.courses.math.id,
  })),
  entryTeacher: createReferenceCase((school) => ({
    teacherId: school.englishTeacher.id,
    entryId: school.entries.math[2].id,
  })),
  entryRoom: createReferenceCase((school) => ({
    roomId: school.otherRoom.id,
    entryId: school.entries.math[2].id,
  })),
  timetableChange: createReferenceCase((school) => ({
    kind: 'cancelled',
    date: TEST_TODAY,
    entryId: school.entries.math[2].id,
  })),
};
