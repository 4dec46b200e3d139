// Runs jest-expo against a real demo server. Arguments go to jest.
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { publishRide } from '@river-ferry/contract/shared-rides';
import { acceptOffer, createOrder } from '@river-ferry/contract/taxi';
import { DAY, isoUtc } from '@river-ferry/domain/time';
import { signIn } from '../../../e2e/support/account.ts';
import { startDemo } from '../../../e2e/support/demo.ts';
import { captainOnline, pierNamed } from '../../../e2e/support/taxi.ts';
import { buildStale } from '../../../scripts/support/builds.ts';
import { appFolder, resolveModule } from '../scripts/expo.mts';

if (!(await buildStale(['server']))) process.exit(1);
const demo = await startDemo();
try {
  const passenger = await signIn(demo);
  const booking = await passenger.buy({ travellers: 2 });
  const [pickup, dropoff, order, ride] = [pierNamed('Kazan'), pierNamed('Sviyazhsk'), randomUUID(), randomUUID()];
  const helm = await captainOnline(demo, 0, pickup);
  await passenger.act(createOrder, { id: order, pickup, dropoff, pax: 2 });
  const offerId = await helm.offer(order, 150_000);
  await passenger.api(acceptOffer, { params: { id: order }, body: { clientId: randomUUID(), offerId } });
  const departAt = isoUtc((await demo.now()) + DAY);
  await helm.act(publishRide, { id: ride, points: [pickup, dropoff], departAt, seats: 4, seatPrice: 50_000 });
  const scene = {
    code: demo.accounts.code,
    phones: { passenger: passenger.phone, captain: (await signIn(demo, demo.accounts.crew)).phone, helm: helm.phone },
    passengerToken: passenger.token,
    ids: { booking: booking.id, trip: booking.voyageId, order, ride },
  };
  // In band: the platforms share the accounts, and a second sign-in code would void the first.
  const { status } = spawnSync(
    process.execPath,
    [resolveModule('jest/bin/jest'), '--runInBand', ...process.argv.slice(2)],
    {
      cwd: appFolder,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: demo.urls.passenger,
        EXPO_PUBLIC_PROJECT_ID: 'test-project',
        SCENE: JSON.stringify(scene),
      },
    },
  );
  process.exitCode = status ?? 1;
} finally {
  await demo.stop();
}
