import { saveClassBookLesson } from '@sis/contract/class-book';
import { HEADERS } from '@sis/contract/route';
import { insertAttendance, insertGrade } from '@sis/server/test/test-records';
import { TEST_TODAY } from '@sis/server/test/test-server';
import { listIndexedDbKeys, waitUntilCached } from './device-storage.ts';
import { expect, openTab, test } from './fixtures.ts';
import {
  EVA,
  getLessonPath,
  getStudentOption,
  getVisibleText,
  goOffline,
  JAN,
  queueAbsence,
  readStatus,
  saveOption,
} from './offline-steps.ts';

const OFFLINE = { tag: '@offline' };

/** Records the status of each answered command. A tab also sends other writes, such as its push token. */
function recordCommandStatuses(context) {
  const statuses = [];
  context.on('response', (response) => {
    if (HEADERS.commandId in response.request().headers()) {
      statuses.push(response.status());
    }
  });
  return statuses;
}

test(
  'a lesson never opened before is recorded and graded offline',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const teacher = await signInAs(school.mathTeacher, { serviceWorkers: 'allow' });
    await teacher.waitForFunction(() => navigator.serviceWorker.controller);
    await waitUntilCached(teacher, `/lessons/${school.entries.math[2].id}/${TEST_TODAY}`);
    await waitUntilCached(teacher, `${school.courses.math.id}.*${school.firstSemester.id}`);
    await goOffline(teacher);
    await teacher.reload();

    await teacher.getByRole('button', { name: /Právě probíhá/ }).click();
    await saveOption(teacher, EVA, 'Chybí');
    await teacher.getByRole('button', { name: 'Známkovat' }).click();
    await saveOption(teacher, EVA, '2');
    await expect(teacher).toHaveURL(getLessonPath(school));
    await teacher.reload();
    await expect(getVisibleText(teacher, '2 neodeslané změny')).toBeVisible();
    await expect(getStudentOption(teacher, EVA, 'Chybí')).toBeChecked();
    expect(await readStatus(server, school.eva)).toBeUndefined();

    await teacher.context().setOffline(false);
    await expect(getVisibleText(teacher, /neodeslan/)).toBeHidden();

    const parent = await signInAs(school.parent, { path: '/attendance' });
    await expect(parent.getByRole('group', { name: 'Neomluveno: 1' })).toBeVisible();
    await parent.goto(`/grades/subjects/${school.subjects.math.id}`);
    await expect(getVisibleText(parent, '2,00').first()).toBeVisible();
    await expect(getVisibleText(parent, 'Chvalitebný · Alena Nováková')).toHaveCount(1);
  },
);

test(
  'a retry after a lost reply does not undo a later correction',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const page = await signInAs(school.mathTeacher, { path: getLessonPath(school) });
    await page.route('**/api/class-book/lessons/**', async (route) => {
      const response = await route.fetch();
      await (route.request().method() === 'GET' ? route.fulfill({ response }) : route.abort());
    });
    await saveOption(page, EVA, 'Chybí');
    await expect(getVisibleText(page, '1 neodeslaná změna')).toBeVisible();
    await expect.poll(() => readStatus(server, school.eva)).toBe('absent');
    await server.actAs(school.classTeacher).call(saveClassBookLesson, {
      entryId: school.entries.math[2].id,
      date: TEST_TODAY,
      marks: [
        {
          studentId: school.eva.id,
          status: 'late',
          lateMinutes: null,
          seen: { status: 'absent', lateMinutes: null },
        },
      ],
      defaultPresentIds: [],
      defaultAbsentIds: [],
    });
    // Without its receipt, the retry would now be the later edit.
    server.setTime('2027-01-12T08:18:00Z');

    await page.unrouteAll({ behavior: 'wait' });

    await expect(getStudentOption(page, EVA, 'Pozdě')).toBeChecked();
    await expect(getVisibleText(page, /neodeslan|Platí pozdější/)).toBeHidden();
    expect(await readStatus(server, school.eva)).toBe('late');
  },
);

test(
  'the edit made last stands although the other clock is a day ahead',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    await insertAttendance(server, school, { status: 'present' });
    const mathTeacher = await signInAs(school.mathTeacher, { path: getLessonPath(school) });
    await expect(getStudentOption(mathTeacher, EVA, 'Chybí')).toBeVisible();
    await mathTeacher.clock.setSystemTime('2027-01-13T08:12:00Z');
    await goOffline(mathTeacher);
    await saveOption(mathTeacher, EVA, 'Chybí');

    server.setTime('2027-01-12T08:25:00Z');
    const classTeacher = await signInAs(school.classTeacher, { path: getLessonPath(school) });
    await saveOption(classTeacher, EVA, 'Pozdě');
    await expect.poll(() => readStatus(server, school.eva)).toBe('late');

    server.setTime('2027-01-12T11:00:00Z');
    await mathTeacher.clock.setSystemTime('2027-01-13T11:00:00Z');
    await mathTeacher.context().setOffline(false);

    await expect(mathTeacher.getByRole('button', { name: /Platí pozdější/ })).toHaveText(
      'Eva Horáková: vy „Chybí“, Petra Horká „Pozdě“. Platí pozdější zápis „Pozdě“.',
    );
    await expect(getStudentOption(mathTeacher, EVA, 'Pozdě')).toBeChecked();
    expect(await readStatus(server, school.eva)).toBe('late');
  },
);

test(
  'two tabs share one outbox and send each command once',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const firstTab = await signInAs(school.mathTeacher, { path: getLessonPath(school) });
    const context = firstTab.context();
    const secondTab = await context.newPage();
    await secondTab.goto(getLessonPath(school));
    await expect(getStudentOption(secondTab, EVA, 'Chybí')).toBeVisible();
    await goOffline(firstTab);

    await saveOption(firstTab, EVA, 'Chybí');
    await expect(getStudentOption(secondTab, EVA, 'Chybí')).toBeChecked();
    await saveOption(secondTab, JAN, 'Pozdě');
    await expect(getVisibleText(firstTab, '2 neodeslané změny')).toBeVisible();
    const commandStatuses = recordCommandStatuses(context);
    await context.setOffline(false);

    for (const tab of [firstTab, secondTab]) {
      await expect(getVisibleText(tab, 'Zapsáno · chybí 1')).toBeVisible();
      await expect(getStudentOption(tab, JAN, 'Pozdě')).toBeChecked();
    }
    await expect
      .poll(() => listIndexedDbKeys(firstTab))
      .not.toContainEqual(expect.stringMatching(/^outbox\//));
    expect(commandStatuses).toEqual([200, 200]);
    expect(await readStatus(server, school.eva)).toBe('absent');
  },
);

test(
  'work refused by a closed semester stays listed until it is dismissed',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const page = await queueAbsence(signInAs, school);
    await server.db
      .updateTable('semester')
      .set({ state: 'closed' })
      .where('id', '=', school.firstSemester.id)
      .execute();

    await page.context().setOffline(false);
    await page.getByRole('button', { name: '1 změna byla odmítnuta' }).click();
    await expect(page).toHaveURL('/outbox');
    await page.reload();

    await expect(page.getByRole('alert')).toContainText('Pololetí je uzavřené');
    await expect(getVisibleText(page, `${EVA}: Chybí`)).toBeVisible();
    await page.getByRole('button', { name: 'Beru na vědomí' }).click();
    await expect(page.getByText('Všechno je odeslané')).toBeVisible();
  },
);

test(
  'a discarded command is not sent, and the next one is',
  OFFLINE,
  async ({ signInAs, server, school }) => {
    const page = await queueAbsence(signInAs, school);
    await saveOption(page, JAN, 'Pozdě');
    await page.getByRole('button', { name: '2 neodeslané změny' }).click();

    await page
      .getByRole('button', { name: /^Zahodit: Matematika/ })
      .first()
      .click();
    await page.getByRole('dialog').getByRole('button', { name: 'Zahodit' }).click();
    await expect(getVisibleText(page, `${EVA}: Chybí`)).toBeHidden();
    await page.context().setOffline(false);

    await expect(page.getByText('Všechno je odeslané')).toBeVisible();
    expect(await readStatus(server, school.jan)).toBe('late');
    expect(await readStatus(server, school.eva)).toBeUndefined();
  },
);

test(
  "one child's saved grades are not shown under another",
  OFFLINE,
  async ({ signInAs, school }) => {
    await insertGrade(school, { student: school.jan, value: '4' });
    const page = await signInAs(school.otherParent);
    const janAverage = getVisibleText(page, '4,00').first();
    async function selectChild(name) {
      await page.getByRole('button', { name: /^Dítě/ }).click();
      await page.getByRole('radio', { name }).click();
    }
    await openTab(page, 'Známky');
    await expect(janAverage).toBeVisible();
    await goOffline(page);

    await selectChild('Sofie');
    await expect(getVisibleText(page, 'Nepodařilo se načíst')).toBeVisible();
    await expect(janAverage).toBeHidden();

    await selectChild('Jan');
    await expect(janAverage).toBeVisible();
  },
);

test(
  'a family reads next week offline and sees the age of the data',
  OFFLINE,
  async ({ signInAs, school }) => {
    const page = await signInAs(school.parent, { serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await waitUntilCached(page, '2027-01-18');
    await goOffline(page);
    await page.clock.setSystemTime('2027-01-12T11:30:00Z');
    await page.reload();

    await page.getByRole('button', { name: 'Další týden' }).click();

    await expect(page).toHaveURL(/2027-01-18/);
    await expect(page.getByRole('button', { name: /Matematika/ }).first()).toBeVisible();
    await expect(getVisibleText(page, 'Aktualizováno před 3 h')).toBeVisible();
  },
);
