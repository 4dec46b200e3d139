import { Unreachable } from '@river-ferry/contract/client';
import type { AppName } from '@river-ferry/contract/notifications';
import { setPushToken } from '@river-ferry/contract/push';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount, useIsOnline, useSession } from '../../data/index.ts';
import { notifications } from '../../platform/notifications.ts';

/** Tells the server where to push. Each session needs telling, since the server forgets the token with it. */
export function usePushToken(app: AppName): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const canSend = useSession().status === 'signed_in' && isOnline;
  useEffect(() => {
    if (!canSend) return;
    let sent: string | null = null;
    async function register(): Promise<void> {
      const token = await notifications.pushToken();
      if (token === null || token === sent) return;
      await account.api(setPushToken, { body: { app, token } });
      sent = token;
    }
    const attempt = (): void =>
      void register().catch((error: unknown) => error instanceof Unreachable || account.ports.onError(error));
    attempt();
    // Permission is given in the system's dialog or its settings, and the app comes back from either.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && attempt());
    return () => foreground.remove();
  }, [account, app, canSend]);
}
