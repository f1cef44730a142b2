import { LIVE_PATH } from '@sis/contract/live';
import { DESKTOP, expect, test } from './fixtures.ts';

async function recordViolations(page) {
  const violations = [];
  await page.exposeFunction('reportViolation', (violation) => violations.push(violation));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) =>
      window.reportViolation(`${event.effectiveDirective} ${event.blockedURI} ${event.sourceFile}`),
    ),
  );
  return violations;
}

for (const userKey of ['admin', 'classTeacher', 'parent']) {
  test(`no tab of the ${userKey} violates the content security policy`, async ({
    school,
    signInAs,
  }) => {
    const page = await signInAs(school[userKey], DESKTOP);
    const violations = await recordViolations(page);
    await page.reload();
    await expect(page.getByRole('tab').first()).toBeVisible();

    for (const tab of await page.getByRole('tablist').first().getByRole('tab').all()) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      await expect(page.getByRole('progressbar', { name: /Načít/ })).toHaveCount(0);
    }
    expect(violations).toEqual([]);
  });
}

test('the socket and the service worker run under the policy', async ({ school, signInAs }) => {
  const page = await signInAs(school.parent, { serviceWorkers: 'allow' });
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  const frames = [];
  page.on('websocket', (socket) => {
    if (socket.url().endsWith(LIVE_PATH)) {
      socket.on('framereceived', ({ payload }) => frames.push(JSON.parse(payload)));
    }
  });

  const response = await page.reload();

  expect(response.fromServiceWorker()).toBe(true);
  expect(response.headers()['content-security-policy']).toContain("script-src 'self';");
  await expect.poll(() => frames).toContainEqual(expect.objectContaining({ type: 'ready' }));
});

test('an inline script does not run', async ({ openDevice }) => {
  const page = await openDevice();
  const violations = await recordViolations(page);
  await page.goto('/');

  const hasRun = await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'window.hasRun = true';
    document.body.append(script);
    return window.hasRun === true;
  });

  expect(hasRun).toBe(false);
  await expect.poll(() => violations).toEqual([expect.stringMatching(/^script-src-elem inline/)]);
});
