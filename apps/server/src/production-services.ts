import { pathToFileURL } from 'node:url';
import { createAnonymousDatabase } from './access/scoped-database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { openPool, type Pool, resolveConnectionConfig } from './db/pool.ts';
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

/** Connects, migrates and builds the real services. The caller ends the pool. */
export async function openServices(
  settings: Settings,
): Promise<{ services: Services; pool: Pool }> {
  const createPushSender = settings.PUSH_SENDER_MODULE
    ? await importPushSenderFactory(settings.PUSH_SENDER_MODULE)
    : undefined;
  const pool = await openPool(resolveConnectionConfig(settings.DATABASE_URL));
  await migrateDatabase(pool);
  const services: Services = {
    config: {
      publicUrl: new URL(settings.PUBLIC_URL).origin,
      secretKey: settings.SECRET_KEY,
      dataDirectory: settings.DATA_DIRECTORY,
    },
    db: createAnonymousDatabase(pool),
    clock: () => new Date(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  };
  services.pushSender = await createPushSender?.(services);
  return { services, pool };
}
