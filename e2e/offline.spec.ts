import { markVoyage } from '@river-ferry/contract/boarding';
import { listNotifications } from '@river-ferry/contract/notifications';
import { signInOnScreen } from './support/screens.ts';
import { expect, signIn, test } from './support/test.ts';

test('a reminder comes with no signal, and a notification waits for the next launch and shows once', {
  tag: '@release',
}, async ({ demo, open }) => {
  const passenger = await signIn(demo);
  const { id, trip } = await passenger.buy({ date: '2027-06-01' });
  const device = await open('passenger');
  const { page } = device;
  const nextTicket = page.getByRole('button', { name: /Paid.*Nizhny Novgorod.*Gorodets/ });
  await page.clock.install();
  await page.reload();
  await signInOnScreen(page, demo, passenger.phone);
  await expect(nextTicket).toBeVisible();

  await device.goOffline();
  await page.clock.fastForward('01:00:00');
  await expect(page.getByText('Departure in 1 h')).toBeVisible();

  await page.goto('about:blank');
  await device.goOnline();
  const crew = await signIn(demo, demo.accounts.crew);
  await crew.act(markVoyage, { tripId: trip.id, stop: 0, mark: 'boarding' });
  await page.goto('/');
  await page.getByText('Boarding has started').click();
  await expect(page).toHaveURL(`/booking/${id}`);
  await expect.poll(async () => (await passenger.api(listNotifications, { query: {} })).items).toEqual([]);

  await page.goto('/');
  await expect(nextTicket).toBeVisible();
  await expect(page.getByText('Boarding has started')).toHaveCount(0);
  await crew.act(markVoyage, { tripId: trip.id, stop: 0, mark: 'departed' });
  await expect(page.getByText('Your vessel has left')).toBeVisible();
});

test('a second tab waits for the first, then takes over its session', { tag: '@release' }, async ({ demo, open }) => {
  const { page } = await open('passenger');
  await signInOnScreen(page, demo, (await signIn(demo)).phone);
  const second = await page.context().newPage();
  await second.goto('/profile');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByText('Test Passenger')).toBeVisible();
});

test('the store opens after a first start that was cut short, and once the last page lets go of its files', {
  tag: '@release',
}, async ({ demo, open }) => {
  // A page of the same origin that opens no SQLite.
  const { page: other } = await open('passenger', { path: '/pay/done' });
  await other.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    const script = 'onmessage = async ({ data }) => postMessage(!!(self.held = await data.createSyncAccessHandle()))';
    const worker = new Worker(URL.createObjectURL(new Blob([script])));
    worker.postMessage(await pool.getFileHandle('only', { create: true }));
    await new Promise((resolve) => worker.addEventListener('message', resolve));
    Object.assign(window, { worker });
  });

  const page = await other.context().newPage();
  await page.goto('/');
  await page.waitForEvent('load');
  await other.close();
  await signInOnScreen(page, demo, (await signIn(demo)).phone);
  await expect(page.getByRole('button', { name: /^Intercity/ })).toBeVisible();
});
