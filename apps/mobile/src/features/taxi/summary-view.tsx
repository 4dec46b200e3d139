import { cancelOrder, type Order } from '@river-ferry/contract/taxi';
import { chargeOf } from '@river-ferry/domain/taxi';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isUnsent, useIsOnline, useOutbox, useSession } from '../../data/index.ts';
import { Badge, Banner, Button, Row, Screen, Text } from '../../ui/index.ts';
import { OrderChatButton } from '../chat/index.ts';
import { RefundNotice } from '../payment/index.ts';
import { Bill } from './bill.tsx';
import { DisputeButton, DisputeNotice } from './dispute.tsx';
import { RatingCard } from './rating-card.tsx';
import { useTexts } from './texts.ts';
import { useOrderActions } from './use-orders.ts';

function Settlement({ order: { settlement, payments } }: { order: Order }): ReactElement {
  const t = useTexts();
  const email = useSession().user?.email;
  const method = payments.find(({ status }) => status === 'succeeded')?.method;
  const paid = settlement && t(settlement === 'online' && method ? `paidBy_${method}` : `settled_${settlement}`);
  return (
    <>
      <Row>
        <Badge tone={paid ? 'good' : 'warn'} label={paid ?? t('unpaid')} />
      </Row>
      {settlement === 'online' && email && (
        <Text variant="small" color="quiet">
          {t('receiptSent', { email })}
        </Text>
      )}
    </>
  );
}

function Cancellation({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  const isOnline = useIsOnline();
  const isWaiting = useOutbox().items.some(
    (item) => item.action === cancelOrder.name && item.subject === order.id && isUnsent(item),
  );
  if (isWaiting && !isOnline) return <Banner tone="warn" title={t('cancelWaits')} />;
  const cause = order.cancelCause ?? 'passenger';
  return (
    <Banner
      tone={cause === 'passenger' ? 'neutral' : 'warn'}
      title={t(`cancelledBy_${cause}`)}
      message={chargeOf(order) === 0 ? t('noCharge') : undefined}
    />
  );
}

/** A ride that has ended, either way. */
export function SummaryView({ order, refresh }: { order: Order; refresh: () => Promise<void> }): ReactElement {
  const t = useTexts();
  const { draft } = useOrderActions();
  const isFinished = order.status === 'finished';
  const isShared = order.sharedRideId !== null;

  function orderAgain(): void {
    void draft(isFinished ? { pickup: order.dropoff, dropoff: order.pickup, pax: order.pax } : order);
    router.replace('/taxi');
  }

  const title = isShared ? t('sharedRide') : t(isFinished ? 'finishedTitle' : 'cancelledTitle');
  const footer =
    order.due > 0 ? (
      <Button
        label={t('pay', { amount: order.due })}
        variant={order.dispute?.status === 'open' ? 'secondary' : 'primary'}
        onPress={() => router.push(`/order/${order.id}/pay`)}
      />
    ) : isShared ? null : (
      <Button
        label={t(isFinished ? 'rideBack' : 'orderAgain')}
        variant={isFinished ? 'secondary' : 'primary'}
        onPress={orderAgain}
      />
    );
  return (
    <Screen title={title} footer={footer} onRefresh={refresh}>
      {!isFinished && <Cancellation order={order} />}
      {order.afterCancel === 'recorded' && (
        <Banner tone="info" title={t('recorded')} message={t(isShared ? 'recordedShared' : 'recordedMessage')} />
      )}
      <DisputeNotice order={order} />
      {order.refunds.map((refund) => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      <Bill order={order}>
        <Settlement order={order} />
      </Bill>
      {isFinished && <RatingCard order={order} />}
      {order.captain && <OrderChatButton order={order} />}
      <DisputeButton order={order} />
    </Screen>
  );
}
