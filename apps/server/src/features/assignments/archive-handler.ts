import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { createAssignmentError, downloadSubmissions } from '@sis/contract/assignments';
import { ZipFile } from 'yazl';
import { isAnyOf } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { getStoredPath } from '../files/file-store.ts';
import { createPathAllocator } from './archive-paths.ts';
import { listRoster } from './roster.ts';

interface ArchiveEntry {
  archivePath: string;
  storedPath: string;
  modifiedAt: Date;
}

/** Opens one file at a time. Entries are not compressed, as photos and documents already are. */
function createZipStream(entries: ArchiveEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const destroyOutput = (error: Error): void => void output.destroy(error);
  let currentInput: Readable | undefined;
  zip.on('error', destroyOutput);
  // Releases the open file when the client disconnects.
  output.on('close', () => currentInput?.destroy());

  for (const { archivePath, storedPath, modifiedAt } of entries) {
    zip.addReadStreamLazy(archivePath, { compress: false, mtime: modifiedAt }, (provideStream) => {
      if (!output.destroyed) {
        currentInput = createReadStream(storedPath).on('error', destroyOutput);
        provideStream(null, currentInput);
      }
    });
  }
  zip.end();
  return output;
}

async function listArchiveEntries(
  context: ActorContext,
  assignmentId: string,
): Promise<ArchiveEntry[]> {
  const roster = await listRoster(context, assignmentId);
  const fileIds = roster.flatMap(({ file }) => file?.id ?? []);
  const files = await context.db
    .selectFrom('file')
    .selectAll()
    .where(isAnyOf('id', fileIds))
    .execute();
  const filesById = new Map(files.map((file) => [file.id, file]));

  const allocatePath = createPathAllocator();
  return roster.flatMap((student) => {
    const file = student.file && filesById.get(student.file.id);
    if (!file) {
      return [];
    }
    return {
      archivePath: allocatePath(student.name, file.name),
      storedPath: getStoredPath(context.config, file.storageKey),
      modifiedAt: file.createdAt,
    };
  });
}

export const downloadSubmissionsHandler = defineHandler(
  downloadSubmissions,
  async ({ assignmentId }, context) => {
    const { title, audienceName } = await context.db
      .selectFrom('assignment')
      .innerJoin('courseLabel', 'courseLabel.id', 'assignment.courseId')
      .select(['assignment.title', 'courseLabel.audienceName'])
      .where('assignment.id', '=', assignmentId)
      .executeTakeFirstOrThrow();
    const entries = await listArchiveEntries(context, assignmentId);
    if (entries.length === 0) {
      throw createAssignmentError('no_submitted_files');
    }
    return {
      fileName: `${title} - ${audienceName}.zip`,
      contentType: 'application/zip',
      content: createZipStream(entries),
    };
  },
);
