import House from 'lucide-react-native/icons/house';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTexts } from '../../../../shell/texts.ts';
import { AppTabs } from '../../../../ui/index.ts';

export default function PassengerTabs(): ReactElement {
  const t = useTexts();
  return (
    <AppTabs
      tabs={[
        { name: 'index', title: t('home'), icon: House },
        { name: 'trips', title: t('trips'), icon: Ticket },
        { name: 'profile', title: t('profile'), icon: UserRound },
      ]}
    />
  );
}
