import type { CrewTrip } from '@river-ferry/contract/boarding';
import { Unanswered } from '@river-ferry/contract/command-sender';
import type { DocumentDetails } from '@river-ferry/contract/documents';
import { correctionIn } from '@river-ferry/contract/pier-sales';
import { isRefusal } from '@river-ferry/contract/refusal';
import { currentStop, nextMark } from '@river-ferry/domain/marks';
import type { PierTender } from '@river-ferry/domain/pier-sales';
import { wallClock } from '@river-ferry/domain/time';
import { stopAt } from '@river-ferry/domain/trip';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useRef, useState } from 'react';
import { useIsOnline } from '../../data/index.ts';
import { useErrorText, useFormat } from '../../i18n/index.ts';
import { giveSignal } from '../../platform/signals.ts';
import {
  Banner,
  Button,
  Card,
  FailureBanner,
  ListGroup,
  ListRow,
  LoadingState,
  RadioRow,
  Row,
  Screen,
  Section,
  Text,
} from '../../ui/index.ts';
import { type ListProps, StopSheet, WithPassengerList } from '../boarding/index.ts';
import { SeatingNotice } from '../ticket/index.ts';
import { LateSale, UnknownSale } from './lost-sale.tsx';
import { DocumentSheet, hasBadName, ONE_ADULT, PartyCard, peopleIn, travellersOf } from './party.tsx';
import { SoldSheet } from './sold-sheet.tsx';
import { useStock } from './stock.tsx';
import { useTexts } from './texts.ts';
import { type Ride, type Sold, useRides, useSell } from './use-sale.ts';

/** The stop that the vessel is at or, under way, the last one that it left. */
function lastCall(trip: CrewTrip): number {
  const next = currentStop(trip);
  if (nextMark(trip)?.mark !== 'arrived') return next;
  return trip.stops.findLast(({ index, dropped }) => index < next && !dropped)?.index ?? next;
}

function Seller({ list: { trip } }: ListProps): ReactElement {
  const t = useTexts();
  const format = useFormat();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const { stock, kept } = useStock(trip);
  const [pickedFrom, setFrom] = useState<number>();
  const [to, setTo] = useState<number>();
  const [riders, setRiders] = useState(ONE_ADULT);
  const [documents, setDocuments] = useState<DocumentDetails[]>([]);
  const [asking, setAsking] = useState<{ tender: PierTender; position: number } | null>(null);
  const [isPickingStop, pickStop] = useState(false);
  const [outcome, setOutcome] = useState<{ busy?: PierTender; sold?: Sold; error?: unknown; content?: string }>({});
  const isSelling = useRef(false);
  const from = stopAt(trip.stops, pickedFrom ?? lastCall(trip));
  const { rides, needsDocuments, ...offers } = useRides(trip, kept, from.index, riders);
  const sell = useSell(trip, kept);
  const offered = rides.length === 1 ? rides[0] : rides.find((each) => each.to === to);
  // What the server corrected holds for that very sale.
  const content = JSON.stringify([from.index, offered?.to, offered?.source, riders]);
  const correction = outcome.content === content ? correctionIn(outcome.error) : undefined;
  const lacksAdult = isRefusal(outcome.error, 'child_needs_adult');
  const ride = offered && { ...offered, ...correction };

  function clearParty(): void {
    setRiders(ONE_ADULT);
    setDocuments([]);
  }

  async function finish(tender: PierTender, given: DocumentDetails[]): Promise<void> {
    if (!ride || isSelling.current) return;
    isSelling.current = true;
    setOutcome({ busy: tender });
    try {
      const sold = await sell(
        {
          from: from.index,
          to: ride.to,
          tender,
          travellers: travellersOf(riders, given),
          hasAdultElsewhere: riders.hasAdultElsewhere,
        },
        ride,
      );
      giveSignal('good');
      setOutcome({ sold });
      clearParty();
    } catch (error) {
      giveSignal('bad');
      setOutcome(error instanceof Unanswered ? {} : { error, content });
      offers.refresh();
    }
    isSelling.current = false;
  }

  const start = (tender: PierTender) => (): void =>
    needsDocuments ? setAsking({ tender, position: 0 }) : void finish(tender, []);

  function takeDocument(document: DocumentDetails): void {
    if (!asking) return;
    const given = Object.assign([...documents], { [asking.position]: document });
    const isLast = asking.position + 1 === peopleIn(riders).length;
    setDocuments(given);
    setAsking(isLast ? null : { ...asking, position: asking.position + 1 });
    if (isLast) void finish(asking.tender, given);
  }

  const describe = ({ total, keptCount, freeCount }: Ride): string => {
    const places = [keptCount > 0 && t('kept', { count: keptCount }), freeCount && t('free', { count: freeCount })];
    return `${format.money(total)} · ${places.filter(Boolean).join(', ') || t('none')}`;
  };
  const whyNothing = !isOnline && !kept ? 'offline' : 'nothing';

  return (
    <Screen
      title={t('title')}
      subtitle={`${format.dateTime(from.departAt)} · ${trip.vesselName}`}
      footer={
        <>
          <UnknownSale tripId={trip.id} />
          <FailureBanner
            error={outcome.error}
            message={lacksAdult ? t('tickAdult') : undefined}
            onDismiss={() => setOutcome({})}
          />
          <SeatingNotice notes={ride?.seatingNotes ?? []} />
          <Button
            label={ride ? (ride.source ? t('takeCash', ride) : t('tooFew')) : t('choose')}
            disabled={hasBadName(riders) || !ride?.source}
            busy={outcome.busy === 'cash'}
            onPress={start('cash')}
          />
          <Button
            compact
            variant="plain"
            label={t('takeTerminal')}
            disabled={hasBadName(riders) || !ride?.source}
            busy={outcome.busy === 'terminal'}
            onPress={start('terminal')}
          />
        </>
      }
    >
      <Card>
        <Row justify="space-between" wrap>
          <Text color="quiet">{t('cash')}</Text>
          <Text variant="title" tabular>
            {format.money(stock?.cash ?? 0)}
          </Text>
        </Row>
      </Card>
      {!kept && stock?.onAnotherPhone.includes(trip.id) && (
        <Banner title={t('otherPhone')} message={t('otherPhoneMessage')} />
      )}
      {trip.stops.length > 2 && (
        <ListGroup>
          <ListRow icon={MapPin} title={format.name(from)} subtitle={t('from')} onPress={() => pickStop(true)} />
        </ListGroup>
      )}
      <Section title={t('to')}>
        {rides.length > 0 ? (
          <ListGroup role="radiogroup" aria-label={t('to')}>
            {rides.map((each) => (
              <RadioRow
                key={each.to}
                title={format.name(stopAt(trip.stops, each.to))}
                subtitle={describe(each)}
                selected={each === offered}
                onPress={() => setTo(each.to)}
              />
            ))}
          </ListGroup>
        ) : offers.isLoading ? (
          <LoadingState cards={1} />
        ) : (
          <Banner
            tone="warn"
            title={t(whyNothing)}
            message={isOnline && offers.error ? errorText(offers.error) : t(`${whyNothing}Message`)}
          />
        )}
      </Section>
      <Section title={t('who')}>
        <PartyCard riders={riders} asksName={!needsDocuments} lacksAdult={lacksAdult} onChange={setRiders} />
      </Section>

      {isPickingStop && (
        <StopSheet
          trip={trip}
          stop={from.index}
          onDone={(stop) => {
            setFrom(stop);
            pickStop(false);
          }}
          onClose={() => pickStop(false)}
        />
      )}
      {asking && (
        <DocumentSheet
          key={asking.position}
          riders={riders}
          position={asking.position}
          initial={documents[asking.position]}
          today={wallClock(from.departAt).date}
          onDone={takeDocument}
          onClose={() => setAsking(null)}
        />
      )}
      {outcome.sold ? (
        <SoldSheet sold={outcome.sold} onClose={() => setOutcome({})} />
      ) : (
        !asking &&
        !isPickingStop && (
          <LateSale
            tripId={trip.id}
            onTold={() => {
              setOutcome({});
              clearParty();
            }}
          />
        )
      )}
    </Screen>
  );
}

export function SellScreen(): ReactElement {
  return <WithPassengerList screen={Seller} />;
}
