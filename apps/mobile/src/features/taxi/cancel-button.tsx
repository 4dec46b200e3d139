import type { Order } from '@river-ferry/contract/taxi';
import { isUnderWay } from '@river-ferry/domain/taxi';
import { type ReactElement, useState } from 'react';
import { useIsOnline } from '../../data/index.ts';
import { Banner, Button, type ButtonProps, ConfirmDialog, showFailure } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import { useOrderActions } from './use-orders.ts';

interface CancelButtonProps extends Pick<ButtonProps, 'variant' | 'style' | 'compact'> {
  order: Order;
}

export function CancelButton({ order, ...look }: CancelButtonProps): ReactElement {
  const t = useTexts();
  const isOnline = useIsOnline();
  const { cancel } = useOrderActions();
  // The fee as it stood when the question was put. If it rises meanwhile, the server refuses and nothing is charged.
  const [fee, setFee] = useState<number | null>(null);
  const hasCaptain = isUnderWay(order.status);

  function confirm(): void {
    setFee(null);
    cancel(order.id, fee ?? 0).catch(showFailure);
  }

  return (
    <>
      <Button {...look} label={t(hasCaptain ? 'cancelRide' : 'cancelOrder')} onPress={() => setFee(order.fee)} />
      <ConfirmDialog
        visible={fee !== null}
        destructive
        title={t(hasCaptain ? 'cancelRideTitle' : 'cancelOrderTitle')}
        message={fee ? t('cancelCosts', { fee }) : t('cancelIsFree')}
        confirmLabel={fee ? t('cancelForFee', { fee }) : t('cancelForFree')}
        cancelLabel={t(hasCaptain ? 'keepRide' : 'keepOrder')}
        onConfirm={confirm}
        onCancel={() => setFee(null)}
      >
        {!isOnline && hasCaptain && <Banner tone="warn" title={t('cancelWaits')} />}
      </ConfirmDialog>
    </>
  );
}
