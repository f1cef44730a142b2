import type { ReportCardContent, ReportCardSubject } from '@sis/contract/report-cards-schemas';
import type { IsoDate } from '@sis/rules/dates';
import { isFinalGrade } from '@sis/rules/results';
import type { Column, Content, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import { MUTED_COLOR } from '../../pdf/colors.ts';
import { EXTRACT_TEXTS, type ExtractTexts } from './extract-texts.ts';

interface Extract extends ReportCardContent {
  version: number;
  issueDate: IsoDate;
}

const EMPTY_VALUE = '–';
const FILL_COLOR = '#EEF1F6';
const LABEL_COLUMN_WIDTH = 180;
const VALUE_COLUMN_WIDTH = 271;
const SIGNATURE_WIDTH = 170;

/** Both countries write 9. 3. 2014. */
function formatDate(date: IsoDate): string {
  return date.split('-').map(Number).reverse().join('. ');
}

function buildTable(body: TableCell[][], headerRows = 0): Content {
  return {
    layout: 'ruled',
    table: { widths: [LABEL_COLUMN_WIDTH, VALUE_COLUMN_WIDTH], headerRows, body },
    marginBottom: 12,
  };
}

function buildFact(label: string, value: string, width: number | '*'): Column {
  return {
    width,
    stack: [
      { text: label, style: 'caption' },
      { text: value, fontSize: 13, bold: true },
    ],
  };
}

function buildHeading(extract: Extract, texts: ExtractTexts): Content[] {
  const { givenName, familyName, birthDate, yearLevel } = extract;
  return [
    { text: extract.schoolName, fontSize: 12, alignment: 'center' },
    { text: texts.title, fontSize: 22, bold: true, alignment: 'center', marginTop: 12 },
    {
      text: `${extract.semesterName}, ${texts.schoolYear} ${extract.schoolYearName}`,
      color: MUTED_COLOR,
      alignment: 'center',
      margin: [0, 4, 0, 20],
    },
    {
      columns: [
        buildFact(texts.studentName, `${givenName} ${familyName}`, LABEL_COLUMN_WIDTH),
        buildFact(texts.birthDate, birthDate ? formatDate(birthDate) : EMPTY_VALUE, 90),
        buildFact(texts.className, extract.className, '*'),
        buildFact(texts.yearLevel, yearLevel === null ? EMPTY_VALUE : `${yearLevel}.`, 40),
      ],
      columnGap: 16,
      margin: [8, 0, 8, 14],
    },
  ];
}

function buildSubjectRow({ name, result, label, verbalText }: ReportCardSubject): TableCell[] {
  const resultLine = { text: isFinalGrade(result) ? `${result} – ${label}` : label, bold: true };
  const verbalLines = { text: verbalText, fontSize: 9.5, lineHeight: 1.15, marginTop: 2 };
  return [name, verbalText ? [resultLine, verbalLines] : resultLine];
}

function buildSubjectTable(
  extract: Extract,
  texts: ExtractTexts,
  isCompulsory: boolean,
): Content[] {
  const subjects = extract.subjects.filter(
    (subject) => subject.result !== null && subject.isCompulsory === isCompulsory,
  );
  if (subjects.length === 0) {
    return [];
  }
  const title = isCompulsory ? texts.compulsorySubjects : texts.optionalSubjects;
  // Verbal assessment can run to further pages, where the repeated header identifies the student.
  const resultTitle = subjects.some(({ verbalText }) => verbalText)
    ? `${texts.assessment} (${extract.givenName} ${extract.familyName})`
    : texts.assessment;
  const header = [title, resultTitle].map((text) => ({ text, style: 'tableHeader' }));
  return [buildTable([header, ...subjects.map(buildSubjectRow)], 1)];
}

function buildConductTable(extract: Extract, texts: ExtractTexts): Content {
  const conduct = extract.conduct ? `${extract.conduct} – ${extract.conductLabel}` : EMPTY_VALUE;
  const measures = extract.measures.map(({ label, reason }) =>
    reason ? `${label}: ${reason}` : label,
  );
  return buildTable([
    [texts.conduct, { text: conduct, bold: true }],
    ...(measures.length > 0 ? [[texts.measures, measures.join('\n')]] : []),
  ]);
}

function buildSummary(extract: Extract, texts: ExtractTexts): Content {
  return buildTable([
    [texts.overallResult, extract.overallLabel || EMPTY_VALUE].map((text) => ({
      text,
      style: 'overallResult',
    })),
    [texts.excusedHours, String(extract.excusedHours)],
    [texts.unexcusedHours, String(extract.unexcusedHours)],
  ]);
}

function buildSignature(role: string, name: string | null): Column {
  return {
    width: SIGNATURE_WIDTH,
    stack: [
      { canvas: [{ type: 'line', x1: 0, y1: 0, x2: SIGNATURE_WIDTH, y2: 0, lineWidth: 0.5 }] },
      { text: role, style: 'caption', marginTop: 4 },
      name ?? '',
    ],
  };
}

function buildSignatures(extract: Extract, texts: ExtractTexts): Content[] {
  const { version, givenName, familyName, className, issueDate } = extract;
  const versionNote =
    version > 1 ? ` (${texts.version} ${version}, ${texts.replacesEarlierVersions})` : '';
  return [
    {
      text: `${givenName} ${familyName}, ${className} · ${texts.issueDate}: ${formatDate(issueDate)}${versionNote}`,
      style: 'caption',
      margin: [8, 0, 8, 44],
    },
    {
      columns: [
        buildSignature(texts.head, null),
        { text: texts.stamp, style: 'caption', marginTop: 4 },
        buildSignature(texts.classTeacher, extract.classTeacherName),
      ],
      alignment: 'center',
    },
  ];
}

function buildExtract(extract: Extract, index: number): Content {
  const texts = EXTRACT_TEXTS[extract.country];
  return {
    pageBreak: index === 0 ? undefined : 'before',
    stack: [
      ...buildHeading(extract, texts),
      buildConductTable(extract, texts),
      ...buildSubjectTable(extract, texts, true),
      ...buildSubjectTable(extract, texts, false),
      {
        unbreakable: true,
        stack: [buildSummary(extract, texts), ...buildSignatures(extract, texts)],
      },
    ],
  };
}

/** Lays out one A4 document in which each extract starts a page. */
export function buildExtractDocument(title: string, extracts: Extract[]): TDocumentDefinitions {
  return {
    info: { title },
    pageSize: 'A4',
    pageMargins: [56, 48, 56, 40],
    defaultStyle: { fontSize: 10.5 },
    styles: {
      caption: { fontSize: 9, color: MUTED_COLOR },
      tableHeader: { fontSize: 9, bold: true, color: MUTED_COLOR, fillColor: FILL_COLOR },
      overallResult: { fontSize: 12, bold: true, fillColor: FILL_COLOR },
    },
    content: extracts.map(buildExtract),
  };
}
