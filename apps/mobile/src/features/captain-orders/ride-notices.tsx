import type { Order } from '@river-ferry/contract/taxi';
import { chargeOf, isBoatAway, isOwedBackByCaptain } from '@river-ferry/domain/taxi';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/index.ts';
import { AfterCancelBanner } from '../captain/index.ts';
import { useTexts } from './texts.ts';

const DISPUTE_TONES = { open: 'warn', upheld: 'good', waived: 'warn' } as const;

/** What the service is deciding about this ride, or has decided. */
export function RideNotices({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  const { afterCancel, dispute, settlement } = order;
  const charge = chargeOf(order);
  return (
    <>
      {isBoatAway(order) && <Banner tone="warn" title={t('awayTitle')} message={t('awayMessage')} />}
      <AfterCancelBanner state={afterCancel} />
      {dispute && (
        <Banner
          tone={DISPUTE_TONES[dispute.status]}
          title={t(`dispute_${dispute.status}`)}
          message={isOwedBackByCaptain(settlement, dispute.status) ? t('giveBack', { charge }) : undefined}
        />
      )}
    </>
  );
}
