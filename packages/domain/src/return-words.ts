import type { Language } from './language.ts';
import { type ReturnRule, sortedRule } from './returns.ts';

const WORDS = {
  en: {
    until: (hours: number): string => (hours === 0 ? 'Until departure' : `Until ${hours} h before departure`),
    later: 'Later',
    outcome: (percent: number): string =>
      percent === 100 ? 'full refund' : percent === 0 ? 'no refund' : `${percent} % refunded`,
    never: 'No refund on return',
  },
  ru: {
    until: (hours: number): string => (hours === 0 ? 'До отправления' : `Не позднее чем за ${hours} ч до отправления`),
    later: 'Позже',
    outcome: (percent: number): string =>
      percent === 100 ? 'полный возврат' : percent === 0 ? 'без возврата' : `вернём ${percent} %`,
    never: 'Билет невозвратный',
  },
} satisfies Record<Language, unknown>;

/** A return rule in plain words, one line for each step. */
export function describeReturnRule(rule: ReturnRule, language: Language): string[] {
  const words = WORDS[language];
  const rows = sortedRule(rule);
  const steps = rows.slice(0, rows.map(({ refundPct }) => refundPct > 0).lastIndexOf(true) + 1);
  const last = steps.at(-1);
  if (!last) return [words.never];
  const lines = steps.map(({ hoursBefore, refundPct }) => `${words.until(hoursBefore)}: ${words.outcome(refundPct)}`);
  return last.hoursBefore === 0 ? lines : [...lines, `${words.later}: ${words.outcome(0)}`];
}
