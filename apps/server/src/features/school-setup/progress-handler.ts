import { getSetupProgress } from '@sis/contract/school-setup';
import { clampDate } from '@sis/rules/dates';
import { sql } from 'kysely';
import { isRowValidSince } from '../../db/dated-rows.ts';
import { defineHandler } from '../../http/handler.ts';
import { listRemovedTeachers } from './removed-teachers.ts';
import { countGroupMembers, countRows } from './row-counts.ts';
import { getSchoolYear } from './school-years.ts';

export const getSetupProgressHandler = defineHandler(
  getSetupProgress,
  async ({ schoolYearId }, { db, actor }) => {
    const year = await getSchoolYear(db, schoolYearId);
    const date = clampDate(actor.today, year);

    const classes = db.selectFrom('class').select('id').where('schoolYearId', '=', year.id);
    const courses = db.selectFrom('course').select('id').where('schoolYearId', '=', year.id);
    const groups = db.selectFrom('studentGroup').select('id').where('schoolYearId', '=', year.id);
    const subjects = db.selectFrom('subject').select('id').where('isArchived', '=', false);
    const users = db.selectFrom('user').select('id').where('status', '<>', 'removed');
    const students = db
      .selectFrom('enrollment')
      .select('studentId')
      .distinct()
      .where('classId', 'in', classes)
      .where(isRowValidSince('enrollment', date));
    const entries = db
      .selectFrom('timetableEntry')
      .select('id')
      .where('courseId', 'in', courses)
      .where('isAdded', '=', false)
      .where(isRowValidSince('timetableEntry', year.startDate));
    const invitations = db.selectFrom('invitation').select('id').where('role', '<>', 'admin');
    const accountHolders = users.where('role', '<>', 'admin').where('authId', 'is not', null);
    // For EXISTS the planner scans the table, through the lessons of other schools and years.
    const firstLessonDate = db
      .selectFrom('lesson')
      .select('date')
      .where((eb) => eb.between('date', year.startDate, year.endDate))
      .orderBy('date')
      .limit(1);

    const progress = await db
      .selectFrom('school')
      .select([
        sql<boolean>`region is not null`.as('hasRegion'),
        countRows(subjects).as('subjectCount'),
        countRows(users.where('role', '=', 'teacher')).as('teacherCount'),
        countRows(classes).as('classCount'),
        countRows(classes.where('classTeacherId', 'is', null)).as('classWithoutTeacherCount'),
        countRows(students).as('studentCount'),
        countRows(groups.where(countGroupMembers(date), '=', 0)).as('emptyGroupCount'),
        countRows(courses).as('courseCount'),
        sql<boolean>`exists ${entries}`.as('hasTimetable'),
        sql<boolean>`exists ${invitations} or exists ${accountHolders}`.as('hasInvitedUsers'),
        sql<boolean>`${firstLessonDate} is not null`.as('hasRecordedLesson'),
      ])
      .executeTakeFirstOrThrow();
    const isReady = progress.studentCount > 0 && progress.hasTimetable && progress.hasInvitedUsers;
    const removedTeachers = await listRemovedTeachers(db, year.id, date);
    return {
      ...progress,
      removedTeacherCourseCount: new Set(removedTeachers.map(({ courseId }) => courseId)).size,
      isRunning: isReady || progress.hasRecordedLesson,
    };
  },
);
