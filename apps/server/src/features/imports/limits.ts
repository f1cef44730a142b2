import { defineImportNotices } from './import-error.ts';

const MAX_FILE_MEGABYTES = 20;
const MAX_ROW_COUNT = 50_000;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

const { createError } = defineImportNotices({
  fileTooLarge: ({ limit }: { limit: number }) => `The file is larger than ${limit} MB.`,
  tooManyRows: ({ limit }: { limit: number }) => `The file has more than ${limit} rows.`,
});

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw createError('fileTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createError('tooManyRows', { limit: MAX_ROW_COUNT });
  }
}
