import { sendMessage } from '@river-ferry/contract/taxi';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { isUnsent, useOutbox } from '../../data/index.ts';
import { Badge } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** Whether the server has yet to answer an action on an order or a ride. Messages have marks of their own. */
export function useIsUnsent(subject: string): boolean {
  return useOutbox().items.some(
    (item) => item.subject === subject && item.action !== sendMessage.name && isUnsent(item),
  );
}

export function PendingBadge({ subject }: { subject: string }): ReactElement | null {
  const t = useTexts();
  return useIsUnsent(subject) ? <Badge tone="warn" icon={Clock} label={t('unsent')} /> : null;
}
