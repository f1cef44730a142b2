import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { readExpoExport } from '../features/updates/expo-export.ts';
import { publishUpdate, rollBackUpdate } from '../features/updates/publish-update.ts';
import { OperatorError } from '../operator-error.ts';
import { runWithServices } from './run-with-services.ts';

interface Options {
  privateKey: string;
  rollback?: string;
}

async function readPrivateKey(path: string): Promise<KeyObject> {
  try {
    return createPrivateKey(await readFile(path));
  } catch (cause) {
    throw new OperatorError(`--private-key ${path} is not a readable PEM private key.`, { cause });
  }
}

async function runPublishUpdate(exportDirectory: string, options: Options): Promise<void> {
  const privateKey = await readPrivateKey(options.privateKey);
  await runWithServices(async (services) => {
    if (options.rollback) {
      await rollBackUpdate(services, options.rollback, privateKey);
      console.log(`Rolled back the newest update of runtime version ${options.rollback}.`);
      return;
    }
    const expoExport = await readExpoExport(exportDirectory);
    await publishUpdate(services, expoExport, privateKey);
    const { version, runtimeVersion } = expoExport.appConfig;
    console.log(`Published version ${version} for runtime version ${runtimeVersion}.`);
  });
}

export function addPublishUpdateCommand(program: Command): void {
  program
    .command('publish-update')
    .description('sign and publish an update of the phone app, or roll the newest one back')
    .argument('[export-directory]', 'the output of "npm run build:phone"', 'apps/app/dist/phone')
    .requiredOption('--private-key <file>', 'the PEM key of the certificate in the app')
    .option('--rollback <runtime-version>', 'withdraw the newest update instead')
    .action(runPublishUpdate);
}
