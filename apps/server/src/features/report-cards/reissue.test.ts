import { printReportCards } from '@sis/contract/report-cards';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createReportCardFixture, findMath } from '../../../test/test-report-cards.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { reopenNamedSemester } from '../../cli/reopen-semester-command.ts';
import { runAsAdmin } from '../../cli/run-as-admin.ts';

vi.setConfig({ testTimeout: 60_000 });
const server = await createTestServer();
afterAll(() => server.close());

/** Eva has failed mathematics. */
async function createClosedSemester() {
  const fixture = await createReportCardFixture(server);
  await fixture.saveResult('5');
  await fixture.closeSemester();
  return fixture;
}

describe('a reissue', () => {
  test('recomputes the overall result and keeps the earlier version', async () => {
    const { reissueCard, listVersions } = await createClosedSemester();

    await reissueCard();

    expect(await listVersions()).toMatchObject([
      { version: 2, reason: 'Opravná zkouška', content: { overallLabel: 'prospěla' } },
      { version: 1, reason: null, content: { overallLabel: 'neprospěla' } },
    ]);
  });

  test("takes the student's corrected name", async () => {
    const { school, reissueCard, getCard } = await createClosedSemester();
    await server.db
      .updateTable('user')
      .set({ givenName: 'Ewa' })
      .where('id', '=', school.eva.id)
      .execute();

    await reissueCard({ changedResults: [] });

    expect((await getCard()).givenName).toBe('Ewa');
  });

  test('needs a reason', async () => {
    const { reissueCard } = await createClosedSemester();

    await expect(reissueCard({ reason: ' ' })).rejects.toThrow('invalid_input');
  });

  test('is for management only', async () => {
    const { school, reissueCard } = await createClosedSemester();

    await expect(reissueCard({ user: school.classTeacher })).rejects.toThrow('forbidden');
    expect(await reissueCard()).toEqual({ version: 2 });
  });

  test('based on a superseded version is refused', async () => {
    const { reissueCard } = await createClosedSemester();
    await reissueCard();

    await expect(reissueCard()).rejects.toThrow('report_card_outdated');
  });
});

describe('reopening', () => {
  const runReopenCommand = (school, year = '2026/27') =>
    runAsAdmin(server.services, { school: school.id }, (context) =>
      reopenNamedSemester(context, { year, semester: '1' }),
    );

  test("is refused to an admin's scoped handle", async () => {
    const { school, semesterId } = await createClosedSemester();
    const db = await server.getScopedDatabase(school.admin);

    const update = db.updateTable('semester').set({ state: 'open' }).where('id', '=', semesterId);

    await expect(update.execute()).rejects.toThrow('only reopen-semester');
  });

  test('is recorded in history as an act of the operator', async () => {
    const { school, semesterId } = await createClosedSemester();

    await runReopenCommand(school);

    const history = server.db.selectFrom('history').selectAll().where('recordId', '=', semesterId);
    expect(await history.orderBy('id').execute()).toMatchObject([
      { actorId: school.admin.id, newRow: { state: 'closed' } },
      { actorId: null, newRow: { state: 'open' } },
    ]);
  });

  test('hides the report cards from families', async () => {
    const { school, listVersions } = await createClosedSemester();

    await runReopenCommand(school);

    expect(await listVersions()).toEqual([]);
  });

  test('lets the next close issue a new version of the changed cards only', async () => {
    const { school, saveResult, closeSemester, listVersions } = await createClosedSemester();
    await runReopenCommand(school);
    await saveResult('3');

    expect(await closeSemester()).toEqual({ issuedCount: 1 });
    expect((await listVersions()).map(({ content }) => findMath(content).result)).toEqual([
      '3',
      '5',
    ]);
  });

  test('keeps the results and conduct of a reissue', async () => {
    const { school, reissueCard, closeSemester, getCard } = await createClosedSemester();
    await reissueCard({ conduct: 2, measures: [{ kind: 'headPraise', reason: '' }] });
    const reissuedCard = await getCard();

    await runReopenCommand(school);
    await closeSemester();

    expect(await getCard()).toEqual(reissuedCard);
  });

  test('names the known years when the year is unknown', async () => {
    const { school } = await createClosedSemester();

    await expect(runReopenCommand(school, '2020/21')).rejects.toThrow('is not one of: 2026/27');
  });

  test('of an open semester is refused', async () => {
    const { school } = await createReportCardFixture(server);

    await expect(runReopenCommand(school)).rejects.toThrow('is not closed');
  });
});

describe('printing', () => {
  const requestPdf = (school, user, filter = {}) =>
    server.actAs(user).send(printReportCards, { semesterId: school.firstSemester.id, ...filter });
  const countPages = ({ body }) => body.match(/\/Type \/Page\b/g).length;

  test('gives one page for each student of the school, a class or a family', async () => {
    const { school, reissueCard } = await createClosedSemester();
    await reissueCard();
    const classFilter = { classId: school.classA.id };

    expect(countPages(await requestPdf(school, school.admin))).toBe(4);
    expect(countPages(await requestPdf(school, school.classTeacher, classFilter))).toBe(3);
    expect(countPages(await requestPdf(school, school.parent, classFilter))).toBe(1);
  });

  test.each([
    ['parent', 200],
    ['otherParent', 404],
    ['mathTeacher', 404],
  ])("of Eva's extract answers %s with %i", async (userKey, expectedStatus) => {
    const { school } = await createClosedSemester();

    const response = await requestPdf(school, school[userKey], { studentId: school.eva.id });

    expect(response.statusCode).toBe(expectedStatus);
  });

  test('is refused before the close', async () => {
    const { school } = await createReportCardFixture(server);

    expect((await requestPdf(school, school.parent)).json().code).toBe('semester_not_closed');
  });
});
