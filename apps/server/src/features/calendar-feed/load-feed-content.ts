import type { DateRange, Schedule } from '@sis/contract/agenda';
import type { Language } from '@sis/contract/fields';
import { isStaffRole } from '@sis/contract/route';
import type { TimetableOwner } from '@sis/contract/timetable';
import { addDays } from '@sis/rules/dates';
import { isAnyOf } from '../../db/expressions.ts';
import type { ReaderContext } from '../../system/notifications/reader-context.ts';
import { loadLessons } from '../agenda/schedule.ts';
import { SUMMARY_COLUMNS } from '../assignments/expressions.ts';
import { listStudentWork } from '../assignments/student-work.ts';
import { listPlannedTests } from '../planned-tests/list-planned-tests.ts';

const PAST_DAY_COUNT = 14;
const FUTURE_DAY_COUNT = 84;

export interface DueWork {
  id: string;
  title: string;
  subjectName: string;
  audienceName: string;
  dueAt: Date | string;
}

export interface FeedContent extends Pick<Schedule, 'lessons' | 'tests'> {
  owner: TimetableOwner;
  givenName: string;
  language: Language;
  work: DueWork[];
}

function listTeacherWork({ db, actor }: ReaderContext, range: DateRange): Promise<DueWork[]> {
  return db
    .selectFrom('assignment')
    .innerJoin('courseLabel', 'courseLabel.id', 'assignment.courseId')
    .select(SUMMARY_COLUMNS)
    .where(isAnyOf('assignment.courseId', actor.courseIds))
    .where((eb) => eb.between('assignment.dueDate', range.fromDate, range.toDate))
    .execute();
}

export async function loadFeedContent(
  context: ReaderContext,
  personId: string,
): Promise<FeedContent> {
  const { db, actor } = context;
  const isStaff = isStaffRole(actor.role);
  const owner: TimetableOwner = { view: isStaff ? 'teacher' : 'student', id: personId };
  const range = {
    fromDate: addDays(actor.today, -PAST_DAY_COUNT),
    toDate: addDays(actor.today, FUTURE_DAY_COUNT),
  };
  const { lessons } = await loadLessons(context, owner, range);
  const courseIds = [...new Set(lessons.map(({ courseId }) => courseId))];
  const [tests, work, { givenName, language, defaultLanguage }] = await Promise.all([
    listPlannedTests(db, isStaff ? { ...range, courseIds } : { ...range, studentId: personId }),
    isStaff ? listTeacherWork(context, range) : listStudentWork(context, personId, range),
    db
      .selectFrom(['user', 'school', 'userDirectory as person'])
      .select(['person.givenName', 'user.language', 'school.defaultLanguage'])
      .where('user.id', '=', actor.userId)
      .where('person.id', '=', personId)
      .executeTakeFirstOrThrow(),
  ]);
  return { owner, givenName, language: language ?? defaultLanguage, lessons, tests, work };
}
