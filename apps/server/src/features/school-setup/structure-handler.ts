import { STAFF_ROLES } from '@sis/contract/route';
import {
  getSchoolStructure,
  type SchoolStructure,
  type StructureClass,
  type StructureCourse,
  type StructureGroup,
} from '@sis/contract/school-structure';
import { clampDate, type IsoDate } from '@sis/rules/dates';
import { sortByName, sortByText } from '@sis/rules/names';
import { getSchoolCalendar } from '@sis/rules/school-year-plan';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isRowValidSince } from '../../db/dated-rows.ts';
import { isAnyOf, isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { defineHandler } from '../../http/handler.ts';
import { hasCourseRecords } from './course-handlers.ts';
import { listRemovedTeachers } from './removed-teachers.ts';
import { countGroupMembers, countRows } from './row-counts.ts';
import { getSchoolYear, type SchoolYear } from './school-years.ts';
import { getNameKey } from './unique-names.ts';

function listClasses(db: Database, year: SchoolYear, date: IsoDate): Promise<StructureClass[]> {
  return db
    .selectFrom('class')
    .selectAll('class')
    .select((eb) =>
      countRows(
        eb
          .selectFrom('enrollment')
          .select('studentId')
          .whereRef('classId', '=', 'class.id')
          .where(isRowValidOn('enrollment', date)),
      ).as('studentCount'),
    )
    .where('schoolYearId', '=', year.id)
    .execute();
}

function listGroups(db: Database, year: SchoolYear, date: IsoDate): Promise<StructureGroup[]> {
  return db
    .selectFrom('studentGroup')
    .select(['id', 'name', 'classId', countGroupMembers(date).as('memberCount')])
    .select((eb) => {
      const members = eb
        .selectFrom('groupMember as member')
        .whereRef('groupId', '=', 'studentGroup.id');
      const classIds = members
        .innerJoin('enrollment', 'enrollment.studentId', 'member.studentId')
        .select('enrollment.classId')
        .where(isRowValidSince('member', date))
        .where(isRowValidOn('enrollment', date))
        .union(
          eb
            .selectFrom('courseAudience')
            .select('courseAudience.classId')
            .whereRef('groupId', '=', 'studentGroup.id'),
        );
      return [
        selectArray(classIds).as('classIds'),
        sql<boolean>`exists ${members.select('member.id')}`.as('hasEverHadMembers'),
      ];
    })
    .where('schoolYearId', '=', year.id)
    .execute();
}

async function listCourses(
  db: Database,
  year: SchoolYear,
  date: IsoDate,
): Promise<StructureCourse[]> {
  const removedTeachers = await listRemovedTeachers(db, year.id, date);
  const unstaffedIds = removedTeachers.map(({ courseId }) => courseId);
  return db
    .selectFrom('courseLabel as course')
    .select(['id', 'subjectId', 'subjectName', 'audienceName'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('courseAudience')
          .select(['classId', 'groupId'])
          .whereRef('courseId', '=', 'course.id'),
      ).as('audiences'),
      jsonArrayFrom(
        eb
          .selectFrom('courseTeacher')
          .innerJoin('userDirectory as teacher', 'teacher.id', 'courseTeacher.teacherId')
          .select(['teacher.id', 'teacher.displayName as name', 'validFrom', 'validTo'])
          .whereRef('courseId', '=', 'course.id')
          .where(isRowValidSince('courseTeacher', year.startDate))
          .orderBy('validFrom'),
      ).as('teachers'),
      eb
        .exists(
          eb
            .selectFrom('timetableEntry as entry')
            .select('entry.id')
            .whereRef('courseId', '=', 'course.id')
            .where('isAdded', '=', false)
            .where(isRowValidSince('entry', date)),
        )
        .$castTo<boolean>()
        .as('isTimetabled'),
      sql<boolean>`${hasCourseRecords()}`.as('hasRecords'),
      sql<boolean>`${isAnyOf('course.id', unstaffedIds)}`.as('hasRemovedTeacher'),
    ])
    .where('schoolYearId', '=', year.id)
    .execute();
}

/** Orders by class, then subject, so that the groups of one subject are adjacent. */
function getCourseSortText(course: StructureCourse, classNames: Map<string, string>): string {
  const [className] = course.audiences.map(({ classId }) => classNames.get(classId) ?? '').sort();
  return `${className} ${course.subjectName} ${course.audienceName}`;
}

function listSubjects(db: Database): Promise<SchoolStructure['subjects']> {
  return db
    .selectFrom('subject')
    .selectAll()
    .select((eb) =>
      eb('id', 'in', eb.selectFrom('course').select('subjectId')).$castTo<boolean>().as('isInUse'),
    )
    .execute();
}

function listRooms(db: Database): Promise<SchoolStructure['rooms']> {
  const usedRoomIds = db
    .selectFrom('timetableChange')
    .select('roomId')
    .where('kind', '=', 'room')
    .union(db.selectFrom('entryRoom').select('roomId'));
  return db
    .selectFrom('room')
    .selectAll()
    .select(sql<boolean>`id in ${usedRoomIds}`.as('isInUse'))
    .execute();
}

export const getSchoolStructureHandler = defineHandler(
  getSchoolStructure,
  async ({ schoolYearId }, { db, actor: { country, today } }) => {
    const year = await getSchoolYear(db, schoolYearId);
    const date = clampDate(today, year);
    const [school, classes, groups, courses, subjects, rooms, teachers] = await Promise.all([
      db.selectFrom('school').select('type').executeTakeFirstOrThrow(),
      listClasses(db, year, date),
      listGroups(db, year, date),
      listCourses(db, year, date),
      listSubjects(db),
      listRooms(db),
      db.selectFrom('userDirectory').selectAll().where('role', 'in', STAFF_ROLES).execute(),
    ]);
    const subjectKeys = new Set(
      subjects.flatMap(({ name, shortCode }) => [name, shortCode].map(getNameKey)),
    );
    const suggestedSubjects = getSchoolCalendar(country).subjectsBySchoolType[school.type].filter(
      ({ name, shortCode }) =>
        !subjectKeys.has(getNameKey(name)) && !subjectKeys.has(getNameKey(shortCode)),
    );
    const classNames = new Map(classes.map(({ id, name }) => [id, name]));
    const sortNamed = <Item extends { name: string }>(items: Item[]): Item[] =>
      sortByText(items, ({ name }) => name, country);

    return {
      year,
      date,
      classes: sortNamed(classes),
      groups: sortByText(
        groups,
        ({ name, classId }) => `${classNames.get(classId ?? '') ?? name} ${name}`,
        country,
      ),
      courses: sortByText(courses, (course) => getCourseSortText(course, classNames), country),
      subjects: sortNamed(subjects),
      suggestedSubjects: sortNamed(suggestedSubjects),
      rooms: sortNamed(rooms),
      teachers: sortByName(teachers, country).map((teacher) => ({
        ...teacher,
        isRemoved: teacher.status === 'removed',
      })),
    };
  },
);
