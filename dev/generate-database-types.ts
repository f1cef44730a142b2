import { SCHEMA_NAME } from '@sis/server/db/tables';
import { runMain } from '@sis/server/operator-error';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';
import { createTemporaryDatabase } from './databases.ts';

await runMain(async () => {
  const database = await createTemporaryDatabase();
  try {
    await generate({
      db: new Kysely({ dialect: new PostgresDialect({ pool: database.pool }) }),
      dialect: new GeneratorDialect({
        dateParser: 'string',
        numericParser: 'number',
        defaultSchemas: [SCHEMA_NAME],
      }),
      camelCase: true,
      defaultSchemas: [SCHEMA_NAME],
      includePattern: `${SCHEMA_NAME}.*`,
      typeMapping: { int8: 'number' },
      outFile: 'apps/server/src/db/tables.generated.ts',
    });
  } finally {
    await database.drop();
  }
});
