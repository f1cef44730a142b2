import { createHash, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@sis/contract/one-time-code';

export function generateCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** `code` must be in the canonical form that `normalizeCode` returns. */
export function hashCode(code: string): string {
  return createHash('sha256').update(code).digest('base64url');
}
