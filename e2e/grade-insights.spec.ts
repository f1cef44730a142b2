import { createAssessment } from '@sis/contract/grades';
import { createAssessmentInput, createNewGrade } from '@sis/server/test/test-grades';
import { insertGrade } from '@sis/server/test/test-records';
import { DESKTOP, expect, test } from './fixtures.ts';
import { EVA, getVisibleText, goOffline, JAN } from './offline-steps.ts';

const getButton = (parent, name) => parent.getByRole('button', { name });
const getValueButton = (page, student) => getButton(page, `Známka: ${student}`);

/** Eva's mathematics average is 37 ÷ 14, shown as 2,64. */
async function insertMathGrades(school) {
  await insertGrade(school, { date: '2026-09-21', value: '1', weight: 2 });
  await insertGrade(school, { date: '2026-10-14', value: '4', weight: 3 });
  await insertGrade(school, { date: '2026-11-03', value: 'missed', weight: 5 });
  await insertGrade(school, { date: '2026-11-25', value: '3', weight: 5 });
  return insertGrade(school, { date: '2027-01-07', value: '2', weight: 4 });
}

async function openMath(signInAs, school, options = {}) {
  const page = await signInAs(school.parent, {
    ...options,
    path: `/grades/subjects/${school.subjects.math.id}`,
  });
  await expect(getButton(page, 'Co kdyby')).toBeVisible();
  return page;
}

async function openConversion(signInAs, school) {
  const page = await signInAs(school.mathTeacher, {
    path: `/grades/courses/${school.courses.math.id}/entry`,
  });
  await page.getByRole('radio', { name: 'Body' }).click();
  await page.getByLabel('Maximum bodů').fill('20');
  await page.getByRole('switch', { name: 'Doplnit známky podle procent' }).check();
  return page;
}

/** Eva has 18 of 20 points and the 1 that the default table gives. Returns the column's id. */
async function createConvertedColumn(server, school) {
  const grades = [createNewGrade(school.eva, '1', { points: 18 })];
  const input = createAssessmentInput(school, { maxPoints: 20, grades });
  await server.actAs(school.mathTeacher).call(createAssessment, input);
  return input.assessmentId;
}

async function listStoredValues(server, school) {
  const grades = await server.db
    .selectFrom('grade')
    .select('value')
    .where('schoolId', '=', school.id)
    .orderBy('value')
    .execute();
  return grades.map(({ value }) => value);
}

test(
  'a parent sees how an average came about',
  { tag: '@family' },
  async ({ signInAs, school, server }) => {
    const grade = await insertMathGrades(school);
    await server.db.updateTable('grade').set({ value: '1' }).where('id', '=', grade.id).execute();
    const page = await openMath(signInAs, school);

    await getButton(page, 'Jak vznikl průměr').click();

    await expect(page.getByText('4 × 3 = 12')).toBeVisible();
    await expect(page.getByText('33 ÷ 14 ≈ 2,36')).toBeVisible();
    await expect(page.getByText('3. 11. · Nepsáno')).toBeVisible();
    await expect(page.getByText('Známka: 2 → 1')).toBeVisible();
    await expect(page.getByRole('img', { name: /21\. září 1,00; 14\. října 2,80/ })).toBeVisible();
  },
);

test(
  'grades tried offline change only the preview',
  { tag: '@family' },
  async ({ signInAs, school, server }) => {
    await insertMathGrades(school);
    const page = await openMath(signInAs, school, { serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline(page);

    await getButton(page, 'Co kdyby').click();
    await getButton(page, 'Přidat známku 1').click();
    await getButton(page, 'Přidat známku 1').click();
    await expect(page.getByRole('status', { name: 'Výsledek' })).toContainText('2,44');

    await page.context().setOffline(false);
    await expect(getVisibleText(page, 'Bez připojení.')).toBeHidden();
    expect(await listStoredValues(server, school)).toHaveLength(5);
  },
);

test(
  'a goal names the grades and weights that reach it',
  { tag: '@family' },
  async ({ signInAs, school }) => {
    await insertMathGrades(school);
    const page = await openMath(signInAs, school);
    await getButton(page, 'Co kdyby').click();
    await page.getByRole('radio', { name: 'Dosáhnout cíle' }).click();
    await expect(page.getByText('S vahou alespoň 4')).toBeVisible();
    await expect(page.getByText('Průměr 2,50, vychází na 2 (váha 4)')).toBeVisible();
  },
);

test(
  'points convert offline, exactly at a bound',
  { tag: '@teaching' },
  async ({ signInAs, school, server }) => {
    const page = await openConversion(signInAs, school);
    await goOffline(page);
    await page.getByLabel(`Body: ${EVA}`).pressSequentially('18');
    await page.getByLabel(`Body: ${JAN}`).pressSequentially('17,99');
    await getButton(page, 'Uložit 2 známky').click();
    await page.context().setOffline(false);
    await expect.poll(() => listStoredValues(server, school)).toEqual(['1', '2']);
  },
);

test(
  'a new maximum converts again and keeps an override',
  { tag: '@teaching' },
  async ({ signInAs, school }) => {
    const page = await openConversion(signInAs, school);
    await page.getByLabel(`Body: ${EVA}`).fill('17');
    await page.getByLabel(`Body: ${JAN}`).fill('17');
    await getValueButton(page, EVA).click();
    await page.getByRole('dialog').getByRole('radio', { name: '1' }).click();
    await getButton(page, 'Hotovo').click();

    await page.getByLabel('Maximum bodů').fill('30');

    await expect(getValueButton(page, JAN)).toHaveText('3');
    await expect(getValueButton(page, EVA)).toHaveText('1');
    await getButton(page, 'Zrušit ruční změny').click();
    await expect(getValueButton(page, EVA)).toHaveText('3');
  },
);

test(
  "an edited table applies on the teacher's other device",
  { tag: '@teaching' },
  async ({ signInAs, school }) => {
    const page = await openConversion(signInAs, school);
    await getButton(page, 'Upravit tabulku').click();
    const saveButton = getButton(page.getByRole('dialog'), 'Uložit');
    await page.getByLabel('Známka 1 od').fill('70');
    await saveButton.click();
    await expect(page.getByText('Zadejte méně než u lepší známky.')).toBeVisible();
    await page.getByLabel('Známka 1 od').fill('82,5');
    await saveButton.click();
    await expect(saveButton).toBeHidden();

    const otherPage = await openConversion(signInAs, school);
    await otherPage.getByLabel(`Body: ${EVA}`).fill('16,5');
    await expect(getValueButton(otherPage, EVA)).toHaveText('1');
  },
);

test(
  'a converted column still converts when it is reopened',
  { tag: '@teaching' },
  async ({ signInAs, school, server }) => {
    const assessmentId = await createConvertedColumn(server, school);
    const page = await signInAs(school.mathTeacher, {
      path: `/grades/courses/${school.courses.math.id}/entry?assessmentId=${assessmentId}`,
    });
    await page.getByLabel(`Body: ${EVA}`).fill('10');
    await expect(getValueButton(page, EVA)).toHaveText('3');
  },
);

test(
  'points typed into a cell of a converted column get their value',
  { tag: '@teaching' },
  async ({ signInAs, school, server }) => {
    await createConvertedColumn(server, school);
    const page = await signInAs(school.mathTeacher, {
      ...DESKTOP,
      path: `/grades/courses/${school.courses.math.id}`,
    });
    await getButton(page, `${JAN}, Zlomky`).click();
    await page.keyboard.type('10');
    await page.keyboard.press('Enter');
    await expect.poll(() => listStoredValues(server, school)).toEqual(['1', '3']);
  },
);
