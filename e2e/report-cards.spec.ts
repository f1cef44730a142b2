import { createAssessment } from '@sis/contract/grades';
import { setLanguage } from '@sis/contract/profile';
import { createExcuseClient } from '@sis/server/test/test-excuses';
import { createAssessmentInput } from '@sis/server/test/test-grades';
import { insertGrade } from '@sis/server/test/test-records';
import {
  createReportCardActions,
  createReportCardFixture,
} from '@sis/server/test/test-report-cards';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const EVA = 'Horáková Eva';

const getButton = (parent, name) => parent.getByRole('button', { name, exact: true });
const getGradeOption = (page, student, grade) =>
  page.getByRole('radiogroup', { name: student }).getByRole('radio', { name: grade });
const getCardPath = (school) =>
  `/report-cards/students/${school.eva.id}?semesterId=${school.firstSemester.id}`;

test(
  'closing a semester locks its grades and shows the report card to the parent',
  { tag: '@check-11' },
  async ({ signInAs, school, server }) => {
    await insertGrade(school, { value: '2' });
    const parentPage = await signInAs(school.parent, { path: '/grades' });
    await expect(parentPage.getByText('2,00')).toBeVisible();
    await expect(getButton(parentPage, /Vysvědčení/)).toBeHidden();

    const adminPage = await signInAs(school.admin, DESKTOP);
    await openTab(adminPage, 'Známky');
    await getButton(adminPage, 'Vysvědčení').click();
    await getButton(adminPage, 'Uzavřít pololetí…').click();
    await getButton(adminPage, 'Uzavřít pololetí').click();
    await getButton(adminPage, 'Uzavřít').click();
    await expect(adminPage.getByText('Vysvědčení jsou vydaná')).toBeVisible();

    const gradeSave = server
      .actAs(school.mathTeacher)
      .call(createAssessment, createAssessmentInput(school));
    await expect(gradeSave).rejects.toThrow('semester_closed');
    const teacherPage = await signInAs(school.mathTeacher, {
      path: `/grades/courses/${school.courses.math.id}`,
    });
    await expect(teacherPage.getByText('Pololetí je uzavřené')).toBeVisible();
    await expect(getButton(teacherPage, 'Nové známky')).toBeHidden();

    await getButton(parentPage, /Vysvědčení/).click();
    await expect(parentPage.getByRole('group', { name: 'Povinné předměty' })).toHaveText(
      /Matematika\s*chvalitebný\s*2/,
    );
    await expect(parentPage.getByText('prospěla')).toBeVisible();
  },
);

test('a teacher overrides one proposal and accepts the rest on a phone', async ({
  signInAs,
  school,
}) => {
  await insertGrade(school, { value: '2' });
  await insertGrade(school, { student: school.jan, value: '3' });
  await insertGrade(school, { student: school.petr, value: '4' });
  const page = await signInAs(school.mathTeacher, {
    path: `/grades/courses/${school.courses.math.id}`,
  });

  await getButton(page, 'Výsledné').click();
  await getGradeOption(page, EVA, '1').click();
  await getButton(page, 'Potvrdit 2 návrhy').click();

  await expect(page.getByText('Potvrzeno 3 z 3')).toBeVisible();
  await expect(getGradeOption(page, EVA, '1')).toBeChecked();
  await expect(getGradeOption(page, 'Chalupa Jan', '3')).toBeChecked();
});

test('verbal assessment survives closing its sheet and is then saved', async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.mathTeacher, {
    path: `/report-cards/courses/${school.courses.math.id}`,
  });
  await getButton(page, `${EVA}: další možnosti`).click();
  await page.getByLabel('Slovní hodnocení').fill('Počítá s jistotou.');
  await getButton(page, 'Zavřít').click();

  await getButton(page, `${EVA}: další možnosti`).click();
  await page.getByRole('radio', { name: 'slovně: prospěl(a)' }).click();
  await getButton(page, 'Uložit').click();

  await expect(page.getByText('Potvrzeno 1 z 3')).toBeVisible();
  await expect(page.getByText('Počítá s jistotou.')).toBeVisible();
});

test("the class teacher's conduct grade changes the overall result", async ({
  signInAs,
  school,
}) => {
  await insertGrade(school, { value: '1' });
  const page = await signInAs(school.classTeacher, { path: '/report-cards', ...DESKTOP });
  await getButton(page, /^7\.A/).click();

  await getButton(page, `${EVA} · Celkové hodnocení · prospěla s vyznamenáním · PV/1,00`).click();
  await getButton(page.getByRole('dialog'), /^Chování/).click();
  await page.getByRole('radio', { name: '2 – uspokojivé' }).click();
  await getButton(page, 'Přidat pochvalu nebo opatření').click();
  await page.getByRole('radio', { name: 'důtka ředitele školy' }).click();
  await getButton(page, 'Uložit').click();

  await expect(getButton(page, `${EVA} · Celkové hodnocení · prospěla · P/1,00`)).toBeVisible();
  await expect(
    getButton(page, `${EVA} · Chování · 2 · uspokojivé · důtka ředitele školy`),
  ).toBeVisible();
});

test('an open item leads to its course', async ({ signInAs, school }) => {
  await insertGrade(school, { value: '1' });
  const page = await signInAs(school.admin, { path: '/report-cards/close' });

  await getButton(page, /Matematika · 7\.A.*2× bez hodnocení/).click();

  await expect(getButton(page, 'Potvrdit 1 návrh')).toBeVisible();
});

test('a pending excuse on the closing screen leads to its decision', async ({
  signInAs,
  school,
  server,
}) => {
  await createExcuseClient(server, school).submit();
  const page = await signInAs(school.admin, { path: '/report-cards/close' });

  await getButton(page, /omluvenky/i).click();

  await expect(
    getButton(page.getByRole('group', { name: 'Eva Horáková' }), /^Schválit/),
  ).toBeVisible();
});

test("unrecorded lessons on the closing screen lead to that teacher's class book", async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.admin, { path: '/report-cards/close' });

  await getButton(page, /^Marek Šimek/).click();

  await expect(page).toHaveURL(new RegExp(`class-book.*${school.englishTeacher.id}`));
  await getButton(page, /Anglický jazyk/)
    .first()
    .click();
  await expect(page.getByRole('radiogroup', { name: EVA })).toBeVisible();
});

test('an early close asks twice', async ({ signInAs, school, server }) => {
  server.setTime('2026-11-10T09:00:00Z');
  const page = await signInAs(school.admin, { path: '/report-cards/close' });

  await getButton(page, 'Uzavřít pololetí').click();
  await getButton(page, 'Uzavřít').click();
  await expect(page.getByText('Končí až 31. 1. 2027')).toBeVisible();
  await getButton(page, 'Přesto uzavřít').click();

  await expect(page.getByText('Vysvědčení jsou vydaná')).toBeVisible();
});

test('management reissues a report card and can still read the first version', async ({
  signInAs,
  school,
  server,
}) => {
  const { saveResult, closeSemester } = createReportCardActions(server, school);
  await saveResult('5');
  await closeSemester();
  const page = await signInAs(school.admin, { path: getCardPath(school), ...DESKTOP });

  await getButton(page, 'Vydat znovu').click();
  await getButton(page, /^Matematika/).click();
  await getGradeOption(page, 'Hodnocení', '4').click();
  await getButton(page, 'Uložit').click();
  await page.getByLabel('Důvod').fill('Opravná zkouška');
  await getButton(page, 'Vydat nové vysvědčení').click();
  await getButton(page, 'Vydat').click();

  await expect(page.getByText('prospěla', { exact: true })).toBeVisible();
  await getButton(page, /^Vydání/).click();
  await page.getByRole('radio', { name: '1. vydání' }).click();
  await expect(page.getByText('neprospěla')).toBeVisible();
});

for (const { country, language, expectedResult, downloadLabel, expectedFileName } of [
  {
    country: 'SK',
    language: 'cs',
    expectedResult: 'prospela veľmi dobre',
    downloadLabel: 'Stáhnout výpis',
    expectedFileName: /hodnotenia prospechu.*\.pdf$/,
  },
  {
    country: 'CZ',
    language: 'sk',
    expectedResult: 'prospěla',
    downloadLabel: 'Stiahnuť výpis',
    expectedFileName: /z vysvědčení.*\.pdf$/,
  },
]) {
  test(`a ${country} school keeps its results and extract in the interface language ${language}`, async ({
    signInAs,
    server,
  }) => {
    const { school, saveResult, closeSemester } = await createReportCardFixture(server, {
      country,
    });
    await server.actAs(school.parent).call(setLanguage, { language });
    await saveResult('2');
    await closeSemester();

    const page = await signInAs(school.parent, { path: getCardPath(school) });
    const download = page.waitForEvent('download');
    await getButton(page, downloadLabel).click();

    await expect(page.getByText(expectedResult, { exact: true })).toBeVisible();
    expect((await download).suggestedFilename()).toMatch(expectedFileName);
  });
}
