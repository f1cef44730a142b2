import { splitLinks } from './split-links.ts';

test.each([
  ['Viz https://example.org/výlet?den=1.', ['https://example.org/výlet?den=1']],
  ['(www.example.org)', ['http://www.example.org']],
  ['Pište na skola@example.org', ['mailto:skola@example.org']],
  ['javascript:alert(1) ftp://example.org //example.org tel:123', []],
  ['Nevím.to je vše', []],
])('%s links to %j and keeps its text', (text, expectedUrls) => {
  const parts = splitLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
