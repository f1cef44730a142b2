import { expect, test } from './fixtures.ts';

test('a Settings row that renders nothing draws no divider', async ({ signInAs, school }) => {
  // The row about the parents' view is only for adult students.
  const page = await signInAs(school.parent, { path: '/settings' });
  await expect(page.getByRole('separator').last()).toBeInViewport();
  const emptyRowDivider = page.locator('[role=separator]:only-child').first();
  await expect(emptyRowDivider).toBeAttached();
  await expect(emptyRowDivider).not.toBeInViewport();
});
