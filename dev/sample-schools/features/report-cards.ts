import { countDaysBetween } from '@sis/rules/dates';
import { DEFAULT_CONDUCT, proposeResult } from '@sis/rules/results';
import { insertRows } from '@sis/server/db/expressions';
import type { Database } from '@sis/server/db/tables';
import { listAveragedRecords } from '@sis/server/features/report-cards/subject-results';
import type { Services } from '@sis/server/services';
import type { SampleSchool } from '../model.ts';
import { getItem, Random } from '../random.ts';

/** Teachers start to confirm final grades this many days before a semester ends. */
const GRADING_PERIOD_DAYS = 45;
const CONFIRMED_COURSE_SHARE = 0.85;

const MEASURES = [
  { kind: 'classTeacherPraise', CZ: 'za práci pro třídu', SK: 'za prácu pre triedu' },
  {
    kind: 'headPraise',
    CZ: 'za úspěch v matematické olympiádě',
    SK: 'za úspech v matematickej olympiáde',
  },
  {
    kind: 'classTeacherWarning',
    CZ: 'za opakované zapomínání pomůcek',
    SK: 'za opakované zabúdanie pomôcok',
  },
];

/** Confirms the proposals of most courses, and leaves those of the class teacher persona to do. */
async function insertFinalGrades(
  db: Database,
  school: SampleSchool,
  semesterId: string,
  random: Random,
): Promise<void> {
  const teachings = await db
    .selectFrom('courseTeacher')
    .select(['courseId', 'teacherId'])
    .where('schoolId', '=', school.id)
    .execute();
  const teacherIdsByCourse = new Map(
    teachings.map(({ courseId, teacherId }) => [courseId, teacherId]),
  );
  const courses = random.shuffleItems(school.currentYear.courses);
  const confirmedCourseIds = new Set(
    courses.slice(0, courses.length * CONFIRMED_COURSE_SHARE).map(({ id }) => id),
  );
  const actor = { schoolId: school.id, today: school.today };
  const records = await listAveragedRecords({ db, actor }, { semesterId });
  const rows = records.flatMap(({ studentId, subjectId, courseIds, averageHundredths }) => {
    const courseId = getItem(courseIds, 0);
    const updatedBy = teacherIdsByCourse.get(courseId) ?? school.personas.admin.id;
    const proposed = proposeResult(averageHundredths);
    if (
      !proposed ||
      !confirmedCourseIds.has(courseId) ||
      updatedBy === school.personas.classTeacher.id
    ) {
      return [];
    }
    const key = { schoolId: school.id, semesterId, studentId, subjectId };
    return { ...key, courseId, proposed, final: proposed, updatedBy, updatedAt: school.now };
  });
  await insertRows(db, 'finalGrade', rows).execute();
}

async function insertConductRecords(
  db: Database,
  school: SampleSchool,
  semesterId: string,
  random: Random,
): Promise<void> {
  const rows = school.currentYear.classes.flatMap(({ students, classTeacher }) => {
    const shuffledStudents = random.shuffleItems(students);
    return MEASURES.map((measure, index) => ({
      schoolId: school.id,
      semesterId,
      studentId: getItem(shuffledStudents, index).id,
      conduct: DEFAULT_CONDUCT,
      measures: [{ kind: measure.kind, reason: measure[school.country] }],
      updatedBy: classTeacher.id,
      updatedAt: school.now,
    }));
  });
  await insertRows(db, 'conductRecord', rows).execute();
}

/** Leaves every semester open, so that closing one can be tried. */
export async function loadReportCardSample(school: SampleSchool, { db }: Services): Promise<void> {
  const random = new Random(`${school.seed}:report-cards`);
  for (const { id, endDate } of school.currentYear.semesters) {
    if (countDaysBetween(school.today, endDate) <= GRADING_PERIOD_DAYS) {
      await insertFinalGrades(db, school, id, random);
      await insertConductRecords(db, school, id, random);
    }
  }
}
