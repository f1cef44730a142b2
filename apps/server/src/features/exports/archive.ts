import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { downloadSchoolArchive } from '@sis/contract/exports';
import type { Selectable } from 'kysely';
import Papa from 'papaparse';
import { type Database, type Tables, toSnakeCase } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import {
  ARCHIVE_PAGE_SIZE,
  ARCHIVE_TABLES,
  readTablePages,
  type TextRow,
} from '../../system/exports/archive-tables.ts';
import { createPathAllocator } from '../assignments/archive-paths.ts';
import { getStoredPath } from '../files/file-store.ts';
import { createZipStream, type ZipEntry } from '../files/zip-stream.ts';

const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** Papa Parse's own pattern does not match text of several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type Pages = AsyncIterable<TextRow[]> | Iterable<TextRow[]>;
type ArchivedFile = Selectable<Tables['file']> & { path: string };

/** Czech and Slovak Excel expects semicolons, and reads UTF-8 only after a byte order mark. */
async function* encodeCsv(pages: Pages): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of pages) {
    if (rows.length > 0) {
      yield (
        Papa.unparse(rows, { delimiter: ';', newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) +
        NEWLINE
      );
    }
  }
}

function createCsvEntry(tableName: string, pages: Pages, modifiedAt: Date): ZipEntry {
  return {
    path: `${toSnakeCase(tableName)}.csv`,
    modifiedAt,
    isCompressed: true,
    openContent: () => Readable.from(encodeCsv(pages), { objectMode: false }),
  };
}

/** Lists, in pages, the files of assignments, submissions and excuses. Other uploads are private. */
async function listFilePages(db: Database): Promise<ArchivedFile[][]> {
  const attachedIds = db
    .selectFrom('submission')
    .select('fileId')
    .unionAll(db.selectFrom('excuse').select('fileId'))
    .unionAll(db.selectFrom('assignment').select('attachmentFileId as fileId'));
  const query = db
    .selectFrom('file')
    .selectAll()
    .where('id', 'in', attachedIds)
    .orderBy('id')
    .limit(ARCHIVE_PAGE_SIZE);
  const allocatePath = createPathAllocator();
  const pages: ArchivedFile[][] = [];
  let lastId: string | undefined;
  do {
    const files = await (lastId ? query.where('id', '>', lastId) : query).execute();
    pages.push(
      files.map((file) => ({ ...file, path: `files/${allocatePath(file.id, file.name)}` })),
    );
    lastId = files[ARCHIVE_PAGE_SIZE - 1]?.id;
  } while (lastId);
  return pages;
}

function* buildFileIndex(pages: ArchivedFile[][]): Generator<TextRow[]> {
  yield [['id', 'name', 'mime', 'owner_id', 'created_at', 'path']];
  for (const files of pages) {
    yield files.map((file) => [
      file.id,
      file.name,
      file.mime,
      file.ownerId,
      file.createdAt.toISOString(),
      file.path,
    ]);
  }
}

export const downloadSchoolArchiveHandler = defineHandler(
  downloadSchoolArchive,
  async (_input, { db, actor, config, now }) => {
    const school = await db.selectFrom('school').select('name').executeTakeFirstOrThrow();
    const filePages = await listFilePages(db);
    return {
      fileName: `${school.name} ${actor.today}.zip`,
      contentType: 'application/zip',
      content: createZipStream([
        ...ARCHIVE_TABLES.map((table) =>
          createCsvEntry(table, readTablePages(db, actor.schoolId, table), now),
        ),
        createCsvEntry('file', buildFileIndex(filePages), now),
        ...filePages.flat().map(({ path, createdAt, storageKey }) => ({
          path,
          modifiedAt: createdAt,
          openContent: () => createReadStream(getStoredPath(config, storageKey)),
        })),
      ]),
    };
  },
);
