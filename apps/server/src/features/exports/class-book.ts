import { downloadClassBook } from '@sis/contract/exports';
import { getLessonId } from '@sis/contract/lessons';
import type { Input } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { sortByName } from '@sis/rules/names';
import { isAnyOf } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { PDF_CONTENT_TYPE, renderPdf } from '../../pdf/render-pdf.ts';
import { listSemesterStudents } from '../attendance/class-students.ts';
import { attendanceStatus, isNotPresent } from '../attendance/expressions.ts';
import { countTotals } from '../attendance/totals.ts';
import { getSemesterClass } from '../overview/class-figures.ts';
import { getSemester } from '../overview/semester.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';
import { buildClassBookDocument, type ClassBook } from './class-book-document.ts';
import { buildFileName, getText } from './texts.ts';

/** Holds the lessons until today, and the absences from the time that a student was in the class. */
async function loadClassBook(
  context: ActorContext,
  { classId, semesterId }: Input<typeof downloadClassBook>,
): Promise<ClassBook> {
  const {
    db,
    actor: { country, today },
  } = context;
  const [school, semester, schoolClass] = await Promise.all([
    db.selectFrom('school').select('name').executeTakeFirstOrThrow(),
    getSemester(context, semesterId),
    getSemesterClass(context, { classId, semesterId }),
  ]);
  const toDate = semester.endDate < today ? semester.endDate : today;
  const [students, lessons, absences] = await Promise.all([
    listSemesterStudents(context, classId, semesterId),
    resolveLessons(db, { classId, fromDate: semester.startDate, toDate }),
    db
      .selectFrom('resolvedAttendance as attendance')
      .innerJoin('userDirectory as student', 'student.id', 'attendance.studentId')
      .select(['entryId', 'date', 'studentId', 'givenName', 'familyName', attendanceStatus])
      .where('semesterId', '=', semesterId)
      .where('classId', '=', classId)
      .where(isNotPresent)
      .execute(),
  ]);
  const records = await db
    .selectFrom('lesson')
    .select(['entryId', 'date', 'number', 'topic'])
    .where('semesterId', '=', semesterId)
    .where(isAnyOf('courseId', [...new Set(lessons.map(({ courseId }) => courseId))]))
    .execute();
  const recordsByLessonId = new Map(records.map((record) => [getLessonId(record), record]));
  const absencesByLessonId = groupBy(sortByName(absences, country), getLessonId);
  const absencesByStudentId = groupBy(absences, ({ studentId }) => studentId);
  return {
    country,
    today,
    semester,
    schoolName: school.name,
    title: `${getText('classBook', country)} ${schoolClass.name}`,
    classTeacherName: schoolClass.classTeacherName,
    students: sortByName(students, country).map((student) => ({
      ...student,
      ...countTotals(absencesByStudentId.get(student.id) ?? []),
    })),
    lessons: lessons.map((lesson) => ({
      ...lesson,
      audienceName: lesson.audienceName === schoolClass.name ? '' : lesson.audienceName,
      record: lesson.isCancelled ? undefined : recordsByLessonId.get(getLessonId(lesson)),
      absences: absencesByLessonId.get(getLessonId(lesson)) ?? [],
    })),
  };
}

export const downloadClassBookHandler = defineHandler(downloadClassBook, async (input, context) => {
  const classBook = await loadClassBook(context, input);
  return {
    fileName: buildFileName(classBook.title, classBook.semester, 'pdf'),
    contentType: PDF_CONTENT_TYPE,
    content: await renderPdf(buildClassBookDocument(classBook)),
  };
});
