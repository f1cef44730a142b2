import { expect, test } from 'vitest';
import { suggestGroupMembers } from './group-suggestions.ts';

const STUDENTS = [
  { id: 'a', sex: 'female' },
  { id: 'b', sex: 'male' },
  { id: 'c', sex: 'female' },
  { id: 'd', sex: 'male' },
  { id: 'e', sex: null },
] as const;

// Each group is its name and the ids of its members, one letter each.
test.each([
  [
    'two numbered groups are halves',
    { '2. sk.': '', '1. sk.': '' },
    { '1. sk.': 'abc', '2. sk.': 'de' },
  ],
  ['three numbered groups are thirds', { S1: '', S2: '', S3: '' }, { S1: 'ab', S2: 'cd', S3: 'e' }],
  [
    'a group named after a sex gets that sex',
    { Dievčatá: '', 'TV hoši': '' },
    { Dievčatá: 'ac', 'TV hoši': 'bd' },
  ],
  ['the last empty group of a division gets the rest', { AJ1: 'ae', AJ2: '' }, { AJ2: 'bcd' }],
  [
    'a division is reused for another subject',
    { AJ1: 'ae', AJ2: '', INF1: '', INF2: '' },
    { AJ2: 'bcd', INF1: 'ae', INF2: 'bcd' },
  ],
  [
    'a division of the girls is not reused',
    { 'Dívky 1': 'a', 'Dívky 2': 'c', S1: '', S2: '' },
    { S1: 'abc', S2: 'de' },
  ],
  [
    'two groups of girls are halves of the girls',
    { 'Dívky 1': '', 'Dívky 2': '' },
    { 'Dívky 1': 'a', 'Dívky 2': 'c' },
  ],
  ['a name that implies nothing gets no suggestion', { NEM: '', AJ2: '', CH: '', D: '' }, {}],
  ['two empty groups beside a filled one get no suggestion', { S1: 'a', S2: '', S3: '' }, {}],
])('%s', (_title, membersByName, expected) => {
  const groups = Object.entries(membersByName).map(([name, ids]) => ({
    id: name,
    name,
    memberIds: ids.split(''),
  }));

  const suggestions = suggestGroupMembers(groups, [...STUDENTS]);

  expect(
    Object.fromEntries(suggestions.map(({ name, memberIds }) => [name, memberIds.join('')])),
  ).toEqual(expected);
});
