import { insertAttendance } from '@sis/server/test/test-records';
import { createTestSchool } from '@sis/server/test/test-school';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

test('the parent is warned at the third unexcused hour @check-6', async ({ signInAs, server }) => {
  const school = await createTestSchool(server, { unexcusedThresholdHours: 3 });
  const teacher = await signInAs(school.mathTeacher);

  async function recordAbsence(lessonName) {
    await teacher.getByRole('button', { name: lessonName }).click();
    await teacher.getByRole('radiogroup', { name: 'Horáková Eva' }).getByLabel('Chybí').click();
    await teacher.getByRole('button', { name: 'Uložit · chybí 1' }).click();
    await expect(teacher.getByText('Zapsáno · chybí 1')).toBeVisible();
    await teacher.goBack();
  }

  await recordAbsence('Čtvrtek 7. 1.');
  await recordAbsence('Pátek 8. 1.');
  const parent = await signInAs(school.parent, { path: '/attendance' });
  const warning = parent.getByRole('alert').filter({ hasText: 'Hranice školy je 3' });
  await expect(parent.getByRole('group', { name: 'Neomluveno: 2' })).toBeVisible();
  await expect(warning).toBeHidden();

  await recordAbsence('Pondělí 11. 1.');
  await parent.reload();

  await expect(warning).toContainText('3 neomluvené hodiny');
});

test('the class teacher opens a student who is at the threshold', async ({ signInAs, server }) => {
  const school = await createTestSchool(server, { unexcusedThresholdHours: 1 });
  await insertAttendance(server, school);
  const page = await signInAs(school.classTeacher, DESKTOP);
  await openTab(page, 'Docházka');
  await expect(page.getByRole('alert')).toContainText('Horáková Eva');

  await page.getByRole('button', { name: /Horáková Eva/ }).click();

  await expect(page.getByRole('heading', { name: 'Horáková Eva' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Neomluveno: 1' })).toBeVisible();
});

test('management is warned of a student at the threshold', async ({ signInAs, server }) => {
  const school = await createTestSchool(server, { unexcusedThresholdHours: 1 });
  await insertAttendance(server, school);
  const page = await signInAs(school.admin, DESKTOP);

  await page.getByRole('button', { name: '1 žák na hranici absence' }).click();

  await expect(page.getByRole('alert')).toContainText('Horáková Eva');
});

test('a subject teacher sees the share missed in their course', async ({
  signInAs,
  server,
  school,
}) => {
  await insertAttendance(server, school);
  await insertAttendance(server, school, { date: '2027-01-11', status: 'present' });
  await insertAttendance(server, school, { course: 'czech' });

  const page = await signInAs(school.mathTeacher, { path: '/attendance' });

  await expect(page.getByText('Zameškané hodiny: 1 / 2')).toBeVisible();
});
