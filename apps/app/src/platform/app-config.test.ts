import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import config from '../../app.config.ts';
import { dependencies } from '../../package.json';

const MODULES_DIRECTORY = join(__dirname, '../../../../node_modules');

function listDeclaredPermissions(packageName) {
  const path = join(MODULES_DIRECTORY, packageName, 'android/src/main/AndroidManifest.xml');
  const manifest = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission android:name="(.+?)"/g)].map(([, name]) => name);
}

test('the libraries add only the Android permissions that the app uses', () => {
  const permissions = Object.keys(dependencies)
    .flatMap(listDeclaredPermissions)
    .filter((name) => !config.android.blockedPermissions.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  expect(new Set(permissions)).toEqual(
    new Set([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ]),
  );
});
