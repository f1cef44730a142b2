import { setLanguage } from '@sis/contract/profile';
import { createReportCardActions } from '@sis/server/test/test-report-cards';
import { SIGNED_OUT_PATHS } from './screens-paths.ts';
import { loadSampleSchools } from '../dev/sample-schools/load-sample-schools.ts';
import { test as base, DESKTOP, expect } from './fixtures.ts';
import { createScreenAuditor } from './screens-audit.ts';
import { listSampleUrls } from './screens-params.ts';

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };
const WALK_TIMEOUT_MS = 600_000;

// Each role is checked at 360 px. Languages, themes and schools are spread over the walks.
const WALKS = [
  ['admin', 'czech', 'cs', 'light', SMALL_PHONE],
  ['admin', 'slovak', 'en', 'dark', DESKTOP],
  ['classTeacher', 'slovak', 'sk', 'dark', SMALL_PHONE],
  ['parent', 'czech', 'en', 'light', SMALL_PHONE],
  ['student', 'slovak', 'sk', 'dark', SMALL_PHONE],
] as const;

const test = base.extend({
  sampleSchools: [
    async ({ workerServer }, provide) => provide(await loadSampleSchools(workerServer.services)),
    { scope: 'worker', timeout: WALK_TIMEOUT_MS },
  ],
});

async function checkScreens(page, urls) {
  const auditor = createScreenAuditor(page, page.url());
  // Repeats the launch, so that its requests and errors are recorded too.
  await page.reload();
  await expect(page.getByRole('heading').first()).toBeVisible();
  for (const url of urls) {
    await auditor.openScreen(url);
    expect.soft(await auditor.listProblems(), url).toEqual([]);
  }
}

test.describe('screens are accessible, translated and private', { tag: '@screens' }, () => {
  test.describe.configure({ timeout: WALK_TIMEOUT_MS });

  for (const [persona, schoolKey, language, colorScheme, { viewport }] of WALKS) {
    test(`${persona}: ${language}, ${colorScheme}, ${viewport.width} px`, async ({
      sampleSchools,
      server,
      signInAs,
    }) => {
      const sampleSchool = sampleSchools[schoolKey];
      const user = sampleSchool.personas[persona];
      await server.actAs(user).call(setLanguage, { language });
      const page = await signInAs(user, { colorScheme, viewport });

      await checkScreens(page, await listSampleUrls(server, sampleSchool, user));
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
