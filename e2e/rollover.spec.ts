import { insertGrade } from '@sis/server/test/test-records';
import { chooseOption, clickButton, openSection, submitSheet } from './admin-steps.ts';
import { reloadAfterWrites } from './device-storage.ts';
import { DESKTOP, expect, test } from './fixtures.ts';

const JUNE = '2027-06-21T08:00:00Z';
const NEXT_SEPTEMBER = '2027-09-06T08:00:00Z';

test('a transferred student is promoted with the new class and keeps their past grades @rollover', async ({
  signInAs,
  server,
  school,
}) => {
  await insertGrade(school, { value: '2' });
  const januaryPage = await signInAs(school.admin, { path: `/admin/people/${school.eva.id}` });
  await clickButton(januaryPage, 'Přeřadit');
  await chooseOption(januaryPage, 'Třída', '7.B');
  await januaryPage.getByLabel('První den ve třídě').fill('2027-02-01');
  await submitSheet(januaryPage);
  await januaryPage.close();

  server.setTime(JUNE);
  const page = await signInAs(school.admin, { path: '/admin?section=school', ...DESKTOP });
  await clickButton(page, 'Přechod do nového roku');
  await clickButton(page, '7.A');
  await chooseOption(page, 'Chalupa Jan', 'Opakuje');
  await chooseOption(page, 'Čermák Petr', 'Odchází');
  await submitSheet(page, 'Hotovo');
  await clickButton(page, 'Převést do roku 2027/2028');
  await expect(page.getByRole('dialog')).toContainText('Postupuje: 2, opakuje: 1, odchází: 1.');
  await submitSheet(page, 'Převést');
  await clickButton(page, 'Pokračovat v přípravě');

  await openSection(page, 'Třídy');
  await expect(page.getByRole('button', { name: '7.A 7 Bez třídního 1' })).toBeVisible();
  await clickButton(page, '8.B');
  await expect(page.getByRole('group', { name: 'Žáci' }).getByRole('button')).toHaveText([
    'Horáková Eva',
    'Chalupová Sofie',
  ]);
  await page.close();

  server.setTime(NEXT_SEPTEMBER);
  const parent = await signInAs(school.parent, { path: '/grades' });
  await clickButton(parent, 'Školní rok');
  await parent.getByRole('radio', { name: '2026/27' }).click();
  await expect(parent.getByRole('button', { name: '2 Matematika · Opakování' })).toBeVisible();
});

test('decisions in the preview survive a reload @rollover', async ({
  signInAs,
  server,
  school,
}) => {
  server.setTime(JUNE);
  const page = await signInAs(school.admin, {
    path: `/admin/years/${school.schoolYear.id}/rollover`,
  });
  await clickButton(page, '7.A');
  await page.getByRole('switch', { name: 'Poslední ročník' }).click();
  await submitSheet(page, 'Hotovo');
  await expect(page.getByRole('group', { name: 'Odchází: 3' })).toBeVisible();
  await reloadAfterWrites(page);
  await expect(page.getByRole('group', { name: 'Odchází: 3' })).toBeVisible();
});
