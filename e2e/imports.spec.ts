import { randomUUID } from 'node:crypto';
import { createSchool } from '@sis/server/system/schools/create-school';
import { extractLink, inviteAs, listMailsTo } from '@sis/server/test/test-invitations';
import { insertAttendance } from '@sis/server/test/test-records';
import { TEST_TODAY } from '@sis/server/test/test-server';
import { createAscXml, createBakalariXml } from '@sis/server/test/timetable-files';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const IMPORT_PATH = '/admin?section=import';

async function uploadFile(page, buttonName, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'export.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function confirmImport(page) {
  await page.getByRole('button', { name: 'Importovat', exact: true }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Import je hotový' })).toBeVisible();
}

async function acceptInvitation(page, server, email) {
  await expect.poll(() => listMailsTo(server, email)).toHaveLength(1);
  await page.goto(extractLink(listMailsTo(server, email)[0]));
  await page.locator('input[type=password]').fill(randomUUID());
  await page.keyboard.press('Enter');
}

test(
  'a new school is imported and invited, and a teacher records a lesson',
  { tag: '@setup' },
  async ({ openDevice, server }) => {
    const domain = `${randomUUID()}.example.org`;
    const firstAdmin = { givenName: 'Milan', familyName: 'Veselý', email: `vesely@${domain}` };
    const { adminId } = await createSchool(
      server.services.db,
      { name: 'ZŠ Nová', country: 'CZ', type: 'primary', region: null, admin: firstAdmin },
      TEST_TODAY,
    );
    await inviteAs(server, { id: adminId }, [{ id: adminId }]);
    const admin = await openDevice(DESKTOP);
    await acceptInvitation(admin, server, firstAdmin.email);

    await openTab(admin, 'Správa');
    await admin.getByText('Import', { exact: true }).click();
    await uploadFile(admin, 'Nahrát rozvrh', createAscXml());
    await confirmImport(admin);
    await uploadFile(
      admin,
      'Nahrát seznam lidí',
      `Učitel;Zkratka;E-mail\nNováková Alena;Nov;novakova@${domain}`,
    );
    await confirmImport(admin);
    await uploadFile(
      admin,
      'Nahrát seznam lidí',
      [
        'Příjmení;Jméno;Třída;Matka;E-mail matky',
        `Horáková;Eva;7.A;Lucie Horáková;horakova@${domain}`,
        `Horák;Jan;7.A;Lucie Horáková;horakova@${domain}`,
        `Horák;Petr;7.A;Lucie Horáková;horakova@${domain}`,
      ].join('\n'),
    );
    await confirmImport(admin);

    await admin.getByRole('button', { name: 'Rozeslat pozvánky' }).click();
    await admin.getByRole('button', { name: 'Pozvat všechny (2)' }).click();
    await admin.getByRole('button', { name: 'Odeslat', exact: true }).click();
    await expect(admin.getByText('Odesláno', { exact: true })).toHaveCount(2);
    expect(listMailsTo(server, `horakova@${domain}`)).toHaveLength(1);

    const teacher = await openDevice();
    await acceptInvitation(teacher, server, `novakova@${domain}`);
    await teacher.getByRole('button', { name: /Právě probíhá/ }).click();
    await teacher.getByLabel('Téma').fill('Sčítání zlomků');
    await teacher
      .getByRole('radiogroup', { name: 'Horák Jan' })
      .getByRole('radio', { name: 'Chybí' })
      .click();
    await teacher.getByRole('button', { name: /^Uložit/ }).click();
    await expect(teacher.getByRole('status').filter({ hasText: 'Zapsáno' })).toBeVisible();
  },
);

test('a refused list names its row, and imports once the column is corrected', async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.admin, { path: IMPORT_PATH });
  await uploadFile(
    page,
    'Nahrát seznam lidí',
    'Příjmení;Jméno;Třída;E-mail\nŘíha;Ota;7.A;602 123 456',
  );
  await expect(page.getByRole('alert')).toContainText(
    'Řádek 2: „602 123 456“ není e-mailová adresa.',
  );
  await page.getByRole('button', { name: '4. E-mail' }).click();
  await page.getByRole('radio', { name: 'Vynechat' }).click();
  await confirmImport(page);
  await page.getByRole('button', { name: 'Noví žáci 1' }).click();
  await expect(page.getByText('Říha Ota')).toBeVisible();
});

test('a pseudo-class is left out of a timetable', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: IMPORT_PATH });
  await uploadFile(
    page,
    'Nahrát rozvrh',
    createBakalariXml([{ className: '9.C' }, { className: 'Knihovna', dayIndex: 2 }]),
  );
  await expect(page.getByRole('button', { name: 'Nové třídy 2' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Knihovna' }).click();
  await confirmImport(page);
  await expect(page.getByRole('button', { name: 'Nové třídy 1' })).toBeVisible();
});

test('a teacher who changed her name is matched by the admin', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: IMPORT_PATH });
  await uploadFile(
    page,
    'Nahrát rozvrh',
    createAscXml({ teachers: [{ id: 'nov', name: 'Alena Malá', short: 'Nov' }] }),
  );
  await expect(page.getByText('Stejné jméno nebo zkratku má: Alena Nováková')).toBeVisible();
  await page.getByRole('button', { name: 'Alena Malá (Nov)' }).click();
  await page.getByRole('radio', { name: 'Alena Nováková' }).click();
  await confirmImport(page);
  await expect(page.getByRole('group', { name: 'Beze změny: 1' })).toBeVisible();
});

test('a group with no students leads to the list of groups', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: IMPORT_PATH });
  await uploadFile(page, 'Nahrát rozvrh', createBakalariXml([{ group: 'NEM' }]));
  await confirmImport(page);
  await page.getByRole('button', { name: 'Naplnit' }).click();
  await expect(page.getByRole('button', { name: /NEM/ })).toBeVisible();
});

test('a second Bakaláři week joins the first', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { path: IMPORT_PATH });
  await uploadFile(page, 'Nahrát rozvrh', createBakalariXml([{ className: '9.C' }]));
  await uploadFile(
    page,
    'Přidat druhý týden',
    createBakalariXml([{ className: '9.C', dayIndex: 2, cycles: ['L'] }]),
  );
  await expect(page.getByRole('group', { name: 'Nové hodiny: 2' })).toBeVisible();
});

test('a start date before a recorded lesson is refused with the earliest date', async ({
  signInAs,
  server,
  school,
}) => {
  await insertAttendance(server, school, { course: 'czech' });
  const page = await signInAs(school.admin, { path: IMPORT_PATH });
  await uploadFile(page, 'Nahrát rozvrh', createAscXml());
  await page.getByLabel('Rozvrh platí od').fill('2027-01-11');
  await expect(page.getByRole('alert')).toContainText('Začněte 13. 1. 2027 nebo později.');
});
