// Runs jest-expo against a real demo server. Arguments go to jest.
import { spawnSync } from 'node:child_process';
import { signIn } from '../../../e2e/support/account.ts';
import { startDemo } from '../../../e2e/support/demo.ts';
import { buildStale } from '../../../scripts/support/builds.ts';
import { appFolder, resolveModule } from '../scripts/expo.mts';

if (!(await buildStale(['server']))) process.exit(1);
const demo = await startDemo();
try {
  const passenger = await signIn(demo);
  const booking = await passenger.buy({ travellers: 2 });
  const scene = {
    code: demo.accounts.code,
    phones: { passenger: passenger.phone, captain: (await signIn(demo, demo.accounts.crew)).phone },
    ids: { booking: booking.id, trip: booking.voyageId },
  };
  // In band: the platforms share the two accounts, and a second sign-in code would void the first.
  const { status } = spawnSync(
    process.execPath,
    [resolveModule('jest/bin/jest'), '--runInBand', ...process.argv.slice(2)],
    {
      cwd: appFolder,
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: demo.urls.passenger, SCENE: JSON.stringify(scene) },
    },
  );
  process.exitCode = status ?? 1;
} finally {
  await demo.stop();
}
