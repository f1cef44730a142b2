import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { createRelationships } from '../../test/access-matrix/relationships.ts';
import { createTestServer } from '../../test/test-server.ts';
import { toSnakeCase } from '../db/tables.ts';
import { runInTransaction } from '../db/transaction.ts';
import { findUserActor } from '../system/actors.ts';
import { policies } from './policies.ts';
import { scopeDatabase } from './scoped-database.ts';

const OPERATIONS = ['select', 'insert', 'update', 'delete'];
const REFUSAL_SQLSTATES = ['SI403', '42501'];

/**
 * Each file in test/access-matrix/cases exports `cases`: for each table, the relationships that
 * may `select`, `insert`, `update` and `delete` (the default is nobody), and
 *
 * - `buildRow({ school, user, insertRow })`, which inserts what the row depends on and returns its
 *   values. `user` is the one whose access is tested.
 * - `isExistingRow`, if the values only identify a row that already exists, as in a view.
 * - `updateColumn`, the column that the update sets. The default is the row's first.
 */
const cases = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../../test/access-matrix/cases/*.ts', { eager: true, import: 'cases' }),
  ),
);

const server = await createTestServer();
afterAll(() => server.close());

const { school, usersByRelationship } = await createRelationships(server);
const actorsByUserId = new Map();
for (const { id } of Object.values(usersByRelationship)) {
  actorsByUserId.set(id, await findUserActor(server.db, id, server.services.clock()));
}

async function runAndRollBack(callback) {
  const rollback = new Error('rollback');
  let result;
  await runInTransaction(server.db, async (transaction) => {
    result = await callback(transaction);
    throw rollback;
  }).catch((error) => {
    if (error !== rollback) {
      throw error;
    }
  });
  return result;
}

function buildQuery(db, table, operation, row, updateColumn) {
  const matchRow = (eb) => eb.and(row);
  switch (operation) {
    case 'select':
      return db.selectFrom(table).selectAll().where(matchRow);
    case 'insert':
      return db.insertInto(table).values(row).returningAll();
    case 'update':
      return db
        .updateTable(table)
        .set(updateColumn, sql.ref(updateColumn))
        .where(matchRow)
        .returningAll();
    default:
      return db.deleteFrom(table).where(matchRow).returningAll();
  }
}

function isOperationAllowed(table, operation, user) {
  const { buildRow, isExistingRow, updateColumn } = cases[table];
  return runAndRollBack(async (systemDb) => {
    const insertRow = (name, values) =>
      systemDb
        .insertInto(name)
        .values({ schoolId: school.id, ...values })
        .returningAll()
        .executeTakeFirstOrThrow();
    const values = await buildRow({ school, user, insertRow });
    if (operation !== 'insert' && !isExistingRow) {
      await insertRow(table, values);
    }

    const row = policies[table].tenant ? values : { schoolId: school.id, ...values };
    const db = scopeDatabase(systemDb, actorsByUserId.get(user.id));
    try {
      const rows = await buildQuery(
        db,
        table,
        operation,
        row,
        updateColumn ?? Object.keys(values)[0],
      ).execute();
      return rows.length > 0;
    } catch (error) {
      if (REFUSAL_SQLSTATES.includes(error.code) || error.body?.code === 'forbidden') {
        return false;
      }
      throw error;
    }
  });
}

describe.each(Object.keys(cases))('%s', (table) => {
  const { isExistingRow, update } = cases[table];
  const executableOperations = isExistingRow
    ? ['select', ...(update ? ['update'] : [])]
    : OPERATIONS;

  test.each(executableOperations)(
    '%s is allowed to exactly the expected relationships',
    async (operation) => {
      const allowed = [];
      for (const [relationship, user] of Object.entries(usersByRelationship)) {
        if (await isOperationAllowed(table, operation, user)) {
          allowed.push(relationship);
        }
      }
      expect(new Set(allowed)).toEqual(new Set(cases[table][operation]));
    },
  );

  test.each(OPERATIONS.filter((operation) => !executableOperations.includes(operation)))(
    '%s is granted to no role',
    (operation) => {
      expect(policies[table][operation]).toEqual({});
    },
  );
});

test('every table that has a policy is in the matrix', () => {
  const reachableTables = Object.keys(policies).filter((table) => policies[table] !== null);
  expect(new Set(Object.keys(cases))).toEqual(new Set(reachableTables));
});

const systemTables = Object.keys(policies).filter((table) => policies[table] === null);

test.each(systemTables)('%s is unreachable even for an admin', async (table) => {
  const db = await server.getScopedDatabase(school.admin);
  await expect(db.selectFrom(table).selectAll().execute()).rejects.toThrow('no policy');
});

describe("PostgreSQL's catalogue", () => {
  const listNames = async (query) => (await query.execute(server.db)).rows.map(({ name }) => name);

  test('holds exactly the tables and views that the policies name', async () => {
    const names = await listNames(
      sql`select table_name as name from information_schema.tables where table_schema = 'sis'`,
    );
    expect(new Set(names)).toEqual(new Set(Object.keys(policies).map(toSnakeCase)));
  });

  test('has school_id first in every key of a school table and every reference to one', async () => {
    const names = await listNames(sql`
      select conname as name from pg_constraint
      join pg_attribute school_id
        on school_id.attname = 'school_id'
        and school_id.attrelid = case contype when 'f' then confrelid else conrelid end
      where contype in ('p', 'f') and (coalesce(confkey, conkey))[1] <> school_id.attnum
        and school_id.attrelid <> all(${systemTables.map((table) => `sis.${toSnakeCase(table)}`)}::regclass[])`);
    expect(names).toEqual([]);
  });
});
