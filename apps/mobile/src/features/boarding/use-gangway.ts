import type { ListedTicket, PassengerList } from '@river-ferry/contract/boarding';
import { seatOwner } from '@river-ferry/domain/boarding';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccount } from '../../data/index.ts';
import { errorText } from '../../i18n/index.ts';
import { giveSignal } from '../../platform/signals.ts';
import { companionsOf, type Judgement, judge, recordScan, recordUndo, restOfParty } from '../../sync/gangway.ts';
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
  /** Whether it was checked in on this screen, and so by this phone. */
  isOwn(ticket: ListedTicket): boolean;
  /** Takes back this phone's scans or, if the crew has agreed, the check-in shown, whoever made it. */
  undo(tickets: readonly ListedTicket[], isAgreed?: boolean): void;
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
  const [own] = useState(() => new Set<string>());

  function conclude(judgement: Judgement, reason?: string): void {
    const { verdict, ticket } = judgement;
    const boarded = verdict === 'accepted' && ticket ? [ticket, ...companionsOf(list, ticket)] : [];
    for (const each of boarded) own.add(seatOwner(each));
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
        own.add(seatOwner(ticket));
        recordScan(outbox, { ...last.judgement, text: ticket.code, ticket }, last.reason).catch(tellNotSaved);
      }
      setLast({ ...last, boarded: [...last.boarded, ...party] });
      giveSignal('good');
    },
    isOwn: (ticket) => own.has(seatOwner(ticket)),
    undo(tickets, isAgreed = false) {
      const owners = tickets.filter(({ lapOf }) => !tickets.some(({ id }) => id === lapOf));
      for (const ticket of owners) own.delete(seatOwner(ticket));
      Promise.all(owners.map((ticket) => recordUndo(outbox, list.trip.id, ticket, isAgreed))).then(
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
