import { TEST_NOW } from '@sis/server/test/test-server';
import { expect, test } from './fixtures.ts';

test('a notification of a kind that the app does not know leads to App Updates', async ({
  signInAs,
  school,
}) => {
  await school.insertRow('notification', {
    userId: school.parent.id,
    content: { kind: 'addedInLaterVersion' },
    createdAt: TEST_NOW,
  });
  const page = await signInAs(school.parent, { path: '/notifications' });

  await page.getByRole('button', { name: 'po aktualizaci aplikace' }).click();

  await expect(page.getByRole('heading', { name: 'Aktualizace aplikace' })).toBeVisible();
});
