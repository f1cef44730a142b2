import { TEST_PASSWORD } from '@sis/server/test/test-accounts';
import { TEST_TODAY } from '@sis/server/test/test-server';
import { expect } from './fixtures.ts';

export const EVA = 'Horáková Eva';
export const JAN = 'Chalupa Jan';

export function getLessonPath(school) {
  return `/class-book/${school.entries.math[2].id}/${TEST_TODAY}`;
}

/** Screens below the current one stay in the document, each with banners of its own. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getStudentOption(page, studentName, optionName) {
  return page
    .getByRole('radiogroup', { name: studentName })
    .getByRole('radio', { name: optionName });
}

export async function saveOption(page, studentName, optionName) {
  const saveButton = page.getByRole('button', { name: /^Uložit/ });
  await getStudentOption(page, studentName, optionName).click();
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'Bez připojení.')).toBeVisible();
}

/** Signs the mathematics teacher in and saves Eva's absence without a connection. */
export async function queueAbsence(signInAs, school, options = {}) {
  const page = await signInAs(school.mathTeacher, { path: getLessonPath(school), ...options });
  await expect(getStudentOption(page, EVA, 'Chybí')).toBeVisible();
  await goOffline(page);
  await saveOption(page, EVA, 'Chybí');
  return page;
}

export async function submitSignIn(page, user) {
  await page.getByLabel('E-mail').fill(user.email);
  await page.locator('input[type=password]').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
}

export async function readStatus(server, student) {
  const mark = await server.db
    .selectFrom('attendance')
    .select('status')
    .where('studentId', '=', student.id)
    .executeTakeFirst();
  return mark?.status;
}
