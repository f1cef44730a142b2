import { createEnumField, idField, object } from './fields.ts';
import { defineRoute } from './route.ts';

const ADMIN_DOWNLOAD = {
  method: 'GET',
  access: ['admin'],
  topics: [],
  transfer: 'download',
  output: object({}),
} as const;

export const LIST_KINDS = ['students', 'parents', 'teachers', 'classes', 'finalGrades'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const downloadClassBook = defineRoute({
  ...ADMIN_DOWNLOAD,
  summary: 'The class book of a semester as PDF',
  path: '/semesters/:semesterId/exports/class-books/:classId',
  input: object({ semesterId: idField, classId: idField }),
});

export const downloadList = defineRoute({
  ...ADMIN_DOWNLOAD,
  summary: 'A list for a semester as XLSX',
  path: '/semesters/:semesterId/exports/lists/:kind',
  input: object({ semesterId: idField, kind: createEnumField(LIST_KINDS) }),
});

export const downloadSchoolArchive = defineRoute({
  ...ADMIN_DOWNLOAD,
  summary: "The school's records as a ZIP of CSV tables and attached files",
  path: '/exports/archive',
  input: object({}),
});
