import type { Booking, Ticket } from '@river-ferry/contract/bookings';
import { moveLapChild } from '@river-ferry/contract/travellers';
import { freeLaps, lapsFor } from '@river-ferry/domain/escorts';
import { shownName } from '@river-ferry/domain/names';
import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useIsOnline, useNow } from '../../data/index.ts';
import { Button, FailureBanner, Hindrance, ListGroup, ListRow, RadioRow, Sheet, showToast } from '../../ui/index.ts';
import { useTravellerTexts } from './traveller-texts.ts';
import { useAmendment } from './use-amendment.ts';
import { useTicketWords } from './words.ts';

interface TicketProps {
  booking: Booking;
  ticket: Ticket;
}

function MoveSheet({ booking, ticket, onClose }: TicketProps & { onClose(): void }): ReactElement {
  const t = useTravellerTexts();
  const words = useTicketWords();
  const isOnline = useIsOnline();
  const adults = lapsFor(booking.tickets, ticket);
  const [chosenId, choose] = useState(adults[0]?.id);
  const chosen = adults.find(({ id }) => id === chosenId);
  const move = useAmendment(moveLapChild, { what: t('moveTitle'), done: t('moved') }, () => {
    showToast(t('moved'));
    onClose();
  });
  const footer = (
    <>
      <FailureBanner error={move.error} />
      {!isOnline && <Hindrance>{t('offline')}</Hindrance>}
      <Button
        label={t('move')}
        disabled={!isOnline || !chosen}
        busy={move.isPending}
        onPress={() => chosen && move.mutate({ params: { id: ticket.id }, body: { to: chosen.id } })}
      />
    </>
  );
  return (
    <Sheet visible title={t('moveTitle')} onClose={onClose} footer={footer}>
      <ListGroup role="radiogroup" aria-label={t('moveTitle')}>
        {adults.map((adult) => (
          <RadioRow
            key={adult.id}
            title={shownName(adult) ?? ''}
            subtitle={words.placeOf(adult)}
            selected={adult === chosen}
            onPress={() => choose(adult.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

/** What can still be changed about the person on a ticket. */
export function TravellerRows({ booking, ticket }: TicketProps): ReactElement | null {
  const t = useTravellerTexts();
  const [isMoving, setMoving] = useState(false);
  const hasLeft = useNow() >= Date.parse(booking.trip.from.leavesAt);
  if (booking.kind !== 'voyage' || ticket.status === 'refunded' || hasLeft) return null;

  const open = (screen: string) => (): void => router.push(`/booking/${booking.id}/${screen}?ticket=${ticket.id}`);
  const holder = booking.tickets.find(({ id }) => id === ticket.lapOf);
  const canMove = lapsFor(booking.tickets, ticket).length > 0;
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={t(ticket.wasCorrected ? 'corrected' : 'correct')}
          subtitle={t(ticket.wasCorrected ? 'askCarrier' : 'correctHint')}
          onPress={ticket.wasCorrected ? undefined : open('correct')}
        />
        {freeLaps(booking.tickets).includes(ticket) && (
          <ListRow icon={Baby} title={t('addLap')} subtitle={t('addLapHint')} onPress={open('lap-child')} />
        )}
        {holder && (
          <ListRow
            icon={UsersRound}
            title={t('ridesWith', { name: shownName(holder) ?? '' })}
            subtitle={canMove ? t('moveHint') : undefined}
            onPress={canMove ? () => setMoving(true) : undefined}
          />
        )}
      </ListGroup>
      {isMoving && <MoveSheet booking={booking} ticket={ticket} onClose={() => setMoving(false)} />}
    </>
  );
}
