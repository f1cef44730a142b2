import { expect, test } from 'vitest';
import { parseYearLevel } from '../imports/class-names.ts';
import { isFinalClass, proposeClassName } from './class-proposals.ts';

test.each([
  ['6.A', 'CZ', '7.A'],
  ['1. B', 'CZ', '2. B'],
  ['V1.A', 'CZ', 'V2.A'],
  ['3IT', 'CZ', '4IT'],
  ['IV.B', 'SK', 'V.B'],
  ['VIII.A', 'SK', 'IX.A'],
  ['Sekunda B', 'CZ', 'Tercie B'],
  ['Sekunda', 'SK', 'Tercia'],
  ['Príma', 'SK', 'Sekunda'],
  ['Berušky', 'CZ', 'Berušky'],
  ['A2024', 'CZ', 'A2024'],
] as const)('%s in %s becomes %s', (name, country, expected) => {
  expect(proposeClassName(name, country)).toBe(expected);
});

test.each([
  ['primary', 'CZ', '5.A 8.A 9.A', '9.A'],
  ['primary', 'CZ', '4.A 5.A', '5.A'],
  ['primary', 'SK', 'III.A IV.A', 'IV.A'],
  ['primary', 'CZ', '6.A 7.A', ''],
  ['secondary', 'CZ', '3.A 3.C 4.A Kvarta Sexta Oktáva', '4.A Oktáva'],
  ['secondary', 'CZ', 'K1 K2 K3', 'K3'],
] as const)(
  'a %s school in %s with %s has the final classes "%s"',
  (type, country, names, expected) => {
    const classes = names.split(' ').map((name) => ({ name, yearLevel: parseYearLevel(name) }));
    const finalClasses = classes.filter((candidate) =>
      isFinalClass(candidate, classes, { type, country }),
    );
    expect(finalClasses.map(({ name }) => name).join(' ')).toBe(expected);
  },
);
