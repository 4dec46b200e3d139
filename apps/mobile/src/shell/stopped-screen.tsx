import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { Column, EmptyState, space } from '../ui/index.ts';
import { useTexts } from './texts.ts';

const ICONS = {
  open_elsewhere: AppWindow,
  insecure_context: LockOpen,
  store_failed: HardDrive,
  no_server: Unplug,
  crashed: LifeBuoy,
};

interface StoppedScreenProps {
  reason: keyof typeof ICONS;
  onRetry?: () => void;
}

/** Stands in for the whole app, so it uses neither the router nor the phone's store. */
export function StoppedScreen({ reason, onRetry }: StoppedScreenProps): ReactElement {
  const t = useTexts();
  return (
    <Column role="main" grow style={{ padding: space.lg }}>
      <EmptyState
        icon={ICONS[reason]}
        title={t(reason)}
        message={t(`${reason}Message`)}
        action={onRetry && { label: t('retry'), onPress: onRetry }}
      />
    </Column>
  );
}
