import { Alert, Checkbox, FormControlLabel, Stack } from '@mui/material';
import { Unanswered } from '@river-ferry/contract/command-sender';
import { type Departure, sellAtWindow } from '@river-ferry/contract/office/window';
import { correctionIn } from '@river-ferry/contract/pier-sales';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { CarrierTerms } from '@river-ferry/contract/trips';
import { type ReactNode, type SubmitEvent, useCallback, useEffect, useRef, useState } from 'react';
import { useCommand, useFormat } from '../../kit/index.ts';
import { useSeatingWords } from '../voyages/index.ts';
import { faultsOf, ONE_ADULT, partyProblem, peopleOf, totalOf, travellersOf } from './draft.ts';
import { onSale, withDeparture } from './journey.ts';
import { JourneyChoice } from './journey-choice.tsx';
import { useLostSale } from './lost-sale.tsx';
import { PartyCounts } from './party-counts.tsx';
import { usePrint } from './printer.tsx';
import { TicketSlips } from './slips.tsx';
import { type Sold, SoldDialog } from './sold-dialog.tsx';
import { useTexts } from './texts.ts';
import { changeFor, type Payment, Till } from './till.tsx';
import { TravellerDetails } from './travellers.tsx';

const EXACT_CASH: Payment = { tender: 'cash', received: null };

interface SaleFormProps {
  pierId: string;
  carrier: CarrierTerms;
  departures: Departure[];
  onLater: (() => void) | undefined;
}

export function SaleForm({ pierId, carrier, departures, onLater }: SaleFormProps): ReactNode {
  const t = useTexts();
  const seatingWords = useSeatingWords();
  const format = useFormat();
  const print = usePrint();
  const sell = useCommand(sellAtWindow, ({ body: { total = 0 } }) => ({
    what: t('saleFor', { total }),
    done: t('lateSaleHint'),
    toldAt: '/window',
  }));
  const [journey, setJourney] = useState(departures[0] && withDeparture(undefined, departures[0]));
  const [draft, setDraft] = useState(ONE_ADULT);
  const [payment, setPayment] = useState(EXACT_CASH);
  const [wantsDetails, setWantsDetails] = useState(false);
  const [wasTried, setTried] = useState(false);
  const [sold, setSold] = useState<Sold | null>();
  const cashField = useRef<HTMLInputElement>(null);
  const isSending = useRef(false);
  useEffect(() => void (sold === null && cashField.current?.focus()), [sold]);

  const { departure, destination } = onSale(journey, departures);
  const lostStop = departure && !destination && journey?.destination;
  const ride = departure &&
    destination && { voyageId: departure.voyageId, from: pierId, to: destination.pierId, fromStop: departure.fromStop };
  const needsDocuments = carrier.needsSexAndCitizenship;
  const problem = partyProblem(draft);
  const obstacle = ride
    ? problem && t(problem === 'nobody' ? problem : 'checkCounts')
    : t(departure ? 'chooseDestination' : 'chooseDeparture');

  // What was last sent: a price or a seating that the server corrected holds for that very sale.
  const content = JSON.stringify([ride, draft, payment.tender]);
  const [sent, setSent] = useState<string>();
  const failure = sent === content ? sell.error : null;
  const { total, seatingNotes } = correctionIn(failure) ?? {
    total: destination && !problem ? totalOf(draft, destination) : 0,
    seatingNotes: [],
  };

  const clear = useCallback(() => {
    setDraft(ONE_ADULT);
    setPayment(EXACT_CASH);
    setTried(false);
  }, []);
  const isSoldLate = useLostSale()?.settlement?.outcome === 'done' && failure instanceof Unanswered;
  useEffect(() => void (isSoldLate && clear()), [isSoldLate, clear]);

  function submit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    if (!ride || obstacle || sold || isSending.current) return;
    const change = changeFor(payment, total);
    const hasFaults = peopleOf(draft).some((person) => faultsOf(person, needsDocuments).size > 0);
    setTried(true);
    if (hasFaults || !((change ?? 0) >= 0)) {
      const form = event.currentTarget;
      requestAnimationFrame(() =>
        form.querySelector<HTMLElement>('input[aria-invalid="true"], select[aria-invalid="true"]')?.focus(),
      );
      return;
    }
    isSending.current = true;
    setSent(content);
    sell.mutate(
      {
        body: {
          ...ride,
          travellers: travellersOf(draft, needsDocuments),
          hasAdultElsewhere: draft.hasAdultElsewhere,
          tender: payment.tender,
          total,
          seatingNotes,
        },
      },
      {
        onSuccess(sale) {
          setSold({ sale, change });
          clear();
          print(<TicketSlips sale={sale} />);
        },
        onSettled() {
          isSending.current = false;
        },
      },
    );
  }

  function showDetails(isShown: boolean): void {
    setWantsDetails(isShown);
    if (!isShown) setDraft({ ...draft, details: {} });
  }

  return (
    // A held Enter would otherwise sell, dismiss and sell again.
    <Stack onKeyDownCapture={(event) => event.key === 'Enter' && event.repeat && event.preventDefault()}>
      <Stack component="form" noValidate onSubmit={submit} gap={2}>
        <JourneyChoice
          departures={departures}
          departure={departure}
          destination={destination}
          onDeparture={(chosen) => setJourney(withDeparture(journey, chosen))}
          onDestination={(chosen) => setJourney(journey && { ...journey, destination: chosen, isDefault: false })}
          onLater={onLater}
        />
        {lostStop && <Alert severity="warning">{t('stopNotSold', { name: format.name(lostStop) })}</Alert>}
        <PartyCounts
          draft={draft}
          carrier={carrier}
          lacksAdult={isRefusal(failure, 'child_needs_adult')}
          onChange={setDraft}
        />
        {!needsDocuments && (
          <FormControlLabel
            label={t('details')}
            control={<Checkbox checked={wantsDetails} onChange={(_, checked) => showDetails(checked)} />}
            sx={{ my: -1, alignSelf: 'flex-start' }}
          />
        )}
        {ride && (wantsDetails || needsDocuments) && (
          <TravellerDetails draft={draft} carrier={carrier} ride={ride} showsFaults={wasTried} onChange={setDraft} />
        )}
        {seatingNotes.length > 0 && <Alert severity="warning">{seatingWords(seatingNotes)}</Alert>}
        <Till
          payment={payment}
          total={total}
          obstacle={obstacle}
          wasTried={wasTried}
          isSelling={sell.isPending}
          error={failure}
          cashRef={cashField}
          onChange={setPayment}
        />
      </Stack>
      {sold && <SoldDialog {...sold} onClose={() => setSold(null)} />}
    </Stack>
  );
}
