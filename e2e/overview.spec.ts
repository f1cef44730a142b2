import { removePerson } from '@sis/contract/people';
import { insertAttendance, insertGrade } from '@sis/server/test/test-records';
import { clickSheetButton } from './admin-steps.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const OVERVIEW_PATH = '/admin?section=overview';

test("management goes from the overview to a student's history", async ({
  signInAs,
  server,
  school,
}) => {
  const { id } = await insertGrade(school, { value: '4' });
  await server.db.updateTable('grade').set({ value: '2' }).where('id', '=', id).execute();
  const page = await signInAs(school.admin, { path: OVERVIEW_PATH, ...DESKTOP });
  await expect(page.getByRole('group', { name: 'Průměr školy: 2,00' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Známka 2: 100/ })).toBeVisible();

  await page.getByRole('button', { name: /7\.A.*Petra Horká/ }).click();
  await page.getByRole('button', { name: /Horáková Eva/ }).click();
  await page.getByText('Historie změn').click();

  await expect(page.getByText('Známka změněna z „4“ na „2“')).toBeVisible();
});

test('the overview shows the figures that the student sees', async ({
  signInAs,
  server,
  school,
}) => {
  await insertGrade(school, { value: '1', weight: 7 });
  await insertGrade(school, { value: '2' });
  await insertAttendance(server, school);
  const student = await signInAs(school.eva, { path: '/grades' });
  await expect(student.getByRole('button', { name: /Matematika.*1,13/ })).toBeVisible();
  await openTab(student, 'Docházka');
  await expect(student.getByRole('group', { name: 'Neomluveno: 1' })).toBeVisible();

  const admin = await signInAs(school.admin, { path: OVERVIEW_PATH });

  await expect(
    admin.getByRole('button', { name: /7\.A.*Průměr 1,13.*Neomluveno 1\sh/ }),
  ).toBeVisible();
});

for (const [searchText, expectedName] of [
  ['cermak', 'Čermák Petr'],
  ['7b', '7.B'],
  ['novakova', 'Nováková'],
]) {
  test(`the search for "${searchText}" opens ${expectedName}`, async ({ signInAs, school }) => {
    const page = await signInAs(school.admin, { path: OVERVIEW_PATH });
    await page.getByRole('button', { name: 'Hledat žáka, učitele, třídu' }).click();
    await page.getByLabel('Jméno nebo třída').fill(searchText);
    await clickSheetButton(page, expectedName);

    await expect(page.getByRole('heading', { name: expectedName }).first()).toBeVisible();
  });
}

test('the class teacher reads each warning with its rule and figures @teaching', async ({
  signInAs,
  server,
  school,
}) => {
  for (const value of ['3', '3', '4', '5', '5', '5']) {
    await insertGrade(school, { value });
  }
  for (const [index, day] of ['01', '02', '03', '04', '07', '08', '09', '10'].entries()) {
    await insertAttendance(server, school, {
      date: `2026-12-${day}`,
      status: index < 3 ? 'absent' : 'present',
    });
  }
  const page = await signInAs(school.classTeacher);
  await openTab(page, 'Známky');
  await page.getByRole('button', { name: /Včasné varování/ }).click();

  const eva = page.getByRole('group', { name: 'Horáková Eva' });
  await expect(eva).toContainText('Průměr 4,17 je horší než 4,00.');
  await expect(eva).toContainText('Poslední 3 známky mají průměr 5,00, dřívější 3,33.');
  await expect(eva).toContainText('Zameškáno 3 z 8 hodin (38 %). Hranice je 25 %.');
  await expect(page.getByRole('group', { name: 'Chalupa Jan' })).toContainText(
    'Počet známek je 0.',
  );

  await eva.getByRole('button', { name: /Vysoká absence/ }).click();
  await expect(page.getByRole('group', { name: 'Neomluveno: 3' })).toBeVisible();
});

test('management narrows the warnings to one rule @teaching', async ({ signInAs, school }) => {
  await insertGrade(school, { value: '5' });
  const page = await signInAs(school.admin, { path: OVERVIEW_PATH, ...DESKTOP });
  await page.getByRole('button', { name: '3 žáci s včasným varováním' }).click();
  await expect(page.getByRole('group', { name: 'Chalupa Jan' })).toBeVisible();

  await page.getByRole('checkbox', { name: '1 Hrozí pětka' }).click();

  await expect(page.getByRole('group', { name: 'Chalupa Jan' })).toBeHidden();
  await expect(page.getByRole('group', { name: 'Horáková Eva' })).toBeVisible();
});

test('the overview points out courses whose teacher has left', async ({
  signInAs,
  server,
  school,
}) => {
  await server.actAs(school.admin).call(removePerson, { userId: school.mathTeacher.id });
  const page = await signInAs(school.admin, { path: OVERVIEW_PATH });
  await expect(page.getByText('V rozvrhu je učitel, který odešel')).toBeVisible();
});
