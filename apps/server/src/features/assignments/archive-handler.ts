import { createReadStream } from 'node:fs';
import { createAssignmentError, downloadSubmissions } from '@sis/contract/assignments';
import { isAnyOf } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { getStoredPath } from '../files/file-store.ts';
import { createZipStream, type ZipEntry } from '../files/zip-stream.ts';
import { createPathAllocator } from './archive-paths.ts';
import { listRoster } from './roster.ts';

async function listArchiveEntries(
  context: ActorContext,
  assignmentId: string,
): Promise<ZipEntry[]> {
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
      path: allocatePath(student.name, file.name),
      openContent: () => createReadStream(getStoredPath(context.config, file.storageKey)),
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
