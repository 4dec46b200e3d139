import type { AuditEntry, AuditFacts } from '@river-ferry/contract/office/audit';
import { formatPhone } from '@river-ferry/domain/phone';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { MINUTE } from '@river-ferry/domain/time';
import { useFormat, useLanguage, useZoneName } from '../../kit/index.ts';
import { useVatRates } from '../carrier/index.ts';
import { useFactTexts } from './fact-texts.ts';

type Facts = { [Name in keyof AuditFacts]-?: NonNullable<AuditFacts[Name]> };
/** Words for every fact, in the order in which they are shown. One that is not worth telling gives none. */
type Wordings = { [Name in keyof Facts]: (value: Facts[Name]) => string | false };

function useWordings(): Wordings {
  const [t, format, language] = [useFactTexts(), useFormat(), useLanguage()];
  const vatRates = useVatRates();
  const rule = (steps: ReturnRule): string => describeReturnRule(steps, language).join('; ');
  return {
    name: String,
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
      t('fares', { amounts: [...new Set(fares.map(({ adult }) => adult))].sort((a, b) => a - b).map(format.money) }),
    returnRule: rule,
    childUnderAge: (age) => t('childUnderAge', { age }),
    lapChildMaxAge: (age) => t('lapChildMaxAge', { age }),
    aloneFromAge: (age) => t('aloneFromAge', { age }),
    needsSexAndCitizenship: (isSo) => isSo && t('needsSexAndCitizenship'),
    supportPhone: (phone) => t('supportPhone', { phone: formatPhone(phone) }),
    vatCode: (code) => t('vat', { rate: vatRates.find(({ id }) => id === code)?.name ?? '—' }),
    commissionPct: (percent) => t('commissionPct', { percent }),
    cancelFeePct: (percent) => t('cancelFeePct', { percent }),
    sharedRideReturnRule: rule,
    reason: (text) => text !== '' && t('quoted', { text }),
    note: (text) => text !== '' && t('quoted', { text }),
  };
}

/** Tells in one line what an entry was about and what was done, all but its voyage. */
export function useDetails(): (entry: AuditEntry) => string {
  const [format, wordings] = [useFormat(), useWordings()];
  const word = <Name extends keyof Facts>(name: Name, value: Facts[Name] | null | undefined): string | false =>
    value !== null && value !== undefined && wordings[name](value);
  return ({ about: { name, phone, stops }, facts }) =>
    [
      facts.name === undefined && name,
      phone && formatPhone(phone),
      stops.map(format.name).join(' — '),
      ...(Object.keys(wordings) as (keyof Facts)[]).map((fact) => word(fact, facts[fact])),
    ]
      .filter(Boolean)
      .join(' · ');
}
