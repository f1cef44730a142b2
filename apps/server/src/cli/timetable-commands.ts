import type { IsoDate } from '@sis/rules/dates';
import type { Command } from 'commander';
import type { Database } from '../db/tables.ts';
import { ImportError } from '../features/imports/import-error.ts';
import {
  importTimetable,
  previewTimetableImport,
} from '../features/imports/timetable/import-timetable.ts';
import { inspectTimetable } from '../features/imports/timetable/inspect-timetable.ts';
import { combineWeeks } from '../features/imports/timetable/merge-lessons.ts';
import type { TeacherMatch } from '../features/imports/timetable/plan/match-teachers.ts';
import { readTimetable } from '../features/imports/timetable/read-timetable.ts';
import type { SourceTimetable } from '../features/imports/timetable/source-timetable.ts';
import type { TimetableImportSummary } from '../features/imports/timetable/summary.ts';
import { OperatorError } from '../operator-error.ts';
import { collectValues, parseDateOption } from './option-parsers.ts';
import { readInputFile } from './read-input-file.ts';
import {
  addAdminOptions,
  type AdminContext,
  type AdminOptions,
  runAsAdmin,
} from './run-as-admin.ts';
import { runWithServices } from './run-with-services.ts';
import { formatTimetableSummary } from './timetable-summary-text.ts';

const FILE_DESCRIPTION = 'aSc Timetables XML, Bakaláři XML or Untis GPU001.TXT';
const TEACHER_SYNTAX = 'CODE=EMAIL, CODE=ID or CODE=new';

interface ImportOptions extends AdminOptions {
  from?: IsoDate;
  cycleStart?: IsoDate;
  excludeClass?: string[];
  teacher?: string[];
  dryRun?: boolean;
}

async function resolveTeacherMatches(db: Database, assignments: string[]): Promise<TeacherMatch[]> {
  const teachers = await db
    .selectFrom('user')
    .select(['id', 'email'])
    .where('role', '=', 'teacher')
    .where('status', '<>', 'removed')
    .execute();
  return assignments.map((assignment) => {
    const [reference, person] = assignment.split('=').map((part) => part.trim());
    if (!reference || !person) {
      throw new OperatorError(`--teacher is "${assignment}"; expected ${TEACHER_SYNTAX}.`);
    }
    const userId = teachers.find(({ email }) => email === person.toLowerCase())?.id ?? person;
    return { reference, userId: person === 'new' ? null : userId };
  });
}

async function runImport(
  context: AdminContext,
  timetable: SourceTimetable,
  options: ImportOptions,
): Promise<TimetableImportSummary> {
  const importOrPreview = options.dryRun ? previewTimetableImport : importTimetable;
  try {
    return await importOrPreview(context, timetable, {
      startDate: options.from,
      cycleStartDate: options.cycleStart,
      excludedClasses: options.excludeClass,
      teacherMatches: await resolveTeacherMatches(context.db, options.teacher ?? []),
    });
  } catch (cause) {
    if (cause instanceof ImportError && cause.code === 'ambiguousTeachers') {
      throw new OperatorError(`${cause.message}\nFor each, pass --teacher ${TEACHER_SYNTAX}.`, {
        cause,
      });
    }
    throw cause;
  }
}

async function readTimetableFile(path: string): Promise<SourceTimetable> {
  return readTimetable(await readInputFile(path));
}

export function addTimetableCommands({
  inspectCommand,
  importCommand,
}: {
  inspectCommand: Command;
  importCommand: Command;
}): void {
  inspectCommand
    .command('timetable')
    .description('list every placed lesson of a timetable file')
    .argument('<file>', FILE_DESCRIPTION)
    .action(async (path: string) => {
      console.log(JSON.stringify(inspectTimetable(await readTimetableFile(path)), null, 2));
    });

  addAdminOptions(importCommand.command('timetable'))
    .description("replace the timetable of the file's classes from a date on")
    .argument('<file>', FILE_DESCRIPTION)
    .argument('[other-week-file]', 'the other one of a Bakaláři odd week and even week')
    .option(
      '--from <date>',
      'the first day (default: Monday of this week; tomorrow once lessons are recorded)',
      parseDateOption,
    )
    .option('--cycle-start <date>', 'a day in week A of a cycle of weeks', parseDateOption)
    .option('--exclude-class <name>', 'leave out a class; repeatable', collectValues)
    .option(
      '--teacher <match>',
      `${TEACHER_SYNTAX}; a name can replace CODE; repeatable`,
      collectValues,
    )
    .option('--dry-run', 'print the summary and save nothing')
    .action(async (path: string, otherWeekPath: string | undefined, options: ImportOptions) => {
      const firstFile = await readTimetableFile(path);
      const timetable = otherWeekPath
        ? combineWeeks(firstFile, await readTimetableFile(otherWeekPath))
        : firstFile;
      await runWithServices(async (services) => {
        const summary = await runAsAdmin(services, options, (context) =>
          runImport(context, timetable, options),
        );
        console.log(formatTimetableSummary(summary));
        if (options.dryRun) {
          console.log('Dry run: nothing was saved.');
        }
      });
    });
}
