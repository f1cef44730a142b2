import { access, constants, mkdir } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { createAnonymousDatabase } from './access/scoped-database.ts';
import { connectAndMigrate } from './db/migrate.ts';
import { type ConnectionConfig, openPool, type Pool, resolveConnectionConfig } from './db/pool.ts';
import type { PushSender } from './features/notifications/push-sender.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { OperatorError } from './operator-error.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';

type PushSenderFactory = (services: Services) => PushSender | Promise<PushSender>;

async function importPushSenderFactory(modulePath: string): Promise<PushSenderFactory> {
  const { createPushSender } = await import(pathToFileURL(modulePath).href).catch(
    (error: Error) => {
      throw new OperatorError(
        `PUSH_SENDER_MODULE "${modulePath}" cannot be loaded.\n${error.message}`,
      );
    },
  );
  if (typeof createPushSender !== 'function') {
    throw new OperatorError(
      `PUSH_SENDER_MODULE "${modulePath}" does not export the function createPushSender.`,
    );
  }
  return createPushSender;
}

async function prepareDataDirectory(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true, mode: 0o700 });
    await access(path, constants.W_OK);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`DATA_DIRECTORY "${path}" is not a writable directory (${code}).`, {
      cause,
    });
  }
}

/** Connects, migrates and builds the real services. The caller ends the pool. */
export async function openServices(
  settings: Settings,
  poolConfig: ConnectionConfig = {},
): Promise<{ services: Services; pool: Pool }> {
  const createPushSender = settings.PUSH_SENDER_MODULE
    ? await importPushSenderFactory(settings.PUSH_SENDER_MODULE)
    : undefined;
  await prepareDataDirectory(settings.DATA_DIRECTORY);
  await connectAndMigrate(settings.DATABASE_URL);
  const pool = await openPool({ ...poolConfig, ...resolveConnectionConfig(settings.DATABASE_URL) });
  const services: Services = {
    config: {
      publicUrl: new URL(settings.PUBLIC_URL).origin,
      secretKey: settings.SECRET_KEY,
      dataDirectory: settings.DATA_DIRECTORY,
      operatorName: settings.OPERATOR_NAME,
    },
    db: createAnonymousDatabase(pool),
    clock: () => new Date(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  };
  services.pushSender = await createPushSender?.(services);
  return { services, pool };
}
