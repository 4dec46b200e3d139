import { Unanswered } from '@river-ferry/contract/command-sender';
import { isRefusal } from '@river-ferry/contract/refusal';
import { dropOffer, type Order } from '@river-ferry/contract/taxi';
import { SECOND } from '@river-ferry/domain/time';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCountdown, useEnqueue, useIsOnline } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { isProvisional } from '../../sync/resources/orders.ts';
import { Badge, Column, FailureBanner, Hindrance, showFailure, Text } from '../../ui/index.ts';
import { MapScreen, routePins } from '../map/index.ts';
import { CancelButton } from './cancel-button.tsx';
import { OfferCard } from './offer-card.tsx';
import { useRouteWords } from './order-parts.tsx';
import { Sonar } from './sonar.tsx';
import { useTexts } from './texts.ts';

function TimeLeft({ until }: { until: string }): ReactElement {
  const t = useTexts();
  const time = useFormat().countdown(useCountdown(Date.parse(until)) * SECOND);
  return (
    <View role="timer" aria-label={t('timeLeft', { time })}>
      <Badge icon={Timer} label={time} />
    </View>
  );
}

interface OffersViewProps {
  order: Order;
  /** The offer whose acceptance is on its way. */
  acceptingId: string | null;
  error: unknown;
  onAccept: (offerId: string) => void;
  onDismissError: () => void;
}

/** Offers stay in the order of their coming, and notices go under them: nothing moves what is on screen. */
export function OffersView({ order, acceptingId, error, onAccept, onDismissError }: OffersViewProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const enqueue = useEnqueue();
  const isOnline = useIsOnline();
  const route = useRouteWords(order);
  const [goneBefore] = useState(() => order.offers.filter(({ status }) => status !== 'sent').map(({ id }) => id));
  const offers = order.offers.filter(({ id }) => !goneBefore.includes(id));
  const hasChoice = offers.some(({ status }) => status === 'sent');
  const decline = (offerId: string): void =>
    void enqueue(dropOffer, { orderId: order.id, offerId }, { subject: order.id }).catch(showFailure);

  return (
    <MapScreen
      tall
      title={t(offers.length > 0 ? 'choose' : 'searching')}
      subtitle={route}
      trailing={!isProvisional(order) && <TimeLeft until={order.expiresAt} />}
      map={{ pins: routePins(order, format) }}
      footer={
        <>
          {(isOnline || error instanceof Unanswered) && (
            <FailureBanner
              error={error}
              message={
                isRefusal(error) && !isRefusal(error, 'never_arrived')
                  ? t(hasChoice ? 'chooseAnother' : 'waitForAnother')
                  : undefined
              }
              onDismiss={onDismissError}
            />
          )}
          {!isOnline && <Hindrance>{t(hasChoice ? 'acceptNeedsNetwork' : 'offersNeedNetwork')}</Hindrance>}
          <CancelButton order={order} variant="plain" compact />
        </>
      }
    >
      {offers.length > 0 && (
        <Column role="list" aria-label={t('offers')} aria-live="polite" gap="sm">
          {offers.map((offer) => (
            <OfferCard
              key={offer.id}
              offer={offer}
              canAccept={isOnline && acceptingId === null}
              isAccepting={acceptingId === offer.id}
              onAccept={() => onAccept(offer.id)}
              onDecline={() => decline(offer.id)}
            />
          ))}
        </Column>
      )}
      {!hasChoice && (
        <Column align="center" justify="center" gap="sm" style={{ flexGrow: 1 }}>
          <Sonar />
          <Text color="quiet" align="center">
            {t(isProvisional(order) ? 'sendingMessage' : 'searchingMessage')}
          </Text>
        </Column>
      )}
    </MapScreen>
  );
}
