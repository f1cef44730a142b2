import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { resolveConnectionConfig } from '@sis/server/db/pool';
import { OperatorError } from '@sis/server/operator-error';
import { readSettings, type Settings } from '@sis/server/settings';
import { getDatabaseUrl } from './databases.ts';
import { LOOPBACK_HOST } from './ports.ts';
import { ROOT_DIRECTORY } from './server-process.ts';

const DEFAULT_DATABASE_NAME = 'sis_dev';
const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;
const OWNER_ONLY_FILE = { mode: 0o600 };

export interface DevSettings {
  host: string;
  port: number;
  publicUrl: string;
  databaseName: string;
  databaseUrl: string;
  /** One for each database, since its files and keys belong to that database's rows. */
  dataDirectory: string;
}

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const { DATABASE_URL, PGDATABASE, HOST, PORT, PUBLIC_URL } = environment;
  const port = Number(PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new OperatorError(`PORT is "${PORT}".\nSet it to a number from 1 to ${MAX_PORT}.`);
  }
  const databaseName =
    resolveConnectionConfig(DATABASE_URL).database || PGDATABASE || DEFAULT_DATABASE_NAME;
  return {
    host: HOST || LOOPBACK_HOST,
    port,
    publicUrl: PUBLIC_URL || `http://localhost:${port}`,
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName, DATABASE_URL),
    dataDirectory: join(ROOT_DIRECTORY, '.data', encodeURIComponent(databaseName)),
  };
}

/** Like `readSettings`, for one process. `PUBLIC_URL` may be plain HTTP, for a phone on the LAN. */
export function readDevServerSettings(environment: NodeJS.ProcessEnv): Settings {
  const settings = readSettings({
    ...environment,
    PUBLIC_URL: 'http://localhost',
    PROCESS_COUNT: '1',
  });
  return { ...settings, PUBLIC_URL: environment.PUBLIC_URL ?? settings.PUBLIC_URL };
}

async function readOrCreateSecretKey(path: string): Promise<string> {
  if (!existsSync(path)) {
    await writeFile(path, randomBytes(32).toString('base64url'), OWNER_ONLY_FILE);
  }
  return readFile(path, 'utf8');
}

/** Returns the server's settings, and saves them as `settings.env` for the operator's commands. */
export async function prepareServerSettings(
  { databaseUrl, publicUrl, dataDirectory }: DevSettings,
  standInSettings: Record<string, string>,
): Promise<Record<string, string>> {
  await mkdir(dataDirectory, { recursive: true });
  const settings = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    DATA_DIRECTORY: dataDirectory,
    SECRET_KEY: await readOrCreateSecretKey(join(dataDirectory, 'secret-key')),
    ...standInSettings,
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
  await writeFile(join(dataDirectory, 'settings.env'), lines.join(''), OWNER_ONLY_FILE);
  return settings;
}
