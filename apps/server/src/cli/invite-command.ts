import { ROLES } from '@sis/contract/route';
import type { Command } from 'commander';
import { inviteUsers } from '../features/accounts/invite-users.ts';
import { OperatorError } from '../operator-error.ts';
import { deliverInvitations } from './deliver-invitations.ts';
import { createChoiceParser, parseEmailOption, parseNameOption } from './option-parsers.ts';
import { type AdminOptions, runAsAdmin } from './run-as-admin.ts';
import { runWithServices } from './run-with-services.ts';
import { type InviteeFilters, selectInviteeIds } from './select-invitees.ts';

export function addInviteCommand(program: Command): void {
  program
    .command('invite')
    .description('mail invitations to a person, a class or a role, replacing their earlier ones')
    .requiredOption(
      '--as <admin-email>',
      'the admin within whose school to invite',
      parseEmailOption,
    )
    .option('--school <name-or-id>', 'the school, if the admin has several')
    .option('--person <email-or-name>', 'one person', parseNameOption)
    .option('--class <name>', 'the students, parents and class teacher of a class', parseNameOption)
    .option(
      '--role <role>',
      `${ROLES.join(', ')}; narrows --person and --class`,
      createChoiceParser(ROLES),
    )
    .action(async (options: AdminOptions & InviteeFilters) => {
      if (!options.person && !options.class && !options.role) {
        throw new OperatorError('Pass at least one of --person, --class and --role.');
      }
      await runWithServices(async (services, pool) => {
        const invitations = await runAsAdmin(services, options, async (context) =>
          inviteUsers(context, await selectInviteeIds(context, options)),
        );
        await deliverInvitations(services, pool, invitations);
      });
    });
}
