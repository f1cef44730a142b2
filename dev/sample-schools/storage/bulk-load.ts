import { getSystemDatabase } from '@sis/server/access/system-database';
import type { Database } from '@sis/server/db/tables';
import { runInTransaction } from '@sis/server/db/transaction';
import { sql } from 'kysely';

const LARGE_TABLES = ['sis.lesson', 'sis.attendance', 'sis.grade'];

async function analyzeTables(db: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname = 'sis'
  `.execute(db);
  await sql`analyze ${sql.join(rows.map(({ name }) => sql.raw(name)))}`.execute(db);
}

/**
 * Drops the large tables' foreign keys and secondary indexes, runs `load` and restores them.
 * PostgreSQL then validates and indexes every row in one pass, which is several times faster than
 * row by row.
 */
export async function runWithoutConstraints<Result>(
  db: Database,
  load: (db: Database) => Promise<Result>,
): Promise<Result> {
  const { rows: statements } = await sql<{ dropSql: string; restoreSql: string }>`
    select
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop_sql,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as restore_sql
    from pg_constraint
    where contype = 'f' and conrelid = any(${LARGE_TABLES}::regclass[])
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index
    where not indisunique and not indisexclusion and indrelid = any(${LARGE_TABLES}::regclass[])
  `.execute(db);

  for (const { dropSql } of statements) {
    await sql.raw(dropSql).execute(db);
  }
  const result = await load(db);
  // Without statistics the planner validates the foreign keys with nested loops.
  await analyzeTables(db);
  for (const { restoreSql } of statements) {
    await sql.raw(restoreSql).execute(db);
  }
  return result;
}

/** Calls `runWithoutConstraints` in one unscoped transaction, which locks the large tables. */
export function runBulkLoad<Result>(
  db: Database,
  load: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(getSystemDatabase(db), (transaction) =>
    runWithoutConstraints(transaction, load),
  );
}
