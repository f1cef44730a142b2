import { downloadCoverMonth, getCoverMonth } from '@sis/contract/cover';
import { defineHandler } from '../../http/handler.ts';
import { type SheetContent, writeXlsx, XLSX_CONTENT_TYPE } from '../../xlsx/write-xlsx.ts';
import { DOCUMENT_TEXTS } from './document-texts.ts';
import { listMonthlyCovers } from './monthly-covers.ts';

export const getCoverMonthHandler = defineHandler(getCoverMonth, async ({ date }, context) => ({
  teachers: await listMonthlyCovers(context, date),
}));

export const downloadCoverMonthHandler = defineHandler(
  downloadCoverMonth,
  async ({ date }, context) => {
    const texts = DOCUMENT_TEXTS[context.actor.country];
    const teachers = await listMonthlyCovers(context, date);
    const totals: SheetContent = {
      columns: [
        { heading: texts.teacher, width: 28 },
        { heading: texts.coverCount, width: 20 },
        { heading: texts.recorded, width: 26 },
      ],
      rows: teachers.map(({ name, covers, recordedCount }) => [name, covers.length, recordedCount]),
    };
    const lessons: SheetContent = {
      columns: [
        { heading: texts.teacher, width: 28 },
        { heading: texts.date, width: 12, type: 'date' },
        { heading: texts.period, width: 9 },
        { heading: texts.class, width: 14 },
        { heading: texts.subject, width: 28 },
        { heading: texts.recorded, width: 26 },
      ],
      rows: teachers.flatMap(({ name, covers }) =>
        covers.map((cover) => [
          name,
          cover.date,
          cover.periodLabel,
          cover.audienceName,
          cover.subjectName,
          cover.isRecorded ? texts.yes : texts.no,
        ]),
      ),
    };
    return {
      fileName: `${texts.fileName}-${date.slice(0, 'YYYY-MM'.length)}.xlsx`,
      contentType: XLSX_CONTENT_TYPE,
      content: await writeXlsx([
        { name: texts.totals, ...totals },
        { name: texts.lessons, ...lessons },
      ]),
    };
  },
);
