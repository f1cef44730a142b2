import { expect, test } from 'vitest';
import { codeField, formatCode } from './one-time-code.ts';

const CODE = '01AB1CDV23EF45GH';

test.each([
  formatCode(CODE),
  ' 01ab 1cdv 23ef 45gh\n',
  'OlAB–ICDU–23EF–45GH',
  `https://skola.example/invite#${CODE}`,
])('%j is read as the code', (text) => {
  expect(codeField.validateSync(text)).toBe(CODE);
});

test.each([CODE.slice(1), `${CODE}A`, CODE.replace('C', 'Č')])('%j is not a code', (text) => {
  expect(() => codeField.validateSync(text)).toThrow('invalid_code');
});
