import { readdir } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, getDatabaseUrl } from '../../../../dev/databases.ts';
import { connectAndMigrate } from './migrate.ts';

test('connections that migrate an empty database together apply each migration once', async () => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(() => database.drop());
  const databaseUrl = getDatabaseUrl(database.name, process.env.DATABASE_URL);

  await Promise.all(Array.from({ length: 4 }, () => connectAndMigrate(databaseUrl)));

  const { rows } = await database.pool.query('select name from kysely_migration order by name');
  expect(rows.map(({ name }) => name)).toEqual(
    await readdir(new URL('migrations', import.meta.url)),
  );
});
