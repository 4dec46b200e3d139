import { getBoatPosition } from '@river-ferry/contract/taxi';
import { act, screen, waitFor } from '@testing-library/react-native';
import { hasStartedLocationUpdatesAsync } from 'expo-location';
import { router } from 'expo-router';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo } from 'react-native';
import { startPhone } from '../src/data/index.ts';
import { brokenScreens, closeApp, launchAndSignIn, PATIENCE, scene } from './app.tsx';

afterEach(closeApp);

test('a captain on a ride registers for pushes and reports from the background task, until signing out', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  await launchAndSignIn('captain', scene.phones.helm);
  const phone = await startPhone();
  const [task, run] = jest.mocked(defineTask).mock.calls[0];
  await waitFor(async () => expect(await hasStartedLocationUpdatesAsync(task)).toBe(true), PATIENCE);

  // iOS gives -1 for a course that it doesn't know. Each platform sails to a place of its own.
  const coords = { latitude: process.env.EXPO_OS === 'ios' ? 55.7 : 55.71, longitude: 49.1, heading: -1, speed: 3 };
  await act(() =>
    run({ data: { locations: [{ coords }] }, error: null, executionInfo: { eventId: '', taskName: task } }),
  );
  await waitFor(async () => {
    const { position } = await phone.link.api(scene.passengerToken)(getBoatPosition, {
      params: { id: scene.ids.order },
    });
    expect(position).toMatchObject({ lat: coords.latitude, heading: null });
  }, PATIENCE);
  expect(requests).toHaveBeenCalledWith(
    expect.stringContaining('/api/me/push-token'),
    expect.objectContaining({ body: JSON.stringify({ app: 'captain', token: 'ExpoPushToken[test-project]' }) }),
  );

  expect(await brokenScreens('captain')).toEqual([]);
  act(() => router.navigate(`/order/${scene.ids.order}`));
  await screen.findByRole('button', { name: 'I have arrived' }, PATIENCE);
  // TalkBack has the live region; VoiceOver has to be told.
  const said = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
  expect(said.includes('Go to the pickup')).toBe(process.env.EXPO_OS === 'ios');

  await act(() => phone.signOut());
  await waitFor(async () => expect(await hasStartedLocationUpdatesAsync(task)).toBe(false), PATIENCE);
});
