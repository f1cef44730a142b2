import type { Database } from '@sis/server/db/tables';
import type { SampleSchool, SampleStudent, SampleTeacher, SampleUser } from '../model.ts';
import { getItem } from '../random.ts';
import { insertRegister } from './insert-register.ts';
import { bindSchoolInsert } from './insert-school-rows.ts';
import { insertClasses, insertCourses, insertTimetable } from './insert-structure.ts';

/** Stores a generated school. Its `school` row, its admin and its calendars must exist. */
export async function insertSchool(db: Database, school: SampleSchool): Promise<void> {
  const insert = bindSchoolInsert(db, school.id);
  const years = [school.currentYear, ...school.pastYears].reverse();
  const validFrom = getItem(years, 0).startDate;
  const people: (SampleUser & Partial<SampleStudent & SampleTeacher>)[] = [
    ...school.teachers,
    ...school.students,
    ...school.parents,
  ];
  const userRows = people.map((person) => ({
    id: person.id,
    role: person.role,
    givenName: person.givenName,
    familyName: person.familyName,
    email: person.email,
    shortCode: person.shortCode ?? null,
    birthDate: person.birthDate ?? null,
    sex: person.role === 'student' ? person.sex : null,
  }));
  const parentLinkRows = school.students.flatMap(({ id: studentId, parents }) =>
    parents.map(({ id: parentId }) => ({ parentId, studentId, validFrom })),
  );

  await insert('subject', school.subjects);
  await insert('room', school.rooms);
  await insert('user', userRows);
  await insert('parentLink', parentLinkRows);
  for (const year of years) {
    await insertClasses(insert, year, year === school.currentYear ? null : year.endDate);
    await insertCourses(insert, year);
    await insertTimetable(insert, year);
    await insertRegister(db, school.id, year);
  }
}
