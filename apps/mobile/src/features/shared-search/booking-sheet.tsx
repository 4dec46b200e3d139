import { type Booking, holdPlaces } from '@river-ferry/contract/bookings';
import type { FoundRide } from '@river-ferry/contract/shared-rides';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { isSamePlace } from '@river-ferry/domain/geo';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { bookingsResource, useAccount, useIsOnline, useSaveRow } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Button, Card, Divider, FailureBanner, Hindrance, Sheet, Stepper, Text } from '../../ui/index.ts';
import { CaptainLine } from '../boats/index.ts';
import { liveHolds } from '../checkout/index.ts';
import { type MapPin, RiverMap } from '../map/index.ts';
import { ReturnRuleCard } from '../ticket/index.ts';
import { RideRoute } from './ride-card.tsx';
import { useTexts } from './texts.ts';

interface BookingSheetProps {
  ride: FoundRide;
  /** Those that were searched for. */
  piers: { from: string; to: string };
  /** The user's own hold on this ride. */
  hold: Booking | undefined;
  /** The seats on sale have changed. */
  onStale: () => void;
  onClose: () => void;
}

export function BookingSheet({ ride, piers, hold, onStale, onClose }: BookingSheetProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const account = useAccount();
  const isOnline = useIsOnline();
  const saveBooking = useSaveRow(bookingsResource);
  const { from, to } = ride.journey;
  const [wanted, setWanted] = useState(hold?.lines.length ?? 1);
  const most = Math.min(MAX_TRAVELLERS, ride.freeSeats + (hold?.lines.length ?? 0));
  const seats = Math.max(1, Math.min(wanted, most));

  const booking = useMutation({
    async mutationFn(): Promise<Booking> {
      // An earlier try that got no answer may have left a hold.
      await account.commands.takeUp(holdPlaces);
      const own = liveHolds(account).find(({ sharedRideId }) => sharedRideId === ride.id);
      if (own?.lines.length === seats && isSamePlace(own.trip.from, from) && isSamePlace(own.trip.to, to)) return own;
      const body = { ...piers, sharedRideId: ride.id, seats, replaces: own?.id, total: seats * ride.seatPrice };
      const held = await account.commands.send(holdPlaces, { body }, { what: t('holding') });
      await saveBooking(held);
      return held;
    },
    onSuccess({ id }) {
      onClose();
      router.push(`/booking/${id}/pay`);
    },
    onError: () => void onStale(),
  });

  const pins = [
    ...ride.points.flatMap((point, position) =>
      position === from.position || position === to.position ? [] : [{ ...point, position }],
    ),
    from,
    to,
  ]
    .sort((a, b) => a.position - b.position)
    .map(
      (point): MapPin => ({
        kind: point === from ? 'pickup' : point === to ? 'dropoff' : 'stop',
        point,
        label: format.name(point),
      }),
    );
  const footer = (
    <>
      {isOnline && <FailureBanner error={booking.error} />}
      {!isOnline && <Hindrance>{t('bookOffline')}</Hindrance>}
      <Button
        label={most > 0 ? t('book', { count: seats, total: seats * ride.seatPrice }) : t('full')}
        disabled={!isOnline || most === 0}
        busy={booking.isPending}
        onPress={booking.mutate}
      />
    </>
  );
  return (
    <Sheet visible title={t('ride', { day: format.date(ride.departAt, 'dayMonth') })} onClose={onClose} footer={footer}>
      <Card>
        <RideRoute ride={ride} />
        <CaptainLine captain={ride.captain} showsPhoto={false} />
        <Divider />
        <Stepper
          label={t('seats')}
          hint={t('seatsLeft', { count: ride.freeSeats + (hold?.lines.length ?? 0) })}
          value={seats}
          min={1}
          max={most}
          onChange={setWanted}
        />
      </Card>
      <Card flush style={styles.map}>
        <RiverMap pins={pins} />
      </Card>
      <Text variant="small" color="quiet">
        {t('noDocument')}
      </Text>
      <ReturnRuleCard rule={ride.returnRule} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
