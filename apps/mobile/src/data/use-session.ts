import type { User } from '@river-ferry/contract/accounts';
import { useMemo, useSyncExternalStore } from 'react';
import type { SessionStatus } from '../sync/account.ts';
import { isUnsent } from '../sync/outbox-item.ts';
import type { Phone } from '../sync/phone.ts';
import { userResource } from '../sync/resources/user.ts';
import { useAccount, usePhone } from './provider.tsx';

export interface Session extends Pick<Phone, 'requestCode' | 'verifyCode' | 'saveProfile' | 'signOut'> {
  status: SessionStatus;
  user: User | null;
  /** Actions that signing out would lose. */
  unsentCount: number;
}

export function useSession(): Session {
  const phone = usePhone();
  const account = useAccount();
  const { outbox } = account;
  const profile = account.open(userResource);
  const status = useSyncExternalStore(phone.sessionChanged.listen, () => account.status);
  const user = useSyncExternalStore(profile.changed.listen, () => profile.view().data);
  const unsentCount = useSyncExternalStore(outbox.changed.listen, () => outbox.items.filter(isUnsent).length);
  const commands = useMemo(
    () => ({
      requestCode: phone.requestCode.bind(phone),
      verifyCode: phone.verifyCode.bind(phone),
      saveProfile: phone.saveProfile.bind(phone),
      signOut: phone.signOut.bind(phone),
    }),
    [phone],
  );
  return { status, user, unsentCount, ...commands };
}
