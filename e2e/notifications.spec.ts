import { randomUUID } from 'node:crypto';
import { createAssessment } from '@sis/contract/grades';
import { getNotificationPreferences, NOTIFICATION_PAGE_SIZE } from '@sis/contract/notifications';
import { ensureTestAccount } from '@sis/server/test/test-accounts';
import { createTestAssignment } from '@sis/server/test/test-assignments';
import { createAssessmentInput } from '@sis/server/test/test-grades';
import { notifyUser } from '@sis/server/test/test-notifications';
import { TEST_TODAY } from '@sis/server/test/test-server';
import { expect, openTab, test } from './fixtures.ts';
import {
  listSystemNotifications,
  NOTIFICATIONS_ALLOWED,
  recordSystemNotifications,
  setPageVisibility,
  tapSystemNotification,
} from './system-notifications.ts';

const ABSENCE_ALERT = { title: 'Nový záznam v docházce', body: '' };
const MESSAGE_ALERT = { title: 'Nová zpráva', body: '' };

function getBell(page, unreadCount) {
  const name = unreadCount > 0 ? `Oznámení, nepřečtená: ${unreadCount}` : 'Oznámení';
  return page.getByRole('button', { name, exact: true });
}

function notifyAbsence(server, parent, student) {
  const content = { kind: 'absence', studentId: student.id, date: TEST_TODAY };
  return notifyUser(server, parent, { content });
}

async function waitForPushToken({ db }, user) {
  const tokens = db
    .selectFrom('pushToken')
    .innerJoin('session', 'session.id', 'pushToken.sessionId')
    .innerJoin('user', 'user.authId', 'session.accountId')
    .select('token')
    .where('user.id', '=', user.id);
  await expect.poll(() => tokens.execute()).toHaveLength(1);
}

test('an open Grades screen shows a new grade, and its notification opens the subject', async ({
  signInAs,
  server,
  school,
}) => {
  const page = await signInAs(school.parent, { path: '/grades' });
  await waitForPushToken(server, school.parent);
  await expect(getBell(page, 0)).toBeVisible();

  await server.actAs(school.mathTeacher).call(createAssessment, createAssessmentInput(school));

  await expect(page.getByRole('button', { name: /Matematika.*2,00/ })).toBeVisible();
  await getBell(page, 1).click();
  await page.getByRole('button', { name: /Nová známka.*Matematika · Zlomky/ }).click();
  await expect(page.getByRole('heading', { name: 'Matematika' })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/grades/subjects/${school.subjects.math.id}`));
});

test('the notification of an assignment opens it', async ({ signInAs, server, school }) => {
  await createTestAssignment(server, school);
  const page = await signInAs(school.eva, { path: '/notifications' });

  await page.getByRole('button', { name: /Nový úkol.*Zlomky/ }).click();

  await expect(page.getByText('Cvičení 4 a 5.')).toBeVisible();
});

test('a browser that has not decided on the permission offers to allow it', async ({
  signInAs,
  school,
}) => {
  const page = await signInAs(school.parent, { path: '/notifications' });
  const allowButton = page.getByRole('button', { name: 'Povolit' });
  await expect(allowButton).toBeVisible();
  await page.context().grantPermissions(['notifications']);

  await allowButton.click();

  await expect(allowButton).toBeHidden();
});

test('opening a notification about a child selects that child', async ({
  signInAs,
  server,
  school,
}) => {
  await notifyAbsence(server, school.otherParent, school.otherStudent);
  const page = await signInAs(school.otherParent);
  await expect(page.getByRole('button', { name: /Jan · 7\.A/ })).toBeVisible();

  await getBell(page, 1).click();
  await page.getByRole('button', { name: /Absence ve výuce.*Sofie/ }).click();

  await expect(page.getByRole('heading', { name: 'Docházka' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Sofie · 7\.B/ })).toBeVisible();
  await expect(getBell(page, 0)).toBeVisible();
});

test('reaching a subject through its tab marks its notification as read', async ({
  signInAs,
  server,
  school,
}) => {
  await notifyAbsence(server, school.otherParent, school.jan);
  await notifyAbsence(server, school.otherParent, school.otherStudent);
  const page = await signInAs(school.otherParent, { path: '/notifications' });
  await expect(page.getByRole('button', { name: /Absence ve výuce/ })).toHaveCount(2);
  await page.getByRole('button', { name: 'Zpět' }).click();

  await openTab(page, 'Docházka');

  await expect(getBell(page, 1)).toBeVisible();
});

test('older notifications are on the next page', async ({ signInAs, server, school }) => {
  const content = {
    kind: 'excuseDecided',
    excuseId: randomUUID(),
    studentId: school.eva.id,
    decision: 'rejected',
    reason: 'Chybí potvrzení',
  };
  await notifyUser(server, school.parent, { content });
  for (let index = 0; index < NOTIFICATION_PAGE_SIZE; index++) {
    await notifyUser(server, school.parent);
  }
  const page = await signInAs(school.parent, { path: '/notifications' });

  await page.getByRole('button', { name: 'Zobrazit další' }).click();

  await expect(page.getByText('Důvod: Chybí potvrzení')).toBeVisible();
});

test('marking all as read clears the bell on another device', async ({
  signInAs,
  server,
  school,
}) => {
  await notifyUser(server, school.parent);
  const otherDevice = await signInAs(school.parent);
  await expect(getBell(otherDevice, 1)).toBeVisible();
  const page = await signInAs(school.parent, { path: '/notifications' });

  await page.getByRole('button', { name: 'Označit vše jako přečtené' }).click();

  await expect(getBell(otherDevice, 0)).toBeVisible();
});

test('changed settings are saved', async ({ signInAs, server, school }) => {
  const page = await signInAs(school.parent, { path: '/settings' });
  await page.getByRole('button', { name: /Na co a kdy upozorňovat/ }).click();

  await page.getByRole('switch', { name: 'Úkoly' }).click();
  await page.getByRole('switch', { name: 'Doba klidu' }).click();
  await page.getByLabel('Od', { exact: true }).fill('20:15');

  await expect
    .poll(() => server.actAs(school.parent).call(getNotificationPreferences))
    .toMatchObject({ mutedCategories: ['assignments'], hasQuietHours: true, quietFrom: '20:15' });
});

test('a setting that cannot be saved is reported and undone', async ({ signInAs, school }) => {
  const page = await signInAs(school.parent, {
    path: '/settings/notifications',
    ...NOTIFICATIONS_ALLOWED,
  });
  const toggle = page.getByRole('switch', { name: 'Posílat oznámení' });
  await expect(toggle).toBeChecked();
  await page.context().setOffline(true);

  await toggle.click();

  await expect(
    page.getByText('Server není dostupný. Zkontrolujte připojení a zkuste to znovu.'),
  ).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('with a denied permission Settings says that messages still arrive', async ({
  signInAs,
  school,
}) => {
  // Granting no permission denies all of them.
  const page = await signInAs(school.parent, { path: '/settings', permissions: [] });
  await expect(page.getByRole('alert')).toContainText('Zprávy vám dál chodí do aplikace.');
});

test('a hidden app raises one generic system notification for each push', async ({
  signInAs,
  server,
  school,
}) => {
  const page = await signInAs(school.parent, NOTIFICATIONS_ALLOWED);
  await waitForPushToken(server, school.parent);
  await recordSystemNotifications(page);
  await setPageVisibility(page, 'hidden');

  await notifyAbsence(server, school.parent, school.eva);
  await expect.poll(() => server.listPushes(school.parent)).toHaveLength(1);
  await expect(getBell(page, 1)).toBeVisible();
  await notifyUser(server, school.parent);
  await expect(getBell(page, 2)).toBeVisible();

  await expect.poll(() => listSystemNotifications(page)).toEqual([ABSENCE_ALERT, MESSAGE_ALERT]);
});

test("a tap on a system notification opens its subject in the recipient's profile", async ({
  signInAs,
  server,
  school,
}) => {
  const teacher = await school.createUser('teacher', 'Lucie', 'Horáková', {
    email: school.parent.email,
  });
  const page = await signInAs(teacher, NOTIFICATIONS_ALLOWED);
  await waitForPushToken(server, teacher);
  await ensureTestAccount(server.services, school.parent);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Třídní kniha' })).toBeVisible();
  await notifyUser(server, teacher);
  await expect(getBell(page, 1)).toBeVisible();
  await recordSystemNotifications(page);
  await setPageVisibility(page, 'hidden');
  await notifyAbsence(server, school.parent, school.eva);
  await expect.poll(() => listSystemNotifications(page)).toContainEqual(ABSENCE_ALERT);

  await tapSystemNotification(page, ABSENCE_ALERT.title);

  await expect(page.getByRole('heading', { name: 'Docházka' })).toBeVisible();
  await expect(page.getByText('Eva · 7.A').filter({ visible: true })).toBeVisible();
});

test("a phone's browser notifies through a service worker, and a tap opens the subject", async ({
  signInAs,
  server,
  school,
}) => {
  const page = await signInAs(school.parent, { ...NOTIFICATIONS_ALLOWED, serviceWorkers: 'allow' });
  await waitForPushToken(server, school.parent);
  await page.evaluate(() => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  });
  await setPageVisibility(page, 'hidden');
  const pendingWorker = page
    .context()
    .waitForEvent('serviceworker', (worker) => worker.url().endsWith('/notification-worker.js'));

  await notifyAbsence(server, school.parent, school.eva);

  const worker = await pendingWorker;
  await expect
    .poll(() =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(({ title }) => title),
      ),
    )
    .toEqual([ABSENCE_ALERT.title]);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const event = new NotificationEvent('notificationclick', { notification });
    // Only a real tap may extend the event and focus a window.
    event.waitUntil = (task) => task.catch(() => {});
    self.dispatchEvent(event);
  });
  await expect(page.getByRole('heading', { name: 'Docházka' })).toBeVisible();
});

test.describe('without a push sender', () => {
  let pushSender;
  test.beforeEach(({ server }) => {
    pushSender = server.services.pushSender;
    server.services.pushSender = undefined;
  });
  test.afterEach(({ server }) => {
    server.services.pushSender = pushSender;
  });

  test('a hidden app still raises a system notification', async ({ signInAs, server, school }) => {
    const page = await signInAs(school.parent, NOTIFICATIONS_ALLOWED);
    await recordSystemNotifications(page);
    await setPageVisibility(page, 'hidden');

    await notifyUser(server, school.parent);

    await expect.poll(() => listSystemNotifications(page)).toEqual([MESSAGE_ALERT]);
    expect(server.listPushes(school.parent)).toEqual([]);
  });
});
