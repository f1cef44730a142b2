/** Makes `name` one path segment that any file system accepts. Diacritics stay. */
export function sanitizeFileName(name: string): string {
  const sanitized = name
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cf}/\\:*?"<>|]/gu, '_')
    .replace(/[. ]+$/, '');
  return sanitized || '_';
}
