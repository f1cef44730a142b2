import { expect, test } from 'vitest';
import { renderMailPage } from './mail-page.ts';

test('markup in a mail does not become markup of the page', () => {
  const markup = '"><script>';
  const mail = { to: markup, subject: markup, text: markup, html: markup, link: markup };
  const page = renderMailPage([{ ...mail, receivedAt: new Date() }]);
  expect(page).toContain('&quot;&gt;&lt;script&gt;');
  expect(page).not.toContain('<script>');
});
