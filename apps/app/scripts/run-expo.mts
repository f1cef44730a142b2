import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Runs the Expo CLI without network access or telemetry, and returns what it prints. */
export function runExpo(...cliArguments: string[]): string {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
