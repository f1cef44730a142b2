import { ensureTestAccount } from '@sis/server/test/test-accounts';
import { extractLink, listMailsTo } from '@sis/server/test/test-invitations';
import { insertAttendance } from '@sis/server/test/test-records';
import { DESKTOP, expect, test } from './fixtures.ts';

function getPersonPath(user) {
  return `/admin/people/${user.id}`;
}

function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

function clickDialogButton(page, name) {
  return clickButton(page.getByRole('dialog').last(), name);
}

async function fillName(page, givenName, familyName) {
  await page.getByRole('textbox', { name: 'Jméno', exact: true }).fill(givenName);
  await page.getByRole('textbox', { name: 'Příjmení' }).fill(familyName);
}

test('a search without diacritics leads to the person', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: '/admin?section=people', ...DESKTOP });
  await expect(page.getByText('Horáková Eva')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Hledat jméno' }).fill('cermak');
  await expect(page.getByText('Horáková Eva')).toBeHidden();
  await page.getByText('Čermák Petr').click();
  await expect(page.getByRole('heading', { name: 'Petr Čermák' })).toBeVisible();
});

test('a student and their parent are added on a phone', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: '/admin?section=people' });
  await clickButton(page, 'Přidat osobu');
  await fillName(page, 'Ota', 'Říha');
  await clickDialogButton(page, 'Třída: Vyberte');
  await page.getByRole('radio', { name: '7.B' }).click();
  await clickDialogButton(page, 'Uložit');
  await expect(page.getByRole('group', { name: 'Třída' })).toContainText('7.B');

  await clickButton(page, 'Přidat rodiče');
  await clickDialogButton(page, 'Nový rodič');
  await fillName(page, 'Iva', 'Říhová');
  await clickDialogButton(page, 'Uložit');
  await expect(page.getByRole('group', { name: 'Rodiče' })).toContainText('Iva Říhová');
});

test("a parent's address is refused for a student, beside its field", async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.admin, { path: getPersonPath(school.eva) });
  await clickButton(page, 'Upravit údaje');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(school.parent.email);
  await clickDialogButton(page, 'Uložit');
  await expect(page.getByRole('dialog')).toContainText('Tuto adresu má Lucie Horáková.');
});

test('a transfer over a recorded lesson names the earliest date', async ({
  signInAs,
  server,
  school,
}) => {
  await insertAttendance(server, school);
  const page = await signInAs(school.admin, { path: getPersonPath(school.eva) });
  await clickButton(page, 'Přeřadit');
  await clickDialogButton(page, 'Třída: Vyberte');
  await page.getByRole('radio', { name: '7.B' }).click();
  await page.getByLabel('První den ve třídě').fill('2027-01-12');
  await clickDialogButton(page, 'Uložit');
  await expect(page.getByRole('dialog')).toContainText('Vyberte 13. 1. 2027 nebo později.');

  await page.getByLabel('První den ve třídě').fill('2027-01-13');
  await clickDialogButton(page, 'Uložit');
  await expect(page.getByRole('group', { name: 'Třída' })).toContainText('od 13. 1. 2027');
});

test("an ended link removes the child from the parent's open app", async ({ signInAs, school }) => {
  const parent = await signInAs(school.otherParent);
  await expect(parent.getByRole('button', { name: /^Dítě/ })).toBeVisible();
  const page = await signInAs(school.admin, { path: getPersonPath(school.jan) });
  await clickButton(page, 'Ukončit propojení: Tomáš Chalupa');
  await clickDialogButton(page, 'Ukončit propojení');
  await expect(page.getByText('Propojení ukončeno 12. 1. 2027')).toBeVisible();
  await expect(parent.getByRole('button', { name: /^Dítě/ })).toBeHidden();
});

test('the last admin cannot give up management', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: getPersonPath(school.admin) });
  await clickButton(page, 'Odebrat práva vedení');
  await clickDialogButton(page, 'Odebrat práva vedení');
  await expect(page.getByText('Škola by zůstala bez vedení.')).toBeVisible();
});

test('after a change of address the account can be detached and invited anew', async ({
  signInAs,
  server,
  school,
}) => {
  const newEmail = `nova.${school.parent.email}`;
  await ensureTestAccount(server.services, school.parent);
  const page = await signInAs(school.admin, { path: getPersonPath(school.parent) });
  await clickButton(page, 'Upravit údaje');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(newEmail);
  await clickDialogButton(page, 'Uložit');
  await expect(page.getByText('E-mail v údajích není ten, kterým se přihlašuje.')).toBeVisible();
  await clickButton(page, 'Odpojit účet a pozvat znovu');
  await clickDialogButton(page, 'Odpojit účet');
  await expect.poll(() => listMailsTo(server, newEmail)).toHaveLength(1);
});

test('a class is invited at once, and the link of a revoked invitation stops working', async ({
  signInAs,
  openDevice,
  server,
  school,
}) => {
  const page = await signInAs(school.admin, { path: '/admin?section=invitations', ...DESKTOP });
  await clickButton(page, 'Třída: Všechny třídy');
  await page.getByRole('radio', { name: '7.B' }).click();
  await clickButton(page, 'Pozvat všechny (3)');
  await clickDialogButton(page, 'Odeslat');
  await expect(page.getByText('Odesláno', { exact: true })).toHaveCount(3);

  await clickButton(page, 'Zrušit pozvánku: Chalupa Tomáš');
  await clickDialogButton(page, 'Zrušit pozvánku');
  await expect(page.getByText('Odesláno', { exact: true })).toHaveCount(2);
  const parent = await openDevice();
  await parent.goto(extractLink(listMailsTo(server, school.otherParent.email)[0]));
  await expect(parent.getByText('Tato pozvánka už neplatí.')).toBeVisible();
});
