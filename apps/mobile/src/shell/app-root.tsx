import './feature-refusals.ts';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { keepAppOnDevice } from '../platform/host.ts';
import type { AppRole } from '../ui/index.ts';
import { AppFrame } from './app-frame.tsx';

export function AppRoot({ app }: { app: AppRole }): ReactElement {
  useEffect(keepAppOnDevice, []);
  return (
    <AppFrame app={app}>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
