import { getBooking } from '@river-ferry/contract/bookings';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { Appearance, Linking } from 'react-native';
import { serverUrl } from '../src/platform/server-url.ts';
import { apiAs, brokenScreens, closeApp, launchAndSignIn, PATIENCE, press, scene, sees } from './app.tsx';
import { system } from './system/index.js';

const api = apiAs(scene.passengerToken);
let hold: string;
const titles = () => [...system.scheduled.values()].map(({ title }) => title);

/** The screens over the tabs, from the bottom up. */
function stack() {
  const routesOf = (state) =>
    state.routes.flatMap((route) => (route.name === '(tabs)' ? [] : route.state ? routesOf(route.state) : route.name));
  return routesOf(store.navigationRef.getRootState());
}

async function payByCard() {
  fireEvent.press(await screen.findByRole('radio', { name: /Bank card/ }, PATIENCE));
  await press(/^Pay \d/);
  await waitFor(() => expect(system.page).not.toBeNull(), PATIENCE);
  return (await api(getBooking, { params: { id: hold } })).payments.at(-1);
}

/** The bank decides, and the provider sends the browser to our return page, which redirects. */
async function endPayment({ id }, status, meanwhile) {
  const json = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify({ status }) };
  await fetch(`${serverUrl}/demo/bank/${id}`, json);
  await meanwhile?.();
  const page = await (await fetch(`${serverUrl}/pay/done?bill=booking/${hold}&to=phone`)).text();
  await act(async () => system.openLink(/url=([^"]+)/.exec(page)[1]));
}

afterAll(closeApp);

test('the passenger app signs in, shows the next ticket and asks once to remind of it', async () => {
  await launchAndSignIn('passenger');
  expect(await screen.findByRole('button', { name: 'Gorodets' }, PATIENCE)).toBeOnTheScreen();
  // A reminder that may come early can't say how long is left.
  const title = system.isAndroid ? /^Departure at \d/ : /^Departure in 15/;
  await waitFor(() => expect(titles()).toContainEqual(expect.stringMatching(title)), PATIENCE);
  expect(system.dialogs).toEqual(['notifications']);
});

test('Android offers exact alarms in the profile, and plans again once it has them', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await sees('Reminders before departure');
  if (system.isAndroid) {
    await press('Allow');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
    system.allowsExactAlarms = true;
    await act(async () => system.leaveAndReturn());
  }
  await waitFor(() => expect(titles()).toContainEqual(expect.stringMatching(/^Departure in 15/)), PATIENCE);
  expect(screen.queryByText('Reminders may come up to an hour early')).toBeNull();
});

test('a seat is held, and a declined card closes the form and comes back to the one payment screen', async () => {
  act(() => router.push(scene.searchPath));
  await press(/12:00/);
  await press('Choose for me');
  await press('Adult 1');
  await press('Continue to payment');
  await waitFor(() => expect(stack().at(-1)).toBe('booking/[id]/pay'), PATIENCE);
  hold = store.navigationRef.getCurrentRoute().params.id;
  const checkout = stack();

  await endPayment(await payByCard(), 'cancelled');
  expect(system.page).toBeNull();
  await sees('The payment didn’t go through');
  expect(stack()).toEqual(checkout);
});

test('a paid card closes the form, and a link that comes after the ticket leaves it alone', async () => {
  let ticketScreen: unknown;
  await endPayment(await payByCard(), 'succeeded', async () => {
    await waitFor(() => expect(stack()).toEqual(['booking/[id]/index']), PATIENCE);
    // Android's tab waits for the link.
    expect(system.page !== null).toBe(system.isAndroid);
    ticketScreen = store.navigationRef.getCurrentRoute().key;
  });
  expect(system.page).toBeNull();
  expect(stack()).toEqual(['booking/[id]/index']);
  expect(store.navigationRef.getCurrentRoute().key).toBe(ticketScreen);
});

test('the same link opens the ticket from any other screen', async () => {
  act(() => router.dismissAll());
  await act(async () => system.openLink(`riverferry://booking/${hold}/pay`));
  await waitFor(() => expect(stack()).toEqual(['booking/[id]/index']), PATIENCE);
  act(() => router.dismissAll());
});

test('every screen renders, in the theme and the language that are chosen', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  expect(await brokenScreens('passenger')).toEqual([]);

  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  fireEvent.press(screen.getByRole('radio', { name: 'Русский' }));
  expect(screen.getByRole('tab', { name: 'Поездки' })).toBeOnTheScreen();
});
