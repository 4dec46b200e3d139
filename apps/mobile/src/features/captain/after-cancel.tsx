import type { Order } from '@river-ferry/contract/taxi';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const TONES = { reported: 'info', declined: 'neutral', recorded: 'good' } as const;

interface AfterCancelProps {
  state: Order['afterCancel'];
  /** What recording the ride has meant. */
  ifRecorded?: string;
}

/** How the captain's word stands that a cancelled ride, of either kind, took place. */
export function AfterCancelBanner({ state, ifRecorded }: AfterCancelProps): ReactElement | null {
  const t = useTexts();
  if (!state) return null;
  const messages = { reported: t('reportedMessage'), declined: undefined, recorded: ifRecorded };
  return <Banner tone={TONES[state]} title={t(`afterCancel_${state}`)} message={messages[state]} />;
}
