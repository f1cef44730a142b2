import { execFile } from 'node:child_process';
import { cp, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HEADERS } from '@sis/contract/route';
import { WEB_BUILD_DIRECTORY } from '@sis/server/http/web-app';
import { expect, openTab, test } from './fixtures.ts';
import { EVA, readStatus, saveOption } from './offline-steps.ts';

const DEPLOYMENT_DIRECTORY = join(WEB_BUILD_DIRECTORY, '../web-update-test');
const BUILD_TIMEOUT_MS = 400_000;

// The server starts before the test deploys its first build here.
await mkdir(DEPLOYMENT_DIRECTORY, { recursive: true });
test.use({ webBuildDirectory: DEPLOYMENT_DIRECTORY });

function deployNewBuild(version) {
  return promisify(execFile)(
    'npm',
    ['run', 'build', '-w', '@sis/app', '--', DEPLOYMENT_DIRECTORY],
    { env: { ...process.env, APP_VERSION: version } },
  );
}

/** Fails every command, while reads and the download of an update still work. */
function blockCommands(page) {
  return page
    .context()
    .route('**/api/**', (route) =>
      HEADERS.commandId in route.request().headers() ? route.abort() : route.fallback(),
    );
}

test(
  'a downloaded update starts only after the tap, and unsent work survives it',
  { tag: '@check-12' },
  async ({ signInAs, server, school }) => {
    test.setTimeout(BUILD_TIMEOUT_MS);
    await cp(WEB_BUILD_DIRECTORY, DEPLOYMENT_DIRECTORY, { recursive: true });
    const page = await signInAs(school.mathTeacher, { serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await page.getByRole('button', { name: 'Matematika' }).first().click();
    await blockCommands(page);
    await saveOption(page, EVA, 'Chybí');
    await page.getByRole('textbox', { name: 'Téma' }).fill('Sčítání zlomků');
    const lessonUrl = page.url();
    await page.getByRole('button', { name: 'Zpět' }).click();
    await openTab(page, 'Nastavení');
    await page.getByRole('button', { name: 'Aktualizace aplikace' }).click();
    const oldVersion = await page
      .getByRole('main')
      .getByText(/^Verze /)
      .textContent();

    await deployNewBuild('99.0.0');
    await page.getByRole('button', { name: 'Zkontrolovat nyní' }).click();
    const restartButton = page.getByRole('button', { name: 'Restartovat a použít' });
    await expect(restartButton).toBeVisible();
    await expect(page.getByRole('main').getByText(oldVersion)).toBeVisible();

    await restartButton.click();
    await expect(page.getByRole('main').getByText('Verze 99.0.0')).toBeVisible();
    await page.goto(lessonUrl);
    await expect(page.getByRole('textbox', { name: 'Téma' })).toHaveValue('Sčítání zlomků');
    expect(await readStatus(server, school.eva)).toBeUndefined();
    await page.context().unrouteAll();
    await expect.poll(() => readStatus(server, school.eva), { timeout: 60_000 }).toBe('absent');
  },
);
