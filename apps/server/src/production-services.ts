import { createAnonymousDatabase } from './access/scoped-database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { openPool, type Pool, resolveConnectionConfig } from './db/pool.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';

/** Connects, migrates and builds the real services. The caller ends the pool. */
export async function openServices(
  settings: Settings,
): Promise<{ services: Services; pool: Pool }> {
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
  return { services, pool };
}
