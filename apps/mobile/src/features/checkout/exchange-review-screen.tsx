import type { Booking } from '@river-ferry/contract/bookings';
import type { Voyage } from '@river-ferry/contract/trips';
import { shownName } from '@river-ferry/domain/names';
import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';
import { bookingsResource, useIsOnline, useResource } from '../../data/index.ts';
import { useErrorText, useFormat } from '../../i18n/index.ts';
import { Button, Card, Column, Divider, FailureBanner, goBack, Hindrance, Screen, Text } from '../../ui/index.ts';
import { TotalNotice } from '../payment/index.ts';
import { ReturnRuleCard, SeatingNotice, TripSummary, useExchangeQuote, useTicketWords } from '../ticket/index.ts';
import { shortfallIn } from './checkout-machine.ts';
import type { Sailing } from './draft.ts';
import { ExchangeCost } from './exchange-cost.tsx';
import { objectionIn } from './party.ts';
import { LostPlaces, StepNotReady, WithSailing } from './step-frame.tsx';
import { useTexts } from './texts.ts';
import { EXCHANGE, FlowContext, useCheckout, usePayOnceHeld, useVoyage } from './use-checkout.ts';
import { usePrices } from './use-prices.ts';

function Review({ sailing, voyage, old }: { sailing: Sailing; voyage: Voyage; old: Booking }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const words = useTicketWords();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const checkout = useCheckout();
  const state = useSelector(checkout, (snapshot) => snapshot);
  const { travellers, exchange, error } = state.context;
  usePayOnceHeld(checkout);

  const own = useResource(bookingsResource).data.flatMap(({ tickets }) => tickets);
  const moving = travellers.flatMap(({ placeId }, index) => {
    const ticket = own.find(({ id }) => id === exchange?.ticketIds[index]);
    return ticket ? [{ ticket, placeId, lapChild: own.find(({ lapOf }) => lapOf === ticket.id) }] : [];
  });
  const { refund, obstacle } = useExchangeQuote(moving.map(({ ticket }) => ticket));
  const {
    total: price,
    mayCostMore,
    firmTotal,
  } = usePrices(
    voyage,
    travellers,
    moving.map(({ ticket }) => ticket.placeId),
  );
  const objection = objectionIn(error);
  const shortfall = shortfallIn(error);
  const objected = objection && moving[objection.traveller]?.[objection.isLapChild ? 'lapChild' : 'ticket'];
  const hindrance = obstacle ? words.obstacle(obstacle) : isOnline ? null : t('holdOffline');

  function submit(): void {
    const tickets = moving.map(({ ticket, placeId }) => ({ ticketId: ticket.id, placeId }));
    checkout.send({ type: 'submit', sailing, bookingId: old.id, tickets, refund, total: firmTotal });
  }

  const footer = (
    <>
      <LostPlaces onChooseAgain={() => goBack(EXCHANGE.paths.seats)} />
      <SeatingNotice notes={shortfall} />
      {hindrance === null && shortfall.length === 0 && (
        <FailureBanner
          error={error}
          title={objected ? t('cannotMove', { name: shownName(objected) ?? '' }) : errorText(error)}
          message={objected && `${errorText(error)} ${t('cannotMoveHint')}`}
        />
      )}
      {hindrance && <Hindrance>{hindrance}</Hindrance>}
      {!error && <TotalNotice total={price} />}
      <Button
        label={t(shortfall.length > 0 ? 'takeAnyway' : price === 0 && !mayCostMore ? 'confirmChange' : 'toPayment')}
        disabled={hindrance !== null}
        busy={state.matches('holding')}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={t('reviewTitle')} footer={footer}>
      <Card>
        <TripSummary trip={voyage} />
        <Text variant="small" color="quiet">
          {t('oldTrip', { when: format.dateTime(old.trip.from.departAt) })}
        </Text>
        <Divider />
        {moving.map(({ ticket, placeId, lapChild }) => (
          <Column key={ticket.id} gap="none">
            <Text variant="strong">{shownName(ticket)}</Text>
            <Text variant="small" color="quiet">
              {`${words.fare(ticket.fareType)} · ${placeId ? words.place(placeId) : t('placeByUs')}`}
              {lapChild && `\n${t('withLapChild', { name: shownName(lapChild) ?? '' })}`}
            </Text>
          </Column>
        ))}
      </Card>
      {obstacle === null && <ExchangeCost price={price} refund={refund} mayCostMore={mayCostMore} />}
      <ReturnRuleCard rule={voyage.returnRule} />
    </Screen>
  );
}

function ReviewStep({ sailing }: { sailing: Sailing }): ReactElement {
  const t = useTexts();
  const voyage = useVoyage(sailing);
  const oldId = useSelector(useCheckout(), ({ context }) => context.exchange?.bookingId);
  const old = useResource(bookingsResource).data.find(({ id }) => id === oldId);
  if (!voyage.data || !old) return <StepNotReady title={t('reviewTitle')} queries={[voyage]} />;
  return <Review sailing={sailing} voyage={voyage.data} old={old} />;
}

/** Takes the place of the passengers' step: who moves where, and what the change comes to. */
export function ExchangeReviewScreen(): ReactElement {
  return (
    <FlowContext value={EXCHANGE}>
      <WithSailing step={ReviewStep} />
    </FlowContext>
  );
}
