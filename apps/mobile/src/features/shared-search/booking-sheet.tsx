import { type Booking, holdPlaces } from '@river-ferry/contract/bookings';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { FoundRide } from '@river-ferry/contract/shared-rides';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { isSamePlace } from '@river-ferry/domain/geo';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { bookingsResource, useApi, useIsOnline, useSaveRow } from '../../data/index.ts';
import { useErrorText, useFormat } from '../../i18n/index.ts';
import { Banner, Button, Card, Divider, Hindrance, Sheet, Stepper, Text } from '../../ui/index.ts';
import { CaptainLine } from '../boats/index.ts';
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
  const errorText = useErrorText();
  const api = useApi();
  const isOnline = useIsOnline();
  const saveBooking = useSaveRow(bookingsResource);
  const { from, to } = ride.journey;
  const [wanted, setWanted] = useState(hold?.lines.length ?? 1);
  const most = Math.min(MAX_TRAVELLERS, ride.freeSeats + (hold?.lines.length ?? 0));
  const seats = Math.max(1, Math.min(wanted, most));
  // A request with no answer may have landed, so the same wish is repeated to the letter.
  const unanswered = useRef<{ clientId: string; seats: number; replaces?: string }>(undefined);

  const booking = useMutation({
    async mutationFn(): Promise<Booking> {
      if (hold?.lines.length === seats && isSamePlace(hold.trip.from, from) && isSamePlace(hold.trip.to, to))
        return hold;
      if (unanswered.current?.seats !== seats)
        unanswered.current = { clientId: randomUUID(), seats, replaces: hold?.id };
      const held = await api(holdPlaces, {
        body: { ...unanswered.current, ...piers, sharedRideId: ride.id, total: seats * ride.seatPrice },
      });
      await saveBooking(held);
      return held;
    },
    onSuccess({ id }) {
      onClose();
      router.push(`/booking/${id}/pay`);
    },
    onError(error) {
      if (isRefusal(error)) unanswered.current = undefined;
      onStale();
    },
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
      {booking.isError && isOnline && <Banner tone="bad" title={errorText(booking.error)} />}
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
