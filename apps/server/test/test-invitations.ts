import { inviteUsers } from '../src/features/accounts/invite-users.ts';
import { findUserActor } from '../src/system/actors.ts';

export async function createInviteContext(server, user) {
  const now = server.services.clock();
  const actor = (await findUserActor(server.services.db, user.id, now))!;
  return { db: await server.getScopedDatabase(user), actor, now };
}

export async function inviteAs(server, inviter, users) {
  const userIds = users.map((user) => user.id);
  return inviteUsers(await createInviteContext(server, inviter), userIds);
}

export function listMailsTo(server, email) {
  return server.mails.filter((mail) => mail.to === email);
}

export function extractLink(mail) {
  return mail.text.match(/^http\S+$/m)[0];
}

export function extractCode(mail) {
  return new URL(extractLink(mail)).hash.slice(1);
}

/** Invites `user`, delivers the mail and returns the code in it. */
export async function deliverInvitation(server, admin, user) {
  await inviteAs(server, admin, [user]);
  await server.runJobs();
  return extractCode(listMailsTo(server, user.email).at(-1));
}
