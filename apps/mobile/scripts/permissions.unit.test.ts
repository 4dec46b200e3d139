import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { PASSENGER_APP_SCHEME } from '@river-ferry/contract/payments';
import { APP_VERSION } from '@river-ferry/contract/versions';
import { globSync } from 'tinyglobby';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dependencies } from '../package.json';
import { appFolder, resolveModule, runExpo } from './expo.mts';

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
  const names = readdirSync(join(folder, 'ios'), { recursive: true });
  const iosFile = (end) =>
    readFileSync(
      join(
        folder,
        'ios',
        names.find((name) => name.endsWith(end)),
      ),
      'utf8',
    );
  return {
    manifest: readFileSync(join(folder, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
    plist: iosFile('Info.plist'),
    russian: iosFile(join('ru.lproj', 'InfoPlist.strings')),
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

/** What shows in a module's source that it links an API for which Apple wants a usage text. */
const GUARDED_APIS = {
  Camera: /AVCaptureDevice/,
  FaceID: /import LocalAuthentication/,
  LocationAlwaysAndWhenInUse: /AlwaysAuthorization/,
  LocationWhenInUse: /WhenInUseAuthorization/,
  Microphone: /AVAudioRecorder/,
  Motion: /import.*CoreMotion/,
  PhotoLibrary: /import Photos/,
  Bluetooth: /import.*CoreBluetooth/,
  Calendars: /import.*EventKit/,
  Contacts: /import Contacts/,
  UserTracking: /import.*AppTrackingTransparency/,
};

function linkedApis() {
  const sources = globSync(
    Object.keys(dependencies).map((name) => `${name}/{ios,apple}/**/*.{swift,m,mm,h}`),
    {
      cwd: join(repository, 'node_modules'),
      absolute: true,
    },
  ).map((path) => readFileSync(path, 'utf8'));
  return Object.keys(GUARDED_APIS).filter((api) => sources.some((source) => GUARDED_APIS[api].test(source)));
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
  { role: 'passenger', scheme: PASSENGER_APP_SCHEME, android: [...BOTH, 'SCHEDULE_EXACT_ALARM'], background: [] },
  {
    role: 'captain',
    scheme: 'riverferry-captain',
    android: [
      ...BOTH,
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'MODIFY_AUDIO_SETTINGS',
      'WRITE_EXTERNAL_STORAGE',
    ],
    background: ['location'],
  },
])('the $role app asks only for what it uses, and explains all that it links', { timeout: 120_000 }, (app) => {
  const { manifest, plist, russian } = prebuild(app.role);

  expect(androidPermissions(manifest)).toEqual(app.android.toSorted());
  expect(matches(plist, /<key>NS(\w+)UsageDescription</g).sort()).toEqual(linkedApis());
  expect(plist).not.toContain('Allow $(PRODUCT_NAME)');
  expect(matches(russian, /NS(\w+)UsageDescription"? = "[А-Я]/g).sort()).toEqual(linkedApis());
  const [modes = ''] = matches(plist, /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs);
  expect(matches(modes, /<string>(.*?)</g)).toEqual(app.background);

  expect(manifest).toContain(`android:scheme="${app.scheme}"`);
  expect(plist).toContain(`<string>${app.scheme}</string>`);
  expect(matches(plist, /CFBundleShortVersionString<\/key>\s*<string>(.*?)</g)).toEqual([APP_VERSION]);

  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
});

test('a build is given the links to its store pages, and refuses one that is no address', async () => {
  onTestFinished(() => vi.unstubAllEnvs());
  const configWith = (appStore) => {
    vi.resetModules();
    vi.stubEnv('APP_STORE_URL', appStore);
    vi.stubEnv('PLAY_STORE_URL', 'https://store.example/ferry');
    return import('../app.config.ts');
  };
  await expect(configWith('id123')).rejects.toThrow('APP_STORE_URL must be an https:// address');
  const { ios, android } = (await configWith('https://apps.example/id123')).default;
  expect([ios.appStoreUrl, android.playStoreUrl]).toEqual([
    'https://apps.example/id123',
    'https://store.example/ferry',
  ]);
});

test.each(['apple', 'android'])('the project’s own native module is linked on %s', { timeout: 120_000 }, (platform) => {
  const command = [resolveModule('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  expect(execFileSync(process.execPath, command, { cwd: appFolder, encoding: 'utf8' })).toContain('PhoneSystemModule');
});
