import { randomUUID } from 'node:crypto';
import { uploadFile } from '@sis/contract/files';
import { createAssessment } from '@sis/contract/grades';
import { reportMessage } from '@sis/contract/messages-reports';
import { policies } from '../../src/access/policies.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { TEST_PASSWORD } from '../test-accounts.ts';
import { createTestAssignment } from '../test-assignments.ts';
import { createExcuseClient } from '../test-excuses.ts';
import { createAssessmentInput, createNewGrade } from '../test-grades.ts';
import { createMessenger } from '../test-messages.ts';
import { insertAttendance } from '../test-records.ts';
import { createReportCardActions } from '../test-report-cards.ts';
import { createTestSchool } from '../test-school.ts';
import { createAscXml } from '../timetable-files.ts';
import { PEOPLE_CSV } from './import-files.ts';
import { forbidWrites, markTexts, readIdsByField } from './school-rows.ts';

const FOREIGN_MARKER = 'Cizoskolni';
const CLASSMATE_MARKER = 'Spoluzakovo';
const EXCUSE_DATE = '2027-01-25';
/** The SQLSTATE class of integrity constraint violations. */
const CONSTRAINT_VIOLATION_CLASS = '23';

/** The matrix's report card has no content, and a withdrawal would hide Eva from her parent. */
const UNFILLED_TABLES = ['reportCard', 'parentViewWithdrawal'];

const accessCases = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../access-matrix/cases/*.ts', { eager: true, import: 'cases' }),
  ),
);

/** Gives `student` private records of each kind, with `text` in every free-text field. */
async function createStudentRecords(server, school, { student, parent, text }) {
  const teacher = school.classTeacher;
  const courseId = school.courses.czech.id;

  await insertAttendance(server, school, { student, course: 'czech' });
  const grades = [createNewGrade(student, '2', { note: text })];
  await server
    .actAs(teacher)
    .call(createAssessment, createAssessmentInput(school, { courseId, grades }));
  await school.assignment.submitFile(student, `${text}.txt`, Buffer.from(text));

  const file = await server.actAs(parent).upload(uploadFile, { name: text }, Buffer.from(text));
  await createExcuseClient(server, school).submit(
    {
      studentIds: [student.id],
      fromDate: EXCUSE_DATE,
      toDate: EXCUSE_DATE,
      reason: text,
      fileId: file.id,
    },
    parent,
  );

  const messenger = createMessenger(server, teacher);
  const messageId = randomUUID();
  await messenger.sendMessage(
    await messenger.createGroup([student, parent], text),
    text,
    messageId,
  );
  await server.actAs(student).call(reportMessage, { messageId, reason: text });

  const reportCards = createReportCardActions(server, school);
  const target = { user: teacher, studentId: student.id };
  await reportCards.saveResult('2', { ...target, courseId, verbalText: text });
  await reportCards.saveConduct(target);
}

/**
 * Inserts the access matrix's row into each table that is still empty, so that the routes of a new
 * table get real ids without a change here. A row that conflicts with existing ones is skipped.
 */
async function fillEmptyTables(server, school) {
  for (const [table, { buildRow, isExistingRow }] of Object.entries(accessCases)) {
    const query = server.db.selectFrom(table).selectAll().where('schoolId', '=', school.id);
    const isExcluded = isExistingRow || policies[table].tenant || UNFILLED_TABLES.includes(table);
    if (isExcluded || (await query.executeTakeFirst())) {
      continue;
    }
    await runInTransaction(server.db, async (db) => {
      const insertRow = (name, values) =>
        db
          .insertInto(name)
          .values({ schoolId: school.id, ...values })
          .returningAll()
          .executeTakeFirstOrThrow();
      await insertRow(table, await buildRow({ school, user: school.admin, insertRow }));
    }).catch((error) => {
      if (!error.code?.startsWith(CONSTRAINT_VIOLATION_CLASS)) {
        throw error;
      }
    });
  }
}

async function createSchoolWithRecords(server, overrides) {
  const school = await createTestSchool(server, overrides);
  await school.insertRow('freeDay', {
    schoolYearId: school.schoolYear.id,
    name: 'Prázdniny',
    fromDate: '2027-03-01',
    toDate: '2027-03-05',
  });
  school.assignment = await createTestAssignment(server, school, {
    teacher: school.classTeacher,
    courseId: school.courses.czech.id,
  });
  await createMessenger(server, school.admin).createAnnouncement({ requiresConfirmation: true });
  await createStudentRecords(server, school, {
    student: school.eva,
    parent: school.parent,
    text: 'Poznámka',
  });
  return school;
}

/** Returns, by path prefix, the field values that a route needs and that no id column holds. */
async function createRouteValues(server, { admin }) {
  const uploadText = async (text) =>
    (await server.actAs(admin).upload(uploadFile, { name: 'import' }, Buffer.from(text))).id;
  return {
    '/session': { email: [admin.email] },
    '/courses/:courseId/assessments': { assessmentId: [randomUUID()], value: ['2'] },
    '/setup': {
      endTime: ['08:45'],
      startDate: ['2026-09-01'],
      secondStartDate: ['2027-02-01'],
      endDate: ['2027-06-30'],
      fromDate: ['2027-02-02'],
      toDate: ['2027-02-02'],
    },
    '/imports/people': { fileId: [await uploadText(PEOPLE_CSV)] },
    '/imports/timetable': { fileId: [await uploadText(createAscXml())] },
  };
}

function subtractIds(idsByField, subtractedIdsByField) {
  const subtractedIds = new Set(Object.values(subtractedIdsByField).flat());
  return Object.fromEntries(
    Object.entries(idsByField)
      .map(([field, ids]) => [field, ids.filter((id) => !subtractedIds.has(id))])
      .filter(([, ids]) => ids.length > 0),
  );
}

/**
 * Creates Eva's school and a foreign one that refuses all writes. Returns the ids of Eva's records,
 * of her classmate Jan's and of the foreign school's, and the texts and ids that are secret.
 */
export async function createPopulatedSchools(
  server,
  { country = 'CZ', isSemesterClosed = false } = {},
) {
  const closeSemester = (school) =>
    createReportCardActions(server, school).closeSemester({ isEarlyCloseConfirmed: true });

  const school = await createSchoolWithRecords(server, { country });
  const foreignSchool = await createSchoolWithRecords(server, {
    country: 'SK',
    name: FOREIGN_MARKER,
  });
  await markTexts(server, foreignSchool, FOREIGN_MARKER);
  if (!isSemesterClosed) {
    await fillEmptyTables(server, school);
    await fillEmptyTables(server, foreignSchool);
  }

  const ownIds = await readIdsByField(server, school);
  await createStudentRecords(server, school, {
    student: school.jan,
    parent: school.otherParent,
    text: CLASSMATE_MARKER,
  });
  const classmateRecordIds = subtractIds(await readIdsByField(server, school), ownIds);

  if (isSemesterClosed) {
    await closeSemester(school);
    await closeSemester(foreignSchool);
  }
  const foreignIds = await readIdsByField(server, foreignSchool);
  await forbidWrites(server, foreignSchool);

  const routeValues = Object.entries(await createRouteValues(server, school));
  const janIds = [school.jan.id];
  return {
    school,
    foreignSchool,
    getOwnValues: ({ path }) => ({
      ...ownIds,
      password: [TEST_PASSWORD],
      currentPassword: [TEST_PASSWORD],
      ...routeValues.find(([prefix]) => path.startsWith(prefix))?.[1],
    }),
    classmateIds: { ...ownIds, ...classmateRecordIds, studentId: janIds, userId: janIds },
    foreignIds,
    classmateSecrets: [CLASSMATE_MARKER, ...new Set(Object.values(classmateRecordIds).flat())],
    foreignSecrets: [FOREIGN_MARKER, ...new Set(Object.values(foreignIds).flat())],
  };
}
