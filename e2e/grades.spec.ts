import { insertAttendance, insertGrade } from '@sis/server/test/test-records';
import { TEST_TODAY } from '@sis/server/test/test-server';
import { waitUntilCached } from './device-storage.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const EVA = 'Horáková Eva';
const JAN = 'Chalupa Jan';
const PETR = 'Čermák Petr';

const getGradebookPath = (school) => `/grades/courses/${school.courses.math.id}`;
const getEntryPath = (school) => `${getGradebookPath(school)}/entry`;
const getButton = (parent, name) => parent.getByRole('button', { name });
const getValueButton = (page, student, value) =>
  page.getByRole('radiogroup', { name: student }).getByRole('radio', { name: value });
const getAverageCell = (page, student) => page.getByRole('group', { name: `${student}, Průměr` });
const getSubjectRow = (page, name) =>
  getButton(page.getByRole('group', { name: 'Předměty' }), name);

async function gradeEva(page, { value, weight, date }) {
  await getButton(page, 'Nové známky').click();
  await getButton(page, /^Váha:/).click();
  await page.getByRole('radio', { name: `Váha ${weight}`, exact: true }).click();
  await getButton(page, /^Datum:/).click();
  await page.locator('input[type=date]').fill(date);
  await getButton(page, 'Hotovo').click();
  await getValueButton(page, EVA, value).click();
  await getButton(page, 'Uložit 1 známku').click();
  await expect(getButton(page, 'Nové známky')).toBeVisible();
}

test('each semester has its own average', { tag: '@check-4' }, async ({ signInAs, school }) => {
  const teacherPage = await signInAs(school.mathTeacher);
  await openTab(teacherPage, 'Známky');
  await teacherPage.getByRole('button', { name: 'Matematika · 7.A', exact: true }).click();
  await gradeEva(teacherPage, { value: '1', weight: 2, date: '2026-11-10' });
  await gradeEva(teacherPage, { value: '4', weight: 1, date: TEST_TODAY });
  await gradeEva(teacherPage, { value: '5', weight: 1, date: '2027-02-02' });

  const parentPage = await signInAs(school.parent);
  await openTab(parentPage, 'Známky');
  await expect(getSubjectRow(parentPage, 'Matematika')).toContainText('2,00');
  await parentPage.getByRole('radio', { name: '2. pololetí' }).click();
  await expect(getSubjectRow(parentPage, 'Matematika')).toContainText('5,00');
});

test('a parent sees points and the note, and no average from points alone', async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.mathTeacher, { path: getEntryPath(school) });
  await page.getByRole('radio', { name: 'Body' }).click();
  await page.getByLabel('Maximum bodů').fill('20');
  await page.getByLabel(`Body: ${EVA}`).pressSequentially('17,5');
  await getButton(page, `Další možnosti: ${EVA}`).click();
  await page.getByLabel('Poznámka').fill('Pozor na znaménka');
  await getButton(page, 'Hotovo').click();
  await getButton(page, 'Uložit 1 známku').click();
  await expect(page.getByText('Uloženo')).toBeVisible();

  const parentPage = await signInAs(school.parent, { path: '/grades' });
  await expect(getSubjectRow(parentPage, 'Matematika')).toContainText('—');
  await getSubjectRow(parentPage, 'Matematika').click();
  await expect(parentPage.getByText('Body: 17,5/20 · Alena Nováková')).toBeVisible();
  await expect(parentPage.getByText('Pozor na znaménka')).toBeVisible();
});

test('a grade is listed with its type, weight, date and name on the scale', async ({
  signInAs,
  school,
}) => {
  await insertGrade(school, { value: '2', weight: 6, date: '2027-01-08' });

  const page = await signInAs(school.parent, {
    path: `/grades/subjects/${school.subjects.math.id}`,
  });

  await expect(page.getByText('Písemná práce · váha 6 · 8. 1.')).toBeVisible();
  await expect(page.getByText('Chvalitebný · Alena Nováková')).toBeVisible();
});

test('a link to a gradebook highlights Grades in the sidebar', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher, { path: getGradebookPath(school), ...DESKTOP });
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Známky');
});

test("a date field follows the interface language, not the browser's", async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.mathTeacher, { path: getEntryPath(school) });
  await getButton(page, /^Datum:/).click();
  await expect(page.getByRole('dialog').getByText('12. 1. 2027')).toBeVisible();
});

test("a student's options are a full touch target on a small phone", async ({
  signInAs,
  school,
}) => {
  const viewport = { width: 360, height: 740 };
  const page = await signInAs(school.mathTeacher, { path: getEntryPath(school), viewport });
  const { width } = await getButton(page, `Další možnosti: ${EVA}`).boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);
});

test('points above the maximum get an error in their row', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher, { path: getEntryPath(school) });
  await page.getByRole('radio', { name: 'Body' }).click();
  await page.getByLabel('Maximum bodů').fill('20');
  await page.getByLabel(`Body: ${EVA}`).fill('21');
  await expect(page.getByRole('alert')).toHaveText('Zadejte nejvýše 20.');
});

test('a teacher corrects a grade from its cell', async ({ signInAs, school }) => {
  await insertGrade(school, { value: '4' });
  const page = await signInAs(school.mathTeacher, { path: getGradebookPath(school) });
  await getButton(page, `${EVA}, Opakování: 4`).click();
  await getValueButton(page, 'Známka', '2').click();
  await getButton(page, 'Uložit').click();
  await expect(getAverageCell(page, EVA)).toHaveText('2,00');
});

test('a teacher deletes a grade after confirming', async ({ signInAs, school }) => {
  await insertGrade(school, { value: '1' });
  await insertGrade(school, { value: '5' });
  const page = await signInAs(school.mathTeacher, { path: getGradebookPath(school) });
  await getButton(page, `${EVA}, Opakování: 5`).click();
  await getButton(page, 'Smazat známku').click();
  await getButton(page.getByRole('dialog'), 'Smazat').click();
  await expect(getAverageCell(page, EVA)).toHaveText('1,00');
});

test('a teacher deletes a column after confirming', async ({ signInAs, school }) => {
  await insertGrade(school);
  const page = await signInAs(school.mathTeacher, { path: getGradebookPath(school) });
  await getButton(page, /^Sloupec .* Opakování/).click();
  await getButton(page, 'Smazat sloupec').click();
  await getButton(page.getByRole('dialog'), 'Smazat').click();
  await expect(page.getByText('Zatím bez známek')).toBeVisible();
});

test('a column is filled with digits, arrows and Enter', async ({ signInAs, server, school }) => {
  await insertGrade(school, { value: '1' });
  const page = await signInAs(school.mathTeacher, { ...DESKTOP, path: getGradebookPath(school) });
  await getButton(page, `${PETR}, Opakování`).click();
  for (const key of ['3', 'Enter', 'ArrowDown', '5', 'ArrowUp', '2', 'Enter']) {
    await page.keyboard.press(key);
  }
  await expect(getAverageCell(page, JAN)).toHaveText('5,00');
  const storedGrades = server.db
    .selectFrom('grade')
    .select(['studentId', 'value'])
    .where('schoolId', '=', school.id)
    .orderBy('value');
  await expect
    .poll(() => storedGrades.execute())
    .toEqual([
      { studentId: school.eva.id, value: '2' },
      { studentId: school.petr.id, value: '3' },
      { studentId: school.jan.id, value: '5' },
    ]);
});

test('unsaved marks are kept after leaving the form', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher, { path: getGradebookPath(school) });
  await getButton(page, 'Nové známky').click();
  await getValueButton(page, JAN, '3').click();
  await getButton(page, 'Zpět').click();
  await getButton(page, 'Nové známky').click();
  await expect(getValueButton(page, JAN, '3')).toBeChecked();
});

test('a second tap adds a minus where the school allows it', async ({
  signInAs,
  server,
  school,
}) => {
  await server.db
    .updateTable('school')
    .set({ allowsMinusMarks: true })
    .where('id', '=', school.id)
    .execute();
  const page = await signInAs(school.mathTeacher, { path: getEntryPath(school) });
  await getValueButton(page, EVA, '2').click();
  await getValueButton(page, EVA, '2').click();
  await expect(getValueButton(page, EVA, '2-')).toBeChecked();
});

test('a student who is absent from the lesson is marked', async ({ signInAs, server, school }) => {
  const { entryId, date } = await insertAttendance(server, school);
  const page = await signInAs(school.mathTeacher, {
    path: `${getEntryPath(school)}?entryId=${entryId}&date=${date}`,
  });
  await expect(page.getByText('Eva · chybí')).toBeVisible();
});

test("the date defaults to today in the school's time zone", async ({
  signInAs,
  server,
  school,
}) => {
  server.setTime('2027-01-10T23:30:00Z');
  const page = await signInAs(school.mathTeacher, { path: getEntryPath(school) });
  await getButton(page, 'Datum: Dnes').click();
  await expect(page.locator('input[type=date]')).toHaveValue('2027-01-11');
});

test('in the holidays the date defaults to the last open day', async ({
  signInAs,
  server,
  school,
}) => {
  server.setTime('2027-07-15T08:00:00Z');
  const page = await signInAs(school.mathTeacher, { path: getEntryPath(school) });
  await expect(page.getByRole('alert')).toContainText('nastaveno datum 30. 6. 2027');
});

test('a course never opened is graded and corrected offline', async ({
  signInAs,
  server,
  school,
}) => {
  const page = await signInAs(school.mathTeacher, { path: '/grades' });
  await waitUntilCached(page, `${school.courses.math.id}.*${school.firstSemester.id}`);
  const courseButton = page.getByRole('button', { name: 'Matematika · 7.A', exact: true });
  await expect(courseButton).toBeVisible();
  await page.context().setOffline(true);

  await courseButton.click();
  await gradeEva(page, { value: '3', weight: 1, date: TEST_TODAY });
  await getButton(page, `${EVA}, Písemná práce: 3 · Čeká na odeslání`).click();
  await getValueButton(page, 'Známka', '2').click();
  await getButton(page, 'Uložit').click();
  await expect(getAverageCell(page, EVA)).toHaveText('2,00');

  await page.context().setOffline(false);
  const storedGrades = server.db
    .selectFrom('grade')
    .select('value')
    .where('schoolId', '=', school.id);
  await expect.poll(() => storedGrades.execute()).toEqual([{ value: '2' }]);
});
