import { ensureTestAccount } from '@sis/server/test/test-accounts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

test('the chosen language survives a reload', async ({ signInAs, school }) => {
  const page = await signInAs(school.parent);
  await openTab(page, 'Nastavení');
  await page.getByRole('radio', { name: 'Slovenčina' }).click();
  await expect(page.getByRole('heading', { name: 'Nastavenia' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Nastavenia' })).toBeVisible();
});

test('a teacher who is also a parent switches between profiles', async ({
  signInAs,
  server,
  school,
}) => {
  const { email } = school.mathTeacher;
  await ensureTestAccount(
    server.services,
    await school.createUser('parent', 'Alena', 'Nováková', { email }),
  );
  const page = await signInAs(school.mathTeacher, DESKTOP);
  const switcher = page.getByRole('navigation').getByRole('button', { name: 'Přepnout profil' });
  await expect(switcher).toContainText('Učitel');

  await switcher.click();
  await page.waitForTimeout(500);
  await page.getByRole('radio', { name: 'Rodič' }).click();

  await expect(switcher).toContainText('Rodič');
});
