import { downloadCoverMonth, getCoverMonth } from '@sis/contract/cover';
import writeExcelFile, { type Row } from 'write-excel-file/node';
import { defineHandler } from '../../http/handler.ts';
import { XLSX_CONTENT_TYPE } from '../../xlsx/write-xlsx.ts';
import { DOCUMENT_TEXTS } from './document-texts.ts';
import { listMonthlyCovers } from './monthly-covers.ts';

function buildHeadings(headings: string[]): Row {
  return headings.map((value) => ({ value, fontWeight: 'bold' }));
}

/** A spreadsheet never evaluates a cell of type `String` as a formula. */
function buildTextCells(...values: string[]): Row {
  return values.map((value) => ({ type: String, value }));
}

export const getCoverMonthHandler = defineHandler(getCoverMonth, async ({ date }, context) => ({
  teachers: await listMonthlyCovers(context, date),
}));

export const downloadCoverMonthHandler = defineHandler(
  downloadCoverMonth,
  async ({ date }, context) => {
    const texts = DOCUMENT_TEXTS[context.actor.country];
    const teachers = await listMonthlyCovers(context, date);
    const totalRows = teachers.map(({ name, covers, recordedCount }): Row => [
      ...buildTextCells(name),
      covers.length,
      recordedCount,
    ]);
    const lessonRows = teachers.flatMap(({ name, covers }) =>
      covers.map((cover): Row => [
        ...buildTextCells(name),
        { type: Date, value: new Date(cover.date), format: 'd.m.yyyy' },
        ...buildTextCells(
          cover.periodLabel,
          cover.audienceName,
          cover.subjectName,
          cover.isRecorded ? texts.yes : texts.no,
        ),
      ]),
    );
    const workbook = writeExcelFile([
      {
        sheet: texts.totals,
        data: [buildHeadings([texts.teacher, texts.coverCount, texts.recorded]), ...totalRows],
        columns: [28, 20, 26].map((width) => ({ width })),
        stickyRowsCount: 1,
      },
      {
        sheet: texts.lessons,
        data: [
          buildHeadings([
            texts.teacher,
            texts.date,
            texts.period,
            texts.class,
            texts.subject,
            texts.recorded,
          ]),
          ...lessonRows,
        ],
        columns: [28, 12, 9, 14, 28, 26].map((width) => ({ width })),
        stickyRowsCount: 1,
      },
    ]);
    return {
      fileName: `${texts.fileName}-${date.slice(0, 'YYYY-MM'.length)}.xlsx`,
      contentType: XLSX_CONTENT_TYPE,
      content: await workbook.toBuffer(),
    };
  },
);
