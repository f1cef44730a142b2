import { type RawBuilder, sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import { parseJsonRow } from '../../db/json-row.ts';
import { type Database, SCHEMA_NAME, type TableName, toSnakeCase } from '../../db/tables.ts';

export const ARCHIVE_PAGE_SIZE = 1000;

/** The school's records. A table that is not listed, such as messages or codes, is never exported. */
export const ARCHIVE_TABLES = [
  'school',
  'schoolYear',
  'semester',
  'period',
  'freeDay',
  'room',
  'subject',
  'user',
  'parentLink',
  'parentViewWithdrawal',
  'class',
  'enrollment',
  'studentGroup',
  'groupMember',
  'course',
  'courseAudience',
  'courseTeacher',
  'timetableEntry',
  'entryTeacher',
  'entryRoom',
  'timetableChange',
  'coverAbsence',
  'lesson',
  'attendance',
  'excuse',
  'excusedRange',
  'plannedTest',
  'assessment',
  'grade',
  'finalGrade',
  'conductRecord',
  'reportCard',
  'assignment',
  'submission',
  'history',
] as const satisfies TableName[];
export type ArchiveTable = (typeof ARCHIVE_TABLES)[number];

/** `auth_id` identifies an account, which other schools can share. */
const OMITTED_COLUMNS = ['school_id', 'auth_id'];

export type TextRow = (string | null)[];

interface TableColumn {
  name: string;
  isKey: boolean;
}

/** Lists the columns of the primary key in index order, then the others. */
async function listColumns(db: Database, qualifiedName: string): Promise<TableColumn[]> {
  const { rows } = await sql<TableColumn>`
    select attname as name, attnum = any(conkey) as is_key
    from pg_attribute
    join pg_constraint on conrelid = attrelid and contype = 'p'
    where attrelid = ${qualifiedName}::regclass and attnum > 0 and not attisdropped
      and attname <> all(${OMITTED_COLUMNS})
    order by array_position(conkey, attnum), attnum`.execute(db);
  return rows;
}

function joinColumns(columns: TableColumn[]): RawBuilder<unknown> {
  return sql.join(columns.map(({ name }) => sql.id(name)));
}

/**
 * Yields the column names and then every row of `schoolId`, a page at a time; the caller must be
 * management. Pages are read by primary key, so no connection is held while the consumer waits.
 */
export async function* readTablePages(
  db: Database,
  schoolId: string,
  table: ArchiveTable,
): AsyncGenerator<TextRow[]> {
  const systemDb = getSystemDatabase(db);
  const qualifiedName = `${SCHEMA_NAME}.${toSnakeCase(table)}`;
  const columns = await listColumns(systemDb, qualifiedName);
  const keyColumns = columns.filter(({ isKey }) => isKey);
  const key = joinColumns(keyColumns);
  const cells = sql.join(columns.map(({ name }) => sql`${sql.id(name)}::text`));
  yield [columns.map(({ name }) => name)];

  let lastKey: TextRow | undefined;
  do {
    const result = await sql<{ json: string }>`
      select coalesce(json_agg(array[${cells}] order by ${key}), '[]')::text as json
      from (
        select * from ${sql.raw(qualifiedName)}
        where ${sql.id(table === 'school' ? 'id' : 'school_id')} = ${schoolId}
          and ${lastKey ? sql`(${key}) > (${sql.join(lastKey)})` : sql`true`}
        order by ${key} limit ${sql.lit(ARCHIVE_PAGE_SIZE)}
      ) page`.execute(systemDb);
    const rows = parseJsonRow<TextRow[]>(result.rows);
    yield rows;
    lastKey = rows[ARCHIVE_PAGE_SIZE - 1]?.slice(0, keyColumns.length);
  } while (lastKey);
}
