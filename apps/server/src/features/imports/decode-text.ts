import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

/**
 * Decodes a text file. A byte-order mark takes precedence, then `declaredEncoding`; without either
 * the file is UTF-8 or windows-1250. Throws a RangeError for an unknown `declaredEncoding`.
 */
export function decodeText(bytes: Uint8Array, declaredEncoding?: string): string {
  return legacyHookDecode(bytes, declaredEncoding ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1250'));
}
