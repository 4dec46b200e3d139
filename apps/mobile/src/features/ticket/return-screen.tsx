import { type Booking, returnTicket, type Ticket } from '@river-ferry/contract/bookings';
import { isRefusal } from '@river-ferry/contract/refusal';
import { lapsFor } from '@river-ferry/domain/escorts';
import type { Kopecks } from '@river-ferry/domain/money';
import { shownName } from '@river-ferry/domain/names';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { bookingsResource, useCommand, useIsOnline, useRow } from '../../data/index.ts';
import {
  Banner,
  Button,
  Card,
  Column,
  ConfirmDialog,
  Divider,
  FailureBanner,
  goBack,
  Hindrance,
  Screen,
  showToast,
  Text,
} from '../../ui/index.ts';
import { PriceLines } from '../payment/index.ts';
import { BookingNotHere, ReturnRuleCard, TripSummary } from './booking-parts.tsx';
import { LapChoice } from './lap-choice.tsx';
import { useTexts } from './texts.ts';
import { useTravellerTexts } from './traveller-texts.ts';
import { useLeftAlone } from './use-left-alone.ts';
import { useReturnQuote } from './use-return-quote.ts';
import { useTicketWords } from './words.ts';

interface ReturnProps {
  booking: Booking;
  ticket: Ticket;
  refresh: () => Promise<void>;
}

function Return({ booking, ticket, refresh }: ReturnProps): ReactElement {
  const t = useTexts();
  const words = useTicketWords();
  const isOnline = useIsOnline();
  const { refund, refundPct, obstacle } = useReturnQuote(booking, ticket);
  const aboutTravellers = useTravellerTexts();
  const leftAlone = useLeftAlone(booking, [ticket]);
  const lapChild = booking.tickets.find(({ lapOf }) => lapOf === ticket.id);
  const laps = lapsFor(booking.tickets, lapChild);
  const [pickedLap, pickLap] = useState<string | null>();
  const lapChildTo = pickedLap === null ? undefined : (laps.find(({ id }) => id === pickedLap) ?? laps[0])?.id;
  const [firstShown] = useState(refund);
  // The amount that the passenger saw. The server refuses any other.
  const [confirming, setConfirming] = useState<{ refund: Kopecks; lapChildTo?: string } | null>(null);
  const reminder = { what: t('returnTitle'), done: t('returned') };
  const request = useCommand(returnTicket, reminder, {
    // Whatever the answer, or the lack of one, the booking tells what happened.
    onSettled: () => refresh().then(() => setConfirming(null)),
  });

  const isReturned = ticket.status === 'refunded' || request.isSuccess;
  useEffect(() => {
    if (!isReturned) return;
    showToast(useTexts.now('returned'));
    goBack(`/booking/${booking.id}`);
  }, [isReturned, booking.id]);

  const hasChanged = obstacle === null && refund !== firstShown;
  const isExplained = obstacle !== null || (hasChanged && isRefusal(request.error, 'refund_changed'));
  const escortNeeded = leftAlone && `${leftAlone} ${aboutTravellers('returnChildFirst')}`;
  const hindrance = obstacle ? t(obstacle) : (escortNeeded ?? (isOnline ? null : t('returnOffline')));
  const lines = [
    { key: 'paid', label: t('paid'), amount: ticket.fare },
    ...(refund < ticket.fare ? [{ key: 'kept', label: t('kept'), amount: refund - ticket.fare }] : []),
  ];
  const footer = (
    <>
      {!isExplained && <FailureBanner error={request.error} />}
      {hindrance && <Hindrance>{hindrance}</Hindrance>}
      <Button
        label={obstacle ? t('returnTicket') : t('returnFor', { refund })}
        disabled={hindrance !== null}
        onPress={() => setConfirming({ refund, lapChildTo })}
      />
    </>
  );

  return (
    <Screen title={t('returnTitle')} footer={footer}>
      {hasChanged && (
        <Banner tone="warn" title={t('changed')} message={t('changedFrom', { before: firstShown, now: refund })} />
      )}
      <Card>
        <TripSummary trip={booking.trip} />
        <Divider />
        <Column gap="none">
          <Text variant="strong">{shownName(ticket) ?? t('passenger')}</Text>
          <Text variant="small" color="quiet">
            {`${words.fare(ticket.fareType)} · ${words.placeOf(ticket)}`}
          </Text>
        </Column>
      </Card>
      {lapChild && laps.length === 0 && <Banner title={t('withLapChild', { name: shownName(lapChild) ?? '' })} />}
      {lapChild && laps.length > 0 && (
        <LapChoice child={lapChild} adults={laps} chosenId={lapChildTo ?? null} onChoose={pickLap} />
      )}
      {obstacle === null && (
        <Card>
          <PriceLines lines={lines} total={refund} totalLabel={t('refund', { percent: refundPct })} />
          <Text variant="small" color="quiet">
            {t('refundHint')}
          </Text>
        </Card>
      )}
      <ReturnRuleCard rule={booking.returnRule} />
      {confirming && (
        <ConfirmDialog
          visible
          destructive
          title={t('confirmTitle')}
          message={t('confirmMessage', { refund: confirming.refund })}
          confirmLabel={t('confirm')}
          cancelLabel={t('keep')}
          busy={request.isPending}
          onConfirm={() => request.mutate({ params: { id: ticket.id }, body: confirming })}
          onCancel={() => setConfirming(null)}
        />
      )}
    </Screen>
  );
}

export function ReturnScreen(): ReactElement {
  const t = useTexts();
  const { id, ticket: ticketId } = useLocalSearchParams<{ id: string; ticket?: string }>();
  const row = useRow(bookingsResource, id);
  if (!row.data) return <BookingNotHere title={t('returnTitle')} row={row} />;
  const ticket = row.data.tickets.find((each) => each.id === ticketId);
  if (!ticket) return <Redirect href={`/booking/${id}`} />;
  return <Return booking={row.data} ticket={ticket} refresh={row.refresh} />;
}
