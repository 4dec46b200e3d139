// Bundles both apps for Android and iOS, which catches imports that only the web accepts, and compiles them with Hermes.
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { appFolder, ROLES, runExpo } from './expo.mts';
import { compileWithHermes } from './hermes.mts';

// Lets the second app reuse the first one's modules: see metro.config.js.
process.env.PHONES_ONLY = '1';
// Minifying takes long and proves nothing here. Hermes runs apart, so that the bundle can be read first.
const FLAGS = ['--platform', 'android', '--platform', 'ios', '--no-minify', '--no-bytecode'];

for (const role of ROLES) {
  const out = join(appFolder, 'dist', `${role}.phones`);
  runExpo(role, ['export', ...FLAGS, '--output-dir', out]);
  const { fileMetadata } = JSON.parse(await readFile(join(out, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    const path = join(out, fileMetadata[platform].bundle);
    const bundle = await readFile(path, 'utf8');
    const hasPassengerTabs = bundle.includes('./(app)/(tabs)/trips.tsx');
    if (hasPassengerTabs !== (role === 'passenger')) {
      throw new Error(`The ${role} app's ${platform} bundle holds the other app's screens.`);
    }
    console.log(
      `${role}, ${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of JavaScript, ${compileWithHermes(path)}`,
    );
  }
  await rm(out, { recursive: true });
}
