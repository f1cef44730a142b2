import { createAccountError } from '@sis/contract/accounts';
import { normalizeSearchText } from '@sis/rules/names';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import { hashPassword, runPasswordTask } from './passwords.ts';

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

/** Refuses a common `password`, or one made of `personalTexts` such as a name, and hashes any other. */
export function hashNewPassword(password: string, personalTexts: string[]): Promise<string> {
  return runPasswordTask(async () => {
    const texts = personalTexts.map(normalizeSearchText);
    const words = [...LOCAL_WORDS, ...texts, ...texts.flatMap((text) => text.match(/\w+/g) ?? [])];
    if (estimator.check(normalizeSearchText(password), words).score < MIN_SCORE) {
      throw createAccountError('password_too_common', { field: 'password' });
    }
    return hashPassword(password);
  });
}
