import { LISTED_ROLES, FIELDS, PARENT_FIELDS } from '@sis/contract/imports';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { importPeople } from '../features/imports/people/import-people.ts';
import type { LayoutCorrection } from '../features/imports/people/read/layout.ts';
import { readPeople } from '../features/imports/people/read/read-people.ts';
import type { PeopleImportSummary } from '../features/imports/people/summary.ts';
import { readInputFile } from './read-input-file.ts';
import { addAdminOptions, type AdminOptions, runAsAdmin } from './run-as-admin.ts';
import { runWithServices } from './run-with-services.ts';

interface ReadOptions extends Pick<LayoutCorrection, 'role' | 'headerRow'> {
  column?: LayoutCorrection['columns'];
}

interface ImportOptions extends ReadOptions, AdminOptions {
  dryRun?: boolean;
}

export function addPeopleCommands({
  inspectCommand,
  importCommand,
}: {
  inspectCommand: Command;
  importCommand: Command;
}): void {
  addPeopleSubcommand(inspectCommand).action(async (path: string, options: ReadOptions) => {
    console.log(JSON.stringify(await readPeopleFile(path, options), null, 2));
  });

  addAdminOptions(addPeopleSubcommand(importCommand))
    .option('--dry-run', 'print the summary and change nothing')
    .action(async (path: string, options: ImportOptions) => {
      const model = await readPeopleFile(path, options);
      await runWithServices(async (services) => {
        const summary = await runAsAdmin(services, options, (context) =>
          importPeople(context, model, { isPreview: options.dryRun }),
        );
        console.log(formatSummary(summary));
        if (options.dryRun) {
          console.log('Dry run: nothing was saved.');
        }
      });
    });
}

function addPeopleSubcommand(parentCommand: Command): Command {
  return parentCommand
    .command('people')
    .description('a list of students with their parents and groups, or of teachers')
    .argument('<file>', 'a CSV or XLSX file')
    .addOption(new Option('--role <role>', 'the role of rows that give none').choices(LISTED_ROLES))
    .option('--header-row <number>', 'the row that holds the headings', Number)
    .option(
      '--column <number=field>',
      'correct a column: 3=birthDate, 7=mother.email, 9=ignore; repeatable',
      parseColumnOption,
    );
}

function parseColumnOption(value: string, columns: ReadOptions['column']): ReadOptions['column'] {
  const [, column, parent = null, fieldName] =
    /^(\d+)=(?:(mother|father|parent\d)\.)?(\w+)$/.exec(value) ?? [];
  const fields = parent === null ? FIELDS : PARENT_FIELDS;
  const field = fields.find((candidate) => candidate === fieldName);
  if (column === undefined || (field === undefined && fieldName !== 'ignore')) {
    throw new InvalidArgumentError(
      `Expected NUMBER=[mother.|father.|parent1.]FIELD, where FIELD is ignore, ${fields.join(', ')}.`,
    );
  }
  return { ...columns, [column]: field ? { field, parent } : null };
}

async function readPeopleFile(
  path: string,
  { role, headerRow, column }: ReadOptions,
): ReturnType<typeof readPeople> {
  return readPeople(await readInputFile(path), [{ role, headerRow, columns: column }]);
}

function formatSummary({
  schoolYearName,
  added,
  changed,
  leftOut,
  warnings,
}: PeopleImportSummary): string {
  const isUnchanged = changed.length === 0 && Object.values(added).flat().length === 0;
  const counts = Object.entries(added).map(([kind, names]) => `${kind} ${names.length}`);
  return [
    `School year ${schoolYearName}.`,
    isUnchanged ? 'Nothing changed.' : `Added: ${counts.join(', ')}.`,
    ...formatSection('New classes', added.classes),
    ...formatSection('New groups', added.groups),
    ...formatSection(
      'Changed',
      changed.map(
        ({ role, name, field, from, to }) =>
          `${name} (${role}), ${field}: ${from || 'none'} -> ${to ?? 'none'}`,
      ),
    ),
    ...formatSection(
      'Left out',
      leftOut.map(({ message }) => message),
    ),
    ...formatSection(
      'Warnings',
      warnings.map(({ message }) => message),
    ),
  ].join('\n');
}

function formatSection(title: string, lines: string[]): string[] {
  return lines.length === 0
    ? []
    : [`${title} (${lines.length}):`, ...lines.map((line) => `  ${line}`)];
}
