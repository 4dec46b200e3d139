import { type ListedTicket, type PassengerList, undoCheckIn } from '@river-ferry/contract/boarding';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccount } from '../../data/index.ts';
import { errorText } from '../../i18n/index.ts';
import { giveSignal } from '../../platform/signals.ts';
import { companionsOf, type Judgement, judge, recordScan, restOfParty } from '../../sync/gangway.ts';
import { showToast } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export interface Outcome {
  judgement: Judgement;
  /** Everybody who went aboard on it: the holder, a lap child, then the rest of the party. */
  boarded: ListedTicket[];
  reason?: string;
  /** Of the queued scan, once that is on disk. */
  clientId?: string;
}

export interface Gangway {
  last: Outcome | null;
  isShown: boolean;
  show(isShown: boolean): void;
  scan(text: string): void;
  admit(reason: string): void;
  boardParty(): void;
  undo(tickets: readonly ListedTicket[]): void;
}

function tellNotSaved(error: unknown): void {
  giveSignal('bad');
  showToast(useTexts.now('notSaved'), { tone: 'bad', message: errorText(error) });
}

/** The verdict shows at once; the scan is saved and sent behind it. */
export function useGangway(list: PassengerList, stop: number | undefined): Gangway {
  const t = useTexts();
  const { outbox, link } = useAccount();
  const [last, setLast] = useState<Outcome | null>(null);
  const [isShown, show] = useState(false);

  function conclude(judgement: Judgement, reason?: string): void {
    const { verdict, ticket } = judgement;
    const boarded = verdict === 'accepted' && ticket ? [ticket, ...companionsOf(list, ticket)] : [];
    setLast({ judgement, boarded, reason });
    show(true);
    giveSignal(verdict === 'accepted' ? 'good' : 'bad');
    AccessibilityInfo.announceForAccessibility(t(verdict));
    recordScan(outbox, judgement, reason).then(
      (clientId) => setLast((current) => (current?.judgement === judgement ? { ...current, clientId } : current)),
      tellNotSaved,
    );
  }

  return {
    last,
    isShown,
    show,
    scan: (text) => conclude(judge(list, text, stop)),
    admit(reason) {
      // Judged afresh: the ticket may have been returned or used while the crew chose a reason.
      if (last) conclude({ ...judge(list, last.judgement.text), stop }, reason);
    },
    boardParty() {
      const party = last ? stillAshore(list, last) : [];
      if (!last || party.length === 0) return;
      for (const ticket of party.filter(({ lapOf }) => lapOf === null)) {
        recordScan(outbox, { ...last.judgement, text: ticket.code, ticket }, last.reason).catch(tellNotSaved);
      }
      setLast({ ...last, boarded: [...last.boarded, ...party] });
      giveSignal('good');
    },
    undo(tickets) {
      const owners = tickets.filter(({ lapOf }) => !tickets.some(({ id }) => id === lapOf));
      Promise.all(owners.map(({ code }) => outbox.enqueue(undoCheckIn, { tripId: list.trip.id, code }))).then(
        () => void (!link.isOnline && showToast(t('undoneHere'), { tone: 'neutral' })),
        tellNotSaved,
      );
      setLast(null);
    },
  };
}

/** The party that a green verdict offers to board. */
export function stillAshore(list: PassengerList, { boarded }: Outcome): ListedTicket[] {
  const [holder] = boarded;
  return holder ? restOfParty(list, holder).filter(({ code }) => !boarded.some((each) => each.code === code)) : [];
}
