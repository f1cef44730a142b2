import { createError } from '@sis/contract/errors';
import { getReportCard, printReportCards, reissueReportCard } from '@sis/contract/report-cards';
import { createReportCardError, type ReportCardContent } from '@sis/contract/report-cards-schemas';
import type { Input } from '@sis/contract/route';
import { formatRosterName, sortByName, sortByText } from '@sis/rules/names';
import { getResultRules } from '@sis/rules/result-rules';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { PDF_CONTENT_TYPE, renderPdfInBatches } from '../../pdf/render-pdf.ts';
import { contentColumn, listLatestCards } from './cards.ts';
import { notifyFamilies } from './close-semester.ts';
import { assertValidConduct, buildContent } from './content.ts';
import { buildExtractDocument } from './extract-document.ts';
import { EXTRACT_TEXTS } from './extract-texts.ts';

export const getReportCardHandler = defineHandler(
  getReportCard,
  async ({ semesterId, studentId }, { db, actor }) => {
    const versions = await db
      .selectFrom('reportCard')
      .select(['version', 'issueDate', 'reason', contentColumn])
      .where('semesterId', '=', semesterId)
      .where('studentId', '=', studentId)
      .orderBy('version', 'desc')
      .execute();
    if (versions.length === 0 && !canSeeWholeRecord(actor, studentId)) {
      throw createError('not_found');
    }
    return { versions };
  },
);

function applyChangedResults(
  { country, schoolType, subjects }: ReportCardContent,
  changes: Input<typeof reissueReportCard>['changedResults'],
): ReportCardContent['subjects'] {
  for (const { subjectId, result } of changes) {
    if (!subjects.some((subject) => subject.subjectId === subjectId)) {
      throw createError('not_found');
    }
    if (!getResultRules(country).allowedResults[schoolType].includes(result)) {
      throw createReportCardError('result_not_allowed');
    }
  }
  return subjects.map((subject) => {
    const change = changes.find(({ subjectId }) => subjectId === subject.subjectId);
    return change ? { ...subject, ...change, isConfirmed: true } : subject;
  });
}

export const reissueReportCardHandler = defineHandler(reissueReportCard, async (input, context) => {
  const { db, actor } = context;
  const { semesterId, studentId, conduct, measures, excusedHours, unexcusedHours } = input;
  assertValidConduct(actor.country, conduct);
  // The lock orders this reissue with other reissues and with a reopening.
  const { state } = await db
    .selectFrom('semester')
    .select('state')
    .where('id', '=', semesterId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (state !== 'closed') {
    throw createReportCardError('semester_not_closed');
  }
  const [card] = await listLatestCards(db, { semesterId, studentId });
  if (!card) {
    throw createError('not_found');
  }
  if (card.version !== input.baseVersion) {
    throw createReportCardError('report_card_outdated');
  }
  const student = await db
    .selectFrom('user')
    .select(['givenName', 'familyName', 'birthDate', 'sex'])
    .where('id', '=', studentId)
    .executeTakeFirstOrThrow();

  const version = card.version + 1;
  const subjects = applyChangedResults(card.content, input.changedResults);
  const corrections = { ...student, subjects, conduct, measures, excusedHours, unexcusedHours };
  await db
    .insertInto('reportCard')
    .values({
      schoolId: actor.schoolId,
      semesterId,
      studentId,
      version,
      classId: card.classId,
      content: JSON.stringify(buildContent({ ...card.content, ...corrections })),
      reason: input.reason,
      issuedBy: actor.userId,
      issueDate: actor.today,
    })
    .execute();
  await notifyFamilies(context, semesterId, [studentId]);
  await publishRefetchHint(context, ['reportCards'], {
    familiesOf: [studentId],
    roles: ['admin', 'teacher'],
  });
  return { version };
});

export const printReportCardsHandler = defineHandler(
  printReportCards,
  async (input, { db, actor }) => {
    const { state } = await db
      .selectFrom('semester')
      .select('state')
      .where('id', '=', input.semesterId)
      .executeTakeFirstOrThrow();
    if (state !== 'closed') {
      throw createReportCardError('semester_not_closed');
    }
    const cards = await listLatestCards(db, input);
    const extracts = cards.map(({ content, version, issueDate }) => ({
      ...content,
      version,
      issueDate,
    }));
    const [firstExtract] = extracts;
    if (!firstExtract) {
      throw createError('not_found');
    }
    const { className, schoolName, schoolYearName, semesterName } = firstExtract;
    const groupName = input.classId ? className : schoolName;
    const ownerName = input.studentId ? formatRosterName(firstExtract) : groupName;
    const title = `${EXTRACT_TEXTS[firstExtract.country].title} - ${ownerName} - ${semesterName} ${schoolYearName}`;
    const sortedExtracts = sortByText(
      sortByName(extracts, actor.country),
      (extract) => extract.className,
      actor.country,
    );
    return {
      fileName: `${title.replaceAll('/', '-')}.pdf`,
      contentType: PDF_CONTENT_TYPE,
      content: await renderPdfInBatches(sortedExtracts, (batch) =>
        buildExtractDocument(title, batch),
      ),
    };
  },
);
