import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { sendActions } from '@river-ferry/contract/actions';
import { createApi } from '@river-ferry/contract/client';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { main } from '../package.json';
import { startPhone } from '../src/data/index.ts';
import { serverUrl } from '../src/platform/server-url.ts';
import type { AppRole } from '../src/ui/index.ts';
import { system } from './system/index.js';

export const scene = JSON.parse(process.env.SCENES ?? '')[process.env.EXPO_OS];

let startLivingPhone = startPhone;

/** Only catches a hang. */
export const PATIENCE = { timeout: 60_000, interval: 200 };

export async function launchAndSignIn(role: AppRole, phone: string = scene.phones[role]): Promise<void> {
  require(`../${main}`);
  // Not `renderRouter`: it fakes the timers, and a real server needs real ones.
  render(<ExpoRoot context={getMockContext(`./src/routes/${role}`)} location="/profile" />);
  fireEvent.changeText(await screen.findByLabelText('Phone number', {}, PATIENCE), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Get code' }));
  fireEvent.changeText(await screen.findByLabelText('Code from the text message', {}, PATIENCE), scene.code);
  await screen.findByRole('tab', { name: 'Profile' }, PATIENCE);
}

export async function sees(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text, {}, PATIENCE);
}

export async function press(name: string | RegExp): Promise<void> {
  const button = await waitFor(() => screen.getByRole('button', { name, disabled: false }), PATIENCE);
  await act(async () => fireEvent.press(button));
}

/** Someone on another device. */
export function apiAs(token: string) {
  const api = createApi({ token: () => token, transport: ({ url, ...init }) => fetch(serverUrl + url, init) });
  async function act(action: string, payload: object): Promise<void> {
    const createdAt = new Date((await startLivingPhone()).link.now()).toISOString();
    await api(sendActions, { body: { actions: [{ clientId: randomUUID(), action, payload, createdAt }] } });
  }
  return Object.assign(api, { act });
}

/** Ends the process and starts another as the system does for a task: the entry point runs, and nothing is rendered. */
export async function killAndWake(): Promise<typeof startPhone> {
  await closeApp();
  system.killProcess();
  jest.resetModules();
  // The screens brought this polyfill, and the task has to do without it.
  delete Intl.PluralRules;
  require(`../${main}`);
  startLivingPhone = require('../src/data/start-phone.ts').startPhone;
  Object.assign(globalThis, globalThis.nodeNetwork);
  return startLivingPhone;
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
  cleanup();
  (await startLivingPhone()).stop();
}
