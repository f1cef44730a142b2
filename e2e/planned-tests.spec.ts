import { cancelLesson, createPlannedTest } from '@sis/server/test/test-planned-tests';
import { expect, test } from './fixtures.ts';

const TEACHING = { tag: '@teaching' };

const getButton = (parent, name) => parent.getByRole('button', { name });

test(
  "a teacher sees the load and announces a test, which appears in a student's timetable",
  TEACHING,
  async ({ server, school, signInAs }) => {
    await createPlannedTest(server, school, { course: 'czech', title: 'Diktát' });
    await createPlannedTest(server, school, {
      course: 'english',
      title: 'Unit 4',
      date: '2027-01-15',
    });
    const studentPage = await signInAs(school.jan);
    const page = await signInAs(school.mathTeacher, { path: '/timetable' });
    await getButton(page, /^St 13\. 1\..*Matematika/).click();
    await getButton(page, 'Ohlásit písemku').click();
    await expect(page.getByText('Ten den: 1 · Ten týden: 2')).toBeVisible();

    await getButton(page, 'Termín').click();
    await page.getByRole('dialog').getByText('Čt 14. 1. · 2. hodina').click();
    await expect(page.getByText('Ten den: 0 · Ten týden: 2')).toBeVisible();
    await page.getByLabel('Název').fill('Zlomky');
    await getButton(page, 'Ohlásit písemku').click();
    await expect(getButton(studentPage, /^Čt 14\. 1\..*Matematika.*Písemka/)).toBeVisible();
  },
);

test(
  'a test whose lesson is cancelled waits for a new date',
  TEACHING,
  async ({ server, school, signInAs }) => {
    await createPlannedTest(server, school);
    await cancelLesson(school, 'math');
    const page = await signInAs(school.mathTeacher, { path: '/timetable/today' });
    await getButton(page, 'Vybrat nový termín: Zlomky').click();
    await getButton(page, /^Vybrat nový termín$/).click();
    await getButton(page, /^Termín/).click();
    await page.getByRole('dialog').getByText('Pá 15. 1. · 2. hodina').click();
    await getButton(page, 'Uložit').click();
    await expect(getButton(page, 'Upravit')).toBeVisible();
    await expect(page.getByRole('main')).toContainText('Pá 15. 1. · 2. hodina');
  },
);

test(
  'a test that has taken place opens as its grade column',
  TEACHING,
  async ({ server, school, signInAs }) => {
    await createPlannedTest(server, school);
    server.setTime('2027-01-13T12:00:00Z');
    const page = await signInAs(school.mathTeacher, { path: '/timetable/today' });
    await getButton(page, 'Oznámkovat: Zlomky').click();
    await getButton(page, 'Zapsat známky').click();
    await expect(page.getByLabel('Téma')).toHaveValue('Zlomky');
    await expect(getButton(page, 'Váha 6')).toBeVisible();
  },
);

test(
  'a test counts as graded once its first grade is saved',
  TEACHING,
  async ({ server, school, signInAs }) => {
    await createPlannedTest(server, school);
    server.setTime('2027-01-13T12:00:00Z');
    const page = await signInAs(school.mathTeacher, { path: '/timetable/today' });
    await getButton(page, 'Oznámkovat: Zlomky').click();
    await getButton(page, 'Zapsat známky').click();
    await page
      .getByRole('radiogroup', { name: 'Horáková Eva' })
      .getByRole('radio', { name: '2' })
      .click();
    await getButton(page, 'Uložit').click();
    await expect(getButton(page, 'Zapsat známky')).toBeVisible();
    await expect(getButton(page, 'Upravit')).toBeHidden();
  },
);
