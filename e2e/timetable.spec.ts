import { insertAttendance } from '@sis/server/test/test-records';
import { clickButton } from './admin-steps.ts';
import { DESKTOP, expect, test } from './fixtures.ts';

const TIMETABLE = { path: '/timetable' };

/** Finds the lessons of a cell. `day` is as on screen, such as "Út 12. 1.". */
function getCell(page, day, periodNumber) {
  return page.getByRole('button', { name: new RegExp(`^${day} · ${periodNumber}. hodina`) });
}

async function chooseOption(page, field, option) {
  await page.getByRole('button', { name: new RegExp(`^${field}(:|$)`) }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${option}`) })
    .click();
}

async function startMathChange(page, action) {
  await getCell(page, 'Út 12. 1.', 2).click();
  await clickButton(page, action);
}

test('a substitute shows on that date only @check-3', async ({ signInAs, school }) => {
  const adminPage = await signInAs(school.admin, { ...TIMETABLE, ...DESKTOP });
  await startMathChange(adminPage, 'Suplování nebo jiná učebna');
  await chooseOption(adminPage, 'Supluje', 'Dvořáková Jana');
  await clickButton(adminPage, 'Uložit');
  await expect(getCell(adminPage, 'Út 12. 1.', 2)).toContainText('Supl.');

  const page = await signInAs(school.eva, TIMETABLE);
  await expect(getCell(page, 'Út 12. 1.', 2)).toContainText(/Dvo.*Supl\./);
  await expect(page.getByText('Supl.', { exact: true })).toHaveCount(1);
  await expect(page.getByText('Jana Dvořáková')).toBeVisible();

  await clickButton(page, 'Další týden');
  await expect(getCell(page, 'Út 19. 1.', 2)).toContainText('Nov');
  await expect(page.getByText('Supl.', { exact: true })).toHaveCount(0);
});

test('a substitute opens the class book from the lesson that they cover', async ({
  signInAs,
  school,
}) => {
  await school.insertRow('timetableChange', {
    entryId: school.entries.math[2].id,
    date: '2027-01-12',
    kind: 'substitute',
    substituteTeacherId: school.otherTeacher.id,
  });
  const page = await signInAs(school.otherTeacher, TIMETABLE);
  await getCell(page, 'Út 12. 1.', 2).click();

  await clickButton(page, 'Otevřít třídní knihu');

  await expect(page.getByText('Čermák Petr')).toBeVisible();
});

test('a permanent change applies from its date on', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, TIMETABLE);
  await startMathChange(page, 'Změnit ve stálém rozvrhu');
  await page.getByLabel('Platí od').fill('2027-01-18');
  await chooseOption(page, 'Hodina', '5. hodina');
  await clickButton(page, 'Uložit');

  await expect(getCell(page, 'Út 12. 1.', 2)).toBeVisible();
  await clickButton(page, 'Další týden');
  await expect(getCell(page, 'Út 19. 1.', 5)).toHaveAccessibleName(/Matematika/);
  await expect(getCell(page, 'Út 19. 1.', 2)).toHaveCount(0);
});

test('a change backdated over a recorded lesson is refused with the reason', async ({
  signInAs,
  server,
  school,
}) => {
  await insertAttendance(server, school);
  const page = await signInAs(school.admin, TIMETABLE);
  await startMathChange(page, 'Odebrat ze stálého rozvrhu');
  await page.getByLabel('Platí od').fill('2027-01-11');
  await clickButton(page.getByRole('dialog'), 'Odebrat');

  await expect(page.getByText('Zvolte pozdější datum')).toBeVisible();
});

test('teacher, room and student clashes are shown before saving', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, TIMETABLE);
  await startMathChange(page, 'Přesunout hodinu');
  await page.getByLabel('Datum').fill('2027-01-13');

  const warning = page.getByRole('dialog').getByRole('alert');
  await expect(warning).toContainText('Alena Nováková už učí');
  await expect(warning).toContainText('Učebna 204 je obsazená');
  await expect(warning).toContainText('Žáci už mají hodinu');
  await expect(page.getByRole('button', { name: 'Přesto uložit' })).toBeVisible();
});

test('a move can be undone from the lesson that it added', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, TIMETABLE);
  await startMathChange(page, 'Přesunout hodinu');
  await chooseOption(page, 'Hodina', '4. hodina');
  await clickButton(page, 'Uložit');
  await expect(getCell(page, 'Út 12. 1.', 2)).toContainText('Odpadá');

  await getCell(page, 'Út 12. 1.', 4).click();
  await clickButton(page, 'Vrátit změnu');
  await clickButton(page.getByRole('dialog'), 'Vrátit změnu');

  await expect(getCell(page, 'Út 12. 1.', 2)).toContainText('Nov');
  await expect(getCell(page, 'Út 12. 1.', 4)).toHaveCount(0);
});

test('a parent reads the note of a cancelled lesson', async ({ signInAs, school }) => {
  const adminPage = await signInAs(school.admin, TIMETABLE);
  await startMathChange(adminPage, 'Hodina odpadá');
  await adminPage.getByLabel('Poznámka').fill('Jdeme do divadla');
  await clickButton(adminPage, 'Uložit');
  await expect(getCell(adminPage, 'Út 12. 1.', 2)).toContainText('Odpadá');

  const page = await signInAs(school.parent, TIMETABLE);
  await expect(page.getByText('Jdeme do divadla')).toBeVisible();
});

test('a room change shows its badge and the new room', async ({ signInAs, school }) => {
  const adminPage = await signInAs(school.admin, { ...TIMETABLE, ...DESKTOP });
  await startMathChange(adminPage, 'Suplování nebo jiná učebna');
  await chooseOption(adminPage, 'Učebna', '305');
  await clickButton(adminPage, 'Uložit');
  await expect(getCell(adminPage, 'Út 12. 1.', 2)).toContainText('305');

  const page = await signInAs(school.eva, TIMETABLE);

  await expect(getCell(page, 'Út 12. 1.', 2)).toContainText(/305.*Učebna/);
  await expect(getCell(page, 'St 13. 1.', 2)).toContainText('204');
});

test("a lesson keeps the school's day and bell time on a device in Los Angeles", async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.eva, { ...TIMETABLE, timezoneId: 'America/Los_Angeles' });

  await getCell(page, 'Po 11. 1.', 1).click();

  await expect(page.getByText('Po 11. 1. · 1. hodina')).toBeVisible();
  await expect(page.getByText('8:00–8:45')).toBeVisible();
});

test('a lesson placed in even weeks skips the odd ones', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, { ...TIMETABLE, ...DESKTOP });
  await clickButton(page, 'Přidat hodinu: Čt 14. 1. · 5. hodina');
  await page.getByRole('dialog').getByText('Trvale').click();
  await chooseOption(page, 'Předmět a třída', 'Matematika');
  await chooseOption(page, 'Opakování', 'Sudé týdny');
  await clickButton(page, 'Uložit');
  await expect(getCell(page, 'Čt 14. 1.', 5)).toContainText('Alena Nováková');

  await clickButton(page, 'Další týden');
  await expect(getCell(page, 'Čt 21. 1.', 1)).toBeVisible();
  await expect(getCell(page, 'Čt 21. 1.', 5)).toHaveCount(0);
  await clickButton(page, 'Další týden');
  await expect(getCell(page, 'Čt 28. 1.', 5)).toBeVisible();
});

test('a teacher starts with their own week and can view a room and a student', async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.mathTeacher, TIMETABLE);
  await expect(getCell(page, 'Út 12. 1.', 2)).toContainText('7.A');
  await expect(getCell(page, 'Út 12. 1.', 1)).toHaveCount(0);

  await page.getByLabel('Čí rozvrh').getByText('Učebna').click();
  await chooseOption(page, 'Učebna', '305');
  await expect(getCell(page, 'Út 12. 1.', 1)).toContainText('7.B');

  await page.getByLabel('Čí rozvrh').getByText('Žák').click();
  await chooseOption(page, 'Žák', 'Horáková Eva');
  await expect(getCell(page, 'Út 12. 1.', 3)).toContainText('AJ');
});

test('the chosen week and class survive a reload', async ({ signInAs, school }) => {
  const page = await signInAs(school.admin, TIMETABLE);
  await chooseOption(page, 'Třída', '7.B');
  await clickButton(page, 'Další týden');
  await expect(page).toHaveURL(/week=2027-01-18/);

  await page.reload();

  await expect(getCell(page, 'Út 19. 1.', 1)).toHaveAccessibleName(/7\.B/);
});

test('the button for today returns to the current week and its plain address', async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.eva, { path: '/timetable?week=2027-03-01' });
  await clickButton(page, 'Dnes');

  await expect(getCell(page, 'Út 12. 1.', 1)).toBeVisible();
  await expect(page).toHaveURL(/\/timetable$/);
});

test('a parent switches between their children’s timetables', async ({ signInAs, school }) => {
  const page = await signInAs(school.otherParent, TIMETABLE);
  await expect(getCell(page, 'Út 12. 1.', 1)).toHaveAccessibleName(/7\.A/);

  await chooseOption(page, 'Dítě', 'Sofie');

  await expect(getCell(page, 'Út 12. 1.', 1)).toHaveAccessibleName(/7\.B/);
});

test('Saturday at the school opens next week, though it is Friday on the device', async ({
  signInAs,
  server,
  school,
}) => {
  server.setTime('2027-01-15T23:30:00Z');
  const page = await signInAs(school.eva, TIMETABLE);

  await expect(getCell(page, 'Po 18. 1.', 1)).toBeVisible();
});

test('a holiday week offers the next school week', async ({ signInAs, school }) => {
  await school.insertRow('freeDay', {
    schoolYearId: school.schoolYear.id,
    name: 'Chřipkové prázdniny',
    fromDate: '2027-01-11',
    toDate: '2027-01-22',
  });
  const page = await signInAs(school.eva, TIMETABLE);
  await expect(page.getByText('Chřipkové prázdniny', { exact: true })).toBeVisible();

  await clickButton(page, 'Zobrazit 25.–29. ledna');

  await expect(getCell(page, 'Po 25. 1.', 1)).toBeVisible();
});

test('eleven periods scroll on a small phone while the days stay', async ({ signInAs, school }) => {
  for (const number of [7, 8, 9, 10, 11]) {
    const hour = number + 7;
    const period = await school.insertRow('period', {
      schoolYearId: school.schoolYear.id,
      number,
      label: String(number),
      startTime: `${hour}:00`,
      endTime: `${hour}:45`,
    });
    await school.insertRow('timetableEntry', {
      courseId: school.courses.math.id,
      weekday: 1,
      periodId: period.id,
      validFrom: '2026-09-01',
    });
  }
  const page = await signInAs(school.eva, { ...TIMETABLE, viewport: { width: 360, height: 740 } });
  const lastCell = getCell(page, 'Po 11. 1.', 11);

  await lastCell.hover();

  await expect(lastCell).toBeInViewport();
  await expect(getCell(page, 'Po 11. 1.', 1)).not.toBeInViewport();
  await expect(page.getByText('Po', { exact: true })).toBeInViewport();
});
