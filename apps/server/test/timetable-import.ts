import { occursOn } from '@sis/rules/occurrence';
import { runAsAdmin } from '../src/cli/run-as-admin.ts';
import {
  importTimetable,
  previewTimetableImport,
} from '../src/features/imports/timetable/import-timetable.ts';
import { readTimetable } from '../src/features/imports/timetable/read-timetable.ts';
import { createTestSchool } from './test-school.ts';

/** Creates the test school, with functions that import into it as its admin and read the result. */
export async function createImportSchool(server) {
  const school = await createTestSchool(server);

  const runImport = (operation, content, options) =>
    runAsAdmin(server.services, { school: school.id }, (context) =>
      operation(context, readTimetable(Buffer.from(content)), options),
    );

  const listRows = (table, filter = {}) =>
    server.db
      .selectFrom(table)
      .selectAll()
      .where((builder) => builder.and({ schoolId: school.id, ...filter }))
      .execute();

  return {
    ...school,
    listRows,
    importFile: (content, options = {}) => runImport(importTimetable, content, options),
    previewFile: (content, options = {}) => runImport(previewTimetableImport, content, options),
    async listEntriesOn(date, course = school.courses.math) {
      const entries = await listRows('timetableEntry', { courseId: course.id });
      return entries.filter((entry) => occursOn(entry, date));
    },
  };
}
