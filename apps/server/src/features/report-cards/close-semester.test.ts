import { createAssessment } from '@sis/contract/grades';
import { setLanguage } from '@sis/contract/profile';
import { getOpenItems } from '@sis/contract/report-cards';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { raceTransactions } from '../../../test/races.ts';
import { runHandlerAs } from '../../../test/run-handler.ts';
import { createAssessmentInput } from '../../../test/test-grades.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createReportCardFixture, findMath } from '../../../test/test-report-cards.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../test/test-server.ts';
import { createAssessmentHandler } from '../grades/create-handlers.ts';
import { closeSemesterHandler } from './close-semester.ts';

const server = await createTestServer();
afterEach(() => server.setTime(TEST_NOW));
afterAll(() => server.close());

test('a family sees no result until the close', async () => {
  const { saveResult, closeSemester, listVersions } = await createReportCardFixture(server);
  await saveResult('2');
  expect(await listVersions()).toEqual([]);

  await closeSemester();

  expect(await listVersions()).toMatchObject([{ version: 1, issueDate: TEST_TODAY, reason: null }]);
});

test("a parent cannot read another child's report card", async () => {
  const { school, closeSemester, listVersions } = await createReportCardFixture(server);
  await closeSemester();

  await expect(listVersions({ user: school.otherParent })).rejects.toThrow('not_found');
  expect(await listVersions({ user: school.eva })).toHaveLength(1);
});

test('only management closes a semester', async () => {
  const { school, closeSemester } = await createReportCardFixture(server);

  await expect(closeSemester({ user: school.classTeacher })).rejects.toThrow('forbidden');
  expect(await closeSemester()).toEqual({ issuedCount: 4 });
});

test('a closed semester refuses final grades, conduct and a second close', async () => {
  const { saveResult, saveConduct, closeSemester } = await createReportCardFixture(server);
  await closeSemester();

  await expect(saveResult('1')).rejects.toThrow('semester_closed');
  await expect(saveConduct({ conduct: 2 })).rejects.toThrow('semester_closed');
  await expect(closeSemester()).rejects.toThrow('semester_closed');
});

test("a close before the semester's last weeks needs a second confirmation", async () => {
  const { closeSemester } = await createReportCardFixture(server);
  server.setTime('2026-11-10T09:00:00Z');

  await expect(closeSemester()).rejects.toThrow('early_close_unconfirmed');
  expect(await closeSemester({ isEarlyCloseConfirmed: true })).toEqual({ issuedCount: 4 });
});

test('a semester that has not started cannot be closed', async () => {
  const { school, closeSemester } = await createReportCardFixture(server);

  await expect(
    closeSemester({ semesterId: school.secondSemester.id, isEarlyCloseConfirmed: true }),
  ).rejects.toThrow('semester_not_started');
});

test('the close notifies each student and their parents', async () => {
  const { school, semesterId, closeSemester } = await createReportCardFixture(server);
  await closeSemester();

  const rows = await server.db
    .selectFrom('notification')
    .select(['userId', 'content'])
    .where('studentId', '=', school.eva.id)
    .execute();
  const content = { kind: 'reportCard', studentId: school.eva.id, semesterId };
  expect(new Set(rows)).toEqual(
    new Set([school.eva, school.parent].map(({ id }) => ({ userId: id, content }))),
  );
});

describe('an unconfirmed subject', () => {
  test.each([
    ['gets its proposal', 'eva', '3'],
    ['is not assessed if only a classmate has grades', 'jan', 'notAssessed'],
  ])('%s', async (_rule, gradedStudent, expectedResult) => {
    const { school, closeSemester, getCard } = await createReportCardFixture(server);
    await insertGrade(school, { student: school[gradedStudent], value: '3' });
    await closeSemester();

    expect(findMath(await getCard()).result).toBe(expectedResult);
  });

  test('that nobody in the class has a grade in does not affect the overall result', async () => {
    const { school, closeSemester, getCard } = await createReportCardFixture(server);
    await insertGrade(school, { course: 'czech', value: '1' });
    await closeSemester();

    const card = await getCard();
    expect([findMath(card).result, card.overallResult]).toEqual([null, 'distinction']);
  });
});

test('a report card states conduct, measures and missed hours', async () => {
  const { school, semesterId, saveConduct, closeSemester, getCard } =
    await createReportCardFixture(server);
  for (const date of ['2027-01-05', '2027-01-06', '2027-01-07']) {
    await insertAttendance(server, school, { date });
  }
  await insertAttendance(server, school, { status: 'late' });
  await school.insertRow('excusedRange', {
    studentId: school.eva.id,
    semesterId,
    fromDate: '2027-01-05',
    toDate: '2027-01-06',
  });
  await saveConduct({ conduct: 2, measures: [{ kind: 'headReprimand', reason: 'za absenci' }] });
  await closeSemester();

  expect(await getCard()).toMatchObject({
    conductLabel: 'uspokojivé',
    measures: [{ label: 'důtka ředitele školy', reason: 'za absenci' }],
    excusedHours: 2,
    unexcusedHours: 1,
  });
});

test('renaming the student, class or subject leaves an issued card unchanged', async () => {
  const { school, saveResult, closeSemester, getCard } = await createReportCardFixture(server);
  await saveResult('1');
  await closeSemester();
  const issuedCard = await getCard();

  await server.db
    .updateTable('user')
    .set({ familyName: 'Nová' })
    .where('id', '=', school.eva.id)
    .execute();
  await server.db
    .updateTable('class')
    .set({ name: 'VII.A' })
    .where('id', '=', school.classA.id)
    .execute();
  await server.db
    .updateTable('subject')
    .set({ name: 'Počty' })
    .where('id', '=', school.subjects.math.id)
    .execute();

  expect(await getCard()).toEqual(issuedCard);
});

test('a student who left gets a report card only if they have a final result', async () => {
  const { school, saveResult, closeSemester, listClassCards } =
    await createReportCardFixture(server);
  await saveResult('1');
  await server.db
    .updateTable('enrollment')
    .set({ validTo: '2026-12-18' })
    .where('studentId', 'in', [school.eva.id, school.jan.id])
    .execute();
  await closeSemester();

  expect((await listClassCards()).map(({ givenName }) => givenName)).toEqual(['Petr', 'Eva']);
});

test.each([
  ['SK', 'cs', 'chválitebný', 'veľmi dobré', 'prospela veľmi dobre'],
  ['CZ', 'sk', 'chvalitebný', 'velmi dobré', 'prospěla'],
])(
  'a %s school keeps its own results in the interface language %s',
  async (country, language, ...expectedLabels) => {
    const { school, saveResult, closeSemester, getCard } = await createReportCardFixture(server, {
      country,
      defaultLanguage: language,
    });
    await server.actAs(school.admin).call(setLanguage, { language });
    await server.actAs(school.parent).call(setLanguage, { language });
    await saveResult('2');
    await closeSemester();

    const card = await getCard();
    expect([findMath(card).label, card.conductLabel, card.overallLabel]).toEqual(expectedLabels);
  },
);

describe('open items', () => {
  const listOpenItems = ({ admin, firstSemester }) =>
    server.actAs(admin).call(getOpenItems, { semesterId: firstSemester.id });

  test('count the unconfirmed results of each course by their default', async () => {
    const { school, saveResult } = await createReportCardFixture(server);
    await saveResult('1');
    await insertGrade(school, { student: school.jan });

    expect((await listOpenItems(school)).courses).toContainEqual({
      id: school.courses.math.id,
      name: 'Matematika · 7.A',
      teacherNames: ['Alena Nováková'],
      proposedCount: 1,
      notAssessedCount: 1,
      omittedCount: 0,
    });
  });

  test.each([
    ['no grade', undefined, 'omittedCount', null],
    ['only a missed test', 'missed', 'notAssessedCount', 'notAssessed'],
    ['a minus mark', '2-', 'proposedCount', '2'],
  ])('agree with the close on a subject with %s', async (_case, value, field, expectedResult) => {
    const { school, closeSemester, listClassCards } = await createReportCardFixture(server);
    if (value) {
      await insertGrade(school, { value });
    }
    const { courses } = await listOpenItems(school);
    await closeSemester();

    const cards = (await listClassCards()).filter(
      (card) => findMath(card).result === expectedResult,
    );
    expect(cards).not.toEqual([]);
    expect(courses.find(({ id }) => id === school.courses.math.id)[field]).toBe(cards.length);
  });

  test("count each teacher's ended lessons that have no record", async () => {
    const { school } = await createReportCardFixture(server);
    await insertAttendance(server, school, { date: '2026-09-02' });
    server.setTime('2026-09-04T05:00:00Z');

    expect((await listOpenItems(school)).unrecordedLessons).toContainEqual(
      expect.objectContaining({
        teacherId: school.mathTeacher.id,
        lessonCount: 2,
        date: '2026-09-03',
      }),
    );
  });

  test('count the pending excuses of that semester only', async () => {
    const { school } = await createReportCardFixture(server);
    for (const [date, state] of [
      ['2027-01-11', 'pending'],
      ['2027-01-08', 'approved'],
      ['2027-02-02', 'pending'],
    ]) {
      await school.insertRow('excuse', {
        studentId: school.eva.id,
        fromDate: date,
        toDate: date,
        state,
        reason: 'Nemoc',
        submittedBy: school.parent.id,
        submittedAt: TEST_NOW,
      });
    }

    expect((await listOpenItems(school)).pendingExcuseCount).toBe(1);
  });
});

describe('a grade that races the close', () => {
  test('is on the report card if it takes the lock first', async () => {
    const { school, closeSemester, getCard } = await createReportCardFixture(server);

    await raceTransactions(
      server,
      runHandlerAs(
        server,
        school.mathTeacher,
        createAssessmentHandler,
        createAssessmentInput(school),
      ),
      closeSemester,
    );

    expect(findMath(await getCard()).result).toBe('2');
  });

  test('is refused if the close takes the lock first', async () => {
    const { school, semesterId, getCard } = await createReportCardFixture(server);

    const gradeSave = raceTransactions(
      server,
      runHandlerAs(server, school.admin, closeSemesterHandler, { semesterId }),
      () => server.actAs(school.mathTeacher).call(createAssessment, createAssessmentInput(school)),
    );

    await expect(gradeSave).rejects.toThrow('semester_closed');
    expect(findMath(await getCard()).result).toBeNull();
  });

  test('is refused as a final grade too', async () => {
    const { school, semesterId, saveResult } = await createReportCardFixture(server);

    const resultSave = raceTransactions(
      server,
      runHandlerAs(server, school.admin, closeSemesterHandler, { semesterId }),
      () => saveResult('1'),
    );

    await expect(resultSave).rejects.toThrow('semester_closed');
  });
});
