import { matchesContact, sortOwnTeachersFirst } from './people.ts';

function createContact(name, role, subjectNames = []) {
  return { id: name, name, role, subjectNames, hasAccount: true, classIds: [], childNames: [] };
}

test("a family's class teacher comes first, then the class's other teachers", () => {
  const contacts = [
    createContact('Bláha', 'parent'),
    createContact('Černý', 'teacher'),
    createContact('Horká', 'teacher', ['Fyzika']),
    createContact('Šimek', 'teacher', ['Matematika']),
  ];
  const classes = [{ id: 'class', name: '7.A', classTeacherId: 'Šimek' }];

  expect(sortOwnTeachersFirst({ contacts, classes }).map(({ name }) => name)).toEqual([
    'Šimek',
    'Horká',
    'Bláha',
    'Černý',
  ]);
});

test('a teacher is found by their subject', () => {
  const teacher = createContact('Horká', 'teacher', ['Dějepis']);

  expect(matchesContact(teacher, 'dejepis')).toBe(true);
  expect(matchesContact(teacher, 'fyzika')).toBe(false);
});
