import { getCountryRules } from '@sis/rules/country-rules';

const YEAR_START = '2026-09-01';
const BELL_SCHEDULE = [
  ['08:00', '08:45'],
  ['08:55', '09:40'],
  ['10:00', '10:45'],
  ['10:55', '11:40'],
  ['11:50', '12:35'],
  ['12:45', '13:30'],
];

let emailCount = 0;

/** Uses a counter: searches read e-mail addresses, and random characters could match a search text. */
export function createUniqueEmail(prefix) {
  emailCount += 1;
  return `${prefix}.${emailCount}@example.org`;
}

/**
 * Creates a small school for the year 2026/27.
 *
 * - 7.A (`classA`, led by `classTeacher`): `eva`, `jan` and `petr`. Only `eva` is in `group`.
 * - 7.B (`classB`, led by `otherTeacher`): `otherStudent`.
 * - `parent` is linked to `eva`; `otherParent` to `jan` and `otherStudent`.
 * - Every weekday 7.A has Czech (period 1, `classTeacher`), mathematics (period 2, `mathTeacher`)
 *   and, for `group`, English (period 3, `englishTeacher`). 7.B has mathematics (period 1,
 *   `otherTeacher`). `entries.math[2]` is Tuesday's mathematics, and `periods[2]` is period 2.
 */
export async function createTestSchool({ db }, { country = 'CZ', ...schoolOverrides } = {}) {
  const rules = getCountryRules(country);
  const school = await db
    .insertInto('school')
    .values({
      name: 'ZŠ Lipová',
      country,
      type: 'primary',
      defaultLanguage: rules.language,
      unexcusedThresholdHours: rules.defaultUnexcusedThresholdHours,
      ...schoolOverrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  /** Inserts one row of this school and returns it. */
  function insertRow(table, values) {
    return db
      .insertInto(table)
      .values({ schoolId: school.id, ...values })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  const calendar = await createCalendar(insertRow, rules);
  const people = await createPeople(insertRow);
  const classes = await createClasses(insertRow, { ...calendar, ...people });
  const timetable = await createTimetable(insertRow, { ...calendar, ...people, ...classes });
  return { ...school, insertRow, ...calendar, ...people, ...classes, ...timetable };
}

async function createCalendar(insertRow, rules) {
  const schoolYear = await insertRow('schoolYear', {
    name: '2026/27',
    startDate: YEAR_START,
    endDate: '2027-08-31',
  });
  const schoolYearId = schoolYear.id;
  const createSemester = (number, startDate, endDate) =>
    insertRow('semester', {
      schoolYearId,
      number,
      name: rules.semesterNames[number - 1],
      startDate,
      endDate,
    });

  const periods = {};
  for (const [index, [startTime, endTime]] of BELL_SCHEDULE.entries()) {
    const number = index + 1;
    periods[number] = await insertRow('period', {
      schoolYearId,
      number,
      label: String(number),
      startTime,
      endTime,
    });
  }
  return {
    schoolYear,
    periods,
    firstSemester: await createSemester(1, YEAR_START, '2027-01-31'),
    secondSemester: await createSemester(2, '2027-02-01', '2027-06-30'),
  };
}

async function createPeople(insertRow) {
  const createUser = (role, givenName, familyName, details = {}) =>
    insertRow('user', {
      role,
      givenName,
      familyName,
      email: createUniqueEmail(role),
      ...details,
    });

  const people = {
    admin: await createUser('admin', 'Milan', 'Veselý'),
    classTeacher: await createUser('teacher', 'Petra', 'Horká', { shortCode: 'Hor' }),
    mathTeacher: await createUser('teacher', 'Alena', 'Nováková', { shortCode: 'Nov' }),
    englishTeacher: await createUser('teacher', 'Marek', 'Šimek', { shortCode: 'Šim' }),
    otherTeacher: await createUser('teacher', 'Jana', 'Dvořáková', { shortCode: 'Dvo' }),
    eva: await createUser('student', 'Eva', 'Horáková', { birthDate: '2014-03-09', sex: 'female' }),
    jan: await createUser('student', 'Jan', 'Chalupa', { birthDate: '2013-11-21', sex: 'male' }),
    petr: await createUser('student', 'Petr', 'Čermák', { birthDate: '2014-06-02', sex: 'male' }),
    otherStudent: await createUser('student', 'Sofie', 'Chalupová', {
      birthDate: '2013-11-21',
      sex: 'female',
    }),
    parent: await createUser('parent', 'Lucie', 'Horáková'),
    otherParent: await createUser('parent', 'Tomáš', 'Chalupa'),
  };
  for (const [parent, student] of [
    [people.parent, people.eva],
    [people.otherParent, people.jan],
    [people.otherParent, people.otherStudent],
  ]) {
    await insertRow('parentLink', {
      parentId: parent.id,
      studentId: student.id,
      validFrom: YEAR_START,
    });
  }
  return { ...people, createUser };
}

async function createClasses(insertRow, school) {
  const schoolYearId = school.schoolYear.id;

  async function createClass(name, classTeacher, students) {
    const created = await insertRow('class', {
      schoolYearId,
      name,
      yearLevel: 7,
      classTeacherId: classTeacher.id,
    });
    for (const student of students) {
      await insertRow('enrollment', {
        classId: created.id,
        studentId: student.id,
        validFrom: YEAR_START,
      });
    }
    return created;
  }

  const classA = await createClass('7.A', school.classTeacher, [
    school.eva,
    school.jan,
    school.petr,
  ]);
  const classB = await createClass('7.B', school.otherTeacher, [school.otherStudent]);
  const group = await insertRow('studentGroup', { schoolYearId, classId: classA.id, name: 'AJ1' });
  await insertRow('groupMember', {
    groupId: group.id,
    studentId: school.eva.id,
    validFrom: YEAR_START,
  });
  return { classA, classB, group };
}

async function createTimetable(insertRow, school) {
  const subjects = {
    czech: await insertRow('subject', { name: 'Český jazyk', shortCode: 'ČJ' }),
    math: await insertRow('subject', { name: 'Matematika', shortCode: 'M' }),
    english: await insertRow('subject', { name: 'Anglický jazyk', shortCode: 'AJ' }),
  };
  const room = await insertRow('room', { name: '204' });
  const otherRoom = await insertRow('room', { name: '305' });
  const courses = {};
  const entries = {};

  async function createCourse(key, { subject, teacher, periodNumber, audience, roomId = room.id }) {
    const course = await insertRow('course', {
      schoolYearId: school.schoolYear.id,
      subjectId: subject.id,
    });
    const courseId = course.id;
    await insertRow('courseAudience', { courseId, classId: school.classA.id, ...audience });
    await insertRow('courseTeacher', { courseId, teacherId: teacher.id, validFrom: YEAR_START });
    courses[key] = course;
    entries[key] = {};
    for (const weekday of [1, 2, 3, 4, 5]) {
      const periodId = school.periods[periodNumber].id;
      const entry = await insertRow('timetableEntry', {
        courseId,
        weekday,
        periodId,
        validFrom: YEAR_START,
      });
      await insertRow('entryTeacher', { entryId: entry.id, teacherId: teacher.id });
      await insertRow('entryRoom', { entryId: entry.id, roomId });
      entries[key][weekday] = entry;
    }
  }

  await createCourse('czech', {
    subject: subjects.czech,
    teacher: school.classTeacher,
    periodNumber: 1,
  });
  await createCourse('math', {
    subject: subjects.math,
    teacher: school.mathTeacher,
    periodNumber: 2,
  });
  await createCourse('english', {
    subject: subjects.english,
    teacher: school.englishTeacher,
    periodNumber: 3,
    audience: { groupId: school.group.id },
  });
  await createCourse('otherMath', {
    subject: subjects.math,
    teacher: school.otherTeacher,
    periodNumber: 1,
    audience: { classId: school.classB.id },
    roomId: otherRoom.id,
  });
  return { subjects, room, otherRoom, courses, entries };
}
