import { getLocalTime } from '@sis/rules/local-time';
import { parseCalendar } from '@sis/server/test/parse-calendar';
import { expect, openTab, test } from './fixtures.ts';

async function createAddress(page) {
  await openTab(page, 'Nastavení');
  await page.getByRole('button', { name: 'Rozvrh v kalendáři' }).click();
  await page.getByRole('button', { name: 'Vytvořit soukromou adresu' }).click();
  return page.getByText(/calendar\.ics$/).innerText();
}

test(
  'the feed has 08:00 lessons on both sides of the clock change',
  { tag: '@family' },
  async ({ school, signInAs }) => {
    const url = await createAddress(await signInAs(school.parent));
    const { events } = parseCalendar(await (await fetch(url)).text());
    const startTimes = events
      .filter(({ summary }) => summary === 'Český jazyk')
      .map(({ start }) => getLocalTime(new Date(start), 'Europe/Prague'));
    expect(startTimes).toContainEqual({ date: '2027-03-26', time: '08:00' });
    expect(startTimes).toContainEqual({ date: '2027-03-29', time: '08:00' });
  },
);

test('turning the feed off ends its address', { tag: '@family' }, async ({ school, signInAs }) => {
  const page = await signInAs(school.eva);
  const url = await createAddress(page);
  expect((await fetch(url)).status).toBe(200);
  await page.getByRole('button', { name: 'Vypnout' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Vypnout' }).click();
  await expect(page.getByRole('button', { name: 'Vytvořit soukromou adresu' })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
