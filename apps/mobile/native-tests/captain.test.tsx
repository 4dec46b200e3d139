import { screen } from '@testing-library/react-native';
import { brokenScreens, closeApp, launchAndSignIn } from './app.tsx';

afterEach(closeApp);

test('the captain app signs in and renders every screen', async () => {
  await launchAndSignIn('captain');
  expect(screen.queryByRole('tab', { name: 'Trips' })).toBeNull();

  expect(await brokenScreens('captain')).toEqual([]);
});
