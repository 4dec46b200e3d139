import type { Voyage } from '@river-ferry/contract/trips';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { useSelector } from '@xstate/react';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { documentsResource, useIsOnline, useResource } from '../../data/index.ts';
import { useErrorText } from '../../i18n/index.ts';
import { Button, FailureBanner, FieldError, goBack, Hindrance, Screen } from '../../ui/index.ts';
import { Total, TotalNotice } from '../payment/index.ts';
import { SeatingNotice } from '../ticket/index.ts';
import { shortfallIn } from './checkout-machine.ts';
import type { Sailing } from './draft.ts';
import { checkParty, identityOf, objectionIn } from './party.ts';
import { LostPlaces, StepNotReady, useSailingCaption, WithSailing } from './step-frame.tsx';
import { useTexts } from './texts.ts';
import { TravellerCard } from './traveller-card.tsx';
import { useCheckout, usePayOnceHeld, useVoyage } from './use-checkout.ts';
import { usePrices } from './use-prices.ts';

function Travellers({ sailing, voyage }: { sailing: Sailing; voyage: Voyage }): ReactElement {
  const t = useTexts();
  const errorText = useErrorText();
  const captionOf = useSailingCaption();
  const isOnline = useIsOnline();
  const checkout = useCheckout();
  const state = useSelector(checkout, (snapshot) => snapshot);
  const { travellers, error } = state.context;
  const { data: saved } = useResource(documentsResource);
  const [hasTried, setHasTried] = useState(false);

  usePayOnceHeld(checkout);

  const party = checkParty(travellers, saved, voyage);
  const inUse = party.flatMap(({ person, lapChild }) => [person, lapChild].flatMap((each) => each?.document ?? []));
  const unused = saved.filter((document) => !inUse.map(identityOf).includes(identityOf(document)));
  const unready = party.findIndex(({ request }) => request === null);
  const { total, mayCostMore, firmTotal, of: priceOf } = usePrices(voyage, travellers);
  const objection = objectionIn(error);
  const shortfall = shortfallIn(error);

  function submit(): void {
    setHasTried(unready >= 0);
    if (unready < 0)
      checkout.send({
        type: 'submit',
        sailing,
        total: firmTotal,
        travellers: party.flatMap(({ request }) => request ?? []),
      });
  }

  const footer = (
    <>
      <LostPlaces onChooseAgain={() => goBack('/checkout/seats')} />
      <SeatingNotice notes={shortfall} />
      {isOnline && shortfall.length === 0 && (
        <FailureBanner
          error={error}
          title={objection ? t('checkDetails', { number: objection.traveller + 1 }) : undefined}
          action={
            objection?.bookingId
              ? { label: t('openBooking'), onPress: () => router.push(`/booking/${objection.bookingId}`) }
              : undefined
          }
        />
      )}
      {hasTried && unready >= 0 && <FieldError>{t('checkDetails', { number: unready + 1 })}</FieldError>}
      {!isOnline && <Hindrance>{t('holdOffline')}</Hindrance>}
      {!error && <TotalNotice total={total} />}
      <Total label={mayCostMore ? t('totalFrom') : undefined} amount={total} />
      <Button
        label={t(shortfall.length > 0 ? 'takeAnyway' : total === 0 && !mayCostMore ? 'getTickets' : 'toPayment')}
        disabled={!isOnline}
        busy={state.matches('holding')}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={t('travellersTitle')} subtitle={captionOf(voyage)} footer={footer}>
      {party.map((traveller, index) => {
        const { key } = traveller.draft;
        return (
          <TravellerCard
            key={key}
            voyage={voyage}
            traveller={traveller}
            number={index + 1}
            price={priceOf(traveller.draft)}
            unused={unused}
            marksBlanks={hasTried}
            refusal={objection?.traveller === index ? { ...objection, text: errorText(error) } : undefined}
            onChange={(change) => checkout.send({ type: 'edit', key, change })}
            onRemove={party.length > 1 ? () => checkout.send({ type: 'remove', key }) : undefined}
          />
        );
      })}
      {party.length < MAX_TRAVELLERS && (
        <Button
          label={t('addPassenger')}
          icon={UserPlus}
          variant="secondary"
          onPress={() => checkout.send({ type: 'add' })}
        />
      )}
    </Screen>
  );
}

function TravellersStep({ sailing }: { sailing: Sailing }): ReactElement {
  const t = useTexts();
  const voyage = useVoyage(sailing);
  if (!voyage.data) return <StepNotReady title={t('travellersTitle')} queries={[voyage]} />;
  return <Travellers sailing={sailing} voyage={voyage.data} />;
}

export function TravellersScreen(): ReactElement {
  return <WithSailing step={TravellersStep} />;
}
