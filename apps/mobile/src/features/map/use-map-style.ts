import { themedStyleUrl } from '@river-ferry/contract/service';
import { SECOND } from '@river-ferry/domain/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline, useServiceInfo } from '../../data/index.ts';
import { serverUrl } from '../../platform/server-url.ts';
import { useTheme } from '../../ui/index.ts';

/** A throttled connection neither delivers a tile nor fails. */
const STALL_AFTER = 10 * SECOND;

interface MapStyle {
  url: string | null;
  /** Changes whenever the map must be loaded afresh. */
  attempt: string;
  hasFailed: boolean;
  report(outcome: 'shown' | 'failed'): void;
  reload(): void;
}

/** The style to load, and how loading it has gone. */
export function useMapStyle(): MapStyle {
  const address = useServiceInfo()?.mapStyleUrl;
  const { scheme } = useTheme();
  const isOnline = useIsOnline();
  const url = address ? themedStyleUrl(address.startsWith('/') ? serverUrl + address : address, scheme) : null;
  const [reloads, setReloads] = useState(0);
  const [last, setLast] = useState({ attempt: '', outcome: 'shown' });
  const attempt = `${reloads} ${url}`;
  const hasFailed = url === null || (last.attempt === attempt && last.outcome === 'failed');
  const reload = (): void => setReloads((count) => count + 1);

  useEffect(() => {
    const stall = (): void => setLast((known) => (known.attempt === attempt ? known : { attempt, outcome: 'failed' }));
    const timer = setTimeout(stall, STALL_AFTER);
    return () => clearTimeout(timer);
  }, [attempt]);

  const recover = useEffectEvent(() => hasFailed && reload());
  useEffect(() => void (isOnline && recover()), [isOnline]);

  return { url, attempt, hasFailed, reload, report: (outcome) => setLast({ attempt, outcome }) };
}
