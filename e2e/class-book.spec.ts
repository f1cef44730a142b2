import { getLessonId } from '@sis/contract/lessons';
import { cancelLesson, getLessonKey, insertExcusedRange } from '@sis/server/test/test-class-book';
import { insertAttendance } from '@sis/server/test/test-records';
import { waitUntilCached } from './device-storage.ts';
import { expect, openTab, test } from './fixtures.ts';

function getLessonPath({ entryId, date }) {
  return `/class-book/${entryId}/${date}`;
}

function getToggle(page, studentName, status) {
  return page.getByRole('radiogroup', { name: studentName }).getByRole('radio', { name: status });
}

function getSaveButton(page) {
  return page.getByRole('button', { name: /^Uložit/ });
}

function openCurrentLesson(page) {
  return page.getByRole('button', { name: /Právě probíhá/ }).click();
}

async function saveLesson(page) {
  await getSaveButton(page).click();
  await expect(page.getByRole('status').filter({ hasText: 'Zapsáno' })).toBeVisible();
}

test('the parent sees a late and an absent mark @check-5', async ({ signInAs, school }) => {
  await school.insertRow('parentLink', {
    parentId: school.parent.id,
    studentId: school.petr.id,
    validFrom: '2026-09-01',
  });
  const teacher = await signInAs(school.mathTeacher);
  await openCurrentLesson(teacher);
  await teacher.getByLabel('Téma').fill('Sčítání zlomků');
  await getToggle(teacher, 'Čermák Petr', 'Chybí').click();
  await getToggle(teacher, 'Horáková Eva', 'Pozdě').click();
  await teacher.getByRole('button', { name: /Doplnit minuty/ }).click();
  await teacher.getByRole('radio', { name: '10 min' }).click();
  await saveLesson(teacher);

  const parent = await signInAs(school.parent);
  await openTab(parent, 'Docházka');
  for (const [child, status] of [
    ['Eva', 'Pozdě 10 min'],
    ['Petr', 'Neomluveno'],
  ]) {
    await parent.getByRole('button', { name: /^Dítě/ }).click();
    await parent.getByRole('radio', { name: child }).click();
    await expect(parent.getByRole('button', { name: /Úterý 12\. 1\./ })).toContainText(status);
  }
  await parent.getByRole('button', { name: /Úterý 12\. 1\./ }).click();
  await expect(parent.getByRole('dialog')).toContainText('Sčítání zlomků');
});

test('a lesson names its subject, class and room', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher, { path: getLessonPath(getLessonKey(school)) });

  await expect(page.getByRole('heading', { name: /Matematika.*7\.A/ })).toBeVisible();
  await expect(page.getByText('učebna 204').filter({ visible: true })).toBeVisible();
});

test('one absentee takes three taps from Home', async ({ signInAs, server, school }) => {
  const page = await signInAs(school.mathTeacher);

  await openCurrentLesson(page);
  await getToggle(page, 'Chalupa Jan', 'Chybí').click();
  await saveLesson(page);

  const marks = await server.db
    .selectFrom('attendance')
    .select(['studentId', 'status'])
    .where('schoolId', '=', school.id)
    .orderBy('status')
    .execute();
  expect(marks).toMatchObject([
    { status: 'present' },
    { status: 'present' },
    { status: 'absent', studentId: school.jan.id },
  ]);
});

test('a save shows as recorded before its refetch returns', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher, { path: getLessonPath(getLessonKey(school)) });
  await expect(getSaveButton(page)).toBeVisible();
  await page.route('**/class-book/lessons/**', async (route) => {
    if (route.request().method() === 'PUT') {
      await route.continue();
    }
  });

  await getSaveButton(page).click();

  await expect(page.getByRole('status').filter({ hasText: 'Zapsáno' })).toBeVisible();
});

test('a lesson without students offers no grading', async ({ signInAs, server, school }) => {
  await server.db
    .updateTable('enrollment')
    .set({ validTo: '2026-12-31' })
    .where('classId', '=', school.classA.id)
    .execute();
  const page = await signInAs(school.mathTeacher, { path: getLessonPath(getLessonKey(school)) });
  await expect(page.getByText('V této hodině nejsou žádní žáci')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Známkovat' })).toBeHidden();
});

test('Space selects a status', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher, { path: getLessonPath(getLessonKey(school)) });
  await getToggle(page, 'Chalupa Jan', 'Chybí').press('Space');
  await expect(getToggle(page, 'Chalupa Jan', 'Chybí')).toBeChecked();
});

test('a substitute keeps that lesson and no other', async ({ signInAs, school }) => {
  await school.insertRow('timetableChange', {
    ...getLessonKey(school),
    kind: 'substitute',
    substituteTeacherId: school.otherTeacher.id,
  });
  const page = await signInAs(school.otherTeacher);
  await openCurrentLesson(page);
  await getToggle(page, 'Horáková Eva', 'Chybí').click();
  await saveLesson(page);

  await page.goto(getLessonPath(getLessonKey(school, 'math', '2027-01-05')));

  await expect(page.getByText('Nepodařilo se načíst')).toBeVisible();
  await expect(page.getByText('Horáková Eva')).toBeHidden();
});

test('excused students and those absent earlier are offered as absent', async ({
  signInAs,
  server,
  school,
}) => {
  await insertAttendance(server, school, { student: school.jan, course: 'czech' });
  await insertExcusedRange(school, { toDate: '2027-01-13' });
  const page = await signInAs(school.mathTeacher);
  await openCurrentLesson(page);

  await expect(page.getByText('Absence i v 1. hodině')).toBeVisible();
  await expect(page.getByText('Omluveno do 13. 1.')).toBeVisible();
  await expect(getSaveButton(page)).toHaveText('Uložit · chybí 2');
});

test('unsaved marks survive leaving the lesson', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher);
  await openCurrentLesson(page);
  await getToggle(page, 'Chalupa Jan', 'Chybí').click();

  await page.getByRole('button', { name: 'Zpět' }).click();
  await page.getByRole('button', { name: /Neuloženo/ }).click();

  await expect(getToggle(page, 'Chalupa Jan', 'Chybí')).toBeChecked();
});

test('a cancelled lesson cannot be saved', async ({ signInAs, school }) => {
  await cancelLesson(school, getLessonKey(school));
  const page = await signInAs(school.mathTeacher, { path: getLessonPath(getLessonKey(school)) });

  await expect(page.getByText('Hodina odpadá.')).toBeVisible();
  await expect(getSaveButton(page)).toBeHidden();
});

test("on a Sunday, Home shows Monday's lessons", async ({ signInAs, server, school }) => {
  server.setTime('2027-01-17T10:00:00Z');
  const page = await signInAs(school.mathTeacher);

  await expect(page.getByRole('button', { name: /Další hodina/ })).toContainText('Po 18. 1.');
  await expect(page.getByRole('button', { name: /Zítra/ })).toContainText('Pondělí 18. 1.');
});

test("a class teacher corrects a mark in a colleague's lesson", async ({
  signInAs,
  server,
  school,
}) => {
  await insertAttendance(server, school);
  server.setTime('2027-01-12T08:20:00Z');
  const page = await signInAs(school.classTeacher);
  await page.getByRole('button', { name: /: Moje$/ }).click();
  await page.getByRole('radio', { name: '7.A' }).click();
  await openCurrentLesson(page);
  await getToggle(page, 'Horáková Eva', 'Přítomen').click();
  await saveLesson(page);

  await page.reload();

  await expect(getToggle(page, 'Horáková Eva', 'Přítomen')).toBeChecked();
});

test('Grade opens grade entry for the lesson', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher);
  await openCurrentLesson(page);

  await page.getByRole('button', { name: 'Známkovat' }).click();

  await expect(page.getByRole('heading', { name: 'Nové známky' })).toBeVisible();
});

test('a lesson that was never opened can be saved offline', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher);
  const mondayId = getLessonId(getLessonKey(school, 'math', '2027-01-11'));
  await waitUntilCached(page, mondayId);
  const mondayLesson = page.getByRole('button', { name: 'Pondělí 11. 1.' });
  await expect(mondayLesson).toBeVisible();
  await page.context().setOffline(true);

  await mondayLesson.click();
  await getToggle(page, 'Chalupa Jan', 'Chybí').click();
  await getSaveButton(page).click();

  await expect(page.getByRole('status').filter({ hasText: /^Čeká na odeslání$/ })).toBeVisible();
  await expect(getToggle(page, 'Chalupa Jan', 'Chybí')).toBeChecked();
});
