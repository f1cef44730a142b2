import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { OperatorError } from '../operator-error.ts';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DATE_ARRAY_OID = 1182;
const TEXT_ARRAY_OID = 1009;

const SESSION_SETTINGS = [
  // Keeps the tables unreachable even for a role named like their schema.
  'search_path=public',
  'timezone=UTC',
  'datestyle=ISO',
  'jit=off',
  // The default assumes a spinning disk, and reads whole tables where an index is faster.
  'random_page_cost=1.1',
];

export type ConnectionConfig = pg.PoolConfig;
export type Pool = pg.Pool;

/** Resolves `databaseUrl`. What it leaves out follows psql: `PG*` variables, the socket, the OS user. */
export function resolveConnectionConfig(databaseUrl: string | undefined): ConnectionConfig {
  const config = databaseUrl ? parseIntoClientConfig(databaseUrl) : {};
  const socketName = `.s.PGSQL.${config.port ?? process.env.PGPORT ?? 5432}`;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/${socketName}`));
  return {
    ...config,
    host: config.host || process.env.PGHOST || socketDirectory,
    user: config.user || process.env.PGUSER || userInfo().username,
  };
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.DATE, (text: string) => text);
  parsers.setTypeParser(DATE_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID as number));
  parsers.setTypeParser(builtins.TIME, (text: string) => text.slice(0, 'HH:MM'.length));
  parsers.setTypeParser(builtins.NUMERIC, Number);
  parsers.setTypeParser(builtins.INT8, Number);
  return parsers;
}

/** Opens a pool and verifies that it can connect. */
export async function openPool(config: ConnectionConfig): Promise<Pool> {
  const pool = new pg.Pool({
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    types: createTypeParsers(),
    // Independent statements of one transaction are sent without waiting for each other.
    pipeline: true,
    ...config,
    // The last value of a setting wins, so the `options` of a database URL cannot change these.
    options: [config.options ?? '', ...SESSION_SETTINGS.map((setting) => `-c ${setting}`)].join(
      ' ',
    ),
  });
  // A broken connection rejects its running query and leaves the pool. These events repeat that
  // error, and an unhandled one would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    throw new OperatorError(describeConnectionFailure(cause, config), { cause });
  }
  return pool;
}

function describeConnectionFailure(error: unknown, config: ConnectionConfig): string {
  if (error instanceof pg.DatabaseError) {
    return (
      `PostgreSQL refused the connection: ${error.message}.\n` +
      'Check DATABASE_URL, or create your role: sudo -u postgres createuser --createdb "$USER"'
    );
  }
  return (
    `Cannot reach PostgreSQL at ${config.host ?? 'localhost'}.\n` +
    'Start the server, or set DATABASE_URL=postgres://user:password@host:5432/database'
  );
}
