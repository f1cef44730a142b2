import { randomUUID } from 'node:crypto';
import { ensureTestAccount, TEST_PASSWORD } from '@sis/server/test/test-accounts';
import { extractCode, extractLink, inviteAs, listMailsTo } from '@sis/server/test/test-invitations';
import { reloadAfterWrites } from './device-storage.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const NEW_PASSWORD = randomUUID();

async function waitForMail(server, email) {
  await expect.poll(() => listMailsTo(server, email)).toHaveLength(1);
  return listMailsTo(server, email)[0];
}

async function mailInvitation(server, school, user) {
  await inviteAs(server, school.admin, [user]);
  return waitForMail(server, user.email);
}

async function openPage(openDevice, url, contextOptions = {}) {
  const page = await openDevice(contextOptions);
  await page.goto(url);
  return page;
}

async function submitPassword(page, password) {
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
}

async function submitSignIn(page, email, password) {
  await page.getByLabel('E-mail').fill(email);
  await submitPassword(page, password);
}

async function submitCode(page, code) {
  await page.getByRole('textbox', { name: 'Kód' }).fill(code);
  await page.keyboard.press('Enter');
}

async function requestResetMail(page, server, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Zapomenuté heslo' }).click();
  await page.getByRole('button', { name: 'Poslat odkaz' }).click();
  return waitForMail(server, email);
}

async function expectHome(page) {
  await expect(page.getByRole('tab', { selected: true })).toBeVisible();
  await expect(page.locator('input[type=password]')).toBeHidden();
  await expect(page).not.toHaveURL(/invite|reset-password|#/);
}

test(
  'an invitation link signs in with the invited role, once',
  { tag: '@check-1' },
  async ({ openDevice, server, school }) => {
    const link = extractLink(await mailInvitation(server, school, school.parent));
    const page = await openPage(openDevice, link);
    await expect(page.getByText('ZŠ Lipová')).toBeVisible();
    await expect(page.getByText('Rodič', { exact: true })).toBeVisible();

    await submitPassword(page, NEW_PASSWORD);

    await expectHome(page);
    await openTab(page, 'Nastavení');
    await expect(page.getByRole('main')).toContainText(/Lucie Horáková\s*Rodič/);
    const secondPage = await openPage(openDevice, link, { locale: 'en-GB' });
    await expect(secondPage.getByRole('alert')).toContainText(/already used.*contact your school/);
  },
);

test(
  'there is no sign-up, and an unknown e-mail cannot sign in',
  { tag: '@check-2' },
  async ({ openDevice }) => {
    const page = await openPage(openDevice, '/', { locale: 'en-GB' });
    await expect(page.getByRole('button').filter({ hasText: /\S/ })).toHaveText([
      'Sign in',
      'Forgotten password',
      'I have an invitation code',
    ]);
    await expect(page.getByRole('link')).toHaveCount(0);

    await submitSignIn(page, 'nobody@example.org', NEW_PASSWORD);

    await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  },
);

test('a code typed in lower case opens the invitation', async ({ openDevice, server, school }) => {
  const code = extractCode(await mailInvitation(server, school, school.eva));
  const page = await openPage(openDevice, '/');

  await page.getByRole('button', { name: 'Mám kód z pozvánky' }).click();
  await submitCode(page, code.toLowerCase());
  await submitPassword(page, NEW_PASSWORD);

  await expectHome(page);
});

test('an invitation survives a reload', async ({ openDevice, server, school }) => {
  const page = await openPage(
    openDevice,
    extractLink(await mailInvitation(server, school, school.eva)),
  );
  await expect(page.getByText('Eva Horáková')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Eva Horáková')).toBeVisible();
});

test('a second link in the same tab replaces the first', async ({ openDevice, server, school }) => {
  const page = await openPage(
    openDevice,
    extractLink(await mailInvitation(server, school, school.eva)),
  );
  await expect(page.getByText('Eva Horáková')).toBeVisible();

  await page.goto(extractLink(await mailInvitation(server, school, school.jan)));

  await expect(page.getByText('Jan Chalupa')).toBeVisible();
});

test('an expired invitation says to contact the school', async ({ openDevice, server, school }) => {
  const link = extractLink(await mailInvitation(server, school, school.parent));
  server.setTime('2027-01-27T08:00:00Z');

  const page = await openPage(openDevice, link);

  await expect(page.getByRole('alert')).toContainText('vypršela. Obraťte se na svou školu');
});

test('a common password is refused beside its field', async ({ openDevice, server, school }) => {
  const page = await openPage(
    openDevice,
    extractLink(await mailInvitation(server, school, school.eva)),
  );

  await submitPassword(page, 'heslo123');

  await expect(page.getByRole('alert')).toContainText('snadno uhodnout');
});

test('a signed-in teacher adds a parent profile with their password', async ({
  signInAs,
  server,
  school,
}) => {
  const { email } = school.mathTeacher;
  const page = await signInAs(school.mathTeacher, DESKTOP);
  const parent = await school.createUser('parent', 'Alena', 'Nováková', { email });
  await page.goto(extractLink(await mailInvitation(server, school, parent)));
  await expect(page.getByText('S touto adresou už účet máte')).toBeVisible();

  await submitPassword(page, TEST_PASSWORD);

  await expect(page.getByRole('navigation')).toContainText('Rodič');
  await expectHome(page);
});

test('an invitation accepted under another account replaces that session', async ({
  signInAs,
  server,
  school,
}) => {
  const page = await signInAs(school.parent, DESKTOP);
  await page.goto(extractLink(await mailInvitation(server, school, school.eva)));

  await submitPassword(page, NEW_PASSWORD);

  await expect(page.getByRole('navigation')).toContainText(/Eva Horáková\s*Žák/);
  await expectHome(page);
});

test('a forgotten password is replaced with the mailed code', async ({
  openDevice,
  server,
  school,
}) => {
  const { email } = await ensureTestAccount(server.services, school.parent);
  const page = await openPage(openDevice, '/');
  const mail = await requestResetMail(page, server, email);

  await page.getByRole('button', { name: 'Zadat kód' }).click();
  await submitCode(page, extractCode(mail));
  await submitPassword(page, NEW_PASSWORD);

  await expectHome(page);
  const secondPage = await openPage(openDevice, '/');
  await submitSignIn(secondPage, email, NEW_PASSWORD);
  await expectHome(secondPage);
});

test('a reset link works on a device that is signed in', async ({
  signInAs,
  openDevice,
  server,
  school,
}) => {
  const page = await signInAs(school.parent);
  const mail = await requestResetMail(await openPage(openDevice, '/'), server, school.parent.email);
  await page.goto(extractLink(mail));

  await submitPassword(page, NEW_PASSWORD);

  await expectHome(page);
  await page.reload();
  await expectHome(page);
});

test('a deep link opens after sign-in', async ({ signInAs, school }) => {
  const page = await signInAs(school.parent, { path: '/settings' });

  await expect(page.getByRole('heading', { name: 'Nastavení' })).toBeVisible();
});

test('a language chosen before sign-in stays after it', async ({ openDevice, server, school }) => {
  const { email } = await ensureTestAccount(server.services, school.parent);
  const page = await openPage(openDevice, '/settings');

  await page.getByRole('radio', { name: 'Slovenčina' }).click();
  await submitSignIn(page, email, TEST_PASSWORD);
  await expectHome(page);
  await reloadAfterWrites(page);

  await expect(page.getByRole('heading', { name: 'Nastavenia' })).toBeVisible();
});

test('the password can be shown', async ({ openDevice }) => {
  const page = await openPage(openDevice, '/');

  await page.getByRole('button', { name: 'Zobrazit heslo' }).click();

  await expect(page.getByLabel('Heslo', { exact: true })).toHaveJSProperty('type', 'text');
});

test('an unreachable server makes sign-in unavailable', async ({ openDevice }) => {
  const page = await openDevice({ locale: 'en-GB' });
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');

  await submitSignIn(page, 'parent@example.org', NEW_PASSWORD);

  await expect(page.getByRole('alert')).toHaveText('Sign-in unavailable, try later.');
});
