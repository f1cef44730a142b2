import {
  getGradingProgress,
  getOpenItems,
  type GradingProgress,
  type OpenItems,
} from '@sis/contract/report-cards';
import type { IsoDate } from '@sis/rules/dates';
import { sortByText } from '@sis/rules/names';
import { isAnyOf, isRowValidOn, selectArray } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import {
  countClassResults,
  countUnconfirmedResults,
} from '../../system/report-cards/result-counts.ts';
import { listSubjectRecords } from '../../system/report-cards/semester-records.ts';
import { findUnrecordedLessons } from '../class-book/lesson-lists.ts';

type Label = Pick<GradingProgress, 'id' | 'name' | 'teacherNames'>;

async function listCourseLabels(
  { db, actor }: ActorContext,
  courseIds: readonly unknown[],
): Promise<Label[]> {
  const courses = await db
    .selectFrom('courseLabel as course')
    .select(['id', 'subjectName', 'audienceName'])
    .select((eb) =>
      selectArray(
        eb
          .selectFrom('courseTeacher')
          .innerJoin('userDirectory as teacher', 'teacher.id', 'courseTeacher.teacherId')
          .select('teacher.displayName')
          .whereRef('courseTeacher.courseId', '=', 'course.id')
          .where(isRowValidOn('courseTeacher', actor.today)),
      ).as('teacherNames'),
    )
    .where(isAnyOf('course.id', courseIds))
    .execute();
  return sortByText(
    courses,
    (course) => `${course.audienceName} ${course.subjectName}`,
    actor.country,
  ).map((course) => ({ ...course, name: `${course.subjectName} · ${course.audienceName}` }));
}

async function listCourseProgress(
  context: ActorContext,
  semesterId: string,
): Promise<GradingProgress[]> {
  const { courseIds } = context.actor;
  const records = await listSubjectRecords(context, { semesterId, courseIds });
  return (await listCourseLabels(context, courseIds))
    .map((label) => {
      const courseRecords = records.filter((record) => record.courseIds.includes(label.id));
      const confirmedCount = courseRecords.filter(({ final }) => final !== null).length;
      return { ...label, confirmedCount, totalCount: courseRecords.length };
    })
    .filter(({ totalCount }) => totalCount > 0);
}

async function listClassProgress(
  context: ActorContext,
  semesterId: string,
): Promise<GradingProgress[]> {
  const { db, actor } = context;
  const classIds = actor.role === 'admin' ? undefined : actor.homeroomClassIds;
  const rows = await countClassResults(context, { semesterId, classIds });
  const countsByClass = new Map(rows.map(({ classId, ...counts }) => [classId, counts]));
  const classes = await db
    .selectFrom('class')
    .leftJoin('userDirectory as teacher', 'teacher.id', 'class.classTeacherId')
    .select(['class.id', 'class.name', 'teacher.displayName'])
    .where(isAnyOf('class.id', [...countsByClass.keys()]))
    .execute();
  return sortByText(classes, ({ name }) => name, actor.country).flatMap(
    ({ id, name, displayName }) => {
      const counts = countsByClass.get(id);
      return counts
        ? [{ id, name, teacherNames: displayName ? [displayName] : [], ...counts }]
        : [];
    },
  );
}

/** The close settles every result that no teacher has confirmed. */
function completeProgress(progress: GradingProgress): GradingProgress {
  return { ...progress, confirmedCount: progress.totalCount };
}

export const getGradingProgressHandler = defineHandler(
  getGradingProgress,
  async ({ semesterId }, context) => {
    const [semester, courses, classes] = await Promise.all([
      context.db
        .selectFrom('semester')
        .select('state')
        .where('id', '=', semesterId)
        .executeTakeFirst(),
      listCourseProgress(context, semesterId),
      listClassProgress(context, semesterId),
    ]);
    return semester?.state === 'closed'
      ? { courses: courses.map(completeProgress), classes: classes.map(completeProgress) }
      : { courses, classes };
  },
);

/** A lesson with several teachers counts for the first one. */
async function countUnrecordedLessons(
  context: ActorContext,
  range: { fromDate: IsoDate; toDate: IsoDate },
): Promise<OpenItems['unrecordedLessons']> {
  const itemsByTeacher = new Map<string | null, OpenItems['unrecordedLessons'][number]>();
  for (const { entryId, date, teachers } of await findUnrecordedLessons(context, range)) {
    const [teacher] = teachers;
    const teacherId = teacher?.id ?? null;
    const lessonCount = (itemsByTeacher.get(teacherId)?.lessonCount ?? 0) + 1;
    const teacherName = teacher?.name ?? null;
    itemsByTeacher.set(teacherId, { teacherId, teacherName, lessonCount, entryId, date });
  }
  return [...itemsByTeacher.values()].sort((left, right) => right.lessonCount - left.lessonCount);
}

export const getOpenItemsHandler = defineHandler(getOpenItems, async ({ semesterId }, context) => {
  const { db } = context;
  const range = await db
    .selectFrom('semester')
    .select(['startDate as fromDate', 'endDate as toDate'])
    .where('id', '=', semesterId)
    .executeTakeFirstOrThrow();
  const [rows, unrecordedLessons, { pendingExcuseCount }] = await Promise.all([
    countUnconfirmedResults(context, semesterId),
    countUnrecordedLessons(context, range),
    db
      .selectFrom('excuse')
      .select(({ fn }) => fn.countAll<number>().as('pendingExcuseCount'))
      .where('state', '=', 'pending')
      .where('fromDate', '<=', range.toDate)
      .where('toDate', '>=', range.fromDate)
      .executeTakeFirstOrThrow(),
  ]);
  const countsByCourse = new Map(rows.map(({ courseId, ...counts }) => [courseId, counts]));
  const labels = await listCourseLabels(context, [...countsByCourse.keys()]);
  const courses = labels.flatMap((label) => {
    const counts = countsByCourse.get(label.id);
    return counts ? [{ ...label, ...counts }] : [];
  });
  return { pendingExcuseCount, unrecordedLessons, courses };
});
