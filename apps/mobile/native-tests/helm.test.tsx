import { setPresence } from '@river-ferry/contract/captains';
import { getBoatPosition, getOrder } from '@river-ferry/contract/taxi';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { apiAs, brokenScreens, closeApp, killAndWake, launchAndSignIn, PATIENCE, press, scene, sees } from './app.tsx';
import { system } from './system/index.js';
import { deliverFix } from './system/location.js';

const passenger = apiAs(scene.passengerToken);
const params = { id: scene.ids.order };
const { lat: latitude, lon: longitude } = scene.pickup;
const isFollowed = (expected) => waitFor(() => expect(system.runningTasks.size > 0).toBe(expected), PATIENCE);
const hasStatus = (status) =>
  waitFor(async () => expect(await passenger(getOrder, { params })).toMatchObject({ status }), PATIENCE);

async function sailTo(lat) {
  await waitFor(async () => {
    await deliverFix({ latitude: lat, longitude });
    expect((await passenger(getBoatPosition, { params })).position).toMatchObject({ lat, heading: null });
  }, PATIENCE);
}

afterAll(closeApp);

// One ride, in order: each step starts where the last ended.
test('with location off, a captain on a ride is told so, and no return to the app asks anything', async () => {
  system.isLocationOn = false;
  await launchAndSignIn('captain', scene.phones.helm);
  act(() => router.navigate(`/order/${params.id}`));
  await sees('Location is switched off');
  await act(async () => system.leaveAndReturn());
  expect(system.requests).not.toContain('location');
  expect(system.runningTasks.size).toBe(0);
  // TalkBack has the live region; VoiceOver has to be told.
  const said = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
  expect(said.includes('Go to the pickup')).toBe(!system.isAndroid);
});

test('approximate location shares nothing, and precise location takes over on return from the settings', async () => {
  system.isLocationOn = true;
  system.answers.location = 'approximate';
  await act(async () => system.leaveAndReturn());
  await sees('Your location is only approximate');
  await act(async () => system.leaveAndReturn());
  expect(system.requests.filter((name) => name === 'location')).toHaveLength(1);
  expect(system.runningTasks.size).toBe(0);

  system.permissions.location = { answer: 'allow' };
  await act(async () => system.leaveAndReturn());
  await isFollowed(true);
  await waitFor(() => expect(screen.queryByText('Your location is only approximate')).toBeNull(), PATIENCE);
});

test('a rough or an old fix neither moves the boat nor holds up "I have arrived"', async () => {
  await act(() => deliverFix({ latitude: latitude + 0.05, longitude, accuracy: 1500 }));
  await sees('Your position is too rough to share');
  await act(() => deliverFix({ latitude: latitude + 0.05, longitude, age: 3_600_000 }));
  await press('I have arrived');
  await hasStatus('arriving');
  expect((await passenger(getBoatPosition, { params })).position).toMatchObject({ lat: latitude });
});

test('the ride starts, its boat is followed, and every screen renders', async () => {
  await sailTo(latitude + 0.001);
  expect(screen.queryByText('Your position is too rough to share')).toBeNull();
  await press('Start ride');
  await hasStatus('on_board');
  expect(await brokenScreens('captain')).toEqual([]);
});

test('an old Android that is refused storage says so in place of taking the boat’s photo', async () => {
  Object.assign(system, { version: 28 }).answers.storage = 'refuse';
  act(() => router.navigate('/onboarding'));
  await press('Take photo');
  await waitFor(() => expect(system.permission('camera').granted).toBe(true), PATIENCE);
  if (system.isAndroid) await sees(/needs access to storage/);
});

test('killed and woken on a locked phone with no screen, it reports until the captain is off duty', async () => {
  system.isLocked = true;
  const woken = await killAndWake();
  await sailTo(latitude + 0.002);

  // The captain ends the ride on another phone.
  const helm = apiAs(scene.helmToken);
  await helm.act('ride.status', { orderId: params.id, status: 'finished' });
  await hasStatus('finished');
  expect(system.runningTasks.size).toBe(1);
  await helm(setPresence, { body: { online: false } });
  await isFollowed(false);

  await (await woken()).signOut();
  system.runningTasks.set('boat-position', {});
  await deliverFix({ latitude, longitude });
  await isFollowed(false);
});
