import type { AuditEntry, AuditFacts } from '@river-ferry/contract/office/audit';
import type { Pin } from '@river-ferry/contract/taxi';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { coordinatesText } from '@river-ferry/domain/geo';
import { formatPhone } from '@river-ferry/domain/phone';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { MINUTE, onOwnClock } from '@river-ferry/domain/time';
import { useFormat, useLanguage, useZoneName } from '../../kit/index.ts';
import { useVatRates } from '../carrier/index.ts';
import { useFactTexts } from './fact-texts.ts';

type Facts = { [Name in keyof AuditFacts]-?: NonNullable<AuditFacts[Name]> };
/** Words for every fact, in the order in which they are shown. One that is not worth telling gives none. */
type Wordings = { [Name in keyof Facts]: (value: Facts[Name]) => string | false };

const MOST_AMOUNTS = 6;

function useWordings(): Wordings {
  const [t, format, language] = [useFactTexts(), useFormat(), useLanguage()];
  const vatRates = useVatRates();
  const rule = (steps: ReturnRule): string => describeReturnRule(steps, language).join('; ');
  function amountsOf(all: number[]): string {
    const amounts = [...new Set(all)].sort((a, b) => a - b).map(format.money);
    return amounts.length > MOST_AMOUNTS ? `${amounts[0]} – ${amounts.at(-1)}` : amounts.join(', ');
  }
  const quoted = (text: string): string => (text === '' ? t('blank') : t('quoted', { text }));

  return {
    name: String,
    nameEn: String,
    lat: (degrees) => t('lat', { degrees: degrees.toFixed(5) }),
    lon: (degrees) => t('lon', { degrees: degrees.toFixed(5) }),
    edited: (parts) => parts.length > 0 && t('edited', { parts: parts.map((part) => t(`part_${part}`)) }),
    publishedAt: (time) => t('publishedAt', { time: format.dateTime(onOwnClock(time)) }),
    ticketCodes: (codes) => codes.length > 0 && t(codes.length > 1 ? 'tickets' : 'ticket', { codes }),
    vessel: String,
    regNumber: String,
    role: (role) => t(role),
    kind: (kind) => t(kind),
    date: (date) => format.date(date, 'full'),
    departAt: format.dateTime,
    delayMin(minutes) {
      const duration = format.duration(Math.abs(minutes) * MINUTE);
      return minutes === 0 ? t('onTime') : t(minutes > 0 ? 'later' : 'earlier', { duration });
    },
    placeIds: (places) => places.join(', '),
    state: (state) => state === 'recalled' && t(state),
    amount: format.money,
    total: format.money,
    refund: format.money,
    tender: (tender) => t(`by_${tender}`),
    cash: (amount) => t('cash', { amount }),
    terminal: (amount) => t('terminal', { amount }),
    countedCash: (amount) => t('countedCash', { amount }),
    count: (count) => t('count', { count }),
    capacity: (number) => t('capacity', { number }),
    added: (number) => number > 0 && t('added', { number }),
    changed: (number) => number > 0 && t('changed', { number }),
    updated: (number) => number > 0 && t('changed', { number }),
    removed: (number) => number > 0 && t('removed', { number }),
    changeSold: (isSo) => isSo && t('changeSold'),
    timeZone: useZoneName(),
    fares: (fares) =>
      FARE_TYPES.map((type) => t(`fares_${type}`, { amounts: amountsOf(fares.map((fare) => fare[type])) })).join('; '),
    returnRule: rule,
    childUnderAge: (age) => t('childUnderAge', { age }),
    lapChildMaxAge: (age) => t('lapChildMaxAge', { age }),
    aloneFromAge: (age) => t('aloneFromAge', { age }),
    needsSexAndCitizenship: (isSo) => t(isSo ? 'needsSexAndCitizenship' : 'needsNoSexOrCitizenship'),
    supportPhone: (phone) => t('supportPhone', { phone: formatPhone(phone) }),
    vatCode: (code) => t('vat', { rate: vatRates.find(({ id }) => id === code)?.name ?? '—' }),
    commissionPct: (percent) => t('commissionPct', { percent }),
    cancelFeePct: (percent) => t('cancelFeePct', { percent }),
    sharedRideReturnRule: rule,
    concessionText: (text) => t('concessionText', { text: quoted(text) }),
    concessionTextEn: (text) => t('concessionTextEn', { text: quoted(text) }),
    payInstructions: (text) => t('payInstructions', { text: quoted(text) }),
    reason: (text) => text !== '' && t('quoted', { text }),
    note: (text) => text !== '' && t('quoted', { text }),
  };
}

/** Tells in one line what an entry was about and what was done, all but its voyage. */
export function useDetails(): (entry: AuditEntry) => string {
  const [format, wordings] = [useFormat(), useWordings()];
  const pinName = (pin: Pin): string => (pin.pier ? format.name(pin.pier) : coordinatesText(pin));
  const word = <Name extends keyof Facts>(name: Name, value: Facts[Name] | null | undefined): string | false =>
    value !== null && value !== undefined && wordings[name](value);
  return ({ about: { name, phone, stops, ride }, facts }) =>
    [
      facts.name === undefined && name,
      ride && `${pinName(ride.pickup)} — ${pinName(ride.dropoff)}, ${format.dateTime(ride.orderedAt)}`,
      phone && formatPhone(phone),
      stops.map(format.name).join(' — '),
      ...(Object.keys(wordings) as (keyof Facts)[]).map((fact) => word(fact, facts[fact])),
    ]
      .filter(Boolean)
      .join(' · ');
}
