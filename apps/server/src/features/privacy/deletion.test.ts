import { listClassStudents } from '@sis/contract/directory';
import { registerPushToken } from '@sis/contract/notifications';
import { removePerson } from '@sis/contract/people';
import {
  approveDeletion,
  getPrivacy,
  listDeletionRequests,
  rejectDeletion,
  requestDeletion,
  withdrawDeletion,
} from '@sis/contract/privacy';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { ensureTestAccount } from '../../../test/test-accounts.ts';
import { createMessenger } from '../../../test/test-messages.ts';
import { listUserNotifications, notifyUser } from '../../../test/test-notifications.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createReportCardActions } from '../../../test/test-report-cards.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
beforeEach(async () => {
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
  await ensureTestAccount(server.services, school.admin);
});

async function submitRequest(user) {
  const client = server.actAs(user);
  await client.call(requestDeletion);
  return { requestId: (await client.call(getPrivacy)).request.id };
}

async function deleteProfile(user) {
  await admin.call(approveDeletion, await submitRequest(user));
}

function listRows(table, filter) {
  return server.db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(filter))
    .execute();
}

test('the processor is named by the setting', async () => {
  expect((await admin.call(getPrivacy)).operatorName).toBeNull();
  server.services.config.operatorName = 'Školní servery s.r.o.';
  expect((await admin.call(getPrivacy)).operatorName).toBe('Školní servery s.r.o.');
});

describe('a request', () => {
  test('notifies management once, even if it is repeated', async () => {
    await submitRequest(school.parent);
    await submitRequest(school.parent);
    expect(await listUserNotifications(server, school.admin)).toHaveLength(1);
  });

  test('gives the user the status deletion_requested until it is withdrawn', async () => {
    const filter = { id: school.parent.id };
    await submitRequest(school.parent);
    expect(await listRows('user', filter)).toMatchObject([{ status: 'deletion_requested' }]);
    await server.actAs(school.parent).call(withdrawDeletion);
    expect(await listRows('user', filter)).toMatchObject([{ status: 'active' }]);
  });

  test('leaves no request and no notification once withdrawn', async () => {
    await submitRequest(school.parent);
    await server.actAs(school.parent).call(withdrawDeletion);
    expect(await admin.call(listDeletionRequests)).toEqual({ requests: [] });
    expect(await listUserNotifications(server, school.admin)).toEqual([]);
  });

  test('is approved only by an admin of the school', async () => {
    const request = await submitRequest(school.parent);
    const otherSchool = await createTestSchool(server);
    await expect(server.actAs(school.parent).call(approveDeletion, request)).rejects.toThrow(
      'forbidden',
    );
    await expect(server.actAs(otherSchool.admin).call(approveDeletion, request)).rejects.toThrow(
      'not_found',
    );
    await expect(admin.call(approveDeletion, request)).resolves.toEqual({});
  });

  test('is rejected only with a reason, which its author receives', async () => {
    const request = await submitRequest(school.parent);
    await expect(admin.call(rejectDeletion, { ...request, reason: ' ' })).rejects.toThrow(
      'invalid_input',
    );
    await admin.call(rejectDeletion, { ...request, reason: 'Probíhá řízení.' });
    expect(await listUserNotifications(server, school.parent)).toMatchObject([
      { content: { kind: 'deletionRejected', reason: 'Probíhá řízení.' } },
    ]);
  });

  test('cannot be approved after its rejection, but a new one can', async () => {
    const request = await submitRequest(school.parent);
    await admin.call(rejectDeletion, { ...request, reason: 'Probíhá řízení.' });
    await expect(admin.call(approveDeletion, request)).rejects.toThrow('deletion_not_pending');
    await expect(deleteProfile(school.parent)).resolves.toBeUndefined();
  });

  test('is refused for the last admin', async () => {
    await expect(admin.call(requestDeletion)).rejects.toThrow('last_admin_required');
  });

  test('is not approved once its author has become the last admin', async () => {
    const deputy = await school.createUser('admin', 'Iva', 'Malá');
    const deputyRequest = await submitRequest(deputy);
    const ownRequest = await submitRequest(school.admin);
    await admin.call(approveDeletion, deputyRequest);
    await expect(admin.call(approveDeletion, ownRequest)).rejects.toThrow('last_admin_required');
  });
});

describe('an approval', () => {
  test('deletes the account and its devices with the last profile', async () => {
    const parent = server.actAs(school.parent);
    const token = `device:${school.parent.id}`;
    await parent.call(registerPushToken, { token });
    await deleteProfile(school.parent);
    expect((await parent.send(getPrivacy)).statusCode).toBe(401);
    expect(await listRows('account', { email: school.parent.email })).toEqual([]);
    expect(await listRows('pushToken', { token })).toEqual([]);
  });

  test('closes only that profile of an account with two', async () => {
    const account = await ensureTestAccount(server.services, school.mathTeacher);
    await server.db
      .updateTable('user')
      .set({ authId: account.id, status: 'active' })
      .where('id', '=', school.parent.id)
      .execute();
    const [parent, teacher] = [server.actAs(school.parent), server.actAs(school.mathTeacher)];
    await Promise.all([parent.call(getPrivacy), teacher.call(getPrivacy)]);
    await deleteProfile(school.parent);
    expect((await parent.send(getPrivacy)).statusCode).toBe(403);
    expect((await teacher.send(getPrivacy)).statusCode).toBe(200);
  });

  test("deletes the person's messages and keeps the replies", async () => {
    const parent = createMessenger(server, school.parent);
    const teacher = createMessenger(server, school.classTeacher);
    const conversation = await teacher.openDirect(school.parent);
    await parent.sendMessage(conversation, 'Dotaz');
    await teacher.sendMessage(conversation, 'Odpověď');
    await deleteProfile(school.parent);
    expect(await teacher.listBodies(conversation)).toEqual(['Odpověď']);
  });

  test('deletes the notifications', async () => {
    await notifyUser(server, school.eva);
    await deleteProfile(school.eva);
    expect(await listRows('notification', { userId: school.eva.id })).toEqual([]);
  });

  test("deletes only that user's rows from a table that it has never seen", async () => {
    await server.database.pool.query(
      'create table sis.bookmark (school_id uuid, user_id uuid, foreign key (school_id, user_id) references sis.user)',
    );
    await school.insertRow('bookmark', { userId: school.eva.id });
    await school.insertRow('bookmark', { userId: school.jan.id });
    await deleteProfile(school.eva);
    expect(await listRows('bookmark', { schoolId: school.id })).toMatchObject([
      { userId: school.jan.id },
    ]);
  });

  test('keeps grades, attendance and report cards', async () => {
    await insertGrade(school);
    await insertAttendance(server, school);
    await createReportCardActions(server, school).closeSemester();
    await deleteProfile(school.eva);
    for (const table of ['grade', 'attendance', 'reportCard']) {
      expect(await listRows(table, { studentId: school.eva.id })).toHaveLength(1);
    }
  });

  test('keeps an enrolled student on the class list', async () => {
    await deleteProfile(school.eva);
    const { students } = await admin.call(listClassStudents, {
      classId: school.classA.id,
      date: TEST_TODAY,
    });
    expect(students.map(({ id }) => id)).toContain(school.eva.id);
  });

  test.each([
    ['mathTeacher', 'invited'],
    ['parent', 'removed'],
  ])('leaves %s without an address and with the status %s', async (name, status) => {
    await deleteProfile(school[name]);
    expect(await listRows('user', { id: school[name].id })).toMatchObject([
      { status, email: null, authId: null },
    ]);
  });

  test('works for a person who was removed after the request', async () => {
    const request = await submitRequest(school.parent);
    await admin.call(removePerson, { userId: school.parent.id });
    await admin.call(approveDeletion, request);
    expect(await listRows('user', { id: school.parent.id })).toMatchObject([
      { status: 'removed', email: null },
    ]);
  });
});
