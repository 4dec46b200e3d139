import type { AttentionItem } from '@river-ferry/contract/office/today';
import type { Remedy } from '@river-ferry/domain/attention';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { useFormat } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

interface Words {
  title: string;
  story: string;
  remedy(remedy: Remedy): string;
}

export function useAttentionWords({ kind, facts }: AttentionItem): Words {
  const t = useTexts();
  const format = useFormat();
  const { amount = 0, expected = 0, providerId = '', action = '', conflicts = [] } = facts;
  const values = {
    ...{ amount, expected, providerId, action },
    price: facts.price ?? 0,
    failure: facts.failure ?? '—',
    paid: `${format.decimal(amount / 100, 2)} ${facts.currency}`,
    code: formatTicketCode(facts.code ?? ''),
    first: format.time(facts.scannedAt ?? ''),
    second: format.time(facts.againAt ?? ''),
  };
  const word = t as (key: Parameters<typeof t>[0], given: typeof values) => string;
  return {
    title: word(kind, values),
    story: [word(`${kind}_why`, values), ...conflicts.map((conflict) => t(conflict))].join(' '),
    remedy: (remedy) =>
      remedy === 'close' && kind !== 'refund_failed'
        ? t(`${kind}_close`)
        : word(remedy === 'retry' ? remedy : 'paid_outside', values),
  };
}
