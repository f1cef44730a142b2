import { getStudentAttendance } from '@sis/contract/attendance';
import { approveExcuse, getExcuse, submitExcuse } from '@sis/contract/excuses';
import { getAbsenceNotices } from '@sis/contract/excuses-absence';
import { TEST_TODAY } from './test-server.ts';

/** The default is an excuse of Eva's whole day today. */
export function buildExcuseInput(school, overrides = {}) {
  return {
    studentIds: [school.eva.id],
    fromDate: TEST_TODAY,
    toDate: TEST_TODAY,
    fromPeriod: null,
    toPeriod: null,
    reason: 'Angína',
    fileId: null,
    ...overrides,
  };
}

/** By default Eva's parent submits and reads, and her class teacher decides. */
export function createExcuseClient(server, school) {
  const call = (user, route, input = {}) => server.actAs(user).call(route, input);
  const readSemester = (route, semester) =>
    call(school.parent, route, { studentId: school.eva.id, semesterId: semester.id });
  return {
    call,
    submit: async (overrides = {}, user = school.parent) =>
      (await call(user, submitExcuse, buildExcuseInput(school, overrides))).excuseIds[0],
    approve: (excuseId, user = school.classTeacher) => call(user, approveExcuse, { excuseId }),
    getExcuse: (excuseId, user = school.parent) => call(user, getExcuse, { excuseId }),
    getTotals: async (semester = school.firstSemester) =>
      (await readSemester(getStudentAttendance, semester)).totals,
    getNotices: (semester = school.firstSemester) => readSemester(getAbsenceNotices, semester),
    listNotifications: (kind) =>
      server.db
        .selectFrom('notification')
        .select(['userId', 'content'])
        .where('schoolId', '=', school.id)
        .where('kind', '=', kind)
        .orderBy('sequenceNumber')
        .execute(),
  };
}

/** The default makes today the student's eighteenth birthday. */
export function setBirthDate({ db }, student, birthDate = '2009-01-12') {
  return db.updateTable('user').set({ birthDate }).where('id', '=', student.id).execute();
}
