import { Unreachable } from '@river-ferry/contract/client';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { StoreObstacle } from '../platform/sqlite-driver.ts';
import type { Account } from '../sync/account.ts';
import type { Phone } from '../sync/phone.ts';
import { logFault, startPhone, storeBlocked } from './start-phone.ts';

export type BlockedReason = StoreObstacle | 'store_failed';

interface DataProviderProps {
  children: ReactNode;
  /** What to show in place of the app while the store can't be opened. It has no access to the hooks. */
  whenBlocked(reason: BlockedReason, retry: () => void): ReactNode;
}

const PhoneContext = createContext<Phone | null>(null);

/** Renders its children once the settings and the session have been read from the phone. */
export function DataProvider({ children, whenBlocked }: DataProviderProps): ReactNode {
  const [phone, setPhone] = useState<Phone | null>(null);
  const [blocked, setBlocked] = useState<BlockedReason | null>(null);
  const hasFailed = blocked === 'store_failed';

  useEffect(() => {
    if (hasFailed) return;
    const stopListening = storeBlocked.listen(setBlocked);
    startPhone().then(setPhone, (error: unknown) => {
      logFault(error);
      setBlocked('store_failed');
    });
    return stopListening;
  }, [hasFailed]);

  if (phone) return <PhoneProvider phone={phone}>{children}</PhoneProvider>;
  return blocked && whenBlocked(blocked, () => setBlocked((reason) => (hasFailed ? null : reason)));
}

function PhoneProvider({ phone, children }: { phone: Phone; children: ReactNode }): ReactNode {
  const [queries] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(phone.link.isOnline);
      return phone.link.onlineChanged.listen(setOnline);
    });
    let { userId } = phone.account;
    return phone.sessionChanged.listen(() => {
      if (userId !== phone.account.userId) queries.clear();
      else if (phone.account.status === 'signed_in') void queries.invalidateQueries();
      userId = phone.account.userId;
    });
  }, [phone, queries]);

  return (
    <PhoneContext value={phone}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </PhoneContext>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => error instanceof Unreachable && failures < 1 },
      // A payment must fail at once with no network, never wait and go out later by itself.
      mutations: { networkMode: 'always' },
    },
  });
}

export function usePhone(): Phone {
  const phone = useContext(PhoneContext);
  if (!phone) throw new Error('This hook needs a DataProvider above it');
  return phone;
}

export function useAccount(): Account {
  const phone = usePhone();
  return useSyncExternalStore(phone.sessionChanged.listen, () => phone.account);
}
