import { ensureTestAccount } from '@sis/server/test/test-accounts';
import { createTestSchool } from '@sis/server/test/test-school';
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
  await page.getByRole('radio', { name: 'Rodič' }).click();

  await expect(switcher).toContainText('Rodič');
});

const FAMILY_TABS = ['Rozvrh', 'Známky', 'Docházka', 'Úkoly', 'Zprávy', 'Nastavení'];
const EXPECTED_TABS_BY_USER = {
  eva: FAMILY_TABS,
  parent: FAMILY_TABS,
  mathTeacher: [...FAMILY_TABS, 'Třídní kniha'],
  admin: [...FAMILY_TABS, 'Třídní kniha', 'Správa'],
};

for (const [userKey, expectedTabs] of Object.entries(EXPECTED_TABS_BY_USER)) {
  test(`${userKey} has exactly the tabs of their role`, async ({ signInAs, school }) => {
    const page = await signInAs(school[userKey], DESKTOP);
    const tabs = page.getByRole('navigation', { name: 'Hlavní nabídka' }).getByRole('tab');

    await expect
      .poll(async () => new Set(await tabs.allTextContents()))
      .toEqual(new Set(expectedTabs));
  });
}

for (const [locale, expectedTab] of [
  ['en-GB', 'Attendance'],
  ['de-DE', 'Dochádzka'],
]) {
  test(`with the school default sk, a device in ${locale} shows "${expectedTab}"`, async ({
    signInAs,
    server,
  }) => {
    const school = await createTestSchool(server, { defaultLanguage: 'sk' });

    const page = await signInAs(school.parent, { locale });

    await expect(page.getByRole('tab', { name: expectedTab })).toBeVisible();
  });
}

test("the browser's Back and Forward move between Admin sections", async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: '/admin?section=people', ...DESKTOP });
  const sections = page.getByRole('tablist', { name: 'Oddíly správy' });
  const selectedSection = sections.getByRole('tab', { selected: true });
  await sections.getByRole('tab', { name: 'Třídy' }).click();
  await expect(page).toHaveURL(/section=classes/);

  await page.goBack();
  await expect(selectedSection).toHaveText('Lidé');

  await page.goForward();
  await expect(selectedSection).toHaveText('Třídy');
});
