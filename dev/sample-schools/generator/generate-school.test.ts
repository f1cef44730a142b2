import { groupBy } from '@sis/rules/collections';
import { getWeekday, getWeekStart, listDates } from '@sis/rules/dates';
import { planSchoolYear } from '@sis/rules/school-year-plan';
import { describe, expect, test } from 'vitest';
import { czechPrimary } from '../profiles/czech-primary.ts';
import { slovakSecondary } from '../profiles/slovak-secondary.ts';
import { generateSchool } from './generate-school.ts';

function generateTestSchool(profile, { seed = profile.name, now = '2027-01-12T08:10:00Z' } = {}) {
  const plan = planSchoolYear(profile.country, 2026, profile.region);
  const calendar = {
    ...plan,
    id: 'year',
    periods: plan.periods.slice(1).map((period) => ({ ...period, id: period.label })),
    schoolDays: plan.semesters.flatMap(({ name, startDate, endDate }) =>
      listDates(startDate, endDate)
        .filter((date) => getWeekday(date) <= 5)
        .map((date) => ({ date, semesterId: name })),
    ),
  };
  const ids = { schoolId: 'school', adminId: 'admin' };
  return generateSchool({ ...ids, profile, calendars: [calendar], seed, now: new Date(now) });
}

/** Lists each teacher, room or student that two lessons of January need at once, after changes. */
function listClashes({ lessons, changes }) {
  const bookings = lessons
    .filter(({ date }) => date.startsWith('2027-01'))
    .flatMap(({ entry, date, teacherId }) => {
      const change = changes.find(
        (candidate) => candidate.entry === entry && candidate.date === date,
      );
      const roomId = change?.roomId ?? entry.course.room.id;
      return [teacherId, roomId, ...entry.course.students.map(({ id }) => id)].map(
        (id) => `${date}/${entry.period.number}/${id}`,
      );
    });
  return [...groupBy(bookings, (booking) => booking).values()].filter(({ length }) => length > 1);
}

function serializeRecords({ students, currentYear }) {
  const grades = currentYear.assessments.map(({ lesson, grades }) => [lesson.endsAt, grades]);
  return JSON.stringify([students, grades, currentYear.absences]);
}

describe.each([czechPrimary, slovakSecondary])('$name', (profile) => {
  const school = generateTestSchool(profile);
  const { currentYear, personas } = school;

  test('the same seed gives the same school', () => {
    expect(serializeRecords(generateTestSchool(profile))).toBe(serializeRecords(school));
  });

  test('another seed gives other students', () => {
    expect(generateTestSchool(profile, { seed: 'other' }).students).not.toEqual(school.students);
  });

  test.each([profile.name, '1', '2'])('seed %s books no teacher, room or student twice', (seed) => {
    expect(listClashes(generateTestSchool(profile, { seed }).currentYear)).toEqual([]);
  });

  test("a student's day starts with period 1 and has no holes", () => {
    const lessons = currentYear.lessons.filter(({ entry }) =>
      entry.course.students.includes(personas.student),
    );
    for (const dayLessons of groupBy(lessons, ({ date }) => date).values()) {
      expect(dayLessons.map(({ entry }) => entry.period.number)).toEqual(
        dayLessons.map((_, index) => index + 1),
      );
    }
    expect.assertions(currentYear.schoolDays.length);
  });

  test('the timetable has split groups', () => {
    expect(currentYear.entries.some(({ course }) => course.groupId !== null)).toBe(true);
  });

  test('the timetable has odd-week and even-week lessons', () => {
    expect(new Set(currentYear.entries.map(({ weekPattern }) => weekPattern))).toEqual(
      new Set(['every', 'odd', 'even']),
    );
  });

  test.each(['2027-01-11', '2027-01-18'])('the week of %s has each kind of change', (weekStart) => {
    const changes = currentYear.changes.filter(({ date }) => getWeekStart(date) === weekStart);
    expect(new Set(changes.map(({ kind }) => kind))).toEqual(
      new Set(['cancelled', 'substitute', 'room']),
    );
  });

  test('only the teacher who is also a parent shares an e-mail address', () => {
    const users = [...school.teachers, ...school.parents, ...school.students].filter(
      ({ email }) => email,
    );
    const sharingUsers = [...groupBy(users, ({ email }) => email).values()].filter(
      ({ length }) => length > 1,
    );
    expect(sharingUsers).toMatchObject([[{ id: personas.classTeacher.id }, { role: 'parent' }]]);
  });

  test('a student who was absent has "missed" instead of a grade', () => {
    const absentMarks = groupBy(
      currentYear.marks.filter(({ status }) => status === 'absent'),
      ({ lesson }) => lesson,
    );
    const values = currentYear.assessments.flatMap(({ lesson, grades }) =>
      grades
        .filter((grade) =>
          absentMarks.get(lesson)?.some(({ studentId }) => studentId === grade.studentId),
        )
        .map(({ value }) => value),
    );
    expect(new Set(values)).toEqual(new Set(['missed']));
  });

  test.each(['2026-09-01', '2026-09-06', '2027-01-31', '2027-02-01', '2027-06-30', '2027-08-31'])(
    'on %s the records reach the last school day and no further',
    (today) => {
      const year = generateTestSchool(profile, { now: `${today}T16:00:00Z` }).currentYear;
      const recordDates = [
        ...year.lessons.filter(({ isRecorded }) => isRecorded).map(({ date }) => date),
        ...year.assessments.map(({ lesson }) => lesson.date),
        ...year.absences.map(({ toDate }) => toDate),
      ];
      expect(recordDates.reduce((latest, date) => (date > latest ? date : latest))).toBe(
        year.schoolDays.findLast(({ date }) => date <= today).date,
      );
    },
  );
});

test('the youngest students have no e-mail address', () => {
  const [firstClass] = generateTestSchool(czechPrimary).currentYear.classes;
  expect(new Set(firstClass.students.map(({ email }) => email))).toEqual(new Set([null]));
});
