import Radar from 'lucide-react-native/icons/radar';
import Ship from 'lucide-react-native/icons/ship';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useHasOnlyOwnBoat } from '../../../../features/captain/index.ts';
import { useTexts } from '../../../../shell/texts.ts';
import { AppTabs } from '../../../../ui/index.ts';

export default function CaptainTabs(): ReactElement {
  const t = useTexts();
  const voyages = useHasOnlyOwnBoat() ? [] : [{ name: 'index', title: t('voyages'), icon: Ship }];
  return (
    <AppTabs
      tabs={[
        ...voyages,
        { name: 'orders', title: t('orders'), icon: Radar },
        { name: 'rides', title: t('rides'), icon: Users },
        { name: 'earnings', title: t('earnings'), icon: Wallet },
        { name: 'profile', title: t('profile'), icon: UserRound },
      ]}
    />
  );
}
