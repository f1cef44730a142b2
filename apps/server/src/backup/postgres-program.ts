import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { parse } from 'pg-connection-string';
import { resolveConnectionConfig } from '../db/pool.ts';
import { OperatorError } from '../operator-error.ts';

/** Other users of the machine can read a process's arguments, but not its environment. */
function getConnectionVariables(databaseUrl: string): Record<string, string> {
  const { host, port, user, password, database } = resolveConnectionConfig(databaseUrl);
  const { sslmode, sslrootcert, sslcert, sslkey } = parse(databaseUrl);
  const parameters = {
    host,
    port,
    user,
    password,
    database,
    sslmode,
    sslrootcert,
    sslcert,
    sslkey,
  };
  return Object.fromEntries(
    Object.entries(parameters)
      .filter(([, value]) => value)
      .map(([name, value]) => [`PG${name.toUpperCase()}`, String(value)]),
  );
}

export async function runPostgresProgram(
  program: 'pg_dump' | 'pg_restore',
  programArguments: string[],
  databaseUrl: string,
): Promise<void> {
  const env = { ...process.env, ...getConnectionVariables(databaseUrl) };
  try {
    await promisify(execFile)(program, ['--no-password', ...programArguments], { env });
  } catch (cause) {
    const { code, stderr } = cause as { code: unknown; stderr: string };
    throw new OperatorError(
      code === 'ENOENT'
        ? `${program} is not on PATH. It comes with PostgreSQL's client programs.`
        : `${program} failed.\n${stderr.trim()}`,
      { cause },
    );
  }
}
