import { bookingRefusals, type Traveller } from '@river-ferry/contract/bookings';
import { DocumentDetails, type SavedDocument, toldToCarrier } from '@river-ferry/contract/documents';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { Voyage } from '@river-ferry/contract/trips';
import { documentIdentity } from '@river-ferry/domain/documents';
import { type FareType, type TravellerProblem, travellerProblem } from '@river-ferry/domain/fares';
import { normalizePhone } from '@river-ferry/domain/phone';
import { wallClock } from '@river-ferry/domain/time';
import type { z } from 'zod';
import type { DraftTraveller, Person } from './draft.ts';

export type TravelsAs = FareType | 'lap';

export interface CheckedPerson {
  document: DocumentDetails | null;
  problem: TravellerProblem | 'missing' | 'twice' | null;
}

export interface CheckedTraveller {
  draft: DraftTraveller;
  person: CheckedPerson;
  lapChild: CheckedPerson | null;
  hasBadPhone: boolean;
  /** What to ask the server for; null while anything is wrong. */
  request: Traveller | null;
}

export const identityOf = ({ type, number }: DocumentDetails): string => documentIdentity(type, number);

export function problemWith(document: DocumentDetails, travelsAs: TravelsAs, voyage: Voyage): TravellerProblem | null {
  return travellerProblem(travelsAs, document, wallClock(voyage.from.departAt).date, voyage.carrier);
}

/** Checks the travellers by the rules that the server will apply. */
export function checkParty(
  travellers: readonly DraftTraveller[],
  saved: readonly SavedDocument[],
  voyage: Voyage,
): CheckedTraveller[] {
  const seen = new Set<string>();
  function check({ documentId, typed }: Person, travelsAs: TravelsAs): CheckedPerson {
    const source = documentId ? saved.find(({ id }) => id === documentId) : typed;
    const details = DocumentDetails.safeParse(
      source && { ...source, citizenship: source.citizenship?.trim() || null },
    ).data;
    if (!details) return { document: null, problem: 'missing' };
    const isRepeated = seen.has(identityOf(details));
    seen.add(identityOf(details));
    return { document: details, problem: isRepeated ? 'twice' : problemWith(details, travelsAs, voyage) };
  }

  const told = (document: DocumentDetails): DocumentDetails => toldToCarrier(document, voyage.carrier);

  return travellers.map((draft) => {
    const { fareType, placeId } = draft;
    const person = check(draft.person, fareType);
    const lapChild = draft.lapChild && fareType !== 'child' ? check(draft.lapChild, 'lap') : null;
    const phone = draft.phone?.trim() ? normalizePhone(draft.phone) : undefined;
    const lap = lapChild?.document ? { document: told(lapChild.document) } : undefined;
    const isRight = person.problem === null && !lapChild?.problem && phone !== null;
    const request =
      isRight && person.document ? { fareType, placeId, document: told(person.document), phone, lapChild: lap } : null;
    return { draft, person, lapChild, hasBadPhone: phone === null, request };
  });
}

/** Every refusal about one traveller says who; only this one also names a booking. */
const Objection = bookingRefusals.document_in_use.facts.partial({ bookingId: true });

/** Who the server objected to, if a failure is about one traveller. */
export function objectionIn(error: unknown): z.infer<typeof Objection> | undefined {
  return isRefusal(error) ? Objection.safeParse(error.facts).data : undefined;
}
