import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { brokenScreens, closeApp, launchAndSignIn, PATIENCE } from './app.tsx';

afterEach(closeApp);

test('the passenger app signs in, shows the next ticket and renders every screen', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchAndSignIn('passenger');
  expect(await screen.findByRole('button', { name: 'Gorodets' }, PATIENCE)).toBeOnTheScreen();

  expect(await brokenScreens('passenger')).toEqual([]);

  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  fireEvent.press(screen.getByRole('radio', { name: 'Русский' }));
  expect(screen.getByRole('tab', { name: 'Поездки' })).toBeOnTheScreen();
});
