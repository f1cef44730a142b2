import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@sis/server/db/migrate';
import {
  type ConnectionConfig,
  openPool,
  type Pool,
  resolveConnectionConfig,
} from '@sis/server/db/pool';
import { OperatorError } from '@sis/server/operator-error';
import pg from 'pg';

const INSUFFICIENT_PRIVILEGE = '42501';

export interface TemporaryDatabase {
  name: string;
  config: ConnectionConfig;
  pool: Pool;
  drop(): Promise<void>;
}

/** Returns the connection to `databaseName` on the server that `DATABASE_URL` or psql would use. */
export function getConnectionConfig(databaseName: string): ConnectionConfig {
  return { ...resolveConnectionConfig(process.env.DATABASE_URL), database: databaseName };
}

/** Like `getConnectionConfig`, as the `DATABASE_URL` of a child process. */
export function getDatabaseUrl(databaseName: string, serverUrl: string | undefined): string {
  const path = `/${encodeURIComponent(databaseName)}`;
  if (serverUrl) {
    // `URL` rejects the valid form postgres://user@/name, which has a user and no host.
    return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1${path}`);
  }
  const { host = 'localhost', user = '' } = resolveConnectionConfig(undefined);
  return `postgres://${path}?${new URLSearchParams({ host, user }).toString()}`;
}

async function runMaintenance(callback: (pool: Pool) => Promise<unknown>): Promise<void> {
  const pool = await openPool(getConnectionConfig('postgres'));
  try {
    await callback(pool);
  } catch (cause) {
    if (cause instanceof pg.DatabaseError && cause.code === INSUFFICIENT_PRIVILEGE) {
      throw new OperatorError(
        `PostgreSQL refused: ${cause.message}.\n` +
          'Allow your role to create databases: sudo -u postgres psql -c "alter role \\"$USER\\" createdb"',
        { cause },
      );
    }
    throw cause;
  } finally {
    await pool.end();
  }
}

export function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  return runMaintenance(async (pool) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await pool.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8' locale 'C'`,
      );
    }
  });
}

/**
 * Ends this role's sessions first. DROP DATABASE WITH (FORCE) would also try to end an autovacuum
 * worker, which an ordinary role may not do; a plain DROP DATABASE cancels that worker itself.
 */
export function dropDatabase(databaseName: string): Promise<void> {
  const identifier = pg.escapeIdentifier(databaseName);
  return runMaintenance(async (pool) => {
    await pool.query(`alter database ${identifier} allow_connections false`);
    await pool.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
    await pool.query(`drop database ${identifier}`);
  });
}

/** Creates a database with a random name as a copy of `templateName`. */
export async function createTemporaryDatabase({
  isMigrated = true,
  templateName = 'template0',
} = {}): Promise<TemporaryDatabase> {
  const databaseName = `sis_temporary_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, templateName);
  const config = getConnectionConfig(databaseName);
  const pool = await openPool(config);

  async function drop(): Promise<void> {
    await pool.end();
    await dropDatabase(databaseName);
  }

  try {
    if (isMigrated) {
      await migrateDatabase(pool);
    }
  } catch (error) {
    await drop();
    throw error;
  }
  return { name: databaseName, config, pool, drop };
}
