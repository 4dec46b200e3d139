// Runs jest-expo against a real demo server. Arguments go to jest.
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { publishRide } from '@river-ferry/contract/shared-rides';
import { acceptOffer, createOrder } from '@river-ferry/contract/taxi';
import { DAY, isoUtc } from '@river-ferry/domain/time';
import { signIn } from '../../../e2e/support/account.ts';
import { savePassports, searchPath } from '../../../e2e/support/checkout.ts';
import { startDemo } from '../../../e2e/support/demo.ts';
import { captainOnline, pierNamed } from '../../../e2e/support/taxi.ts';
import { buildStale } from '../../../scripts/support/builds.ts';
import { appFolder, resolveModule } from '../scripts/expo.mts';

if (!(await buildStale(['server']))) process.exit(1);
const demo = await startDemo();

/** Each platform has a passenger and captains of its own, since a test buys a ticket and ends the ride. */
async function setScene(nth: number): Promise<object> {
  const passenger = await signIn(demo);
  const booking = await passenger.buy({ travellers: 2 });
  await savePassports(passenger, 1);
  const today = await (await signIn(demo)).buy({ date: isoUtc(await demo.now()).slice(0, 10) });
  const [pickup, dropoff, order, ride] = [pierNamed('Kazan'), pierNamed('Sviyazhsk'), randomUUID(), randomUUID()];
  const helm = await captainOnline(demo, nth, pickup);
  await passenger.act(createOrder, { id: order, pickup, dropoff, pax: 2 });
  const offerId = await helm.offer(order, 150_000);
  await passenger.api(acceptOffer, { params: { id: order }, body: { clientId: randomUUID(), offerId } });
  const departAt = isoUtc((await demo.now()) + DAY);
  await helm.act(publishRide, { id: ride, points: [pickup, dropoff], departAt, seats: 4, seatPrice: 50_000 });
  const [crew, idle] = [await signIn(demo, demo.accounts.crew), await signIn(demo, demo.accounts.captains[2])];
  return {
    code: demo.accounts.code,
    phones: { passenger: passenger.phone, captain: crew.phone, helm: helm.phone, idle: idle.phone },
    passengerToken: passenger.token,
    helmToken: helm.token,
    pickup,
    searchPath: await searchPath(passenger),
    ticket: { tripId: today.voyageId, qr: today.tickets[0]?.qr },
    ids: { booking: booking.id, trip: booking.voyageId, order, ride },
  };
}

try {
  await demo.setBankAuto(false);
  const scenes = { ios: await setScene(0), android: await setScene(1) };
  // In band: the platforms share the crew's account, and a second sign-in code would void the first.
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
        SCENES: JSON.stringify(scenes),
        // A file's tests are the steps of one launch.
        RNTL_SKIP_AUTO_CLEANUP: 'true',
      },
    },
  );
  process.exitCode = status ?? 1;
} finally {
  await demo.stop();
}
