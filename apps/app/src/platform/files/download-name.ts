import { sanitizeFileName } from '@sis/rules/file-names';
import { parse } from 'content-disposition';

export function getDownloadName(contentDisposition: string | null | undefined): string {
  return sanitizeFileName(
    parse(contentDisposition ?? 'attachment').parameters.filename ?? 'download',
  );
}
