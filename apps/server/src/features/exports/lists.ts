import { downloadList, type ListKind } from '@sis/contract/exports';
import { groupBy } from '@sis/rules/collections';
import type { Country } from '@sis/rules/country';
import { formatRosterName, type PersonName, sortByName, sortByText } from '@sis/rules/names';
import { getResultRules } from '@sis/rules/result-rules';
import { formatTerm, isFinalGrade, type SubjectResult } from '@sis/rules/results';
import { isAnyOf, isRowValidOn } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listStudentFigures } from '../../system/overview/student-figures.ts';
import {
  listStudentRecords,
  type StudentRecord,
} from '../../system/report-cards/semester-records.ts';
import {
  type SheetColumn,
  type SheetContent,
  writeXlsx,
  XLSX_CONTENT_TYPE,
} from '../../xlsx/write-xlsx.ts';
import {
  computeMeanAverage,
  listSemesterClasses,
  loadSchoolOverview,
} from '../overview/class-figures.ts';
import { getSemester, type ReportedSemester } from '../overview/semester.ts';
import { loadTeachingOverview } from '../overview/teaching.ts';
import { buildFileName, getText, type TextKey } from './texts.ts';

type ListBuilder = (context: ActorContext, semester: ReportedSemester) => Promise<SheetContent>;

const DEFAULT_COLUMN_WIDTH = 22;
const COLUMN_OPTIONS: Partial<Record<TextKey, Partial<SheetColumn>>> = {
  class: { width: 10 },
  email: { width: 36 },
  birthDate: { type: 'date', width: 17 },
  average: { type: 'hundredths', width: 10 },
};
const HOUR_COLUMNS = ['recordedHours', 'excusedHours', 'unexcusedHours'] as const;

function buildColumns(keys: TextKey[], country: Country): SheetColumn[] {
  return keys.map((key) => ({
    heading: getText(key, country),
    width: DEFAULT_COLUMN_WIDTH,
    ...COLUMN_OPTIONS[key],
  }));
}

function sortByClassAndName<Item extends PersonName & { className: string }>(
  items: Item[],
  country: Country,
): Item[] {
  return sortByText(sortByName(items, country), ({ className }) => className, country);
}

async function loadPersonalDetails(
  db: Database,
  people: { id: string }[],
): Promise<Map<string, Pick<Tables['user'], 'email' | 'birthDate'>>> {
  const userIds = people.map(({ id }) => id);
  const users = await db
    .selectFrom('user')
    .select(['id', 'email', 'birthDate'])
    .where(isAnyOf('id', userIds))
    .execute();
  return new Map(users.map((user) => [user.id, user]));
}

const buildStudentList: ListBuilder = async (context, { id: semesterId }) => {
  const { country } = context.actor;
  const classes = await listSemesterClasses(context, semesterId);
  const students = sortByName(await listStudentFigures(context, { semesterId }), country);
  const detailsById = await loadPersonalDetails(context.db, students);
  const studentsByClassId = groupBy(students, ({ classId }) => classId);
  return {
    columns: buildColumns(
      [
        'class',
        'familyName',
        'givenName',
        'birthDate',
        'email',
        'average',
        ...HOUR_COLUMNS,
        'note',
      ],
      country,
    ),
    rows: classes.flatMap(({ id, name }) =>
      (studentsByClassId.get(id) ?? []).map((student) => [
        name,
        student.familyName,
        student.givenName,
        detailsById.get(student.id)?.birthDate ?? null,
        detailsById.get(student.id)?.email ?? null,
        computeMeanAverage([student]),
        ...HOUR_COLUMNS.map((column) => student[column]),
        student.hasLeft ? getText('hasLeft', country) : null,
      ]),
    ),
  };
};

/** One row for each student and parent. */
const buildParentList: ListBuilder = async ({ db, actor: { country } }, { referenceDate }) => {
  const links = await db
    .selectFrom('enrollment')
    .innerJoin('class', 'class.id', 'enrollment.classId')
    .innerJoin('user as student', 'student.id', 'enrollment.studentId')
    .innerJoin('parentLink', 'parentLink.studentId', 'student.id')
    .innerJoin('user as parent', 'parent.id', 'parentLink.parentId')
    .select(['class.name as className', 'student.givenName', 'student.familyName', 'parent.email'])
    .select(['parent.givenName as parentGivenName', 'parent.familyName as parentFamilyName'])
    .where(isRowValidOn('enrollment', referenceDate))
    .where(isRowValidOn('parentLink', referenceDate))
    .execute();
  return {
    columns: buildColumns(['class', 'student', 'familyName', 'givenName', 'email'], country),
    rows: sortByClassAndName(links, country).map((link) => [
      link.className,
      formatRosterName(link),
      link.parentFamilyName,
      link.parentGivenName,
      link.email,
    ]),
  };
};

const buildTeacherList: ListBuilder = async (context, semester) => {
  const { teachers } = await loadTeachingOverview(context, semester);
  const detailsById = await loadPersonalDetails(context.db, teachers);
  return {
    columns: buildColumns(
      [
        'familyName',
        'givenName',
        'email',
        'weeklyLessons',
        'covers',
        'unrecordedLessons',
        'gradeCount',
        'average',
      ],
      context.actor.country,
    ),
    rows: teachers.map((teacher) => [
      teacher.familyName,
      teacher.givenName,
      detailsById.get(teacher.id)?.email ?? null,
      teacher.weeklyLessonCount,
      teacher.coverCount,
      teacher.unrecordedLessonCount,
      teacher.gradeCount,
      teacher.averageHundredths,
    ]),
  };
};

const buildClassList: ListBuilder = async (context, semester) => {
  const { classes } = await loadSchoolOverview(context, semester.id);
  return {
    columns: buildColumns(
      ['class', 'classTeacher', 'studentCount', 'average', ...HOUR_COLUMNS],
      context.actor.country,
    ),
    rows: classes.map((figures) => [
      figures.name,
      figures.classTeacherName,
      figures.studentCount,
      figures.averageHundredths,
      ...HOUR_COLUMNS.map((column) => figures[column]),
    ]),
  };
};

function formatResult(
  result: SubjectResult,
  { sex }: StudentRecord,
  country: Country,
): string | number {
  return isFinalGrade(result)
    ? Number(result)
    : formatTerm(getResultRules(country).resultTerms[result], sex);
}

/** One row for each student, and one column for each subject that has a confirmed result. */
const buildFinalGradeList: ListBuilder = async (context, { id: semesterId }) => {
  const {
    db,
    actor: { country },
  } = context;
  const students = await listStudentRecords(context, { semesterId });
  const resultQuery = db
    .selectFrom('finalGrade')
    .select('subjectId')
    .where('semesterId', '=', semesterId);
  const results = await resultQuery.select(['studentId', 'final']).execute();
  const resultsByStudentId = groupBy(results, ({ studentId }) => studentId);
  const subjects = sortByText(
    await db.selectFrom('subject').select(['id', 'name']).where('id', 'in', resultQuery).execute(),
    ({ name }) => name,
    country,
  );
  return {
    columns: [
      ...buildColumns(['class', 'familyName', 'givenName'], country),
      ...subjects.map(({ name }) => ({ heading: name, width: DEFAULT_COLUMN_WIDTH })),
    ],
    rows: sortByClassAndName(students, country).map((student) => [
      student.className,
      student.familyName,
      student.givenName,
      ...subjects.map(({ id }) => {
        const result = resultsByStudentId
          .get(student.studentId)
          ?.find(({ subjectId }) => subjectId === id);
        return result ? formatResult(result.final, student, country) : null;
      }),
    ]),
  };
};

const LIST_BUILDERS: Record<ListKind, ListBuilder> = {
  students: buildStudentList,
  parents: buildParentList,
  teachers: buildTeacherList,
  classes: buildClassList,
  finalGrades: buildFinalGradeList,
};

export const downloadListHandler = defineHandler(
  downloadList,
  async ({ semesterId, kind }, context) => {
    const semester = await getSemester(context, semesterId);
    const title = getText(kind, context.actor.country);
    const list = await LIST_BUILDERS[kind](context, semester);
    return {
      fileName: buildFileName(title, semester, 'xlsx'),
      contentType: XLSX_CONTENT_TYPE,
      content: await writeXlsx([{ name: title, ...list }]),
    };
  },
);
