import { DocumentDetails, TravellerName } from '@river-ferry/contract/documents';
import type { LegOffer, PierPerson, PierTraveller } from '@river-ferry/contract/pier-sales';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { type DocumentType, normalizeDocumentNumber } from '@river-ferry/domain/documents';
import { FARE_TYPES, partyPrice, partySize } from '@river-ferry/domain/fares';
import type { Place } from '@river-ferry/domain/layout';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { pairLapChildren } from '@river-ferry/domain/pier-sales';

export const KINDS = [...FARE_TYPES, 'lap'] as const;
export type Kind = (typeof KINDS)[number];

export interface Details {
  /** As typed. */
  seat: string;
  /** The free place that `seat` names. */
  place: Place | null;
  fullName: string;
  type: DocumentType;
  number: string;
  birthDate: string;
  sex: string;
  citizenship: string;
}

/** The travellers of a sale as the cashier is typing them. */
export interface Draft {
  counts: Record<Kind, number>;
  /** By a person's `key`, so that changing a count moves nobody's details to someone else. */
  details: Record<string, Partial<Details>>;
  /** The cashier's word that children sold with no adult have one on the voyage. */
  hasAdultElsewhere?: boolean;
}

export interface DraftPerson extends Details {
  key: string;
  kind: Kind;
}

export const ONE_ADULT: Draft = { counts: { adult: 1, child: 0, concession: 0, lap: 0 }, details: {} };
const USUAL_DOCUMENT = { adult: 'passport', child: 'birth_cert', concession: 'other', lap: 'birth_cert' } as const;
const BLANK = { seat: '', place: null, fullName: '', number: '', birthDate: '', sex: '', citizenship: '' };

export function peopleOf({ counts, details }: Draft): DraftPerson[] {
  return KINDS.flatMap((kind) =>
    Array.from({ length: Math.min(counts[kind], MAX_TRAVELLERS) }, (_, index) => {
      const key = `${kind}-${index}`;
      return { ...BLANK, type: USUAL_DOCUMENT[kind], ...details[key], key, kind };
    }),
  );
}

export function isCount(typed: number): boolean {
  return Number.isInteger(typed) && typed >= 0;
}

export function partyProblem({ counts }: Draft): 'badCount' | 'nobody' | 'tooMany' | 'tooManyLaps' | null {
  if (!Object.values(counts).every(isCount)) return 'badCount';
  if (partySize(counts) === 0) return 'nobody';
  if (partySize(counts) > MAX_TRAVELLERS) return 'tooMany';
  return counts.lap > counts.adult + counts.concession ? 'tooManyLaps' : null;
}

/** The fields that are missing or can't be right. */
export function faultsOf(person: Details, needsDocument: boolean): Set<PropertyKey> {
  const faults = identityFaults(person, needsDocument);
  return person.seat.trim() !== '' && !person.place ? faults.add('seat') : faults;
}

/** Without a document, a name may be left out. */
function identityFaults(person: Details, needsDocument: boolean): Set<PropertyKey> {
  if (!needsDocument) {
    const isRight = person.fullName.trim() === '' || TravellerName.safeParse(person.fullName).success;
    return new Set(isRight ? [] : ['fullName']);
  }
  const faults = new Set(DocumentDetails.safeParse(person).error?.issues.flatMap(({ path }) => path));
  return normalizeDocumentNumber(person.type, person.number) === null ? faults.add('number') : faults;
}

/** Those with no chosen place get the cheapest that are left. */
export function totalOf(draft: Draft, offer: LegOffer): Kopecks {
  const chosen = peopleOf(draft).flatMap(({ place }) => place?.supplement ?? []);
  const cheapest = [...offer.supplements];
  for (const supplement of chosen) if (cheapest.includes(supplement)) cheapest.splice(cheapest.indexOf(supplement), 1);
  return partyPrice(offer, draft.counts) + sumOf([...chosen, ...cheapest].slice(0, partySize(draft.counts)), Number);
}

export function travellersOf(draft: Draft, withDocuments: boolean): PierTraveller[] {
  const identify = (person: Details): PierPerson =>
    withDocuments ? { document: DocumentDetails.parse(person) } : { fullName: person.fullName.trim() || undefined };
  return pairLapChildren(peopleOf(draft)).map(({ person, fareType, lapChild }) => ({
    ...identify(person),
    fareType,
    placeId: person.place?.placeId,
    lapChild: lapChild && identify(lapChild),
  }));
}
