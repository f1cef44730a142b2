import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signAccessToken, verifyAccessToken } from './access-token.ts';

const NOW = new Date('2027-01-12T08:00:00Z');
const secretKey = randomUUID();
const claims = { accountId: randomUUID(), sessionId: randomUUID() };
const token = signAccessToken(claims, secretKey, NOW);
const [header, payload, signature] = token.split('.');

const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

test('a token is accepted until its tenth minute ends', () => {
  expect(verifyAccessToken(token, secretKey, new Date('2027-01-12T08:09:59Z'))).toEqual(claims);
  expect(verifyAccessToken(token, secretKey, new Date('2027-01-12T08:10:00Z'))).toBeNull();
});

test.each([
  ['no text', ''],
  ['segments that are not base64url', 'é.é.é'],
  ['segments that are not JSON', 'a.b.c'],
  ['a fourth segment', `${token}.a`],
  ['a null header', `${encodeSegment(null)}.${payload}.${signature}`],
  ['a null payload', `${header}.${encodeSegment(null)}.${signature}`],
  ['a changed payload', `${header}.${encodeSegment({ exp: 2 ** 32 })}.${signature}`],
  ['a truncated signature', token.slice(0, -4)],
  ['the algorithm "none"', `${encodeSegment({ alg: 'none' })}.${payload}.`],
  ['the signature of another key', signAccessToken(claims, randomUUID(), NOW)],
])('a token with %s is refused without an exception', (_, invalidToken) => {
  expect(verifyAccessToken(invalidToken, secretKey, NOW)).toBeNull();
});
