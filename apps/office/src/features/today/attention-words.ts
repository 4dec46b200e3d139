import type { AttentionItem } from '@river-ferry/contract/office/today';
import type { Remedy } from '@river-ferry/domain/attention';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { useFormat } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

/** The provider's codes that have words. It may also refuse in a sentence of its own. */
const REFUND_FAILURES = [
  'general_decline',
  'insufficient_funds',
  'rejected_by_payee',
  'rejected_by_timeout',
  'payment_expired',
  'yoo_money_account_closed',
  'under_minimum',
] as const;

interface Words {
  title: string;
  story: string;
  /** Whose phone it came from. */
  sender: string;
  remedy(remedy: Remedy): string;
}

export function useAttentionWords({ kind, facts }: AttentionItem): Words {
  const t = useTexts();
  const format = useFormat();
  const { amount = 0, expected = 0, providerId = '', conflicts = [] } = facts;
  const cause = REFUND_FAILURES.find((each) => each === facts.failure);
  const values = {
    amount,
    expected,
    providerId,
    price: facts.price ?? 0,
    failure: cause ? t(cause) : t('otherFailure', { text: facts.failure ?? '—' }),
    paid: `${format.decimal(amount / 100, 2)} ${facts.currency}`,
    code: formatTicketCode(facts.code ?? ''),
    first: format.time(facts.scannedAt ?? ''),
    second: format.time(facts.againAt ?? ''),
  };
  const word = t as (key: Parameters<typeof t>[0], given: typeof values) => string;
  return {
    title: word(kind, values),
    story: [word(`${kind}_why`, values), ...conflicts.map((conflict) => t(conflict))].join(' '),
    sender: t(kind === 'sale_conflict' ? 'seller' : kind === 'started_after_cancel' ? 'captain' : 'sender'),
    remedy(remedy) {
      if (remedy === 'retry') return t(kind === 'payment_stuck' ? 'payment_stuck_retry' : 'retry');
      return remedy === 'close' && kind !== 'refund_failed' ? t(`${kind}_close`) : t('paid_outside');
    },
  };
}
