import {
  createPerson,
  detachAccount,
  endParentLink,
  getPerson,
  linkParent,
  listPeople,
  PEOPLE_PAGE_SIZE,
  removePerson,
  restorePerson,
  setStaffRole,
  updatePerson,
} from '@sis/contract/people';
import { getProfile } from '@sis/contract/profile';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { raceTransactions } from '../../../test/races.ts';
import { ensureTestAccount } from '../../../test/test-accounts.ts';
import { listMailsTo } from '../../../test/test-invitations.ts';
import { createMessenger } from '../../../test/test-messages.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
});

const DETAILS = {
  givenName: 'Ota',
  familyName: 'Říha',
  email: null,
  shortCode: null,
  birthDate: null,
  sex: null,
};

async function listFamilyNames(input) {
  const { people } = await admin.call(listPeople, input);
  return people.map(({ familyName }) => familyName);
}

async function listChildNames(parent) {
  const { students } = await server.actAs(parent).call(getProfile);
  return students.map(({ givenName }) => givenName).sort();
}

test('people are listed in Czech order, to management only', async () => {
  expect(await listFamilyNames({ role: 'student' })).toEqual([
    'Čermák',
    'Horáková',
    'Chalupa',
    'Chalupová',
  ]);
  await expect(server.actAs(school.classTeacher).call(listPeople)).rejects.toThrow('forbidden');
});

test('search ignores diacritics, letter case and word order', async () => {
  expect(await listFamilyNames({ query: 'CERMAK petr' })).toEqual(['Čermák']);
});

test('a class is its students, their parents and its class teacher', async () => {
  expect(await listFamilyNames({ classId: school.classB.id })).toEqual([
    'Dvořáková',
    'Chalupa',
    'Chalupová',
  ]);
});

test('a page past the end gives the last page', async () => {
  for (let index = 0; index < PEOPLE_PAGE_SIZE; index += 1) {
    await school.createUser('admin', 'Adam', 'Adámek');
  }
  expect(await admin.call(listPeople, { role: 'admin', pageIndex: 9 })).toMatchObject({
    pageIndex: 1,
    totalCount: PEOPLE_PAGE_SIZE + 1,
    people: [{ familyName: 'Veselý' }],
  });
});

test("another school's admin can neither read nor change a person", async () => {
  const otherAdmin = server.actAs((await createTestSchool(server)).admin);
  const input = { ...DETAILS, userId: school.mathTeacher.id, role: 'admin' };
  for (const route of [getPerson, updatePerson, setStaffRole, detachAccount, removePerson]) {
    await expect(otherAdmin.call(route, input)).rejects.toThrow('not_found');
    await admin.call(route, input);
  }
});

test('a new student is enrolled from today', async () => {
  const key = await admin.call(createPerson, {
    ...DETAILS,
    role: 'student',
    classId: school.classA.id,
  });
  expect((await admin.call(getPerson, key)).enrollments).toMatchObject([
    { className: '7.A', validFrom: '2027-01-12', validTo: null },
  ]);
});

test("a student cannot have a parent's address, nor a parent a student's", async () => {
  await expect(
    admin.call(createPerson, {
      ...DETAILS,
      role: 'student',
      email: school.parent.email.toUpperCase(),
    }),
  ).rejects.toThrow('student_email_shared');
  await expect(
    admin.call(updatePerson, { ...DETAILS, userId: school.parent.id, email: school.eva.email }),
  ).rejects.toThrow('student_email_shared');
});

test('the address that a student signs in with stays reserved after their e-mail changes', async () => {
  await ensureTestAccount(server.services, school.eva);
  await admin.call(updatePerson, { ...DETAILS, userId: school.eva.id });
  await expect(
    admin.call(createPerson, { ...DETAILS, role: 'parent', email: school.eva.email }),
  ).rejects.toThrow('student_email_shared');
});

test("a teacher's address can also be one parent's, but not two", async () => {
  const input = { ...DETAILS, role: 'parent', email: school.mathTeacher.email };
  await admin.call(createPerson, input);
  await expect(admin.call(createPerson, input)).rejects.toThrow('email_in_use');
});

test('a teacher who is given management has its rights at once', async () => {
  const teacher = server.actAs(school.mathTeacher);
  await expect(teacher.call(listPeople)).rejects.toThrow('forbidden');
  await admin.call(setStaffRole, { userId: school.mathTeacher.id, role: 'admin' });
  expect((await teacher.call(listPeople, { role: 'admin' })).totalCount).toBe(2);
});

test.each([
  ['demoted', setStaffRole],
  ['removed', removePerson],
  ['detached', detachAccount],
])('an admin can be %s only while another admin has an account', async (_, route) => {
  const deputy = await school.createUser('admin', 'Iva', 'Malá');
  const input = { userId: school.admin.id, role: 'teacher' };
  await expect(admin.call(route, input)).rejects.toThrow('last_admin_required');
  await ensureTestAccount(server.services, deputy);
  await admin.call(route, input);
});

test('of two admins who demote each other at once, one remains', async () => {
  const deputy = await school.createUser('admin', 'Iva', 'Malá');
  await ensureTestAccount(server.services, deputy);
  await admin.call(getProfile);
  const secondDemotion = raceTransactions(
    server,
    async (transaction) => {
      await transaction
        .selectFrom('school')
        .select('id')
        .where('id', '=', school.id)
        .forNoKeyUpdate()
        .execute();
      await transaction
        .updateTable('user')
        .set({ role: 'teacher' })
        .where('id', '=', school.admin.id)
        .execute();
    },
    () => admin.call(setStaffRole, { userId: deputy.id, role: 'teacher' }),
  );
  await expect(secondDemotion).rejects.toThrow('last_admin_required');
});

test('a student cannot be given a staff role', async () => {
  await expect(admin.call(setStaffRole, { userId: school.eva.id, role: 'admin' })).rejects.toThrow(
    'not_found',
  );
});

test('an ended parent link hides the child at once and stays on record', async () => {
  await admin.call(endParentLink, { parentId: school.otherParent.id, studentId: school.jan.id });
  expect(await listChildNames(school.otherParent)).toEqual(['Sofie']);
  expect((await admin.call(getPerson, { userId: school.jan.id })).relatives).toMatchObject([
    { displayName: 'Tomáš Chalupa', validTo: '2027-01-11' },
  ]);
});

test('a parent link can be made, ended and made again on one day', async () => {
  const key = { parentId: school.parent.id, studentId: school.petr.id };
  await admin.call(linkParent, key);
  await admin.call(endParentLink, key);
  expect(await listChildNames(school.parent)).toEqual(['Eva']);
  await admin.call(linkParent, key);
  await admin.call(linkParent, key);
  expect(await listChildNames(school.parent)).toEqual(['Eva', 'Petr']);
});

test('a removed teacher loses access and their class, and their remaining lessons are listed', async () => {
  const teacher = server.actAs(school.classTeacher);
  const key = { userId: school.classTeacher.id };
  await teacher.call(getProfile);
  await admin.call(removePerson, key);
  await expect(teacher.call(getProfile)).rejects.toThrow('unauthenticated');
  expect(await admin.call(getPerson, key)).toMatchObject({
    isRemoved: true,
    homeroomClassNames: [],
    courses: [{ subjectName: 'Český jazyk' }],
  });
});

test('a restored person needs a new invitation', async () => {
  const key = { userId: school.mathTeacher.id };
  await ensureTestAccount(server.services, school.mathTeacher);
  await admin.call(removePerson, key);
  await admin.call(restorePerson, key);
  expect(await admin.call(getPerson, key)).toMatchObject({
    isRemoved: false,
    invitationState: 'none',
  });
});

test("changing an active user's e-mail leaves their sign-in alone", async () => {
  const key = { userId: school.parent.id };
  await ensureTestAccount(server.services, school.parent);
  await admin.call(updatePerson, { ...DETAILS, ...key, email: 'zmena@example.org' });
  expect(await admin.call(getPerson, key)).toMatchObject({
    email: 'zmena@example.org',
    signInEmail: school.parent.email,
  });
});

test('detaching an account signs it out and invites the new address', async () => {
  const parent = server.actAs(school.parent);
  await parent.call(getProfile);
  await admin.call(updatePerson, {
    ...DETAILS,
    userId: school.parent.id,
    email: 'nova@example.org',
  });
  await admin.call(detachAccount, { userId: school.parent.id });
  await server.runJobs();
  await expect(parent.call(getProfile)).rejects.toThrow('unauthenticated');
  expect(listMailsTo(server, 'nova@example.org')).toHaveLength(1);
});

test('whoever gets a detached profile cannot read its earlier messages', async () => {
  const teacher = createMessenger(server, school.classTeacher);
  await ensureTestAccount(server.services, school.parent);
  const conversation = await teacher.openDirect(school.parent);
  await teacher.sendMessage(conversation, 'Před');
  await admin.call(detachAccount, { userId: school.parent.id });
  await teacher.sendMessage(conversation, 'Po');
  expect(await createMessenger(server, school.parent).listBodies(conversation)).toEqual(['Po']);
  expect(await teacher.listBodies(conversation)).toHaveLength(2);
});

test("removing one profile leaves the account's other profile working", async () => {
  const parentProfile = await school.createUser('parent', 'Alena', 'Nováková', {
    email: school.mathTeacher.email,
  });
  const parent = server.actAs(parentProfile);
  await parent.call(getProfile);
  await ensureTestAccount(server.services, school.mathTeacher);
  await admin.call(removePerson, { userId: school.mathTeacher.id });
  expect((await parent.call(getProfile)).user.role).toBe('parent');
});
