import { type KeyObject, randomUUID, sign } from 'node:crypto';
import type { Database } from '../../db/tables.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { OperatorError } from '../../operator-error.ts';
import type { Services } from '../../services.ts';
import {
  deleteUpdates,
  insertUpdate,
  listLatestUpdates,
  type UpdateTarget,
} from '../../system/updates/app-updates.ts';
import { type ExpoExport, type ManifestContent, storeExport } from './expo-export.ts';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;

/** Publishes `content` as the newest update of `target`. Null sends phones back to their built-in version. */
async function signAndInsertUpdate(
  db: Database,
  target: UpdateTarget,
  content: ManifestContent | null,
  privateKey: KeyObject,
  now: Date,
): Promise<void> {
  const [latest] = await listLatestUpdates(db, target, 1);
  // A phone ignores an update that is not newer than the one that it runs.
  const createdAt =
    latest && latest.createdAt >= now ? new Date(latest.createdAt.getTime() + 1000) : now;
  const id = randomUUID();
  const body = JSON.stringify(
    content
      ? { ...content, id, createdAt }
      : { type: 'rollBackToEmbedded', parameters: { commitTime: createdAt } },
  );
  const signature = sign('sha256', Buffer.from(body), privateKey).toString('base64');
  await insertUpdate(db, {
    ...target,
    id,
    createdAt,
    kind: content ? 'manifest' : 'directive',
    body,
    signature,
  });
}

export async function publishUpdate(
  { db, config, clock }: Services,
  expoExport: ExpoExport,
  privateKey: KeyObject,
): Promise<void> {
  const { runtimeVersion, extra } = expoExport.appConfig;
  if (extra.serverUrl !== config.publicUrl) {
    throw new OperatorError(
      `The export would point phones at ${extra.serverUrl}. Build it again with PUBLIC_URL=${config.publicUrl}.`,
    );
  }
  await runInTransaction(db, async (transaction) => {
    for (const platform of PHONE_PLATFORMS) {
      const content = await storeExport(config, expoExport, platform);
      await signAndInsertUpdate(
        transaction,
        { platform, runtimeVersion },
        content,
        privateKey,
        clock(),
      );
    }
  });
}

/** Withdraws the newest update and publishes the one before it again, or the built-in version. */
export async function rollBackUpdate(
  { db, clock }: Services,
  runtimeVersion: string,
  privateKey: KeyObject,
): Promise<void> {
  await runInTransaction(db, async (transaction) => {
    for (const platform of PHONE_PLATFORMS) {
      const target = { platform, runtimeVersion };
      const supersededUpdates = await listLatestUpdates(transaction, target, 2);
      const [latest, previous] = supersededUpdates;
      if (latest?.kind !== 'manifest') {
        throw new OperatorError(
          `Runtime version ${runtimeVersion} has no published update to roll back.`,
        );
      }
      const content = previous?.kind === 'manifest' ? JSON.parse(previous.body) : null;
      await signAndInsertUpdate(transaction, target, content, privateKey, clock());
      await deleteUpdates(
        transaction,
        supersededUpdates.map(({ id }) => id),
      );
    }
  });
}
