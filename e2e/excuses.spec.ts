import { readFile } from 'node:fs/promises';
import { createExcuseClient, setBirthDate } from '@sis/server/test/test-excuses';
import { insertAttendance } from '@sis/server/test/test-records';
import { createTestSchool } from '@sis/server/test/test-school';
import { expect, openTab, test } from './fixtures.ts';

const getButton = (scope, name) => scope.getByRole('button', { name });
const getTotal = (page, name) => page.getByRole('group', { name, exact: true });
const getField = (page, label) => page.getByLabel(label, { exact: true });

test('an approved excuse turns two absent days into excused hours @check-7', async ({
  signInAs,
  server,
  school,
}) => {
  for (const date of ['2026-12-15', '2027-01-07', '2027-01-08']) {
    await insertAttendance(server, school, { date });
  }
  const parent = await signInAs(school.parent, { path: '/attendance' });
  await expect(getTotal(parent, 'Neomluveno: 3')).toBeVisible();
  await getButton(parent, 'Omluvit absenci').click();
  await getField(parent, 'Od').fill('2027-01-07');
  await getField(parent, 'Do').fill('2027-01-08');
  await getField(parent, 'Důvod').fill('Angína');
  await getButton(parent, 'Odeslat omluvenku').click();
  await parent.getByRole('radio', { name: 'Dny' }).click();
  await expect(getButton(parent, 'Čtvrtek 7. 1.')).toContainText('Čeká na schválení');

  const teacher = await signInAs(school.classTeacher, { path: '/attendance' });
  await getButton(teacher, '1 čeká na schválení').click();
  const card = teacher.getByRole('group', { name: 'Eva Horáková' });
  await expect(card.getByRole('img', { name: '2. hodina, Matematika: Chybí' })).toHaveCount(2);
  await getButton(card, 'Schválit').click();

  await expect(getTotal(parent, 'Neomluveno: 1')).toBeVisible();
  await expect(getButton(parent, 'Čtvrtek 7. 1.')).toContainText('Omluveno');
  await expect(getButton(parent, 'Pátek 8. 1.')).toContainText('Omluveno');
});

test('a rejection notifies the submitter of its reason @check-8', async ({
  signInAs,
  server,
  school,
}) => {
  await createExcuseClient(server, school).submit();
  const teacher = await signInAs(school.classTeacher, { path: '/excuses' });
  await getButton(teacher, 'Zamítnout').click();
  await getField(teacher, 'Důvod zamítnutí').fill('Chybí potvrzení od lékaře');
  await getButton(teacher.getByRole('dialog'), 'Zamítnout').click();
  await expect(teacher.getByText('Vše je vyřízené')).toBeVisible();

  const parent = await signInAs(school.parent, { path: '/notifications' });
  await getButton(parent, 'Chybí potvrzení od lékaře').click();

  await expect(parent.getByRole('heading', { name: 'Omluvenka' })).toBeVisible();
  await expect(parent.getByText('Zamítnuto', { exact: true })).toBeVisible();
});

test('a parent excuses today in four taps from opening the app', async ({ signInAs, school }) => {
  const page = await signInAs(school.parent);

  await openTab(page, 'Docházka');
  await getButton(page, 'Omluvit absenci').click();
  await page.getByRole('radio', { name: 'Nemoc' }).click();
  await getButton(page, 'Odeslat omluvenku').click();

  await expect(getButton(page, 'Út 12. 1.')).toContainText('Čeká na schválení');
});

test("the class teacher gets a part of a day with its doctor's note", async ({
  signInAs,
  school,
}) => {
  const parent = await signInAs(school.parent, { path: '/excuses/new' });
  await parent.getByRole('radio', { name: 'Zítra' }).click();
  await parent.getByRole('checkbox', { name: 'Jen část dne' }).click();
  await getButton(parent, 'Poslední zameškaná hodina').click();
  await parent.getByRole('dialog').getByText('2. hodina').click();
  await parent.getByRole('radio', { name: 'Návštěva lékaře' }).click();
  const fileChooser = parent.waitForEvent('filechooser');
  await getButton(parent, /soubor/i).click();
  await (
    await fileChooser
  ).setFiles({ name: 'pozvánka.txt', mimeType: 'text/plain', buffer: Buffer.from('MUDr. Malá') });
  await expect(parent.getByText('pozvánka.txt')).toBeVisible();
  await getButton(parent, 'Odeslat omluvenku').click();

  const teacher = await signInAs(school.classTeacher, { path: '/excuses' });
  await expect(teacher.getByText('St 13. 1. do 2. hodiny')).toBeVisible();
  const download = teacher.waitForEvent('download');
  await getButton(teacher, 'pozvánka.txt').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('MUDr. Malá');
});

test('an overlap is explained and the form keeps its reason', async ({
  signInAs,
  server,
  school,
}) => {
  await createExcuseClient(server, school).submit();
  const page = await signInAs(school.parent, { path: '/excuses/new' });
  await getField(page, 'Důvod').fill('Horečka');

  await getButton(page, 'Odeslat omluvenku').click();

  await expect(page.getByRole('alert')).toContainText('už jedna omluvenka čeká');
  await expect(getField(page, 'Důvod')).toHaveValue('Horečka');
});

test('a parent withdraws a pending excuse', async ({ signInAs, server, school }) => {
  const excuseId = await createExcuseClient(server, school).submit();
  const page = await signInAs(school.parent, { path: `/excuses/${excuseId}` });

  await getButton(page, 'Vzít zpět').click();
  await getButton(page.getByRole('dialog'), 'Vzít zpět').click();

  await expect(page.getByText('Vzato zpět')).toBeVisible();
});

test('a class teacher records a paper excuse', async ({ signInAs, server, school }) => {
  await insertAttendance(server, school);
  const page = await signInAs(school.classTeacher, {
    path: `/students/${school.eva.id}?tab=attendance`,
  });

  await getButton(page, 'Zapsat papírovou omluvenku').click();
  await page.getByRole('radio', { name: 'Nemoc' }).click();
  await getButton(page, 'Zapsat a omluvit').click();

  await expect(getTotal(page, 'Omluveno: 1')).toBeVisible();
});

test('management takes back an approval', async ({ signInAs, server, school }) => {
  await insertAttendance(server, school);
  const client = createExcuseClient(server, school);
  const excuseId = await client.submit();
  await client.approve(excuseId);
  const page = await signInAs(school.admin, { path: `/excuses/${excuseId}` });

  await getButton(page, 'Zrušit schválení').click();
  await getField(page, 'Důvod zamítnutí').fill('Schváleno omylem');
  await getButton(page.getByRole('dialog'), 'Zrušit schválení').click();

  await expect(page.getByRole('img', { name: '2. hodina, Matematika: Chybí' })).toBeVisible();
});

test("an adult in a Slovak school is told of their parents' view and withdraws it", async ({
  signInAs,
  server,
}) => {
  const school = await createTestSchool(server, { country: 'SK' });
  await setBirthDate(server, school.eva);
  const parent = await signInAs(school.parent, { path: '/attendance' });
  await expect(getTotal(parent, 'Omluveno: 0')).toBeVisible();
  const student = await signInAs(school.eva, { path: '/attendance' });
  await expect(student.getByText('Rodiče vidí vaše známky a docházku')).toBeVisible();

  await openTab(student, 'Nastavení');
  await getButton(student, 'Přístup rodičů').click();
  await getButton(student, 'Odebrat přístup').click();

  await expect(student.getByText('Rodiče vaše údaje nevidí')).toBeVisible();
  await expect(getTotal(parent, 'Omluveno: 0')).toBeHidden();
});

test("a Slovak class teacher downloads last month's totals", async ({ signInAs, server }) => {
  const school = await createTestSchool(server, { country: 'SK' });
  const page = await signInAs(school.classTeacher, { path: '/attendance' });
  await getButton(page, 'Měsíční výkaz absence').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Stáhnout za třídu').click();

  expect((await download).suggestedFilename()).toBe('vymeskane-hodiny-2026-12.xlsx');
});

test("an excuse cannot be sent while its doctor's note is uploading", async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.parent, { path: '/excuses/new' });
  const heldUploads = [];
  await page.route(/\/files\?/, (route) => heldUploads.push(route));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /soubor/i).click();
  await (
    await fileChooser
  ).setFiles({ name: 'zpráva.txt', mimeType: 'text/plain', buffer: Buffer.from('Angína') });

  await expect.poll(() => heldUploads).toHaveLength(1);
  await expect(getButton(page, 'Čeká se na nahrání souboru')).toBeDisabled();
  await expect(getButton(page, 'Odeslat omluvenku')).toBeHidden();
  await heldUploads[0].continue();
  await expect(getButton(page, 'Odeslat omluvenku')).toBeEnabled();
});
