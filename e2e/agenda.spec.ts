import { createTestAssignment } from '@sis/server/test/test-assignments';
import {
  assignSubstitute,
  cancelLesson,
  createPlannedTest,
  TEST_TOMORROW,
} from '@sis/server/test/test-planned-tests';
import { insertAttendance, insertGrade } from '@sis/server/test/test-records';
import { reloadAfterWrites } from './device-storage.ts';
import { expect, openTab, test } from './fixtures.ts';

const FAMILY = { tag: '@family' };
const TUESDAY_EVENING = '2027-01-12T18:00:00Z';

const getCard = (page) => page.getByRole('link', { name: /^Dnes a zítra/ });
const getButton = (parent, name) => parent.getByRole('button', { name });

test(
  'in the evening the card and its page are about tomorrow',
  FAMILY,
  async ({ server, school, signInAs }) => {
    await cancelLesson(school, 'czech');
    await createPlannedTest(server, school);
    await createTestAssignment(server, school, { title: 'Slovní úlohy', dueDate: TEST_TOMORROW });
    await insertGrade(school);
    server.setTime(TUESDAY_EVENING);
    const page = await signInAs(school.eva);
    await expect(getCard(page)).toContainText('Zítra začíná až v 8:55');
    await expect(getCard(page)).toContainText(
      'Český jazyk odpadá · Písemka: Matematika · 1 úkol k odevzdání',
    );

    await getCard(page).click();
    await expect(page.getByText('8:55–10:45')).toBeVisible();
    for (const name of [
      /Český jazyk.*Odpadá/,
      'Zlomky',
      'Slovní úlohy',
      'Matematika · Opakování',
    ]) {
      await expect(getButton(page, name)).toBeVisible();
    }
  },
);

test(
  'on Friday afternoon the card is about Monday',
  FAMILY,
  async ({ server, school, signInAs }) => {
    await cancelLesson(school, 'english', '2027-01-18');
    server.setTime('2027-01-15T14:00:00Z');
    await expect(getCard(await signInAs(school.parent))).toContainText('V pondělí končí už v 9:40');
  },
);

test('in a holiday the card names the first day after it', FAMILY, async ({ school, signInAs }) => {
  await school.insertRow('freeDay', {
    schoolYearId: school.schoolYear.id,
    name: 'Chřipkové prázdniny',
    fromDate: '2027-01-11',
    toDate: '2027-01-22',
  });
  const card = getCard(await signInAs(school.parent));
  await expect(card).toContainText('V pondělí 25. 1. škola 8:00–10:45');
  await expect(card).toContainText('Do té doby: Chřipkové prázdniny');
});

test(
  'offline the next morning, the saved agenda is about today',
  FAMILY,
  async ({ server, school, signInAs }) => {
    await cancelLesson(school, 'czech');
    server.setTime(TUESDAY_EVENING);
    const page = await signInAs(school.eva);
    await expect(getCard(page)).toContainText('Zítra začíná až v 8:55');
    await page.route('**/api/**', (route) => route.abort());
    await page.clock.setSystemTime('2027-01-13T06:00:00Z');
    await reloadAfterWrites(page);
    await expect(getCard(page)).toContainText('Dnes začíná až v 8:55');
  },
);

test(
  'a parent excuses both absent children at once',
  FAMILY,
  async ({ server, school, signInAs }) => {
    await insertAttendance(server, school, { student: school.jan, course: 'czech' });
    await insertAttendance(server, school, { student: school.otherStudent, course: 'otherMath' });
    const page = await signInAs(school.otherParent);
    await getCard(page).click();
    const banners = page.getByRole('group').getByRole('alert');
    await expect(banners).toHaveCount(2);

    await banners.first().click();
    await expect(page.getByRole('checkbox', { name: 'Jan · 7.A' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Sofie · 7.B' })).toBeChecked();
    await page.getByRole('textbox', { name: 'Důvod' }).fill('Chřipka');
    await getButton(page, 'Odeslat omluvenku').click();
    await expect(getButton(page, 'Chřipka')).toContainText('Čeká na schválení');

    await page.goto('/timetable/today');
    await expect(page.getByRole('heading', { name: 'Sofie · 7.B' })).toBeVisible();
    await expect(banners).toHaveCount(0);
  },
);

test(
  "a teacher's card has the current lesson, a cover and what waits",
  FAMILY,
  async ({ school, signInAs }) => {
    await assignSubstitute(school, 'english', school.mathTeacher);
    const page = await signInAs(school.mathTeacher, { path: '/timetable' });
    await expect(getCard(page)).toContainText('Teď: Matematika · 7.A · 204');
    await expect(getCard(page)).toContainText(/Zítra suplujete · \d+\snezapsaných hodin/);
    await getCard(page).click();
    await expect(getButton(page, /Anglický jazyk.*Suplování/)).toBeVisible();
    await getButton(page, /Matematika.*Teď/).click();
    await expect(page).toHaveURL(/class-book\/.*2027-01-12/);
  },
);

test(
  'an absence lists the topic, work and test of the missed lesson only',
  FAMILY,
  async ({ server, school, signInAs }) => {
    await createPlannedTest(server, school, { title: 'Čtvrtletní práce' });
    server.setTime('2027-01-13T12:00:00Z');
    await createTestAssignment(server, school, { title: 'Slovní úlohy' });
    await insertAttendance(server, school, { date: TEST_TOMORROW });
    await insertAttendance(server, school, {
      date: TEST_TOMORROW,
      course: 'czech',
      status: 'present',
    });
    await server.db
      .updateTable('lesson')
      .set({ topic: 'Krácení zlomků' })
      .where('courseId', '=', school.courses.math.id)
      .execute();

    const page = await signInAs(school.eva);
    await openTab(page, 'Docházka');
    await getButton(page, 'Co dohnat').click();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Matematika']);
    await expect(page.getByRole('main')).toContainText(
      /Krácení zlomků.*Čtvrtletní práce.*Slovní úlohy/,
    );
  },
);
