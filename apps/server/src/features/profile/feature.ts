import { getProfile, type Profile, setLanguage } from '@sis/contract/profile';
import { isStaffRole } from '@sis/contract/route';
import { sortByName } from '@sis/rules/names';
import type { Actor } from '../../access/actor.ts';
import { isAnyOf, isRowValidOn } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { Feature } from '../../feature.ts';
import { defineHandler } from '../../http/handler.ts';

function listSemesters(db: Database): Promise<Profile['semesters']> {
  return db
    .selectFrom('semester')
    .innerJoin('schoolYear', 'schoolYear.id', 'semester.schoolYearId')
    .selectAll('semester')
    .select('schoolYear.name as schoolYearName')
    .orderBy('semester.startDate')
    .execute();
}

async function listFamilyStudents(db: Database, actor: Actor): Promise<Profile['students']> {
  const students = await db
    .selectFrom('user')
    .leftJoin('enrollment', (join) =>
      join
        .onRef('enrollment.studentId', '=', 'user.id')
        .on(isRowValidOn('enrollment', actor.today)),
    )
    .leftJoin('class', 'class.id', 'enrollment.classId')
    .select(['user.id', 'givenName', 'familyName', 'birthDate', 'class.name as className'])
    .where(isAnyOf('user.id', actor.studentIds))
    .execute();
  return sortByName(students, actor.country);
}

const getProfileHandler = defineHandler(getProfile, async (_input, { db, actor }) => {
  const [user, school, semesters, students, homeroomClasses] = await Promise.all([
    db.selectFrom('user').selectAll().where('id', '=', actor.userId).executeTakeFirstOrThrow(),
    db.selectFrom('school').selectAll().executeTakeFirstOrThrow(),
    listSemesters(db),
    isStaffRole(actor.role) ? [] : listFamilyStudents(db, actor),
    db
      .selectFrom('class')
      .selectAll()
      .where(isAnyOf('id', actor.homeroomClassIds))
      .orderBy('name')
      .execute(),
  ]);
  return { user, school, semesters, students, homeroomClasses };
});

const setLanguageHandler = defineHandler(setLanguage, async ({ language }, { db, actor }) => {
  await db.updateTable('user').set({ language }).where('id', '=', actor.userId).execute();
  return {};
});

export const profileFeature: Feature = { handlers: [getProfileHandler, setLanguageHandler] };
