import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures.ts';

for (const [buttonName, expectedFileName, expectedSignature] of [
  ['Stáhnout PDF', 'Třídní kniha 7.A 1. pololetí 2026-27.pdf', /^%PDF/],
  ['Stáhnout XLSX: Žáci', 'Žáci 1. pololetí 2026-27.xlsx', /^PK/],
  ['Stáhnout ZIP', 'ZŠ Lipová 2027-01-12.zip', /^PK/],
]) {
  test(`management downloads "${expectedFileName}"`, async ({ signInAs, school }) => {
    const page = await signInAs(school.admin, { path: '/admin?section=exports' });
    const pendingDownload = page.waitForEvent('download');
    await page.getByRole('button', { name: buttonName }).click();

    const download = await pendingDownload;
    expect(download.suggestedFilename()).toBe(expectedFileName);
    expect(await readFile(await download.path(), 'latin1')).toMatch(expectedSignature);
  });
}
