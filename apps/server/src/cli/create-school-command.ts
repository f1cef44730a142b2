import { COUNTRIES, type Country } from '@sis/rules/country';
import { getSchoolTime } from '@sis/rules/local-time';
import { matchesSearch, normalizeSearchText, sortByText } from '@sis/rules/names';
import { SCHOOL_TYPES, type SchoolType } from '@sis/rules/school-calendar';
import { getSchoolCalendar } from '@sis/rules/school-year-plan';
import type { Command } from 'commander';
import type { Database } from '../db/tables.ts';
import { runInTransaction } from '../db/transaction.ts';
import { type InviteResult, inviteUsers } from '../features/accounts/invite-users.ts';
import { splitName } from '../features/imports/people/person-names.ts';
import { OperatorError } from '../operator-error.ts';
import type { Services } from '../services.ts';
import { createSchool, type NewSchool } from '../system/schools/create-school.ts';
import { listAdmins } from '../system/schools/list-admins.ts';
import { deliverInvitations } from './deliver-invitations.ts';
import { createChoiceParser, parseEmailOption, parseNameOption } from './option-parsers.ts';
import { runAsAdmin } from './run-as-admin.ts';
import { runWithServices } from './run-with-services.ts';

interface CreateSchoolOptions {
  name: string;
  country: Country;
  type: SchoolType;
  region?: string;
  adminName: string;
  adminEmail: string;
}

function resolveRegion(country: Country, query: string): string {
  const { regions } = getSchoolCalendar(country);
  const matches = regions.filter((name) => matchesSearch(name, query));
  const region = matches.find(
    (name) => matches.length === 1 || normalizeSearchText(name) === normalizeSearchText(query),
  );
  if (region === undefined) {
    const names = sortByText(matches.length > 0 ? matches : regions, String, country);
    throw new OperatorError(`--region is "${query}"; expected one of: ${names.join(', ')}.`);
  }
  return region;
}

function toNewSchool({
  name,
  country,
  type,
  region,
  adminName,
  adminEmail,
}: CreateSchoolOptions): NewSchool {
  const { givenName, familyName } = splitName(adminName, 'givenNameFirst');
  return {
    name,
    country,
    type,
    region: region === undefined ? null : resolveRegion(country, region),
    admin: { givenName, familyName, email: adminEmail },
  };
}

/** Keeps a repeated command from creating the school twice. */
async function assertSchoolIsNew(db: Database, { name, admin }: NewSchool): Promise<void> {
  const admins = await listAdmins(db);
  if (admins.some(({ schoolName, email }) => schoolName === name && email === admin.email)) {
    throw new OperatorError(
      `School "${name}" with admin ${admin.email} already exists.\n` +
        `To mail the invitation again, run: invite --as ${admin.email} --person ${admin.email}`,
    );
  }
}

async function describeSchoolYear(db: Database): Promise<string[]> {
  const semesters = await db.selectFrom('semester').selectAll().orderBy('startDate').execute();
  const freeDays = await db.selectFrom('freeDay').selectAll().orderBy('fromDate').execute();
  return [
    'Semesters:',
    ...semesters.map(({ name, startDate, endDate }) => `  ${startDate} to ${endDate}  ${name}`),
    'Free days:',
    ...freeDays.map(({ name, fromDate, toDate }) => `  ${fromDate} to ${toDate}  ${name}`),
  ];
}

function createSchoolWithInvitation(
  services: Services,
  school: NewSchool,
): Promise<{ reportLines: string[]; invitations: InviteResult }> {
  const today = getSchoolTime(services.clock(), school.country).date;
  return runInTransaction(services.db, async (db) => {
    await assertSchoolIsNew(db, school);
    const { schoolId, adminId } = await createSchool(db, school, today);
    return runAsAdmin({ ...services, db }, { school: schoolId }, async (context) => ({
      reportLines: [
        `Created school "${school.name}" with id ${schoolId}.`,
        ...(await describeSchoolYear(context.db)),
      ],
      invitations: await inviteUsers(context, [adminId]),
    }));
  });
}

export function addCreateSchoolCommand(program: Command): void {
  program
    .command('create-school')
    .description('create a school with its current school year, and invite its first admin')
    .requiredOption('--name <name>', 'the name of the school', parseNameOption)
    .requiredOption('--country <country>', COUNTRIES.join(' or '), createChoiceParser(COUNTRIES))
    .option('--type <type>', SCHOOL_TYPES.join(' or '), createChoiceParser(SCHOOL_TYPES), 'primary')
    .option('--region <region>', 'the district (CZ) or region (SK) that decides the spring break')
    .requiredOption(
      '--admin-name <name>',
      "the first admin's given name and surname",
      parseNameOption,
    )
    .requiredOption('--admin-email <email>', "the first admin's e-mail address", parseEmailOption)
    .action(async (options: CreateSchoolOptions) => {
      const school = toNewSchool(options);
      await runWithServices(async (services, pool) => {
        const { reportLines, invitations } = await createSchoolWithInvitation(services, school);
        console.log(reportLines.join('\n'));
        if (school.region === null) {
          console.log('The spring break is not set, because --region was not given.');
        }
        await deliverInvitations(services, pool, invitations);
      });
    });
}
