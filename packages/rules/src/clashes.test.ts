import { expect, test } from 'vitest';
import { findClashes, haveSharedStudents } from './clashes.ts';

const booking = {
  teachers: [{ id: 'nov', name: 'Alena Nováková' }],
  rooms: [{ id: 'lab', name: 'Laboratoř' }],
  audienceName: '7.A',
  hasSharedStudents: false,
};

function createAttendees(classId, groupId = null, studentIds = []) {
  return { audiences: [{ classId, groupId }], studentIds };
}

test('a free teacher and room have no clash', () => {
  expect(findClashes({ teacherIds: ['dvo'], roomIds: ['gym'] }, [booking])).toEqual([]);
});

test('a teacher who is teaching clashes', () => {
  expect(findClashes({ teacherIds: ['dvo', 'nov'], roomIds: [] }, [booking])).toEqual([
    { kind: 'teacher', name: 'Alena Nováková', booking },
  ]);
});

test('an occupied room clashes', () => {
  expect(findClashes({ teacherIds: [], roomIds: ['lab'] }, [booking])).toEqual([
    { kind: 'room', name: 'Laboratoř', booking },
  ]);
});

test('students who have another lesson clash', () => {
  const clashes = findClashes({ teacherIds: [], roomIds: [] }, [
    { ...booking, hasSharedStudents: true },
  ]);
  expect(clashes).toMatchObject([{ kind: 'students', name: '7.A' }]);
});

test.each([
  ['a class and its group', true, createAttendees('7A'), createAttendees('7A', 'boys')],
  ['one empty group twice', true, createAttendees('7A', 'boys'), createAttendees('7A', 'boys')],
  [
    'groups with a common member',
    true,
    createAttendees('7A', 'boys', ['jan']),
    createAttendees('7A', 'AJ1', ['eva', 'jan']),
  ],
  [
    'disjoint groups',
    false,
    createAttendees('7A', 'boys', ['jan']),
    createAttendees('7A', 'girls', ['eva']),
  ],
  ['two classes', false, createAttendees('7A'), createAttendees('7B')],
])('%s share students: %s', (_title, expected, left, right) => {
  expect(haveSharedStudents(left, right)).toBe(expected);
  expect(haveSharedStudents(right, left)).toBe(expected);
});
