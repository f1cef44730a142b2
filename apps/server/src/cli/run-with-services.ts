import type { Pool } from '../db/pool.ts';
import { openServices } from '../production-services.ts';
import type { Services } from '../services.ts';
import { readSettings } from '../settings.ts';

/** Runs an operator's command with the production settings, then closes the database. */
export async function runWithServices(
  command: (services: Services, pool: Pool) => Promise<void>,
): Promise<void> {
  const { services, pool } = await openServices(readSettings(process.env));
  try {
    await command(services, pool);
  } finally {
    await pool.end();
  }
}
