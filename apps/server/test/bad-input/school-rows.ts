import pg from 'pg';

const MARKED_COLUMNS = ['name', 'family_name', 'title', 'description', 'body', 'note', 'reason'];

function toCamelCase(name) {
  return name.replaceAll(/_(\w)/g, (_, letter) => letter.toUpperCase());
}

async function listSchoolTables({ database }) {
  const { rows } = await database.pool.query(`
    select table_name::text as name, array_agg(column_name::text) as columns
    from information_schema.tables join information_schema.columns using (table_schema, table_name)
    where table_schema = 'sis' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    group by 1 having bool_or(column_name = 'school_id') order by 1`);
  return rows;
}

/**
 * Maps a field name such as `courseId` to the school's ids of that kind. The most referenced id
 * comes first, so the first ids of all kinds belong together.
 */
export async function readIdsByField(server, school) {
  const countsByField = {};
  for (const table of await listSchoolTables(server)) {
    const { rows, fields } = await server.database.pool.query(
      `select * from sis."${table.name}" where school_id = $1 order by ctid`,
      [school.id],
    );
    for (const { name } of fields.filter((field) => field.dataTypeID === pg.types.builtins.UUID)) {
      const fieldName = toCamelCase(name === 'id' ? `${table.name}_id` : name);
      for (const id of rows.map((row) => row[name]).filter(Boolean)) {
        const counts = (countsByField[fieldName] ??= {});
        counts[id] = (counts[id] ?? 0) + 1;
      }
    }
  }
  return Object.fromEntries(
    Object.entries(countsByField).map(([fieldName, counts]) => [
      fieldName,
      Object.keys(counts).sort((left, right) => counts[right] - counts[left]),
    ]),
  );
}

/** Appends `marker` to the names and free texts of `school`. */
export async function markTexts(server, school, marker) {
  const { pool } = server.database;
  for (const { name, columns } of await listSchoolTables(server)) {
    // An append-only table refuses even an update of no rows.
    const { rowCount } = await pool.query(`select from sis."${name}"`);
    if (rowCount === 0) {
      continue;
    }
    for (const column of MARKED_COLUMNS.filter((marked) => columns.includes(marked))) {
      await pool.query(
        `update sis."${name}" set ${column} = ${column} || $2 where school_id = $1`,
        [school.id, marker],
      );
    }
  }
}

/** Makes every write to a row of `school` raise an error that the API answers with status 500. */
export async function forbidWrites(server, school) {
  const { pool } = server.database;
  await pool.query(`
    create function forbid_write() returns trigger language plpgsql as $$
    begin
      if '${school.id}' in (to_jsonb(old) ->> tg_argv[0], to_jsonb(new) ->> tg_argv[0]) then
        raise 'write to table % of the read-only school', tg_table_name;
      end if;
      return null;
    end $$`);
  for (const { name } of [{ name: 'school' }, ...(await listSchoolTables(server))]) {
    await pool.query(`
      create trigger forbid_write after insert or update or delete on sis."${name}"
      for each row execute function forbid_write(${name === 'school' ? 'id' : 'school_id'})`);
  }
}
