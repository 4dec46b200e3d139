import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { startPhone } from '../src/data/index.ts';
import { brokenScreens, closeApp, launchAndSignIn, PATIENCE, press, scene, sees } from './app.tsx';
import { system } from './system/index.js';

afterAll(closeApp);

test('the captain app signs in and asks for nothing', async () => {
  await launchAndSignIn('captain');
  expect(screen.queryByRole('tab', { name: 'Trips' })).toBeNull();
  expect(system.dialogs).toEqual([]);
});

test('a refused camera leads to the settings, and scans a ticket once it is allowed there', async () => {
  system.answers.camera = 'refuse';
  act(() => router.navigate(`/trip/${scene.ticket.tripId}/scan`));
  await sees('The camera is off');
  await waitFor(async () => {
    await press('Allow the camera');
    expect(Linking.openSettings).toHaveBeenCalled();
  }, PATIENCE);
  expect(system.dialogs).toHaveLength(system.isAndroid ? 2 : 1);

  system.permissions.camera = { answer: 'allow' };
  await act(async () => system.leaveAndReturn());
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'), PATIENCE);
  fireEvent(camera, 'barcodeScanned', { data: scene.ticket.qr });
  await sees('Accepted');
  await waitFor(() => expect(system.sounds).toBe(1), PATIENCE);
  act(() => router.dismissAll());
});

test('every screen renders', async () => {
  expect(await brokenScreens('captain')).toEqual([]);
});

test('going online asks for notifications and location, and signing out stops the tracker', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  const phone = await startPhone();
  await act(async () => {
    await phone.requestCode(scene.phones.idle);
    await phone.verifyCode(scene.phones.idle, scene.code, 'en');
  });
  act(() => router.navigate('/orders'));
  await press('Go online');
  await waitFor(() => expect(system.runningTasks.size).toBe(1), PATIENCE);
  expect(system.dialogs.slice(-2)).toEqual(['notifications', 'location']);
  const body = JSON.stringify({ app: 'captain', token: 'ExpoPushToken[test-project]' });
  const registration = [expect.stringContaining('/api/me/push-token'), expect.objectContaining({ body })];
  await waitFor(() => expect(requests).toHaveBeenCalledWith(...registration), PATIENCE);

  await act(() => phone.signOut());
  await waitFor(() => expect(system.runningTasks.size).toBe(0), PATIENCE);
});
