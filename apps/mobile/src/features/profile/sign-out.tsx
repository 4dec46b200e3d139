import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useLostCommands, useSession } from '../../data/index.ts';
import { Banner, ConfirmedButton } from '../../ui/index.ts';
import { DutyWarning } from '../captain/index.ts';
import { useTexts } from './texts.ts';

export function SignOut(): ReactElement {
  const t = useTexts();
  const { signOut, unsentCount, user } = useSession();
  const unknown = useLostCommands().filter(({ settlement }) => !settlement);
  return (
    <ConfirmedButton
      button={{ label: t('signOut'), icon: LogOut, variant: 'danger' }}
      title={t('signOutTitle')}
      message={t('signOutMessage')}
      confirmLabel={t(unsentCount > 0 ? 'signOutAnyway' : 'signOut')}
      cancelLabel={t('stay')}
      destructive
      onConfirm={signOut}
    >
      {user?.hasLostNumber && <Banner tone="warn" title={t('noNumber')} message={t('noWayBack')} />}
      <DutyWarning />
      {unknown.map(({ clientId, reminder }) => (
        <Banner key={clientId} tone="warn" title={reminder.what} message={t('outcomeUnknown')} />
      ))}
      {unsentCount > 0 && (
        <Banner tone="warn" title={t('unsent', { count: unsentCount })} message={t('unsentMessage')} />
      )}
    </ConfirmedButton>
  );
}
