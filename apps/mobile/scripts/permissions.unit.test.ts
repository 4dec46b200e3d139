import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { dependencies } from '../package.json';
import { appFolder, runExpo } from './expo.mts';

const repository = join(appFolder, '../..');

/** Generates the native projects from a copy of the settings, so that the working tree is left alone. */
function prebuild(role) {
  mkdirSync(join(repository, '.cache'), { recursive: true });
  const folder = mkdtempSync(join(repository, '.cache', 'prebuild-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const name of ['app.config.ts', 'profiles.json', 'package.json', 'assets']) {
    cpSync(join(appFolder, name), join(folder, name), { recursive: true });
  }
  runExpo(role, ['prebuild', '--no-install'], folder);
  const [plist] = readdirSync(join(folder, 'ios'), { recursive: true }).filter((name) => name.endsWith('Info.plist'));
  return {
    manifest: readFileSync(join(folder, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
    plist: readFileSync(join(folder, 'ios', plist), 'utf8'),
  };
}

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

/** What Gradle would merge: the app's own permissions and each native module's, less those that the app removes. */
function androidPermissions(manifest) {
  const modules = Object.keys(dependencies)
    .map((name) => join(repository, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const asked = matches([manifest, ...modules].join(''), /<uses-permission[^>]*?"android\.permission\.(\w+)"/g);
  const removed = matches(manifest, /"android\.permission\.(\w+)"[^>]*tools:node="remove"/g);
  return [...new Set(asked)].filter((name) => !removed.includes(name)).sort();
}

const BOTH = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

test.each([
  { role: 'passenger', scheme: 'riverferry', android: BOTH, ios: ['LocationWhenInUse'], background: [] },
  {
    role: 'captain',
    scheme: 'riverferry-captain',
    android: [...BOTH, 'CAMERA', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION', 'MODIFY_AUDIO_SETTINGS'],
    ios: ['Camera', 'LocationWhenInUse', 'PhotoLibrary'],
    background: ['location'],
  },
])('the $role app asks only for the permissions that it uses', { timeout: 120_000 }, (app) => {
  const { manifest, plist } = prebuild(app.role);

  expect(androidPermissions(manifest)).toEqual(app.android.toSorted());
  expect(matches(plist, /<key>NS(\w+)UsageDescription</g)).toEqual(app.ios);
  const [modes = ''] = matches(plist, /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs);
  expect(matches(modes, /<string>(.*?)</g)).toEqual(app.background);

  expect(manifest).toContain(`android:scheme="${app.scheme}"`);
  expect(plist).toContain(`<string>${app.scheme}</string>`);
});
