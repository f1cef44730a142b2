import type { TeacherCovers } from '@sis/contract/cover';
import { groupBy } from '@sis/rules/collections';
import type { IsoDate } from '@sis/rules/dates';
import { formatRosterName, sortByName } from '@sis/rules/names';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';
import { isCountedCover } from './counted-cover.ts';

/** Lists the substitutions in the month of `date` by teacher, wherever they were entered. */
export async function listMonthlyCovers(
  { db, actor }: ActorContext,
  date: IsoDate,
): Promise<TeacherCovers[]> {
  const monthStart = sql<IsoDate>`date_trunc('month', ${date}::date)::date`;
  const covers = await db
    .selectFrom('timetableChange as change')
    .innerJoin('timetableEntry as entry', 'entry.id', 'change.entryId')
    .innerJoin('period', 'period.id', 'entry.periodId')
    .innerJoin('courseLabel', 'courseLabel.id', 'entry.courseId')
    .select([
      'change.entryId',
      'change.date',
      'substituteTeacherId',
      'period.label as periodLabel',
      'subjectName',
      'audienceName',
    ])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('lesson')
            .whereRef('lesson.entryId', '=', 'change.entryId')
            .whereRef('lesson.date', '=', 'change.date'),
        )
        .$castTo<boolean>()
        .as('isRecorded'),
    )
    .where(isCountedCover('change'))
    .where('change.date', '>=', monthStart)
    .where('change.date', '<', sql<IsoDate>`(${monthStart} + interval '1 month')::date`)
    .orderBy('change.date')
    .orderBy('period.number')
    .execute();
  const coversByTeacherId = groupBy(covers, ({ substituteTeacherId }) => substituteTeacherId);
  const teachers = await db
    .selectFrom('userDirectory')
    .select(['id', 'givenName', 'familyName'])
    .where(isAnyOf('id', [...coversByTeacherId.keys()]))
    .execute();
  return sortByName(teachers, actor.country).map((teacher) => {
    const teacherCovers = coversByTeacherId.get(teacher.id) ?? [];
    return {
      id: teacher.id,
      name: formatRosterName(teacher),
      covers: teacherCovers,
      recordedCount: teacherCovers.filter(({ isRecorded }) => isRecorded).length,
    };
  });
}
