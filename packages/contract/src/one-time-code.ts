import { string } from './fields.ts';

/** Crockford's Base32, which has no I, L, O or U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 80 bits, which is too many to guess or to recover from a hash. */
export const CODE_LENGTH = 16;

/**
 * Reduces a typed code, or a whole pasted link, to its canonical form. Letter case and separators
 * are ignored, and a character outside the alphabet is read as the one that it looks like.
 */
export function normalizeCode(text: string): string {
  return text
    .slice(text.lastIndexOf('#') + 1)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1')
    .replaceAll('U', 'V');
}

/** Splits a canonical code into groups of four characters. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const codeField = string()
  .required()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeCode(value) : value))
  .matches(new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`), `invalid_code:${CODE_LENGTH}`);
