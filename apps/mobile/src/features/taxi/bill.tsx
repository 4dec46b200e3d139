import type { Order } from '@river-ferry/contract/taxi';
import { chargeOf } from '@river-ferry/domain/taxi';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { isProvisional } from '../../sync/resources/orders.ts';
import { Card, Perforation, Row, Text } from '../../ui/index.ts';
import { CaptainLine } from '../boats/index.ts';
import { Total } from '../payment/index.ts';
import { RouteSteps } from './order-parts.tsx';
import { useTexts } from './texts.ts';

/** The ride and what it cost: the bill before paying, and the receipt after. */
export function Bill({ order, children }: { order: Order; children?: ReactNode }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const charge = chargeOf(order);
  const feeLabel = t(order.cancelCause === 'no_show' ? 'noShowFee' : 'cancelFee');
  return (
    <Card>
      <Row justify="space-between" wrap>
        {!isProvisional(order) && <Text variant="label">{format.dateTime(order.createdAt)}</Text>}
        <Text variant="small" color="quiet">
          {t('party', { count: order.pax })}
        </Text>
      </Row>
      <RouteSteps order={order} />
      {order.captain && <CaptainLine captain={order.captain} />}
      {charge > 0 && (
        <>
          <Perforation />
          <Total label={order.status === 'cancelled' ? feeLabel : t('finalPrice')} amount={charge} />
          {children}
        </>
      )}
    </Card>
  );
}
