import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useSession } from '../../data/index.ts';
import { Banner, Button, ConfirmDialog, showFailure } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export function SignOut(): ReactElement {
  const t = useTexts();
  const { signOut, unsentCount } = useSession();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={t('signOut')} icon={LogOut} variant="danger" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t('signOutTitle')}
        message={t('signOutMessage')}
        confirmLabel={t(unsentCount > 0 ? 'signOutAnyway' : 'signOut')}
        cancelLabel={t('stay')}
        destructive
        onConfirm={() => {
          setAsking(false);
          signOut().catch(showFailure);
        }}
        onCancel={() => setAsking(false)}
      >
        {unsentCount > 0 && (
          <Banner tone="warn" title={t('unsent', { count: unsentCount })} message={t('unsentMessage')} />
        )}
      </ConfirmDialog>
    </>
  );
}
