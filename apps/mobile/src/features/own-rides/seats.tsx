import type { OwnSharedRide } from '@river-ferry/contract/shared-rides';
import { SECOND } from '@river-ferry/domain/time';
import { type ReactElement, useState } from 'react';
import { useNow } from '../../data/index.ts';
import { isWaitingRide } from '../../sync/resources/own-rides.ts';
import { Banner, Button, Card, DiscardGuard, goBack, Screen, Stepper, showFailure } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import { useRideChange } from './use-ride-change.ts';

interface SeatsFieldProps {
  value: number;
  min: number;
  capacity: number;
  onChange(seats: number): void;
}

export function SeatsField({ capacity, ...stepper }: SeatsFieldProps): ReactElement {
  const t = useTexts();
  return (
    <Card>
      <Stepper label={t('seats')} hint={t('seatsHint', { capacity })} max={capacity} {...stepper} />
    </Card>
  );
}

/** All that can change once a seat is booked. The rest of the plan goes back exactly as it came. */
export function MoreSeatsForm({ ride, capacity }: { ride: OwnSharedRide; capacity: number }): ReactElement {
  const t = useTexts();
  const change = useRideChange(ride);
  const [seats, setSeats] = useState(ride.seats);
  const [isSaving, setSaving] = useState(false);
  const isOnSale = useNow(5 * SECOND) < Date.parse(ride.departAt) && isWaitingRide(ride);
  const { id, points, departAt, seatPrice } = ride;

  function save(): void {
    setSaving(true);
    change({ id, points, departAt, seatPrice, seats }).then(
      () => goBack(`/ride/${id}`),
      (error: unknown) => {
        setSaving(false);
        showFailure(error);
      },
    );
  }

  return (
    <Screen
      title={t('changeTitle')}
      footer={isOnSale ? <Button label={t('save')} busy={isSaving} onPress={save} /> : null}
    >
      {isOnSale ? <Banner title={t('onlySeats')} /> : <Banner tone="warn" title={t('tooLateToChange')} />}
      {isOnSale && <SeatsField value={seats} min={ride.seats} capacity={capacity} onChange={setSeats} />}
      <DiscardGuard when={isOnSale && seats !== ride.seats && !isSaving} />
    </Screen>
  );
}
