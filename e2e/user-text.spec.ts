import { TEST_TODAY } from '@sis/server/test/test-server';
import { expect, test } from './fixtures.ts';

const MARKUP = '<script>alert(1)</script><img src=x id=injected>';
/** The translation library's syntax for a placeholder and for a nested text. */
const TEMPLATE = '{{name}}\n$t(save)';

test('a name with markup and template syntax stays text on screens', async ({
  signInAs,
  server,
  school,
}) => {
  await server.db
    .updateTable('user')
    .set({ givenName: MARKUP, familyName: TEMPLATE })
    .where('id', '=', school.eva.id)
    .execute();
  const page = await signInAs(school.admin);

  for (const path of [
    `/admin/people/${school.eva.id}`,
    `/class-book/${school.entries.math[2].id}/${TEST_TODAY}`,
  ]) {
    await page.goto(path);
    await expect(page.getByText(MARKUP).filter({ visible: true }).first()).toContainText(TEMPLATE);
    await expect(page.locator('#injected')).toHaveCount(0);
  }
});
