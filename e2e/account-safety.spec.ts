import { randomUUID } from 'node:crypto';
import { requestPasswordReset } from '@sis/contract/accounts';
import { TEST_PASSWORD } from '@sis/server/test/test-accounts';
import { enrollAuthenticator, generateNextCode } from '@sis/server/test/test-authenticator';
import { extractLink, listMailsTo } from '@sis/server/test/test-invitations';
import { expect, openTab, test } from './fixtures.ts';
import { submitSignIn } from './offline-steps.ts';

const ACCOUNT = { path: '/settings/account' };

const getButton = (parent, name) => parent.getByRole('button', { name });

async function submitField(page, label, text) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.keyboard.press('Enter');
}

async function clickAndConfirm(page, name) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
}

async function waitForLink(server, email, path) {
  const findLink = () =>
    listMailsTo(server, email)
      .map(extractLink)
      .find((link) => link.includes(path));
  await expect.poll(findLink).toBeDefined();
  return findLink();
}

const expectSignedOut = (page) => expect(getButton(page, 'Přihlásit se')).toBeVisible();
const expectSignedIn = (page) => expect(page.getByRole('tab', { selected: true })).toBeVisible();

/** Goes through the three steps of the setup, and returns the recovery codes. */
async function completeSetup(page, server) {
  await submitField(page, 'Vaše stávající heslo', TEST_PASSWORD);
  await expect(page.getByRole('img', { name: 'QR kód' })).toBeVisible();
  const key = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText();
  const otpauthUri = `otpauth://totp/school?secret=${key.replaceAll(' ', '')}`;
  await submitField(page, 'Ověřovací kód', generateNextCode(server, otpauthUri));
  const codes = await page.getByText(/^(\w{4}-){3}\w{4}\s/).innerText();
  await getButton(page, 'Kódy mám uložené').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return codes.split('\n');
}

test('a password change signs the other device out', async ({ signInAs, school }) => {
  const otherPage = await signInAs(school.parent);
  const page = await signInAs(school.parent);
  await openTab(page, 'Nastavení');
  await getButton(page, 'Účet a zabezpečení').click();
  await getButton(page, 'Změnit heslo').click();
  await page.getByLabel('Vaše stávající heslo').fill(TEST_PASSWORD);
  await submitField(page, 'Nové heslo', randomUUID());
  await expectSignedOut(otherPage);
  await expect(getButton(page, 'Odhlásit zařízení')).toBeHidden();
  await expect(page.getByText('Toto zařízení')).toBeVisible();
});

test('a new address signs in once its link is confirmed', async ({
  signInAs,
  openDevice,
  school,
  server,
}) => {
  const email = `new-${school.parent.email}`;
  const page = await signInAs(school.parent, ACCOUNT);
  await getButton(page, 'Změnit e-mail').click();
  await page.getByLabel('Nový e-mail').fill(email);
  await submitField(page, 'Vaše stávající heslo', TEST_PASSWORD);
  await expect(page.getByText(`Na ${email} jsme poslali odkaz`)).toBeVisible();

  const mailPage = await openDevice();
  await mailPage.goto(await waitForLink(server, email, 'confirm-email'));
  await submitField(mailPage, 'Vaše stávající heslo', TEST_PASSWORD);
  await expect(mailPage.getByText('Od teď se přihlašujete')).toBeVisible();
  await mailPage.goto('/');
  await submitSignIn(mailPage, { email });
  await expectSignedIn(mailPage);
});

test('a device is signed out from the list', async ({ signInAs, school }) => {
  const userAgent = 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0';
  const otherPage = await signInAs(school.eva, { userAgent });
  const page = await signInAs(school.eva, ACCOUNT);
  await expect(page.getByText('Firefox, Windows')).toBeVisible();
  await clickAndConfirm(page, 'Odhlásit zařízení');
  await expectSignedOut(otherPage);
});

test('a suspended teacher is out until management reinstates them', async ({
  signInAs,
  school,
}) => {
  const teacherPage = await signInAs(school.mathTeacher);
  const page = await signInAs(school.admin, { path: `/admin/people/${school.mathTeacher.id}` });
  await clickAndConfirm(page, 'Pozastavit přístup');
  await expectSignedOut(teacherPage);
  await submitSignIn(teacherPage, school.mathTeacher);
  await expect(teacherPage.getByText('nemá přístup do žádné školy')).toBeVisible();

  await clickAndConfirm(page, 'Zrušit pozastavení');
  await expect(page.getByText('Přístup je pozastaven')).toBeHidden();
  await submitSignIn(teacherPage, school.mathTeacher);
  await expectSignedIn(teacherPage);
});

test('a recovery code from the setup replaces a lost phone', async ({
  signInAs,
  openDevice,
  school,
  server,
}) => {
  const page = await signInAs(school.parent, ACCOUNT);
  await getButton(page, 'Ověřovací aplikace').click();
  const [recoveryCode] = await completeSetup(page, server);

  const newPage = await openDevice();
  await newPage.goto('/');
  await submitSignIn(newPage, school.parent);
  await getButton(newPage, 'Nemám telefon').click();
  await submitField(newPage, 'Záložní kód', recoveryCode);
  await expectSignedIn(newPage);
});

test('a password reset asks for the authenticator code', async ({ openDevice, school, server }) => {
  const { email } = school.parent;
  const { getNextCode } = await enrollAuthenticator(server, school.parent);
  await server.anonymous.call(requestPasswordReset, { email, language: 'cs' });
  const page = await openDevice();
  await page.goto(await waitForLink(server, email, 'reset-password'));
  await page.locator('input[type=password]').fill(randomUUID());
  await page.keyboard.press('Enter');
  await submitField(page, 'Ověřovací kód', getNextCode());
  await expectSignedIn(page);
});

test('a teacher must enroll once the school requires it', async ({ signInAs, school, server }) => {
  const teacherPage = await signInAs(school.mathTeacher, { path: '/grades' });
  const page = await signInAs(school.admin, ACCOUNT);
  await getButton(page, 'Ověřovací aplikace').click();
  await completeSetup(page, server);
  await page.getByRole('switch', { name: 'Vyžadovat ověření' }).click();
  await getButton(page.getByRole('dialog'), 'Vyžadovat ověření').click();

  await expectSignedOut(teacherPage);
  await submitSignIn(teacherPage, school.mathTeacher);
  await expect(teacherPage.getByText('vyžaduje od zaměstnanců')).toBeVisible();
  await completeSetup(teacherPage, server);
  await expect(
    teacherPage.getByRole('button', { name: 'Matematika · 7.A', exact: true }),
  ).toBeVisible();
});
