import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases.ts';

/** Vitest's global setup. Migrates one database, which `createTestServer` copies for each file. */
export default async function createTemplateDatabase() {
  const { name, pool } = await createTemporaryDatabase();
  // PostgreSQL copies only a database that has no connections.
  await pool.end();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
