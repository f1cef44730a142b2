import { normalizeSearchText } from '@sis/rules/names';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

/** zxcvbn scores a password below 2 if it expects it within the first million guesses. */
const MIN_SCORE = 2;

/** What people here try first. The library's list is mostly English. */
const LOCAL_WORDS = [
  'heslo',
  'mojeheslo',
  'noveheslo',
  'skola',
  'ucitel',
  'ucitelka',
  'rodic',
  'maminka',
  'ahoj',
];

const estimator = new ZxcvbnFactory({
  dictionary: { passwords: dictionary['passwords-common'] },
  graphs: adjacencyGraphs,
  // The estimate runs on the event loop, and its cost grows steeply with both of these.
  maxLength: 32,
  l33tMaxSubstitutions: 16,
});

/** Whether `password` is common, or made of `personalTexts` such as a name. */
export function isGuessablePassword(password: string, personalTexts: string[]): boolean {
  const texts = personalTexts.map(normalizeSearchText);
  const words = [...LOCAL_WORDS, ...texts, ...texts.flatMap((text) => text.match(/\w+/g) ?? [])];
  return estimator.check(normalizeSearchText(password), words).score < MIN_SCORE;
}
