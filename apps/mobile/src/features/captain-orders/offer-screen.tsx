import { zodResolver } from '@hookform/resolvers/zod';
import { dropOffer, type FeedOrder, NewOffer, sendOffer } from '@river-ferry/contract/taxi';
import { takingsOf } from '@river-ferry/domain/earnings';
import { CRUISE_KMH } from '@river-ferry/domain/geo';
import { MAX_ETA_MIN } from '@river-ferry/domain/taxi';
import { SECOND } from '@river-ferry/domain/time';
import { randomUUID } from 'expo-crypto';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useCountdown, useEnqueue, useIsOnline } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Badge, Banner, Button, Column, FormField, goBack, Row, showFailure, submitter, Text } from '../../ui/index.ts';
import { FareField, fareAsTyped, TypedFare, typedInteger, useBoat, useIsUnsent } from '../captain/index.ts';
import { MapScreen, routeName, routePins } from '../map/index.ts';
import { useRideFacts } from './order-cards.tsx';
import { useTexts } from './texts.ts';

const TypedOffer = z.object({ price: TypedFare, etaMin: typedInteger(NewOffer.shape.etaMin) });
const HALF = { flexGrow: 1, flexBasis: 130 };

function TimeLeft({ until }: { until: string }): ReactElement {
  const seconds = useCountdown(Date.parse(until));
  // The header around it is a live region, and a ticking clock must not be read out.
  return (
    <Row aria-hidden>
      <Badge icon={Timer} label={useFormat().countdown(seconds * SECOND)} />
    </Row>
  );
}

function OfferStanding({ order: { id, offer } }: { order: FeedOrder }): ReactElement | null {
  const t = useTexts();
  const isUnsent = useIsUnsent(id);
  const isOnline = useIsOnline();
  if (offer?.status === 'declined') return <Banner tone="warn" title={t('declined', offer)} />;
  if (offer?.status !== 'sent') return null;
  return (
    <Banner
      tone={isUnsent ? 'neutral' : 'good'}
      title={t('yourOffer', { price: offer.price, minutes: offer.etaMin })}
      message={t(isUnsent ? (isOnline ? 'offerSending' : 'offerUnsent') : 'waitingForAnswer')}
    />
  );
}

export function OfferScreen({ order, commissionPct }: { order: FeedOrder; commissionPct: number }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const enqueue = useEnqueue();

  const { fix } = useBoat();
  const { id: orderId, offer } = order;
  const form = useForm({
    resolver: zodResolver(TypedOffer),
    defaultValues: {
      price: fareAsTyped(offer?.price),
      etaMin: String(offer?.etaMin ?? Math.max(1, Math.ceil((order.distanceKm / CRUISE_KMH) * 60))),
    },
  });
  const typed = TypedOffer.safeParse(form.watch()).data;
  const standing = offer?.status === 'sent' ? offer : null;
  const isUnchanged = standing !== null && standing.price === typed?.price && standing.etaMin === typed.etaMin;
  const send = submitter(form, async (terms) => {
    Keyboard.dismiss();
    await enqueue(sendOffer, { id: randomUUID(), orderId, ...terms }, { subject: orderId });
  });
  const withdraw = (offerId: string): void =>
    void enqueue(dropOffer, { orderId, offerId }, { subject: orderId }).catch(showFailure);
  const away = t('away', { distance: format.distance(1000 * order.distanceKm) });

  return (
    <MapScreen
      map={{ pins: routePins(order, format), boat: fix, boatTarget: order.pickup }}
      title={routeName(order, format)}
      subtitle={`${away} · ${useRideFacts(order)}`}
      trailing={<TimeLeft until={order.expiresAt} />}
      footer={
        isUnchanged ? (
          <Button label={t('otherOrders')} variant="secondary" onPress={() => goBack('/orders')} />
        ) : (
          <Button
            label={typed ? t(standing ? 'replaceOffer' : 'sendOfferAt', typed) : t('sendOffer')}
            busy={form.formState.isSubmitting}
            onPress={send}
          />
        )
      }
    >
      <OfferStanding order={order} />
      <Row align="flex-start" gap="md" wrap>
        <Column style={HALF}>
          <FormField control={form.control} name="price" label={t('price')} as={FareField} />
        </Column>
        <Column style={HALF}>
          <FormField
            control={form.control}
            name="etaMin"
            label={t('minutes')}
            invalidText={t('minutesInvalid', { max: MAX_ETA_MIN })}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
      </Row>
      {typed && commissionPct > 0 && (
        <Text variant="small" color="quiet">
          {t('youGet', { net: takingsOf(typed.price, commissionPct).net, pct: commissionPct })}
        </Text>
      )}
      {standing && <Button label={t('withdraw')} variant="plain" compact onPress={() => withdraw(standing.id)} />}
    </MapScreen>
  );
}
