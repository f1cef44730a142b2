import { type CoverAbsence, type CoverLesson, printCoverSheet } from '@sis/contract/cover';
import { needsDecision } from '@sis/rules/cover';
import { type IsoDate, toLocalMidnight } from '@sis/rules/dates';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { defineHandler } from '../../http/handler.ts';
import { MUTED_COLOR } from '../../pdf/colors.ts';
import { PDF_CONTENT_TYPE, renderPdf } from '../../pdf/render-pdf.ts';
import { DOCUMENT_TEXTS, type DocumentTexts } from './document-texts.ts';
import { loadSchedule, type Schedule } from './schedule.ts';

interface Sheet extends Schedule {
  date: IsoDate;
  texts: DocumentTexts;
}

function joinNames(items: { name: string }[]): string {
  return items.map(({ name }) => name).join(', ');
}

function describeAbsence({ date, lessons, texts }: Sheet, absence: CoverAbsence): string {
  const getLabel = (number: number): string =>
    lessons.find(({ period }) => period.number === number)?.period.label ?? String(number);
  const bounds: string[] = [];
  if (absence.fromDate === date && absence.fromPeriod !== null) {
    bounds.push(`${texts.fromPeriod} ${getLabel(absence.fromPeriod)}.`);
  }
  if (absence.toDate === date && absence.toPeriod !== null) {
    bounds.push(`${texts.toPeriod} ${getLabel(absence.toPeriod)}.`);
  }
  return bounds.length > 0
    ? `${absence.name} (${bounds.join(' ')} ${texts.periodUnit})`
    : absence.name;
}

function buildAbsenceLine(sheet: Sheet, label: string, absences: CoverAbsence[]): Content[] {
  const names = absences.map((absence) => describeAbsence(sheet, absence)).join(', ');
  return names ? [{ text: [{ text: `${label}: `, bold: true }, names], marginBottom: 4 }] : [];
}

/** Returns an empty string for a lesson that takes place as usual. */
function describeChange(sheet: Sheet, lesson: CoverLesson): string {
  const { texts } = sheet;
  if (needsDecision(sheet, lesson)) {
    return texts.uncovered;
  }
  if (lesson.movedTo) {
    const { date, periodLabel } = lesson.movedTo;
    const day = toLocalMidnight(date).toLocaleDateString(texts.locale, {
      day: 'numeric',
      month: 'numeric',
    });
    return `${texts.movedTo} ${day}\n${periodLabel}. ${texts.period.toLowerCase()}`;
  }
  if (lesson.isCancelled) {
    return texts.cancelled;
  }
  if (lesson.hasSubstitute) {
    return joinNames(lesson.teachers);
  }
  if (lesson.isAdded) {
    return texts.added;
  }
  return lesson.hasRoomChange ? texts.roomChange : '';
}

function buildRow(sheet: Sheet, lesson: CoverLesson): TableCell[] {
  return [
    lesson.period.label,
    { text: lesson.audienceName, bold: true },
    lesson.subjectName,
    { text: joinNames(lesson.regularTeachers), color: MUTED_COLOR },
    [
      { text: describeChange(sheet, lesson), bold: true },
      ...(lesson.changeNote ? [{ text: lesson.changeNote, color: MUTED_COLOR, fontSize: 9 }] : []),
    ],
    lesson.isCancelled ? '' : joinNames(lesson.rooms),
  ];
}

function buildChangeTable(sheet: Sheet): Content {
  const { texts } = sheet;
  const changedLessons = sheet.lessons.filter((lesson) => describeChange(sheet, lesson) !== '');
  if (changedLessons.length === 0) {
    return { text: texts.noChanges, marginTop: 10 };
  }
  const headings = [
    texts.period,
    texts.class,
    texts.subject,
    texts.regularTeacher,
    texts.change,
    texts.room,
  ];
  return {
    layout: 'ruled',
    marginTop: 10,
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: [30, 48, 88, 90, '*', 52],
      body: [
        headings.map((text) => ({ text, style: 'tableHeader' })),
        ...changedLessons.map((lesson) => buildRow(sheet, lesson)),
      ],
    },
  };
}

export const printCoverSheetHandler = defineHandler(
  printCoverSheet,
  async ({ date }, { db, actor }) => {
    const texts = DOCUMENT_TEXTS[actor.country];
    const sheet = { ...(await loadSchedule(db, { fromDate: date, toDate: date })), date, texts };
    const school = await db.selectFrom('school').select('name').executeTakeFirstOrThrow();
    const title = `${texts.title} – ${toLocalMidnight(date).toLocaleDateString(texts.locale, { dateStyle: 'full' })}`;
    const content = await renderPdf({
      info: { title },
      pageSize: 'A4',
      defaultStyle: { fontSize: 10 },
      styles: {
        tableHeader: { fontSize: 9, bold: true, color: MUTED_COLOR, fillColor: '#F4F6FA' },
      },
      content: [
        { text: school.name, color: MUTED_COLOR },
        { text: title, fontSize: 18, bold: true, margin: [0, 2, 0, 12] },
        ...buildAbsenceLine(
          sheet,
          texts.absentTeachers,
          sheet.absences.filter(({ teacherId }) => teacherId),
        ),
        ...buildAbsenceLine(
          sheet,
          texts.absentClasses,
          sheet.absences.filter(({ classId }) => classId),
        ),
        buildChangeTable(sheet),
      ],
    });
    return { fileName: `${texts.fileName}-${date}.pdf`, contentType: PDF_CONTENT_TYPE, content };
  },
);
