import { onOwnClock } from '@river-ferry/domain/time';
import type { ReactNode } from 'react';
import { useFormat } from './i18n.ts';

/** A time that belongs to no pier, on this browser's clock. */
export function Moment({ at }: { at: string }): ReactNode {
  const format = useFormat();
  const local = onOwnClock(at);
  return <time dateTime={at}>{`${format.date(local, 'full')}, ${format.time(local)}`}</time>;
}
