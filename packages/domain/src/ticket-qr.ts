import { base64urlnopad, utf8 } from '@scure/base';
import { FARE_TYPES, type FareType } from './fares.ts';
import type { Leg } from './trip.ts';

/** What a ticket's QR vouches for. It holds no personal data. */
export interface TicketClaim extends Leg {
  keyId: string;
  code: string;
  tripId: string;
  placeId: string | null;
  fareType: FareType;
}

export interface SignedTicket {
  claim: TicketClaim;
  /** The bytes that the Ed25519 `signature` covers. */
  message: Uint8Array;
  signature: Uint8Array;
}

// The last character of 64 bytes in base64 carries two bits, so only four can stand there.
// Half a surrogate pair has no UTF-8 form, so it can't have been signed.
const QR_TEXT =
  /^(RF1\.(\w{1,16})\.([A-Z\d]{16})\.([\da-f-]{36})\.(\d{1,3})\.(\d{1,3})\.([^.\p{Cs}]{0,16})\.([a-z]{1,10}))\.([\w-]{85}[AQgw])$/u;

export function writeTicketQr(claim: TicketClaim, sign: (message: Uint8Array) => Uint8Array): string {
  const { keyId, code, tripId, from, to, placeId, fareType } = claim;
  const text = ['RF1', keyId, code, tripId, from, to, placeId ?? '', fareType].join('.');
  return `${text}.${base64urlnopad.encode(sign(utf8.decode(text)))}`;
}

/** Null for any other text. The caller checks the signature against the key that the claim names. */
export function readTicketQr(text: string): SignedTicket | null {
  const match = QR_TEXT.exec(text.trim());
  if (!match) return null;
  const [, signed = '', keyId = '', code = '', tripId = '', from, to, placeId, fare, signature = ''] = match;
  const fareType = FARE_TYPES.find((type) => type === fare);
  if (!fareType) return null;
  return {
    claim: { keyId, code, tripId, from: Number(from), to: Number(to), placeId: placeId || null, fareType },
    message: utf8.decode(signed),
    signature: base64urlnopad.decode(signature),
  };
}
