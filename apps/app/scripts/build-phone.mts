// Exports the Android and iOS bundles for `publish-update`.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_DIRECTORY, runExpo } from './run-expo.mts';

const outputDirectory = join(APP_DIRECTORY, 'dist/phone');

// The Hermes compiler has no Linux build for Arm. Hermes runs plain JavaScript too.
const isLinuxOnArm = process.platform === 'linux' && process.arch === 'arm64';
const bytecodeOptions = isLinuxOnArm ? ['--no-bytecode'] : [];

runExpo(
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  outputDirectory,
  ...bytecodeOptions,
);
await writeFile(
  join(outputDirectory, 'app-config.json'),
  runExpo('config', '--type', 'public', '--json'),
);
console.log(`Exported the phone bundles to ${outputDirectory}.`);
