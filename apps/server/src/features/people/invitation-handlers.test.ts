import { endEnrollment, getPerson, setStaffRole } from '@sis/contract/people';
import { invitePeople, invitePerson, revokeInvitation } from '@sis/contract/people-invitations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { listMailsTo } from '../../../test/test-invitations.ts';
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

async function getInvitationState(user) {
  return (await admin.call(getPerson, { userId: user.id })).invitationState;
}

test('an invitation is queued, then sent, and expired after 14 days', async () => {
  expect(await getInvitationState(school.parent)).toBe('none');
  await admin.call(invitePerson, { userId: school.parent.id });
  expect(await getInvitationState(school.parent)).toBe('queued');
  await server.runJobs();
  expect(await getInvitationState(school.parent)).toBe('sent');
  server.setTime('2027-01-26T08:10:00Z');
  expect(await getInvitationState(school.parent)).toBe('expired');
});

test('a failed delivery shows as such', async () => {
  await admin.call(invitePerson, { userId: school.parent.id });
  await server.db
    .updateTable('invitation')
    .set({ mailFailedAt: TEST_NOW })
    .where('userId', '=', school.parent.id)
    .execute();
  expect(await getInvitationState(school.parent)).toBe('mailFailed');
});

test('a revoked invitation leaves the person uninvited', async () => {
  await admin.call(invitePerson, { userId: school.parent.id });
  await admin.call(revokeInvitation, { userId: school.parent.id });
  expect(await getInvitationState(school.parent)).toBe('none');
});

test('a parent with children in two invited classes gets one mail', async () => {
  await admin.call(invitePeople, { classId: school.classA.id });
  await admin.call(invitePeople, { classId: school.classB.id });
  await server.runJobs();
  expect(listMailsTo(server, school.otherParent.email)).toHaveLength(1);
});

test('inviting everyone twice at once invites each person once', async () => {
  await admin.getAuthHeaders();
  const results = await Promise.all([admin.call(invitePeople), admin.call(invitePeople)]);
  expect(results[0].invitedCount + results[1].invitedCount).toBe(10);
});

test('inviting everyone skips a family that has left', async () => {
  await admin.call(endEnrollment, { userId: school.eva.id, lastDate: '2027-01-08' });
  await admin.call(invitePeople);
  expect(await getInvitationState(school.eva)).toBe('none');
  expect(await getInvitationState(school.parent)).toBe('none');
  expect(await getInvitationState(school.jan)).toBe('queued');
});

test('a change of role replaces a pending invitation', async () => {
  await admin.call(invitePerson, { userId: school.mathTeacher.id });
  await admin.call(setStaffRole, { userId: school.mathTeacher.id, role: 'admin' });
  expect(await getInvitationState(school.mathTeacher)).toBe('queued');
});

test('a person with an account cannot be invited', async () => {
  await expect(admin.call(invitePerson, { userId: school.admin.id })).rejects.toThrow(
    'person_not_invitable',
  );
});

test('only management invites', async () => {
  await expect(server.actAs(school.classTeacher).call(invitePeople)).rejects.toThrow('forbidden');
  expect((await admin.call(invitePeople, { role: 'parent' })).invitedCount).toBe(2);
});
