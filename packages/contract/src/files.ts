import { defineErrors } from './errors.ts';
import { createTextField, idField, type InferType, number, object, stringField } from './fields.ts';
import { defineRoute, ROLES } from './route.ts';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2 ** 20;
export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

const FILE_ERRORS = {
  file_empty: 400,
  upload_interrupted: 400,
  upload_quota_exceeded: 429,
} as const;
export type FileErrorCode = keyof typeof FILE_ERRORS;
export const createFileError = defineErrors(FILE_ERRORS);

export const storedFileSchema = object({
  id: idField,
  name: stringField,
  mime: stringField,
  sizeBytes: number().required(),
});
export type StoredFile = InferType<typeof storedFileSchema>;

export const uploadFile = defineRoute({
  summary: 'Store a file, which only its owner can read until it is attached to a record',
  method: 'POST',
  path: '/files',
  access: ROLES,
  topics: [],
  transfer: 'upload',
  input: object({ name: createTextField(255).required() }),
  output: storedFileSchema,
});

export const downloadFile = defineRoute({
  summary: 'Download a file',
  method: 'GET',
  path: '/files/:fileId',
  access: ROLES,
  topics: [],
  transfer: 'download',
  input: object({ fileId: idField }),
  output: object({}),
});
