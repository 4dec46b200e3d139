import { cancelOrder, markPaidDirectly, type Order, reportNoShow, setRideStatus } from '@river-ferry/contract/taxi';
import { distanceKm } from '@river-ferry/domain/geo';
import {
  isAwayFrom,
  isFarePayable,
  mayCancel,
  mayReportNoShow,
  NO_SHOW_WAIT,
  nextStep,
  type RideStep,
} from '@river-ferry/domain/taxi';
import { SECOND } from '@river-ferry/domain/time';
import Banknote from 'lucide-react-native/icons/banknote';
import { type ReactElement, useEffect, useState } from 'react';
import { useAccount, useEnqueue, useNow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Button, type ButtonProps, ConfirmDialog, ConfirmedButton, showFailure, Text } from '../../ui/index.ts';
import { boatAt } from '../captain/index.ts';

import { useTexts } from './texts.ts';

/** The next step's button takes the place of the last one, and a wet finger often lands twice. */
const SECOND_TAP = SECOND;

export function StepButton({ order, style }: { order: Order; style?: ButtonProps['style'] }): ReactElement | null {
  const t = useTexts();
  const enqueue = useEnqueue();
  const format = useFormat();
  const { link } = useAccount();
  const [metresAway, setMetresAway] = useState<number | null>(null);
  const [isResting, setResting] = useState(false);
  const [isFinishing, setFinishing] = useState(false);
  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(setResting, SECOND_TAP, false);
    return () => clearTimeout(timer);
  }, [isResting]);

  const { id: orderId, settlement } = order;
  const step = nextStep(order.status);
  if (!step) return null;

  async function take(status: RideStep, isPaidDirectly = false): Promise<void> {
    setResting(true);
    setFinishing(false);
    setMetresAway(null);
    try {
      if (isPaidDirectly) await enqueue(markPaidDirectly, { orderId }, { subject: orderId });
      await enqueue(setRideStatus, { orderId, status, position: boatAt(link.now()) }, { subject: orderId });
    } catch (error) {
      showFailure(error);
    }
  }

  async function press(status: RideStep): Promise<void> {
    const boat = boatAt(link.now());
    if (status === 'finished') setFinishing(true);
    else if (status === 'arriving' && boat && isAwayFrom(order.pickup, boat))
      setMetresAway(distanceKm(boat, order.pickup) * 1000);
    else await take(status);
  }

  return (
    <>
      <Button label={t(`do_${step}`)} disabled={isResting} onPress={() => press(step)} style={style} />
      <ConfirmDialog
        visible={metresAway !== null && step === 'arriving'}
        title={t('farTitle', { distance: format.distance(metresAway ?? 0) })}
        message={t('farMessage')}
        confirmLabel={t('farConfirm')}
        cancelLabel={t('farCancel')}
        onConfirm={() => take('arriving')}
        onCancel={() => setMetresAway(null)}
      />
      <ConfirmDialog
        visible={isFinishing}
        title={t('finishTitle')}
        message={t(settlement ? 'finishSettled' : 'finishUnpaid', { price: order.price ?? 0 })}
        confirmLabel={t('finishConfirm')}
        cancelLabel={t('keepRide')}
        onConfirm={() => take('finished')}
        onCancel={() => setFinishing(false)}
      >
        {settlement === null && (
          <Button
            label={t('finishDirect')}
            icon={Banknote}
            variant="secondary"
            onPress={() => take('finished', true)}
          />
        )}
      </ConfirmDialog>
    </>
  );
}

/** What can be done beside the three steps. Each asks first, since none can be undone. */
export function OtherButtons({ order }: { order: Order }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const enqueue = useEnqueue();
  const now = useNow(5 * SECOND);
  const { id: orderId, status } = order;
  const options = { subject: orderId };
  const waitingSince = order.waitingSince === null ? null : Date.parse(order.waitingSince);
  const hasWaited = mayReportNoShow({ status, waitingSince }, now);
  return (
    <>
      {isFarePayable(status) && order.settlement === null && (
        <ConfirmedButton
          button={{ label: t('paidDirectly'), icon: Banknote, variant: 'secondary' }}
          title={t('paidDirectlyTitle', { price: order.price ?? 0 })}
          message={t('paidDirectlyMessage')}
          confirmLabel={t('paidDirectlyConfirm')}
          onConfirm={() => enqueue(markPaidDirectly, { orderId }, options)}
        />
      )}
      {hasWaited && (
        <ConfirmedButton
          button={{ label: t('noShow'), variant: 'danger' }}
          title={t('noShowTitle')}
          message={t('noShowMessage', { fee: order.cancelFee })}
          cancelLabel={t('keepRide')}
          destructive
          onConfirm={() => enqueue(reportNoShow, { orderId, position: boatAt(now) }, options)}
        />
      )}
      {status === 'arriving' && waitingSince !== null && !hasWaited && (
        <Text variant="small" color="quiet">
          {t('noShowIn', { wait: format.wait(Math.min(NO_SHOW_WAIT, waitingSince + NO_SHOW_WAIT - now)) })}
        </Text>
      )}
      {mayCancel(status) && (
        <ConfirmedButton
          button={{ label: t('cancelRide'), variant: 'plain', compact: true }}
          title={t('cancelTitle')}
          message={t('cancelMessage')}
          cancelLabel={t('keepRide')}
          destructive
          onConfirm={() => enqueue(cancelOrder, { orderId }, options)}
        />
      )}
    </>
  );
}
