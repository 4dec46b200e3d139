import type { Booking } from '@river-ferry/contract/bookings';
import { type PlaceState, tripRefusals, type Voyage } from '@river-ferry/contract/trips';
import { legsOverlap } from '@river-ferry/domain/trip';
import { useSelector } from '@xstate/react';
import { router } from 'expo-router';
import {
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useErrorText, useFormat } from '../../i18n/index.ts';
import { Banner, Button, goBack, Row, Screen, useIsTextLarge } from '../../ui/index.ts';
import { useTicketWords } from '../ticket/index.ts';
import { placeIdsOn } from './deck-grid.ts';
import { DeckPlan } from './deck-plan.tsx';
import type { DraftTraveller, Sailing } from './draft.ts';
import { OwnHoldNotice } from './own-hold-notice.tsx';
import { holdOn } from './own-holds.ts';
import { Legend, type PlaceLook } from './place-mark.tsx';
import { LostPlaces, StepNotReady, useSailingCaption, WithSailing } from './step-frame.tsx';
import { useTexts } from './texts.ts';
import { TileStrip } from './tile-strip.tsx';
import { EXCHANGE, FlowContext, useCheckout, useOwnHolds, useVoyage } from './use-checkout.ts';
import { usePlaces } from './use-places.ts';
import { usePrices } from './use-prices.ts';

const HALF = { flexGrow: 1, flexBasis: '40%', minHeight: 60 } as const;

interface SeatsProps {
  voyage: Voyage;
  places: { items: PlaceState[]; freePlaces: number };
  travellers: DraftTraveller[];
}

/** The places of an own hold that is about to be replaced are as good as free. */
function ownPlaces(hold: Booking | undefined, { from, to }: Voyage): string[] {
  const leg = { from: from.index, to: to.index };
  return hold && legsOverlap(leg, { from: hold.trip.from.index, to: hold.trip.to.index }) ? hold.placeIds : [];
}

function Seats({ voyage, places, travellers }: SeatsProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const words = useTicketWords();
  const errorText = useErrorText();
  const captionOf = useSailingCaption();
  const isLarge = useIsTextLarge();
  const checkout = useCheckout();
  const { paths } = useContext(FlowContext);
  const holds = useOwnHolds();
  const own = ownPlaces(holdOn(voyage.id, holds), voyage);
  const states = useMemo(() => new Map(places.items.map(({ placeId, state }) => [placeId, state])), [places]);
  const { total } = usePrices(voyage, travellers);
  const stateOf = (placeId: string): PlaceState['state'] =>
    states.get(placeId) === 'held' && own.includes(placeId) ? 'free' : (states.get(placeId) ?? 'sold');
  const chosen = travellers.flatMap(({ placeId }) => placeId ?? []);
  const lookOf = (placeId: string): PlaceLook => (chosen.includes(placeId) ? 'chosen' : stateOf(placeId));

  // Only fresh states can tell of a loss: in old ones an own hold that has since ended looks like someone else's.
  const dropLostPlaces = useEffectEvent((fresh: typeof states) => {
    const lost = chosen.filter((placeId) => fresh.get(placeId) !== 'free' && !own.includes(placeId));
    if (lost.length > 0) checkout.send({ type: 'placesLost', placeIds: lost });
  });
  useEffect(() => dropLostPlaces(states), [states]);

  const decks = voyage.layout.decks.map((deck, key) => ({ deck, key, placeIds: placeIdsOn(deck) }));
  const freeOn = ({ placeIds }: (typeof decks)[number]): number =>
    placeIds.filter((id) => stateOf(id) === 'free').length;
  const [deckKey, setDeckKey] = useState(
    () => (decks.find(({ placeIds }) => placeIds.includes(chosen[0] ?? '')) ?? decks.find(freeOn))?.key,
  );
  const shown = decks[deckKey ?? 0] ?? decks[0];

  const [markedKey, setMarkedKey] = useState<number>();
  const active =
    travellers.find(({ key }) => key === markedKey) ?? travellers.find(({ placeId }) => !placeId) ?? travellers.at(-1);
  const activeKey = useRef(active?.key);
  useEffect(() => {
    activeKey.current = active?.key;
  });
  const onPress = useCallback(
    (placeId: string) => {
      const sitter = checkout.getSnapshot().context.travellers.find((traveller) => traveller.placeId === placeId);
      const key = sitter?.key ?? activeKey.current;
      if (key !== undefined) checkout.send({ type: 'edit', key, change: { placeId: sitter ? null : placeId } });
      setMarkedKey(undefined);
    },
    [checkout],
  );

  function goOn(): void {
    router.push(paths.next);
  }

  const half = isLarge ? ({ width: '100%' } as const) : HALF;
  const free = places.freePlaces + own.length;
  const footer =
    free < travellers.length ? (
      <>
        <Banner tone="bad" title={errorText(tripRefusals.too_few_places({ wanted: travellers.length, free }))} />
        <Button label={t('changeSearch')} onPress={() => goBack(paths.search)} />
      </>
    ) : (
      <>
        <LostPlaces />
        <TileStrip
          kind="choice"
          label={t('placesFor')}
          activeKey={active?.key}
          onActivate={setMarkedKey}
          tiles={travellers.map(({ key, fareType, placeId }, index) => ({
            key,
            title: `${index + 1} · ${words.fare(fareType)}`,
            detail: placeId ? words.place(placeId) : t('noPlaceYet'),
          }))}
        />
        <Row wrap align="stretch">
          <Button
            label={t('chooseForMe')}
            variant={chosen.length > 0 ? 'secondary' : 'primary'}
            style={half}
            onPress={() => {
              checkout.send({ type: 'chooseForMe' });
              goOn();
            }}
          />
          <Button
            label={chosen.length > 0 ? [t('continue'), format.money(total)].join(isLarge ? ' ' : '\n') : t('continue')}
            disabled={chosen.length === 0}
            style={half}
            onPress={goOn}
          />
        </Row>
      </>
    );

  return (
    <Screen title={t('seatsTitle', { count: travellers.length })} subtitle={captionOf(voyage)} footer={footer}>
      <OwnHoldNotice voyage={voyage} holds={holds} />
      {decks.length > 1 && (
        <TileStrip
          kind="tabs"
          label={t('decks')}
          activeKey={shown?.key}
          onActivate={setDeckKey}
          tiles={decks.map((each) => ({
            key: each.key,
            title: format.name(each.deck) || t('deck', { number: each.key + 1 }),
            detail: t('deckFree', { count: freeOn(each) }),
          }))}
        />
      )}
      <Legend />
      {shown && <DeckPlan key={shown.key} deck={shown.deck} lookOf={lookOf} onPress={onPress} />}
    </Screen>
  );
}

function SeatsStep({ sailing }: { sailing: Sailing }): ReactElement {
  const t = useTexts();
  const voyage = useVoyage(sailing);
  const places = usePlaces(sailing);
  const travellers = useSelector(useCheckout(), ({ context }) => context.travellers);
  if (voyage.data && places.data) return <Seats voyage={voyage.data} places={places.data} travellers={travellers} />;
  return <StepNotReady title={t('seatsTitle', { count: travellers.length })} queries={[voyage, places]} />;
}

export function SeatsScreen(): ReactElement {
  return <WithSailing step={SeatsStep} />;
}

export function ExchangeSeatsScreen(): ReactElement {
  return (
    <FlowContext value={EXCHANGE}>
      <SeatsScreen />
    </FlowContext>
  );
}
