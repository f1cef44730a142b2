import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { ASSIGNMENT_PAGE_SIZE } from '@sis/contract/assignments';
import { MAX_FILE_BYTES } from '@sis/contract/files';
import { ensureTestAccount } from '@sis/server/test/test-accounts';
import { AFTER_DUE_AT, createTestAssignment } from '@sis/server/test/test-assignments';
import { reloadAfterWrites } from './device-storage.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';

const UPLOAD_URL = /\/api\/files\?/;

const getButton = (parent, name) => parent.getByRole('button', { name });
const getCountTile = (page, name) => page.getByRole('group', { name, exact: true });
const getDetailPath = ({ key }) => `/assignments/${key.assignmentId}`;

async function chooseFile(page, name, buffer = Buffer.from('42')) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Vybrat soubor').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function downloadByButton(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test(
  'the roster shows one submitted and two missing',
  { tag: '@check-9' },
  async ({ signInAs, school }) => {
    const teacherPage = await signInAs(school.mathTeacher);
    await openTab(teacherPage, 'Úkoly');
    await getButton(teacherPage, 'Nový úkol').click();
    await teacherPage.getByLabel('Název').fill('Slovní úlohy');
    await getButton(teacherPage, 'Zadat úkol').click();
    await expect(getCountTile(teacherPage, 'Chybí: 3')).toBeVisible();

    const content = randomBytes(300_000);
    const studentPage = await signInAs(school.eva);
    await openTab(studentPage, 'Úkoly');
    await getButton(studentPage, 'Slovní úlohy').click();
    await chooseFile(studentPage, 'Řešení č. 1.heic', content);
    await expect(getButton(studentPage, 'Stáhnout Řešení č. 1.heic')).toBeVisible();

    await expect(getCountTile(teacherPage, 'Odevzdáno: 1')).toBeVisible();
    await expect(getCountTile(teacherPage, 'Chybí: 2')).toBeVisible();
    const download = await downloadByButton(teacherPage, 'Stáhnout Řešení');
    expect(download.name).toBe('Řešení č. 1.heic');
    expect(download.content.equals(content)).toBe(true);
  },
);

test.describe('a teacher', () => {
  test("gets the selected course's next lesson as the due time", async ({ signInAs, school }) => {
    const page = await signInAs(school.admin, { path: '/assignments/new' });
    await expect(page.locator('input[type=date]')).toHaveValue('2027-01-13');
    await getButton(page, 'Předmět a třída').click();
    await page.getByRole('radio', { name: 'Anglický jazyk' }).click();
    await expect(page.locator('input[type=time]')).toHaveValue('10:00');
  });

  test('keeps a draft with its attachment across a reload', async ({ signInAs, school }) => {
    const page = await signInAs(school.mathTeacher, { path: '/assignments/new', ...DESKTOP });
    await page.getByLabel('Název').fill('Pracovní list');
    await page.getByRole('radio', { name: 'Pá 15. 1.' }).click();
    await chooseFile(page, 'list.pdf');
    await expect(getButton(page, 'Odebrat list.pdf')).toBeVisible();

    await reloadAfterWrites(page);
    await getButton(page, 'Zadat úkol').click();
    await expect(page.getByRole('heading', { name: 'Pracovní list' })).toBeVisible();
    await expect(page.getByText('Termín: Pátek 15. 1., 8:55')).toBeVisible();
    await expect(getButton(page, 'Stáhnout list.pdf')).toBeVisible();
  });

  test('clears a late flag by extending the due date', async ({ signInAs, server, school }) => {
    const assignment = await createTestAssignment(server, school);
    server.setTime(AFTER_DUE_AT);
    await assignment.submitFile(school.eva);
    const page = await signInAs(school.mathTeacher, { path: getDetailPath(assignment) });
    await expect(getCountTile(page, 'Pozdě: 1')).toBeVisible();

    await getButton(page, 'Upravit úkol').click();
    await page.locator('input[type=date]').fill('2027-01-18');
    await getButton(page, 'Uložit').click();
    await expect(getCountTile(page, 'Odevzdáno: 1')).toBeVisible();
  });

  test('grades two students into one column', async ({ signInAs, server, school }) => {
    const assignment = await createTestAssignment(server, school);
    const page = await signInAs(school.mathTeacher, { path: getDetailPath(assignment) });
    for (const name of ['Horáková Eva', 'Chalupa Jan']) {
      await getButton(page, `Známka: ${name}`).click();
      await page.getByRole('radio', { name: '2', exact: true }).click();
      await getButton(page, 'Uložit').click();
      await expect(getButton(page, `Známka: ${name}, 2`)).toBeVisible();
    }
    const columns = await server.db
      .selectFrom('assessment')
      .select(['title', 'type'])
      .where('schoolId', '=', school.id)
      .execute();
    expect(columns).toEqual([{ title: 'Zlomky', type: 'homework' }]);
  });

  test('leaves no column by abandoning the grade form', async ({ signInAs, server, school }) => {
    const assignment = await createTestAssignment(server, school);
    const page = await signInAs(school.mathTeacher, { path: getDetailPath(assignment) });
    await getButton(page, 'Známka: Horáková Eva').click();
    await expect(page.getByRole('radio', { name: '2', exact: true })).toBeVisible();
    await getButton(page, 'Zpět').click();
    const columns = server.db
      .selectFrom('assessment')
      .select('id')
      .where('schoolId', '=', school.id);
    await expect.poll(() => columns.execute()).toEqual([]);
  });

  test('downloads every file as one archive', async ({ signInAs, server, school }) => {
    const content = randomBytes(1000);
    await (await createTestAssignment(server, school)).submitFile(school.eva, 'úkol.txt', content);
    const page = await signInAs(school.mathTeacher, { path: '/assignments', ...DESKTOP });
    const archive = await downloadByButton(page, 'Stáhnout vše');
    expect(archive.name).toBe('Zlomky - 7.A.zip');
    expect(archive.content.includes(content)).toBe(true);
  });

  test('reminds the missing students once', async ({ signInAs, server, school }) => {
    const assignment = await createTestAssignment(server, school);
    await assignment.submitFile(school.eva);
    const page = await signInAs(school.mathTeacher, { path: getDetailPath(assignment) });
    await getButton(page, 'Připomenout').click();
    await expect(page.getByText('Upozornění dostanou 2 žáci')).toBeVisible();
    await getButton(page, 'Odeslat připomínku').click();
    await expect(getButton(page, 'Připomenuto')).toBeDisabled();
  });

  test('sees the next assignment after deleting one', async ({ signInAs, server, school }) => {
    await createTestAssignment(server, school);
    await createTestAssignment(server, school, { title: 'Procenta', dueDate: '2027-01-20' });
    const page = await signInAs(school.mathTeacher, { path: '/assignments', ...DESKTOP });
    await getButton(page, 'Smazat úkol').click();
    await page.getByRole('button', { name: 'Smazat', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Procenta' })).toBeVisible();
    await expect(getButton(page, 'Zlomky')).toBeHidden();
  });
});

test.describe('a student', () => {
  test('ticks work that has no file as done', async ({ signInAs, server, school }) => {
    await createTestAssignment(server, school, { requiresFile: false });
    const page = await signInAs(school.eva, { path: '/assignments', ...DESKTOP });
    await getButton(page, 'Označit jako hotové').click();
    await expect(page.getByText('Žádný úkol nečeká')).toBeVisible();
    await expect(getButton(page, 'Ještě nemám hotovo')).toBeVisible();
  });

  test('is warned that replacing a file makes it late', async ({ signInAs, server, school }) => {
    const assignment = await createTestAssignment(server, school);
    await assignment.submitFile(school.eva, 'první.txt');
    server.setTime(AFTER_DUE_AT);
    const page = await signInAs(school.eva, { path: getDetailPath(assignment) });
    await expect(page.getByText('bude označena jako pozdní')).toBeVisible();
    await chooseFile(page, 'oprava.txt');
    await expect(page.getByText('Odevzdáno pozdě')).toBeVisible();
    await expect(getButton(page, 'Stáhnout')).toHaveAccessibleName('Stáhnout oprava.txt');
  });

  test('is told the limit when a file is too large', async ({ signInAs, server, school }) => {
    const assignment = await createTestAssignment(server, school);
    const page = await signInAs(school.eva, { path: getDetailPath(assignment) });
    await chooseFile(page, 'video.mp4', Buffer.alloc(MAX_FILE_BYTES + 1));
    await expect(page.getByRole('alert').filter({ hasText: '20 MB' })).toBeVisible();
  });

  test('retries a failed upload without picking the file again', async ({
    signInAs,
    server,
    school,
  }) => {
    const assignment = await createTestAssignment(server, school);
    const page = await signInAs(school.eva, { path: getDetailPath(assignment) });
    await page.route(UPLOAD_URL, (route) => route.abort(), { times: 1 });
    await chooseFile(page, 'foto.jpg');
    await getButton(page, 'Zkusit znovu').click();
    await expect(getButton(page, 'Stáhnout foto.jpg')).toBeVisible();
  });

  test('cancels a stalled upload', async ({ signInAs, server, school }) => {
    const assignment = await createTestAssignment(server, school);
    const page = await signInAs(school.eva, { path: getDetailPath(assignment) });
    await page.route(UPLOAD_URL, () => {});
    await chooseFile(page, 'foto.jpg');
    await expect(page.getByRole('progressbar', { name: 'Nahrávání' })).toBeVisible();
    await getButton(page, 'Zrušit nahrávání').click();
    await expect(getButton(page, 'Vybrat soubor')).toBeVisible();
    await expect(page.getByText('Zatím neodevzdáno')).toBeVisible();
  });

  test('loads a long list page by page', async ({ signInAs, server, school }) => {
    for (let index = 0; index <= ASSIGNMENT_PAGE_SIZE; index++) {
      await createTestAssignment(server, school);
    }
    const page = await signInAs(school.eva, { path: '/assignments' });
    await expect(getButton(page, 'Zlomky')).toHaveCount(ASSIGNMENT_PAGE_SIZE);
    await getButton(page, 'Zobrazit další').click();
    await expect(getButton(page, 'Zlomky')).toHaveCount(ASSIGNMENT_PAGE_SIZE + 1);
  });
});

test("a parent sees the state of the selected child's work", async ({
  signInAs,
  server,
  school,
}) => {
  await (await createTestAssignment(server, school)).submitFile(school.jan);
  await createTestAssignment(server, school, {
    title: 'Procenta',
    teacher: school.otherTeacher,
    courseId: school.courses.otherMath.id,
  });
  await ensureTestAccount(server.services, school.otherStudent);
  const page = await signInAs(school.otherParent, { path: '/assignments', ...DESKTOP });
  await expect(page.getByText('Žádný úkol nečeká')).toBeVisible();

  await getButton(page, 'Jan · 7.A').click();
  await page.getByRole('radio', { name: 'Sofie' }).click();
  await expect(page.getByText('Zatím neodevzdáno')).toBeVisible();
  await expect(getButton(page, 'Vybrat soubor')).toBeHidden();
});

test('a parent hands in a file for a child without an account', async ({
  signInAs,
  server,
  school,
}) => {
  const assignment = await createTestAssignment(server, school);
  const page = await signInAs(school.parent, { path: getDetailPath(assignment) });
  await chooseFile(page, 'foto.jpg');
  await expect(getButton(page, 'Stáhnout foto.jpg')).toBeVisible();
  expect(await assignment.getStatuses()).toMatchObject({ 'Horáková Eva': 'submitted' });
});

test('a form cannot be saved while its attachment uploads', async ({ signInAs, school }) => {
  const page = await signInAs(school.mathTeacher, { path: '/assignments/new' });
  await page.route(UPLOAD_URL, () => {});
  await chooseFile(page, 'list.pdf');
  await expect(getButton(page, 'Čeká se na nahrání souboru')).toBeDisabled();
  await expect(getButton(page, 'Zadat úkol')).toBeHidden();
  await getButton(page, 'Zrušit nahrávání').click();
  await expect(getButton(page, 'Zadat úkol')).toBeEnabled();
});
