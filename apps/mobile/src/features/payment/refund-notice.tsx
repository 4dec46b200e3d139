import type { Refund } from '@river-ferry/contract/payments';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const TONES = { pending: 'info', succeeded: 'good', failed: 'warn', owed: 'info' } as const;

/** Where a refund has got to, and why it was made. */
export function RefundNotice({ refund: { amount, status, reason } }: { refund: Refund }): ReactElement {
  const t = useTexts();
  return (
    <Banner
      tone={TONES[status]}
      icon={status === 'pending' ? Undo2 : undefined}
      title={t(status, { amount })}
      message={t(status === 'failed' ? 'failedNote' : reason)}
    />
  );
}
