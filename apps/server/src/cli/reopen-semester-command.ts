import { closeSemester } from '@sis/contract/report-cards';
import { ROLES } from '@sis/contract/route';
import type { Command } from 'commander';
import { publishRefetchHint } from '../live/refetch-hints.ts';
import { OperatorError } from '../operator-error.ts';
import { reopenSemester } from '../system/report-cards/reopen-semester.ts';
import { createChoiceParser } from './option-parsers.ts';
import { type AdminContext, runAsAdmin } from './run-as-admin.ts';
import { runWithServices } from './run-with-services.ts';

interface Options {
  school?: string;
  year: string;
  semester: string;
}

export async function reopenNamedSemester(context: AdminContext, options: Options): Promise<void> {
  const { db, actor } = context;
  const semesters = await db
    .selectFrom('semester')
    .innerJoin('schoolYear', 'schoolYear.id', 'semester.schoolYearId')
    .select(['semester.id', 'schoolYear.name as yearName', 'schoolYear.startDate'])
    .where('semester.number', '=', Number(options.semester))
    .orderBy('semester.startDate')
    .execute();
  // "2026", "2026/27" and "2026/2027" name the same year.
  const startYear = Number.parseInt(options.year, 10);
  const semester = semesters.find(({ startDate }) => startDate.startsWith(`${startYear}-`));
  if (!semester) {
    const yearNames = semesters.map(({ yearName }) => yearName).join(', ');
    throw new OperatorError(`--year "${options.year}" is not one of: ${yearNames}.`);
  }
  if (!(await reopenSemester(db, actor.schoolId, semester.id))) {
    throw new OperatorError(`Semester ${options.semester} of ${options.year} is not closed.`);
  }
  await publishRefetchHint(context, closeSemester.topics, { roles: ROLES });
}

export function addReopenSemesterCommand(program: Command): void {
  program
    .command('reopen-semester')
    .description('unlock a closed semester and hide its report cards until the next close')
    .requiredOption('--year <name>', 'the school year, such as 2026/2027')
    .requiredOption('--semester <number>', '1 or 2', createChoiceParser(['1', '2']))
    .option('--school <name-or-id>', 'the school; optional if there is one')
    .action((options: Options) =>
      runWithServices(async (services) => {
        await runAsAdmin(services, options, (context) => reopenNamedSemester(context, options));
        console.log(`Reopened semester ${options.semester} of ${options.year}.`);
      }),
    );
}
