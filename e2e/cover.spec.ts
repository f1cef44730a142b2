import { clickButton, clickSheetButton, openSection, submitSheet } from './admin-steps.ts';
import { reloadAfterWrites } from './device-storage.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const TODAY = '2027-01-12';
const COVER = { path: '/admin?section=cover' };

/** Adds Tuesday lessons of 7.A's mathematics to the usual one in period 2. */
async function addMathLessons(school, periodNumbers) {
  for (const number of periodNumbers) {
    const entry = await school.insertRow('timetableEntry', {
      courseId: school.courses.math.id,
      weekday: 2,
      periodId: school.periods[number].id,
      validFrom: '2026-09-01',
    });
    await school.insertRow('entryTeacher', { entryId: entry.id, teacherId: school.mathTeacher.id });
  }
}

function insertAbsence(school, teacher) {
  return school.insertRow('coverAbsence', {
    teacherId: teacher.id,
    fromDate: TODAY,
    toDate: TODAY,
  });
}

function getLessonTable(page) {
  return page.getByRole('group', { name: 'Dotčené hodiny' });
}

function getCandidates(page) {
  return page
    .getByRole('group', { name: /^Volní učitelé/ })
    .last()
    .getByRole('button');
}

function openLesson(page, name) {
  return getLessonTable(page).getByRole('button', { name }).click();
}

async function publishDraft(page, publishedCount) {
  await clickButton(page, 'Zveřejnit');
  await expect(page.getByRole('group', { name: `Zveřejněno: ${publishedCount}` })).toBeVisible();
}

test("a sick teacher's five lessons are covered and published in eight clicks @cover", async ({
  signInAs,
  school,
}) => {
  await addMathLessons(school, [3, 4, 5, 6]);
  const studentPage = await signInAs(school.jan, { path: '/timetable' });
  const page = await signInAs(school.admin, DESKTOP);
  let clickCount = 0;
  await page.exposeFunction('countClick', () => clickCount++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.countClick(), true));

  await openTab(page, 'Správa');
  await openSection(page, 'Suplování');
  await clickButton(page, 'Zadat nepřítomnost');
  await clickSheetButton(page, 'Učitel');
  await page.getByRole('radio', { name: 'Nováková Alena' }).click();
  await submitSheet(page);
  await expect(page.getByRole('group', { name: 'K vyřešení: 5' })).toBeVisible();
  await clickButton(page, 'Navrhnout vše');
  await publishDraft(page, 5);

  expect(clickCount).toBe(8);
  await expect(
    studentPage.getByRole('button', { name: /^Út 12\. 1\./ }).filter({ hasText: /Dvo.*Supl\./ }),
  ).toHaveCount(5);
});

test('a teacher chosen for a period is not offered for it again @cover', async ({
  signInAs,
  school,
}) => {
  await insertAbsence(school, school.classTeacher);
  await insertAbsence(school, school.otherTeacher);
  const page = await signInAs(school.admin, COVER);
  await openLesson(page, /7\.B/);
  await expect(getCandidates(page)).toHaveText([/Nováková.*Učí předmět/, /Šimek/, /Veselý/]);
  await getCandidates(page).first().click();
  await openLesson(page, /7\.A/);
  await expect(getCandidates(page)).toHaveText([/Šimek.*Zná třídu/, /Veselý/]);
});

test('a lesson is moved to a free period of its class @cover', async ({ signInAs, school }) => {
  await insertAbsence(school, school.mathTeacher);
  const page = await signInAs(school.admin, COVER);
  await openLesson(page, /7\.A/);
  await clickSheetButton(page, 'Přesunout');
  await expect(page.getByRole('button', { name: /^Kdy má třída volno/ })).toBeVisible();
  await getCandidates(page).first().click();
  await publishDraft(page, 2);
  await expect(getLessonTable(page)).toContainText('Přesun: Út 12. 1. · 4. hodina');
});

test("removing a class's absence restores its cancelled lessons @cover", async ({
  signInAs,
  school,
}) => {
  const studentPage = await signInAs(school.otherStudent, { path: '/timetable' });
  const lessonCell = studentPage.getByRole('button', { name: /^Út 12\. 1\. · 1\. hodina/ });
  const page = await signInAs(school.admin, COVER);
  await clickButton(page, 'Zadat nepřítomnost');
  await page.getByRole('dialog').getByText('Třída', { exact: true }).click();
  await clickSheetButton(page, 'Třída');
  await page.getByRole('radio', { name: '7.B' }).click();
  await submitSheet(page);
  await clickButton(page, 'Navrhnout vše');
  await publishDraft(page, 1);
  await expect(lessonCell).toContainText('Odp');

  await clickButton(page, 'Zrušit nepřítomnost: 7.B');
  await submitSheet(page, 'Zrušit nepřítomnost');
  await expect(lessonCell).not.toContainText('Odp');
});

test('a draft survives a reload @cover', async ({ signInAs, school }) => {
  await insertAbsence(school, school.mathTeacher);
  const page = await signInAs(school.admin, COVER);
  await clickButton(page, 'Navrhnout vše');
  await expect(page.getByText('1 nezveřejněná změna')).toBeVisible();
  await reloadAfterWrites(page);
  await expect(page.getByText('1 nezveřejněná změna')).toBeVisible();
});
