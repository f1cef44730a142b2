import { addTexts } from './define-texts.ts';
import { i18n } from './i18n.ts';

addTexts('periodTest', {
  since: { cs: 'od {{label, period(noun: hodiny)}}', sk: '', en: '' },
});

test.each([
  ['2', 'od 2. hodiny'],
  [0, 'od 0. hodiny'],
  ['Oběd', 'od Oběd'],
])('the period labelled %s reads "%s"', (label, expected) => {
  expect(i18n.t('since', { ns: 'periodTest', lng: 'cs', label })).toBe(expected);
});
