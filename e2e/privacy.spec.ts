import { readFile } from 'node:fs/promises';
import { requestDeletion } from '@sis/contract/privacy';
import { clickButton, clickSheetButton, submitSheet } from './admin-steps.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const PRIVACY = { path: '/settings/privacy' };

async function submitRequest(page) {
  await clickButton(page, 'Požádat o smazání účtu');
  await submitSheet(page, 'Odeslat žádost');
  await expect(page.getByText('Žádost čeká na vedení školy')).toBeVisible();
}

test('an approved request signs the person out @deletion', async ({ signInAs, school }) => {
  const page = await signInAs(school.eva);
  await openTab(page, 'Nastavení');
  await clickButton(page, 'Soukromí');
  await expect(page.getByText('Co zůstane')).toBeVisible();
  await submitRequest(page);

  const adminPage = await signInAs(school.admin, { path: '/notifications', ...DESKTOP });
  await adminPage.getByRole('button', { name: /Eva Horáková/ }).click();
  await clickButton(adminPage.getByRole('group', { name: /^Čekající/ }), 'Eva Horáková');
  await clickSheetButton(adminPage, 'Smazat účet');
  await expect(adminPage.getByText('Nelze to vrátit')).toBeVisible();
  await submitSheet(adminPage, 'Smazat natrvalo');

  await expect(adminPage.getByRole('group', { name: 'Vyřízené' })).toContainText('Smazáno');
  await expect(page.locator('input[type=password]')).toBeVisible();
});

test('the author of a rejected request reads the reason @deletion', async ({
  signInAs,
  server,
  school,
}) => {
  await server.actAs(school.parent).call(requestDeletion);
  const page = await signInAs(school.parent, PRIVACY);
  const adminPage = await signInAs(school.admin, { path: '/admin?section=privacy' });
  await clickButton(adminPage, 'Lucie Horáková');
  await clickSheetButton(adminPage, 'Zamítnout');
  await adminPage.getByLabel('Důvod zamítnutí').fill('Nejdřív se prosím zastavte v kanceláři.');
  await submitSheet(adminPage, 'Odeslat zamítnutí');
  await expect(page.getByText('Nejdřív se prosím zastavte v kanceláři.')).toBeVisible();
});

test('a withdrawn request leaves the queue @deletion', async ({ signInAs, school }) => {
  const page = await signInAs(school.parent, PRIVACY);
  await submitRequest(page);
  const adminPage = await signInAs(school.admin, { path: '/admin/deletion-requests' });
  await expect(adminPage.getByText('Lucie Horáková')).toBeVisible();
  await clickButton(page, 'Vzít žádost zpět');
  await expect(adminPage.getByText('Žádná žádost nečeká')).toBeVisible();
});

test('a person downloads their data as a ZIP', async ({ signInAs, school }) => {
  const page = await signInAs(school.parent, PRIVACY);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Stáhnout moje údaje'),
  ]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*index\.html/s);
});
