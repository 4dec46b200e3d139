import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../data/index.ts';
import type { NoticeAccess } from '../../platform/notices.ts';
import { notifications } from '../../platform/notifications.ts';

/** Read again on each return to the app, which may be from the system's dialog or its settings. Null until known. */
export function useNoticeAccess(): NoticeAccess | null {
  const { ports } = useAccount();
  const [access, setAccess] = useState<NoticeAccess | null>(null);
  useEffect(() => {
    const read = (): void => void notifications.access().then(setAccess, ports.onError);
    read();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => foreground.remove();
  }, [ports]);
  return access;
}
