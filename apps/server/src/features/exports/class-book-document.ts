import type { AttendanceStatus, AttendanceTotals } from '@sis/contract/attendance';
import type { ResolvedLesson } from '@sis/contract/lessons';
import { groupBy } from '@sis/rules/collections';
import type { Country } from '@sis/rules/country';
import { getCountryRules } from '@sis/rules/country-rules';
import type { IsoDate } from '@sis/rules/dates';
import { formatRosterName, type PersonName, sortByText } from '@sis/rules/names';
import type { Content, Size, TableCell } from 'pdfmake/interfaces';
import { MUTED_COLOR } from '../../pdf/colors.ts';
import type { PdfDefinition } from '../../pdf/render-pdf.ts';
import type { ReportedSemester } from '../overview/semester.ts';
import { getText, type TextKey } from './texts.ts';

const ABSENCE_STATUSES = ['absent', 'excused', 'late'] as const;

/** `audienceName` is empty for a lesson of exactly the whole class. */
interface ClassBookLesson extends ResolvedLesson {
  record: { number: number | null; topic: string } | undefined;
  absences: (PersonName & { status: AttendanceStatus })[];
}

export interface ClassBook {
  country: Country;
  today: IsoDate;
  semester: ReportedSemester;
  schoolName: string;
  title: string;
  classTeacherName: string | null;
  students: (PersonName & AttendanceTotals)[];
  lessons: ClassBookLesson[];
}

type Columns = [heading: TextKey, width: Size][];

const STUDENT_COLUMNS: Columns = [
  ['student', '*'],
  ['excusedHours', 90],
  ['unexcusedHours', 100],
  ['lateCount', 75],
];
const SUBJECT_COLUMNS: Columns = [
  ['subject', '*'],
  ['teacher', '*'],
  ['recordedHours', 75],
];
const LESSON_COLUMNS: Columns = [
  ['period', 18],
  ['subject', 78],
  ['lessonNumber', 15],
  ['topic', 124],
  ['teacher', 74],
  ['absences', 118],
];

/** `title` is a header row, so it stays with the table and repeats on a following page. */
function buildTable(
  title: string,
  columns: Columns,
  rows: TableCell[][],
  country: Country,
): Content {
  const titleRow = [
    { text: title, style: 'tableTitle', colSpan: columns.length },
    ...columns.slice(1).map(() => ''),
  ];
  const headings = columns.map(([key]) => ({ text: getText(key, country), color: MUTED_COLOR }));
  return {
    layout: 'ruled',
    marginBottom: 12,
    table: {
      headerRows: 2,
      dontBreakRows: true,
      keepWithHeaderRows: Math.min(rows.length, 1),
      widths: columns.map(([, width]) => width),
      body: [titleRow, headings, ...rows],
    },
  };
}

function buildLessonRow(lesson: ClassBookLesson, country: Country): TableCell[] {
  const { record, absences } = lesson;
  const teacherNames = lesson.teachers.map(({ name }) => name).join(', ');
  const audienceLine = { text: lesson.audienceName, color: MUTED_COLOR };
  const missingRecordText = getText(lesson.isCancelled ? 'cancelled' : 'unrecorded', country);
  const absenceLines = ABSENCE_STATUSES.flatMap((status) => {
    const names = absences.filter((absence) => absence.status === status).map(formatRosterName);
    const label = { text: `${getText(status, country)}: `, bold: true };
    return names.length > 0 ? { text: [label, names.join(', ')] } : [];
  });
  return [
    lesson.period.label,
    lesson.audienceName ? { stack: [lesson.subjectName, audienceLine] } : lesson.subjectName,
    record?.number ?? '',
    record ? record.topic : { text: missingRecordText, italics: true, color: MUTED_COLOR },
    lesson.hasSubstitute ? `${teacherNames} (${getText('substitute', country)})` : teacherNames,
    { stack: absenceLines },
  ];
}

function buildSubjectRows({ lessons, country }: ClassBook): TableCell[][] {
  const courses = groupBy(lessons, (lesson) => `${lesson.subjectName} ${lesson.audienceName}`);
  return sortByText([...courses], ([name]) => name, country).map(([name, courseLessons]) => {
    const teachers = courseLessons.flatMap(({ regularTeachers }) => regularTeachers);
    const teacherNames = new Set(teachers.map((teacher) => teacher.name));
    return [
      name,
      [...teacherNames].join(', '),
      courseLessons.filter(({ record }) => record).length,
    ];
  });
}

/** Lays out the students with their totals and the subjects, then one table for each day. */
export function buildClassBookDocument(classBook: ClassBook): PdfDefinition {
  const { country, semester, schoolName, title } = classBook;
  const { language } = getCountryRules(country);
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const dayFormat = new Intl.DateTimeFormat(language, { dateStyle: 'full', timeZone: 'UTC' });
  const semesterName = `${semester.name} ${semester.schoolYearName}`;
  const facts = [
    semesterName,
    `${getText('classTeacher', country)}: ${classBook.classTeacherName ?? '–'}`,
    `${getText('printedOn', country)} ${dateFormat.format(new Date(classBook.today))}`,
  ];
  const studentRows = classBook.students.map((student, index) => [
    `${index + 1}. ${formatRosterName(student)}`,
    student.excusedHours,
    student.unexcusedHours,
    student.lateCount,
  ]);
  const dayTables = [...groupBy(classBook.lessons, ({ date }) => date)].map(([date, lessons]) => {
    const rows = lessons.map((lesson) => buildLessonRow(lesson, country));
    return buildTable(dayFormat.format(new Date(date)), LESSON_COLUMNS, rows, country);
  });
  return {
    info: { title: `${title} ${semesterName}` },
    language,
    pageSize: 'A4',
    pageMargins: [36, 36, 36, 44],
    numberedFooter: [schoolName, title, semesterName].join(' · '),
    defaultStyle: { fontSize: 8 },
    styles: { tableTitle: { fontSize: 10, bold: true, fillColor: '#F4F6FA' } },
    content: [
      { text: schoolName, fontSize: 12 },
      { text: title, fontSize: 22, bold: true, marginBottom: 4 },
      { text: facts.join(' · '), fontSize: 10, color: MUTED_COLOR, marginBottom: 16 },
      buildTable(getText('students', country), STUDENT_COLUMNS, studentRows, country),
      buildTable(
        getText('subjects', country),
        SUBJECT_COLUMNS,
        buildSubjectRows(classBook),
        country,
      ),
      { stack: dayTables, pageBreak: dayTables.length > 0 ? 'before' : undefined },
    ],
  };
}
