import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { startPhone } from '../src/data/index.ts';
import type { AppRole } from '../src/ui/index.ts';

export const scene = JSON.parse(process.env.SCENE ?? '');

/** Only catches a hang. */
export const PATIENCE = { timeout: 60_000 };

export async function launchAndSignIn(role: AppRole, phone: string = scene.phones[role]): Promise<void> {
  // Not `renderRouter`: it fakes the timers, and a real server needs real ones.
  render(<ExpoRoot context={getMockContext(`./src/routes/${role}`)} location="/profile" />);
  fireEvent.changeText(await screen.findByLabelText('Phone number', {}, PATIENCE), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Get code' }));
  fireEvent.changeText(await screen.findByLabelText('Code from the text message', {}, PATIENCE), scene.code);
  await screen.findByRole('tab', { name: 'Profile' }, PATIENCE);
}

/** The path of every screen behind the sign-in. An id with no row in the scene shows that screen's "not found". */
function pathsOf(role: AppRole): string[] {
  return readdirSync(`./src/routes/${role}/(app)`, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|\/index\.tsx$|\.tsx$/g, '') || '/')
    .map((path) => path.replace(/(\w+)\/\[\w+\]/g, (_, kind) => `${kind}/${scene.ids[kind] ?? randomUUID()}`));
}

/** Opens each screen in turn, lets its data arrive, and returns the paths that crashed or don't exist. */
export async function brokenScreens(role: AppRole): Promise<string[]> {
  const phone = await startPhone();
  const broken: string[] = [];
  for (const path of pathsOf(role)) {
    act(() => router.navigate(path));
    await act(() => phone.account.catchUp());
    if (screen.queryByText(/^(Something went wrong|There is no such page)$/)) broken.push(path);
    if (router.canDismiss()) act(() => router.dismissAll());
  }
  return broken;
}

export async function closeApp(): Promise<void> {
  (await startPhone()).stop();
}
