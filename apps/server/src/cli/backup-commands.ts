import type { Command } from 'commander';
import { createBackup } from '../backup/create-backup.ts';
import type { Manifest } from '../backup/manifest.ts';
import { restoreBackup } from '../backup/restore-backup.ts';
import { OperatorError } from '../operator-error.ts';
import { readSettings } from '../settings.ts';

function describeContents({ tables, files }: Manifest): string {
  const rowCount = tables.reduce((sum, table) => sum + table.rowCount, 0);
  return `${rowCount} rows and ${files.length} files`;
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the database and the file store; the server may keep running')
    .argument('<directory>', 'a directory that does not exist yet')
    .action(async (directory: string) => {
      const { manifest, missingStorageKeys } = await createBackup(
        readSettings(process.env),
        directory,
      );
      console.log(`Saved ${describeContents(manifest)} in ${directory}.`);
      if (missingStorageKeys.length > 0) {
        throw new OperatorError(
          `The backup lacks ${missingStorageKeys.length} files that the database refers to, such as ${missingStorageKeys[0]}.\n` +
            'They are not in DATA_DIRECTORY.',
        );
      }
    });

  program
    .command('restore')
    .description('load a backup into an empty database and into DATA_DIRECTORY')
    .argument('<directory>', 'a directory that the backup command wrote')
    .action(async (directory: string) => {
      const manifest = await restoreBackup(readSettings(process.env), directory);
      console.log(
        `Restored and verified ${describeContents(manifest)} from ${manifest.createdAt}.`,
      );
    });
}
