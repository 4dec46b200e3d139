import './feature-refusals.ts';
import { reportCrash } from '@river-ferry/contract/crashes';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { Fragment, type ReactElement, useEffect } from 'react';
import { DataProvider, useSession } from '../data/index.ts';
import { keepAppOnDevice } from '../platform/host.ts';
import { serverUrl } from '../platform/server-url.ts';
import type { AppRole } from '../ui/index.ts';
import { AppFrame } from './app-frame.tsx';
import { Banners } from './banners.tsx';
import { StoppedScreen } from './stopped-screen.tsx';
import { useWaitingLink } from './use-waiting-link.ts';

function GuardedScreens(): ReactElement {
  const { status, user } = useSession();
  // An expired session still opens the app: a ticket must show at the gangway whatever the server thinks.
  const isAdmitted = status !== 'signed_out' && Boolean(user?.hasConsent && user.name);
  useWaitingLink(isAdmitted);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      // Whatever one user typed or chose is gone from memory when another signs in.
      screenLayout={({ children }) => <Fragment key={user?.id}>{children}</Fragment>}
    >
      <Stack.Protected guard={isAdmitted}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isAdmitted || status === 'expired'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function AppRoot({ app }: { app: AppRole }): ReactElement {
  useEffect(keepAppOnDevice, []);
  return (
    <AppFrame app={app}>
      {serverUrl ? (
        <DataProvider
          whenBlocked={(reason, retry) => (
            <StoppedScreen reason={reason} onRetry={reason === 'store_failed' ? retry : undefined} />
          )}
        >
          <Banners>
            <GuardedScreens />
          </Banners>
        </DataProvider>
      ) : (
        <StoppedScreen reason="no_server" />
      )}
    </AppFrame>
  );
}

export function AppCrash({ app, error, retry }: ErrorBoundaryProps & { app: AppRole }): ReactElement {
  useEffect(() => void reportCrash(fetch, serverUrl, app, error), [app, error]);
  return (
    <AppFrame app={app}>
      <StoppedScreen reason="crashed" onRetry={retry} />
    </AppFrame>
  );
}
