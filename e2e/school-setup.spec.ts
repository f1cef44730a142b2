import { randomUUID } from 'node:crypto';
import { createPerson, removePerson } from '@sis/contract/people';
import { createSchool } from '@sis/server/system/schools/create-school';
import { extractLink, inviteAs, listMailsTo } from '@sis/server/test/test-invitations';
import { insertAttendance } from '@sis/server/test/test-records';
import { createUniqueEmail } from '@sis/server/test/test-school';
import { TEST_TODAY } from '@sis/server/test/test-server';
import {
  chooseOption,
  clickButton,
  clickSheetButton,
  openSection,
  submitSheet,
  toggleOptions,
} from './admin-steps.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const SCHOOL_SECTION = { path: '/admin?section=school' };

async function createEmptySchool(server) {
  const admin = { givenName: 'Milan', familyName: 'Veselý', email: createUniqueEmail('admin') };
  const { adminId } = await createSchool(
    server.services.db,
    { name: 'ZŠ Horní Lhota', country: 'CZ', type: 'primary', region: null, admin },
    TEST_TODAY,
  );
  await inviteAs(server, { id: adminId }, [{ id: adminId }]);
  return admin;
}

async function acceptInvitation(page, server, email) {
  await expect.poll(() => listMailsTo(server, email)).toHaveLength(1);
  await page.goto(extractLink(listMailsTo(server, email)[0]));
  await page.locator('input[type=password]').fill(randomUUID());
  await page.keyboard.press('Enter');
}

async function openStep(page, title) {
  await openSection(page, 'Začínáme');
  await clickButton(page, title);
}

async function startPerson(page, role, givenName, familyName) {
  await clickButton(page, 'Přidat osobu');
  await page.getByRole('dialog').getByText(role, { exact: true }).click();
  await page.getByRole('textbox', { name: 'Jméno', exact: true }).fill(givenName);
  await page.getByRole('textbox', { name: 'Příjmení' }).fill(familyName);
}

test('a small school is built without files, and its teacher records a lesson @setup', async ({
  openDevice,
  server,
}) => {
  test.slow();
  const teacherEmail = createUniqueEmail('teacher');
  const page = await openDevice(DESKTOP);
  await acceptInvitation(page, server, (await createEmptySchool(server)).email);
  await expect(page.getByText('Hotovo 0 z 8 kroků')).toBeVisible();

  await openStep(page, 'Škola a školní rok');
  await clickButton(page, 'Upravit: Profil školy');
  await chooseOption(page, 'Okres', 'Kladno');
  await submitSheet(page);
  await expect(page.getByText('Jarní prázdniny')).toBeVisible();

  await openStep(page, 'Předměty');
  await clickButton(page, 'Přidat obvyklé předměty');
  await submitSheet(page, 'Přidat');

  await openStep(page, 'Učitelé');
  await startPerson(page, 'Učitel', 'Petra', 'Horká');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(teacherEmail);
  await submitSheet(page);
  await clickButton(page, 'Zpět');

  await openStep(page, 'Třídy');
  await clickButton(page, 'Přidat třídu');
  await page.getByRole('textbox', { name: 'Název' }).fill('1.A');
  await chooseOption(page, 'Třídní učitel', 'Horká Petra');
  await submitSheet(page);

  await openStep(page, 'Žáci a rodiče');
  await startPerson(page, 'Žák', 'Eva', 'Horáková');
  await chooseOption(page, 'Třída', '1.A');
  await submitSheet(page);
  await clickButton(page, 'Zpět');

  await openStep(page, 'Výuka');
  await clickButton(page, 'Přidat výuku');
  await toggleOptions(page, 'Třídy a skupiny', ['1.A']);
  await toggleOptions(page, 'Předměty', ['Matematika', 'Prvouka']);
  await toggleOptions(page, 'Vyučující', ['Horká Petra']);
  await submitSheet(page);

  await openStep(page, 'Rozvrh');
  await clickButton(page, 'Přidat hodinu: Út 12. 1. · 2. hodina');
  await page.getByRole('dialog').getByText('Trvale').click();
  await chooseOption(page, 'Předmět a třída', 'Matematika · 1.A');
  await submitSheet(page);
  await openTab(page, 'Správa');

  await openStep(page, 'Pozvánky');
  await clickButton(page, 'Pozvat: Horká Petra');
  const teacher = await openDevice();
  await acceptInvitation(teacher, server, teacherEmail);
  await teacher.getByRole('button', { name: /Právě probíhá/ }).click();
  await teacher.getByLabel('Téma').fill('Sčítání do deseti');
  await teacher
    .getByRole('radiogroup', { name: 'Horáková Eva' })
    .getByRole('radio', { name: 'Chybí' })
    .click();
  await clickButton(teacher, 'Uložit');
  await expect(teacher.getByRole('status').filter({ hasText: 'Zapsáno' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Začínáme' })).toBeHidden();
});

test('a free day over a recorded lesson is refused with the cause', async ({
  signInAs,
  server,
  school,
}) => {
  await insertAttendance(server, school);
  const page = await signInAs(school.admin, SCHOOL_SECTION);
  await clickButton(page, 'Přidat volno');
  await page.getByLabel('První den').fill(TEST_TODAY);
  await clickSheetButton(page, 'Uložit');
  await expect(page.getByRole('dialog')).toContainText('zapsané hodiny (1)');

  await page.getByLabel('První den').fill('2027-01-15');
  await submitSheet(page);
  await expect(page.getByRole('button', { name: 'Ředitelské volno 15. 1. 2027' })).toBeVisible();
});

test('a period that starts earlier keeps its length', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, SCHOOL_SECTION);
  await clickButton(page, 'Upravit: Zvonění');
  await page.getByLabel('1. hodina od').fill('07:50');
  await submitSheet(page);
  await expect(page.getByRole('group', { name: 'Zvonění' })).toContainText('7:50 – 8:35');
});

test('empty groups are pointed out and filled class by class', async ({ signInAs, school }) => {
  for (const name of ['AJ2', 'Dívky', 'Seminář']) {
    await school.insertRow('studentGroup', {
      schoolYearId: school.schoolYear.id,
      classId: school.classA.id,
      name,
    });
  }
  const page = await signInAs(school.admin, { path: '/admin?section=classes&list=groups' });
  await expect(page.getByText('3 skupiny bez žáků')).toBeVisible();
  await clickButton(page, 'Naplnit');
  await clickButton(page, 'Navrhnout');
  await clickButton(page, 'Seminář');
  await clickSheetButton(page, 'Jako jiná skupina');
  await page.getByRole('radio', { name: '7.A AJ2' }).click();
  await page.getByRole('checkbox', { name: /Seminář$/, checked: false }).click();
  await clickButton(page, 'Uložit$');

  await expect(page.getByRole('button', { name: '7.A AJ2 2 žáci' })).toBeVisible();
  await expect(page.getByRole('button', { name: '7.A Dívky 1 žák' })).toBeVisible();
  await expect(page.getByRole('button', { name: '7.A Seminář 3 žáci' })).toBeVisible();
});

test('a class teacher is picked by typing a name', async ({ signInAs, school, server }) => {
  await server.db
    .updateTable('class')
    .set({ classTeacherId: null })
    .where('id', '=', school.classA.id)
    .execute();
  // Only a long list has a search field.
  for (let index = 0; index < 10; index++) {
    await server.actAs(school.admin).call(createPerson, {
      role: 'teacher',
      givenName: 'Iva',
      familyName: `Malá ${index}`,
      email: null,
      shortCode: null,
      birthDate: null,
      sex: null,
    });
  }
  const page = await signInAs(school.admin, { path: '/admin?section=classes', ...DESKTOP });
  await clickButton(page, 'Přiřadit');
  await clickSheetButton(page, '7.A:');
  await expect(page.getByRole('dialog', { name: '7.A' }).getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('mala 7');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: '7.A: Malá 7 Iva' })).toBeVisible();
});

test("a course's new teacher appears in a student's open timetable", async ({
  signInAs,
  school,
}) => {
  const student = await signInAs(school.jan, { path: '/timetable', ...DESKTOP });
  const getMathCell = (day) => student.getByRole('button', { name: `${day} · 2. hodina` });
  await expect(getMathCell('St 13. 1.')).toContainText('Nováková');

  const page = await signInAs(school.admin, { path: '/admin?section=subjects&list=courses' });
  await page.getByRole('searchbox', { name: 'Hledat', exact: true }).fill('novakova');
  await clickButton(page, 'Matematika');
  await toggleOptions(page, 'Vyučující', ['Nováková Alena', 'Šimek Marek']);
  await page.getByLabel('Změna platí od').fill('2027-01-13');
  await submitSheet(page);

  await expect(getMathCell('St 13. 1.')).toContainText('Šimek');
  await expect(getMathCell('Út 12. 1.')).toContainText('Nováková');
});

test('an unused class is deleted from its own screen', async ({ signInAs, school }) => {
  await school.insertRow('class', { schoolYearId: school.schoolYear.id, name: '9.Z' });
  const page = await signInAs(school.admin, { path: '/admin?section=classes' });
  await clickButton(page, '9.Z');
  await clickButton(page, 'Upravit');
  await clickSheetButton(page, 'Smazat');
  await clickButton(page.getByRole('dialog', { name: 'Smazat „9.Z“?' }), 'Smazat');
  await expect(page.getByRole('button', { name: '7.A' })).toBeVisible();
  await expect(page.getByRole('button', { name: '9.Z' })).toBeHidden();
});

test("a group's unsaved choices are still there after leaving its screen", async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.admin, { path: '/admin?section=classes&list=groups' });
  const checkbox = page.getByRole('checkbox', { name: 'Chalupa Jan' });
  await clickButton(page, '7.A AJ1');
  await checkbox.click();
  await page.goBack();
  await clickButton(page, '7.A AJ1');

  await expect(checkbox).toBeChecked();
  await clickButton(page, 'Zahodit');
  await expect(checkbox).not.toBeChecked();
});

test("a removed teacher's course is pointed out until it has a new teacher", async ({
  signInAs,
  server,
  school,
}) => {
  await server.actAs(school.admin).call(removePerson, { userId: school.mathTeacher.id });
  const page = await signInAs(school.admin, { path: '/admin?section=people' });
  await clickButton(page, 'Přidělit');
  await clickButton(page, 'Matematika.*Učitel odešel');
  await toggleOptions(page, 'Vyučující', ['Šimek Marek']);
  await submitSheet(page);

  await expect(page.getByText(/odešel/)).toHaveCount(0);
});

test("the browser's Back returns from another tab to the Admin section that was open", async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.admin, { ...SCHOOL_SECTION, ...DESKTOP });
  await openSection(page, 'Lidé');
  await openTab(page, 'Známky');
  await expect(page).toHaveURL(/grades/);

  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Lidé', selected: true })).toBeVisible();
});
