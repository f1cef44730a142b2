import { Command } from 'commander';
import { addBackupCommands } from './cli/backup-commands.ts';
import { addCreateSchoolCommand } from './cli/create-school-command.ts';
import { addInviteCommand } from './cli/invite-command.ts';
import { addPeopleCommands } from './cli/people-commands.ts';
import { addPublishUpdateCommand } from './cli/publish-update-command.ts';
import { addReopenSemesterCommand } from './cli/reopen-semester-command.ts';
import { addResetAuthenticatorCommand } from './cli/reset-authenticator-command.ts';
import { addTimetableCommands } from './cli/timetable-commands.ts';
import { runMain } from './operator-error.ts';

const program = new Command('npm run cli --').description("The operator's commands.");
addCreateSchoolCommand(program);
addBackupCommands(program);
const fileCommands = {
  inspectCommand: program
    .command('inspect')
    .description('show how a file is read, as JSON; needs no database'),
  importCommand: program.command('import').description("load a school's file, all or nothing"),
};
addTimetableCommands(fileCommands);
addPeopleCommands(fileCommands);
addInviteCommand(program);
addResetAuthenticatorCommand(program);
addReopenSemesterCommand(program);
addPublishUpdateCommand(program);

await runMain(async () => {
  await program.parseAsync();
});
