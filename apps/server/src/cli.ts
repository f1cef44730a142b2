import { Command } from 'commander';
import { runMain } from './operator-error.ts';

const program = new Command('npm run cli --').description("The operator's commands.");
program.command('inspect').description('show how a file is read, as JSON; needs no database');
program.command('import').description("load a school's file, all or nothing");

await runMain(async () => {
  await program.parseAsync();
});
