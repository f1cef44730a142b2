import { expect, test } from 'vitest';
import { findCoverIssue, includesSlot, rankSubstitutes } from './cover.ts';

const DATE = '2027-01-12';

function createLesson(teacherId, overrides = {}) {
  return {
    entryId: `lesson of ${teacherId}`,
    date: DATE,
    period: { number: 2 },
    subjectId: 'math',
    audiences: [{ classId: '7.A', groupId: null }],
    teachers: [{ id: teacherId }],
    regularTeachers: [{ id: teacherId }],
    isCancelled: false,
    hasSubstitute: false,
    ...overrides,
  };
}

function createAbsence(overrides) {
  return {
    teacherId: null,
    classId: null,
    fromDate: DATE,
    toDate: DATE,
    fromPeriod: null,
    toPeriod: null,
    ...overrides,
  };
}

function rankIds(teachers, { absences = [], lessons = [] } = {}) {
  const completeTeachers = teachers.map((teacher) => ({
    subjectIds: [],
    classIds: [],
    coverCount: 0,
    ...teacher,
  }));
  return rankSubstitutes({ absences, lessons }, createLesson('absent'), completeTeachers).map(
    ({ teacher }) => teacher.id,
  );
}

test('the subject outranks the class, which outranks the number of covers', () => {
  expect(
    rankIds([
      { id: 'oneCover', coverCount: 1 },
      { id: 'noCover' },
      { id: 'class', classIds: ['7.A'], coverCount: 5 },
      { id: 'subject', subjectIds: ['math'], coverCount: 9 },
    ]),
  ).toEqual(['subject', 'class', 'noCover', 'oneCover']);
});

test('an absent teacher is not offered', () => {
  expect(
    rankIds([{ id: 'a' }, { id: 'b' }], { absences: [createAbsence({ teacherId: 'a' })] }),
  ).toEqual(['b']);
});

test('a teacher with a lesson in the period is offered only if it is cancelled', () => {
  const lessons = [createLesson('a'), createLesson('b', { isCancelled: true })];
  expect(rankIds([{ id: 'a' }, { id: 'b' }], { lessons })).toEqual(['b']);
});

test.each([
  ['2027-01-12', 3, false],
  ['2027-01-12', 4, true],
  ['2027-01-13', 3, true],
  ['2027-01-14', 2, true],
  ['2027-01-14', 3, false],
])(
  'period bounds apply to the first and last day only: %s, period %i',
  (date, number, expected) => {
    const absence = createAbsence({ toDate: '2027-01-14', fromPeriod: 4, toPeriod: 2 });
    expect(includesSlot(absence, { date, period: { number } })).toBe(expected);
  },
);

test('a lesson needs no cover while one of its two teachers is present', () => {
  const schedule = { absences: [createAbsence({ teacherId: 'a' })], lessons: [] };
  expect(findCoverIssue(schedule, createLesson('a'))).toBe('teacherAbsent');
  expect(
    findCoverIssue(schedule, createLesson('a', { teachers: [{ id: 'a' }, { id: 'b' }] })),
  ).toBeNull();
});

test('a lesson takes place while one of its two classes is present', () => {
  const schedule = { absences: [createAbsence({ classId: '7.A' })], lessons: [] };
  const audiences = [{ classId: '7.A' }, { classId: '7.B' }];
  expect(findCoverIssue(schedule, createLesson('a'))).toBe('classAbsent');
  expect(findCoverIssue(schedule, createLesson('a', { audiences }))).toBeNull();
});

test('a substitute whose own lesson was restored is reported', () => {
  const cover = createLesson('a', { teachers: [{ id: 'b' }], hasSubstitute: true });
  expect(findCoverIssue({ absences: [], lessons: [cover, createLesson('b')] }, cover)).toBe(
    'substituteBusy',
  );
});
