import { listIndexedDbKeys } from './device-storage.ts';
import { expect, openTab, test } from './fixtures.ts';
import {
  EVA,
  getLessonPath,
  getStudentOption,
  queueAbsence,
  readStatus,
  submitSignIn,
} from './offline-steps.ts';

const OFFLINE = { tag: '@offline' };

const getPasswordField = (page) => page.locator('input[type=password]');
const listTabStorageKeys = (page) => page.evaluate(() => Object.keys(sessionStorage));

async function hasRefreshCookie(page) {
  const cookies = await page.context().cookies();
  return cookies.some(({ name }) => name === 'refresh_token');
}

test(
  'sign-out warns of unsent work and leaves nothing behind, also offline',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const page = await queueAbsence(signInAs, school);
    await page.getByRole('button', { name: 'Zpět' }).click();
    await openTab(page, 'Nastavení');

    await page.getByRole('button', { name: 'Odhlásit se' }).click();
    await expect(page.getByRole('dialog')).toContainText('1 změna se ještě nedostala do školy.');
    await page.getByRole('button', { name: 'Smazat a odhlásit' }).click();
    await expect(getPasswordField(page)).toBeVisible();
    expect(await hasRefreshCookie(page)).toBe(true);

    const context = page.context();
    await page.close();
    await context.setOffline(false);
    const nextTab = await context.newPage();
    await nextTab.goto('/');
    await expect(getPasswordField(nextTab)).toBeVisible();
    await expect.poll(() => listIndexedDbKeys(nextTab)).toEqual([]);
    expect(await hasRefreshCookie(nextTab)).toBe(false);
    expect(await readStatus(server, school.eva)).toBeUndefined();
  },
);

test('sign-out reaches the other tabs and their caches', OFFLINE, async ({ signInAs, school }) => {
  const firstTab = await signInAs(school.mathTeacher, { path: '/settings', isOwnDevice: false });
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(getLessonPath(school));
  await expect(getStudentOption(secondTab, EVA, 'Chybí')).toBeVisible();

  await firstTab.getByRole('button', { name: 'Odhlásit se' }).click();

  await expect(getPasswordField(secondTab)).toBeVisible();
  await expect.poll(() => listTabStorageKeys(secondTab)).toEqual([]);
});

test('a shared computer keeps the cache only in the tab', OFFLINE, async ({ signInAs, school }) => {
  const page = await queueAbsence(signInAs, school, { isOwnDevice: false });

  const cacheKey = expect.stringMatching(/^cache\//);
  expect(await listTabStorageKeys(page)).toContainEqual(cacheKey);
  expect(await listIndexedDbKeys(page)).not.toContainEqual(cacheKey);
});

test(
  'unsent work survives the idle timeout of a shared computer',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const page = await queueAbsence(signInAs, school, { isOwnDevice: false });

    await page.clock.fastForward('31:00');
    await expect(getPasswordField(page)).toBeVisible();
    expect(await listTabStorageKeys(page)).toEqual([]);
    await page.context().setOffline(false);
    await submitSignIn(page, school.mathTeacher);

    await expect.poll(() => readStatus(server, school.eva)).toBe('absent');
  },
);

test(
  'unsent work survives a session that expired on the server',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const page = await queueAbsence(signInAs, school);
    server.setTime('2027-05-01T08:00:00Z');

    await page.context().setOffline(false);
    await expect(page.getByText('Vaše přihlášení skončilo')).toBeVisible();
    expect(await readStatus(server, school.eva)).toBeUndefined();
    await submitSignIn(page, school.mathTeacher);

    await expect.poll(() => readStatus(server, school.eva)).toBe('absent');
  },
);
