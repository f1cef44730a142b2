import { test as base, expect } from '@playwright/test';
import { serveWebApp, WEB_BUILD_DIRECTORY } from '@sis/server/http/web-app';
import { startWorker } from '@sis/server/jobs/worker';
import { ensureTestAccount, TEST_PASSWORD } from '@sis/server/test/test-accounts';
import { createTestSchool } from '@sis/server/test/test-school';
import { createTestServer, TEST_NOW } from '@sis/server/test/test-server';

export { expect };

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

/** Opens a tab of the bottom bar or the sidebar, or one under "More". */
export async function openTab(page, name) {
  await expect(page.getByRole('tab').first()).toBeVisible();
  const tab = page.getByRole('tab', { name: new RegExp(`^${name}`) });
  if (await tab.isVisible()) {
    await tab.click();
    return;
  }
  await page.getByRole('tab').last().click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Resolves at the server's first frame. The app is then signed in and misses no live event. */
function waitForLiveConnection(page) {
  return new Promise((resolve) => {
    page.on('websocket', (socket) => socket.once('framereceived', resolve));
  });
}

export const test = base.extend({
  webBuildDirectory: [WEB_BUILD_DIRECTORY, { scope: 'worker', option: true }],

  /** The real server with its job worker and the browser build; one for each Playwright worker. */
  workerServer: [
    async ({ webBuildDirectory }, provide) => {
      const server = await createTestServer();
      await serveWebApp(server.fastify, webBuildDirectory);
      server.services.config.publicUrl = await server.fastify.listen({
        host: '127.0.0.1',
        port: 0,
      });
      // Schedules follow the real clock, so a periodic job would run during an arbitrary test.
      const worker = await startWorker(server.services, server.database.pool, console.error, {
        cronItems: [],
      });
      await provide(server);
      await worker.stop();
      await server.close();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, provide) {
    workerServer.setTime(TEST_NOW);
    await provide(workerServer);
  },

  /** A new school for each test; see `createTestSchool`. */
  async school({ server }, provide) {
    await provide(await createTestSchool(server));
  },

  /** Returns a blank page on a new device whose clock starts at the server's time. */
  async openDevice({ browser, server }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext({
        baseURL: server.services.config.publicUrl,
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.clock.setSystemTime(server.services.clock());
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** Signs `user` in through the sign-in screen on a new device, and returns the page at `path`. */
  async signInAs({ openDevice, server }, provide) {
    await provide(async (user, { path = '/', isOwnDevice = true, ...contextOptions } = {}) => {
      const account = await ensureTestAccount(server.services, user);
      const page = await openDevice(contextOptions);
      const liveConnection = waitForLiveConnection(page);
      await page.goto(path);
      await page.getByLabel('E-mail').fill(account.email);
      await page.getByRole('checkbox').setChecked(isOwnDevice);
      await page.locator('input[type=password]').fill(TEST_PASSWORD);
      await page.keyboard.press('Enter');
      await expect(page.locator('input[type=password]')).toBeHidden();
      await liveConnection;
      return page;
    });
  },
});
