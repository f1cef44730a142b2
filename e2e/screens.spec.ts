import { setLanguage } from '@sis/contract/profile';
import { createReportCardActions } from '@sis/server/test/test-report-cards';
import { SIGNED_OUT_PATHS } from './screens-paths.ts';
import { loadSampleSchools } from '../dev/sample-schools/load-sample-schools.ts';
import { test as base, expect } from './fixtures.ts';
import { createScreenAuditor } from './screens-audit.ts';
import { injectAxe } from './screens-axe.ts';
import { listSampleScreens } from './screens-params.ts';
import { SMALL_PHONE, WALKS } from './screens-walks.ts';

const WALK_TIMEOUT_MS = 600_000;

const test = base.extend({
  sampleSchools: [
    async ({ workerServer }, provide) => provide(await loadSampleSchools(workerServer.services)),
    { scope: 'worker', timeout: WALK_TIMEOUT_MS },
  ],
});

async function checkScreens(page, urls) {
  const auditor = await createScreenAuditor(page);
  for (const url of urls) {
    await auditor.checkScreen(url);
  }
}

test.describe('screens are accessible, translated and private', { tag: '@screens' }, () => {
  test.describe.configure({ timeout: WALK_TIMEOUT_MS });

  for (const { persona, schoolKey, language, device, sheets } of WALKS) {
    test(`${persona}: ${language}, ${device.colorScheme}, ${device.viewport.width} px`, async ({
      sampleSchools,
      server,
      signInAs,
    }) => {
      const sampleSchool = sampleSchools[schoolKey];
      const user = sampleSchool.personas[persona];
      await server.actAs(user).call(setLanguage, { language });
      const page = await signInAs(user, device);
      const screens = await listSampleScreens(server, sampleSchool, user);
      expect(screens.map(({ path }) => path)).toEqual(expect.arrayContaining(Object.keys(sheets)));

      const auditor = await createScreenAuditor(page);
      for (const { path, url } of screens) {
        await auditor.checkScreen(url);
        for (const buttonName of sheets[path] ?? []) {
          await auditor.checkSheet(buttonName);
        }
      }
    });
  }

  test('signed out', async ({ openDevice }) => {
    const page = await openDevice(SMALL_PHONE);
    await page.goto('/');

    await checkScreens(
      page,
      SIGNED_OUT_PATHS.map((path) => `/${path}`),
    );
  });

  test('the audit reports a misnamed button, and a text style on a new background', async ({
    page,
  }) => {
    await page.setContent('<main><p>Black on white</p></main>');
    const listAxeViolations = await injectAxe(page);
    const main = page.getByRole('main');
    expect(await listAxeViolations(main)).toEqual([]);

    await main.evaluate((element) => {
      element.style.backgroundColor = '#333';
      element.innerHTML = '<p>Black on grey</p><button aria-label="Cancel">Save</button>';
    });

    expect(await listAxeViolations(main)).toEqual([
      expect.stringContaining('axe label-content-name-mismatch'),
      expect.stringContaining('axe color-contrast'),
    ]);
  });

  // The sample schools have no closed semester.
  test('an issued report card', async ({ school, server, signInAs }) => {
    const { saveResult, closeSemester, semesterId } = createReportCardActions(server, school);
    await saveResult('2');
    await closeSemester();
    const page = await signInAs(school.admin, SMALL_PHONE);

    await checkScreens(page, [
      `/report-cards/students/${school.eva.id}?semesterId=${semesterId}`,
      `/report-cards/students/${school.eva.id}/reissue?semesterId=${semesterId}`,
    ]);
  });
});
