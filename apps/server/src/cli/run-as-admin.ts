import { normalizeSearchText } from '@sis/rules/names';
import type { Command } from 'commander';
import type { Actor } from '../access/actor.ts';
import { scopeDatabase } from '../access/scoped-database.ts';
import type { Database } from '../db/tables.ts';
import { runInTransaction } from '../db/transaction.ts';
import { OperatorError } from '../operator-error.ts';
import type { Services } from '../services.ts';
import { findUserActor } from '../system/actors.ts';
import { listAdmins, type SchoolAdmin } from '../system/schools/list-admins.ts';

export interface AdminOptions {
  as?: string;
  school?: string;
}

export interface AdminContext {
  db: Database;
  actor: Actor;
  now: Date;
}

/** Declares the options that `runAsAdmin` reads. */
export function addAdminOptions(command: Command): Command {
  return command
    .option('--as <admin-email>', 'the admin to act as; optional if there is one school')
    .option('--school <name-or-id>', 'the school, if --as does not identify it');
}

function isInSchool(admin: SchoolAdmin, nameOrId: string): boolean {
  return (
    admin.schoolId === nameOrId ||
    normalizeSearchText(admin.schoolName) === normalizeSearchText(nameOrId)
  );
}

function selectAdmin(admins: SchoolAdmin[], { as: email, school }: AdminOptions): SchoolAdmin {
  if (admins.length === 0) {
    throw new OperatorError('There is no school yet. Run create-school first.');
  }
  const schoolAdmins = admins.filter((admin) => school === undefined || isInSchool(admin, school));
  if (schoolAdmins.length === 0) {
    throw new OperatorError(`--school "${school}" is not the name or id of a school.`);
  }
  const candidates = schoolAdmins.filter(
    (admin) => email === undefined || admin.email === email.trim().toLowerCase(),
  );
  const [admin] = candidates;
  if (!admin) {
    const scope = school === undefined ? 'any school' : `school "${school}"`;
    throw new OperatorError(`--as "${email}" is not an admin of ${scope}.`);
  }
  const schoolLines = new Set(
    candidates.map(({ schoolId, schoolName }) => `  ${schoolId}  ${schoolName}`),
  );
  if (schoolLines.size > 1) {
    throw new OperatorError(
      ['Several schools match. Pass --school with a name or id:', ...schoolLines].join('\n'),
    );
  }
  return admin;
}

/** Runs `callback` in one transaction, with the scope of the admin that `options` identify. */
export async function runAsAdmin<Result>(
  { db, clock }: Services,
  options: AdminOptions,
  callback: (context: AdminContext) => Promise<Result>,
): Promise<Result> {
  const now = clock();
  const admin = selectAdmin(await listAdmins(db), options);
  const actor = await findUserActor(db, admin.userId, now);
  if (!actor) {
    throw new OperatorError(`Admin ${admin.email} has been removed.`);
  }
  return runInTransaction(scopeDatabase(db, actor), (transaction) =>
    callback({ db: transaction, actor, now }),
  );
}
