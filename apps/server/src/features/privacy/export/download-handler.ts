import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { downloadPersonalData } from '@sis/contract/privacy';
import { isStaffRole } from '@sis/contract/route';
import { getCountryRules } from '@sis/rules/country-rules';
import { isAnyOf } from '../../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../../http/handler.ts';
import { renderPdf } from '../../../pdf/render-pdf.ts';
import { createPathAllocator } from '../../assignments/archive-paths.ts';
import { getStoredPath } from '../../files/file-store.ts';
import { createZipStream, type ZipEntry } from '../../files/zip-stream.ts';
import { contentColumn } from '../../report-cards/cards.ts';
import { buildExtractDocument } from '../../report-cards/extract-document.ts';
import { EXTRACT_TEXTS } from '../../report-cards/extract-texts.ts';
import { getSchoolDate } from '../deletion-requests.ts';
import { renderHtml } from './render-html.ts';
import { loadStudentData } from './student-data.ts';
import { LABELS } from './texts.ts';
import { loadStaffData, loadUserData } from './user-data.ts';

function createEntry(path: string, content: string | Buffer, modifiedAt: Date): ZipEntry {
  return {
    path,
    modifiedAt,
    isCompressed: true,
    openContent: () => Readable.from(Buffer.from(content)),
  };
}

async function listUploadEntries({ db, actor, config }: ActorContext): Promise<ZipEntry[]> {
  const files = await db
    .selectFrom('file')
    .selectAll()
    .where('ownerId', '=', actor.userId)
    .orderBy('createdAt')
    .execute();
  const allocatePath = createPathAllocator();
  return files.map(({ name, createdAt, storageKey }) => ({
    path: allocatePath(getSchoolDate(actor, createdAt), name),
    modifiedAt: createdAt,
    openContent: () => createReadStream(getStoredPath(config, storageKey)),
  }));
}

/** Returns one PDF with the latest card of each closed semester, or no entry if there is none. */
async function listReportCardEntries(
  { db, actor, now }: ActorContext,
  studentIds: string[],
): Promise<ZipEntry[]> {
  const cards = await db
    .selectFrom('reportCard')
    .innerJoin('semester', 'semester.id', 'reportCard.semesterId')
    .distinctOn(['studentId', 'semester.startDate'])
    .select([contentColumn, 'version', 'issueDate'])
    .where(isAnyOf('studentId', studentIds))
    .where('semester.state', '=', 'closed')
    .orderBy('studentId')
    .orderBy('semester.startDate')
    .orderBy('version', 'desc')
    .execute();
  if (cards.length === 0) {
    return [];
  }
  const { title } = EXTRACT_TEXTS[actor.country];
  const extracts = cards.map(({ content, ...issue }) => ({ ...content, ...issue }));
  return [createEntry(`${title}.pdf`, await renderPdf(buildExtractDocument(title, extracts)), now)];
}

export const downloadPersonalDataHandler = defineHandler(
  downloadPersonalData,
  async (_input, context) => {
    const { db, actor, now } = context;
    const { schoolName, displayName, language } = await db
      .selectFrom('user')
      .innerJoin('school', 'school.id', 'user.schoolId')
      .select(['school.name as schoolName', 'displayName'])
      .select(({ fn }) => fn.coalesce('language', 'defaultLanguage').as('language'))
      .where('user.id', '=', actor.userId)
      .executeTakeFirstOrThrow();
    const isStaff = isStaffRole(actor.role);
    // A class teacher may read their students' records, but those are not the teacher's own data.
    const studentIds = isStaff ? [] : actor.studentIds;
    const [cardEntries, { people, ...userData }, roleData, uploadEntries] = await Promise.all([
      listReportCardEntries(context, studentIds),
      loadUserData(context, studentIds, language),
      isStaff ? loadStaffData(context) : loadStudentData(db, studentIds),
      listUploadEntries(context),
    ]);
    const data = { people, ...roleData, ...userData };
    const attachments = [...cardEntries, ...uploadEntries];
    const html = renderHtml(data, {
      language,
      schoolName,
      timeZone: getCountryRules(actor.country).timeZone,
      filePaths: attachments.map(({ path }) => path),
    });
    return {
      fileName: `${LABELS.document[language]} - ${displayName}.zip`,
      contentType: 'application/zip',
      content: createZipStream([
        createEntry('index.html', html, now),
        createEntry('data.json', JSON.stringify(data, null, 2), now),
        ...attachments,
      ]),
    };
  },
);
