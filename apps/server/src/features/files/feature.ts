import { createFileError, downloadFile, MAX_FILE_BYTES, uploadFile } from '@sis/contract/files';
import { DAY_MS } from '@sis/rules/durations';
import type { Feature } from '../../feature.ts';
import { readUpload } from '../../http/file-transfer.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { cleanUpFilesJob } from './clean-up-files-job.ts';
import { openStoredFile } from './file-store.ts';
import { saveFile } from './save-file.ts';

/** Keeps one user from filling the disk. */
const DAILY_QUOTA_BYTES = 25 * MAX_FILE_BYTES;

async function assertWithinDailyQuota({ db, actor, now }: ActorContext): Promise<void> {
  const { uploadedBytes } = await db
    .selectFrom('file')
    .select((eb) => eb.fn.sum<number | null>('sizeBytes').as('uploadedBytes'))
    .where('ownerId', '=', actor.userId)
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS))
    .executeTakeFirstOrThrow();
  if ((uploadedBytes ?? 0) >= DAILY_QUOTA_BYTES) {
    throw createFileError('upload_quota_exceeded');
  }
}

const uploadFileHandler = defineHandler(uploadFile, async ({ name }, context) => {
  await assertWithinDailyQuota(context);
  try {
    return await saveFile(context, name, readUpload(context.request));
  } catch (error) {
    // A client that disconnects is not a server failure, so it must not be logged as one.
    const isConnectionReset = (error as NodeJS.ErrnoException).code === 'ECONNRESET';
    throw isConnectionReset ? createFileError('upload_interrupted') : error;
  }
});

const downloadFileHandler = defineHandler(downloadFile, async ({ fileId }, { db, config }) => {
  const file = await db
    .selectFrom('file')
    .selectAll()
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow();
  return {
    fileName: file.name,
    contentType: file.mime,
    content: await openStoredFile(config, file.storageKey),
  };
});

export const filesFeature: Feature = {
  handlers: [uploadFileHandler, downloadFileHandler],
  jobs: [cleanUpFilesJob],
};
