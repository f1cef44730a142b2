import { groupBy } from '@sis/rules/collections';
import { insertRows } from '@sis/server/db/expressions';
import type { Services } from '@sis/server/services';
import type { SampleSchool } from '../model.ts';

/** Indexes into a class's coming school days; 0 is the next one. */
const TEST_DAY_INDEXES = [0, 3, 7];
const DESCRIPTIONS = {
  CZ: 'Látka z posledních hodin. Projděte si zápisy v sešitě a cvičení z učebnice.',
  SK: 'Učivo z posledných hodín. Prejdite si poznámky v zošite a cvičenia z učebnice.',
};

/** Plans a few tests for each class, in the courses that have had a written test before. */
export async function loadPlannedTestSamples(
  { id: schoolId, country, today, currentYear }: SampleSchool,
  { db }: Services,
): Promise<void> {
  const writtenTests = currentYear.assessments.filter(({ type }) => type === 'test');
  const courseIds = new Set(writtenTests.map(({ lesson }) => lesson.entry.course.id));
  const candidates = currentYear.lessons.filter(
    ({ date, entry }) => date > today && courseIds.has(entry.course.id),
  );
  const lessonsByClass = groupBy(candidates, ({ entry }) => entry.course.classId);
  const lessons = [...lessonsByClass.values()].flatMap((classLessons) => {
    const days = [...groupBy(classLessons, ({ date }) => date).values()];
    return TEST_DAY_INDEXES.flatMap((dayIndex) => {
      const lesson = days[dayIndex]?.find(({ entry }) => courseIds.has(entry.course.id));
      if (lesson) {
        courseIds.delete(lesson.entry.course.id);
      }
      return lesson ?? [];
    });
  });
  const rows = lessons.map(({ entry, date, unit }) => ({
    schoolId,
    courseId: entry.course.id,
    plannedDate: date,
    plannedPeriodId: entry.period.id,
    title: unit,
    description: DESCRIPTIONS[country],
    type: 'test' as const,
    weight: 6,
  }));
  await insertRows(db, 'plannedTest', rows).execute();
}
