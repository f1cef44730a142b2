import {
  getGradingProgress,
  getOpenItems,
  type GradingProgress,
  type OpenItems,
} from '@sis/contract/report-cards';
import { groupBy } from '@sis/rules/collections';
import type { IsoDate } from '@sis/rules/dates';
import { sortByText } from '@sis/rules/names';
import { isFinalGrade } from '@sis/rules/results';
import { isAnyOf, isRowValidOn, selectArray } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import {
  listSubjectRecords,
  type SubjectRecord,
} from '../../system/report-cards/semester-records.ts';
import { findUnrecordedLessons } from '../class-book/lesson-lists.ts';
import { listResolvedRecords } from './subject-results.ts';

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

/** Counts the records of each of `labels`, and drops the labels that have none. */
function countProgress(
  labels: Label[],
  listRecords: (id: string) => SubjectRecord[],
): GradingProgress[] {
  return labels
    .map((label) => {
      const records = listRecords(label.id);
      const confirmedCount = records.filter(({ final }) => final !== null).length;
      return { ...label, confirmedCount, totalCount: records.length };
    })
    .filter(({ totalCount }) => totalCount > 0);
}

async function listCourseProgress(
  context: ActorContext,
  semesterId: string,
): Promise<GradingProgress[]> {
  const { courseIds } = context.actor;
  const records = await listSubjectRecords(context, { semesterId, courseIds });
  return countProgress(await listCourseLabels(context, courseIds), (courseId) =>
    records.filter((record) => record.courseIds.includes(courseId)),
  );
}

async function listClassProgress(
  context: ActorContext,
  semesterId: string,
): Promise<GradingProgress[]> {
  const { db, actor } = context;
  const classIds = actor.role === 'admin' ? undefined : actor.homeroomClassIds;
  const records = await listSubjectRecords(context, { semesterId, classIds });
  const recordsByClass = groupBy(records, ({ classId }) => classId);
  const classes = await db
    .selectFrom('class')
    .leftJoin('userDirectory as teacher', 'teacher.id', 'class.classTeacherId')
    .select(['class.id', 'class.name', 'teacher.displayName'])
    .where(isAnyOf('class.id', [...recordsByClass.keys()]))
    .execute();
  const labels = sortByText(classes, ({ name }) => name, actor.country).map(
    ({ id, name, displayName }) => ({ id, name, teacherNames: displayName ? [displayName] : [] }),
  );
  return countProgress(labels, (classId) => recordsByClass.get(classId) ?? []);
}

export const getGradingProgressHandler = defineHandler(
  getGradingProgress,
  async ({ semesterId }, context) => {
    const [courses, classes] = await Promise.all([
      listCourseProgress(context, semesterId),
      listClassProgress(context, semesterId),
    ]);
    return { courses, classes };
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
  const [records, unrecordedLessons, { pendingExcuseCount }] = await Promise.all([
    listResolvedRecords(context, { semesterId }),
    countUnrecordedLessons(context, range),
    db
      .selectFrom('excuse')
      .select(({ fn }) => fn.countAll<number>().as('pendingExcuseCount'))
      .where('state', '=', 'pending')
      .where('fromDate', '<=', range.toDate)
      .where('toDate', '>=', range.fromDate)
      .executeTakeFirstOrThrow(),
  ]);
  const unconfirmedRecords = records.filter(({ final }) => final === null);
  const recordsByCourse = groupBy(unconfirmedRecords, ({ courseIds }) => courseIds[0]);
  const labels = await listCourseLabels(context, [...recordsByCourse.keys()]);
  return {
    pendingExcuseCount,
    unrecordedLessons,
    courses: labels.map((label) => {
      const results = recordsByCourse.get(label.id)?.map(({ result }) => result) ?? [];
      return {
        ...label,
        proposedCount: results.filter(isFinalGrade).length,
        notAssessedCount: results.filter((result) => result === 'notAssessed').length,
        omittedCount: results.filter((result) => result === null).length,
      };
    }),
  };
});
