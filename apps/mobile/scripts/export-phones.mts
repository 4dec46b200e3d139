// Bundles both apps for Android and iOS, which catches imports that only the web accepts.
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { appFolder, ROLES, runExpo } from './expo.mts';

for (const role of ROLES) {
  const out = join(appFolder, 'dist', `${role}.phones`);
  // Hermes's compiler isn't published for every processor that this runs on.
  runExpo(role, ['export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', out]);
  const { fileMetadata } = JSON.parse(await readFile(join(out, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    const bundle = await readFile(join(out, fileMetadata[platform].bundle), 'utf8');
    const hasPassengerTabs = bundle.includes('./(app)/(tabs)/trips.tsx');
    if (hasPassengerTabs !== (role === 'passenger')) {
      throw new Error(`The ${role} app's ${platform} bundle holds the other app's screens.`);
    }
    console.log(`${role}, ${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of JavaScript`);
  }
  await rm(out, { recursive: true });
}
