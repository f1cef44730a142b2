import { createMessenger } from '@sis/server/test/test-messages';
import { TEST_NOW } from '@sis/server/test/test-server';
import { reloadAfterWrites } from './device-storage.ts';
import { DESKTOP, expect, openTab, test } from './fixtures.ts';
import {
  listSystemNotifications,
  NOTIFICATIONS_ALLOWED,
  recordSystemNotifications,
  setPageVisibility,
} from './system-notifications.ts';

const SEND_URL = '**/api/conversations/*/messages/*';

const getThreadPath = ({ conversationId }) => `/conversations/${conversationId}`;
const getComposer = (page) => page.getByRole('textbox', { name: 'Zpráva', exact: true });
const getBubble = (page, hasText) => page.getByRole('article').filter({ hasText });
const getButton = (scope, name) => scope.getByRole('button', { name });

async function sendText(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, /^Odeslat$/).click();
}

async function createDirectConversation(server, school) {
  const teacher = createMessenger(server, school.classTeacher);
  const direct = await teacher.openDirect(school.parent);
  await teacher.sendMessage(direct, 'Dobrý den');
  return { teacher, direct, path: getThreadPath(direct) };
}

test('a message arrives live, and as a generic push when the app is hidden @check-10', async ({
  signInAs,
  server,
  school,
}) => {
  const parentPage = await signInAs(school.parent, NOTIFICATIONS_ALLOWED);
  const teacherPage = await signInAs(school.classTeacher, { path: '/messages', ...DESKTOP });
  await recordSystemNotifications(parentPage);
  await getButton(teacherPage, 'Nová zpráva').click();
  await teacherPage.getByRole('searchbox', { name: 'Hledat jméno' }).fill('lucie horakova');
  await teacherPage.getByRole('checkbox', { name: 'Lucie Horáková' }).click();
  await getButton(teacherPage, 'Napsat zprávu').click();
  await getComposer(teacherPage).fill('Dobrý den');
  await teacherPage.keyboard.press('Enter');

  await expect(parentPage.getByRole('tab', { name: /Zprávy/ })).toContainText('1');
  await openTab(parentPage, 'Zprávy');
  await getButton(parentPage, /Petra Horká.*Dobrý den/).click();
  await sendText(parentPage, 'Děkuji');
  await expect(getBubble(teacherPage, 'Děkuji')).toBeVisible();
  await sendText(teacherPage, 'Není zač');
  await expect(getBubble(parentPage, 'Není zač')).toBeVisible();
  const parent = createMessenger(server, school.parent);
  await expect.poll(parent.countUnread).toBe(0);
  expect(await listSystemNotifications(parentPage)).toEqual([]);

  await setPageVisibility(parentPage, 'hidden');
  await sendText(teacherPage, 'Eva zapomněla úkol');

  await expect
    .poll(() => listSystemNotifications(parentPage))
    .toContainEqual({ title: 'Nová zpráva', body: '' });
  await expect
    .poll(() => server.listPushes(school.parent).at(-1))
    .toMatchObject({ title: 'Nová zpráva', data: { conversationId: expect.any(String) } });
  expect(JSON.stringify(server.listPushes(school.parent))).not.toMatch(/Eva|Horká|úkol/);
  await expect(getBubble(parentPage, 'Eva zapomněla úkol')).toBeVisible();
  expect(await parent.countUnread()).toBe(1);
  await setPageVisibility(parentPage, 'visible');
  await expect.poll(parent.countUnread).toBe(0);
});

test('the list counts the unread messages of a conversation', async ({
  signInAs,
  server,
  school,
}) => {
  const { teacher, direct } = await createDirectConversation(server, school);
  await teacher.sendMessage(direct, 'Přijďte prosím zítra');

  const page = await signInAs(school.parent, { path: '/messages' });

  await expect(getButton(page, /Petra Horká/).getByText('2', { exact: true })).toBeVisible();
});

test('an unsent message survives a restart and is sent by a retry', async ({
  signInAs,
  server,
  school,
}) => {
  const { teacher, direct, path } = await createDirectConversation(server, school);
  const page = await signInAs(school.parent, { path });
  await page.route(SEND_URL, (route) => route.abort());
  await sendText(page, 'Eva je nemocná');
  await expect(page.getByText('Neodesláno', { exact: true })).toBeVisible();

  await page.unroute(SEND_URL);
  await reloadAfterWrites(page);
  await getButton(page, 'Zkusit znovu').click();

  await expect.poll(() => teacher.listBodies(direct)).toEqual(['Dobrý den', 'Eva je nemocná']);
  await expect(getButton(page, 'Zkusit znovu')).toBeHidden();
});

test('a message whose reply is lost is not doubled', async ({ signInAs, server, school }) => {
  const { teacher, direct, path } = await createDirectConversation(server, school);
  const page = await signInAs(school.parent, { path });
  let attemptCount = 0;
  await page.route(SEND_URL, async (route) => {
    await route.fetch();
    await route.abort();
    attemptCount += 1;
  });

  await sendText(page, 'Eva je nemocná');

  await expect.poll(() => attemptCount).toBe(3);
  await expect(getBubble(page, 'Eva je nemocná')).toHaveCount(1);
  await expect(page.getByText('Neodesláno')).toHaveCount(0);
  expect(await teacher.listBodies(direct)).toEqual(['Dobrý den', 'Eva je nemocná']);
});

test('a draft with a line break is kept over a reload', async ({ signInAs, server, school }) => {
  const { path } = await createDirectConversation(server, school);
  const page = await signInAs(school.parent, { path, ...DESKTOP });
  await getComposer(page).fill('Dobrý den,');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Eva');
  await expect(getButton(page, /Koncept: Dobrý den, Eva/)).toBeVisible();

  await reloadAfterWrites(page);

  await expect(getComposer(page)).toHaveValue('Dobrý den,\nEva');
});

test('a long thread opens at its end and pages back to its first day', async ({
  signInAs,
  server,
  school,
}) => {
  server.setTime('2027-01-11T08:00:00Z');
  const { teacher, direct, path } = await createDirectConversation(server, school);
  server.setTime(TEST_NOW);
  for (let number = 1; number <= 70; number++) {
    await teacher.sendMessage(direct, `Bod ${number}.`);
  }
  const page = await signInAs(school.parent, { path });
  await expect(getBubble(page, 'Bod 70.')).toBeInViewport();
  await teacher.sendMessage(direct, 'Bod 71.');
  await expect(getBubble(page, 'Bod 71.')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Včera')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await expect(getBubble(page, 'Dobrý den')).toBeInViewport();

  await sendText(page, 'Rozumím');
  await expect(getBubble(page, 'Rozumím')).toBeInViewport();
});

test('messages sent while the socket is down arrive on reconnect', async ({
  signInAs,
  server,
  school,
}) => {
  const { teacher, direct, path } = await createDirectConversation(server, school);
  const page = await signInAs(school.parent, { path });
  await expect.poll(createMessenger(server, school.parent).countUnread).toBe(0);

  server.fastify.websocketServer.clients.forEach((socket) => socket.terminate());
  await teacher.sendMessage(direct, 'Během výpadku');

  await expect(page.getByRole('article')).toHaveText([/Dobrý den/, /Během výpadku/]);
});

test('markup stays text and only a web address becomes a link', async ({
  signInAs,
  server,
  school,
}) => {
  const { teacher, direct, path } = await createDirectConversation(server, school);
  await teacher.sendMessage(direct, '<b>Viz</b> javascript:alert(1) https://example.org/plan.');
  const page = await signInAs(school.parent, { path });

  const link = getBubble(page, '<b>Viz</b>').getByRole('link');
  await expect(link).toHaveAttribute('href', 'https://example.org/plan');
  await expect(link).toHaveAttribute('rel', 'noopener noreferrer');
});

test("a teacher creates a group of a class's students", async ({ signInAs, school }) => {
  const page = await signInAs(school.classTeacher, { path: '/messages/new' });
  await page.getByRole('radio', { name: 'Žáci' }).click();
  await getButton(page, /Všechny třídy/).click();
  await page.getByRole('dialog').getByText('7.A').click();
  await getButton(page, 'Vybrat všechny (3)').click();
  await getButton(page, 'Vytvořit skupinu').click();
  await page.getByLabel('Název skupiny').fill('Výlet');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Výlet' })).toBeVisible();
  await expect(page.getByText('4 účastníci')).toBeVisible();
});

test('a participant renames, extends, mutes and leaves a group', async ({
  signInAs,
  server,
  school,
}) => {
  const group = await createMessenger(server, school.jan).createGroup([school.eva]);
  const page = await signInAs(school.eva, { path: getThreadPath(group) });
  await getButton(page, 'Podrobnosti').click();

  await getButton(page, 'Přejmenovat').click();
  await page.getByLabel('Název skupiny').fill('Referát');
  await getButton(page, 'Uložit').click();
  await getButton(page, 'Přidat lidi').click();
  await page.getByRole('checkbox', { name: 'Petr Čermák' }).click();
  await getButton(page, /^Přidat$/).click();
  await expect(page.getByRole('heading', { name: '3 účastníci' })).toBeVisible();
  await page.getByRole('switch', { name: 'Ztlumit' }).click();
  await expect
    .poll(() => createMessenger(server, school.eva).listConversations())
    .toMatchObject([{ title: 'Referát', isMuted: true }]);

  await getButton(page, 'Opustit skupinu').click();
  await getButton(page.getByRole('dialog'), 'Opustit skupinu').click();
  await expect(page.getByText('Vyberte, komu chcete napsat.')).toBeVisible();
});

test("the sender of an announcement sees a parent's confirmation live", async ({
  signInAs,
  school,
}) => {
  const teacherPage = await signInAs(school.classTeacher, { path: '/messages', ...DESKTOP });
  await getButton(teacherPage, 'Nové sdělení').click();
  await teacherPage.getByRole('checkbox', { name: 'Žáci' }).click();
  await teacherPage.getByLabel('Předmět').fill('Třídní schůzky');
  await teacherPage.getByLabel('Text sdělení').fill('Ve čtvrtek v 17:00.');
  await teacherPage.getByRole('switch', { name: 'Vyžádat potvrzení' }).click();
  await getButton(teacherPage, 'Odeslat sdělení').click();
  await expect(getButton(teacherPage, 'Přečteno: 0 z 2')).toBeVisible();

  const parentPage = await signInAs(school.parent, { path: '/messages' });
  await getButton(parentPage, /Třídní schůzky.*Čeká na potvrzení/).click();
  await getButton(parentPage, 'Potvrdit přečtení').click();
  await expect(getComposer(parentPage)).toHaveCount(0);

  await getButton(teacherPage, /Přečteno: 1 z 2.*Potvrzeno: 1 z 2/).click();
  await teacherPage.getByRole('radio', { name: 'Nepotvrzeno' }).click();
  await expect(teacherPage.getByText('Tomáš Chalupa')).toBeVisible();
  await expect(teacherPage.getByText('Lucie Horáková')).toBeHidden();
});

test('management resolves a report without seeing the rest of the thread', async ({
  signInAs,
  server,
  school,
}) => {
  const jan = createMessenger(server, school.jan);
  const direct = await jan.openDirect(school.eva);
  await createMessenger(server, school.eva).sendMessage(direct, 'Soukromá věc');
  await jan.sendMessage(direct, 'Nikdo tě tu nechce');
  const page = await signInAs(school.eva, { path: getThreadPath(direct) });
  await getButton(page, 'Možnosti zprávy').click();
  await getButton(page, 'Nahlásit vedení školy').click();
  await page.getByLabel('Důvod').fill('Píše mi to každý den');
  await getButton(page, 'Nahlásit vedení školy').click();

  const adminPage = await signInAs(school.admin, { path: '/messages' });
  await getButton(adminPage, 'Nahlášené zprávy').click();
  await expect(adminPage.getByText('Nikdo tě tu nechce')).toBeVisible();
  await expect(adminPage.getByText('Soukromá věc')).toHaveCount(0);
  await getButton(adminPage, 'Označit jako vyřízené').click();
  await expect(adminPage.getByText('Žádná nahlášení')).toBeVisible();
});
